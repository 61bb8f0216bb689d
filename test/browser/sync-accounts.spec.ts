import { expect } from '@playwright/test';
import { buildItem } from '@domain/household/__fixtures__/row-builders';
import { EMULATOR_PORTS } from '../../dev/emulator-settings';
import { test } from '../support/browser-test';
import { getButton } from '../support/locators';
import { openApp as openAppAs } from '../support/open-app';
import { createTestUser } from '../support/test-user';

const ROWS = { inventory: [buildItem('egg', { quantity: 1 })] };

function isFirestoreUrl(url: URL): boolean {
  return Number(url.port) === EMULATOR_PORTS.firestore;
}

test.describe('after signing out', () => {
  test.beforeEach(async ({ page, openApp }) => {
    await openApp({ rows: ROWS });
    await getButton(page, 'Egg, 1 pc').waitFor();
    await getButton(page, 'Settings').click();
    await getButton(page, /^Sign out/).click();
    await getButton(page, /Google/).waitFor();
  });

  test("the device's storage holds nothing of the user", async ({ page, user }) => {
    await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toContain(user.uid);
  });

  test('a second account sees nothing of the first', async ({ page }) => {
    await openAppAs(page, await createTestUser());

    await expect(page.getByText('Your kitchen is empty')).toBeVisible();
  });
});

test('an empty device waits for a slow server instead of showing Onboarding', async ({ page, openApp }) => {
  const suspendedRoutes = [];
  await page.route(isFirestoreUrl, (route) => suspendedRoutes.push(route));
  // The SDK logs this message when it stops waiting and emits empty snapshots from its cache.
  const sdkTimeout = page.waitForEvent('console', {
    predicate: (message) => message.text().includes('Could not reach Cloud Firestore backend'),
    timeout: 0,
  });
  await openApp({ rows: ROWS });
  await sdkTimeout;
  await expect(page.getByText('Getting your kitchen')).toBeVisible();

  await Promise.all(suspendedRoutes.map((route) => route.abort()));
  await page.unroute(isFirestoreUrl);

  await expect(getButton(page, 'Egg, 1 pc')).toBeVisible();
});
