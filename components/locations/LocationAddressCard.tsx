import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Location } from '@/apis/generated';
import { AppText, Button, Card, Divider } from '@/components/core';
import { formatCityLine } from '@/lib/shippingAddress';

type LocationAddressCardProps = { location: Location; onSignIn: () => void };

/** Replaces the shipping address for a guest and at a deactivated location. */
export function LocationAddressCard({ location, onSignIn }: LocationAddressCardProps): ReactElement {
  return (
    <Card title="Store address">
      <View accessible>
        <AppText>{location.street}</AppText>
        <AppText>{formatCityLine(location)}</AppText>
      </View>
      {location.active && (
        <>
          <Divider />
          <AppText variant="secondary">
            Sign in to get your shipping address. Its customer ID marks a package as yours.
          </AppText>
          <Button label="Sign in to ship here" onPress={onSignIn} />
        </>
      )}
    </Card>
  );
}
