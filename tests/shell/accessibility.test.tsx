import { AccessibilityInfo } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { createServer, launchApp, pressButton, setAirplaneMode } from '../support';
import { addTracking, launchPackageDetail, launchPackages } from '../support/packages';

afterEach(() => {
  jest.mocked(useReducedMotion).mockReturnValue(false);
});

function listAnnouncements() {
  return jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls.flat();
}

it('announces a field error', async () => {
  await launchPackages();

  await addTracking('');

  expect(listAnnouncements()).toEqual(['Enter a tracking number.']);
});

it('announces a toast', async () => {
  await launchPackageDetail();

  await pressButton(/^Copy tracking number/);

  expect(listAnnouncements()).toEqual(['Tracking number copied']);
});

it('announces only the visible screen’s offline banner', async () => {
  const { server } = await launchPackageDetail();

  await setAirplaneMode(server, true);

  expect(listAnnouncements()).toEqual([expect.stringMatching(/^Offline/)]);
});

it('moves the map without animation under reduced motion', async () => {
  jest.mocked(useReducedMotion).mockReturnValue(true);
  const MapRenderer = jest.fn(() => null);

  await launchApp(createServer(), { url: '/map', services: { MapRenderer } });

  expect(MapRenderer).toHaveBeenLastCalledWith(expect.objectContaining({ isCameraAnimated: false }), undefined);
});
