import type { ReactElement } from 'react';

import { NavigationBar, Screen } from '@/components/core';
import { PackageFallback } from '@/components/packages/PackageFallback';
import { TrackingForm } from '@/components/packages/TrackingForm';
import { useRoutePackage } from '@/hooks/packages/useRoutePackage';

export default function EditTrackingRoute(): ReactElement {
  const { listedPackage, loadState } = useRoutePackage();
  if (!listedPackage) return <PackageFallback loadState={loadState} />;

  return (
    <Screen>
      <NavigationBar title="Edit tracking" isModal />
      <TrackingForm editedPackage={listedPackage} />
    </Screen>
  );
}
