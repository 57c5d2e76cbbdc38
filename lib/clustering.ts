import Supercluster from 'supercluster';

import type { Location } from '@/apis/generated';
import type { Coordinates } from '@/lib/coordinates';
import { getViewBounds, MAX_ZOOM, MIN_ZOOM, TILE_SIZE, type MapCamera, type ViewSize } from '@/lib/mapCamera';

const CLUSTER_RADIUS = 64;
const CITY_ZOOM = 10;

export type ClusterIndex = Supercluster<{ location: Location }, Record<never, never>>;

export type Cluster = Coordinates & { clusterId: number; locationCount: number };

export type VisibleFeatures = { clusters: Cluster[]; locations: Location[] };

export type ClusterContents = {
  locations: Location[];
  /** The zoom at which the cluster splits; null when its locations overlap at every zoom. */
  expansionZoom: number | null;
};

const indexByLocations = new WeakMap<Location[], ClusterIndex>();

export function buildClusterIndex(locations: Location[]): ClusterIndex {
  const index: ClusterIndex = new Supercluster({
    radius: CLUSTER_RADIUS,
    extent: TILE_SIZE,
    minZoom: MIN_ZOOM,
    maxZoom: MAX_ZOOM,
    // Without a JIT, leaves smaller than the default 64 build faster.
    nodeSize: 16,
  });
  return index.load(
    locations.map((location) => ({
      type: 'Feature',
      properties: { location },
      geometry: { type: 'Point', coordinates: [location.lon, location.lat] },
    })),
  );
}

/** Cached by the identity of `locations`, so clearing a filter reuses the index of the whole directory. */
export function getClusterIndex(locations: Location[]): ClusterIndex {
  const index = indexByLocations.get(locations) ?? buildClusterIndex(locations);
  indexByLocations.set(locations, index);
  return index;
}

/**
 * The integer zoom whose clusters a camera shows. Within a city it rounds up sooner, because pins need less room than
 * large clusters. Above MAX_ZOOM the index would return coincident locations as pins that hide one another.
 */
export function getIndexZoom(cameraZoom: number): number {
  const roundingBias = cameraZoom < CITY_ZOOM ? 0.5 : 0.9;
  return Math.min(Math.floor(cameraZoom + roundingBias), MAX_ZOOM);
}

export function getVisibleFeatures(index: ClusterIndex, camera: MapCamera, size: ViewSize): VisibleFeatures {
  const zoom = getIndexZoom(camera.zoom);
  const features: VisibleFeatures = { clusters: [], locations: [] };
  for (const { properties, geometry } of index.getClusters(getViewBounds(camera, size), zoom)) {
    if ('location' in properties) {
      features.locations.push(properties.location);
    } else {
      const [lon, lat] = geometry.coordinates as [number, number];
      features.clusters.push({ clusterId: properties.cluster_id, locationCount: properties.point_count, lat, lon });
    }
  }
  return features;
}

export function getClusterContents(index: ClusterIndex, { clusterId }: Cluster): ClusterContents {
  const expansionZoom = index.getClusterExpansionZoom(clusterId);
  return {
    locations: index.getLeaves(clusterId, Infinity).map(({ properties }) => properties.location),
    expansionZoom: expansionZoom > MAX_ZOOM ? null : expansionZoom,
  };
}
