import { EMULATOR_PORTS, EMULATOR_PROJECT_ID, LOOPBACK_HOST } from '../../dev/emulator-settings';
import { LOCAL_ENVIRONMENT } from '../../tools/local-environment';

// The Admin SDK and @firebase/rules-unit-testing read the emulators' addresses from the environment.
Object.assign(process.env, LOCAL_ENVIRONMENT, {
  GCLOUD_PROJECT: EMULATOR_PROJECT_ID,
  FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${EMULATOR_PORTS.auth}`,
  FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${EMULATOR_PORTS.firestore}`,
});
