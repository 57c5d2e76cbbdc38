import type { ReactElement, ReactNode } from 'react';

import type { User } from '@/apis/generated';
import { SignInPrompt } from '@/components/auth/SignInPrompt';
import { NavigationBar, Screen, ScreenScroll } from '@/components/core';
import { goBack } from '@/services/navigation';
import { useCurrentUser } from '@/store/session';

type SettingsScreenProps = { title: string; children: (user: User) => ReactNode };

/** The frame of a settings screen. A deep link can open one while signed out, which shows a prompt instead. */
export function SettingsScreen({ title, children: renderContent }: SettingsScreenProps): ReactElement {
  const user = useCurrentUser();

  return (
    <Screen>
      <NavigationBar title={title} onBack={() => goBack('/profile')} />
      {user ? (
        renderContent(user)
      ) : (
        <ScreenScroll>
          <SignInPrompt icon="lock" title="Sign in to continue" message="These settings belong to your account." />
        </ScreenScroll>
      )}
    </Screen>
  );
}
