import { type ReactElement, useState } from 'react';

import type { Location } from '@/apis/generated';
import { IconTile, ListRow } from '@/components/core';
import { LocationPicker } from '@/components/locations/LocationPicker';
import { useProfileUpdate } from '@/hooks/account/useProfileUpdate';
import { useLocationById } from '@/store/knownLocations';

type DefaultLocationRowProps = { locationId: string | null };

export function DefaultLocationRow({ locationId }: DefaultLocationRowProps): ReactElement {
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const { saveProfile, isSaving } = useProfileUpdate('Default location saved');
  // The name is unknown until the directory has loaded.
  const locationName = useLocationById(locationId)?.name ?? (locationId ? 'Saved' : 'Not set');

  function selectLocation({ id }: Location): void {
    setIsPickerVisible(false);
    if (id !== locationId) void saveProfile({ defaultLocationId: id });
  }

  return (
    <>
      <ListRow
        leading={<IconTile icon="star" tone="warning" />}
        title="Default location"
        subtitle={isSaving ? 'Saving…' : locationName}
        onPress={isSaving ? undefined : () => setIsPickerVisible(true)}
      />
      <LocationPicker
        isVisible={isPickerVisible}
        title="Default location"
        selectedLocationId={locationId}
        onSelect={selectLocation}
        onClose={() => setIsPickerVisible(false)}
      />
    </>
  );
}
