import { createSuccess } from '@core/result';
import type { IdTokenProvider } from '@domain/account/auth-service';

export const TEST_DISPLAY_NAME = 'Test Cook';

/** The Auth emulator accepts unsigned JSON claims in place of a Google ID token. */
export function createTestIdToken(userName: string): string {
  return JSON.stringify({
    sub: userName,
    name: TEST_DISPLAY_NAME,
    email: `${encodeURIComponent(userName)}@example.com`,
    email_verified: true,
  });
}

export function createTestIdTokenProvider(userName: string): IdTokenProvider {
  return { requestIdToken: async () => createSuccess(createTestIdToken(userName)) };
}
