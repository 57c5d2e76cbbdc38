import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { colors, motion, radii, sizes, spacing } from '@/constants/theme';
import { playSelectionHaptic } from '@/services/haptics';

import { Touchable } from './Touchable';

type ToggleProps = {
  accessibilityLabel: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
};

const THUMB_SIZE = 27;
const THUMB_TRAVEL = 20;

/** Moves only when `isOn` changes. The platform switch would flip and snap back while a change awaits a code. */
export function Toggle({ accessibilityLabel, isOn, onChange, isDisabled }: ToggleProps): ReactElement {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(isOn ? THUMB_TRAVEL : 0, motion.spring) }],
  }));

  return (
    <Touchable
      role="switch"
      accessibilityLabel={accessibilityLabel}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={() => {
        playSelectionHaptic();
        onChange(!isOn);
      }}
      style={[styles.target, isDisabled && styles.disabled]}
    >
      <View style={[styles.track, isOn && styles.trackOn]}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  disabled: { opacity: 0.45 },
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * spacing.xxs,
    padding: spacing.xxs,
    borderRadius: radii.pill,
    backgroundColor: colors.raisedBorder,
  },
  trackOn: { backgroundColor: colors.action },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: radii.pill, backgroundColor: colors.textOnAction },
});
