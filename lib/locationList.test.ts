import { NO_FILTERS } from '@/lib/locationFilters';
import { buildLocationList, formatListHeading, getWidenedRadiusKm } from '@/lib/locationList';
import { buildLocation } from '@/tests/support/locationBuilders';

const ORIGIN = { lat: 40, lon: -74 };
const BORDER_ONLY = { isBorderOnly: true, isOpenNow: false };
const KM_PER_DEGREE_OF_LATITUDE = 111.195;

function buildLocationsAt(...distancesKm: number[]) {
  return distancesKm.map((km) => buildLocation({ lat: ORIGIN.lat + km / KM_PER_DEGREE_OF_LATITUDE, lon: ORIGIN.lon }));
}

describe('buildLocationList', () => {
  it('keeps the locations within the radius', () => {
    const locations = buildLocationsAt(1, 49.9, 50.1);

    expect(buildLocationList(locations, ORIGIN, 50, NO_FILTERS).locations).toEqual(locations.slice(0, 2));
  });

  it('reports the distance to the nearest excluded location', () => {
    expect(buildLocationList(buildLocationsAt(130, 400), ORIGIN, 50, NO_FILTERS).nearestExcludedKm).toBeCloseTo(130);
  });

  it('ignores the radius for Border only', () => {
    expect(buildLocationList(buildLocationsAt(130, 400), ORIGIN, 50, BORDER_ONLY).locations).toHaveLength(2);
  });

  it('ignores the radius without an origin', () => {
    expect(buildLocationList(buildLocationsAt(130, 400), null, 50, NO_FILTERS).locations).toHaveLength(2);
  });
});

describe('getWidenedRadiusKm', () => {
  it('doubles the radius when that reaches a location', () => {
    expect(getWidenedRadiusKm(100, 101)).toBe(200);
  });

  it('reaches a location beyond twice the radius', () => {
    expect(getWidenedRadiusKm(50, 612)).toBe(650);
  });
});

describe('formatListHeading', () => {
  it('names the radius in the given unit', () => {
    const list = buildLocationList(buildLocationsAt(1), ORIGIN, 50, NO_FILTERS);

    expect(formatListHeading(list, NO_FILTERS, true, 'mi')).toBe('1 location within 31 mi');
  });

  it('names the filters', () => {
    const filters = { isBorderOnly: true, isOpenNow: true };
    const list = buildLocationList(buildLocationsAt(1, 2), ORIGIN, 50, filters);

    expect(formatListHeading(list, filters, true, 'km')).toBe('2 open border locations, nearest first');
  });

  it('names the alphabetical order without an origin', () => {
    const list = buildLocationList(buildLocationsAt(1, 2), null, 50, NO_FILTERS);

    expect(formatListHeading(list, NO_FILTERS, false, 'km')).toBe('2 locations, A to Z');
  });
});
