import { Platform } from 'react-native';

import type { Coordinates } from '@/lib/coordinates';
import { buildDirectionsUrl } from '@/lib/directions';
import { openExternalUrl } from '@/store/deviceActions';

function openDirections(destination: Coordinates): Promise<void> {
  return openExternalUrl(buildDirectionsUrl(destination, Platform.OS), 'Couldn’t open your maps app.');
}

export function useDirections(): (destination: Coordinates) => Promise<void> {
  return openDirections;
}
