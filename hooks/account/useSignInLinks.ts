import { router, usePathname } from 'expo-router';

type SignInLinks = { openSignIn: () => void; openSignUp: () => void };

/** Opens an authentication screen that returns to the current screen once the user has signed in. */
export function useSignInLinks(): SignInLinks {
  const params = { returnTo: usePathname() };

  return {
    openSignIn: () => router.push({ pathname: '/sign-in', params }),
    openSignUp: () => router.push({ pathname: '/sign-up', params }),
  };
}
