import { useNetInfo } from '@react-native-community/netinfo';
import axios from 'axios';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

const PROBE_TIMEOUT_MS = 8_000;

function buildTileUrl(tilePath: string, token: string): string {
  return `https://api.mapbox.com/styles/v1/mapbox/dark-v11/tiles/256/${tilePath}@2x?access_token=${encodeURIComponent(token)}`;
}

function probeTile(token: string): Promise<boolean> {
  return axios.get(buildTileUrl('0/0/0', token), { timeout: PROBE_TIMEOUT_MS, responseType: 'arraybuffer' }).then(
    () => true,
    () => false,
  );
}

/**
 * Returns the tile URL template, or null without a token or while tiles fail. react-native-maps has no tile error
 * event, so one tile is requested at mount, on resume and when connectivity changes.
 */
export function useMapboxTileUrl(token: string | undefined): string | null {
  const [areTilesAvailable, setAreTilesAvailable] = useState(true);
  const isDisconnected = useNetInfo().isConnected === false;

  useEffect(() => {
    if (!token) return;
    let isCurrentEffect = true;
    const updateAvailability = async (): Promise<void> => {
      const isAvailable = await probeTile(token);
      if (isCurrentEffect) setAreTilesAvailable(isAvailable);
    };

    void updateAvailability();
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void updateAvailability();
    });
    return () => {
      isCurrentEffect = false;
      subscription.remove();
    };
  }, [token, isDisconnected]);

  return token && areTilesAvailable ? buildTileUrl('{z}/{x}/{y}', token) : null;
}
