import { expect, type Page } from '@playwright/test';
import { COLLECTION_NAMES } from '@infrastructure/sync/row-version';
import { getButton } from '../support/locators';

/** Returns the localStorage entries whose key contains `keyFragment`. */
export function readStoredEntries(page: Page, keyFragment: string): Promise<Record<string, string>> {
  return page.evaluate(
    (fragment) => Object.fromEntries(Object.entries(localStorage).filter(([key]) => key.includes(fragment))),
    keyFragment,
  );
}

/** Waits until the device has stored a cursor for every collection and has no unsent edit. */
export async function waitUntilSynced(page: Page): Promise<void> {
  await expect(async () => {
    const [state] = Object.values(await readStoredEntries(page, '/state'));
    expect(Object.keys(JSON.parse(state).cursors)).toHaveLength(COLLECTION_NAMES.length);
    expect(await readStoredEntries(page, '/journal/')).toEqual({});
  }).toPass();
}

/** Edits an item's quantity, starting from the Kitchen screen. */
export async function setItemQuantity(page: Page, name: string, quantity: number): Promise<void> {
  await getButton(page, new RegExp(`^${name}, `)).click();
  await page.getByRole('textbox', { name: 'Quantity' }).fill(String(quantity));
  await getButton(page, 'Save').click();
}
