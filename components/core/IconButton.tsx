import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { type ColorName, colors, radii, shadows, sizes } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type Variant = 'raised' | 'primary' | 'plain';

type IconButtonProps = { icon: IconName; accessibilityLabel: string; onPress: () => void; variant?: Variant };

const ICON_COLORS: Record<Variant, ColorName> = { raised: 'textBody', primary: 'textOnAction', plain: 'textLink' };

export function IconButton({ icon, accessibilityLabel, onPress, variant = 'raised' }: IconButtonProps): ReactElement {
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      onPress={() => onPress()}
      style={[styles.base, variant !== 'plain' && styles[variant]]}
    >
      <Icon name={icon} color={ICON_COLORS[variant]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  base: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  raised: { backgroundColor: colors.raisedBackground, borderWidth: 1, borderColor: colors.raisedBorder },
  primary: { backgroundColor: colors.action, boxShadow: shadows.action },
});
