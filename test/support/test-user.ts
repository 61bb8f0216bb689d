import { randomUUID } from 'node:crypto';
import { EMULATOR_APP_OPTIONS, EMULATOR_PORTS, LOOPBACK_HOST } from '../../dev/emulator-settings';
import { createTestIdToken } from '../../dev/test-login';

export interface TestUser {
  uid: string;
  /** The value of the dev entry's `user` switch that signs in to this account. */
  userName: string;
  /** The Firebase ID token. */
  idToken: string;
}

const SIGN_IN_URL = `http://${LOOPBACK_HOST}:${EMULATOR_PORTS.auth}/identitytoolkit.googleapis.com/v1/accounts:signInWithIdp?key=${EMULATOR_APP_OPTIONS.apiKey}`;

/** Signs in to the Auth emulator. The default `userName` is unique, so tests share no data. */
export async function createTestUser(userName = `test-${randomUUID()}`): Promise<TestUser> {
  const credential = new URLSearchParams({ providerId: 'google.com', id_token: createTestIdToken(userName) });
  const response = await fetch(SIGN_IN_URL, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({
      postBody: credential.toString(),
      requestUri: 'http://localhost',
      returnSecureToken: true,
    }),
  });
  if (!response.ok) throw new Error(`Sign-in of "${userName}" failed: ${await response.text()}`);
  const { localId, idToken } = await response.json();
  return { uid: localId, userName, idToken };
}
