import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { type ColorName, colors, type TextVariant, textVariants } from '@/constants/theme';

type AppTextProps = TextProps & {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
  /** Gives every digit the same width, for codes and money. */
  isTabular?: boolean;
};

const DEFAULT_COLORS: Record<TextVariant, ColorName> = {
  display: 'textHeading',
  title: 'textHeading',
  heading: 'textHeading',
  body: 'textBody',
  bodyStrong: 'textBody',
  secondary: 'textSecondary',
  secondaryStrong: 'textBody',
  caption: 'textMuted',
  captionStrong: 'textBody',
  badge: 'textBody',
  label: 'textMuted',
  code: 'textHeading',
};

const MAX_FONT_SCALE = 2;
const MAX_SCALED_FONT_SIZE = 42;

export function AppText({
  variant = 'body',
  color = DEFAULT_COLORS[variant],
  isCentered,
  isTabular,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const variantStyle = textVariants[variant];

  return (
    <Text
      maxFontSizeMultiplier={Math.min(MAX_FONT_SCALE, MAX_SCALED_FONT_SIZE / variantStyle.fontSize)}
      style={[
        variantStyle,
        { color: colors[color] },
        isCentered && styles.centered,
        isTabular && styles.tabular,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
