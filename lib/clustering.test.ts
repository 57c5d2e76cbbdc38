import {
  buildClusterIndex,
  getClusterContents,
  getClusterIndex,
  getVisibleFeatures,
  type ClusterIndex,
} from '@/lib/clustering';
import { buildLocation } from '@/tests/support/locationBuilders';

const CENTER = { lat: 40.75, lon: -73.99 };

function buildLocationPair(longitudeDifference: number) {
  return [
    buildLocation({ id: 'first', ...CENTER }),
    buildLocation({ id: 'second', lat: CENTER.lat, lon: CENTER.lon + longitudeDifference }),
  ];
}

function getFeaturesAtZoom(index: ClusterIndex, zoom: number) {
  return getVisibleFeatures(index, { ...CENTER, zoom }, { width: 390, height: 760 });
}

it('merges nearby locations into one cluster', () => {
  expect(getFeaturesAtZoom(buildClusterIndex(buildLocationPair(0.01)), 5)).toEqual({
    clusters: [expect.objectContaining({ locationCount: 2 })],
    locations: [],
  });
});

it('splits a cluster at its expansion zoom', () => {
  const index = buildClusterIndex(buildLocationPair(0.01));
  const { expansionZoom } = getClusterContents(index, getFeaturesAtZoom(index, 5).clusters[0]!);

  expect(getFeaturesAtZoom(index, expansionZoom!).locations).toHaveLength(2);
});

it('omits locations outside the view', () => {
  const { locations } = getFeaturesAtZoom(buildClusterIndex(buildLocationPair(1)), 12);

  expect(locations.map(({ id }) => id)).toEqual(['first']);
});

it('keeps coincident locations in one cluster beyond the maximum zoom', () => {
  const locations = buildLocationPair(0);
  const index = buildClusterIndex(locations);

  expect(getClusterContents(index, getFeaturesAtZoom(index, 21).clusters[0]!)).toEqual({
    locations,
    expansionZoom: null,
  });
});

it('returns no features for an empty directory', () => {
  expect(getFeaturesAtZoom(buildClusterIndex([]), 5)).toEqual({ clusters: [], locations: [] });
});

it('reuses the index of the same array', () => {
  const locations = buildLocationPair(1);

  expect(getClusterIndex(locations)).toBe(getClusterIndex(locations));
});
