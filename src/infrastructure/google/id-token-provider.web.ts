import { AuthRequest, ResponseType } from 'expo-auth-session';
import { randomUUID } from 'expo-crypto';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import type { IdTokenProvider } from '@domain/account/auth-service';
import type { GoogleSettings } from '@infrastructure/settings/settings';
import { requestAuthorization, SIGN_IN_REQUEST_OPTIONS } from './google-authorization';

/** Google's flow for browser apps: a popup whose redirect carries the ID token. */
export function createGoogleIdTokenProvider({ clientId }: GoogleSettings): IdTokenProvider {
  // The redirect loads this app in the popup, where this call passes the result to the opener.
  maybeCompleteAuthSession();

  return {
    requestIdToken() {
      const request = new AuthRequest({
        ...SIGN_IN_REQUEST_OPTIONS,
        clientId,
        redirectUri: window.location.origin,
        responseType: ResponseType.IdToken,
        usePKCE: false,
        extraParams: { nonce: randomUUID() },
      });
      return requestAuthorization(request, 'id_token');
    },
  };
}
