import { create } from 'zustand';

import { awaitWithTimeout } from '@/lib/timeout';
import { logFailure } from '@/services/errorLog';
import type { PushGateway, PushPermission } from '@/services/pushGateway';

import { recordPushChoice, saveChannel } from './prefs';
import { useSessionStore } from './session';
import { showToast } from './toast';

/** iOS leaves a token request pending for as long as the device is offline. */
const TOKEN_TIMEOUT_MS = 10_000;

/** The permission belongs to the device, so it outlives a session. */
export const usePushStore = create<{ permission: PushPermission }>(() => ({ permission: 'undetermined' }));

function canRegister(): boolean {
  return useSessionStore.getState().token !== null && usePushStore.getState().permission === 'granted';
}

/** Resolves to whether the server now has `pushToken` for the current session. */
export async function registerPushToken(gateway: PushGateway, pushToken: string): Promise<boolean> {
  return canRegister() && (await gateway.register(pushToken)).ok;
}

async function registerDevice(gateway: PushGateway): Promise<boolean> {
  if (!canRegister()) return false;
  const pushToken = await awaitWithTimeout(gateway.getToken(), TOKEN_TIMEOUT_MS).catch(
    logFailure('Reading the push token'),
  );
  return pushToken !== null && registerPushToken(gateway, pushToken);
}

/** Reads the system permission and registers the device if it is granted. It never prompts. */
export async function syncPushRegistration(gateway: PushGateway): Promise<void> {
  const permission = await gateway.getPermission().catch(logFailure('Reading the push permission'));
  // Android allows a second prompt, so it reports a first refusal as `undetermined`.
  const isRefusalUnchanged = permission === 'undetermined' && usePushStore.getState().permission === 'denied';
  if (permission && !isRefusalUnchanged) usePushStore.setState({ permission });
  await registerDevice(gateway);
}

/** Prompts for permission if necessary. Resolves to whether push is now on; a failure is shown as a toast. */
export async function enablePush(gateway: PushGateway): Promise<boolean> {
  const sessionToken = useSessionStore.getState().token;
  await recordPushChoice();

  const permission = await gateway.requestPermission().catch(logFailure('Requesting the push permission'));
  if (permission) usePushStore.setState({ permission });
  if (permission === 'denied') return false;

  const isRegistered = await registerDevice(gateway);
  if (useSessionStore.getState().token !== sessionToken) return false;
  if (isRegistered) return saveChannel('push', true);

  showToast('Couldn’t turn on push alerts. Check your connection and try again.', 'danger');
  return false;
}

export async function disablePush(): Promise<void> {
  await Promise.all([recordPushChoice(), saveChannel('push', false)]);
}
