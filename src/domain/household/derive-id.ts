import { v5 as uuidV5 } from 'uuid';

// Stored ids depend on this value, so it must never change.
const ID_NAMESPACE = '6f1c2f0e-8a53-4c7b-9d2e-5b7a41c9e3d8';

/** Returns the same UUID on every device for the same `parts`. */
export function deriveId(...parts: string[]): string {
  return uuidV5(JSON.stringify(parts), ID_NAMESPACE);
}
