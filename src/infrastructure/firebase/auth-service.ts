import { FirebaseError } from 'firebase/app';
import {
  type Auth,
  AuthErrorCodes,
  type User as FirebaseUser,
  GoogleAuthProvider,
  onAuthStateChanged,
  signInWithCredential,
  signOut,
} from 'firebase/auth';
import isEqual from 'lodash/isEqual';
import * as z from 'zod';
import { createFailure, createSuccess } from '@core/result';
import type { Unsubscribe } from '@core/unsubscribe';
import type { AuthService, IdTokenProvider, SignInFailure, User } from '@domain/account/auth-service';
import { callFunction } from './call-function';
import type { FirebaseClient } from './firebase-client';
import { readCachedUser, writeCachedUser } from './user-cache';

function toUser({ uid, email, displayName }: FirebaseUser): User {
  return { id: uid, email, displayName };
}

function toSignInFailure(error: unknown): SignInFailure {
  const isNetworkError =
    error instanceof FirebaseError && error.code === AuthErrorCodes.NETWORK_REQUEST_FAILED;
  return isNetworkError ? 'unavailable' : 'refused';
}

/**
 * The SDK reloads a persisted user from the server before its first onAuthStateChanged call, which takes
 * up to 60 s when the server never responds. The cached user is reported until then.
 */
function observeUser(auth: Auth, listener: (user: User | null) => void): Unsubscribe {
  let shouldReportCachedUser = true;
  let reportedUser: User | null | undefined;

  function reportUser(user: User | null): void {
    if (isEqual(user, reportedUser)) return;
    reportedUser = user;
    listener(user);
  }

  void readCachedUser().then((cachedUser) => {
    if (shouldReportCachedUser && cachedUser !== null) reportUser(cachedUser);
  });
  const unsubscribe = onAuthStateChanged(auth, (firebaseUser) => {
    shouldReportCachedUser = false;
    const user = firebaseUser && toUser(firebaseUser);
    void writeCachedUser(user);
    reportUser(user);
  });

  return () => {
    shouldReportCachedUser = false;
    unsubscribe();
  };
}

export function createAuthService(
  { auth, functions }: FirebaseClient,
  idTokenProvider: IdTokenProvider,
): AuthService {
  return {
    observeUser: (listener) => observeUser(auth, listener),

    async signIn() {
      const idToken = await idTokenProvider.requestIdToken();
      if (!idToken.ok) return idToken;
      try {
        await signInWithCredential(auth, GoogleAuthProvider.credential(idToken.value));
        return createSuccess(undefined);
      } catch (error) {
        return createFailure(toSignInFailure(error));
      }
    },

    signOut: () => signOut(auth),

    async deleteAccount() {
      const result = await callFunction(functions, {
        name: 'deleteAccount',
        request: {},
        responseSchema: z.object({}),
      });
      return result.ok ? createSuccess(undefined) : result;
    },
  };
}
