import type { ReactElement } from 'react';

import { ConfirmDialog } from '@/components/core';
import type { DiscardGuard } from '@/hooks/useDiscardGuard';

type DiscardDialogProps = { guard: DiscardGuard };

export function DiscardDialog({ guard }: DiscardDialogProps): ReactElement {
  return (
    <ConfirmDialog
      isVisible={guard.isConfirmationVisible}
      isDestructive
      icon="edit-off"
      title="Discard your changes?"
      message="What you entered hasn’t been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={guard.confirmDiscard}
      onCancel={guard.cancelDiscard}
    />
  );
}
