import type { Unsubscribe } from '@core/unsubscribe';
import type { ExternalWriteListener } from '../sync-ports';

/** In a browser AsyncStorage is localStorage, which all tabs share. */
export function observeExternalWrites(listener: ExternalWriteListener): Unsubscribe {
  function handleStorageEvent({ key, newValue }: StorageEvent): void {
    if (key !== null && newValue !== null) listener(key, newValue);
  }
  window.addEventListener('storage', handleStorageEvent);
  return () => window.removeEventListener('storage', handleStorageEvent);
}
