import { connectAuthEmulator } from 'firebase/auth';
import { connectFunctionsEmulator } from 'firebase/functions';
import { createFirebaseClient, type FirebaseClient } from '@infrastructure/firebase/firebase-client';
import { EMULATOR_APP_OPTIONS, EMULATOR_PORTS } from './emulator-settings';

export function createEmulatorClient(host: string): FirebaseClient {
  // connectFirestoreEmulator would put the Firestore SDK into the entry bundle.
  const firestoreSettings = { host: `${host}:${EMULATOR_PORTS.firestore}`, ssl: false };
  const client = createFirebaseClient(EMULATOR_APP_OPTIONS, firestoreSettings);
  // The SDK's warning banner would cover the tab bar.
  connectAuthEmulator(client.auth, `http://${host}:${EMULATOR_PORTS.auth}`, { disableWarnings: true });
  connectFunctionsEmulator(client.functions, host, EMULATOR_PORTS.functions);
  return client;
}
