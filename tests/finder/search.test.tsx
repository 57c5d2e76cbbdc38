import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { enterText, pressButton, setAirplaneMode } from '@/tests/support';

import { getMapProps, launchFinder, matchCoordinates, SEARCH_FIELD_LABEL, submitSearch, ZIP_10001 } from './support';

function getSearchField() {
  return screen.getByLabelText(SEARCH_FIELD_LABEL);
}

it.each([
  ['H2Y 1B5', 'H2Y · Montréal, QC'],
  ['h2y1b5', 'H2Y · Montréal, QC'],
  ['H2Y-1B5', 'H2Y · Montréal, QC'],
  ['h2y', 'H2Y · Montréal, QC'],
  ['04619', '04619 · Calais, ME'],
  ['04619-1234', '04619 · Calais, ME'],
  ['montreal', 'Montréal, QC'],
  ['Montréal', 'Montréal, QC'],
  ['portland me', 'Portland, ME'],
  ['Portland, Maine', 'Portland, ME'],
])('resolves %j to %s', async (query, expectedLabel) => {
  await launchFinder();

  await submitSearch(query);

  expect(getSearchField()).toHaveDisplayValue(expectedLabel);
});

it.each(['4619', 'zzzzzz'])('shows "Postcode not recognised" for %j', async (query) => {
  await launchFinder();

  await submitSearch(query);

  expect(screen.getByText('Postcode not recognised')).toBeOnTheScreen();
});

it('removes the error when the text changes', async () => {
  await launchFinder();
  await submitSearch('4619');

  await enterText(SEARCH_FIELD_LABEL, '0461');

  expect(screen.queryByText('Postcode not recognised')).toBeNull();
});

it.each([
  ['sault sainte marie', 'Sault Ste. Marie, ON'],
  ['sault sainte marie', 'Sault Ste. Marie, MI'],
])('offers a choice for %j that includes %s', async (query, label) => {
  await launchFinder();
  await submitSearch(query);

  await pressButton(label);

  expect(getSearchField()).toHaveDisplayValue(label);
});

it.each([
  ['Saint John', /^Saint John, NB/],
  ['St. John’s', /^St\. John.s, NL/],
])('ranks the city named %j first', async (query, expectedLabel) => {
  await launchFinder();

  await submitSearch(query);

  expect(screen.getAllByRole('button', { name: /John/ })[0]).toHaveAccessibleName(expectedLabel);
});

it('centres the map on a pressed suggestion', async () => {
  await launchFinder();
  await enterText(SEARCH_FIELD_LABEL, 'vanc');

  await pressButton('Vancouver, BC');

  expect(getMapProps().cameraTarget).toEqual(matchCoordinates({ lat: 49.26, lon: -123.12 }));
});

it('restores the previous search when editing is cancelled', async () => {
  await launchFinder();
  await submitSearch('10001');
  await enterText(SEARCH_FIELD_LABEL, 'vanc');

  await pressButton('Cancel search');

  expect(getSearchField()).toHaveDisplayValue('10001 · New York, NY');
});

it('says that a rural postal code is approximate', async () => {
  await launchFinder();

  await submitSearch('K0A 1A0');

  expect(screen.getByText(/approximate\. Search by town/)).toBeOnTheScreen();
});

it('searches while offline', async () => {
  const { server } = await launchFinder();
  await setAirplaneMode(server, true);

  await submitSearch('10001');

  expect(getMapProps().cameraTarget).toEqual(matchCoordinates(ZIP_10001));
});

describe('after a restart', () => {
  it('centres the map on the last search', async () => {
    await launchFinder();
    await submitSearch('10001');

    await launchFinder();

    expect(getMapProps().cameraTarget).toEqual(matchCoordinates(ZIP_10001));
  });

  it('does not restore a cleared search', async () => {
    await launchFinder();
    await submitSearch('10001');
    await pressButton('Clear search');

    await launchFinder();

    expect(getSearchField()).toHaveDisplayValue('');
  });

  it('ignores a corrupt stored search', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(jest.fn());
    await AsyncStorage.setItem('lastSearch', '{');

    await launchFinder();

    expect(getSearchField()).toHaveDisplayValue('');
  });
});
