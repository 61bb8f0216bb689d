import noop from 'lodash/noop';
import type { Unsubscribe } from '@core/unsubscribe';
import type { ExternalWriteListener } from '../sync-ports';

/** A phone runs one instance of the app, so nothing else writes to its storage. */
export function observeExternalWrites(_listener: ExternalWriteListener): Unsubscribe {
  return noop;
}
