import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '@/constants/theme';

type FormLayoutProps = { children: ReactNode; footer?: ReactNode };

/** Room below the caret for the rest of the field and its error. */
const FOCUSED_FIELD_CLEARANCE = 56;

/** Scrolls the focused field into view and keeps `footer` above the keyboard. */
export function FormLayout({ children, footer }: FormLayoutProps): ReactElement {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + FOCUSED_FIELD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        style={styles.scroll}
        contentContainerStyle={[styles.fields, !footer && { paddingBottom: insets.bottom + spacing.xl }]}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView offset={{ opened: insets.bottom }} style={{ paddingBottom: insets.bottom }}>
          <View style={styles.footer} onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  scroll: { flex: 1 },
  fields: { gap: spacing.lg, paddingHorizontal: spacing.screen, paddingTop: spacing.xs, paddingBottom: spacing.lg },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.md,
    paddingBottom: spacing.lg,
    backgroundColor: colors.screenBackground,
  },
});
