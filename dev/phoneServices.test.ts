import { phoneServices } from './phoneServices';
import { PollingPushGateway } from './PollingPushGateway';

// In Expo Go on Android, this module's token functions throw.
jest.mock('expo-notifications', () => {
  throw new Error('The dev entry must not import expo-notifications');
});
jest.mock('@/services/device/DeviceMap', () => ({ DeviceMap: jest.fn() }));

it('provides the fake push gateway without importing expo-notifications', () => {
  expect(phoneServices.pushGateway).toBeInstanceOf(PollingPushGateway);
});
