import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, Field, Icon, Touchable } from '@/components/core';
import { colors, radii, sizes, spacing } from '@/constants/theme';

import { VerifiedBadge } from './VerifiedBadge';

type VerifiedEmailFieldProps = { email: string };

/** Shows the account's address and opens the screen that changes it. */
export function VerifiedEmailField({ email }: VerifiedEmailFieldProps): ReactElement {
  return (
    <Field label="Email">
      <Touchable
        accessibilityLabel={`Change email, ${email}, verified`}
        onPress={() => router.navigate('/settings/email')}
        style={styles.box}
      >
        <AppText numberOfLines={1} ellipsizeMode="middle" style={styles.email}>
          {email}
        </AppText>
        <VerifiedBadge />
        <Icon name="chevron-right" color="textMuted" />
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.sm,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.raisedBorder,
    backgroundColor: colors.cardBackground,
  },
  email: { flex: 1, marginHorizontal: 6 },
});
