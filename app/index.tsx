import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

import { useSessionStore } from '@/store/session';

export default function LaunchRoute(): ReactElement {
  const skipsWelcome = useSessionStore(({ user, isGuest }) => user !== null || isGuest);

  return <Redirect href={skipsWelcome ? '/map' : '/welcome'} />;
}
