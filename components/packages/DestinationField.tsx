import { type ReactElement, useImperativeHandle, useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { AppText, cardStyle, Field, IconTile, ListRow } from '@/components/core';
import { LocationIcon } from '@/components/locations/LocationIcon';
import { LocationPicker } from '@/components/locations/LocationPicker';
import { colors, radii, spacing } from '@/constants/theme';
import type { TrackingFormControl } from '@/hooks/packages/useTrackingForm';
import { useLocationById } from '@/store/knownLocations';
import { useCurrentUser } from '@/store/session';

type DestinationFieldProps = { control: TrackingFormControl; isReadOnly: boolean };

export function DestinationField({ control, isReadOnly }: DestinationFieldProps): ReactElement {
  const { field, fieldState, formState } = useController({ control, name: 'locationId' });
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const location = useLocationById(field.value);
  const isDefault = useCurrentUser()?.defaultLocationId === field.value;
  const title = location?.name ?? (isDefault ? 'Your default location' : 'Choose a location');
  const subtitle = location && `${location.city}, ${location.region}${isDefault ? ' · Your default' : ''}`;
  const error = fieldState.error?.message;

  // The form focuses its first invalid field, and this one can be below the visible area.
  useImperativeHandle(field.ref, () => ({ focus: () => setIsPickerVisible(true) }), []);

  return (
    <Field
      label="Shipping to"
      error={error}
      hint={isReadOnly && <AppText variant="caption">The location can’t change once a package has arrived.</AppText>}
    >
      <ListRow
        leading={location ? <LocationIcon kind={location.kind} /> : <IconTile icon="place" tone="neutral" />}
        title={title}
        subtitle={subtitle}
        accessibilityLabel={['Shipping to', title, subtitle, error].filter(Boolean).join(', ')}
        onPress={isReadOnly || formState.isSubmitting ? undefined : () => setIsPickerVisible(true)}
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
