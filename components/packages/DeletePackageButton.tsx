import type { ReactElement } from 'react';

import { Button, ConfirmDialog } from '@/components/core';
import { usePackageDeletion } from '@/hooks/packages/usePackageDeletion';
import { getPackageTitle, isBeforeArrival, type ListedPackage } from '@/lib/packageList';

type DeletePackageButtonProps = { listedPackage: ListedPackage; onDeleted?: () => void };

/** Renders nothing once the package has arrived. */
export function DeletePackageButton({ listedPackage, onDeleted }: DeletePackageButtonProps): ReactElement | null {
  const deletion = usePackageDeletion(listedPackage, onDeleted);
  if (!isBeforeArrival(listedPackage)) return null;

  return (
    <>
      <Button label="Delete package" icon="delete" variant="destructive" onPress={deletion.requestDeletion} />
      <ConfirmDialog
        isVisible={deletion.step !== 'idle'}
        isDestructive
        icon="delete"
        title="Delete this package?"
        message={`“${getPackageTitle(listedPackage)}” leaves your list. This doesn’t cancel the order.`}
        confirmLabel="Delete"
        isConfirming={deletion.step === 'deleting'}
        error={deletion.error}
        onConfirm={deletion.confirmDeletion}
        onCancel={deletion.cancelDeletion}
      />
    </>
  );
}
