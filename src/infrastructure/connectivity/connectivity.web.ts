import type { Connectivity } from '@domain/device/connectivity';

/** NetInfo ignores the online and offline events in browsers that have navigator.connection. */
export function createConnectivity(): Connectivity {
  return {
    observeOnline(listener) {
      const reportState = (): void => listener(navigator.onLine);
      window.addEventListener('online', reportState);
      window.addEventListener('offline', reportState);
      reportState();
      return () => {
        window.removeEventListener('online', reportState);
        window.removeEventListener('offline', reportState);
      };
    },
  };
}
