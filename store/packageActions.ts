import type { ApiFailure } from '@/apis/failure';
import { deletePackage, patchPackage, postPackage } from '@/apis/packages';
import { findPackage, isSavedPackage, type ListedPackage } from '@/lib/packageList';
import type { PackageDraft } from '@/lib/pendingPackage';
import { cancelDraft, enqueueDraft, removeCancellations } from '@/lib/syncQueue';

import { useConnectivityStore } from './connectivity';
import { cachePackage, evictPackage, refreshPackages, usePackageStore } from './packages';
import { syncPackages } from './packageSync';
import { updateSyncQueue, useSyncQueueStore } from './syncQueue';

/** The text for a rejected action. An action rejects only if it cannot write the sync queue to storage. */
export const STORAGE_FAILURE_MESSAGE = 'Couldn’t save on this phone. Free up some storage and try again.';

export type PackageActionResult =
  | { kind: 'saved' | 'queued' }
  /** `trackingNumber` is the existing package's. It differs from the draft's when that was a longer label barcode. */
  | { kind: 'duplicate'; trackingNumber: string }
  | { kind: 'failed'; failure: ApiFailure };

function isListed(trackingNumber: string): boolean {
  const packages = [...usePackageStore.getState().packages, ...useSyncQueueStore.getState().pendingPackages];
  return findPackage(packages, trackingNumber) !== undefined;
}

/** A lost response leaves a queue entry behind a saved package. Syncing it would undo a later change. */
function dropStaleEntry(trackingNumber: string): Promise<void> {
  return updateSyncQueue((queue) => removeCancellations(cancelDraft(queue, trackingNumber), [trackingNumber]));
}

function handleChangeFailure(failure: ApiFailure): PackageActionResult {
  // The usual cause of a rejection is that the package arrived since the last refresh.
  if (failure.kind === 'rejected') void refreshPackages();
  return { kind: 'failed', failure };
}

export async function addPackage(draft: PackageDraft): Promise<PackageActionResult> {
  const isCancelled = useSyncQueueStore.getState().cancelledTrackingNumbers.includes(draft.trackingNumber);
  if (!isCancelled && isListed(draft.trackingNumber))
    return { kind: 'duplicate', trackingNumber: draft.trackingNumber };

  // A cancelled number goes through the queue, so that its deletion cannot follow its new creation.
  const canSend = !isCancelled && !useConnectivityStore.getState().isOffline;
  if (canSend) {
    const result = await postPackage(draft);
    if (result.ok) {
      const { savedPackage, isDuplicate } = result.data;
      await cachePackage(savedPackage);
      return isDuplicate ? { kind: 'duplicate', trackingNumber: savedPackage.trackingNumber } : { kind: 'saved' };
    }
    const { failure } = result;
    if (failure.kind === 'rejected' || failure.kind === 'sessionEnded') return { kind: 'failed', failure };
  }

  await updateSyncQueue((queue) => enqueueDraft(queue, { ...draft, wasSent: canSend }, new Date()));
  return { kind: 'queued' };
}

async function editPendingPackage(trackingNumber: string, draft: PackageDraft): Promise<PackageActionResult> {
  if (draft.trackingNumber !== trackingNumber && isListed(draft.trackingNumber))
    return { kind: 'duplicate', trackingNumber: draft.trackingNumber };

  await updateSyncQueue((queue) =>
    enqueueDraft(cancelDraft(queue, trackingNumber), { ...draft, wasSent: false }, new Date()),
  );
  void syncPackages();
  return { kind: 'queued' };
}

export async function editPackage(listedPackage: ListedPackage, draft: PackageDraft): Promise<PackageActionResult> {
  if (!isSavedPackage(listedPackage)) return editPendingPackage(listedPackage.trackingNumber, draft);

  const locationId = draft.locationId === listedPackage.locationId ? undefined : draft.locationId;
  const result = await patchPackage(listedPackage.id, { carrier: draft.carrier, nickname: draft.nickname, locationId });
  if (!result.ok) return handleChangeFailure(result.failure);

  await cachePackage(result.data);
  await dropStaleEntry(listedPackage.trackingNumber);
  return { kind: 'saved' };
}

export async function removePackage(listedPackage: ListedPackage): Promise<PackageActionResult> {
  if (!isSavedPackage(listedPackage)) {
    await updateSyncQueue((queue) => cancelDraft(queue, listedPackage.trackingNumber));
    return { kind: 'queued' };
  }

  const result = await deletePackage(listedPackage.id);
  if (!result.ok) return handleChangeFailure(result.failure);

  await dropStaleEntry(listedPackage.trackingNumber);
  await evictPackage(listedPackage.id);
  return { kind: 'saved' };
}
