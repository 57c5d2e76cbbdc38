const IN_APP_PATH_PATTERN = /^(\/[\w-]+)+$/;
const AUTH_PATHS = ['/welcome', '/sign-in', '/sign-in-code', '/sign-up', '/reset-password'];

/** Validates the `returnTo` route parameter, which a deep link can set to anything, including another app's URL. */
export function parseReturnPath(returnTo: unknown): string | undefined {
  const isValid = typeof returnTo === 'string' && IN_APP_PATH_PATTERN.test(returnTo) && !AUTH_PATHS.includes(returnTo);
  return isValid ? returnTo : undefined;
}
