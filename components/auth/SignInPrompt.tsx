import type { ReactElement } from 'react';

import { Button, EmptyState, type IconName } from '@/components/core';
import { useSignInLinks } from '@/hooks/account/useSignInLinks';

type SignInPromptProps = { icon: IconName; title: string; message: string };

/** Shown to a guest instead of a screen that needs an account. */
export function SignInPrompt(props: SignInPromptProps): ReactElement {
  const { openSignIn, openSignUp } = useSignInLinks();

  return (
    <EmptyState {...props}>
      <Button label="Sign in" onPress={openSignIn} />
      <Button label="Create account" variant="link" onPress={openSignUp} />
    </EmptyState>
  );
}
