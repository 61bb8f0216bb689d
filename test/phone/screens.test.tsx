import { screen } from '@testing-library/react-native';
import { useCameraPermissions } from 'expo-camera';
import { openSettings } from 'expo-linking';
import { strings } from '@presentation/i18n/strings';
import { createDemoKitchen } from '../../dev/demo-kitchen/demo-kitchen';
import { DEMO_RECIPES } from '../../dev/demo-kitchen/demo-recipes';
import { pressControl, renderApp } from './render-app';

jest.mock('expo-camera', () => ({ CameraView: 'CameraView', useCameraPermissions: jest.fn() }));
jest.mock('expo-linking', () => ({ createURL: () => 'rummage://', openSettings: jest.fn() }));

jest.useFakeTimers();

const RECIPE_PATH = `recipes/${DEMO_RECIPES.curry.id}`;

function setCameraPermission(granted) {
  useCameraPermissions.mockReturnValue([{ granted }, jest.fn(), jest.fn()]);
}

beforeEach(() => setCameraPermission(true));

it.each([
  ['Sign-in', { user: null }, 'Sign in with Google'],
  ['Onboarding', { rows: {} }, 'Tell us about your kitchen'],
  ['the first sync', { rows: {}, isOnline: false }, 'Needs a connection'],
  ['Kitchen', { path: 'kitchen' }, '1 day left'],
  ['Add item', { path: 'kitchen/add' }, 'Or add with details'],
  ['Edit item', { path: `kitchen/items/${createDemoKitchen().inventory[0].id}` }, 'Quantity'],
  ['Snap', { path: 'snap' }, 'One shelf at a time, labels facing out'],
  ['Meals', { path: 'meals' }, 'Find meals'],
  ['Plan', { path: 'plan' }, 'Leftover soup'],
  ['Shopping', { path: 'shopping' }, 'Avocado'],
  ['Saved', { path: 'saved' }, DEMO_RECIPES.curry.title],
  ['Recipe', { path: RECIPE_PATH }, 'Missing'],
  ['New recipe', { path: 'recipes/new' }, 'Save recipe'],
  ['Edit recipe', { path: `${RECIPE_PATH}/edit` }, 'Save recipe'],
  ['Cook', { path: `${RECIPE_PATH}/cook` }, 'I cooked this'],
  ['Settings', { path: 'settings' }, 'Export my data'],
  ['Kitchen profile', { path: 'settings/profile' }, 'Dietary notes'],
  ['Credits', { path: 'settings/credits' }, 'Fluent Emoji'],
])('renders %s', async (_screenName, options, expectedText) => {
  await renderApp(options);
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('takes a picked photo through Review into the kitchen', async () => {
  await renderApp({ path: 'snap', rows: { profile: createDemoKitchen().profile } });
  await pressControl('Choose from library');
  await pressControl('Add to kitchen, 1');
  expect(await screen.findByLabelText('Kohlrabi, 2 pcs')).toBeOnTheScreen();
});

it('links to the system settings when the camera is denied', async () => {
  setCameraPermission(false);
  await renderApp({ path: 'snap' });
  await pressControl('Open settings');
  expect(openSettings).toHaveBeenCalledTimes(1);
});

it('offers a way back from a screen that throws', async () => {
  const spies = [
    jest.spyOn(console, 'error').mockImplementation(() => {}),
    jest.spyOn(strings.account, 'describeProfile').mockImplementation(() => {
      throw new Error('render failure');
    }),
  ];
  await renderApp({ path: 'settings' });
  await screen.findByText('Something went wrong here');
  await pressControl('Back');

  expect(await screen.findByText('1 day left')).toBeOnTheScreen();
  spies.forEach((spy) => spy.mockRestore());
});
