import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/constants/theme';
import { goBack } from '@/services/navigation';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

type NavigationBarProps = {
  title?: string;
  /** Shows Close instead of Back. */
  isModal?: boolean;
  onBack?: () => void;
  /** One `IconButton`. */
  trailing?: ReactNode;
};

export function NavigationBar({ title, isModal, onBack = goBack, trailing }: NavigationBarProps): ReactElement {
  return (
    <View style={styles.bar}>
      <IconButton
        icon={isModal ? 'close' : 'arrow-back'}
        accessibilityLabel={isModal ? 'Close' : 'Back'}
        onPress={onBack}
      />
      <View style={styles.title}>
        {title !== undefined && (
          <AppText variant="bodyStrong" role="heading" isCentered numberOfLines={2} maxFontSizeMultiplier={1.5}>
            {title}
          </AppText>
        )}
      </View>
      <View style={styles.trailing}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.md,
  },
  title: { flex: 1 },
  trailing: { width: sizes.touchTarget },
});
