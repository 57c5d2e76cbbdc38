import type { Location } from '@/apis/generated';
import type { Coordinates } from '@/lib/coordinates';
import { getDistanceKm } from '@/lib/distance';
import { sortLocations } from '@/lib/locationSorting';
import {
  getOffsetFromCenter,
  MIN_ZOOM,
  panCamera,
  type MapCamera,
  type ViewOffset,
  type ViewSize,
} from '@/lib/mapCamera';

/** Clearance between a marker's centre and the edge of the unobscured area, in points. */
const MARKER_CLEARANCE = 32;
const MAX_FITTED_ZOOM = 15;
const MAX_ORIGIN_ZOOM = 14;
const DEFAULT_ORIGIN_ZOOM = 12;
const NEARBY_LOCATION_COUNT = 6;
const NEARBY_DISTANCE_KM = 15;

/** Below this the whole directory merges into two or three clusters. */
const MIN_CONTINENT_ZOOM = 2.55;
const CONTINENT_CORNERS: Coordinates[] = [
  { lat: 25, lon: -124 },
  { lat: 56, lon: -53 },
];

/** The map view, with the heights that controls cover at its top and bottom. */
export type MapViewport = ViewSize & { topInset: number; bottomInset: number };

/** The area where markers are unobscured, as offsets from the view's centre. */
function getUnobscuredArea(viewport: MapViewport): { halfWidth: number; top: number; bottom: number } {
  const top = viewport.topInset + MARKER_CLEARANCE - viewport.height / 2;
  const bottom = viewport.height / 2 - viewport.bottomInset - MARKER_CLEARANCE;
  return { halfWidth: viewport.width / 2 - MARKER_CLEARANCE, top, bottom: Math.max(bottom, top + MARKER_CLEARANCE) };
}

function clampNumber(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

/** How far `point` lies outside the unobscured area; zero on both axes when it is inside. */
function getOverflow(point: Coordinates, camera: MapCamera, viewport: MapViewport): ViewOffset {
  const { halfWidth, top, bottom } = getUnobscuredArea(viewport);
  const { x, y } = getOffsetFromCenter(camera, point);
  return { x: x - clampNumber(x, -halfWidth, halfWidth), y: y - clampNumber(y, top, bottom) };
}

export function isPointInView(point: Coordinates, camera: MapCamera, viewport: MapViewport): boolean {
  const { x, y } = getOverflow(point, camera, viewport);
  return Math.hypot(x, y) < 1;
}

/** Pans by the shortest distance that leaves `point` unobscured. */
export function revealPoint(point: Coordinates, camera: MapCamera, viewport: MapViewport): MapCamera {
  return panCamera(camera, getOverflow(point, camera, viewport));
}

/** `points` must not be empty. */
export function fitCameraToPoints(points: Coordinates[], viewport: MapViewport): MapCamera {
  const latitudes = points.map(({ lat }) => lat);
  const longitudes = points.map(({ lon }) => lon);
  const northWest = { lat: Math.max(...latitudes), lon: Math.min(...longitudes), zoom: 0 };
  const extent = getOffsetFromCenter(northWest, { lat: Math.min(...latitudes), lon: Math.max(...longitudes) });
  const center = panCamera(northWest, { x: extent.x / 2, y: extent.y / 2 });

  const { halfWidth, top, bottom } = getUnobscuredArea(viewport);
  const scale = Math.min((2 * halfWidth) / extent.x, (bottom - top) / extent.y);
  const zoom = clampNumber(Math.log2(scale), MIN_ZOOM, MAX_FITTED_ZOOM);
  return panCamera({ ...center, zoom }, { x: 0, y: -(top + bottom) / 2 });
}

/** Centres on `origin`, at the highest zoom that leaves all of `nearbyPoints` unobscured. */
function centerCameraOnOrigin(origin: Coordinates, nearbyPoints: Coordinates[], viewport: MapViewport): MapCamera {
  const center = { lat: origin.lat, lon: origin.lon };
  if (nearbyPoints.length === 0) return { ...center, zoom: DEFAULT_ORIGIN_ZOOM };

  const { halfWidth, top, bottom } = getUnobscuredArea(viewport);
  const halfHeight = Math.max(MARKER_CLEARANCE, Math.min(-top, bottom));
  const scales = nearbyPoints.map((point) => {
    const { x, y } = getOffsetFromCenter({ ...center, zoom: 0 }, point);
    return Math.min(halfWidth / Math.abs(x), halfHeight / Math.abs(y));
  });
  return { ...center, zoom: clampNumber(Math.log2(Math.min(...scales)), MIN_ZOOM, MAX_ORIGIN_ZOOM) };
}

/** Shows the continent, or `origin` with its nearest few locations; always the nearest one, however distant. */
export function getDefaultCamera(origin: Coordinates | null, locations: Location[], viewport: MapViewport): MapCamera {
  if (!origin) {
    const camera = fitCameraToPoints(CONTINENT_CORNERS, viewport);
    return { ...camera, zoom: Math.max(camera.zoom, MIN_CONTINENT_ZOOM) };
  }

  const nearbyLocations = sortLocations(locations, origin)
    .slice(0, NEARBY_LOCATION_COUNT)
    .filter((location, rank) => rank === 0 || getDistanceKm(origin, location) <= NEARBY_DISTANCE_KM);
  return centerCameraOnOrigin(origin, nearbyLocations, viewport);
}
