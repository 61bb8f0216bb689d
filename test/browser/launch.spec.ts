import { expect } from '@playwright/test';
import { createDemoKitchen } from '../../dev/demo-kitchen/demo-kitchen';
import { adminAuth } from '../support/admin';
import { test } from '../support/browser-test';

test.beforeEach(async ({ page, openApp }) => {
  await openApp({ rows: createDemoKitchen() });
  await expect(page.getByText('Spinach', { exact: true })).toBeVisible();
});

for (const emulatorState of ['reachable', 'refusing', 'unresponsive'] as const) {
  test(`a restart opens the saved kitchen when the server is ${emulatorState}`, async ({ page, network }) => {
    await network.setEmulatorState(emulatorState);
    await page.reload();
    await expect(page.getByText('Spinach', { exact: true })).toBeVisible();
  });
}

test('a restart returns to Sign-in when the account no longer exists', async ({ page, user }) => {
  await adminAuth.deleteUser(user.uid);
  await page.reload();
  await expect(page.getByRole('button', { name: /Google/ })).toBeVisible();
});
