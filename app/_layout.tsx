import type { ReactElement } from 'react';

import { RootStack } from '@/components/shell/RootStack';
import { UnreadableSessionScreen } from '@/components/shell/UnreadableSessionScreen';
import { useAppStartup } from '@/hooks/shell/useAppStartup';

export { CrashScreen as ErrorBoundary } from '@/components/shell/CrashScreen';

export default function AppLayout(): ReactElement | null {
  const startupStatus = useAppStartup();

  if (startupStatus === 'restoring') return null;
  return startupStatus === 'ready' ? <RootStack /> : <UnreadableSessionScreen />;
}
