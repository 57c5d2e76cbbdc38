import { openSettings } from 'expo-linking';
import { Platform, Share } from 'react-native';

import type { Services } from '../context';
import { appSettings } from './appSettings';
import { DeviceMap } from './DeviceMap';
import { deviceSecureStorage } from './deviceSecureStorage';

export function createDeviceServices(): Services {
  // Android's map view crashes on mount without a Google Maps key, even with custom tiles.
  const canRenderMap = Platform.OS !== 'android' || appSettings.hasGoogleMapsKey;

  return {
    apiUrl: appSettings.apiUrl,
    secureStorage: deviceSecureStorage,
    MapRenderer: canRenderMap ? DeviceMap : null,
    shareText: (message) => Share.share({ message }),
    openSystemSettings: openSettings,
  };
}
