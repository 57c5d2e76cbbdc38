import { act, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { enterText, pressButton } from '@/tests/support';

import { launchFinder, SEARCH_FIELD_LABEL } from './support';

type BackListener = Parameters<typeof BackHandler.addEventListener>[1];

const backListeners = new Set<BackListener>();

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, listener) => {
    backListeners.add(listener);
    return { remove: () => backListeners.delete(listener) };
  });
});

/** Calls the listeners from the newest until one handles the press, as Android does. */
function pressBack() {
  act(
    () => void [...backListeners].reverse().some((listener) => listener({ type: 'hardwareBackPress', timeStamp: 0 })),
  );
}

it('cancels a search', async () => {
  await launchFinder();
  await enterText(SEARCH_FIELD_LABEL, 'vanc');

  pressBack();

  expect(screen.getByLabelText(SEARCH_FIELD_LABEL)).toHaveDisplayValue('');
});

it('closes the card of a selected pin', async () => {
  await launchFinder();
  await pressButton(/^Chelsea Print & Copy/);

  pressBack();

  expect(screen.queryByRole('button', { name: 'Details' })).toBeNull();
});

it('returns from the list to the map', async () => {
  await launchFinder();
  await pressButton('Show list');

  pressBack();

  expect(screen.getByRole('button', { name: 'Show list' })).toBeOnTheScreen();
});
