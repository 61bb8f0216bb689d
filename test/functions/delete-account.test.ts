import { createHash } from 'node:crypto';
import { deleteApp } from 'firebase/app';
import { Timestamp } from 'firebase-admin/firestore';
import mapValues from 'lodash/mapValues';
import range from 'lodash/range';
import { buildItemWrite, putItem, SAMPLE_ROWS } from '@infrastructure/sync/__fixtures__/sample-rows';
import { createFirestoreRemote } from '@infrastructure/sync/firestore/create-firestore-remote';
import firestoreIndexes from '../../firestore.indexes.json';
import { adminAuth, adminFirestore } from '../support/admin';
import { callFunction } from '../support/call-function';
import { readRows, seedRows } from '../support/household-rows';
import { createTestUser } from '../support/test-user';
import { connectFirestore } from '../sync/emulator-app';

const TOKEN_LIFETIME_MS = 60 * 60 * 1000;

const getUserDocument = ({ uid }) => adminFirestore.doc(`users/${uid}`);
const getMarker = ({ uid }) =>
  adminFirestore.doc(`deletedUsers/${createHash('sha256').update(uid).digest('hex')}`);

async function createUserWithData() {
  const user = await createTestUser();
  await seedRows(
    user.uid,
    mapValues(SAMPLE_ROWS, (row) => [row]),
  );
  await getUserDocument(user).set({ role: 'cook' });
  await getUserDocument(user).collection('usage').doc('scans').set({ count: 1, resetsAt: Timestamp.now() });
  return user;
}

it('refuses a request without a token', async () => {
  await expect(callFunction('deleteAccount', {}, null)).rejects.toMatchObject({ code: 'unauthenticated' });
});

it('completes a run that failed after it wrote the marker', async () => {
  const user = await createUserWithData();
  await getMarker(user).set({ expiresAt: Timestamp.now() });
  await callFunction('deleteAccount', {}, user);
  expect(await getUserDocument(user).listCollections()).toEqual([]);
  await expect(adminAuth.getUser(user.uid)).rejects.toMatchObject({ code: 'auth/user-not-found' });
});

it("keeps another user's data, even if the request names that user", async () => {
  const otherUser = await createUserWithData();
  await callFunction('deleteAccount', { userId: otherUser.uid }, await createTestUser());
  expect(await readRows(otherUser.uid, 'inventory')).toHaveLength(1);
});

describe('after deleteAccount', () => {
  let user;

  beforeAll(async () => {
    user = await createUserWithData();
    await seedRows(user.uid, { inventory: range(500).map((index) => putItem(`item ${index}`).row) });
    await callFunction('deleteAccount', {}, user);
  });

  it('no document of the user remains', async () => {
    expect(await getUserDocument(user).listCollections()).toEqual([]);
    expect((await getUserDocument(user).get()).exists).toBe(false);
  });

  it('the auth user is gone', async () => {
    await expect(adminAuth.getUser(user.uid)).rejects.toMatchObject({ code: 'auth/user-not-found' });
  });

  it('a second call succeeds', async () => {
    expect(await callFunction('deleteAccount', {}, user)).toEqual({});
  });

  it('the token cannot write a row', async () => {
    const firestore = connectFirestore(user.uid);
    const outcome = await createFirestoreRemote(firestore, user.uid).writeRow(buildItemWrite('egg'));
    await deleteApp(firestore.app);
    expect(outcome).toBe('rejected');
  });

  it.each([
    ['scanPhoto', { image: '', location: 'fridge' }],
    ['suggestMeals', { time: null, mealType: 'dinner' }],
  ])('the token cannot call %s', async (name, data) => {
    await expect(callFunction(name, data, user)).rejects.toMatchObject({ code: 'unauthenticated' });
  });

  it('the marker holds only its expiry, for which a TTL policy is configured', async () => {
    const fields = Object.keys((await getMarker(user).get()).data());
    expect(fields).toEqual(['expiresAt']);
    expect(firestoreIndexes.fieldOverrides).toContainEqual(
      expect.objectContaining({ collectionGroup: 'deletedUsers', fieldPath: 'expiresAt', ttl: true }),
    );
  });

  it('the marker outlives the token', async () => {
    const marker = await getMarker(user).get();
    expect(marker.get('expiresAt').toMillis()).toBeGreaterThan(Date.now() + TOKEN_LIFETIME_MS);
  });
});
