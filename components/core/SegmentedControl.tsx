import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { TAB_ROLE } from '@/constants/accessibility';
import { colors, motion, radii, sizes, spacing } from '@/constants/theme';
import { playSelectionHaptic } from '@/services/haptics';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

type SegmentedControlProps<Value extends string> = {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
};

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const [trackWidth, setTrackWidth] = useState(0);
  const segmentWidth = trackWidth / options.length;
  const indicatorOffset = segmentWidth * options.findIndex((option) => option.value === value);
  const indicatorStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(indicatorOffset, motion.spring) }],
  }));

  return (
    <View style={styles.container}>
      <View role="tablist" style={styles.track} onLayout={(event) => setTrackWidth(event.nativeEvent.layout.width)}>
        <Animated.View style={[styles.indicator, { width: segmentWidth }, indicatorStyle]} />
        {options.map((option) => (
          <Touchable
            key={option.value}
            role={TAB_ROLE}
            accessibilityLabel={option.label}
            aria-selected={option.value === value}
            onPress={() => {
              playSelectionHaptic();
              onChange(option.value);
            }}
            style={styles.segment}
          >
            <AppText variant="secondaryStrong" color={option.value === value ? 'textOnAction' : 'textMuted'} isCentered>
              {option.label}
            </AppText>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    paddingHorizontal: spacing.xs,
    paddingVertical: 1,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.cardBackground,
  },
  track: { flexDirection: 'row' },
  indicator: { position: 'absolute', top: 3, bottom: 3, borderRadius: radii.pill, backgroundColor: colors.action },
  segment: { flex: 1, minHeight: sizes.touchTarget, justifyContent: 'center', padding: spacing.sm },
});
