import { createDemoKitchen } from '../../../dev/demo-kitchen/demo-kitchen';
import { openStubbedReview, pickPhoto, SCAN_URL_PATTERN, stubScanResponse } from '../../support/scan-steps';
import { pressButton } from '../../support/locators';
import { test } from '../../support/screen-test';

test.beforeEach(async ({ page, openApp }) => {
  await openApp({ rows: createDemoKitchen(), camera: 'sample' });
  await page.getByText('things to use soon').waitFor();
});

test('Kitchen and the item form are accessible', async ({ page, inspectScreen, network }) => {
  await inspectScreen('kitchen');

  await pressButton(page, /^Spinach/);
  await inspectScreen('item-edit');

  await pressButton(page, 'Close');
  await pressButton(page, 'Add');
  await pressButton(page, 'Add to kitchen');
  await page.getByRole('textbox', { name: 'Quick add' }).fill('2 lemons, milk 1,5 l, 0 eggs');
  await inspectScreen('item-add');

  await page.getByRole('textbox', { name: 'Quick add' }).clear();
  await pressButton(page, 'Close');
  await page.getByRole('textbox', { name: 'Search your kitchen' }).fill('saffron');
  await inspectScreen('kitchen-no-match');

  await pressButton(page, 'Clear search');
  await network.setOffline(true);
  await page.getByText('Needs a connection').waitFor();
  await inspectScreen('kitchen-offline');
});

test('Snap is accessible', async ({ page, inspectScreen }) => {
  await pressButton(page, 'Snap');
  await inspectScreen('snap');

  await page.route(SCAN_URL_PATTERN, () => {});
  await pressButton(page, 'Take photo');
  await page.getByRole('progressbar').waitFor();
  await inspectScreen('snap-analyzing');

  await pressButton(page, 'Cancel');
  await stubScanResponse(page, { status: 'unreadable' });
  await pressButton(page, 'Take photo');
  await page.getByText("Couldn't read results").waitFor();
  await inspectScreen('snap-unreadable');

  await pressButton(page, 'Retake');
  await stubScanResponse(page, { status: 'ok', detections: [] });
  await pressButton(page, 'Take photo');
  await page.getByText('No ingredients found').waitFor();
  await inspectScreen('review-empty');

  await pressButton(page, 'Retake');
  await stubScanResponse(page, { status: 'limit' });
  await pressButton(page, 'Take photo');
  await page.getByText('Daily scan limit reached').waitFor();
  await inspectScreen('snap-limit');
});

test.describe('without the camera permission', () => {
  test.use({ permissions: [] });

  test('Review is accessible', async ({ page, inspectScreen }) => {
    await page.goto('/?camera=device');
    await openStubbedReview(page);
    await inspectScreen('review');

    await pressButton(page, 'Enlarge photo');
    await inspectScreen('review-enlarged');

    await pressButton(page, 'Find Milk in the list');
    await pressButton(page, 'Edit Milk');
    await inspectScreen('review-edit');

    await pressButton(page, 'Close');
    await pressButton(page, 'Name unknown item 1');
    await inspectScreen('review-name');

    await pressButton(page, 'Close');
    await pressButton(page, 'Add another photo');
    await page.getByText('Camera access is off').waitFor();
    await inspectScreen('snap-denied');

    await pickPhoto(page);
    await page.getByRole('radio', { name: 'Photo 2' }).waitFor();
    await inspectScreen('review-two-photos');
  });
});
