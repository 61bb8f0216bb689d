import { setImmediate as flushPromises } from 'node:timers/promises';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { FirebaseError } from 'firebase/app';
import { onAuthStateChanged, signInWithCredential } from 'firebase/auth';
import { createFailure, createSuccess } from '@core/result';
import { createAuthService } from './auth-service';
import { readCachedUser, writeCachedUser } from './user-cache';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('firebase/auth', () => ({
  ...jest.requireActual('firebase/auth'),
  onAuthStateChanged: jest.fn(() => jest.fn()),
  signInWithCredential: jest.fn(),
}));

const firebaseUser = { uid: 'user-1', email: 'cook@example.com', displayName: 'Cook' };
const user = { id: 'user-1', email: 'cook@example.com', displayName: 'Cook' };

function createService(idTokenResult = createSuccess('id-token')) {
  return createAuthService({ auth: {} }, { requestIdToken: async () => idTokenResult });
}

function startObserving() {
  const reportedUsers = [];
  const unsubscribe = createService().observeUser((reportedUser) => reportedUsers.push(reportedUser));
  const [, emitSdkUser] = onAuthStateChanged.mock.lastCall;
  return { reportedUsers, emitSdkUser, unsubscribe };
}

beforeEach(() => AsyncStorage.clear());

describe('observeUser without a cached user', () => {
  it('reports nothing until the SDK does', async () => {
    const { reportedUsers } = startObserving();
    await flushPromises();
    expect(reportedUsers).toEqual([]);
  });

  it('reports the signed-out state', () => {
    const { reportedUsers, emitSdkUser } = startObserving();
    emitSdkUser(null);
    expect(reportedUsers).toEqual([null]);
  });

  it('caches the user that the SDK reports', async () => {
    startObserving().emitSdkUser(firebaseUser);
    await flushPromises();
    expect(await readCachedUser()).toEqual(user);
  });
});

describe('observeUser with a cached user', () => {
  beforeEach(() => writeCachedUser(user));

  it('reports that user before the SDK responds', async () => {
    const { reportedUsers } = startObserving();
    await flushPromises();
    expect(reportedUsers).toEqual([user]);
  });

  it('does not report the user again when the SDK confirms it', async () => {
    const { reportedUsers, emitSdkUser } = startObserving();
    await flushPromises();
    emitSdkUser(firebaseUser);
    expect(reportedUsers).toEqual([user]);
  });

  it('reports null when the SDK finds the session revoked', async () => {
    const { reportedUsers, emitSdkUser } = startObserving();
    await flushPromises();
    emitSdkUser(null);
    expect(reportedUsers).toEqual([user, null]);
  });

  it('ignores the cache when the SDK responds first', async () => {
    const { reportedUsers, emitSdkUser } = startObserving();
    emitSdkUser(null);
    await flushPromises();
    expect(reportedUsers).toEqual([null]);
  });

  it('ignores a corrupt cache entry', async () => {
    const [storageKey] = await AsyncStorage.getAllKeys();
    await AsyncStorage.setItem(storageKey, '{"id":');
    const { reportedUsers } = startObserving();
    await flushPromises();
    expect(reportedUsers).toEqual([]);
  });

  it('removes the cache entry on sign-out', async () => {
    startObserving().emitSdkUser(null);
    await flushPromises();
    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });

  it('reports nothing after unsubscribing', async () => {
    const { reportedUsers, unsubscribe } = startObserving();
    unsubscribe();
    await flushPromises();
    expect(reportedUsers).toEqual([]);
  });
});

describe('signIn', () => {
  it('exchanges the ID token as a Google credential', async () => {
    expect(await createService().signIn()).toMatchObject({ ok: true });
    const [, credential] = signInWithCredential.mock.lastCall;
    expect(credential).toMatchObject({ providerId: 'google.com', idToken: 'id-token' });
  });

  it('returns the failure of the ID token provider', async () => {
    expect(await createService(createFailure('cancelled')).signIn()).toEqual(createFailure('cancelled'));
  });

  it.each([
    ['auth/network-request-failed', 'unavailable'],
    ['auth/user-disabled', 'refused'],
  ])('reports %s as %s', async (code, failure) => {
    signInWithCredential.mockRejectedValueOnce(new FirebaseError(code, code));
    expect(await createService().signIn()).toEqual(createFailure(failure));
  });
});
