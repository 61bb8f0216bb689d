import { readFileSync } from 'node:fs';
import { expect } from '@playwright/test';
import { buildItem } from '@domain/household/__fixtures__/row-builders';
import { adminAuth } from '../support/admin';
import { test } from '../support/browser-test';
import { readRows } from '../support/household-rows';

test.beforeEach(async ({ page, openApp }) => {
  await openApp({ rows: { inventory: [buildItem('kohlrabi')] } });
  await page.getByText('Kohlrabi').waitFor();
  await page.getByRole('button', { name: 'Settings' }).click();
});

async function addVeganDiet(page) {
  await page.getByRole('button', { name: /^Kitchen profile/ }).click();
  await page.getByRole('checkbox', { name: 'Vegan' }).check();
  await page.getByRole('button', { name: 'Save' }).click();
}

async function readStorageAfterSignOut(page) {
  await page.getByRole('button', { name: 'Sign in with Google' }).waitFor();
  return page.evaluate(() => JSON.stringify(localStorage));
}

test('a profile edit reaches the database', async ({ page, user }) => {
  await addVeganDiet(page);
  await expect.poll(() => readRows(user.uid, 'profile')).toMatchObject([{ diets: ['vegan'] }]);
});

test('the chosen appearance survives a restart', async ({ page }) => {
  await page.getByRole('radio', { name: 'Dark' }).click();
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Settings' })).toHaveCSS('color', 'rgb(237, 244, 236)');
});

test('the export holds the inventory', async ({ page }) => {
  const pendingDownload = page.waitForEvent('download');
  await page.getByRole('button', { name: /^Export my data/ }).click();

  const exported = JSON.parse(readFileSync(await (await pendingDownload).path(), 'utf8'));
  expect(exported).toMatchObject({ formatVersion: 1, inventory: [{ name: 'kohlrabi' }] });
});

test('signing out leaves nothing of the user on the device', async ({ page, user }) => {
  await page.getByRole('button', { name: /^Sign out/ }).click();
  expect(await readStorageAfterSignOut(page)).not.toMatch(new RegExp(`${user.uid}|kohlrabi`));
});

test('signing out with an unsent edit asks first', async ({ page, network }) => {
  await network.setOffline(true);
  await addVeganDiet(page);
  await page.getByRole('button', { name: /^Sign out/ }).click();
  await page.getByRole('button', { name: 'Stay signed in' }).click();

  await expect(page.getByText('1 change waiting to sync')).toBeVisible();
});

test('deleting the account removes it from the server and the device', async ({ page, user }) => {
  await page.getByRole('button', { name: /^Delete account/ }).click();
  await page.getByRole('button', { name: 'Delete everything' }).click();

  expect(await readStorageAfterSignOut(page)).not.toContain(user.uid);
  expect(await readRows(user.uid, 'inventory')).toEqual([]);
  await expect(adminAuth.getUser(user.uid)).rejects.toMatchObject({ code: 'auth/user-not-found' });
});
