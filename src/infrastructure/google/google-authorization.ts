import { type AuthRequest, type DiscoveryDocument, Prompt } from 'expo-auth-session';
import { createFailure, createSuccess, type Result } from '@core/result';
import type { SignInFailure } from '@domain/account/auth-service';

export const GOOGLE_ENDPOINTS: DiscoveryDocument = {
  authorizationEndpoint: 'https://accounts.google.com/o/oauth2/v2/auth',
  tokenEndpoint: 'https://oauth2.googleapis.com/token',
};

export const SIGN_IN_REQUEST_OPTIONS = {
  scopes: ['openid', 'profile', 'email'],
  prompt: Prompt.SelectAccount,
};

/** Opens Google's consent page, and returns the value of `parameterName` in its redirect. */
export async function requestAuthorization(
  request: AuthRequest,
  parameterName: 'code' | 'id_token',
): Promise<Result<string, SignInFailure>> {
  try {
    const result = await request.promptAsync(GOOGLE_ENDPOINTS);
    if (result.type === 'error') return createFailure('refused');
    if (result.type !== 'success') return createFailure('cancelled');
    const value = result.params[parameterName];
    return value ? createSuccess(value) : createFailure('refused');
  } catch {
    // promptAsync throws when no browser is installed or the popup is blocked.
    return createFailure('unavailable');
  }
}
