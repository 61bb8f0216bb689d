import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import type { Connectivity } from '@domain/device/connectivity';

export function createConnectivity(): Connectivity {
  // The reachability check polls a Google host, and only isConnected is used.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  // iOS reports no change while the app is in the background, and a stale "offline" would stop syncing.
  AppState.addEventListener('change', (appState) => {
    if (appState === 'active') void NetInfo.refresh();
  });

  return {
    // isConnected is null while the state is unknown, which must not disable any feature.
    observeOnline: (listener) =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}
