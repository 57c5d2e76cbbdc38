import { useEffect } from 'react';

import { getRetryDelayMs, hasSyncWork } from '@/lib/syncQueue';
import { useConnectivityStore } from '@/store/connectivity';
import { refreshDirectory } from '@/store/directory';
import { refreshPackages } from '@/store/packages';
import { syncPackages } from '@/store/packageSync';
import { refreshUser, useSessionStore } from '@/store/session';
import { useSyncQueueStore } from '@/store/syncQueue';
import { revokeQueuedTokens } from '@/store/tokenRevocation';

import { useOnResume } from '../useOnResume';

function syncAccount(): void {
  void revokeQueuedTokens();
  void refreshUser();
  void refreshPackages();
  void syncPackages();
}

function syncAllStores(): void {
  void refreshDirectory();
  syncAccount();
}

/** Keeps the stores current: at launch, sign-in, sign-out and resume, and when connectivity changes. */
export function useServerSync(): void {
  const token = useSessionStore((state) => state.token);
  const isSyncNeeded = useSyncQueueStore(hasSyncWork);
  const failureCount = useSyncQueueStore((state) => state.failureCount);

  useEffect(syncAccount, [token]);
  useOnResume(syncAllStores);

  // Also runs on losing the connection: the failed refreshes are what shows the offline banners.
  useEffect(
    () =>
      useConnectivityStore.subscribe((state, previousState) => {
        if (state.isOffline !== previousState.isOffline) syncAllStores();
      }),
    [],
  );

  useEffect(() => {
    if (!isSyncNeeded) return;
    const timer = setTimeout(syncPackages, getRetryDelayMs(failureCount));
    return () => clearTimeout(timer);
  }, [isSyncNeeded, failureCount]);
}
