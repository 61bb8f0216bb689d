import { expect, type Page } from '@playwright/test';
import type { DocumentData } from 'firebase-admin/firestore';
import { buildIngredient, buildItem, buildRecipe } from '@domain/household/__fixtures__/row-builders';
import type { CollectionName } from '@domain/household/collections';
import { derivePlanEntryId } from '@domain/plan/edit-plan';
import { SAMPLE_ROWS } from '@infrastructure/sync/__fixtures__/sample-rows';
import { getButton } from '../support/locators';
import { setItemQuantity } from './sync-steps';

const FRUITS = ['Apple', 'Banana', 'Lemon'];
const SLOTS = ['breakfast', 'lunch', 'dinner'] as const;

export const THURSDAY = '2026-07-16';

export const HOUSEHOLD_ROWS = {
  inventory: FRUITS.map((name) => buildItem(name, { quantity: 1 })),
  recipes: FRUITS.map((name) => buildRecipe(`${name} pie`, [buildIngredient('flour')], { id: name })),
  favorites: FRUITS.map((name) => ({ id: name, recipeId: name, savedAt: 0 })),
  plan: SLOTS.map((slot) => {
    const position = { date: THURSDAY, slot };
    return { ...position, id: derivePlanEntryId(position), recipeId: null, note: 'Soup', title: null };
  }),
  shopping: FRUITS.map((name) => ({ ...SAMPLE_ROWS.shopping, id: name, name })),
};

/** Three edits of HOUSEHOLD_ROWS. Each starts and ends on the screen at `path`. */
interface CollectionEdits {
  collection: CollectionName;
  path: string;
  applyEdit(page: Page, index: number): Promise<void>;
  expectShownEdits(page: Page, editCount: number): Promise<void>;
  countStoredEdits(documents: DocumentData[]): number;
}

export const COLLECTION_EDITS: CollectionEdits[] = [
  {
    collection: 'profile',
    path: '/settings',
    async applyEdit(page) {
      await getButton(page, /^Kitchen profile/).click();
      await getButton(page, 'Increase household size').click();
      await getButton(page, 'Save').click();
    },
    expectShownEdits: (page, editCount) =>
      expect(getButton(page, /^Kitchen profile/)).toContainText(`${2 + editCount} people`),
    countStoredEdits: ([profile]) => profile.householdSize - 2,
  },
  {
    collection: 'inventory',
    path: '/kitchen',
    applyEdit: (page, index) => setItemQuantity(page, FRUITS[index], 9),
    expectShownEdits: (page, editCount) => expect(getButton(page, /, 9 pcs/)).toHaveCount(editCount),
    countStoredEdits: (items) => items.filter((item) => item.quantity === 9).length,
  },
  {
    collection: 'recipes',
    path: '/saved',
    async applyEdit(page, index) {
      await getButton(page, new RegExp(`${FRUITS[index]} pie`)).click();
      await getButton(page, 'Edit recipe').click();
      await page.getByRole('textbox', { name: 'Title' }).fill(`${FRUITS[index]} tart`);
      await getButton(page, 'Save recipe').click();
      await getButton(page, 'Back').click();
    },
    expectShownEdits: (page, editCount) => expect(getButton(page, / tart/)).toHaveCount(editCount),
    countStoredEdits: (recipes) => recipes.filter((recipe) => recipe.title.endsWith('tart')).length,
  },
  {
    collection: 'favorites',
    path: '/saved',
    async applyEdit(page, index) {
      await getButton(page, new RegExp(`${FRUITS[index]} pie`)).click();
      await getButton(page, 'Remove from favorites').click();
      await getButton(page, 'Back').click();
    },
    async expectShownEdits(page, editCount) {
      await expect(page.getByRole('radio', { name: 'Favorites' })).toBeChecked();
      await expect(getButton(page, / pie/)).toHaveCount(FRUITS.length - editCount);
    },
    countStoredEdits: (favorites) => favorites.filter((favorite) => favorite.deleted).length,
  },
  {
    collection: 'plan',
    path: '/plan',
    async applyEdit(page, index) {
      await getButton(page, new RegExp(`Thursday ${SLOTS[index]}, .*: Soup`)).click();
      await page.getByRole('textbox', { name: 'Note' }).fill('Salad');
      await getButton(page, 'Save note').click();
    },
    expectShownEdits: (page, editCount) => expect(getButton(page, /: Salad/)).toHaveCount(editCount),
    countStoredEdits: (entries) => entries.filter((entry) => entry.note === 'Salad').length,
  },
  {
    collection: 'shopping',
    path: '/shopping',
    applyEdit: (page, index) => page.getByRole('checkbox', { name: FRUITS[index] }).click(),
    expectShownEdits: (page, editCount) =>
      expect(page.getByRole('checkbox', { checked: true })).toHaveCount(editCount),
    countStoredEdits: (items) => items.filter((item) => item.checked).length,
  },
];
