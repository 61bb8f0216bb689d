import { createHash } from 'node:crypto';
import { exchangeCodeAsync, TokenError } from 'expo-auth-session';
import { openAuthSessionAsync } from 'expo-web-browser';
import { getAuthUrlParameters, mockRedirect } from './__fixtures__/auth-session';
import { createGoogleIdTokenProvider } from './id-token-provider';

jest.mock('expo-application', () => ({ applicationId: 'app.rummage' }));
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-auth-session', () => ({
  ...jest.requireActual('expo-auth-session'),
  exchangeCodeAsync: jest.fn(),
}));
jest.mock('expo-crypto', () => {
  const nodeCrypto = jest.requireActual('node:crypto');
  return {
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    CryptoEncoding: { BASE64: 'base64' },
    digestStringAsync: async (algorithm, text, { encoding }) =>
      nodeCrypto.createHash(algorithm).update(text).digest(encoding),
    getRandomValues: (array) => array.fill(7),
    randomUUID: () => 'random-uuid',
  };
});

const settings = { clientId: 'client-id' };

describe('the phone provider', () => {
  const provider = createGoogleIdTokenProvider(settings);

  beforeEach(() => {
    mockRedirect({ code: 'auth-code' });
    exchangeCodeAsync.mockImplementation(async ({ code }) => ({ idToken: `token-for-${code}` }));
  });

  it('exchanges the authorization code for an ID token', async () => {
    expect(await provider.requestIdToken()).toEqual({ ok: true, value: 'token-for-auth-code' });
  });

  it('requests a code that redirects to the application id', async () => {
    await provider.requestIdToken();
    expect(getAuthUrlParameters()).toMatchObject({
      client_id: 'client-id',
      redirect_uri: 'app.rummage:/oauthredirect',
      response_type: 'code',
      scope: 'openid profile email',
    });
  });

  it('sends the PKCE verifier that matches the challenge', async () => {
    await provider.requestIdToken();
    const [{ extraParams }] = exchangeCodeAsync.mock.lastCall;
    const expectedChallenge = createHash('sha256').update(extraParams.code_verifier).digest('base64url');
    expect(getAuthUrlParameters().code_challenge).toBe(expectedChallenge);
  });

  it.each(['cancel', 'dismiss'])('reports the browser result "%s" as cancelled', async (type) => {
    openAuthSessionAsync.mockResolvedValue({ type });
    expect(await provider.requestIdToken()).toEqual({ ok: false, failure: 'cancelled' });
  });

  it.each([
    ['denied consent', { error: 'access_denied' }],
    ['a mismatched state', { code: 'auth-code', state: 'other-state' }],
    ['a redirect without a code', {}],
  ])('reports %s as refused', async (_description, parameters) => {
    mockRedirect(parameters);
    expect(await provider.requestIdToken()).toEqual({ ok: false, failure: 'refused' });
  });

  it('reports a rejected code as refused', async () => {
    exchangeCodeAsync.mockRejectedValue(new TokenError({ error: 'invalid_grant' }));
    expect(await provider.requestIdToken()).toEqual({ ok: false, failure: 'refused' });
  });

  it('reports a network error during the exchange as unavailable', async () => {
    exchangeCodeAsync.mockRejectedValue(new TypeError('Network request failed'));
    expect(await provider.requestIdToken()).toEqual({ ok: false, failure: 'unavailable' });
  });

  it('reports a browser that fails to open as unavailable', async () => {
    openAuthSessionAsync.mockRejectedValue(new Error('No matching browser activity found'));
    expect(await provider.requestIdToken()).toEqual({ ok: false, failure: 'unavailable' });
  });
});
