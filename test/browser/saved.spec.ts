import { expect } from '@playwright/test';
import { buildIngredient, buildRecipe } from '@domain/household/__fixtures__/row-builders';
import { createDemoKitchen } from '../../dev/demo-kitchen/demo-kitchen';
import { DEMO_RECIPES } from '../../dev/demo-kitchen/demo-recipes';
import { test } from '../support/browser-test';
import { createProfile, seedRows } from '../support/household-rows';

test.beforeEach(({ openApp }) => openApp({ rows: createDemoKitchen(), path: '/saved' }));

test('offers the matches in the other segment when a search finds none', async ({ page }) => {
  await page.getByRole('textbox', { name: 'Search by name or ingredient' }).fill('salmon');
  await page.getByRole('button', { name: 'See 1 in My recipes' }).click();

  await expect(page.getByRole('button', { name: /You have/ })).toContainText(DEMO_RECIPES.salmonBowl.title);
});

test('restores a deleted recipe and its favorite with Undo', async ({ page }) => {
  const favoriteRow = page.getByRole('button', { name: DEMO_RECIPES.curry.title });
  await favoriteRow.click();
  await page.getByRole('button', { name: 'Delete recipe' }).click();
  await expect(page.getByRole('heading', { name: '2 recipes' })).toBeVisible();
  await page.getByRole('button', { name: 'Undo' }).click();

  await expect(favoriteRow).toBeVisible();
});

test('returns from the recipe form to My recipes', async ({ page }) => {
  await page.getByRole('button', { name: 'New recipe' }).click();
  await page.getByRole('button', { name: 'Close' }).click();

  await expect(page.getByRole('radio', { name: 'My recipes' })).toBeChecked();
});

test('names every diet that a recipe breaks', async ({ page, user }) => {
  await seedRows(user.uid, {
    profile: [{ ...createProfile(), diets: ['vegetarian', 'nut-free'] }],
    recipes: [buildRecipe('Waldorf salad', [buildIngredient('bacon'), buildIngredient('walnut')])],
  });
  await page.getByRole('radio', { name: 'My recipes' }).click();

  await expect(page.getByRole('button', { name: /^Waldorf salad/ })).toContainText(
    'Not vegetarian or nut-free',
  );
});
