import { initializeFirestore } from 'firebase/firestore';
import type { FirebaseClient } from '@infrastructure/firebase/firebase-client';
import type { RemoteStore } from '../sync-ports';
import { createFirestoreRemote } from './create-firestore-remote';

export function openFirestoreRemote({ app, firestoreSettings }: FirebaseClient, userId: string): RemoteStore {
  // With equal settings, a repeated call returns the existing instance.
  return createFirestoreRemote(initializeFirestore(app, firestoreSettings), userId);
}
