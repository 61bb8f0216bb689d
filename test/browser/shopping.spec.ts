import { expect, type Locator } from '@playwright/test';
import {
  buildIngredient,
  buildItem,
  buildRecipe,
  buildRows,
} from '@domain/household/__fixtures__/row-builders';
import { addLine, addRecipe, checkAllItems } from '@domain/shopping/__fixtures__/shopping-actions';
import { test } from '../support/browser-test';
import { createProfile, readRows } from '../support/household-rows';
import { getButton } from '../support/locators';

const FRUIT_NAMES = ['apple', 'banana', 'lemon'];

const baseRows = buildRows({ profile: [createProfile()] });
const fruitRows = FRUIT_NAMES.reduce((rows, name) => addLine(rows, name, 2, 'pcs'), baseRows);
const pancakes = buildRecipe('Pancakes', [buildIngredient('milk', 200, 'ml')]);
const milkRows = addRecipe({ ...baseRows, recipes: [pancakes] }, pancakes);

async function getCenter(locator: Locator) {
  await locator.hover();
  const { x, y, width, height } = (await locator.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

test('a typed amount is added to the existing row of its food', async ({ page, openApp }) => {
  await openApp({ rows: milkRows, path: '/shopping' });
  await expect(getButton(page, /^Edit Milk/)).toBeVisible();

  await page.getByRole('textbox', { name: 'Add an item' }).fill('milk 0,5 l');
  await page.keyboard.press('Enter');

  await expect(getButton(page, /^Edit Milk/)).toHaveAccessibleName('Edit Milk, Pancakes, 700 ml');
});

test('rapid taps check the rows at their original positions', async ({ page, openApp, user }) => {
  await openApp({ rows: addLine(fruitRows, 'rice'), path: '/shopping' });
  const centers = [];
  for (const name of FRUIT_NAMES) centers.push(await getCenter(page.getByRole('checkbox', { name })));

  for (const { x, y } of centers) await page.mouse.click(x, y);

  await expect
    .poll(async () =>
      (await readRows(user.uid, 'shopping'))
        .filter((row) => row.checked)
        .map((row) => row.name)
        .sort(),
    )
    .toEqual(FRUIT_NAMES);
  await expect(getButton(page, 'Move checked to kitchen, 3')).toBeVisible();
});

test('a checked row merges into the existing kitchen row', async ({ page, openApp, user }) => {
  const inventory = [buildItem('lemon', { quantity: 1, location: 'pantry' })];
  await openApp({ rows: { ...fruitRows, inventory }, path: '/shopping' });

  await page.getByRole('checkbox', { name: 'Lemon' }).click();
  await getButton(page, 'Move to kitchen: Lemon').click();

  await expect
    .poll(() => readRows(user.uid, 'inventory'))
    .toMatchObject([{ name: 'lemon', quantity: 3, location: 'pantry' }]);
});

test('one Undo reverts moving all checked rows to the kitchen', async ({ page, openApp }) => {
  await openApp({ rows: checkAllItems(fruitRows), path: '/shopping' });
  await getButton(page, 'Move checked to kitchen, 3').click();
  await expect(page.getByText('Your shopping list is empty')).toBeVisible();

  await getButton(page, 'Undo').click();

  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(3);
  await page.getByRole('tab', { name: 'Kitchen' }).click();
  await expect(page.getByText('Your kitchen is empty')).toBeVisible();
});

test('Clear checked keeps the unchecked rows', async ({ page, openApp }) => {
  await openApp({ rows: addLine(checkAllItems(fruitRows), 'rice'), path: '/shopping' });

  await getButton(page, 'Clear checked').click();

  await expect(getButton(page, /^Edit /)).toHaveText(['Rice']);
});

test('a swipe deletes the row', async ({ page, openApp }) => {
  await openApp({ rows: fruitRows, path: '/shopping' });
  const { x, y } = await getCenter(getButton(page, /^Edit Banana/));

  await page.mouse.down();
  await page.mouse.move(x - 170, y, { steps: 10 });
  await page.mouse.up();

  await expect(getButton(page, /^Edit /)).toHaveText([/Apple/, /Lemon/]);
});

test("an edited amount replaces the row's total", async ({ page, openApp }) => {
  await openApp({ rows: milkRows, path: '/shopping' });
  await getButton(page, /^Edit Milk/).click();

  await page.getByRole('textbox', { name: 'Quantity' }).fill('1/2');
  await page.getByRole('radio', { name: 'L', exact: true }).click();
  await getButton(page, 'Save').click();

  await expect(getButton(page, 'Edit Milk, Pancakes, 0.5 L')).toBeVisible();
});

test("a row's sheet opens the recipe that needs it", async ({ page, openApp }) => {
  await openApp({ rows: milkRows, path: '/shopping' });
  await getButton(page, /^Edit Milk/).click();

  await getButton(page, 'Pancakes, 200 ml').click();

  await expect(page).toHaveURL(`/recipes/${pancakes.id}`);
});

test('sharing copies the unchecked rows as text', async ({ page, context, openApp }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await openApp({ rows: addRecipe(checkAllItems(fruitRows), pancakes), path: '/shopping' });

  await getButton(page, 'Share list').click();

  await expect(page.getByText('List copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe('Dairy and eggs:\n- Milk 200 ml');
});
