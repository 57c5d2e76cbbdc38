import Constants from 'expo-constants';

export interface AppSettings {
  apiUrl: string;
  mapboxToken?: string;
  hasGoogleMapsKey: boolean;
}

/** Build-time settings, written to `extra` by app.config.ts. */
export const appSettings = { ...Constants.expoConfig?.extra } as AppSettings;
