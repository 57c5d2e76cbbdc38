import type { ReactElement } from 'react';

import { NavigationBar, Screen } from '@/components/core';
import { PackageSignInPrompt } from '@/components/packages/PackageSignInPrompt';
import { TrackingForm } from '@/components/packages/TrackingForm';
import { useCurrentUser } from '@/store/session';

export default function AddTrackingRoute(): ReactElement {
  const user = useCurrentUser();

  return (
    <Screen>
      <NavigationBar title="Add tracking" isModal />
      {user ? <TrackingForm /> : <PackageSignInPrompt />}
    </Screen>
  );
}
