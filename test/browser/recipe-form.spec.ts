import { expect, type Page } from '@playwright/test';
import { buildIngredient, buildRecipe } from '@domain/household/__fixtures__/row-builders';
import { test } from '../support/browser-test';
import { readRows } from '../support/household-rows';
import { getButton } from '../support/locators';

const SOUP = buildRecipe('Soup', [buildIngredient('leek', 2, 'pcs')], {
  steps: ['Chop.', 'Simmer.', 'Serve.'],
});
const EDIT_SOUP = { rows: { recipes: [SOUP] }, path: '/recipes/soup/edit' };

const getField = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });

test('saving without steps shows an error on the steps field', async ({ page, openApp }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp({ path: '/recipes/new' });
  await getField(page, 'Add an ingredient').fill('2 eggs');
  await getField(page, 'Title').fill('Omelet');
  await getButton(page, 'Save recipe').click();
  await expect(
    page.getByRole('group', { name: 'Steps' }).getByText('Add at least one step'),
  ).toBeInViewport();
});

test('saving includes text that is still in the add fields', async ({ page, openApp, user }) => {
  await openApp({ path: '/recipes/new' });
  await getField(page, 'Title').fill('Omelet');
  await getField(page, 'Add an ingredient').fill('2 eggs');
  await page.keyboard.press('Enter');
  await getField(page, 'Add an ingredient').fill('10 g butter');
  await getField(page, 'Add a step').fill('Whisk and fry.');
  await getButton(page, 'Save recipe').click();
  await expect
    .poll(() => readRows(user.uid, 'recipes'))
    .toMatchObject([
      {
        origin: 'own',
        ingredients: [
          { name: 'egg', quantity: 2 },
          { name: 'butter', quantity: 10, unit: 'g' },
        ],
        steps: ['Whisk and fry.'],
      },
    ]);
});

test('a whole recipe pasted into an add field fills every section', async ({ page, openApp, user }) => {
  await openApp({ path: '/recipes/new' });
  await getField(page, 'Add an ingredient').fill(
    'Crepes\nServes 4\nTotal time: 25 min\nIngredients\n2 eggs\n250 ml milk\nMethod\n1. Whisk.\n2. Fry.',
  );
  await getButton(page, 'Save recipe').click();
  await expect(page.getByRole('heading', { name: 'Crepes' })).toBeVisible();
  await expect
    .poll(() => readRows(user.uid, 'recipes'))
    .toMatchObject([
      {
        servings: 4,
        minutes: 25,
        ingredients: [{ name: 'egg' }, { name: 'milk' }],
        steps: ['Whisk.', 'Fry.'],
      },
    ]);
});

test('an edited ingredient is saved', async ({ page, openApp, user }) => {
  await openApp(EDIT_SOUP);
  await page.getByRole('button', { name: 'Edit Leek' }).click();
  await getField(page, 'Quantity').fill('1/2');
  await page.getByRole('radio', { name: 'kg' }).click();
  await page.getByRole('checkbox', { name: 'Optional' }).click();
  await getButton(page, 'Done').click();
  await getButton(page, 'Save recipe').click();
  await expect
    .poll(() => readRows(user.uid, 'recipes'))
    .toMatchObject([{ ingredients: [{ name: 'leek', quantity: 0.5, unit: 'kg', optional: true }] }]);
});

test('edited, moved and removed steps are saved in order', async ({ page, openApp, user }) => {
  await openApp(EDIT_SOUP);
  await getField(page, 'Step 3').fill('Season.');
  await getButton(page, 'Move step 3 up').click();
  await getButton(page, 'Remove step 1').click();
  await getButton(page, 'Save recipe').click();
  await expect.poll(() => readRows(user.uid, 'recipes')).toMatchObject([{ steps: ['Season.', 'Simmer.'] }]);
});

test('an ingredient over the limit is refused and stays in the field', async ({ page, openApp }) => {
  const ingredients = Array(60).fill(buildIngredient('leek', 1));
  await openApp({ ...EDIT_SOUP, rows: { recipes: [{ ...SOUP, ingredients }] } });
  await getField(page, 'Add an ingredient').fill('2 eggs');
  await page.keyboard.press('Enter');
  await expect(page.getByText('A recipe can have up to 60 ingredients')).toBeVisible();
  await expect(getField(page, 'Add an ingredient')).toHaveValue('2 eggs');
});

test('new and edit drafts survive a restart independently', async ({ page, openApp }) => {
  await openApp(EDIT_SOUP);
  await getButton(page, 'Move step 2 up').click();
  await page.goto('/recipes/new');
  await getField(page, 'Title').fill('Omelet');
  await page.goto(EDIT_SOUP.path);
  await expect(getField(page, 'Step 1')).toHaveValue('Simmer.');
  await page.goto('/recipes/new');
  await expect(getField(page, 'Title')).toHaveValue('Omelet');
});

test('a draft that is discarded on leaving is not restored', async ({ page, openApp }) => {
  await openApp({ path: '/recipes/new' });
  await getField(page, 'Title').fill('Omelet');
  await getButton(page, 'Close').click();
  await getButton(page, 'Discard draft').click();
  await expect(page).toHaveURL(/kitchen/);
  await page.goto('/recipes/new');
  await expect(getField(page, 'Title')).toHaveValue('');
});
