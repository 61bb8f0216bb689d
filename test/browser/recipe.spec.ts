import { expect, type Locator, type Page } from '@playwright/test';
import sortBy from 'lodash/sortBy';
import { toLocalDate } from '@domain/calendar/local-date';
import { buildIngredient, buildItem, buildRecipe } from '@domain/household/__fixtures__/row-builders';
import { derivePlanEntryId } from '@domain/plan/edit-plan';
import { test } from '../support/browser-test';
import { createProfile, readRows } from '../support/household-rows';

const pancakes = buildRecipe('Pancakes', [
  buildIngredient('egg', 2, 'pcs'),
  buildIngredient('milk', 200, 'ml'),
  buildIngredient('flour', 100, 'g'),
]);
const rows = { recipes: [pancakes], inventory: [buildItem('egg', { quantity: 6 })] };
const path = `/recipes/${pancakes.id}`;

const position = { date: toLocalDate(new Date()), slot: 'dinner' } as const;
const planEntry = {
  ...position,
  id: derivePlanEntryId(position),
  recipeId: pancakes.id,
  title: pancakes.title,
  note: null,
};

function getIngredientRows(page: Page, groupName: string): Locator {
  return page.getByRole('region', { name: groupName }).getByRole('group');
}

test('shows the coverage and marks what is missing', async ({ page, openApp }) => {
  await openApp({ rows, path });

  await expect(page.getByText('You have 1 of 3')).toBeVisible();
  await expect(getIngredientRows(page, 'Missing')).toContainText(['Milk', 'Flour']);
  await expect(getIngredientRows(page, 'Have')).toContainText(['Egg']);
});

test('adds the missing ingredients to the shopping list once, linked to the recipe', async ({
  page,
  openApp,
  user,
}) => {
  await openApp({ rows, path });
  await page.getByRole('button', { name: 'Add missing to shopping list' }).dblclick();
  await page.getByRole('button', { name: 'View list' }).click();

  await expect(page.getByRole('checkbox', { name: /Milk|Flour/ })).toHaveCount(2);
  await expect
    .poll(async () => sortBy(await readRows(user.uid, 'shopping'), 'name'))
    .toMatchObject([
      { name: 'flour', quantity: 100, fromRecipeId: pancakes.id },
      { name: 'milk', quantity: 200, fromRecipeId: pancakes.id },
    ]);
});

test("lists one ingredient in the household's amount, linked to the planned meal", async ({
  page,
  openApp,
  user,
}) => {
  await openApp({
    rows: { ...rows, plan: [planEntry], profile: [createProfile({ householdSize: 4 })] },
    path: `${path}?planEntryId=${planEntry.id}`,
  });
  await page.getByRole('button', { name: 'Add to list: Milk' }).click();

  await expect(page.getByRole('group', { name: 'Milk' })).toContainText('On your list');
  await expect
    .poll(() => readRows(user.uid, 'shopping'))
    .toMatchObject([{ name: 'milk', quantity: 400, sources: [{ planEntryId: planEntry.id }] }]);
});

test('updates a listed amount after the servings change', async ({ page, openApp, user }) => {
  await openApp({ rows, path });
  await page.getByRole('button', { name: 'Add to list: Milk' }).click();
  await page.getByRole('button', { name: 'Increase servings' }).click();
  await page.getByRole('button', { name: 'Update list: Milk' }).click();

  await expect.poll(() => readRows(user.uid, 'shopping')).toMatchObject([{ name: 'milk', quantity: 300 }]);
});

test('"I have this" adds the ingredient to the kitchen while offline', async ({ page, openApp, network }) => {
  await openApp({ rows, path });
  await expect(page.getByText('You have 1 of 3')).toBeVisible();
  await network.setOffline(true);
  await page.getByRole('button', { name: 'I have this: Milk' }).click();

  await expect(page.getByText('You have 2 of 3')).toBeVisible();
  await expect(getIngredientRows(page, 'Have')).toContainText(['Egg', 'Milk']);
});

test('names the item that counts and its problems without changing the coverage', async ({
  page,
  openApp,
}) => {
  const wholeMilk = buildItem('whole milk', { quantity: 50, unit: 'ml', bestBefore: '2020-01-01' });
  await openApp({ rows: { ...rows, inventory: [wholeMilk] }, path });

  await expect(page.getByText('You have 1 of 3')).toBeVisible();
  await expect(getIngredientRows(page, 'Have')).toContainText([
    /Your whole milk · Fridge.*may be short.*Past best-before/,
  ]);
});

test("names the ingredient that breaks the household's diet", async ({ page, openApp }) => {
  await openApp({ rows: { ...rows, profile: [createProfile({ diets: ['dairy-free'] })] }, path });

  await expect(page.getByRole('alert')).toContainText('Milk: not dairy-free');
});

test('turns the plan entry of a deleted recipe into a note with its title', async ({
  page,
  openApp,
  user,
}) => {
  await openApp({ rows: { ...rows, plan: [planEntry] }, path });
  await expect(page.getByText('You have 1 of 3')).toBeVisible();
  await page.getByRole('button', { name: 'Delete recipe' }).click();
  await page.getByRole('tab', { name: 'Plan' }).click();

  await expect(page.getByRole('button', { name: /dinner.*Pancakes/i }).first()).toBeVisible();
  await expect
    .poll(() => readRows(user.uid, 'plan'))
    .toMatchObject([{ recipeId: null, note: 'Pancakes', deleted: false }]);
});

test('says so when the recipe does not exist', async ({ page, openApp }) => {
  await openApp({ path });

  await expect(page.getByRole('heading', { name: "This recipe isn't here" })).toBeVisible();
});
