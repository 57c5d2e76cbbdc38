import { useEffect } from 'react';

import { useServices } from '@/services/context';
import { logFailure } from '@/services/errorLog';
import type { PushGateway } from '@/services/pushGateway';
import { useConnectivityStore } from '@/store/connectivity';
import { refreshPrefs } from '@/store/prefs';
import { registerPushToken, syncPushRegistration } from '@/store/push';
import { onSessionEnd, useSessionStore } from '@/store/session';

import { useOnResume } from '../useOnResume';

function syncNotifications(pushGateway: PushGateway): void {
  void refreshPrefs();
  void syncPushRegistration(pushGateway);
}

/** Keeps the preferences and this device's push registration current, from sign-in to the end of the session. */
export function useNotificationSync(): void {
  const { pushGateway } = useServices();
  const sessionToken = useSessionStore((state) => state.token);
  const isOffline = useConnectivityStore((state) => state.isOffline);

  useEffect(() => syncNotifications(pushGateway), [pushGateway, sessionToken, isOffline]);
  useOnResume(() => syncNotifications(pushGateway));

  useEffect(() => pushGateway.onTokenChange((pushToken) => registerPushToken(pushGateway, pushToken)), [pushGateway]);
  useEffect(() => onSessionEnd(() => pushGateway.unregister().catch(logFailure('Unregistering push'))), [pushGateway]);
}
