import { DarkTheme, Stack, type Theme, ThemeProvider } from 'expo-router';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { ToastHost } from '@/components/core';
import { PushOfferDialog } from '@/components/notifications/PushOfferDialog';
import { colors } from '@/constants/theme';
import { useNotificationSync } from '@/hooks/shell/useNotificationSync';
import { usePushMessages } from '@/hooks/shell/usePushMessages';
import { useServerSync } from '@/hooks/shell/useServerSync';
import { useSignOutRedirect } from '@/hooks/shell/useSignOutRedirect';

const NAVIGATION_THEME: Theme = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    background: colors.screenBackground,
    card: colors.screenBackground,
    border: colors.cardBorder,
  },
};

export function RootStack(): ReactElement {
  const isMotionReduced = useReducedMotion();
  useServerSync();
  useNotificationSync();
  usePushMessages();
  useSignOutRedirect();

  return (
    <ThemeProvider value={NAVIGATION_THEME}>
      <Stack screenOptions={{ headerShown: false, animation: isMotionReduced ? 'fade' : 'default' }}>
        <Stack.Screen name="index" />
        <Stack.Screen name="(tabs)" options={{ animation: 'fade' }} />
        {['package/new', 'package/[id]/edit'].map((name) => (
          <Stack.Screen
            key={name}
            name={name}
            options={{ animation: isMotionReduced ? 'fade' : 'slide_from_bottom' }}
          />
        ))}
      </Stack>
      <PushOfferDialog />
      <ToastHost />
    </ThemeProvider>
  );
}
