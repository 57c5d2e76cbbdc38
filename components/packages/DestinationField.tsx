import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { AppText, cardStyle, Field, IconTile, ListRow } from '@/components/core';
import { LocationIcon } from '@/components/locations/LocationIcon';
import { LocationPicker } from '@/components/locations/LocationPicker';
import { colors, radii, spacing } from '@/constants/theme';
import type { TrackingFormControl } from '@/hooks/useTrackingForm';
import { useLocationById } from '@/store/knownLocations';
import { useCurrentUser } from '@/store/session';

type DestinationFieldProps = { control: TrackingFormControl; isReadOnly: boolean };

export function DestinationField({ control, isReadOnly }: DestinationFieldProps): ReactElement {
  const { field, fieldState } = useController({ control, name: 'locationId' });
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const location = useLocationById(field.value);
  const isDefault = useCurrentUser()?.defaultLocationId === field.value;
  const fallbackTitle = isDefault ? 'Your default location' : 'Choose a location';

  return (
    <Field
      label="Shipping to"
      error={fieldState.error?.message}
      hint={isReadOnly && <AppText variant="caption">The location can’t change once a package has arrived.</AppText>}
    >
      <ListRow
        leading={location ? <LocationIcon kind={location.kind} /> : <IconTile icon="place" tone="neutral" />}
        title={location?.name ?? fallbackTitle}
        subtitle={location && `${location.city}, ${location.region}${isDefault ? ' · Your default' : ''}`}
        onPress={isReadOnly ? undefined : () => setIsPickerVisible(true)}
        style={[cardStyle, styles.row, fieldState.invalid && styles.invalid]}
      />
      <LocationPicker
        isVisible={isPickerVisible}
        title="Shipping to"
        selectedLocationId={field.value}
        onSelect={({ id }) => {
          field.onChange(id);
          setIsPickerVisible(false);
        }}
        onClose={() => setIsPickerVisible(false)}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md, borderRadius: radii.notice },
  invalid: { borderColor: colors.danger },
});
