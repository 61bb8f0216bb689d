import type * as z from 'zod';
import type { AppAdapters } from '@application/app-adapters';
import type { HouseholdStore } from '@application/household/household-store';
import type { PersistedStore } from '@application/storage/persisted-store';
import type { User } from '@domain/account/auth-service';
import type { HouseholdRepository } from '@domain/household/household-repository';

/** What each feature store of a signed-in user is built from. */
export interface SessionScope {
  user: User;
  adapters: AppAdapters;
  repository: HouseholdRepository;
  household: HouseholdStore;
  /** Opens a device-only value of this user. It survives a restart and is erased at sign-out. */
  openDraft: <Value>(key: string, schema: z.ZodType<Value>) => Promise<PersistedStore<Value>>;
}
