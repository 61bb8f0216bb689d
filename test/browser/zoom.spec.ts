import { expect } from '@playwright/test';
import { createDemoKitchen } from '../../dev/demo-kitchen/demo-kitchen';
import { test } from '../support/browser-test';
import { getButton } from '../support/locators';

// A 390 x 844 phone at 200% zoom.
test.use({ viewport: { width: 195, height: 422 } });

test('a shopping row can be checked at 200% zoom', async ({ page, openApp }) => {
  await openApp({ rows: createDemoKitchen(), path: '/shopping' });
  const checkbox = page.getByRole('checkbox', { name: 'Avocado' });
  await checkbox.click();

  await expect(checkbox).toBeChecked();
});

test('a planned meal can be edited at 200% zoom', async ({ page, openApp }) => {
  await openApp({ rows: createDemoKitchen(), path: '/plan' });
  await getButton(page, 'Edit plan').click();
  await getButton(page, /Leftover soup$/).click();

  await expect(page.getByRole('dialog', { name: 'Leftover soup' })).toBeVisible();
});
