import type { ReactElement } from 'react';

import { SignInPrompt } from '@/components/auth/SignInPrompt';
import { Screen, ScreenScroll, TitleBar } from '@/components/core';
import { AboutRow } from '@/components/profile/AboutRow';
import { AccountSections } from '@/components/profile/AccountSections';
import { RowGroup } from '@/components/profile/RowGroup';
import { spacing } from '@/constants/theme';
import { useCurrentUser } from '@/store/session';

export default function ProfileRoute(): ReactElement {
  const user = useCurrentUser();

  return (
    <Screen glowHeight={220}>
      <TitleBar title="Profile" />
      <ScreenScroll contentContainerStyle={{ paddingBottom: spacing.screen }}>
        {user ? (
          <AccountSections user={user} />
        ) : (
          <SignInPrompt
            icon="person"
            title="Get your customer ID"
            message="Sign in for your own shipping address, a default location and alerts when a package arrives."
          />
        )}
        <RowGroup>
          <AboutRow />
        </RowGroup>
      </ScreenScroll>
    </Screen>
  );
}
