import { initializeApp } from 'firebase/app';
import { type Auth, initializeAuth } from 'firebase/auth';
import { type Firestore, getFirestore } from 'firebase/firestore';
import { type Functions, getFunctions } from 'firebase/functions';
import type { FirebaseSettings } from '@infrastructure/settings/settings';
import { authPersistence } from './auth-persistence';

const FUNCTIONS_REGION = 'us-central1';

export interface FirebaseClient {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
}

export function createFirebaseClient(settings: FirebaseSettings): FirebaseClient {
  const app = initializeApp(settings);
  return {
    // Unlike getAuth, initializeAuth adds no popup resolver, which loads a Google iframe in a browser.
    auth: initializeAuth(app, { persistence: authPersistence }),
    firestore: getFirestore(app),
    functions: getFunctions(app, FUNCTIONS_REGION),
  };
}
