import type { Locator, Page } from '@playwright/test';

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

/** Presses the last button named `name`, which is the one in the topmost sheet. */
export async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await getButton(page, name).last().click();
}
