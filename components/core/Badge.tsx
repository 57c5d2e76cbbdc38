import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, type Tone, tones } from '@/constants/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

type BadgeProps = { label: string; tone: Tone; icon?: IconName };

export function Badge({ label, tone, icon }: BadgeProps): ReactElement {
  const { foreground, background } = tones[tone];

  return (
    <View style={[styles.badge, { backgroundColor: background }]}>
      {icon && <Icon name={icon} size={14} color={foreground} />}
      <AppText variant="badge" color={foreground}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
});
