import { maybeCompleteAuthSession } from 'expo-web-browser';
import { getAuthUrlParameters, mockRedirect } from './__fixtures__/auth-session';
import { createGoogleIdTokenProvider } from './id-token-provider.web';

jest.mock('expo-crypto', () => ({
  getRandomValues: (array) => array.fill(7),
  randomUUID: () => 'random-uuid',
}));
jest.mock('expo-web-browser', () => ({
  openAuthSessionAsync: jest.fn(),
  maybeCompleteAuthSession: jest.fn(),
}));

const settings = { clientId: 'client-id' };

describe('the web provider', () => {
  beforeEach(() => {
    window.location = { origin: 'https://rummage.example' };
    mockRedirect({ id_token: 'id-token' });
  });

  it('returns the ID token of the redirect', async () => {
    expect(await createGoogleIdTokenProvider(settings).requestIdToken()).toEqual({
      ok: true,
      value: 'id-token',
    });
  });

  it('requests an ID token with a nonce that redirects to the origin', async () => {
    await createGoogleIdTokenProvider(settings).requestIdToken();
    expect(getAuthUrlParameters()).toMatchObject({
      nonce: 'random-uuid',
      redirect_uri: 'https://rummage.example',
      response_type: 'id_token',
    });
  });

  it('completes a pending session when the app loads in the popup', () => {
    maybeCompleteAuthSession.mockClear();
    createGoogleIdTokenProvider(settings);
    expect(maybeCompleteAuthSession).toHaveBeenCalledTimes(1);
  });
});
