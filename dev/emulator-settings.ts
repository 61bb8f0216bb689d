import firebaseConfig from '../firebase.json';

/** The "demo-" prefix stops the Firebase CLI and SDKs from using any real project. */
export const EMULATOR_PROJECT_ID = 'demo-rummage';

export const EMULATOR_APP_OPTIONS = {
  apiKey: 'demo-api-key',
  appId: 'demo-app-id',
  projectId: EMULATOR_PROJECT_ID,
};

export const LOOPBACK_HOST = '127.0.0.1';

export const EMULATOR_PORTS = {
  auth: firebaseConfig.emulators.auth.port,
  firestore: firebaseConfig.emulators.firestore.port,
  functions: firebaseConfig.emulators.functions.port,
};
