import type { ReactElement } from 'react';

import { ConfirmDialog } from '@/components/core';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import { useServices } from '@/services/context';
import { recordPushChoice } from '@/store/prefs';
import { enablePush } from '@/store/push';
import { hidePushOffer, usePushOfferStore } from '@/store/pushOffer';
import { showToast } from '@/store/toast';

function declineOffer(): void {
  hidePushOffer();
  void recordPushChoice();
}

export function PushOfferDialog(): ReactElement {
  const { pushGateway } = useServices();
  const isVisible = usePushOfferStore((state) => state.isVisible);

  const [acceptOffer, isEnabling] = useExclusiveAction(async () => {
    if (await enablePush(pushGateway)) showToast('Push alerts are on');
    hidePushOffer();
  });

  return (
    <ConfirmDialog
      isVisible={isVisible}
      icon="notifications-active"
      title="Know the moment it arrives"
      message="Get a push alert when your package is ready for pickup, and before storage fees start."
      confirmLabel="Turn on push alerts"
      cancelLabel="Not now"
      isConfirming={isEnabling}
      onConfirm={acceptOffer}
      onCancel={declineOffer}
    />
  );
}
