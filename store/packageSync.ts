import { type ApiResult, describeFailure } from '@/apis/failure';
import type { Package } from '@/apis/generated';
import { deletePackage, fetchPackages, patchPackage, postPackage } from '@/apis/packages';
import { createMutex } from '@/lib/mutex';
import type { PendingPackage } from '@/lib/pendingPackage';
import { findNextEntry, hasSyncWork, removeCancellations, replaceEntry } from '@/lib/syncQueue';
import { logFailure } from '@/services/errorLog';

import { useConnectivityStore } from './connectivity';
import { cachePackage, evictPackage } from './packages';
import { updateSyncQueue, useSyncQueueStore } from './syncQueue';

const runExclusive = createMutex();

/** Creates the package, or updates the one that this entry's earlier request created before its response was lost. */
async function uploadEntry(entry: PendingPackage): Promise<ApiResult<Package>> {
  const { trackingNumber, carrier, nickname, locationId, wasSent } = entry;
  const result = await postPackage({ trackingNumber, carrier, nickname, locationId });
  if (!result.ok) return result;

  const { savedPackage, isDuplicate } = result.data;
  if (isDuplicate && wasSent) {
    return patchPackage(savedPackage.id, {
      carrier,
      nickname,
      ...(savedPackage.status === 'expected' && { locationId }),
    });
  }
  // Another device or an arrival created it, so it only gains a nickname that it lacks.
  if (isDuplicate && nickname && !savedPackage.nickname) return patchPackage(savedPackage.id, { nickname });
  return { ok: true, data: savedPackage };
}

/** Resolves to false after a transient failure. */
async function syncEntry(entry: PendingPackage): Promise<boolean> {
  const sentEntry = { ...entry, wasSent: true };
  await updateSyncQueue((queue) => replaceEntry(queue, entry, sentEntry));
  if (!useSyncQueueStore.getState().pendingPackages.includes(sentEntry)) return true;

  const result = await uploadEntry(entry);
  if (result.ok) {
    await cachePackage(result.data);
    await updateSyncQueue((queue) => replaceEntry(queue, sentEntry, null));
    return true;
  }
  if (result.failure.kind !== 'rejected') return false;

  const rejectedEntry: PendingPackage = {
    ...entry,
    status: 'rejected',
    rejectionReason: describeFailure(result.failure),
  };
  await updateSyncQueue((queue) => replaceEntry(queue, sentEntry, rejectedEntry));
  return true;
}

/** Resolves to false after a transient failure. The server refuses to delete a package that has arrived. */
async function syncCancellations(trackingNumbers: string[]): Promise<boolean> {
  const listResult = await fetchPackages();
  if (!listResult.ok) return false;

  for (const { id } of listResult.data.packages.filter(({ trackingNumber }) =>
    trackingNumbers.includes(trackingNumber),
  )) {
    const result = await deletePackage(id);
    if (result.ok) await evictPackage(id);
    else if (result.failure.kind !== 'rejected') return false;
  }
  await updateSyncQueue((queue) => removeCancellations(queue, trackingNumbers));
  return true;
}

async function drainQueue(): Promise<void> {
  let canContinue = !useConnectivityStore.getState().isOffline;
  while (canContinue && hasSyncWork(useSyncQueueStore.getState())) {
    const queue = useSyncQueueStore.getState();
    const entry = findNextEntry(queue);
    canContinue = await (entry ? syncEntry(entry) : syncCancellations(queue.cancelledTrackingNumbers));
  }
}

/** Sends the queue in order until a transient failure. Overlapping calls run in turn, so no entry is sent twice. */
export function syncPackages(): Promise<void> {
  return runExclusive(async () => {
    await drainQueue().catch(logFailure('Syncing packages'));
    useSyncQueueStore.setState((state) => ({ failureCount: hasSyncWork(state) ? state.failureCount + 1 : 0 }));
  });
}
