import NetInfo from '@react-native-community/netinfo';
import { create } from 'zustand';

export const useConnectivityStore = create<{ isOffline: boolean }>(() => ({ isOffline: false }));

/** Follows whether the API at `apiUrl` is reachable. Returns the function that stops following. */
export function watchConnectivity(apiUrl: string): () => void {
  // `configure` drops existing listeners, so it comes first.
  NetInfo.configure({
    useNativeReachability: false,
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: async (response) => response.status === 204,
  });

  // Both flags are null while unknown.
  return NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    useConnectivityStore.setState({ isOffline: isConnected === false || isInternetReachable === false });
  });
}
