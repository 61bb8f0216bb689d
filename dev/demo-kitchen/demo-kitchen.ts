import { addDaysToDate, type LocalDate, toLocalDate } from '@domain/calendar/local-date';
import { normalizeName } from '@domain/food/normalize-name';
import type { HouseholdRows } from '@domain/household/collections';
import { deriveId } from '@domain/household/derive-id';
import { derivePlanEntryId } from '@domain/plan/edit-plan';
import type { PlanEntry } from '@domain/plan/plan-entry';
import { PROFILE_ID } from '@domain/profile/profile';
import type { MealSlot, Recipe } from '@domain/recipe/recipe';
import type { ShoppingItem, ShoppingSource } from '@domain/shopping/shopping-item';
import { createShoppingItem } from '@domain/shopping/shopping-list';
import { createDemoInventory } from './demo-inventory';
import { DEMO_HOUSEHOLD_SIZE, DEMO_RECIPES } from './demo-recipes';

const PLANNED_MEALS: [dayOffset: number, slot: MealSlot, recipeOrNote: Recipe | string][] = [
  [-2, 'dinner', 'Pizza night'],
  [-1, 'lunch', DEMO_RECIPES.soup],
  [0, 'lunch', 'Leftover soup'],
  [0, 'dinner', DEMO_RECIPES.roastChicken],
  [1, 'breakfast', DEMO_RECIPES.pancakes],
  [1, 'dinner', DEMO_RECIPES.curry],
  [2, 'dinner', DEMO_RECIPES.salmonBowl],
];

const SHOPPING_ENTRIES: (Pick<ShoppingItem, 'name'> & Partial<ShoppingItem>)[] = [
  { name: 'coconut milk' },
  { name: 'ginger' },
  { name: 'salmon' },
  { name: 'avocado', manualAmounts: [{ quantity: 2, unit: 'pcs' }] },
  { name: 'coffee', manualAmounts: [{ quantity: 1, unit: 'pack' }] },
  { name: 'orange juice', manualAmounts: [{ quantity: 1, unit: 'l' }], checked: true },
];

function createDemoPlan(today: LocalDate): PlanEntry[] {
  return PLANNED_MEALS.map(([dayOffset, slot, meal]) => {
    const position = { date: addDaysToDate(today, dayOffset), slot };
    const content =
      typeof meal === 'string'
        ? { recipeId: null, title: null, note: meal }
        : { recipeId: meal.id, title: meal.title, note: null };
    return { id: derivePlanEntryId(position), ...position, ...content, servings: null, cookedRecipeId: null };
  });
}

function listRecipeSources(ingredientName: string): ShoppingSource[] {
  return Object.values(DEMO_RECIPES).flatMap(({ id, title, ingredients }) =>
    ingredients
      .filter(({ name }) => name === ingredientName)
      .map(({ quantity, unit }) => ({
        quantity,
        unit,
        recipeId: id,
        title,
        planEntryId: null,
        isOverridden: false,
      })),
  );
}

function createDemoShoppingList(now: number): ShoppingItem[] {
  return SHOPPING_ENTRIES.map(({ name, manualAmounts = [], checked = false }) => {
    const fields = {
      name,
      normalizedName: normalizeName(name),
      manualAmounts,
      sources: listRecipeSources(name),
    };
    return {
      ...createShoppingItem(fields, { createId: () => deriveId('demo-shopping', name), now }),
      checked,
    };
  });
}

/** A sample household. Its best-before and plan dates are relative to `now`, and its ids are stable. */
export function createDemoKitchen(now = Date.now()): HouseholdRows {
  const today = toLocalDate(new Date(now));
  return {
    profile: [
      {
        id: PROFILE_ID,
        householdSize: DEMO_HOUSEHOLD_SIZE,
        diets: [],
        appliances: ['stovetop', 'oven', 'microwave', 'blender', 'toaster'],
        createdAt: now,
      },
    ],
    inventory: createDemoInventory(today),
    recipes: Object.values(DEMO_RECIPES),
    favorites: [DEMO_RECIPES.curry, DEMO_RECIPES.pancakes, DEMO_RECIPES.roastChicken].map(({ id }) => ({
      id: deriveId('favorite', id),
      recipeId: id,
      savedAt: now,
    })),
    plan: createDemoPlan(today),
    shopping: createDemoShoppingList(now),
  };
}
