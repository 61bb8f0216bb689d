import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Connectivity } from '@domain/device/connectivity';
import type { HouseholdRepository } from '@domain/household/household-repository';
import type { FirebaseClient } from '@infrastructure/firebase/firebase-client';
import { createId } from '@infrastructure/ids/create-id';
import { createLazyRemote } from './create-lazy-remote';
import { openSyncEngine } from './open-sync-engine';
import { observeExternalWrites } from './storage/observe-external-writes';
import type { RemoteStore } from './sync-ports';

interface HouseholdRepositoryOptions {
  firebase: FirebaseClient;
  userId: string;
  connectivity: Connectivity;
  /** The Firestore SDK is loaded only after this resolves, so that it does not delay the first screen. */
  launchCompletion: Promise<void>;
}

/** Resolves from the device's storage alone, without waiting for the network. */
export function openHouseholdRepository({
  firebase,
  userId,
  connectivity,
  launchCompletion,
}: HouseholdRepositoryOptions): Promise<HouseholdRepository> {
  async function loadRemote(): Promise<RemoteStore> {
    await launchCompletion;
    const { openFirestoreRemote } = await import('./firestore/open-firestore-remote');
    return openFirestoreRemote(firebase, userId);
  }

  return openSyncEngine({
    userId,
    connectivity,
    storage: AsyncStorage,
    observeExternalWrites,
    remote: createLazyRemote(loadRemote),
    getDeviceTime: () => Date.now(),
    createId,
  });
}
