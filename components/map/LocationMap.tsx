import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAP_ATTRIBUTION_HEIGHT, mapHeaderGradient } from '@/constants/mapTheme';
import { spacing } from '@/constants/theme';
import type { Finder } from '@/hooks/finder/useFinder';
import { useLocationMap } from '@/hooks/finder/useLocationMap';
import { useServices } from '@/services/context';

import { NearMeButton } from './NearMeButton';
import { SelectedLocationCard } from './SelectedLocationCard';
import { SelectionPager } from './SelectionPager';

type LocationMapProps = { finder: Finder; topInset: number };

/** Stays mounted behind the finder's other views, so that its camera and tiles are kept. */
export function LocationMap({ finder, topInset }: LocationMapProps): ReactElement {
  const { MapRenderer } = useServices();
  const { rendererProps, selection, onMapLayout, onCardLayout } = useLocationMap(finder, topInset);
  const isActive = finder.activeView === 'map';

  return (
    <View aria-hidden={!isActive} onLayout={onMapLayout} style={StyleSheet.absoluteFill}>
      {MapRenderer && <MapRenderer {...rendererProps} />}
      <LinearGradient colors={mapHeaderGradient} style={[styles.headerGradient, { height: topInset }]} />
      {isActive && (
        <View style={[styles.controls, { top: topInset }]}>
          <NearMeButton isLocating={finder.nearMe.isLocating} onPress={finder.nearMe.locateUser} />
          {selection.location && (
            <View onLayout={onCardLayout} style={styles.card}>
              <SelectedLocationCard
                location={selection.location}
                onOpenDetails={finder.openLocation}
                onClose={selection.clearSelection}
              >
                {selection.count > 1 && (
                  <SelectionPager index={selection.index} count={selection.count} onChangeIndex={selection.setIndex} />
                )}
              </SelectedLocationCard>
            </View>
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  headerGradient: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
  controls: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    bottom: MAP_ATTRIBUTION_HEIGHT,
    justifyContent: 'flex-end',
    gap: spacing.md,
    pointerEvents: 'box-none',
  },
  card: { flexShrink: 1 },
});
