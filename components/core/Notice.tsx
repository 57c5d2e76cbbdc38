import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing, type Tone, tones } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

type NoticeProps = { tone: Tone; icon: IconName; message: string; trailing?: ReactNode };

/** An inline message that screen readers announce. It is opaque, so it also reads over the map. */
export function Notice({ tone, icon, message, trailing }: NoticeProps): ReactElement {
  const { foreground, background } = tones[tone];
  useAnnouncement(message);

  return (
    <View style={styles.base}>
      <View style={[styles.content, { backgroundColor: background }]}>
        <Icon name={icon} size={20} color={foreground} />
        <AppText variant="secondary" color={foreground} role="alert" style={styles.message}>
          {message}
        </AppText>
        {trailing}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  base: { borderRadius: radii.notice, backgroundColor: colors.screenBackground },
  content: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radii.notice,
  },
  message: { flex: 1 },
});
