import { useNavigationContainerRef } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { useRef, useState } from 'react';

import { useSessionStore } from '@/store/session';

export type DiscardGuard = {
  isConfirmationVisible: boolean;
  confirmDiscard: () => void;
  cancelDiscard: () => void;
  /** Call after a save, before navigating away. */
  disableGuard: () => void;
};

/** Holds back any navigation that would close the screen while `isDirty`, except after a sign-in or sign-out. */
export function useDiscardGuard(isDirty: boolean): DiscardGuard {
  // The screen's own `dispatch` would drop an action that targets a parent stack.
  const navigation = useNavigationContainerRef();
  const [tokenAtMount] = useState(useSessionStore.getState().token);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const isDisabled = useRef(false);

  usePreventRemove(isDirty, ({ data: { action } }) => {
    if (isDisabled.current || useSessionStore.getState().token !== tokenAtMount) navigation.dispatch(action);
    else setBlockedAction(action);
  });

  return {
    isConfirmationVisible: blockedAction !== null,
    confirmDiscard: () => {
      setBlockedAction(null);
      if (blockedAction) navigation.dispatch(blockedAction);
    },
    cancelDiscard: () => setBlockedAction(null),
    disableGuard: () => {
      isDisabled.current = true;
    },
  };
}
