import { expect, type Page } from '@playwright/test';
import { FieldValue } from 'firebase-admin/firestore';
import { buildItem } from '@domain/household/__fixtures__/row-builders';
import { SAMPLE_ROWS } from '@infrastructure/sync/__fixtures__/sample-rows';
import { adminFirestore } from '../support/admin';
import { test } from '../support/browser-test';
import { readRows } from '../support/household-rows';
import { getButton } from '../support/locators';
import { openStubbedReview } from '../support/scan-steps';
import { readStoredEntries, setItemQuantity, waitUntilSynced } from './sync-steps';

const ROWS = {
  inventory: ['butter', 'egg'].map((name) => buildItem(name, { id: name, quantity: 1 })),
  recipes: [SAMPLE_ROWS.recipes],
  favorites: [SAMPLE_ROWS.favorites],
  plan: [SAMPLE_ROWS.plan],
};

/** Simulates a kill: of the storage writes from the next commit on, only `writeCount` take effect. */
function discardWritesAfter(page: Page, writeCount: number): Promise<void> {
  return page.evaluate((initialCount) => {
    let remainingCount = Infinity;
    for (const methodName of ['setItem', 'removeItem']) {
      const originalMethod = Storage.prototype[methodName];
      Storage.prototype[methodName] = function (key: string, value?: string) {
        if (remainingCount === Infinity && key.includes('/journal/')) remainingCount = initialCount;
        if (remainingCount > 0) originalMethod.call(this, key, value);
        remainingCount -= 1;
      };
    }
  }, writeCount);
}

function fillStorageQuota(page: Page): Promise<void> {
  return page.evaluate(() => {
    for (let length = 2 ** 23; length >= 1; length /= 2) {
      try {
        localStorage.setItem(`filler-${length}`, 'x'.repeat(length));
      } catch {
        // The next, shorter value may still fit.
      }
    }
  });
}

test.beforeEach(async ({ page, openApp }) => {
  await openApp({ rows: ROWS });
  await waitUntilSynced(page);
});

for (const { writeCount, isApplied } of [
  { writeCount: 0, isApplied: false },
  { writeCount: 1, isApplied: true },
]) {
  test.describe(`a kill after ${writeCount} storage writes applies ${isApplied ? 'all' : 'none'} of`, () => {
    test("a scan's merge", async ({ page, network, user }) => {
      await openStubbedReview(page);
      await network.setEmulatorState('refusing');
      await discardWritesAfter(page, writeCount);
      await getButton(page, /^Add to kitchen/).click();
      await getButton(page, 'Undo').waitFor();

      await page.goto('/kitchen');
      await network.setEmulatorState('reachable');
      await waitUntilSynced(page);

      const items = (await readRows(user.uid, 'inventory')).map(
        (item) => `${item.normalizedName} ${item.quantity}`,
      );
      expect(items.sort()).toEqual(isApplied ? ['butter 2', 'egg 1', 'milk 1'] : ['butter 1', 'egg 1']);
    });

    test("a recipe's deletion", async ({ page, network, user }) => {
      await network.setEmulatorState('refusing');
      await page.goto(`/recipes/${SAMPLE_ROWS.recipes.id}`);
      await discardWritesAfter(page, writeCount);
      await getButton(page, 'Delete recipe').click();
      await getButton(page, 'Undo').waitFor();

      await page.goto('/kitchen');
      await network.setEmulatorState('reachable');
      await waitUntilSynced(page);

      expect(await readRows(user.uid, 'recipes')).toMatchObject([{ deleted: isApplied }]);
      expect(await readRows(user.uid, 'favorites')).toMatchObject([{ deleted: isApplied }]);
      expect(await readRows(user.uid, 'plan')).toMatchObject([{ note: isApplied ? 'Omelet' : null }]);
    });
  });
}

test('a cold start offline opens a kitchen that can be edited', async ({ page, network }) => {
  // setOffline would also block loading the page.
  await page.addInitScript(() => Object.defineProperty(navigator, 'onLine', { value: false }));
  await network.setEmulatorState('refusing');
  await page.reload();
  await setItemQuantity(page, 'Egg', 9);

  await expect(getButton(page, 'Egg, 9 pcs')).toBeVisible();
  await expect(page.getByText('Needs a connection')).toBeVisible();
});

test('a refused write is reported and does not block the next one', async ({ page, user, network }) => {
  await network.setOffline(true);
  // The rules cannot order an edit against a stored row that lacks updatedAt.
  await adminFirestore.doc(`users/${user.uid}/inventory/butter`).update({ updatedAt: FieldValue.delete() });
  await setItemQuantity(page, 'Butter', 9);
  await setItemQuantity(page, 'Egg', 9);
  await network.setOffline(false);

  await expect(page.getByText("The server didn't accept a change to “butter”")).toBeVisible();
  await expect.poll(() => readRows(user.uid, 'inventory')).toMatchObject([{ quantity: 1 }, { quantity: 9 }]);
});

test('full storage is reported, and the edit can be saved once there is space', async ({ page }) => {
  await fillStorageQuota(page);
  await setItemQuantity(page, 'Egg', 9);
  await expect(page.getByText("Not saved. This device's storage is full").first()).toBeVisible();

  const fillerKeys = Object.keys(await readStoredEntries(page, 'filler-'));
  await page.evaluate((keys) => keys.forEach((key) => localStorage.removeItem(key)), fillerKeys);
  await getButton(page, 'Save').click();

  await expect(getButton(page, 'Egg, 9 pcs')).toBeVisible();
  await expect(getButton(page, 'Butter, 1 pc')).toBeVisible();
});

test('a corrupt stored row is reported and fetched again', async ({ page, network }) => {
  const [eggKey] = Object.keys(await readStoredEntries(page, '/row/inventory/egg'));
  await page.addInitScript((key) => localStorage.setItem(key, '{"updatedAt":'), eggKey);
  await network.setEmulatorState('refusing');
  await page.reload();

  await expect(page.getByText('An entry in your kitchen was damaged')).toBeVisible();
  await getButton(page, 'Done').click();
  await expect(getButton(page, 'Butter, 1 pc')).toBeVisible();

  await network.setEmulatorState('reachable');
  await expect(getButton(page, 'Egg, 1 pc')).toBeVisible();
});

test('an error in one screen offers a way back', async ({ page }) => {
  // Settings formats the household size while it renders. A non-function makes that call throw.
  const toLocaleString = await page.evaluateHandle(() => Number.prototype.toLocaleString);
  await page.evaluate(() => void Object.assign(Number.prototype, { toLocaleString: null }));
  await getButton(page, 'Settings').click();
  await expect(page.getByRole('heading', { name: 'Something went wrong here' })).toBeVisible();

  await page.evaluate(
    (method) => void Object.assign(Number.prototype, { toLocaleString: method }),
    toLocaleString,
  );
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Egg, 1 pc')).toBeVisible();
});

test('two tabs keep the offline edits of both', async ({ page, context, user, network }) => {
  const secondTab = await context.newPage();
  await secondTab.goto('/kitchen');
  await getButton(secondTab, 'Egg, 1 pc').waitFor();
  await network.setOffline(true);
  await setItemQuantity(page, 'Butter', 5);
  await setItemQuantity(secondTab, 'Egg', 9);
  await expect(getButton(secondTab, 'Butter, 5 pcs')).toBeVisible();
  await expect(getButton(page, 'Egg, 9 pcs')).toBeVisible();

  await secondTab.close();
  await network.setOffline(false);

  await expect.poll(() => readRows(user.uid, 'inventory')).toMatchObject([{ quantity: 5 }, { quantity: 9 }]);
});

// Needs an export, because the development server does not split its bundle.
test('an edit is sent after the Firestore script has failed to download', async ({ page, user }) => {
  const scriptPattern = /open-firestore-remote/;
  await page.route(scriptPattern, (route) => route.abort());
  await Promise.all([
    page.waitForEvent('requestfailed', (request) => scriptPattern.test(request.url())),
    page.reload(),
  ]);
  await setItemQuantity(page, 'Egg', 7);

  await page.unroute(scriptPattern);
  await waitUntilSynced(page);

  expect(await readRows(user.uid, 'inventory')).toContainEqual(
    expect.objectContaining({ id: 'egg', quantity: 7 }),
  );
});
