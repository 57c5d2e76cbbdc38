import type { Coordinates } from '@/lib/coordinates';

/** The centre of the map view and its Web Mercator zoom: the world is 256 × 2^zoom points wide. */
export type MapCamera = Coordinates & { zoom: number };

export const MIN_ZOOM = 2;
export const MAX_ZOOM = 18;
