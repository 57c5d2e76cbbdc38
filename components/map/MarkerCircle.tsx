import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Location } from '@/apis/generated';
import { mapColors } from '@/constants/mapTheme';
import { colors, radii, sizes, type ColorName } from '@/constants/theme';

export const MARKER_COLORS: Record<Location['kind'], { fill: string; halo: string; content: ColorName }> = {
  standard: { fill: colors.action, halo: colors.actionHalo, content: 'textOnAction' },
  border: { fill: colors.borderLocation, halo: mapColors.borderLocationHalo, content: 'textOnBright' },
};

type MarkerCircleProps = {
  kind: Location['kind'];
  diameter: number;
  haloWidth: number;
  outlineWidth: number;
  children?: ReactNode;
};

/** The root has a fixed size and is never collapsed, because Android rasterises a marker at its first child's size. */
export function MarkerCircle({ kind, diameter, haloWidth, outlineWidth, children }: MarkerCircleProps): ReactElement {
  const { fill, halo } = MARKER_COLORS[kind];
  const size = Math.max(sizes.touchTarget, diameter + 2 * haloWidth);

  return (
    <View
      collapsable={false}
      style={[styles.circle, { width: size, height: size }, haloWidth > 0 && { backgroundColor: halo }]}
    >
      <View
        style={[styles.circle, { width: diameter, height: diameter, backgroundColor: fill, borderWidth: outlineWidth }]}
      >
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderColor: mapColors.markerOutline,
  },
});
