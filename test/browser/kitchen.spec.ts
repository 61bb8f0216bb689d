import { expect } from '@playwright/test';
import { buildItem } from '@domain/household/__fixtures__/row-builders';
import { test } from '../support/browser-test';
import { readRows } from '../support/household-rows';

const TWO_EGGS = { inventory: [buildItem('egg', { quantity: 2 })] };

async function submitItemForm(page, name, quantity) {
  await page.getByRole('button', { name: 'Add', exact: true }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await page.getByRole('textbox', { name: 'Quantity' }).fill(quantity);
  await page.getByRole('button', { name: 'Add to kitchen' }).click();
}

test('a new account goes through Onboarding to an empty kitchen', async ({ page, openApp, user }) => {
  await openApp({ rows: { profile: [] } });
  await page.getByRole('button', { name: 'Increase household size' }).click();
  await page.getByRole('checkbox', { name: 'Vegan' }).click();
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByText('Your kitchen is empty — snap a photo or add an item.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Snap' })).toBeEnabled();
  await expect(page.getByRole('button', { name: 'Add', exact: true })).toBeEnabled();
  await expect
    .poll(() => readRows(user.uid, 'profile'))
    .toMatchObject([{ householdSize: 3, diets: ['vegan'] }]);
});

test('adding 4 eggs to 2 leaves one row of 6', async ({ page, openApp, user }) => {
  await openApp({ rows: TWO_EGGS });
  await page.getByRole('button', { name: 'Egg, 2 pcs' }).waitFor();
  await submitItemForm(page, 'eggs', '4');

  await expect(page.getByRole('button', { name: 'Egg, 6 pcs' })).toBeVisible();
  await expect.poll(() => readRows(user.uid, 'inventory')).toMatchObject([{ name: 'egg', quantity: 6 }]);
});

test('an invalid quantity is reported on its field', async ({ page, openApp }) => {
  await openApp();
  await submitItemForm(page, 'milk', '1/0');

  await expect(page.getByRole('alert')).toContainText('Enter a number');
  await expect(page.getByRole('textbox', { name: 'Quantity' })).toBeFocused();
});

test('a pasted list adds the valid lines and keeps the invalid one', async ({ page, openApp }) => {
  await openApp({ path: '/kitchen/add' });
  const quickAdd = page.getByRole('textbox', { name: 'Quick add' });
  await quickAdd.fill('2 lemons\n\nmilk 1,5 l\n20000 g flour');
  await quickAdd.press('Enter');

  await expect(quickAdd).toHaveValue('20000 g flour');
  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Discard' }).click();
  await expect(page.getByRole('button', { name: 'Lemon, 2 pcs' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Milk, 1.5 L' })).toBeVisible();
});

test('new food can replace a row that is past its best-before date', async ({ page, openApp }) => {
  await openApp({ rows: { inventory: [buildItem('egg', { quantity: 2, bestBefore: '2020-01-01' })] } });
  await page.getByText('Past best-before').waitFor();
  await submitItemForm(page, 'eggs', '6');
  await page.getByRole('button', { name: 'Replace the old one' }).click();

  await expect(page.getByRole('button', { name: 'Egg, 6 pcs', exact: true })).toBeVisible();
});

test('a swipe deletes a row and Undo restores it', async ({ page, openApp }) => {
  await openApp({ rows: TWO_EGGS });
  const row = page.getByRole('button', { name: 'Egg, 2 pcs' });
  await row.hover();
  const { y, height } = await row.boundingBox();
  await page.mouse.down();
  await page.mouse.move(30, y + height / 2, { steps: 20 });
  await page.mouse.up();

  await expect(page.getByText('Your kitchen is empty')).toBeVisible();
  await page.getByRole('button', { name: 'Undo' }).click();
  await expect(row).toBeVisible();
});

test('an offline edit reaches the database, and Snap is disabled meanwhile', async ({
  page,
  openApp,
  user,
  network,
}) => {
  await openApp({ rows: TWO_EGGS });
  await page.getByRole('button', { name: 'Egg, 2 pcs' }).click();
  await network.setOffline(true);
  await page.getByRole('textbox', { name: 'Quantity' }).fill('9');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('button', { name: 'Egg, 9 pcs' })).toBeVisible();
  await expect(page.getByText('Needs a connection')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Snap' })).toBeDisabled();

  await network.setOffline(false);
  await expect.poll(() => readRows(user.uid, 'inventory')).toMatchObject([{ quantity: 9 }]);
});

test("the browser's Back button asks before it discards typed text", async ({ page, openApp }) => {
  await openApp({ rows: TWO_EGGS });
  await page.getByRole('button', { name: 'Egg, 2 pcs' }).click();
  await page.getByRole('textbox', { name: 'Quantity' }).fill('9');
  await page.evaluate(() => history.back());
  await page.getByRole('button', { name: 'Discard' }).click();

  await expect(page.getByRole('button', { name: 'Egg, 2 pcs' })).toBeVisible();
  await expect(page).toHaveURL('/kitchen');
});

test.describe('quick add in Add item', () => {
  test.beforeEach(async ({ page, openApp }) => {
    await openApp({ path: '/kitchen/add' });
    await page.getByPlaceholder(/paste a list/).fill('tofu');
  });

  test('takes the details that were chosen below it', async ({ page, user }) => {
    await page.getByRole('textbox', { name: 'Quantity' }).fill('200');
    await page.getByRole('radio', { name: 'Pantry' }).click();
    await page.getByRole('button', { name: 'Add to kitchen' }).click();

    await expect
      .poll(() => readRows(user.uid, 'inventory'))
      .toMatchObject([{ quantity: 200, unit: 'g', location: 'pantry' }]);
  });

  test('offers Done after a line was added', async ({ page }) => {
    await page.keyboard.press('Enter');
    await page.getByRole('button', { name: 'Done' }).click();

    await expect(page.getByRole('heading', { name: 'Kitchen' })).toBeVisible();
  });
});
