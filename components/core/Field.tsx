import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';

import { AppText } from './AppText';
import { FieldMessage } from './FieldMessage';

export type FieldProps = {
  label: string;
  error?: string;
  /** Shown below the control while there is no error. */
  hint?: ReactNode;
  children: ReactNode;
};

/** A form control with its label above and its error or hint below. */
export function Field({ label, error, hint, children }: FieldProps): ReactElement {
  return (
    <View style={styles.field}>
      <AppText variant="secondaryStrong" color="textSecondary">
        {label}
      </AppText>
      {children}
      {error ? <FieldMessage tone="danger" message={error} /> : hint}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
});
