import type { ReactElement } from 'react';

import { ErrorState, Screen, ScreenScroll } from '@/components/core';
import { useOnResume } from '@/hooks/useOnResume';
import { restoreSession } from '@/store/account';

export function UnreadableSessionScreen(): ReactElement {
  useOnResume(restoreSession);

  return (
    <Screen>
      <ScreenScroll>
        <ErrorState
          title="Couldn’t open your account"
          message="Make sure your phone is unlocked and online, then try again."
          onRetry={restoreSession}
        />
      </ScreenScroll>
    </Screen>
  );
}
