import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/constants/theme';

import { AppText } from './AppText';

type TitleBarProps = { title: string; children?: ReactNode };

/** The large title of a tab, with its actions as `children`. */
export function TitleBar({ title, children }: TitleBarProps): ReactElement {
  return (
    <View style={styles.bar}>
      <AppText variant="title" role="heading" numberOfLines={1} adjustsFontSizeToFit style={styles.title}>
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: spacing.screen,
    marginVertical: spacing.md,
  },
  title: { flex: 1 },
});
