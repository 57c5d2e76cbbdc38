import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Location } from '@/apis/generated';
import { AppText, Icon, ListRow, Touchable } from '@/components/core';
import { colors, spacing } from '@/constants/theme';
import { useLocationSummary } from '@/hooks/finder/useLocationSummary';

import { LocationIcon } from './LocationIcon';

type LocationPickerRowProps = { location: Location; isSelected: boolean; onSelect: (location: Location) => void };

export function LocationPickerRow({ location, isSelected, onSelect }: LocationPickerRowProps): ReactElement {
  const { address, distance, hasBorderBadge, isDefault } = useLocationSummary(location);
  const detailLabels = [isDefault && 'Your default', hasBorderBadge && 'Border', distance].filter(Boolean);

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      accessibilityLabel={[location.name, address, ...detailLabels].join(', ')}
      onPress={() => onSelect(location)}
      style={styles.row}
    >
      <ListRow
        leading={<LocationIcon kind={location.kind} />}
        title={location.name}
        subtitle={address}
        trailing={isSelected && <Icon name="check-circle" color="textLink" />}
      >
        {detailLabels.length > 0 && (
          <AppText variant="caption" color={isDefault ? 'money' : 'textSecondary'}>
            {detailLabels.join(' · ')}
          </AppText>
        )}
      </ListRow>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    marginHorizontal: spacing.screen,
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.cardBorder,
  },
});
