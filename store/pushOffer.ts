import { create } from 'zustand';

import { useConnectivityStore } from './connectivity';
import { usePrefsStore } from './prefs';
import { usePushStore } from './push';

export const usePushOfferStore = create<{ isVisible: boolean }>(() => ({ isVisible: false }));

/** Call it after every saved package. It offers push until the user has chosen, and only when push could work. */
export function offerPushAfterFirstPackage(): void {
  const { prefs, hasChosenPush, hasRefreshFailed } = usePrefsStore.getState();
  const { permission } = usePushStore.getState();
  const isOffline = useConnectivityStore.getState().isOffline || hasRefreshFailed;
  if (hasChosenPush || isOffline || !prefs?.pushAvailable || permission === 'denied') return;

  const isAlreadyOn = prefs.push && permission === 'granted';
  if (!isAlreadyOn) usePushOfferStore.setState({ isVisible: true });
}

export function hidePushOffer(): void {
  usePushOfferStore.setState({ isVisible: false });
}
