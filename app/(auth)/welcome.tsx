import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { WelcomeHero } from '@/components/auth/WelcomeHero';
import { Button, Screen, ScreenScroll } from '@/components/core';
import { useReturnParams, useSignedInRedirect } from '@/hooks/account/useSignedInRedirect';
import { updateSession } from '@/store/session';

function browseAsGuest(): void {
  void updateSession({ isGuest: true });
  router.dismissTo('/map');
}

export default function WelcomeRoute(): ReactElement {
  const params = useReturnParams();
  useSignedInRedirect();

  return (
    <Screen glowHeight={460}>
      <ScreenScroll alwaysBounceVertical={false}>
        <WelcomeHero />
        <Button label="Create account" onPress={() => router.navigate({ pathname: '/sign-up', params })} />
        <Button label="Sign in" variant="secondary" onPress={() => router.navigate({ pathname: '/sign-in', params })} />
        <Button label="Browse as guest" variant="link" onPress={browseAsGuest} />
      </ScreenScroll>
    </Screen>
  );
}
