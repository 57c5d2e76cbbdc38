import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button, EmptyState, Screen, ScreenScroll } from '@/components/core';

export default function NotFoundRoute(): ReactElement {
  return (
    <Screen glowHeight={160}>
      <ScreenScroll>
        <EmptyState icon="wrong-location" title="We can’t find that page" message="The link may be old or incomplete.">
          <Button label="Go to the map" icon="map" onPress={() => router.dismissTo('/map')} />
        </EmptyState>
      </ScreenScroll>
    </Screen>
  );
}
