import { expect, type Page } from '@playwright/test';
import {
  buildIngredient,
  buildItem,
  buildRecipe,
  buildRows,
} from '@domain/household/__fixtures__/row-builders';
import { addPlannedRecipe, planDinner } from '@domain/shopping/__fixtures__/shopping-actions';
import { test } from '../support/browser-test';
import { createProfile, readRows, seedRows } from '../support/household-rows';
import { getButton } from '../support/locators';

const MONDAY = '2026-07-13';
const THURSDAY = '2026-07-16';
const FRIDAY = '2026-07-17';
const SATURDAY = '2026-07-18';

const pizza = buildRecipe('Pizza', [buildIngredient('tomato', 200, 'g')]);
const ragu = buildRecipe('Ragu', [buildIngredient('tomato', 350, 'g')]);

const baseRows = buildRows({ profile: [createProfile()], recipes: [pizza, ragu] });
const twoDinnerRows = planDinner(planDinner(baseRows, pizza, THURSDAY), ragu, FRIDAY);

function getDinnerSlot(page: Page, weekday: string) {
  return getButton(page, new RegExp(`${weekday} dinner, .*:`));
}

async function longPressDinnerSlot(page: Page, weekday: string) {
  await getDinnerSlot(page, weekday).click({ delay: 1_000 });
}

async function openShoppingTab(page: Page) {
  await page.getByRole('tab', { name: 'Shopping' }).click();
}

test.describe('on a Thursday', () => {
  test.use({ timezoneId: 'UTC' });
  test.beforeEach(({ page }) => page.clock.setSystemTime(`${THURSDAY}T12:00:00Z`));

  test('a recipe added to Tuesday dinner is still there after a restart', async ({ page, openApp }) => {
    await openApp({ rows: baseRows, path: '/plan' });
    await getDinnerSlot(page, 'Tuesday').click();
    await getButton(page, /^Ragu/).click();
    await expect(getButton(page, 'Undo')).toBeVisible();

    await page.reload();

    await expect(getDinnerSlot(page, 'Tuesday')).toContainText('Ragu');
  });

  test('a planned meal keeps the servings that it was added with', async ({ page, openApp }) => {
    await openApp({ rows: baseRows, path: '/recipes/ragu' });
    await getButton(page, 'Increase servings').click();
    const servingsText = await page.getByText(/^Serves /).textContent();
    await getButton(page, 'Add to plan').click();
    await getButton(page, /, Today:/).click();
    await getButton(page, 'Undo').waitFor();

    await page.goto('/plan');
    await getDinnerSlot(page, 'Thursday').click();

    await expect(page.getByText(/^Serves /)).toHaveText(servingsText);
  });

  test('cooking a planned meal marks its slot', async ({ page, openApp }) => {
    await openApp({ rows: twoDinnerRows, path: '/plan' });
    await getDinnerSlot(page, 'Friday').click();
    await getButton(page, 'Cook').click();
    await getButton(page, 'I cooked this').click();
    await getButton(page, 'Done').click();
    await expect(getButton(page, 'Cook')).toBeVisible();

    await getButton(page, 'Back').click();

    await expect(getDinnerSlot(page, 'Friday')).toHaveAccessibleName(/Ragu, cooked$/);
  });

  test('a note can be edited', async ({ page, openApp }) => {
    await openApp({ path: '/plan' });
    await getDinnerSlot(page, 'Monday').click();
    await getButton(page, 'Leftovers').click();

    await getButton(page, 'Monday dinner, Jul 13: Leftovers').click();
    await page.getByRole('textbox', { name: 'Note' }).fill('Leftover soup');
    await getButton(page, 'Save note').click();

    await expect(getDinnerSlot(page, 'Monday')).toContainText('Leftover soup');
  });

  test('Undo restores a slot that a long press cleared', async ({ page, openApp }) => {
    await openApp({ rows: twoDinnerRows, path: '/plan' });
    await longPressDinnerSlot(page, 'Thursday');
    await expect(getDinnerSlot(page, 'Thursday')).toHaveAccessibleName(/Nothing planned/);

    await getButton(page, 'Undo').click();

    await expect(getDinnerSlot(page, 'Thursday')).toContainText('Pizza');
  });

  test('moving an entry to an occupied slot can swap the two', async ({ page, openApp }) => {
    await openApp({ rows: twoDinnerRows, path: '/plan' });
    await getButton(page, 'Edit plan').click();
    await getDinnerSlot(page, 'Thursday').click();
    await getButton(page, 'Move').click();
    await getDinnerSlot(page, 'Friday').click();
    await getButton(page, 'Swap them').click();

    await expect(getDinnerSlot(page, 'Thursday')).toContainText('Ragu');
    await expect(getDinnerSlot(page, 'Friday')).toContainText('Pizza');
  });

  test('an entry copied to the next week is in both weeks', async ({ page, openApp }) => {
    await openApp({ rows: twoDinnerRows, path: '/plan' });
    await getButton(page, 'Edit plan').click();
    await getDinnerSlot(page, 'Friday').click();
    await getButton(page, 'Copy').click();
    await getButton(page, 'Next week').click();
    await getDinnerSlot(page, 'Monday').click();

    await expect(getButton(page, 'Monday dinner, Jul 20: Ragu')).toBeVisible();
    await getButton(page, /Back to this week/).click();
    await expect(getButton(page, 'Friday dinner, Jul 17: Ragu')).toBeVisible();
  });

  test('an occupied slot is overwritten only after a confirmation', async ({ page, openApp }) => {
    await openApp({ rows: twoDinnerRows, path: '/plan' });
    await getDinnerSlot(page, 'Thursday').click();
    await getButton(page, 'Add to plan').click();
    await getButton(page, 'Fri 17, Tomorrow: Ragu').click();
    await getButton(page, 'Replace').click();
    await getButton(page, 'Back').click();

    await expect(getDinnerSlot(page, 'Friday')).toContainText('Pizza');
  });

  test('missing items are summed across meals and cannot be added twice', async ({ page, openApp }) => {
    const chili = buildRecipe('Chili', [buildIngredient('ground beef', 500, 'g')]);
    await openApp({ rows: planDinner(planDinner(baseRows, chili, FRIDAY), chili, SATURDAY), path: '/plan' });
    await getButton(page, "Add plan's missing items, 1").click();
    await getButton(page, 'Add to shopping list, 1').click();

    await getButton(page, "Add plan's missing items").click();
    await expect(page.getByText('Nothing more to add')).toBeVisible();
    await getButton(page, 'Open shopping list').click();

    await expect(getButton(page, /^Edit Ground beef/)).toHaveAccessibleName('Edit Ground beef, Chili, 1 kg');
  });

  test('the missing items of past meals are excluded in one tap', async ({ page, openApp, user }) => {
    const soup = buildRecipe('Soup', [buildIngredient('leek', 2)]);
    const fishPie = buildRecipe('Pie', [buildIngredient('cod', 400, 'g')]);
    await openApp({ rows: planDinner(planDinner(baseRows, soup, MONDAY), fishPie, FRIDAY), path: '/plan' });
    await getButton(page, "Add plan's missing items, 2").click();

    await getButton(page, 'Leave out: Already past').click();
    await getButton(page, 'Add to shopping list, 1').click();

    await expect.poll(() => readRows(user.uid, 'shopping')).toMatchObject([{ name: 'cod' }]);
  });

  test("the preview states the week's shortfall of a food in the kitchen", async ({ page, openApp }) => {
    const inventory = [buildItem('tomato', { quantity: 400, unit: 'g' })];
    await openApp({ rows: { ...twoDinnerRows, inventory }, path: '/plan' });
    await getButton(page, "Add plan's missing items").click();

    await expect(page.getByText('the week is 150 g short')).toBeVisible();
  });

  test('clearing a slot offers to reduce the shopping list', async ({ page, openApp }) => {
    const rows = addPlannedRecipe(addPlannedRecipe(baseRows, pizza, FRIDAY), ragu, THURSDAY);
    await openApp({ rows, path: '/plan' });
    await longPressDinnerSlot(page, 'Thursday');
    await expect(page.getByText('Tomato: 200 g instead of 550 g')).toBeVisible();

    await getButton(page, 'Update list').click();
    await openShoppingTab(page);

    await expect(getButton(page, 'Edit Tomato, Pizza, 200 g')).toBeVisible();
  });

  test('a synced entry whose recipe is absent opens as a note', async ({ page, openApp, user }) => {
    await openApp({ path: '/plan' });
    await seedRows(user.uid, { plan: twoDinnerRows.plan });

    await getButton(page, 'Friday dinner, Jul 17: Ragu').click();

    await expect(page.getByRole('textbox', { name: 'Note' })).toHaveValue('Ragu');
  });
});

for (const { timezoneId, time } of [
  { timezoneId: 'America/Los_Angeles', time: '2026-07-01T20:00:00-07:00' },
  { timezoneId: 'Pacific/Auckland', time: '2026-07-01T00:30:00+12:00' },
]) {
  test.describe(`in ${timezoneId}`, () => {
    test.use({ timezoneId });

    test('the picked date is stored unchanged', async ({ page, openApp, user }) => {
      await page.clock.setSystemTime(time);
      await openApp({ rows: baseRows, path: `/recipes/${ragu.id}` });
      await getButton(page, 'Add to plan').click();
      await page.getByLabel('Pick any date').fill('2026-07-19');
      await getButton(page, 'Add to Sunday dinner, Jul 19').click();

      await expect.poll(() => readRows(user.uid, 'plan')).toMatchObject([{ date: '2026-07-19' }]);
    });
  });
}

for (const { locale, firstWeekday } of [
  { locale: 'en-US', firstWeekday: 'Sunday' },
  { locale: 'en-GB', firstWeekday: 'Monday' },
]) {
  test.describe(`in locale ${locale}`, () => {
    test.use({ locale });

    test(`the week starts on ${firstWeekday}`, async ({ page, openApp }) => {
      await openApp({ path: '/plan' });
      await expect(getButton(page, / breakfast, /).first()).toHaveAccessibleName(new RegExp(firstWeekday));
    });
  });
}
