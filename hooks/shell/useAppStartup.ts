import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';

import { configureApiClient } from '@/apis/client';
import { useServices } from '@/services/context';
import { expireSession, restoreSession } from '@/store/account';
import { watchConnectivity } from '@/store/connectivity';
import { loadDirectory } from '@/store/directory';
import { useSessionStore } from '@/store/session';
import { configureTokenStorage } from '@/store/storage/sessionStorage';

const FONTS = { Inter_400Regular, Inter_600SemiBold, Inter_700Bold, ...MaterialIcons.font };

/** Connects the stores to the services and restores saved state. The splash screen stays until that is done. */
export function useAppStartup(): 'restoring' | 'unreadable' | 'ready' {
  const { apiUrl, httpAdapter, secureStorage } = useServices();
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const sessionStatus = useSessionStore((state) => state.status);
  const startupStatus = areFontsLoaded || fontError ? sessionStatus : 'restoring';

  useEffect(() => {
    configureTokenStorage(secureStorage);
    configureApiClient({
      baseUrl: apiUrl,
      adapter: httpAdapter,
      getToken: () => useSessionStore.getState().token,
      onUnauthorized: expireSession,
    });
    // The directory is the largest stored value, so reading it first would delay the first screen.
    void restoreSession().then(loadDirectory);
    return watchConnectivity(apiUrl);
  }, [apiUrl, httpAdapter, secureStorage]);

  useEffect(() => {
    if (startupStatus !== 'restoring') hideSplashScreen();
  }, [startupStatus]);

  return startupStatus;
}
