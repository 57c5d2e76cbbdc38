import type { Location, TimezoneOffsets } from '@/apis/generated';

import { useDirectoryStore } from './directory';
import { usePackageStore } from './packages';

// The package list carries its own locations and offsets, so it works without the directory and keeps deactivated
// locations.

export function useLocationById(locationId: string | null | undefined): Location | undefined {
  const packageLocation = usePackageStore(({ locations }) => locations.find(({ id }) => id === locationId));
  return useDirectoryStore(
    ({ directory }) => packageLocation ?? directory?.locations.find(({ id }) => id === locationId),
  );
}

/** Returns a table that covers `timezone`, if either store has one. */
export function useTimezoneOffsets(timezone: string): TimezoneOffsets {
  const packageOffsets = usePackageStore((state) => state.timezoneOffsets);
  const directoryOffsets = useDirectoryStore(({ directory }) => directory?.timezoneOffsets);
  return directoryOffsets && timezone in directoryOffsets ? directoryOffsets : packageOffsets;
}
