import { router } from 'expo-router';
import { useEffect } from 'react';

import { onSessionEnd } from '@/store/session';

function resetToWelcome(): void {
  if (router.canDismiss()) router.dismissAll();
  router.replace('/welcome');
}

/** Replaces the whole history with Welcome when the session ends. */
export function useSignOutRedirect(): void {
  useEffect(() => onSessionEnd(resetToWelcome), []);
}
