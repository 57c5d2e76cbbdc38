import { useState } from 'react';

import type { Location } from '@/apis/generated';
import { playSelectionHaptic } from '@/services/haptics';

import { useAndroidBack } from '../useAndroidBack';
import type { Finder } from './useFinder';
import { useOnValueChange } from '../useOnValueChange';

export type MapSelection = {
  location: Location | null;
  /** A pin selects one location; a cluster that never splits selects `count` of them, shown one at a time. */
  count: number;
  index: number;
  setIndex: (index: number) => void;
  selectLocations: (locations: Location[]) => void;
  clearSelection: () => void;
};

/** A selected location that stops matching the filters leaves the selection. */
export function useMapSelection({ locations, origin, filters, activeView }: Finder): MapSelection {
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const [requestedIndex, setIndex] = useState(0);
  const selectedLocations = selectedIds.flatMap((selectedId) => locations.find(({ id }) => id === selectedId) ?? []);
  const index = requestedIndex < selectedLocations.length ? requestedIndex : 0;
  const location = selectedLocations[index] ?? null;

  function selectLocations(nextLocations: Location[]): void {
    playSelectionHaptic();
    setSelectedIds(nextLocations.map(({ id }) => id));
    setIndex(0);
  }

  function clearSelection(): void {
    setSelectedIds([]);
  }

  useOnValueChange(origin, () => {
    if (origin?.trigger === 'user') clearSelection();
  });
  useOnValueChange(filters, clearSelection);
  useAndroidBack(location !== null && activeView === 'map', clearSelection);

  return { location, count: selectedLocations.length, index, setIndex, selectLocations, clearSelection };
}
