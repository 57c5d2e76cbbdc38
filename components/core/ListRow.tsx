import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { type ColorName, sizes, spacing } from '@/constants/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

type ListRowProps = {
  leading: ReactNode;
  title: string;
  titleColor?: ColorName;
  subtitle?: string;
  /** Rendered below the subtitle. */
  children?: ReactNode;
  /** Defaults to a chevron on a pressable row; `null` hides it. */
  trailing?: ReactNode;
  onPress?: () => void;
  /** Defaults to the title and subtitle. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
};

export function ListRow({
  leading,
  title,
  titleColor,
  subtitle,
  children,
  onPress,
  trailing = onPress && <Icon name="chevron-right" color="textMuted" />,
  accessibilityLabel = subtitle ? `${title}, ${subtitle}` : title,
  style,
}: ListRowProps): ReactElement {
  const content = (
    <>
      {leading}
      <View style={styles.text}>
        <AppText variant="bodyStrong" color={titleColor}>
          {title}
        </AppText>
        {subtitle !== undefined && <AppText variant="caption">{subtitle}</AppText>}
        {children}
      </View>
      {trailing}
    </>
  );

  if (!onPress) return <View style={[styles.row, style]}>{content}</View>;

  return (
    <Touchable accessibilityLabel={accessibilityLabel} onPress={() => onPress()} style={[styles.row, style]}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
