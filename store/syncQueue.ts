import { create } from 'zustand';

import { createMutex } from '@/lib/mutex';
import { type SyncQueue, syncQueueSchema } from '@/lib/syncQueue';
import { logFailure } from '@/services/errorLog';

import { createPersistedValue, type PersistedValue } from './storage/persistedValue';

type SyncQueueState = SyncQueue & {
  ownerId: string | null;
  /** Consecutive sync attempts that left work in the queue. */
  failureCount: number;
};

export const useSyncQueueStore = create<SyncQueueState>(() => ({
  ownerId: null,
  pendingPackages: [],
  cancelledTrackingNumbers: [],
  failureCount: 0,
}));

const runExclusive = createMutex();

function getPersistedQueue(userId: string): PersistedValue<SyncQueue> {
  return createPersistedValue({ key: `syncQueue.${userId}`, version: 1, schema: syncQueueSchema });
}

export async function openSyncQueue(userId: string): Promise<void> {
  const queue = await getPersistedQueue(userId).read();
  useSyncQueueStore.setState({ ...useSyncQueueStore.getInitialState(), ...queue, ownerId: userId });
}

/** Empties the store and leaves the queue in storage. */
export function closeSyncQueue(): void {
  useSyncQueueStore.setState(useSyncQueueStore.getInitialState());
}

export function discardSyncQueue(): Promise<void> {
  return runExclusive(async () => {
    const { ownerId } = useSyncQueueStore.getState();
    closeSyncQueue();
    if (ownerId) await getPersistedQueue(ownerId).remove().catch(logFailure('Removing the sync queue'));
  });
}

/** Writes the changed queue to storage before the store shows it. Rejects, with no change, if the write fails. */
export function updateSyncQueue(update: (queue: SyncQueue) => SyncQueue): Promise<void> {
  const requestingOwnerId = useSyncQueueStore.getState().ownerId;

  return runExclusive(async () => {
    const { ownerId, failureCount, ...queue } = useSyncQueueStore.getState();
    if (!ownerId || ownerId !== requestingOwnerId) throw new Error(`Sync queue of user ${requestingOwnerId} is closed`);

    const updatedQueue = update(queue);
    await getPersistedQueue(ownerId).write(updatedQueue);
    if (useSyncQueueStore.getState().ownerId === ownerId) useSyncQueueStore.setState(updatedQueue);
  });
}
