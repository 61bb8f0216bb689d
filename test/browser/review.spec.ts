import { expect } from '@playwright/test';
import { buildItem } from '@domain/household/__fixtures__/row-builders';
import { test } from '../support/browser-test';
import { openStubbedReview, pickPhoto } from '../support/scan-steps';

test.describe('a review with detections', () => {
  test.beforeEach(async ({ page, openApp }) => {
    const pastHam = { ...buildItem('ham'), deleted: true };
    await openApp({ rows: { inventory: [buildItem('butter', { quantity: 2 }), pastHam] } });
    await openStubbedReview(page);
  });

  test('an unsure row comes first, and its alternative checks it', async ({ page }) => {
    const firstCheckbox = page.getByRole('checkbox', { name: /^Keep/ }).first();
    await expect(firstCheckbox).not.toBeChecked();
    await page.getByRole('button', { name: 'It is Yogurt' }).click();

    await expect(firstCheckbox).toHaveAccessibleName('Keep Yogurt');
    await expect(firstCheckbox).toBeChecked();
  });

  test('tapping a row highlights its box', async ({ page }) => {
    await page.getByRole('button', { name: /^Milk, Sure/ }).click();
    await expect(page.getByRole('button', { name: 'Find Milk in the list' })).toHaveAttribute(
      'aria-current',
      'true',
    );
  });

  test('a box in the enlarged photo leads to its row, which can be edited', async ({ page }) => {
    await page.getByRole('button', { name: 'Enlarge photo' }).click();
    await page.getByRole('dialog').getByRole('button', { name: 'Find Milk in the list' }).click();
    await page.getByRole('button', { name: 'Edit Milk' }).click();
    await page.getByRole('radio', { name: 'Pantry' }).click();
    await page.getByRole('button', { name: 'Save' }).click();

    await expect(page.getByRole('button', { name: /^Milk, Sure/ })).toContainText('Pantry');
  });

  test('the merge preview follows the stepper', async ({ page }) => {
    await page.getByRole('button', { name: 'Increase Butter' }).click();
    await expect(page.getByText('Have 2, makes 4')).toBeVisible();
  });

  test('"These are the same ones" doubles nothing', async ({ page }) => {
    await page.getByRole('checkbox', { name: 'These are the same ones' }).check();
    await page.getByRole('button', { name: /^Add to kitchen/ }).click();

    await expect(page.getByRole('button', { name: 'Milk, 1 L' })).toBeVisible();
    await expect(page.getByRole('button', { name: 'Butter, 2 pcs' })).toBeVisible();
  });

  test('a corrected count replaces a higher listed one', async ({ page }) => {
    await page.getByRole('checkbox', { name: 'These are the same ones' }).check();
    await page.getByRole('button', { name: 'Increase Butter' }).click();
    await page.getByRole('button', { name: 'Decrease Butter' }).click();
    await page.getByRole('button', { name: /^Add to kitchen/ }).click();

    await expect(page.getByRole('button', { name: 'Butter, 1 pc' })).toBeVisible();
  });

  test('tapping a row scrolls its actions into view', async ({ page }) => {
    await page.getByRole('button', { name: /^Milk, Sure/ }).click();
    await expect(page.getByRole('button', { name: 'Remove Milk' })).toBeInViewport({ ratio: 1 });
  });

  test('a crop, a tapped point and a usual food each add a row', async ({ page }) => {
    await page.getByRole('button', { name: 'Name unknown item 1' }).click();
    await page.getByRole('button', { name: 'It is Cream' }).click();
    await page.getByTestId('photo-surface').click({ position: { x: 200, y: 20 } });
    await page.getByRole('textbox', { name: 'Type its name' }).fill('2 lemons');
    await page.keyboard.press('Enter');
    await page.getByRole('button', { name: 'Add Ham' }).click();

    await expect(page.getByRole('checkbox', { name: /^Keep (Cream|Lemon|Ham)$/, checked: true })).toHaveCount(
      3,
    );
  });

  test('a removed row comes back with Undo', async ({ page }) => {
    await page.getByRole('button', { name: /^Milk, Sure/ }).click();
    await page.getByRole('button', { name: 'Remove Milk' }).click();
    await expect(page.getByRole('checkbox', { name: 'Keep Milk' })).toBeHidden();

    await page.getByRole('button', { name: 'Undo' }).click();
    await expect(page.getByRole('checkbox', { name: 'Keep Milk' })).toBeChecked();
  });

  test('a second photo joins the same review', async ({ page }) => {
    await page.getByRole('button', { name: 'Add another photo' }).click();
    await pickPhoto(page);

    await expect(page.getByRole('radio', { name: 'Photo 2' })).toBeChecked();
    await expect(page.getByText('Have 2, makes 4')).toBeVisible();
  });

  test('leaving with edits asks first', async ({ page }) => {
    await page.getByRole('button', { name: 'Uncheck all' }).click();
    await page.getByRole('button', { name: 'Close' }).click();
    await page.getByRole('button', { name: 'Keep editing' }).click();

    await expect(page.getByRole('checkbox', { name: 'Keep Milk' })).not.toBeChecked();
  });

  test('leaving with typed text asks first', async ({ page }) => {
    await page.getByRole('textbox', { name: 'Add something we missed' }).fill('2 lemons');
    await page.getByRole('button', { name: 'Close' }).click();

    await expect(page.getByRole('dialog', { name: 'Discard your changes?' })).toBeVisible();
  });

  test('typed text survives a second photo', async ({ page }) => {
    const field = page.getByRole('textbox', { name: 'Add something we missed' });
    await field.fill('2 lemons');
    await page.getByRole('button', { name: 'Add another photo' }).click();
    await pickPhoto(page);

    await expect(page.getByRole('radio', { name: 'Photo 2' })).toBeChecked();
    await expect(field).toHaveValue('2 lemons');
  });

  test('Undo restores an unedited review that was closed', async ({ page }) => {
    await page.getByRole('button', { name: 'Close' }).click();
    await page.getByRole('button', { name: 'Undo' }).click();
    await page.getByRole('button', { name: 'Continue' }).click();

    await expect(page.getByRole('checkbox', { name: 'Keep Milk' })).toBeChecked();
  });

  test('the rows survive a restart, and the photo does not', async ({ page }) => {
    await page.getByRole('button', { name: 'It is Yogurt' }).click();
    await page.goto('/kitchen');
    await page.getByRole('button', { name: 'Continue' }).click();

    await expect(page.getByRole('checkbox', { name: 'Keep Yogurt' })).toBeChecked();
    await expect(page.getByRole('img', { name: 'Your photo' })).toHaveCount(0);
  });

  test('a double tap adds once, and Undo takes the whole scan back', async ({ page }) => {
    await page.getByRole('button', { name: /^Add to kitchen/ }).evaluate((button) => {
      button.click();
      button.click();
    });
    await expect(page.getByRole('button', { name: 'Butter, 3 pcs' })).toBeVisible();

    await page.getByRole('button', { name: 'Undo' }).click();
    await expect(page.getByRole('button', { name: 'Butter, 2 pcs' })).toBeVisible();
    await expect(page.getByRole('button', { name: /^Milk/ })).toBeHidden();
  });
});

test('a photo without food offers Retake and Add manually', async ({ page, openApp }) => {
  await openApp();
  await openStubbedReview(page, { status: 'ok', detections: [], unnamedObjects: [] });
  await expect(page.getByText('No ingredients found')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Add manually' })).toBeVisible();

  await page.getByRole('button', { name: 'Retake' }).click();
  await expect(page.getByRole('button', { name: 'Take photo' })).toBeVisible();
});
