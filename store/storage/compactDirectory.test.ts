import { buildHours, buildLocation, EVERY_DAY, TIMEZONE_OFFSETS } from '@/tests/support/locationBuilders';

import { compactDirectory, expandDirectory } from './compactDirectory';

function buildDirectory() {
  const locations = [
    buildLocation({ id: 'first' }),
    buildLocation({ id: 'second', hours: buildHours(EVERY_DAY, '00:00-24:00'), closedDates: ['2027-12-25'] }),
    buildLocation({ id: 'third' }),
  ];
  return { locations, timezoneOffsets: TIMEZONE_OFFSETS };
}

it('expands to the original directory', () => {
  expect(expandDirectory(compactDirectory(buildDirectory()))).toEqual(buildDirectory());
});

it('stores equal hours once', () => {
  expect(compactDirectory(buildDirectory()).distinctHours).toHaveLength(2);
});

it('expands to null when an index is out of range', () => {
  expect(expandDirectory({ ...compactDirectory(buildDirectory()), distinctHours: [] })).toBeNull();
});
