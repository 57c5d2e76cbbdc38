import type { ReactElement } from 'react';

import { NavigationBar, Screen } from '@/components/core';
import { MissingPackage } from '@/components/packages/MissingPackage';
import { TrackingForm } from '@/components/packages/TrackingForm';
import { useRoutePackage } from '@/hooks/useRoutePackage';

export default function EditTrackingRoute(): ReactElement {
  const { listedPackage, loadState } = useRoutePackage();
  if (!listedPackage) return <MissingPackage loadState={loadState} />;

  return (
    <Screen>
      <NavigationBar title="Edit tracking" isModal />
      <TrackingForm editedPackage={listedPackage} />
    </Screen>
  );
}
