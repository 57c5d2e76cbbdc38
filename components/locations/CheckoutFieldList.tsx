import { Fragment, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Badge, Divider, Icon, Touchable } from '@/components/core';
import { spacing } from '@/constants/theme';
import type { CheckoutField } from '@/lib/shippingAddress';
import { copyText } from '@/store/deviceActions';

type CheckoutFieldListProps = { fields: CheckoutField[] };

/** The last copied field stays marked, so the user finds the next one on returning from the checkout. */
export function CheckoutFieldList({ fields }: CheckoutFieldListProps): ReactElement {
  const [lastCopy, setLastCopy] = useState<{ label: string; isCopied: boolean } | null>(null);

  async function copyField({ label, value }: CheckoutField): Promise<void> {
    setLastCopy({ label, isCopied: await copyText(value, label) });
  }

  return (
    <View>
      <AppText variant="secondary" style={styles.explanation}>
        Keep your customer ID in the last name too. Some shipping labels leave out address line 2.
      </AppText>
      {fields.map((field) => (
        <Fragment key={field.label}>
          <Divider />
          <Touchable
            accessibilityLabel={`Copy ${field.label}: ${field.value}`}
            onPress={() => copyField(field)}
            style={styles.row}
          >
            <View style={styles.text}>
              <AppText variant="caption">{field.label}</AppText>
              <AppText>{field.value}</AppText>
            </View>
            {lastCopy?.label === field.label &&
              (lastCopy.isCopied ? (
                <Badge label="Copied" tone="success" />
              ) : (
                <Badge label="Not copied" tone="danger" />
              ))}
            <Icon name="content-copy" size={20} color="textLink" />
          </Touchable>
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  explanation: { marginBottom: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.sm },
  text: { flex: 1 },
});
