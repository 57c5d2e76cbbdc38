import { type ReactElement, useState } from 'react';

import { ConfirmDialog, IconTile, ListRow } from '@/components/core';
import { signOut } from '@/store/account';
import { useSyncQueueStore } from '@/store/syncQueue';

function describeSignOut(unsyncedCount: number): string {
  if (unsyncedCount === 0) return 'Your packages stay in your account. This phone stops getting push alerts.';
  const subject = unsyncedCount === 1 ? '1 tracking number hasn’t' : `${unsyncedCount} tracking numbers haven’t`;
  return `${subject} synced yet and will be lost if you sign out now.`;
}

export function SignOutRow(): ReactElement {
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const unsyncedCount = useSyncQueueStore((state) => state.pendingPackages.length);
  const hasUnsyncedPackages = unsyncedCount > 0;

  function confirmSignOut(): void {
    setIsDialogVisible(false);
    void signOut();
  }

  return (
    <>
      <ListRow
        leading={<IconTile icon="logout" tone="neutral" />}
        title="Sign out"
        trailing={null}
        onPress={() => setIsDialogVisible(true)}
      />
      <ConfirmDialog
        isVisible={isDialogVisible}
        isDestructive={hasUnsyncedPackages}
        icon={hasUnsyncedPackages ? 'sync-problem' : 'logout'}
        title="Sign out?"
        message={describeSignOut(unsyncedCount)}
        confirmLabel={hasUnsyncedPackages ? 'Sign out anyway' : 'Yes, sign out'}
        onConfirm={confirmSignOut}
        onCancel={() => setIsDialogVisible(false)}
      />
    </>
  );
}
