import { type DocumentData, FieldValue, Timestamp } from 'firebase-admin/firestore';
import mapValues from 'lodash/mapValues';
import type { CollectionName, HouseholdRows } from '@domain/household/collections';
import { type Profile, PROFILE_ID } from '@domain/profile/profile';
import { adminFirestore } from './admin';

const TIMESTAMP_FIELDS = new Set(['createdAt', 'savedAt']);

export function createProfile(overrides: Partial<Profile> = {}): Profile {
  return {
    id: PROFILE_ID,
    householdSize: 2,
    diets: [],
    appliances: ['stovetop', 'oven'],
    createdAt: Date.now(),
    ...overrides,
  };
}

/** Stores domain rows under users/{uid} as the app would. */
export async function seedRows(uid: string, rows: Partial<HouseholdRows>): Promise<void> {
  const batch = adminFirestore.batch();
  for (const [collectionName, collectionRows] of Object.entries(rows)) {
    for (const row of collectionRows) {
      batch.set(adminFirestore.doc(`users/${uid}/${collectionName}/${row.id}`), {
        deleted: false,
        ...mapValues(row, (value, field) =>
          TIMESTAMP_FIELDS.has(field) ? Timestamp.fromMillis(Number(value)) : value,
        ),
        userId: uid,
        updatedAt: Timestamp.now(),
        syncedAt: FieldValue.serverTimestamp(),
      });
    }
  }
  await batch.commit();
}

/** Returns the stored documents of one collection, including those marked `deleted`. */
export async function readRows(uid: string, collectionName: CollectionName): Promise<DocumentData[]> {
  const snapshot = await adminFirestore.collection(`users/${uid}/${collectionName}`).get();
  return snapshot.docs.map((document) => document.data());
}
