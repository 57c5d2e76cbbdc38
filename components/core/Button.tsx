import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { type ColorName, colors, radii, shadows, sizes, spacing, tones } from '@/constants/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type Variant = 'primary' | 'secondary' | 'destructive' | 'link';

type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: Variant;
  icon?: IconName;
  /** The smaller size, for buttons inside cards. */
  isCompact?: boolean;
  /** Shows progress and ignores presses. */
  isLoading?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

const LABEL_COLORS: Record<Variant, ColorName> = {
  primary: 'textOnAction',
  secondary: 'textBody',
  destructive: 'danger',
  link: 'textLink',
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = false,
  isLoading = false,
  isDisabled = false,
  style,
}: ButtonProps): ReactElement {
  const labelColor = LABEL_COLORS[variant];

  return (
    <Touchable
      accessibilityLabel={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[styles.base, styles[variant], isCompact && styles.compact, isDisabled && styles.disabled, style]}
    >
      {isLoading && <ActivityIndicator color={colors[labelColor]} />}
      {!isLoading && icon && <Icon name={icon} size={isCompact ? 18 : 20} color={labelColor} />}
      <AppText
        variant={isCompact ? 'secondaryStrong' : 'bodyStrong'}
        color={labelColor}
        isCentered
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  base: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
  },
  primary: { backgroundColor: colors.action, boxShadow: shadows.action },
  secondary: { backgroundColor: colors.raisedBackground, borderWidth: 1, borderColor: colors.raisedBorder },
  destructive: { backgroundColor: tones.danger.background },
  link: { minHeight: sizes.touchTarget },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1 },
});
