import type { Page } from '@playwright/test';
import type { HouseholdRows } from '@domain/household/collections';
import { createProfile, seedRows } from './household-rows';
import type { TestUser } from './test-user';

export interface OpenAppOptions {
  /** Stored before sign-in. A default profile is included; pass `profile: []` to reach Onboarding. */
  rows?: Partial<HouseholdRows>;
  /** The URL path to open after sign-in. */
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
  await page.waitForURL('/sign-in*');
  // The signed-in navigator starts from the current URL, which saves a second page load.
  if (path) await page.evaluate((url) => history.replaceState(null, '', url), path);
  await signInButton.click();
  await signInButton.waitFor({ state: 'detached' });
}
