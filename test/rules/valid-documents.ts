import { serverTimestamp, Timestamp } from 'firebase/firestore';
import type { CollectionName } from '@domain/household/collections';

const ROW_ID = '0b9f6f0c-3c1e-4d55-9a53-6f3f0a6f2b11';
const RECIPE_ID = '7d0c5a52-8e0b-4f0e-8d0f-2a4f4d1c9e22';
const CREATED_AT = Timestamp.fromMillis(Date.UTC(2026, 0, 1));

export const INGREDIENT = { name: 'Eggs', normalizedName: 'egg', quantity: 2, unit: 'pcs', optional: false };

const REQUIRED_FIELDS = {
  profile: { householdSize: 2, diets: ['vegan'], appliances: ['oven'], createdAt: CREATED_AT },
  inventory: {
    name: 'Eggs',
    normalizedName: 'egg',
    quantity: 6,
    unit: 'pcs',
    location: 'fridge',
    bestBefore: null,
    source: 'manual',
  },
  recipes: {
    origin: 'own',
    externalId: null,
    title: 'Omelet',
    mealType: 'any',
    minutes: 10,
    servings: 2,
    appliances: ['stovetop'],
    ingredients: [INGREDIENT],
    steps: ['Whisk and fry.'],
    imageUrl: null,
    createdAt: CREATED_AT,
  },
  favorites: { recipeId: RECIPE_ID, savedAt: CREATED_AT },
  plan: { date: '2026-01-06', slot: 'dinner', recipeId: RECIPE_ID, note: null },
  shopping: {
    name: 'Milk',
    normalizedName: 'milk',
    quantity: null,
    unit: null,
    fromRecipeId: null,
    checked: false,
    createdAt: CREATED_AT,
  },
};

export function getRowPath(collection: CollectionName): string {
  return `${collection}/${collection === 'profile' ? 'main' : ROW_ID}`;
}

/** Returns a document with every required field and no optional one. */
export function buildDocument(collection: CollectionName, userId: string, overrides = {}) {
  return {
    id: ROW_ID,
    userId,
    ...REQUIRED_FIELDS[collection],
    updatedAt: Timestamp.now(),
    deleted: false,
    syncedAt: serverTimestamp(),
    ...overrides,
  };
}
