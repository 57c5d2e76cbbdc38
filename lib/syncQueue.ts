import { z } from 'zod';

import { type PackageDraft, type PendingPackage, pendingPackageSchema } from './pendingPackage';

export const syncQueueSchema = z.object({
  pendingPackages: z.array(pendingPackageSchema),
  /** Numbers that the user removed after they were sent, whose packages the server may have created. */
  cancelledTrackingNumbers: z.array(z.string()),
});

/** Invariant: a tracking number appears at most once across both lists. */
export type SyncQueue = z.infer<typeof syncQueueSchema>;

const FIRST_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 60_000;

export function cancelDraft(queue: SyncQueue, trackingNumber: string): SyncQueue {
  const wasSent = queue.pendingPackages.some((entry) => entry.trackingNumber === trackingNumber && entry.wasSent);
  return {
    pendingPackages: queue.pendingPackages.filter((entry) => entry.trackingNumber !== trackingNumber),
    cancelledTrackingNumbers: [...queue.cancelledTrackingNumbers, ...(wasSent ? [trackingNumber] : [])],
  };
}

export function removeCancellations(queue: SyncQueue, trackingNumbers: string[]): SyncQueue {
  const cancelledTrackingNumbers = queue.cancelledTrackingNumbers.filter((number) => !trackingNumbers.includes(number));
  return { ...queue, cancelledTrackingNumbers };
}

/** Adds `draft`, replacing any entry or cancellation with its tracking number. */
export function enqueueDraft(queue: SyncQueue, draft: PackageDraft & { wasSent: boolean }, now: Date): SyncQueue {
  const queueWithoutEntry = cancelDraft(queue, draft.trackingNumber);
  const entry: PendingPackage = {
    ...draft,
    status: 'pending',
    rejectionReason: null,
    updatedAt: now.toISOString(),
    wasSent: draft.wasSent || queueWithoutEntry.cancelledTrackingNumbers.includes(draft.trackingNumber),
  };
  return {
    ...removeCancellations(queueWithoutEntry, [draft.trackingNumber]),
    pendingPackages: [...queueWithoutEntry.pendingPackages, entry],
  };
}

/** Matches `entry` by identity, so it changes nothing if the user has edited or removed the entry meanwhile. */
export function replaceEntry(queue: SyncQueue, entry: PendingPackage, replacement: PendingPackage | null): SyncQueue {
  const pendingPackages = queue.pendingPackages.flatMap((queued) => (queued === entry ? (replacement ?? []) : queued));
  return { ...queue, pendingPackages };
}

export function findNextEntry(queue: SyncQueue): PendingPackage | undefined {
  return queue.pendingPackages.find(({ status }) => status === 'pending');
}

export function hasSyncWork(queue: SyncQueue): boolean {
  return queue.cancelledTrackingNumbers.length > 0 || findNextEntry(queue) !== undefined;
}

export function getRetryDelayMs(failureCount: number): number {
  return Math.min(FIRST_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
}
