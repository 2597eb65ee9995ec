import { addEventListener, configure } from '@react-native-community/netinfo';

import type { ConnectivityService } from '../types';

export function createNativeConnectivity(apiUrl: string): ConnectivityService {
  // NetInfo's default probe goes to a third party. Any answer from our server, even an error, proves a connection.
  configure({ reachabilityUrl: `${apiUrl}/health`, reachabilityTest: async () => true });

  return {
    // Both fields are null until they are known, which counts as online so that the first requests are not delayed.
    subscribe: (listener) =>
      addEventListener((state) => listener(state.isConnected !== false && state.isInternetReachable !== false)),
  };
}
