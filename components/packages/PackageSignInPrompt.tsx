import type { ReactElement } from 'react';

import { SignInPrompt } from '@/components/auth/SignInPrompt';
import { ScreenScroll } from '@/components/core';

export function PackageSignInPrompt(): ReactElement {
  return (
    <ScreenScroll>
      <SignInPrompt
        icon="inventory"
        title="Track your packages"
        message="Sign in to save tracking numbers, hear when they arrive and get your pickup code."
      />
    </ScreenScroll>
  );
}
