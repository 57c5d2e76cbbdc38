import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { colors, radii, spacing, type Tone, tones } from '@/constants/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

type EmptyStateProps = {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  /** Buttons for the next step. */
  children?: ReactNode;
};

const SHORT_WINDOW_HEIGHT = 640;

/** Centres itself in its parent, which must scroll so that large text fits. */
export function EmptyState({ icon, tone = 'info', title, message, children }: EmptyStateProps): ReactElement {
  const iconSize = useWindowDimensions().height < SHORT_WINDOW_HEIGHT ? 28 : 44;

  return (
    <View style={styles.container}>
      <View style={[styles.ring, { padding: iconSize * 0.4 }]}>
        <View style={[styles.disc, { padding: iconSize * 0.55, backgroundColor: tones[tone].background }]}>
          <Icon name={icon} size={iconSize} color={tones[tone].foreground} />
        </View>
      </View>
      <View accessible aria-label={message ? `${title} ${message}` : title} style={styles.text}>
        <AppText variant="heading" isCentered>
          {title}
        </AppText>
        {message !== undefined && (
          <AppText color="textSecondary" isCentered>
            {message}
          </AppText>
        )}
      </View>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.screen,
    paddingVertical: spacing.lg,
  },
  ring: { borderRadius: radii.pill, borderWidth: 1, borderColor: colors.raisedBorder },
  disc: { borderRadius: radii.pill },
  text: { maxWidth: 310, gap: spacing.sm },
  actions: { minWidth: 220, gap: spacing.sm },
});
