import fc from 'fast-check';
import { UNITS } from '@domain/amount/unit';
import { LOCATIONS } from '@domain/inventory/location';
import { APPLIANCES, DIETS, PROFILE_ID } from '@domain/profile/profile';
import { DISH_FAMILIES } from '@domain/recipe/dish-family';
import { MEAL_SLOTS, MEAL_TYPES } from '@domain/recipe/recipe';
import { LIMITS } from '@domain/validation/limits';

// Markup, control characters, joiners, combining marks, a lone surrogate, and 1 to 4 bytes of UTF-8.
const CHARACTERS = [...'aÉ卵🥚𠮷شאकﷺ<"\'/\\. \n\r\t\0\u200d\u202e\u2028\u0301\ufe0f', '\ud83e'];

function createText(maxLength: number) {
  const unit = fc.constantFrom(...CHARACTERS);
  return fc
    .oneof(
      fc.string({ unit, minLength: maxLength, maxLength }),
      fc.string({ unit, minLength: 1, maxLength }),
      fc.string({ unit: 'binary', minLength: 1, maxLength }),
      unit.map((character) => character.repeat(maxLength)),
      fc.constantFrom('constructor', '__proto__'),
    )
    .filter((text) => text.trim() !== '');
}

const id = fc.uuid();
const name = createText(LIMITS.nameLength);
const normalizedName = fc.constant('');
const title = createText(LIMITS.titleLength);
const quantity = fc.option(fc.double({ min: 0, minExcluded: true, max: LIMITS.quantity, noNaN: true }));
const amount = { quantity, unit: fc.option(createText(LIMITS.unitLength)) };
const instant = fc.integer({ min: 0, max: Date.UTC(9999, 0, 1) });
const localDate = instant.map((time) => new Date(time).toISOString().slice(0, 10));
const appliances = fc.subarray([...APPLIANCES]);

/** Rows that the schemas behind the forms accept. */
export const ROW_ARBITRARIES = {
  profile: fc.record({
    id: fc.constant(PROFILE_ID),
    householdSize: fc.integer({ min: 1, max: LIMITS.householdSize }),
    diets: fc.subarray([...DIETS]),
    appliances,
    createdAt: instant,
  }),
  inventory: fc.record({
    id,
    name,
    normalizedName,
    quantity,
    unit: fc.constantFrom(...UNITS),
    location: fc.constantFrom(...LOCATIONS),
    bestBefore: fc.option(localDate),
    source: fc.constantFrom('photo', 'manual'),
  }),
  recipes: fc.record({
    id,
    origin: fc.constantFrom('ai', 'external', 'own'),
    externalId: fc.option(id),
    title,
    mealType: fc.constantFrom(...MEAL_TYPES),
    minutes: fc.option(fc.integer({ min: 1, max: LIMITS.minutes })),
    servings: fc.integer({ min: 1, max: LIMITS.servings }),
    appliances,
    ingredients: fc.array(fc.record({ name, normalizedName, ...amount, optional: fc.boolean() }), {
      minLength: 1,
    }),
    steps: fc.array(createText(LIMITS.stepLength), { minLength: 1 }),
    imageUrl: fc.constant(null),
    createdAt: instant,
    dishFamily: fc.option(fc.constantFrom(...DISH_FAMILIES)),
  }),
  favorites: fc.record({ id, recipeId: id, savedAt: instant }),
  plan: fc.record({
    id,
    date: localDate,
    slot: fc.constantFrom(...MEAL_SLOTS),
    recipeId: fc.option(id),
    servings: fc.option(fc.integer({ min: 1, max: LIMITS.servings })),
    cookedRecipeId: fc.option(id),
    note: fc.option(createText(LIMITS.noteLength)),
    title: fc.option(title),
  }),
  shopping: fc.record({
    id,
    name,
    normalizedName,
    ...amount,
    fromRecipeId: fc.option(id),
    checked: fc.boolean(),
    createdAt: instant,
    sources: fc.array(fc.record({ recipeId: id, planEntryId: fc.option(id), title, ...amount })),
    manualAmounts: fc.array(fc.record(amount)),
  }),
};
