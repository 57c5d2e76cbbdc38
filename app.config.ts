import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APPLICATION_ID = 'com.holdpoint.app';
/** Both stores need a higher number for each upload. */
const BUILD_NUMBER = 1;
const BACKGROUND_COLOR = '#0F131C';

/** The configuration that the production and dev entries share. */
export function createBaseConfig(rootDirectory: string): ExpoConfig {
  const imageDirectory = `${rootDirectory}/assets/images`;
  const googleMapsKey = process.env.GOOGLE_MAPS_ANDROID_KEY;

  return {
    name: 'Holdpoint',
    slug: 'holdpoint',
    version,
    scheme: 'holdpoint',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'dark',
    backgroundColor: BACKGROUND_COLOR,
    icon: `${imageDirectory}/icon.png`,
    ios: {
      bundleIdentifier: APPLICATION_ID,
      buildNumber: String(BUILD_NUMBER),
      config: { usesNonExemptEncryption: false },
    },
    android: {
      package: APPLICATION_ID,
      versionCode: BUILD_NUMBER,
      // The package cache holds pickup codes.
      allowBackup: false,
      googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
      adaptiveIcon: {
        foregroundImage: `${imageDirectory}/adaptive-icon.png`,
        monochromeImage: `${imageDirectory}/adaptive-icon-monochrome.png`,
        backgroundColor: BACKGROUND_COLOR,
      },
      blockedPermissions: [
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.WRITE_EXTERNAL_STORAGE',
        'android.permission.SYSTEM_ALERT_WINDOW',
        'android.permission.RECEIVE_BOOT_COMPLETED',
        'android.permission.USE_BIOMETRIC',
        'android.permission.USE_FINGERPRINT',
      ],
    },
    plugins: [
      ['expo-router', { sitemap: false }],
      [
        'expo-splash-screen',
        { image: `${imageDirectory}/splash-icon.png`, imageWidth: 200, backgroundColor: BACKGROUND_COLOR },
      ],
      ['expo-secure-store', { faceIDPermission: false }],
      [
        'expo-location',
        {
          locationWhenInUsePermission: 'Holdpoint uses your location to show the nearest pickup locations.',
          locationAlwaysAndWhenInUsePermission: false,
          locationAlwaysPermission: false,
          motionUsagePermission: false,
        },
      ],
      [
        'expo-notifications',
        { icon: `${imageDirectory}/notification-icon.png`, color: '#0066FF', defaultChannel: 'packages' },
      ],
      ['react-native-maps', { androidGoogleMapsApiKey: googleMapsKey }],
    ],
    extra: {
      apiUrl: process.env.EXPO_PUBLIC_API_URL?.replace(/\/+$/, ''),
      mapboxToken: process.env.EXPO_PUBLIC_MAPBOX_TOKEN,
      hasGoogleMapsKey: Boolean(googleMapsKey),
    },
  };
}

export default function createProductionConfig(): ExpoConfig {
  // Release builds of both platforms block cleartext HTTP.
  if (!process.env.EXPO_PUBLIC_API_URL?.startsWith('https://')) {
    throw new Error(
      'A production build needs EXPO_PUBLIC_API_URL, the https:// address of the Holdpoint server. For development, use `npm run dev`.',
    );
  }
  return createBaseConfig('.');
}
