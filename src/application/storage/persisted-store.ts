import type * as z from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { KeyValueStore } from '@domain/device/key-value-store';

/** The part of a store that screens subscribe to. */
export type ReadonlyStore<State> = Pick<StoreApi<State>, 'getState' | 'getInitialState' | 'subscribe'>;

export interface PersistedStore<Value> extends ReadonlyStore<Value | null> {
  /** Updates the state synchronously and resolves once it is stored. Null removes the stored value. */
  saveValue(value: Value | null): Promise<void>;
}

interface PersistedStoreOptions<Value> {
  storage: KeyValueStore;
  key: string;
  schema: z.ZodType<Value>;
  /** Called when the value cannot be read or written. The state in memory stays usable. */
  onError: (error: unknown) => void;
}

/** Loads one JSON value into a store, validating it against `schema`. */
export async function openPersistedStore<Value>({
  storage,
  key,
  schema,
  onError,
}: PersistedStoreOptions<Value>): Promise<PersistedStore<Value>> {
  const store = createStore<Value | null>(() => null);
  try {
    const storedText = await storage.getItem(key);
    if (storedText !== null) store.setState(schema.parse(JSON.parse(storedText)), true);
  } catch (error) {
    onError(error);
  }

  async function saveValue(value: Value | null): Promise<void> {
    store.setState(value, true);
    await (value === null ? storage.removeItem(key) : storage.setItem(key, JSON.stringify(value))).catch(
      onError,
    );
  }

  return { ...store, saveValue };
}
