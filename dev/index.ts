import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { Platform } from 'react-native';

import { AppRoot } from '@/AppRoot';
import type { Services } from '@/services/context';

/* eslint-disable @typescript-eslint/no-require-imports -- A static import would evaluate react-native-maps in the browser. */
const services: Services =
  Platform.OS === 'web' ? require('./browserServices').browserServices : require('./phoneServices').phoneServices;

registerRootComponent(() => createElement(AppRoot, { services }));
