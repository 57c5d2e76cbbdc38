import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { TAB_ROLE } from '@/constants/accessibility';
import {
  BORDER_LOCATION,
  enterText,
  pressButton,
  pressControl,
  settleScreen,
  STANDARD_LOCATION,
} from '@/tests/support';
import { buildLocation } from '@/tests/support/locationBuilders';

import { getListedNames, launchFinder, submitSearch } from './support';

const SEARCH_LABEL = 'Name, city or postal code';

/** The default is in New York and the origin is in Vancouver. */
async function openPicker() {
  const denverLocation = buildLocation({ name: 'Aspen Books', lat: 39.74, lon: -104.99 });
  await launchFinder({
    locations: [denverLocation, BORDER_LOCATION, STANDARD_LOCATION],
    user: { defaultLocationId: STANDARD_LOCATION.id },
  });
  await submitSearch('V6B');
  await pressControl(TAB_ROLE, 'Profile');
  await pressButton(/^Default location/);
}

it('lists the default first, then the nearest', async () => {
  await openPicker();

  expect(getListedNames()).toEqual(['Chelsea Print & Copy', 'Tyee Parcel Stop', 'Aspen Books']);
});

it('marks the selected location', async () => {
  await openPicker();

  expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName(/^Chelsea Print & Copy/);
});

it('filters by the query', async () => {
  await openPicker();

  await enterText(SEARCH_LABEL, 'point rob');

  expect(getListedNames()).toEqual(['Tyee Parcel Stop']);
});

it('says when nothing matches', async () => {
  await openPicker();

  await enterText(SEARCH_LABEL, 'zzz');

  expect(screen.getByText('No matching locations')).toBeOnTheScreen();
});

it('closes when a link opens another screen', async () => {
  await openPicker();

  act(() => router.push('/location/tyee'));
  await settleScreen();

  expect(screen.queryByLabelText(SEARCH_LABEL, { includeHiddenElements: true })).toBeNull();
});
