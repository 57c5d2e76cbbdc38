import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Card, Divider } from '@/components/core';
import { spacing } from '@/constants/theme';

type RowGroupProps = { title?: string; children: ReactNode };

/** A card with a divider between its children, below an optional heading. */
export function RowGroup({ title, children }: RowGroupProps): ReactElement {
  return (
    <View>
      {title !== undefined && (
        <AppText variant="label" role="heading" style={styles.title}>
          {title}
        </AppText>
      )}
      <Card style={styles.card}>
        {Children.map(children, (row, index) => (
          <>
            {index > 0 && <Divider />}
            {row}
          </>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: spacing.sm, marginBottom: spacing.md },
  card: { gap: 10, paddingVertical: 14 },
});
