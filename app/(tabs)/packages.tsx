import type { ReactElement } from 'react';

import { Screen, TitleBar } from '@/components/core';
import { PackageList } from '@/components/packages/PackageList';
import { PackageSignInPrompt } from '@/components/packages/PackageSignInPrompt';
import { useCurrentUser } from '@/store/session';

export default function PackagesRoute(): ReactElement {
  const user = useCurrentUser();

  return (
    <Screen glowHeight={110}>
      {user ? (
        <PackageList />
      ) : (
        <>
          <TitleBar title="Packages" />
          <PackageSignInPrompt />
        </>
      )}
    </Screen>
  );
}
