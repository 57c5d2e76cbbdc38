import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, spacing } from '@/constants/theme';

import { AppText } from './AppText';

type ValueRowProps = { label: string; value: string; valueColor?: ColorName };

/** A table row: the label on the left, the value on the right, wrapping when both do not fit. */
export function ValueRow({ label, value, valueColor }: ValueRowProps): ReactElement {
  return (
    <View accessible style={styles.row}>
      <AppText variant="secondary" style={styles.label}>
        {label}
      </AppText>
      <AppText variant="secondaryStrong" color={valueColor} isTabular>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', columnGap: spacing.md },
  label: { flexGrow: 1, flexBasis: '40%' },
});
