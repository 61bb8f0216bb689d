import { expect } from '@playwright/test';
import range from 'lodash/range';
import { buildItem } from '@domain/household/__fixtures__/row-builders';
import { test } from '../support/browser-test';
import { getButton } from '../support/locators';

test.beforeEach(async ({ page, openApp }) => {
  await openApp({ rows: { inventory: range(3).map((index) => buildItem(`food ${index}`)) } });
  await page.getByText('Food 0').waitFor();
  await getButton(page, 'Settings').click();
  await page.getByRole('heading', { name: 'Settings' }).waitFor();
});

test('a covered screen is hidden', async ({ page }) => {
  await expect(page.getByText('Food 0')).toBeHidden();
});

// FlashList mounts every row when it measures them as 0 pixels high.
test('the rows of a covered list keep their height', async ({ page }) => {
  const height = await page.getByText('Food 0').evaluate((element) => element.clientHeight);
  expect(height).toBeGreaterThan(0);
});
