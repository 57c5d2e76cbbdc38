import type { ViewStyle } from 'react-native';

import { colors, shadows } from '@/constants/theme';

/** The opaque surface of controls and cards over the map. */
export const overlayStyle: ViewStyle = {
  borderWidth: 1,
  borderColor: colors.raisedBorder,
  backgroundColor: colors.overlayBackground,
  boxShadow: shadows.overlay,
};
