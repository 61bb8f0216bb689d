import { expect } from '@playwright/test';
import { Timestamp } from 'firebase-admin/firestore';
import sharp from 'sharp';
import { adminFirestore } from '../support/admin';
import { test } from '../support/browser-test';
import { SAMPLE_PHOTO_PATH } from '../support/chromium';
import { readRows } from '../support/household-rows';
import { pickPhoto, SCAN_URL_PATTERN, stubScanResponse } from '../support/scan-steps';
import { PHOTOS_DIRECTORY, shouldSkipRealPhotos, SKIP_REASON } from '../support/shared-photos';

test('of three photographed items, the two checked ones enter the inventory', async ({
  page,
  openApp,
  user,
}) => {
  await openApp();
  await page.getByRole('button', { name: 'Snap' }).click();
  await page.getByRole('button', { name: 'Take photo' }).click();
  await page.getByRole('checkbox', { name: 'Keep Yogurt' }).uncheck();
  await page.getByRole('button', { name: 'Add to kitchen, 2' }).click();

  const readSummaries = async () =>
    (await readRows(user.uid, 'inventory')).map((row) => `${row.normalizedName}: ${row.source}`).sort();
  await expect.poll(readSummaries).toEqual(['butter: photo', 'milk: photo']);
});

test('foods in a real photo are still in the kitchen after a reload', async ({ page, openApp, user }) => {
  test.skip(shouldSkipRealPhotos(), SKIP_REASON);
  const foodPattern = /^(egg|tomato|potato|banana)\b/i;
  await openApp({ path: '/snap' });
  await pickPhoto(page, `${PHOTOS_DIRECTORY}/counter-01.jpg`);
  await page.getByRole('button', { name: /^Add to kitchen/ }).click();
  await page.getByRole('button', { name: 'Undo' }).waitFor();
  await page.reload();

  const countStoredFoods = async () =>
    (await readRows(user.uid, 'inventory')).filter(({ name }) => foodPattern.test(name)).length;
  await expect.poll(() => page.getByRole('button', { name: foodPattern }).count()).toBeGreaterThanOrEqual(3);
  await expect.poll(countStoredFoods).toBeGreaterThanOrEqual(3);
});

test('a large photo is sent as a JPEG with a long edge of 1280', async ({ page, openApp }, testInfo) => {
  const photoPath = testInfo.outputPath('large.png');
  await sharp(SAMPLE_PHOTO_PATH).resize(1500, 2000).toFile(photoPath);
  await openApp({ path: '/snap' });
  await stubScanResponse(page, { status: 'unreadable' });
  const pendingRequest = page.waitForRequest(SCAN_URL_PATTERN);
  await pickPhoto(page, photoPath);

  const image = Buffer.from((await pendingRequest).postDataJSON().data.image, 'base64');
  expect(await sharp(image).metadata()).toMatchObject({ format: 'jpeg', width: 960, height: 1280 });
});

test('after ten scans Snap shows the limit and offers no way to send a photo', async ({
  page,
  openApp,
  user,
}) => {
  const resetsAt = Timestamp.fromMillis(Date.now() + 3_600_000);
  await adminFirestore.doc(`users/${user.uid}/usage/scans`).set({ count: 10, resetsAt });
  const requestUrls = [];
  page.on('request', (request) => requestUrls.push(request.url()));
  await openApp();
  await page.getByRole('button', { name: 'Snap' }).click();

  await expect(page.getByText('Daily scan limit reached')).toBeVisible();
  await expect(page.getByRole('button', { name: /Take photo|Choose from library/ })).toHaveCount(0);
  expect(requestUrls.filter((url) => url.endsWith('/scanPhoto'))).toEqual([]);
});

test('a scan without an answer times out after 30 seconds', async ({ page, openApp }) => {
  await page.clock.install();
  await openApp({ path: '/snap' });
  await page.route(SCAN_URL_PATTERN, () => {});
  const pendingRequest = page.waitForRequest(SCAN_URL_PATTERN);
  await pickPhoto(page);
  await pendingRequest;
  await page.clock.fastForward(30_000);

  await expect(page.getByText('That took too long')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
});

test('"Try again" after an unreadable result needs no new photo', async ({ page, openApp }) => {
  await openApp({ path: '/snap' });
  await stubScanResponse(page, { status: 'unreadable' });
  await pickPhoto(page);
  await page.getByText("Couldn't read results").waitFor();
  await stubScanResponse(page, { status: 'ok', detections: [] });
  await page.getByRole('button', { name: 'Try again' }).click();

  await expect(page.getByRole('heading', { name: 'Review' })).toBeVisible();
});

test.describe('without the camera permission', () => {
  test.use({ permissions: [] });

  test('Snap shows a notice that leads to the item form', async ({ page, openApp }) => {
    await openApp();
    await page.getByRole('button', { name: 'Snap' }).click();
    await expect(page.getByText('Camera access is off')).toBeVisible();

    await page.getByRole('button', { name: 'Add manually' }).click();
    await expect(page.getByRole('heading', { name: 'Add item' })).toBeVisible();
  });
});
