import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { Button, EmptyState, NavigationBar, Screen, ScreenScroll } from '@/components/core';
import { DirectoryError } from '@/components/locations/DirectoryError';
import { LocationDetails } from '@/components/locations/LocationDetails';
import { LocationDetailsSkeleton } from '@/components/locations/LocationDetailsSkeleton';
import { useLocationLookup } from '@/hooks/finder/useLocationLookup';

export default function LocationRoute(): ReactElement {
  const lookup = useLocationLookup(useLocalSearchParams<{ id: string }>().id);

  return (
    <Screen glowHeight={200}>
      {lookup.status === 'found' ? <LocationDetails location={lookup.location} /> : <NavigationBar />}
      {lookup.status === 'loading' && <LocationDetailsSkeleton />}
      {lookup.status === 'failed' && <DirectoryError />}
      {lookup.status === 'not_found' && (
        <ScreenScroll>
          <EmptyState
            icon="wrong-location"
            title="We can’t find that location"
            message="It may no longer accept packages, or the link may be incomplete."
          >
            <Button label="Find a pickup location" icon="map" onPress={() => router.dismissTo('/map')} />
          </EmptyState>
        </ScreenScroll>
      )}
    </Screen>
  );
}
