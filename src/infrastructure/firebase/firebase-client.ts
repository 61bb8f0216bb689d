import { type FirebaseApp, initializeApp } from 'firebase/app';
import { type Auth, initializeAuth } from 'firebase/auth';
import type { FirestoreSettings } from 'firebase/firestore';
import { type Functions, getFunctions } from 'firebase/functions';
import type { FirebaseSettings } from '@infrastructure/settings/settings';
import { authPersistence } from './auth-persistence';

const FUNCTIONS_REGION = 'us-central1';

export interface FirebaseClient {
  app: FirebaseApp;
  auth: Auth;
  /** Firestore itself is loaded on demand, by openHouseholdRepository. */
  firestoreSettings: FirestoreSettings;
  functions: Functions;
}

export function createFirebaseClient(
  settings: FirebaseSettings,
  firestoreSettings: FirestoreSettings = {},
): FirebaseClient {
  const app = initializeApp(settings);
  return {
    app,
    // Unlike getAuth, initializeAuth adds no popup resolver, which loads a Google iframe in a browser.
    auth: initializeAuth(app, { persistence: authPersistence }),
    firestoreSettings,
    functions: getFunctions(app, FUNCTIONS_REGION),
  };
}
