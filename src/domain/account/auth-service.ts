import type { RequestFailure } from '@core/request-failure';
import type { Result } from '@core/result';
import type { Unsubscribe } from '@core/unsubscribe';

export interface User {
  id: string;
  email: string | null;
  displayName: string | null;
}

export type SignInFailure = 'cancelled' | 'refused' | 'unavailable';

/** Obtains a Google ID token, which the AuthService exchanges for a Firebase session. */
export interface IdTokenProvider {
  requestIdToken(): Promise<Result<string, SignInFailure>>;
}

export interface AuthService {
  /** Calls `listener` once the persisted login has been read, and on every later change. */
  observeUser(listener: (user: User | null) => void): Unsubscribe;
  signIn(): Promise<Result<void, SignInFailure>>;
  signOut(): Promise<void>;
  deleteAccount(): Promise<Result<void, RequestFailure>>;
}
