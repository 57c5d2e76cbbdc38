import { filterLocations, NO_FILTERS } from '@/lib/locationFilters';
import { buildHours, buildLocation, MONDAY, TIMEZONE_OFFSETS } from '@/tests/support/locationBuilders';

const now = new Date('2027-01-12T00:30Z');

function buildLocations() {
  const openHours = buildHours([MONDAY], '09:00-17:00', 'America/Los_Angeles');
  const closedHours = buildHours([MONDAY], '09:00-17:00', 'America/Vancouver');
  return [
    buildLocation({ id: 'open-standard', kind: 'standard', hours: openHours }),
    buildLocation({ id: 'closed-standard', kind: 'standard', hours: closedHours }),
    buildLocation({ id: 'open-border', kind: 'border', hours: openHours }),
    buildLocation({ id: 'closed-border', kind: 'border', hours: openHours, closedDates: ['2027-01-11'] }),
  ];
}

it.each([
  [{ isBorderOnly: true, isOpenNow: false }, ['open-border', 'closed-border']],
  [{ isBorderOnly: false, isOpenNow: true }, ['open-standard', 'open-border']],
  [{ isBorderOnly: true, isOpenNow: true }, ['open-border']],
])('applies %j', (filters, expectedIds) => {
  const locations = filterLocations(buildLocations(), filters, TIMEZONE_OFFSETS, now);

  expect(locations.map(({ id }) => id)).toEqual(expectedIds);
});

it('returns the same array without filters', () => {
  const locations = buildLocations();

  expect(filterLocations(locations, NO_FILTERS, TIMEZONE_OFFSETS, now)).toBe(locations);
});
