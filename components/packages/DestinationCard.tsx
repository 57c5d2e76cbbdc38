import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Location } from '@/apis/generated';
import { Button, Card, ListRow } from '@/components/core';
import { LocationIcon } from '@/components/locations/LocationIcon';
import { OpenStateText } from '@/components/locations/OpenStateText';
import { spacing } from '@/constants/theme';
import { useOpenStateDescription } from '@/hooks/finder/useOpenStateDescription';
import { openDirections } from '@/store/deviceActions';

type DestinationCardProps = { location: Location; subtitle?: string; onSharePickup?: () => void };

export function DestinationCard({
  location,
  subtitle = `${location.street}, ${location.city}`,
  onSharePickup,
}: DestinationCardProps): ReactElement {
  const openState = useOpenStateDescription(location, 'next_change');

  return (
    <Card>
      <ListRow
        leading={<LocationIcon kind={location.kind} />}
        title={location.name}
        subtitle={subtitle}
        accessibilityLabel={[location.name, subtitle, openState.label, openState.detail].filter(Boolean).join(', ')}
        onPress={() => router.push(`/location/${location.id}`)}
      >
        <OpenStateText location={location} />
      </ListRow>
      <View style={styles.actions}>
        <Button
          label="Directions"
          icon="directions"
          variant="secondary"
          isCompact
          onPress={() => openDirections(location)}
          style={styles.action}
        />
        {onSharePickup && (
          <Button
            label="Share pickup"
            icon="ios-share"
            variant="secondary"
            isCompact
            onPress={onSharePickup}
            style={styles.action}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1, minWidth: '45%' },
});
