import NetInfo from '@react-native-community/netinfo';

import type { ConnectivityService } from './ConnectivityService';

export function createNativeConnectivityService(): ConnectivityService {
  // NetInfo's reachability test would poll a third-party host.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    watchOnline: (listener) =>
      NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
  };
}
