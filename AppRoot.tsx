import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { type Services, ServicesContext } from '@/services/context';

type AppRootProps = { services: Services };

const routeContext = require.context('./app', true, /\.tsx$/);

void preventAutoHideAsync();

export function AppRoot({ services }: AppRootProps): ReactElement {
  return (
    <ServicesContext value={services}>
      <KeyboardProvider>
        <StatusBar style="light" />
        <ExpoRoot context={routeContext} />
      </KeyboardProvider>
    </ServicesContext>
  );
}
