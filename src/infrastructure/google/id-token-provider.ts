import { applicationId } from 'expo-application';
import { AuthRequest, exchangeCodeAsync, ResponseType, TokenError } from 'expo-auth-session';
import { createFailure, createSuccess } from '@core/result';
import type { IdTokenProvider } from '@domain/account/auth-service';
import type { GoogleSettings } from '@infrastructure/settings/settings';
import { GOOGLE_ENDPOINTS, requestAuthorization, SIGN_IN_REQUEST_OPTIONS } from './google-authorization';

/** Google's flow for installed apps: an authorization code with PKCE, exchanged without a client secret. */
export function createGoogleIdTokenProvider({ clientId }: GoogleSettings): IdTokenProvider {
  // app.config.ts registers the application id as a URL scheme.
  const redirectUri = `${applicationId}:/oauthredirect`;

  return {
    async requestIdToken() {
      const request = new AuthRequest({
        ...SIGN_IN_REQUEST_OPTIONS,
        clientId,
        redirectUri,
        responseType: ResponseType.Code,
        usePKCE: true,
      });
      const code = await requestAuthorization(request, 'code');
      if (!code.ok) return code;
      try {
        const { idToken } = await exchangeCodeAsync(
          {
            clientId,
            redirectUri,
            code: code.value,
            extraParams: { code_verifier: request.codeVerifier ?? '' },
          },
          GOOGLE_ENDPOINTS,
        );
        return idToken ? createSuccess(idToken) : createFailure('refused');
      } catch (error) {
        return createFailure(error instanceof TokenError ? 'refused' : 'unavailable');
      }
    },
  };
}
