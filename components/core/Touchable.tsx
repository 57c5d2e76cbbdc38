import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { motion } from '@/constants/theme';

type TouchableProps = Omit<PressableProps, 'style'> & { accessibilityLabel: string; style?: StyleProp<ViewStyle> };

/** The base of every control: a labelled pressable with the app's press feedback. */
export function Touchable({ accessibilityLabel, style, ...pressableProps }: TouchableProps): ReactElement {
  const isMotionReduced = useReducedMotion();

  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      style={({ pressed }) => [style, pressed && styles.dimmed, pressed && !isMotionReduced && styles.scaled]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  dimmed: { opacity: 0.8 },
  scaled: { transform: [{ scale: motion.pressScale }] },
});
