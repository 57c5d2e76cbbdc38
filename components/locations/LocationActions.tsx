import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Location } from '@/apis/generated';
import { spacing } from '@/constants/theme';
import { useLocationActions } from '@/hooks/finder/useLocationActions';
import { openDirections } from '@/store/deviceActions';

import { ActionTile } from './ActionTile';

type LocationActionsProps = { location: Location };

export function LocationActions({ location }: LocationActionsProps): ReactElement {
  const { isDefault, isSavingDefault, setAsDefault, callLocation } = useLocationActions(location);

  return (
    <View style={styles.actions}>
      <ActionTile icon="directions" label="Directions" onPress={() => openDirections(location)} />
      <ActionTile icon="call" label="Call store" onPress={callLocation} />
      {location.active && (
        <ActionTile
          icon={isDefault ? 'star' : 'star-border'}
          label={isDefault ? 'Your default' : 'Set as my default'}
          isHighlighted={isDefault}
          isLoading={isSavingDefault}
          onPress={setAsDefault}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
