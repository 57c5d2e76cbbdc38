import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '@/constants/theme';
import { playSelectionHaptic } from '@/services/haptics';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type ChipProps = {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  /** `radio` in a single choice, `checkbox` where chips combine. */
  role: 'radio' | 'checkbox';
  icon?: IconName;
};

/** The pill is 36 points high inside a 44-point touch target. */
export function Chip({ label, isSelected, onPress, role, icon }: ChipProps): ReactElement {
  const contentColor = isSelected ? 'textOnAction' : 'textBody';

  function handlePress(): void {
    playSelectionHaptic();
    onPress();
  }

  return (
    <Touchable
      role={role}
      accessibilityLabel={label}
      aria-checked={isSelected}
      onPress={handlePress}
      style={styles.target}
    >
      <View style={[styles.pill, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={16} color={contentColor} />}
        <AppText variant="secondaryStrong" color={contentColor}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, paddingVertical: spacing.xs },
  pill: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.raisedBorder,
    backgroundColor: colors.overlayBackground,
  },
  selected: { backgroundColor: colors.action, borderColor: colors.action },
});
