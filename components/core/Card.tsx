import type { ReactElement } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

import { colors, radii, spacing } from '@/constants/theme';

import { AppText } from './AppText';

type CardProps = ViewProps & { title?: string };

export function Card({ title, style, children, ...viewProps }: CardProps): ReactElement {
  return (
    <View style={[cardStyle, style]} {...viewProps}>
      {title !== undefined && (
        <AppText variant="label" role="heading">
          {title}
        </AppText>
      )}
      {children}
    </View>
  );
}

/** Exported for cards that are themselves a `Touchable`. */
export const cardStyle: ViewStyle = {
  gap: spacing.md,
  padding: spacing.lg,
  borderRadius: radii.card,
  borderWidth: 1,
  borderColor: colors.cardBorder,
  backgroundColor: colors.cardBackground,
};
