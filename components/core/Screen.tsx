import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, gradients } from '@/constants/theme';

type ScreenProps = {
  children: ReactNode;
  /** Height of the blue glow below the status bar. Omit it for no glow. */
  glowHeight?: number;
};

/** The root view of a screen. It clears the status bar; `ScreenScroll` and `FormLayout` clear the home bar. */
export function Screen({ children, glowHeight }: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      {glowHeight !== undefined && (
        <LinearGradient colors={gradients.headerGlow} style={[styles.glow, { height: insets.top + glowHeight }]} />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.screenBackground },
  glow: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
});
