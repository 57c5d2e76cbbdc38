import { screen } from '@testing-library/react-native';

import type { Location } from '@/apis/generated';
import { advanceTime, pressButton, resumeApp } from '@/tests/support';
import {
  buildHours,
  buildLocation,
  EVERY_DAY,
  FRIDAY,
  MONDAY,
  MONDAY_TO_FRIDAY,
  SUNDAY,
} from '@/tests/support/locationBuilders';

import { countLocationsOnMap, launchFinder, pressChip } from './support';

const SCHEDULES: Record<string, Partial<Location>> = {
  'Friday night': { hours: buildHours([FRIDAY], '18:00-02:00') },
  'all day': { hours: buildHours(EVERY_DAY, '00:00-24:00') },
  'St. John’s': { hours: buildHours([MONDAY], '09:00-17:00', 'America/St_Johns') },
  'DST Sunday': { hours: buildHours([SUNDAY], '09:00-17:00') },
  Vancouver: { hours: buildHours([MONDAY], '09:00-17:00', 'America/Vancouver') },
  Blaine: { hours: buildHours([MONDAY], '09:00-17:00', 'America/Los_Angeles') },
  Thanksgiving: { hours: buildHours(MONDAY_TO_FRIDAY, '09:00-17:00'), closedDates: ['2027-11-25', '2027-11-26'] },
};

it.each([
  ['Friday night', '2027-01-16T06:00Z', 'Open'],
  ['Friday night', '2027-01-15T06:00Z', 'Closed'],
  ['all day', '2027-01-11T05:00Z', 'Open 24 hours'],
  ['all day', '2027-01-12T04:59:30Z', 'Open 24 hours'],
  ['St. John’s', '2027-01-11T12:29Z', 'Closed'],
  ['St. John’s', '2027-01-11T12:30Z', 'Open'],
  ['DST Sunday', '2027-03-14T13:30Z', 'Open'],
  ['DST Sunday', '2027-11-07T13:30Z', 'Closed'],
  ['Vancouver', '2027-01-12T00:30Z', 'Closed'],
  ['Blaine', '2027-01-12T00:30Z', 'Closes soon'],
  ['Thanksgiving', '2027-11-25T17:00Z', 'Closed'],
])('%s at %s is "%s" in the card, the details and the filter', async (scheduleName, instant, expectedLabel) => {
  const getStateLabel = () => screen.getAllByText(/^(Open|Open 24 hours|Closes soon|Closed)$/)[0];
  jest.setSystemTime(new Date(instant));
  await launchFinder({ locations: [buildLocation(SCHEDULES[scheduleName])] });

  await pressButton(/^Chelsea Print & Copy/);
  expect(getStateLabel()).toHaveTextContent(expectedLabel);

  await pressButton('Details');
  expect(getStateLabel()).toHaveTextContent(expectedLabel);

  await pressButton('Back');
  await pressChip('Open now');
  expect(countLocationsOnMap()).toBe(expectedLabel === 'Closed' ? 0 : 1);
});

it('names the next opening after closed dates', async () => {
  jest.setSystemTime(new Date('2027-11-25T17:00Z'));

  await launchFinder({ locations: [buildLocation(SCHEDULES.Thanksgiving)], url: '/location/chelsea' });

  expect(screen.getByText('Closed · Opens Monday 9:00 AM')).toBeOnTheScreen();
});

it('changes to "Closes soon" while the screen is open', async () => {
  jest.setSystemTime(new Date('2027-01-11T22:00Z'));
  await launchFinder({ url: '/location/chelsea' });
  expect(screen.getByText('Open · Closes 6:00 PM')).toBeOnTheScreen();

  await advanceTime(60_000);

  expect(screen.getByText('Closes soon · 6:00 PM')).toBeOnTheScreen();
});

it('updates on resume', async () => {
  await launchFinder({ url: '/location/chelsea' });

  jest.setSystemTime(new Date('2027-01-12T02:00Z'));
  await resumeApp();

  expect(screen.getByText('Closed · Opens Tuesday 9:00 AM')).toBeOnTheScreen();
});
