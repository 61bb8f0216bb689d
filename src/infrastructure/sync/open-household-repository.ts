import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Firestore } from 'firebase/firestore';
import type { Connectivity } from '@domain/device/connectivity';
import type { HouseholdRepository } from '@domain/household/household-repository';
import { createId } from '@infrastructure/ids/create-id';
import { createFirestoreRemote } from './firestore/create-firestore-remote';
import { openSyncEngine } from './open-sync-engine';
import { observeExternalWrites } from './storage/observe-external-writes';

interface HouseholdRepositoryOptions {
  firestore: Firestore;
  userId: string;
  connectivity: Connectivity;
}

/** Resolves from the device's storage alone, without waiting for the network. */
export function openHouseholdRepository({
  firestore,
  userId,
  connectivity,
}: HouseholdRepositoryOptions): Promise<HouseholdRepository> {
  return openSyncEngine({
    userId,
    connectivity,
    storage: AsyncStorage,
    observeExternalWrites,
    remote: createFirestoreRemote(firestore, userId),
    getDeviceTime: () => Date.now(),
    createId,
  });
}
