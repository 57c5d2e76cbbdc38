import { z } from 'zod';
import { create } from 'zustand';

import { describeFailure } from '@/apis/failure';
import { zNotificationPrefs } from '@/apis/generated/zod.gen';
import { fetchPrefs, putPrefs } from '@/apis/prefs';
import type { Channel } from '@/lib/channels';

import { createPersistedValue } from './storage/persistedValue';
import { createUserCache } from './storage/userCache';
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

const cache = createUserCache(usePrefsStore, (userId) =>
  createPersistedValue({ key: `prefs.${userId}`, version: 1, schema: snapshotSchema }),
);

export const openPrefs = cache.open;
export const closePrefs = cache.close;

export async function refreshPrefs(): Promise<void> {
  const { ownerId, prefs: prefsBeforeRequest } = usePrefsStore.getState();
  if (!ownerId) return;
  if (!prefsBeforeRequest) usePrefsStore.setState({ hasRefreshFailed: false });

  const result = await fetchPrefs();
  const currentState = usePrefsStore.getState();
  if (currentState.ownerId !== ownerId || currentState.prefs !== prefsBeforeRequest) return;

  if (!result.ok) return usePrefsStore.setState({ hasRefreshFailed: true });
  await cache.update({ prefs: result.data, updatedAt: new Date().toISOString(), hasRefreshFailed: false });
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
  await cache.update({ prefs: { ...prefs, [channel]: isOn }, hasRefreshFailed: false });
  return true;
}

export function recordPushChoice(): Promise<void> {
  return cache.update({ hasChosenPush: true });
}
