import { expect } from '@playwright/test';
import { buildIngredient, buildItem, buildRecipe } from '@domain/household/__fixtures__/row-builders';
import { test } from '../support/browser-test';
import { readRows } from '../support/household-rows';
import { getButton } from '../support/locators';

const ROWS = {
  recipes: [
    buildRecipe('Fudge', [buildIngredient('chocolate', 50, 'g'), buildIngredient('honey', 2, 'tbsp')], {
      steps: ['Melt everything.', 'Chill for 20 minutes.'],
    }),
  ],
  inventory: [
    buildItem('dark chocolate', { id: 'chocolate', quantity: 200, unit: 'g' }),
    buildItem('honey', { id: 'honey', quantity: 1, unit: 'pack' }),
  ],
};

async function readQuantitiesById(uid: string) {
  const rows = await readRows(uid, 'inventory');
  return Object.fromEntries(rows.filter((row) => !row.deleted).map((row) => [row.id, row.quantity]));
}

test.beforeEach(({ openApp }) => openApp({ rows: ROWS, path: '/recipes/fudge/cook' }));

test('cooking deducts only the comparable amounts by default', async ({ page, user }) => {
  await getButton(page, 'I cooked this').click();
  await getButton(page, /^Update kitchen/).click();
  await expect.poll(() => readQuantitiesById(user.uid)).toEqual({ chocolate: 150, honey: 1 });
});

test('Undo reverts adjusted deductions', async ({ page, user }) => {
  await getButton(page, 'I cooked this').click();
  await page.getByLabel('Amount used: Dark chocolate').fill('80');
  await getButton(page, 'Used it up: Honey').click();
  await getButton(page, /^Update kitchen/).click();
  await expect.poll(() => readQuantitiesById(user.uid)).toEqual({ chocolate: 120 });
  await getButton(page, 'Undo').click();
  await expect.poll(() => readQuantitiesById(user.uid)).toEqual({ chocolate: 200, honey: 1 });
});

test('closing the sheet with an adjusted amount asks first', async ({ page }) => {
  await getButton(page, 'I cooked this').click();
  await page.getByLabel('Amount used: Dark chocolate').fill('80');
  await getButton(page, 'Close').click();
  await expect(page.getByRole('dialog', { name: 'Discard your changes?' })).toBeVisible();
});

test('checked steps and timers survive a restart', async ({ page }) => {
  await page.getByRole('checkbox', { name: 'Step 1' }).click();
  await getButton(page, /^Start 20:00 timer/).click();
  await page.reload();
  await expect(page.getByRole('checkbox', { name: 'Step 1' })).toBeChecked();
  await expect(page.getByRole('timer')).toHaveText(/^1\d:\d\d$/);
});

test('a finished timer shows a dialog on another screen', async ({ page }) => {
  await getButton(page, /^Start 20:00 timer/).click();
  await getButton(page, 'Back').click();
  await expect(page).toHaveURL(/kitchen/);
  await page.clock.setSystemTime(Date.now() + 21 * 60_000);
  await expect(page.getByRole('dialog', { name: "Time's up" })).toContainText('Fudge, step 2: 20 minutes');
});
