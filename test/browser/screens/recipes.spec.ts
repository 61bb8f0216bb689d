import { createDemoKitchen } from '../../../dev/demo-kitchen/demo-kitchen';
import { pressButton } from '../../support/locators';
import { test } from '../../support/screen-test';

test.beforeEach(({ openApp }) => openApp({ rows: createDemoKitchen() }));

test('Meals is accessible', async ({ page, inspectScreen, network }) => {
  await page.getByRole('tab', { name: 'Meals' }).click();
  await page.getByRole('radio', { name: 'Dinner' }).click();
  await inspectScreen('meals-start');

  const pendingRoute = new Promise((resolve) => page.route('**/suggestMeals', resolve, { times: 1 }));
  await pressButton(page, 'Find meals');
  const route = await pendingRoute;
  await inspectScreen('meals-loading');

  await route.abort();
  await page.getByText("Couldn't reach Rummage").waitFor();
  await inspectScreen('meals-failed');

  await pressButton(page, 'Try again');
  await page.getByRole('region', { name: 'Made for your kitchen' }).waitFor();
  await inspectScreen('meals');

  await network.setOffline(true);
  await page.getByText('Your last results').waitFor();
  await inspectScreen('meals-offline');
});

test('Saved, a recipe and cook mode are accessible', async ({ page, inspectScreen }) => {
  await page.getByRole('tab', { name: 'Saved' }).click();
  await page.getByText('Chickpea and spinach curry').waitFor();
  await inspectScreen('saved');

  await pressButton(page, /^Chickpea and spinach curry/);
  await inspectScreen('recipe');

  await pressButton(page, 'Add to plan');
  await inspectScreen('recipe-add-to-plan');

  await pressButton(page, 'Close');
  await pressButton(page, 'Cook');
  await page
    .getByRole('button', { name: /^Start .* timer/ })
    .first()
    .click();
  await inspectScreen('cook');

  await pressButton(page, 'I cooked this');
  await inspectScreen('cook-deductions');
});

test('the recipe form is accessible', async ({ page, inspectScreen }) => {
  await page.getByRole('tab', { name: 'Saved' }).click();
  await pressButton(page, 'New recipe');
  await pressButton(page, 'Save recipe');
  await page.getByText('Give your recipe a title').waitFor();
  await inspectScreen('recipe-form-errors');

  await pressButton(page, /^Paste a recipe/);
  await page
    .getByRole('textbox', { name: 'Recipe text' })
    .fill(
      'Omelet\nIngredients\n3 eggs\n10 g butter\nMethod\n1. Beat the eggs.\n2. Fry in the butter for 3 minutes.',
    );
  await inspectScreen('recipe-form-paste');

  await pressButton(page, 'Fill in the recipe');
  await page.getByRole('button', { name: 'Remove step 2' }).scrollIntoViewIfNeeded();
  await inspectScreen('recipe-form');
});
