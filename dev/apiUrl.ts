import { appSettings } from '@/services/device/appSettings';

const DEV_SERVER_PORT = 4000;

/** The dev server runs on the same host as Expo, unless EXPO_PUBLIC_API_URL names another. */
export function getDevApiUrl(expoHostname: string): string {
  return appSettings.apiUrl || `http://${expoHostname}:${DEV_SERVER_PORT}`;
}
