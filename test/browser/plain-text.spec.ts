import { readFileSync } from 'node:fs';
import { expect } from '@playwright/test';
import { test } from '../support/browser-test';
import { readRows } from '../support/household-rows';
import { pressButton } from '../support/locators';

const NAMES = ['<b>bold</b>', '"Nana\'s" mix', '🥑🌮', 'حمص بالطحينة', 'a/b\\c', 'constructor', '__proto__'];
const TITLE = '<img src=x onerror=alert(1)> "שלום" 🍲';

test.use({ permissions: ['clipboard-read', 'clipboard-write'], viewport: { width: 390, height: 1600 } });

async function enterNames(page, fieldLabel) {
  await page.getByRole('textbox', { name: fieldLabel }).fill(NAMES.join('\n'));
  await page.keyboard.press('Enter');
}

async function expectVisibleTexts(page, texts) {
  for (const text of texts) await expect(page.getByText(text).filter({ visible: true }).last()).toBeVisible();
}

const listSortedNames = (rows) => rows.map((row) => row.name).sort();

test('unusual item names stay text in Kitchen, the database and the export', async ({
  page,
  openApp,
  user,
}) => {
  await openApp({ path: '/kitchen/add' });
  await enterNames(page, 'Quick add');
  await pressButton(page, 'Close');
  await expectVisibleTexts(page, NAMES);
  await expect
    .poll(async () => listSortedNames(await readRows(user.uid, 'inventory')))
    .toEqual(NAMES.toSorted());

  await pressButton(page, 'Settings');
  const pendingDownload = page.waitForEvent('download');
  await pressButton(page, /^Export my data/);
  const exported = JSON.parse(readFileSync(await (await pendingDownload).path(), 'utf8'));
  expect(listSortedNames(exported.inventory)).toEqual(NAMES.toSorted());
});

test('an unusual recipe stays text in its page, the plan, the list and shared text', async ({
  page,
  openApp,
}) => {
  await openApp({ path: '/recipes/new' });
  await page.getByRole('textbox', { name: 'Title' }).fill(TITLE);
  await enterNames(page, 'Add an ingredient');
  await page.getByRole('textbox', { name: 'Add a step' }).fill('<script>alert(1)</script>');
  await pressButton(page, 'Save recipe');
  await pressButton(page, /^Add missing to shopping list/);
  await expectVisibleTexts(page, [TITLE, '<script>alert(1)</script>', ...NAMES]);

  await pressButton(page, 'Back');
  await page.getByRole('tab', { name: 'Plan' }).click();
  await pressButton(page, /Nothing planned$/);
  await page.getByRole('dialog').getByText(TITLE).click();
  await expect(page.getByRole('button', { name: `: ${TITLE}` })).toBeVisible();

  await page.getByRole('tab', { name: 'Shopping' }).click();
  await expectVisibleTexts(page, NAMES);
  await pressButton(page, 'Share list');
  await page.getByText('List copied').waitFor();
  const sharedText = await page.evaluate(() => navigator.clipboard.readText());
  for (const name of NAMES) expect(sharedText.toLowerCase()).toContain(name.toLowerCase());
});
