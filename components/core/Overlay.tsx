import type { ReactElement, ReactNode } from 'react';
import { Modal, Pressable, StyleSheet, type ViewStyle } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '@/constants/theme';
import { useCloseOnNavigation } from '@/hooks/useCloseOnNavigation';

type OverlayProps = {
  isVisible: boolean;
  /** Called by Android back, the iOS escape gesture and a press on the backdrop. */
  onClose: () => void;
  justifyContent: ViewStyle['justifyContent'];
  children: ReactNode;
};

/** The modal layer under `BottomSheet` and `ConfirmDialog`. Toasts appear behind it, so feedback inside is inline. */
export function Overlay({ isVisible, onClose, justifyContent, children }: OverlayProps): ReactElement {
  const insets = useSafeAreaInsets();
  useCloseOnNavigation(isVisible, onClose);

  return (
    <Modal
      visible={isVisible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.backdrop} />
      <KeyboardAvoidingView
        behavior="padding"
        onAccessibilityEscape={onClose}
        style={[styles.container, { justifyContent, paddingTop: insets.top + spacing.lg }]}
      >
        {children}
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', inset: 0, backgroundColor: colors.backdrop },
  container: { flex: 1, pointerEvents: 'box-none' },
});
