import type { Page } from '@playwright/test';
import type { HouseholdRows } from '@domain/household/collections';
import { createProfile, seedRows } from './household-rows';
import type { TestUser } from './test-user';

export interface OpenAppOptions {
  /** Stored before sign-in. A default profile is included; pass `profile: []` to reach Onboarding. */
  rows?: Partial<HouseholdRows>;
  /** The URL path to load after sign-in. */
  path?: string;
  camera?: 'device' | 'sample';
}

/** Seeds `user`'s rows, loads the dev entry and signs in through the Sign-in screen. */
export async function openApp(
  page: Page,
  user: TestUser,
  { rows, path, camera = 'device' }: OpenAppOptions = {},
): Promise<void> {
  await seedRows(user.uid, { profile: [createProfile()], ...rows });
  await page.goto(`/?${new URLSearchParams({ user: user.userName, camera })}`);

  const signInButton = page.getByRole('button', { name: /Google/ });
  await signInButton.click();
  await signInButton.waitFor({ state: 'detached' });
  if (path) await page.goto(path);
}
