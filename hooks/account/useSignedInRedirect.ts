import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback } from 'react';

import { parseReturnPath } from '@/lib/returnPath';
import { useCurrentUser } from '@/store/session';

/** Returns the route's validated `returnTo`, in the form that links between the auth screens pass on. */
export function useReturnParams(): { returnTo?: string } {
  const returnTo = parseReturnPath(useLocalSearchParams().returnTo);
  return returnTo ? { returnTo } : {};
}

/** Once a user is signed in, removes the auth screens from the history and shows `returnTo`, or else Map. */
export function useSignedInRedirect(): void {
  const isSignedIn = useCurrentUser() !== null;
  const { returnTo = '/map' } = useReturnParams();

  useFocusEffect(
    useCallback(() => {
      if (isSignedIn) router.dismissTo(returnTo);
    }, [isSignedIn, returnTo]),
  );
}
