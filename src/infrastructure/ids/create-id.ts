import { getRandomValues } from 'expo-crypto';
import { v4 as uuidV4 } from 'uuid';

const UUID_BYTE_COUNT = 16;

/** Browsers provide randomUUID only in a secure context, which a LAN address over HTTP is not. */
export function createId(): string {
  return uuidV4({ random: getRandomValues(new Uint8Array(UUID_BYTE_COUNT)) });
}
