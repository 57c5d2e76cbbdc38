import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView, View } from 'react-native';

import { advanceTime } from './device';

const LAYOUT_EVENT = { nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 844 } } };

// A list ignores presses until it has measured its rows.
jest.mocked(View.prototype.measure).mockImplementation((reportSize) => reportSize(0, 0, 390, 120, 0, 0));

/** Finishes pending work, then gives each list the layout that it needs before it renders rows. */
export async function settleScreen() {
  await advanceTime();
  screen
    .UNSAFE_queryAllByType(ScrollView)
    .filter(({ props }) => props.onLayout)
    .forEach((scrollView) => fireEvent(scrollView, 'layout', LAYOUT_EVENT));
  await advanceTime();
}

export async function pressControl(role: string, name: string | RegExp) {
  fireEvent.press(screen.getByRole(role, { name }));
  await settleScreen();
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

export async function enterText(label: string | RegExp, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await settleScreen();
}
