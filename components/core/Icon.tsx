import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type { ReactElement } from 'react';

import { type ColorName, colors } from '@/constants/theme';

export type IconName = keyof typeof MaterialIcons.glyphMap;

type IconProps = { name: IconName; size?: number; color?: ColorName };

/** Decorative: the enclosing control carries the accessibility label. */
export function Icon({ name, size = 22, color = 'textBody' }: IconProps): ReactElement {
  return <MaterialIcons name={name} size={size} color={colors[color]} aria-hidden />;
}
