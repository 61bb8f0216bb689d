import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import { createFirebaseClient, type FirebaseClient } from '@infrastructure/firebase/firebase-client';
import { EMULATOR_APP_OPTIONS, EMULATOR_PORTS } from './emulator-settings';

export function createEmulatorClient(host: string): FirebaseClient {
  const client = createFirebaseClient(EMULATOR_APP_OPTIONS);
  // The SDK's warning banner would cover the tab bar.
  connectAuthEmulator(client.auth, `http://${host}:${EMULATOR_PORTS.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(client.firestore, host, EMULATOR_PORTS.firestore);
  connectFunctionsEmulator(client.functions, host, EMULATOR_PORTS.functions);
  return client;
}
