import { createStore } from 'zustand/vanilla';
import type { AppAdapters } from '@application/app-adapters';
import type { ReadonlyStore } from '@application/storage/persisted-store';
import type { RequestFailure } from '@core/request-failure';
import type { Result } from '@core/result';
import type { User } from '@domain/account/auth-service';
import { openSession, type Session } from './session';

export type AccountState =
  | { status: 'starting' | 'signed-out' }
  | { status: 'opening' | 'open-failed'; user: User }
  | { status: 'signed-in'; user: User; session: Session };

export interface AccountStore extends ReadonlyStore<AccountState> {
  retryOpen(): void;
  /** Erases this user's data from the device, unsent edits included, and signs out. */
  signOut(): Promise<void>;
  deleteAccount(): Promise<Result<void, RequestFailure>>;
}

/** Keeps one Session open for whoever is signed in. */
export function createAccountStore(adapters: AppAdapters): AccountStore {
  const store = createStore<AccountState>(() => ({ status: 'starting' }));

  async function openUserSession(user: User): Promise<void> {
    const openingState: AccountState = { status: 'opening', user };
    store.setState(openingState, true);
    const session = await openSession(user, adapters).catch((error: unknown) => {
      console.error('openSession failed', error);
      return null;
    });

    const hasUserChanged = store.getState() !== openingState;
    if (hasUserChanged) await Promise.all([session?.timers.cancelAlarms(), session?.repository.close()]);
    else
      store.setState(
        session ? { status: 'signed-in', user, session } : { status: 'open-failed', user },
        true,
      );
  }

  function handleUserChange(user: User | null): void {
    const state = store.getState();
    if ('user' in state && state.user.id === user?.id) return;
    // An expired login keeps the device data, so unsent edits are sent after the next sign-in.
    if (state.status === 'signed-in') void state.session.repository.close();

    if (user) void openUserSession(user);
    else store.setState({ status: 'signed-out' }, true);
  }

  function retryOpen(): void {
    const state = store.getState();
    if (state.status === 'open-failed') void openUserSession(state.user);
  }

  async function signOutSession(state: AccountState): Promise<void> {
    store.setState({ status: 'starting' }, true);
    try {
      if (state.status === 'signed-in') await state.session.repository.eraseDeviceData();
    } finally {
      await adapters.auth.signOut();
      store.setState({ status: 'signed-out' }, true);
    }
  }

  async function deleteAccount(): Promise<Result<void, RequestFailure>> {
    // Read first: deleting the auth user can end the session before the request returns.
    const state = store.getState();
    const result = await adapters.auth.deleteAccount();
    if (result.ok) await signOutSession(state);
    return result;
  }

  // An alarm names the user's recipe, so none may outlive the session.
  store.subscribe((_state, previousState) => {
    if (previousState.status === 'signed-in') void previousState.session.timers.cancelAlarms();
  });

  adapters.auth.observeUser(handleUserChange);
  return { ...store, retryOpen, signOut: () => signOutSession(store.getState()), deleteAccount };
}
