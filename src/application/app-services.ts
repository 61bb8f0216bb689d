import * as z from 'zod';
import { createStore } from 'zustand/vanilla';
import type { AppAdapters } from './app-adapters';
import { createAccountStore, type AccountStore } from './session/account-store';
import { openPersistedStore, type PersistedStore, type ReadonlyStore } from './storage/persisted-store';

const colorSchemeSchema = z.enum(['light', 'dark']);
export type ColorScheme = z.infer<typeof colorSchemeSchema>;

/** The state that exists whether or not a user is signed in. */
export interface AppServices {
  adapters: AppAdapters;
  account: AccountStore;
  /** Null follows the system. */
  appearance: PersistedStore<ColorScheme>;
  /** True once the user has opened the system's setting for exact alarms. */
  hasOpenedAlarmSettings: PersistedStore<boolean>;
  isOnline: ReadonlyStore<boolean>;
}

export async function startAppServices(adapters: AppAdapters): Promise<AppServices> {
  const isOnline = createStore<boolean>(() => true);
  adapters.connectivity.observeOnline((value) => isOnline.setState(value, true));
  adapters.photoFiles.deleteLeftovers();

  function openPreference<Value>(name: string, schema: z.ZodType<Value>): Promise<PersistedStore<Value>> {
    return openPersistedStore({
      storage: adapters.preferences,
      key: `rummage.${name}`,
      schema,
      onError: (error) => console.warn(`Cannot access the preference "${name}"`, error),
    });
  }

  const account = createAccountStore(adapters);
  const [appearance, hasOpenedAlarmSettings] = await Promise.all([
    openPreference('appearance', colorSchemeSchema),
    openPreference('has-opened-alarm-settings', z.boolean()),
  ]);
  return { adapters, isOnline, account, appearance, hasOpenedAlarmSettings };
}
