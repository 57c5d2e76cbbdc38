import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

/** A stack of its own, so that one navigation removes every auth screen from the history. */
export default function AuthStack(): ReactElement {
  return <Stack screenOptions={{ headerShown: false, animation: useReducedMotion() ? 'fade' : 'default' }} />;
}
