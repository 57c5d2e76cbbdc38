import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Chip, Field } from '@/components/core';
import { spacing } from '@/constants/theme';
import type { TrackingFormControl } from '@/hooks/packages/useTrackingForm';
import { CARRIER_NAMES } from '@/lib/carriers';
import { guessCarrier } from '@/lib/trackingForm';
import { CARRIERS } from '@/server/src/tracking/carrier';

type CarrierFieldProps = { control: TrackingFormControl };

export function CarrierField({ control }: CarrierFieldProps): ReactElement {
  const { field } = useController({ control, name: 'chosenCarrier' });
  const trackingInput = useWatch({ control, name: 'trackingNumber' });
  const selectedCarrier = field.value ?? guessCarrier(trackingInput);

  return (
    <Field label="Carrier">
      <View role="radiogroup" aria-label="Carrier" style={styles.chips}>
        {CARRIERS.map((carrier) => (
          <Chip
            key={carrier}
            role="radio"
            label={CARRIER_NAMES[carrier]}
            isSelected={carrier === selectedCarrier}
            onPress={() => field.onChange(carrier)}
          />
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
