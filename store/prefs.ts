import { z } from 'zod';
import { create } from 'zustand';

import { describeFailure } from '@/apis/failure';
import { zNotificationPrefs } from '@/apis/generated/zod.gen';
import { fetchPrefs, putPrefs } from '@/apis/prefs';
import type { Channel } from '@/lib/channels';
import { logFailure } from '@/services/errorLog';

import { createPersistedValue, type PersistedValue } from './storage/persistedValue';
import { showToast } from './toast';

const snapshotSchema = z.object({
  prefs: zNotificationPrefs.nullable(),
  /** When the server last sent `prefs`; null if it never has. */
  updatedAt: z.iso.datetime().nullable(),
  /** True once the user has chosen for or against push on this device. */
  hasChosenPush: z.boolean(),
});

type PrefsSnapshot = z.infer<typeof snapshotSchema>;
type PrefsState = PrefsSnapshot & { ownerId: string | null; hasRefreshFailed: boolean };

/** The signed-in user's notification preferences. */
export const usePrefsStore = create<PrefsState>(() => ({
  ownerId: null,
  prefs: null,
  updatedAt: null,
  hasChosenPush: false,
  hasRefreshFailed: false,
}));

function getPrefsCache(userId: string): PersistedValue<PrefsSnapshot> {
  return createPersistedValue({ key: `prefs.${userId}`, version: 1, schema: snapshotSchema });
}

async function updateSnapshot(change: Partial<PrefsState>): Promise<void> {
  usePrefsStore.setState(change);
  const { ownerId, hasRefreshFailed, ...snapshot } = usePrefsStore.getState();
  if (ownerId) await getPrefsCache(ownerId).write(snapshot).catch(logFailure('Caching preferences'));
}

export async function openPrefs(userId: string): Promise<void> {
  const snapshot = await getPrefsCache(userId).read();
  usePrefsStore.setState({ ...usePrefsStore.getInitialState(), ...snapshot, ownerId: userId });
}

export async function closePrefs(): Promise<void> {
  const { ownerId } = usePrefsStore.getState();
  usePrefsStore.setState(usePrefsStore.getInitialState());
  if (ownerId) await getPrefsCache(ownerId).remove().catch(logFailure('Removing cached preferences'));
}

export async function refreshPrefs(): Promise<void> {
  const { ownerId, prefs: prefsBeforeRequest } = usePrefsStore.getState();
  if (!ownerId) return;
  if (!prefsBeforeRequest) usePrefsStore.setState({ hasRefreshFailed: false });

  const result = await fetchPrefs();
  const currentState = usePrefsStore.getState();
  if (currentState.ownerId !== ownerId || currentState.prefs !== prefsBeforeRequest) return;

  if (!result.ok) return usePrefsStore.setState({ hasRefreshFailed: true });
  await updateSnapshot({ prefs: result.data, updatedAt: new Date().toISOString(), hasRefreshFailed: false });
}

/** Resolves to whether the server saved the change. A failure is shown as a toast. */
export async function saveChannel(channel: Channel, isOn: boolean): Promise<boolean> {
  const result = await putPrefs({ [channel]: isOn });
  if (!result.ok) {
    showToast(describeFailure(result.failure), 'danger');
    return false;
  }

  // The response's other channels may predate a concurrent change.
  const prefs = usePrefsStore.getState().prefs ?? result.data;
  await updateSnapshot({ prefs: { ...prefs, [channel]: isOn }, hasRefreshFailed: false });
  return true;
}

export function recordPushChoice(): Promise<void> {
  return updateSnapshot({ hasChosenPush: true });
}
