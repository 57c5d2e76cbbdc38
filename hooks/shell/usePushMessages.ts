import { router, usePathname } from 'expo-router';
import { useEffect } from 'react';

import { useServices } from '@/services/context';
import type { PushMessage } from '@/services/pushGateway';
import { refreshPackages } from '@/store/packages';

function openPackage({ packageId }: PushMessage): void {
  void refreshPackages();
  router.navigate(`/package/${encodeURIComponent(packageId)}`);
}

/** Refreshes the packages when a push arrives, and opens its package when it is tapped. */
export function usePushMessages(): void {
  const { pushGateway } = useServices();
  // The launch route's redirect replaces the top screen, so a tap that launched the app must wait for it.
  const isRedirectPending = usePathname() === '/';

  useEffect(() => pushGateway.onMessage(refreshPackages), [pushGateway]);

  useEffect(() => {
    if (!isRedirectPending) return pushGateway.onTap(openPackage);
  }, [pushGateway, isRedirectPending]);
}
