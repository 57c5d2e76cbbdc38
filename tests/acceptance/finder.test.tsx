import { screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';

import {
  countLocationsOnMap,
  getListedNames,
  getMapProps,
  launchFinder,
  matchCoordinates,
  pressChip,
  submitSearch,
  ZIP_10001,
} from '@/tests/finder/support';
import { pressButton, STANDARD_LOCATION } from '@/tests/support';
import { buildLocation } from '@/tests/support/locationBuilders';

it('2. Postcode search: centres the map on 10001 and sorts the list by distance', async () => {
  const locations = [
    buildLocation({ name: 'Astoria Books', lat: 40.77, lon: -73.92 }),
    buildLocation({ name: 'Chelsea Print', lat: 40.749, lon: -73.995 }),
    buildLocation({ name: 'Bowery Hardware', lat: 40.72, lon: -73.99 }),
  ];
  await launchFinder({ locations });

  await submitSearch('10001');
  await pressButton('Show list');

  expect(getMapProps().cameraTarget).toEqual(matchCoordinates(ZIP_10001));
  expect(getListedNames()).toEqual(['Chelsea Print', 'Bowery Hardware', 'Astoria Books']);
});

it('3. Border filter: leaves exactly the border locations', async () => {
  const borderLocations = Array.from({ length: 26 }, (_, index) =>
    buildLocation({ name: `Border ${index}`, kind: 'border', lat: 48.9, lon: -122 + 2 * index }),
  );
  await launchFinder({ locations: [STANDARD_LOCATION, ...borderLocations] });
  expect(countLocationsOnMap()).toBe(27);

  await pressChip('Border only');

  expect(countLocationsOnMap()).toBe(26);
});

it('4. Location details: shows weekly hours, prices with currency and the address with the customer ID', async () => {
  await launchFinder({ user: { customerId: 'K7M2Q9XD' } });

  await pressButton(/^Chelsea Print & Copy/);
  await pressButton('Details');

  expect(screen.getAllByText('9:00 AM – 6:00 PM')).toHaveLength(5);
  expect(screen.getByText('US$7.00')).toBeOnTheScreen();
  expect(screen.getByText('#K7M2Q9XD')).toBeOnTheScreen();
});

it('5. Directions: opens the maps app at the coordinates of the location', async () => {
  await launchFinder({ url: '/location/tyee' });

  await pressButton('Directions');

  expect(Linking.openURL).toHaveBeenCalledWith(
    Platform.OS === 'ios'
      ? 'https://maps.apple.com/?daddr=48.98538,-123.07797'
      : 'https://www.google.com/maps/dir/?api=1&destination=48.98538%2C-123.07797',
  );
});
