import { type ReactElement, type ReactNode, useEffect } from 'react';
import { type DimensionValue, type StyleProp, View, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { colors } from '@/constants/theme';

type SkeletonProps = { accessibilityLabel: string; children: ReactNode; style?: StyleProp<ViewStyle> };

/** Pulses a group of `SkeletonBlock`s, which screen readers get as one progress indicator. */
export function Skeleton({ accessibilityLabel, children, style }: SkeletonProps): ReactElement {
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.45, { duration: 800 }), -1, true));
  }, [opacity]);

  return (
    <Animated.View accessible role="progressbar" aria-label={accessibilityLabel} style={[style, pulseStyle]}>
      {children}
    </Animated.View>
  );
}

type SkeletonBlockProps = { height: number; width?: DimensionValue; radius?: number };

export function SkeletonBlock({ height, width = '100%', radius = 8 }: SkeletonBlockProps): ReactElement {
  return <View style={{ height, width, borderRadius: radius, backgroundColor: colors.raisedBackground }} />;
}
