import { createDemoKitchen } from '../../../dev/demo-kitchen/demo-kitchen';
import { pressButton } from '../../support/locators';
import { test } from '../../support/screen-test';

test.beforeEach(({ openApp }) => openApp({ rows: createDemoKitchen() }));

test('Plan is accessible', async ({ page, inspectScreen }) => {
  await page.getByRole('tab', { name: 'Plan' }).click();
  await page.getByRole('button', { name: /Leftover soup/ }).waitFor();
  await inspectScreen('plan');

  await pressButton(page, /Nothing planned$/);
  await inspectScreen('plan-picker');

  await pressButton(page, 'Close');
  await pressButton(page, /Leftover soup$/);
  await inspectScreen('plan-note');

  await pressButton(page, 'Close');
  await pressButton(page, /^Add plan's missing items/);
  await inspectScreen('plan-missing-items');

  await pressButton(page, 'Close');
  await pressButton(page, 'Edit plan');
  await pressButton(page, /Lemon chicken with potatoes/);
  await inspectScreen('plan-edit');
});

test('Shopping is accessible', async ({ page, inspectScreen }) => {
  await page.getByRole('tab', { name: 'Shopping' }).click();
  await page.getByRole('button', { name: /Avocado/ }).waitFor();
  await inspectScreen('shopping');

  await pressButton(page, /Avocado/);
  await inspectScreen('shopping-edit');
});
