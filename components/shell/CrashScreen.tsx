import type { ErrorBoundaryProps } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactElement, useEffect } from 'react';

import { ErrorState, Screen, ScreenScroll } from '@/components/core';

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  useEffect(() => {
    hideSplashScreen();
  }, []);

  return (
    <Screen>
      <ScreenScroll>
        <ErrorState title="Something went wrong" message="Your packages are safe. Try again." onRetry={retry} />
      </ScreenScroll>
    </Screen>
  );
}
