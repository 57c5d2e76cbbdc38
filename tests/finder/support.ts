import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import type { Location, User } from '@/apis/generated';
import { FakeMap } from '@/dev/FakeMap';
import type { MapCamera } from '@/lib/mapCamera';
import type { MapRendererProps } from '@/services/mapRenderer';
import {
  BORDER_LOCATION,
  createServer,
  enterText,
  launchApp,
  pressControl,
  settleScreen,
  STANDARD_LOCATION,
} from '@/tests/support';

export const SEARCH_FIELD_LABEL = 'Postal code, ZIP or city';
export const ZIP_10001 = { lat: 40.75, lon: -73.997 };

type FinderOptions = Parameters<typeof launchApp>[1] & { locations?: Location[]; user?: Partial<User> };

beforeEach(() => {
  jest.mocked(Linking.openURL).mockResolvedValue(true);
});

/** Opens the Map tab, as a guest unless `user` is given. */
export async function launchFinder({
  locations = [STANDARD_LOCATION, BORDER_LOCATION],
  user,
  ...options
}: FinderOptions = {}) {
  const server = createServer({ locations });
  const account = user && server.createAccount(user);
  return { server, ...(await launchApp(server, { url: '/map', account, ...options })) };
}

export async function submitSearch(query: string) {
  await enterText(SEARCH_FIELD_LABEL, query);
  fireEvent(screen.getByLabelText(SEARCH_FIELD_LABEL), 'submitEditing');
  await settleScreen();
}

export function pressChip(name: 'All' | 'Border only' | 'Open now') {
  return pressControl('checkbox', name);
}

export function getMapProps() {
  return screen.UNSAFE_getByType(FakeMap).props as MapRendererProps;
}

/** Simulates the end of a pan or pinch. */
export function moveMap(camera: MapCamera) {
  act(() => getMapProps().onCameraChange(camera));
}

/** Counts pins and the members of clusters. */
export function countLocationsOnMap() {
  const labels = getMapProps()
    .markers.filter(({ onPress }) => onPress)
    .map(({ accessibilityLabel }) => accessibilityLabel);
  return labels.reduce((count, label) => count + Number(/^Group of (\d+)/.exec(label)?.[1] ?? 1), 0);
}

/** In the order of the list's data; its recycled row views can be in any order in the tree. */
export function getListedNames() {
  const [list] = screen.UNSAFE_queryAllByProps({ recycleItems: true });
  return ((list?.props.data ?? []) as Location[]).map(({ name }) => name);
}

/** Matches coordinates within about 5 km. */
export function matchCoordinates({ lat, lon }: { lat: number; lon: number }) {
  return expect.objectContaining({ lat: expect.closeTo(lat, 1), lon: expect.closeTo(lon, 1) });
}
