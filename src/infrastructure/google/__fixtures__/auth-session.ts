import { openAuthSessionAsync } from 'expo-web-browser';

const openSessionMock = jest.mocked(openAuthSessionAsync);

/** Makes the browser session end in a redirect that carries `parameters` and the request's state. */
export function mockRedirect(parameters: Record<string, string>): void {
  openSessionMock.mockImplementation(async (authUrl, redirectUri) => {
    const state = new URL(authUrl).searchParams.get('state') ?? '';
    return { type: 'success', url: `${redirectUri}?${new URLSearchParams({ state, ...parameters })}` };
  });
}

export function getAuthUrlParameters(): Record<string, string> {
  const authUrl = openSessionMock.mock.lastCall?.[0];
  if (!authUrl) throw new Error('openAuthSessionAsync was not called.');
  return Object.fromEntries(new URL(authUrl).searchParams);
}
