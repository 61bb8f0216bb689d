import { createHash } from 'node:crypto';
import { type DocumentReference, getFirestore, Timestamp } from 'firebase-admin/firestore';

// An ID token is valid for one hour. The TTL policy in firestore.indexes.json removes an expired marker.
const MARKER_TTL_MS = 2 * 60 * 60 * 1000;

/** The id is a hash, so the marker names no one. firestore.rules derives the same path. */
function getMarkerReference(userId: string): DocumentReference {
  return getFirestore().collection('deletedUsers').doc(createHash('sha256').update(userId).digest('hex'));
}

export async function markUserDeleted(userId: string): Promise<void> {
  await getMarkerReference(userId).set({ expiresAt: Timestamp.fromMillis(Date.now() + MARKER_TTL_MS) });
}

export async function isUserDeleted(userId: string): Promise<boolean> {
  const marker = await getMarkerReference(userId).get();
  return marker.exists;
}
