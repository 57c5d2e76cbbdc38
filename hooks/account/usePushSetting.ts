import { useEffect, useRef } from 'react';

import { useServices } from '@/services/context';
import { logFailure } from '@/services/errorLog';
import { disablePush, enablePush, usePushStore } from '@/store/push';

type PushSetting = { isDenied: boolean; changePush: (isOn: boolean) => Promise<unknown> };

/** While permission is denied, switching push on opens system settings and finishes once it is granted there. */
export function usePushSetting(): PushSetting {
  const { pushGateway, openSystemSettings } = useServices();
  const permission = usePushStore((state) => state.permission);
  const isAwaitingPermission = useRef(false);

  useEffect(() => {
    if (permission !== 'granted' || !isAwaitingPermission.current) return;
    isAwaitingPermission.current = false;
    void enablePush(pushGateway);
  }, [permission, pushGateway]);

  function changePush(isOn: boolean): Promise<unknown> {
    if (!isOn) return disablePush();
    if (permission !== 'denied') return enablePush(pushGateway);
    isAwaitingPermission.current = true;
    return openSystemSettings().catch(logFailure('Opening system settings'));
  }

  return { isDenied: permission === 'denied', changePush };
}
