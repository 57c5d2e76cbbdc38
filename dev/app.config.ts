// Lets Expo's config loader import the TypeScript file below.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { createBaseConfig } from '../app.config';

export default function createDevConfig(): ExpoConfig {
  return { ...createBaseConfig('..'), platforms: ['ios', 'android', 'web'], web: { output: 'single' } };
}
