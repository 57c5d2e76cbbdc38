export interface RateLimit {
  maxCount: number;
  windowMinutes: number;
}

export const DEFAULT_RATE_LIMITS = {
  /** Password attempts on one email address since its last successful one. */
  passwordAttemptsPerAccount: { maxCount: 10, windowMinutes: 15 },
  /** Sign-in, sign-up, password reset and web deletion attempts from one client address. */
  authAttemptsPerAddress: { maxCount: 100, windowMinutes: 15 },
  /** Codes sent to one email address or phone number. With 5 attempts a code, these also bound guessing. */
  codesPerDestination: { maxCount: 5, windowMinutes: 15 },
  dailyCodesPerDestination: { maxCount: 20, windowMinutes: 24 * 60 },
  codesPerAddress: { maxCount: 40, windowMinutes: 60 },
  dailySmsCodesPerAccount: { maxCount: 10, windowMinutes: 24 * 60 },
} satisfies Record<string, RateLimit>;

export type RateLimitName = keyof typeof DEFAULT_RATE_LIMITS;
export type RateLimits = Record<RateLimitName, RateLimit>;
