import { expect, type Locator, type Page } from '@playwright/test';
import intersection from 'lodash/intersection';
import { createDemoKitchen } from '../../dev/demo-kitchen/demo-kitchen';
import { test } from '../support/browser-test';
import { createProfile, seedRows } from '../support/household-rows';

const FUNCTION_URL = '**/suggestMeals';
const { inventory } = createDemoKitchen();
const launchOptions = { rows: { inventory }, path: '/meals' };

function getCards(page: Page, sectionName = 'Made for your kitchen'): Locator {
  return page.getByRole('region', { name: sectionName }).getByRole('button', { name: /You have/ });
}

/** Waits for the suggestion cards, and returns the first two lines of each. */
async function readCards(page: Page): Promise<{ title: string; facts: string; minutes: number }[]> {
  await expect(getCards(page).first()).toBeVisible();
  return (await getCards(page).allInnerTexts()).map((text) => {
    const [title = '', facts = ''] = text.trim().split('\n');
    return { title, facts, minutes: parseInt(facts, 10) };
  });
}

async function findDinners(page: Page, timeLabel = 'Any time'): Promise<void> {
  await page.getByRole('radio', { name: 'Dinner' }).click();
  await page.getByRole('radio', { name: timeLabel }).click();
  await page.getByRole('button', { name: 'Find meals' }).click();
}

test('suggests nothing that needs an absent oven or exceeds the time limit', async ({ page, openApp }) => {
  await openApp({
    rows: { inventory, profile: [createProfile({ appliances: ['stovetop'] })] },
    path: '/meals',
  });
  await findDinners(page, '30 min');
  const cards = await readCards(page);

  expect(cards).toHaveLength(8);
  expect(cards.filter(({ facts, minutes }) => minutes <= 30 && !facts.includes('Oven'))).toEqual(cards);
});

test('sorts the cards by time', async ({ page, openApp }) => {
  await openApp(launchOptions);
  await findDinners(page, '90 min');
  await page.getByRole('button', { name: 'Sort by Time' }).click();
  await expect(page.getByRole('button', { name: 'Sorted by Time' })).toBeVisible();
  const minutes = (await readCards(page)).map((card) => card.minutes);

  expect(minutes).toEqual([...minutes].sort((a, b) => a - b));
});

test('shows the classics that a time limit hid once it is removed', async ({ page, openApp }) => {
  await openApp(launchOptions);
  await findDinners(page, '45 min');
  await expect(page.getByText('hidden while a time limit is on')).toBeVisible();
  await page.getByRole('button', { name: 'Search with any time' }).click();

  await expect(getCards(page, 'Classic recipes').first()).toContainText('— ·');
});

test('"Show others" replaces every card', async ({ page, openApp }) => {
  await openApp(launchOptions);
  await findDinners(page);
  const firstTitles = (await readCards(page)).map(({ title }) => title);
  await Promise.all([
    page.waitForResponse(FUNCTION_URL),
    page.getByRole('button', { name: 'Show others' }).click(),
  ]);
  const nextTitles = (await readCards(page)).map(({ title }) => title);

  expect(intersection(firstTitles, nextTitles)).toEqual([]);
});

test('searches at once from the "use soon" banner', async ({ page, openApp }) => {
  await openApp({ rows: { inventory } });
  await page.getByRole('button', { name: /use soon/ }).click();

  await expect(getCards(page).filter({ hasText: 'Uses up' }).first()).toBeVisible();
});

test('labels the results of another meal type', async ({ page, openApp }) => {
  await openApp(launchOptions);
  await findDinners(page, '30 min');
  await page.getByRole('radio', { name: 'Breakfast' }).click();

  await expect(page.getByText('These are for dinner in 30 min')).toBeVisible();
});

test('hides the results when the diets change', async ({ page, openApp, user }) => {
  await openApp(launchOptions);
  await findDinners(page);
  await expect(getCards(page).first()).toBeVisible();
  await seedRows(user.uid, { profile: [createProfile({ diets: ['vegan'] })] });

  await expect(page.getByText('Your kitchen profile has changed')).toBeVisible();
  await expect(getCards(page)).toHaveCount(0);
});

test('can favorite an opened suggestion after a restart without the server', async ({
  page,
  openApp,
  network,
}) => {
  await openApp(launchOptions);
  await findDinners(page);
  const [firstCard] = await readCards(page);
  await getCards(page).first().click();
  await expect(page).toHaveURL(/recipes/);

  await network.setEmulatorState('refusing');
  await page.reload();
  await page.getByRole('button', { name: 'Save to favorites' }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('tab', { name: 'Saved' }).click();

  await expect(page.getByRole('button', { name: `${firstCard?.title}. You have` })).toBeVisible();
});

test('disables "Find meals" while offline', async ({ page, openApp, network }) => {
  await openApp(launchOptions);
  await expect(page.getByRole('button', { name: 'Find meals' })).toBeEnabled();
  await network.setOffline(true);

  await expect(page.getByText('Needs a connection')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Find meals' })).toBeDisabled();
});

test('recovers from a malformed response with "Try again"', async ({ page, openApp }) => {
  await openApp(launchOptions);
  await page.route(FUNCTION_URL, (route) => route.fulfill({ json: { result: { recipes: 'none' } } }));
  await findDinners(page);
  await expect(page.getByText("Couldn't read results")).toBeVisible();
  await page.unroute(FUNCTION_URL);
  await page.getByRole('button', { name: 'Try again' }).click();

  await expect(getCards(page).first()).toBeVisible();
});

test('asks for food, not for more time, after a search with an empty kitchen', async ({ page, openApp }) => {
  await openApp({ path: '/meals' });
  await Promise.all([page.waitForResponse(FUNCTION_URL), findDinners(page, '15 min')]);

  await expect(page.getByRole('heading', { name: 'Meals start with your kitchen' })).toBeVisible();
});
