import { FirebaseAuthError, getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { onCall } from 'firebase-functions/v2/https';
import { markUserDeleted } from './deletion-marker';
import { requireUserId } from './require-active-user';

async function deleteAuthUser(userId: string): Promise<void> {
  try {
    await getAuth().deleteUser(userId);
  } catch (error) {
    const isAlreadyDeleted = error instanceof FirebaseAuthError && error.code === 'auth/user-not-found';
    if (!isAlreadyDeleted) throw error;
  }
}

/** Every step is idempotent and a marked user may call again, so a retry completes a failed run. */
export const deleteAccount = onCall({ timeoutSeconds: 300 }, async (request) => {
  const userId = requireUserId(request);
  // The marker comes first, so that no device can write a row during or after the deletion.
  await markUserDeleted(userId);
  const firestore = getFirestore();
  // The default writer allows 500 deletes a second. recursiveDelete itself bounds the pending deletes.
  const bulkWriter = firestore.bulkWriter({ throttling: false });
  await firestore.recursiveDelete(firestore.collection('users').doc(userId), bulkWriter);
  await deleteAuthUser(userId);
  return {};
});
