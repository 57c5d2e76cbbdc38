import { type ReactElement, type ReactNode, useEffect } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { colors, radii, shadows, spacing } from '@/constants/theme';
import { playWarningHaptic } from '@/services/haptics';

import { AppText } from './AppText';
import { Button } from './Button';
import { FieldMessage } from './FieldMessage';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Overlay } from './Overlay';

type ConfirmDialogProps = {
  isVisible: boolean;
  icon: IconName;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isConfirming?: boolean;
  /** Why the last confirmation failed. */
  error?: string;
  onConfirm: () => void;
  onCancel: () => void;
  /** Rendered below the message. */
  children?: ReactNode;
};

export function ConfirmDialog({
  isVisible,
  icon,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  isConfirming,
  error,
  onConfirm,
  onCancel,
  children,
}: ConfirmDialogProps): ReactElement {
  useEffect(() => {
    if (isVisible && isDestructive) playWarningHaptic();
  }, [isVisible, isDestructive]);

  return (
    <Overlay isVisible={isVisible} onClose={onCancel} justifyContent="center">
      <View style={styles.dialog}>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          <IconTile icon={icon} tone={isDestructive ? 'danger' : 'info'} />
          <AppText variant="heading" role="heading">
            {title}
          </AppText>
          <AppText color="textSecondary">{message}</AppText>
          {children}
        </ScrollView>
        {error !== undefined && <FieldMessage tone="danger" message={error} />}
        <View style={styles.actions}>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'destructive' : 'primary'}
            isLoading={isConfirming}
            onPress={onConfirm}
          />
          <Button label={cancelLabel} variant="secondary" onPress={onCancel} />
        </View>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: {
    flexShrink: 1,
    gap: spacing.screen,
    marginHorizontal: spacing.screen,
    marginBottom: spacing.xxl,
    padding: spacing.screen,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.raisedBorder,
    backgroundColor: colors.overlayBackground,
    boxShadow: shadows.overlay,
  },
  content: { gap: spacing.md },
  actions: { gap: spacing.sm },
});
