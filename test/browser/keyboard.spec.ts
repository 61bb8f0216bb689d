import { expect } from '@playwright/test';
import range from 'lodash/range';
import { buildItem } from '@domain/household/__fixtures__/row-builders';
import { createDemoKitchen } from '../../dev/demo-kitchen/demo-kitchen';
import { test } from '../support/browser-test';
import { getButton } from '../support/locators';

const MAX_TAB_PRESS_COUNT = 60;

/** Presses Tab until `name` has the focus, and returns the names of the controls passed on the way. */
async function focusControl(page, name) {
  const passedNames = [];
  while (passedNames.length < MAX_TAB_PRESS_COUNT) {
    await page.keyboard.press('Tab');
    const focusedName = await page.evaluate(() => document.activeElement.getAttribute('aria-label'));
    if (focusedName === name) return passedNames;
    passedNames.push(focusedName);
  }
  throw new Error(`"${name}" was not focused within ${MAX_TAB_PRESS_COUNT} Tab presses`);
}

test('an item can be added with the keyboard alone', async ({ page, openApp }) => {
  await openApp();
  await page.getByText('Your kitchen is empty').waitFor();
  await focusControl(page, 'Add');
  await page.keyboard.press('Enter');
  await focusControl(page, 'Name');
  await page.keyboard.type('kohlrabi');
  await focusControl(page, 'Counter');
  await page.keyboard.press('Space');
  await focusControl(page, 'Add to kitchen');
  await page.keyboard.press('Enter');

  await expect(page.getByRole('heading', { name: 'Counter' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Kohlrabi' })).toBeVisible();
});

test('the focus skips the controls of an inactive tab', async ({ page, openApp }) => {
  await openApp({ rows: createDemoKitchen() });
  await page.getByRole('tab', { name: 'Saved' }).click();
  expect(await focusControl(page, 'My recipes')).not.toContain('Search your kitchen');
});

test('Escape closes a sheet and returns the focus', async ({ page, openApp }) => {
  await openApp({ path: '/settings' });
  const deleteButton = page.getByRole('button', { name: /^Delete account/ });
  await deleteButton.press('Enter');
  await page.getByRole('dialog').waitFor();
  await page.keyboard.press('Escape');

  await expect(deleteButton).toBeFocused();
});

test('Tab reaches the rows of a long list in order', async ({ page, openApp }) => {
  const names = range(10, 50).map((number) => `Food ${number}`);
  await openApp({ rows: { inventory: names.map((name) => buildItem(name, { quantity: null })) } });
  await page.getByRole('textbox', { name: 'Search your kitchen' }).focus();

  for (const name of names) {
    await getButton(page, name).waitFor({ state: 'attached' });
    await page.keyboard.press('Tab');
    await expect(getButton(page, name)).toBeFocused();
  }
});

test('Back returns the focus to the button that opened the screen', async ({ page, openApp }) => {
  await openApp();
  await getButton(page, 'Settings').press('Enter');
  await getButton(page, 'Back').press('Enter');

  await expect(getButton(page, 'Settings')).toBeFocused();
});
