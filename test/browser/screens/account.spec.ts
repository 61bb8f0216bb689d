import { createDemoKitchen } from '../../../dev/demo-kitchen/demo-kitchen';
import { pressButton } from '../../support/locators';
import { test } from '../../support/screen-test';

test('the first launch and the empty tabs are accessible', async ({ page, user, network, inspectScreen }) => {
  await page.goto(`/?user=${user.userName}`);
  await page.getByText("Cook what you've got.").waitFor();
  await inspectScreen('sign-in');

  await network.setEmulatorState('refusing');
  await pressButton(page, 'Sign in with Google');
  await page.getByRole('status').getByText("Couldn't sign in").waitFor();
  await inspectScreen('sign-in-failed');

  await network.setEmulatorState('reachable');
  await pressButton(page, 'Sign in with Google');
  await page.getByRole('checkbox', { name: 'Vegetarian' }).check();
  await inspectScreen('onboarding');

  await pressButton(page, 'Save');
  await page.getByText('Your kitchen is empty').waitFor();
  for (const tabName of ['Kitchen', 'Meals', 'Plan', 'Shopping', 'Saved']) {
    await page.getByRole('tab', { name: tabName }).click();
    await inspectScreen(`${tabName.toLowerCase()}-empty`);
  }
});

test('the wait for the first sync is accessible', async ({ page, openApp, inspectScreen }) => {
  await page.route('**/google.firestore.v1.Firestore/**', () => {});
  await openApp();
  await page.getByText('Getting your kitchen').waitFor();
  await inspectScreen('first-sync');
});

test('Settings is accessible', async ({ page, openApp, inspectScreen }) => {
  await openApp({ rows: createDemoKitchen() });
  await pressButton(page, 'Settings');
  await inspectScreen('settings');

  await pressButton(page, /^Kitchen profile/);
  await inspectScreen('settings-profile');

  await pressButton(page, 'Back');
  await pressButton(page, /^Credits/);
  await inspectScreen('settings-credits');

  await pressButton(page, 'Back');
  await pressButton(page, /^Delete account/);
  await inspectScreen('settings-delete');
});
