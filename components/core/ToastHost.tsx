import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, { FadeInUp, FadeOutUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, motion, radii, shadows, sizes, spacing, tones } from '@/constants/theme';
import { hideToast, type ToastTone, useToastStore } from '@/store/toast';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

const ICONS: Record<ToastTone, IconName> = { success: 'check-circle', info: 'info', danger: 'error' };

export function ToastHost(): ReactElement {
  const toast = useToastStore((state) => state.toast);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, motion.toastDurationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <View style={[styles.host, { top: insets.top + spacing.sm }]}>
      {toast && (
        <Animated.View key={toast.message} entering={FadeInUp} exiting={FadeOutUp} style={styles.toast}>
          <Icon name={ICONS[toast.tone]} size={20} color={tones[toast.tone].foreground} />
          <AppText variant="secondaryStrong" role="alert" style={styles.message}>
            {toast.message}
          </AppText>
        </Animated.View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    pointerEvents: 'none',
  },
  toast: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.notice,
    borderWidth: 1,
    borderColor: colors.raisedBorder,
    backgroundColor: colors.overlayBackground,
    boxShadow: shadows.overlay,
  },
  message: { flexShrink: 1 },
});
