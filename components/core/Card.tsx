import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import { colors, radii, spacing } from '@/constants/theme';

import { AppText } from './AppText';

type CardProps = ViewProps & { title?: string };

export function Card({ title, style, children, ...viewProps }: CardProps): ReactElement {
  return (
    <View style={[styles.card, style]} {...viewProps}>
      {title !== undefined && (
        <AppText variant="label" role="heading">
          {title}
        </AppText>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.cardBackground,
  },
});

/** For cards that are themselves a `Touchable` or a gradient. */
export const cardStyle: ViewStyle = styles.card;
