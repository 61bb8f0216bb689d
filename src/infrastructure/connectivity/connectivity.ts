import NetInfo from '@react-native-community/netinfo';
import type { Connectivity } from '@domain/device/connectivity';

export function createConnectivity(): Connectivity {
  // The reachability check polls a Google host, and only isConnected is used.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    // isConnected is null while the state is unknown, which must not disable any feature.
    observeOnline: (listener) =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}
