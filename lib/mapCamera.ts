import { RADIANS_PER_DEGREE, type Coordinates } from '@/lib/coordinates';

/** The centre of the map view and its Web Mercator zoom: the world is 256 × 2^zoom points wide. */
export type MapCamera = Coordinates & { zoom: number };

export type ViewSize = { width: number; height: number };

/** Points to the right of and below a reference. */
export type ViewOffset = { x: number; y: number };

export type MapBounds = [west: number, south: number, east: number, north: number];

export const MIN_ZOOM = 2;
export const MAX_ZOOM = 18;
export const TILE_SIZE = 256;

const CENTER_TOLERANCE = 48;
const ZOOM_TOLERANCE = 1;

function getPointsPerDegree(zoom: number): number {
  return (TILE_SIZE * 2 ** zoom) / 360;
}

/** The Mercator ordinate, on the scale of degrees of longitude. */
function projectLatitude(lat: number): number {
  return Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE;
}

function unprojectLatitude(ordinate: number): number {
  return Math.atan(Math.sinh(ordinate * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE;
}

export function getOffsetFromCenter(camera: MapCamera, { lat, lon }: Coordinates): ViewOffset {
  const scale = getPointsPerDegree(camera.zoom);
  return { x: (lon - camera.lon) * scale, y: (projectLatitude(camera.lat) - projectLatitude(lat)) * scale };
}

/** Allows for a native map settling slightly off the camera that it was given. */
export function areCamerasClose(first: MapCamera, second: MapCamera): boolean {
  const { x, y } = getOffsetFromCenter(first, second);
  return Math.hypot(x, y) < CENTER_TOLERANCE && Math.abs(first.zoom - second.zoom) < ZOOM_TOLERANCE;
}

/** Moves the centre by `offset` and keeps the zoom. */
export function panCamera(camera: MapCamera, offset: ViewOffset): MapCamera {
  const scale = getPointsPerDegree(camera.zoom);
  return {
    lat: unprojectLatitude(projectLatitude(camera.lat) - offset.y / scale),
    lon: camera.lon + offset.x / scale,
    zoom: camera.zoom,
  };
}

export function getViewBounds(camera: MapCamera, size: ViewSize): MapBounds {
  const x = size.width / 2;
  const y = size.height / 2;
  const southWest = panCamera(camera, { x: -x, y });
  const northEast = panCamera(camera, { x, y: -y });
  return [southWest.lon, southWest.lat, northEast.lon, northEast.lat];
}

export function getLongitudeSpan(zoom: number, width: number): number {
  return width / getPointsPerDegree(zoom);
}

export function getZoomForLongitudeSpan(longitudeSpan: number, width: number): number {
  return Math.log2(getLongitudeSpan(0, width) / longitudeSpan);
}
