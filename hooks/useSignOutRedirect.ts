import { router } from 'expo-router';
import { useEffect } from 'react';

import { useSessionStore } from '@/store/session';

/** Replaces the whole history with Welcome when the session ends, whether by sign-out, deletion or a 401. */
export function useSignOutRedirect(): void {
  useEffect(
    () =>
      useSessionStore.subscribe((state, previousState) => {
        if (state.user || !previousState.user) return;
        if (router.canDismiss()) router.dismissAll();
        router.replace('/welcome');
      }),
    [],
  );
}
