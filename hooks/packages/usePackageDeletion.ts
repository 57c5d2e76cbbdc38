import { router, useNavigation } from 'expo-router';
import { useState } from 'react';

import { describeFailure } from '@/apis/failure';
import type { ListedPackage } from '@/lib/packageList';
import { removePackage, STORAGE_FAILURE_MESSAGE } from '@/store/packageActions';
import { showToast } from '@/store/toast';

type DeletionState = { step: 'idle' | 'confirming' | 'deleting'; error?: string };

type PackageDeletion = DeletionState & {
  requestDeletion: () => void;
  cancelDeletion: () => void;
  confirmDeletion: () => Promise<void>;
};

export function usePackageDeletion(listedPackage: ListedPackage, onDeleted?: () => void): PackageDeletion {
  const navigation = useNavigation();
  const [state, setState] = useState<DeletionState>({ step: 'idle' });

  async function confirmDeletion(): Promise<void> {
    setState({ step: 'deleting' });
    const error = await removePackage(listedPackage).then(
      (result) => (result.kind === 'failed' ? describeFailure(result.failure) : undefined),
      () => STORAGE_FAILURE_MESSAGE,
    );
    if (error) return setState({ step: 'confirming', error });

    onDeleted?.();
    showToast('Package deleted');
    if (navigation.isFocused()) router.dismissTo('/packages');
  }

  return {
    ...state,
    requestDeletion: () => setState({ step: 'confirming' }),
    cancelDeletion: () => setState({ step: 'idle' }),
    confirmDeletion,
  };
}
