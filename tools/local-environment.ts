/** Environment variables that stop the development tools from contacting hosts other than loopback. */
export const LOCAL_ENVIRONMENT = {
  // Google's auth library otherwise probes the cloud metadata address.
  METADATA_SERVER_DETECTION: 'none',
  ORT_DISABLE_TELEMETRY: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
  // `expo start` otherwise downloads React Native DevTools and announces itself over Bonjour.
  EXPO_UNSTABLE_HEADLESS: '1',
  // The Firebase CLI otherwise asks the npm registry for newer versions of itself and firebase-functions.
  NO_UPDATE_NOTIFIER: '1',
  npm_config_offline: 'true',
};
