import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radii, spacing } from '@/constants/theme';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';

type BottomSheetProps = { isVisible: boolean; title: string; onClose: () => void; children: ReactNode };

export function BottomSheet({ isVisible, title, onClose, children }: BottomSheetProps): ReactElement {
  const insets = useSafeAreaInsets();

  return (
    <Overlay isVisible={isVisible} onClose={onClose} justifyContent="flex-end">
      <Animated.View entering={FadeInDown.duration(220)} style={styles.sheet}>
        <View style={styles.header}>
          <AppText variant="heading" role="heading" style={styles.title}>
            {title}
          </AppText>
          <IconButton icon="close" accessibilityLabel="Close" variant="plain" onPress={onClose} />
        </View>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.screen }]}
        >
          {children}
        </ScrollView>
      </Animated.View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.raisedBorder,
    backgroundColor: colors.overlayBackground,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: spacing.md,
    paddingLeft: spacing.screen,
    paddingRight: spacing.sm,
  },
  title: { flex: 1 },
  content: { gap: spacing.lg, paddingHorizontal: spacing.screen },
});
