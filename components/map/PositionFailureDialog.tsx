import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';

import { ConfirmDialog } from '@/components/core';
import { useServices } from '@/services/context';
import type { PositionFailure } from '@/services/device/position';

const FAILURE_TEXTS: Record<PositionFailure, { title: string; advice: string }> = {
  denied: { title: 'Location not shared', advice: 'Allow location access to see what’s near you' },
  blocked: { title: 'Location is off for Holdpoint', advice: 'Allow location access in Settings' },
  services_off: { title: 'Location services are off', advice: 'Turn them on in your phone’s settings' },
  timeout: { title: 'Couldn’t find your location', advice: 'Try again in a moment' },
};

type PositionFailureDialogProps = {
  failure: PositionFailure;
  isRetrying: boolean;
  onRetry: () => void;
  onDismiss: () => void;
};

export function PositionFailureDialog({
  failure,
  isRetrying,
  onRetry,
  onDismiss,
}: PositionFailureDialogProps): ReactElement {
  const { openSystemSettings } = useServices();
  const isFocused = useIsFocused();
  const { title, advice } = FAILURE_TEXTS[failure];
  const isBlocked = failure === 'blocked';

  function handleOpenSettings(): void {
    onDismiss();
    void openSystemSettings();
  }

  return (
    <ConfirmDialog
      isVisible={isFocused}
      isConfirming={isRetrying}
      icon="location-off"
      title={title}
      message={`${advice}, or search by postal code or city.`}
      confirmLabel={isBlocked ? 'Open Settings' : 'Try again'}
      cancelLabel="Not now"
      onConfirm={isBlocked ? handleOpenSettings : onRetry}
      onCancel={onDismiss}
    />
  );
}
