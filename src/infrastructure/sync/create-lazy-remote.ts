import type { Unsubscribe } from '@core/unsubscribe';
import type { RemoteStore } from './sync-ports';

/**
 * Calls `loadRemote` at the first request. A failed load fails that request like an unreachable server, and
 * the next request loads again.
 */
export function createLazyRemote(loadRemote: () => Promise<RemoteStore>): RemoteStore {
  let pendingRemote: Promise<RemoteStore> | null = null;
  let loadedRemote: RemoteStore | null = null;
  let isNetworkEnabled = true;

  function getRemote(): Promise<RemoteStore> {
    pendingRemote ??= loadRemote().then(
      (remote) => {
        loadedRemote = remote;
        remote.setNetworkEnabled(isNetworkEnabled);
        return remote;
      },
      (error: unknown) => {
        pendingRemote = null;
        throw error;
      },
    );
    return pendingRemote;
  }

  function subscribeAfterLoad(
    subscribe: (remote: RemoteStore) => Unsubscribe,
    onError: () => void,
  ): Unsubscribe {
    let isSubscribed = true;
    let unsubscribe: Unsubscribe | undefined;
    getRemote().then(
      (remote) => {
        if (isSubscribed) unsubscribe = subscribe(remote);
      },
      () => {
        if (isSubscribed) onError();
      },
    );
    return () => {
      isSubscribed = false;
      unsubscribe?.();
    };
  }

  return {
    observeCollection: (collection, cursor, observer) =>
      subscribeAfterLoad(
        (remote) => remote.observeCollection(collection, cursor, observer),
        observer.onError,
      ),
    observeScanUsage: (observer) =>
      subscribeAfterLoad((remote) => remote.observeScanUsage(observer), observer.onError),
    fetchChanges: async (collection, cursor) => (await getRemote()).fetchChanges(collection, cursor),
    fetchRow: async (reference) => (await getRemote()).fetchRow(reference),
    fetchServerTime: async () => (await getRemote()).fetchServerTime(),
    writeRow: async (write) => (await getRemote()).writeRow(write),
    setNetworkEnabled: (isEnabled) => {
      isNetworkEnabled = isEnabled;
      loadedRemote?.setNetworkEnabled(isEnabled);
    },
  };
}
