import { openSettings } from 'expo-linking';
import { Platform, Share } from 'react-native';

import type { Services } from '../context';
import type { PushGateway } from '../pushGateway';
import { appSettings } from './appSettings';
import { DeviceMap } from './DeviceMap';
import { deviceSecureStorage } from './deviceSecureStorage';

/** `pushGateway` is a parameter because importing expo-notifications already subscribes to the device's push token. */
export function createDeviceServices(pushGateway: PushGateway): Services {
  // Android's map view crashes on mount without a Google Maps key, even with custom tiles.
  const canRenderMap = Platform.OS !== 'android' || appSettings.hasGoogleMapsKey;

  return {
    apiUrl: appSettings.apiUrl,
    secureStorage: deviceSecureStorage,
    pushGateway,
    MapRenderer: canRenderMap ? DeviceMap : null,
    shareText: (message) => Share.share({ message }),
    openSystemSettings: openSettings,
  };
}
