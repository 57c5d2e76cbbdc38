import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Location, User } from '@/apis/generated';
import { AppText, BottomSheet, Button, Card } from '@/components/core';
import { spacing } from '@/constants/theme';
import { buildCheckoutFields, buildShippingAddress, formatShippingAddress } from '@/lib/shippingAddress';
import { copyText } from '@/store/deviceActions';

import { CheckoutFieldList } from './CheckoutFieldList';

type ShippingAddressCardProps = { location: Location; user: User };

export function ShippingAddressCard({ location, user }: ShippingAddressCardProps): ReactElement {
  const [isFieldSheetVisible, setIsFieldSheetVisible] = useState(false);
  const address = buildShippingAddress(user, location);

  return (
    <Card title="Your shipping address" style={styles.card}>
      <View accessible>
        <AppText>{address.nameLine}</AppText>
        <AppText>{address.careOfLine}</AppText>
        <View style={styles.customerIdLine}>
          <AppText variant="bodyStrong" color="money" isTabular>
            {address.customerIdLine}
          </AppText>
          <AppText variant="caption">your customer ID</AppText>
        </View>
        <AppText>{address.streetLine}</AppText>
        <AppText>
          {address.cityLine}, {address.countryLine}
        </AppText>
      </View>
      <View style={styles.buttons}>
        <Button
          label="Copy shipping address"
          icon="content-copy"
          onPress={() => copyText(formatShippingAddress(address), 'Shipping address')}
        />
        <Button
          label="Copy one field at a time"
          variant="link"
          isCompact
          onPress={() => setIsFieldSheetVisible(true)}
        />
      </View>
      <BottomSheet
        isVisible={isFieldSheetVisible}
        title="Copy for checkout"
        onClose={() => setIsFieldSheetVisible(false)}
      >
        <CheckoutFieldList fields={buildCheckoutFields(user, location)} />
      </BottomSheet>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.xs },
  customerIdLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
  buttons: { gap: spacing.xxs },
});
