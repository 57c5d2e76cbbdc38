import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';

import { Icon, Logo } from '@/components/core';
import { LOCATION_ICONS } from '@/components/locations/LocationIcon';
import { MARKER_COLORS, MarkerCircle } from '@/components/map/MarkerCircle';
import { colors, sizes } from '@/constants/theme';

type WelcomeIllustrationProps = { size: number };

/** Radii are percentages of `size`. */
const RINGS = [
  { radius: 23.5, opacity: 0.26 },
  { radius: 36, opacity: 0.16 },
  { radius: 49.5, opacity: 0.08 },
];

const MARKERS = [
  { kind: 'standard', left: '17.5%', top: '34%' },
  { kind: 'border', left: '86%', top: '16%' },
  { kind: 'standard', left: '79%', top: '71.5%' },
] as const;

/** The logo at the centre of distance rings, with locations around it. */
export function WelcomeIllustration({ size }: WelcomeIllustrationProps): ReactElement {
  return (
    <View aria-hidden style={[styles.illustration, { width: size, height: size }]}>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Defs>
          <RadialGradient id="logoGlow">
            <Stop offset={0} stopColor={colors.action} stopOpacity={0.4} />
            <Stop offset={1} stopColor={colors.action} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Circle cx={50} cy={52} r={26} fill="url(#logoGlow)" />
        {RINGS.map(({ radius, opacity }) => (
          <Circle
            key={radius}
            cx={50}
            cy={50}
            r={radius}
            fill="none"
            stroke={colors.textLink}
            strokeOpacity={opacity}
            strokeWidth={0.3}
          />
        ))}
      </Svg>
      <View style={styles.logo}>
        <Logo size={size * 0.31} />
      </View>
      {MARKERS.map(({ kind, left, top }) => (
        <View key={left} style={[styles.marker, { left, top }]}>
          <MarkerCircle kind={kind} diameter={34} haloWidth={0} outlineWidth={2}>
            <Icon name={LOCATION_ICONS[kind]} size={18} color={MARKER_COLORS[kind].content} />
          </MarkerCircle>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  illustration: { alignItems: 'center', justifyContent: 'center' },
  logo: { position: 'absolute' },
  marker: { position: 'absolute', margin: -sizes.touchTarget / 2 },
});
