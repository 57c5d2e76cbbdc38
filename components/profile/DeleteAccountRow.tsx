import { type ReactElement, useState } from 'react';

import { describeFailure } from '@/apis/failure';
import { AppText, ConfirmDialog, IconTile, ListRow } from '@/components/core';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import { isArrivedPackage } from '@/lib/packageFees';
import { deleteAccount } from '@/store/account';
import { refreshPackages, usePackageStore } from '@/store/packages';
import { showToast } from '@/store/toast';

import { ArrivedPackageRow } from './ArrivedPackageRow';

function describeDeletion(arrivedCount: number): string {
  if (arrivedCount === 0) return 'This can’t be undone, and your customer ID stops working for new orders.';
  return arrivedCount === 1
    ? 'A package is still waiting, so note its code. This can’t be undone.'
    : `${arrivedCount} packages are still waiting, so note their codes. This can’t be undone.`;
}

export function DeleteAccountRow(): ReactElement {
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const [error, setError] = useState<string>();
  const arrivedPackages = usePackageStore((state) => state.packages).filter(isArrivedPackage);

  function openDialog(): void {
    void refreshPackages();
    setError(undefined);
    setIsDialogVisible(true);
  }

  const [confirmDeletion, isDeleting] = useExclusiveAction(async () => {
    // Deletion removes access to pickup codes, so the dialog must have shown all of them.
    await refreshPackages();
    const { packages, hasRefreshFailed } = usePackageStore.getState();
    if (hasRefreshFailed) return setError(describeFailure({ kind: 'unreachable' }));
    const shownIds = arrivedPackages.map(({ id }) => id);
    if (packages.filter(isArrivedPackage).some(({ id }) => !shownIds.includes(id))) {
      return setError('A package has just arrived. Note its code, then confirm again.');
    }

    const result = await deleteAccount();
    if (result.ok) showToast('Your account has been deleted');
    else setError(describeFailure(result.failure));
  });

  return (
    <>
      <ListRow
        leading={<IconTile icon="delete" tone="danger" />}
        title="Delete account"
        titleColor="danger"
        trailing={null}
        onPress={openDialog}
      />
      <ConfirmDialog
        isVisible={isDialogVisible}
        isDestructive
        icon="delete"
        title="Delete your account?"
        message={describeDeletion(arrivedPackages.length)}
        confirmLabel="Delete my account"
        isConfirming={isDeleting}
        error={error}
        onConfirm={confirmDeletion}
        // A request that has been sent cannot be cancelled.
        onCancel={() => {
          if (!isDeleting) setIsDialogVisible(false);
        }}
      >
        {arrivedPackages.map((arrivedPackage) => (
          <ArrivedPackageRow key={arrivedPackage.id} arrivedPackage={arrivedPackage} />
        ))}
        <AppText variant="caption">
          We remove your profile, alert settings and expected packages. Packages that reached a store stay on record
          under your customer ID. One still waiting keeps your name until it’s picked up or returned.
        </AppText>
      </ConfirmDialog>
    </>
  );
}
