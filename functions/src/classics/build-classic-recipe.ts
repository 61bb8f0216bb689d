import partition from 'lodash/partition';
import type { FoodMatcher } from '@domain/food/match-food';
import { normalizeName } from '@domain/food/normalize-name';
import { deriveId } from '@domain/household/derive-id';
import type { Diet } from '@domain/profile/profile';
import type { MealSlot, Recipe, RecipeIngredient } from '@domain/recipe/recipe';
import { isSafeForDiets } from '@domain/recipe/recipe-diets';
import { CLASSIC_SERVINGS, type ClassicDish, type ClassicIngredient } from './classic-dish';

/** Ingredients whose kinds all cook by the same steps, unlike the kinds of flour. */
const REPLACEABLE_NAMES = new Set(['bread slices', 'breadcrumbs', 'noodles', 'pasta', 'soy sauce', 'stock']);
const LIST_FORMAT = new Intl.ListFormat('en-GB');

interface BuildContext {
  diets: readonly Diet[];
  matcher: FoodMatcher<{ name: string }>;
  mealType: MealSlot;
}

function buildIngredient([name, quantity, unit]: ClassicIngredient, optional: boolean): RecipeIngredient {
  return {
    name,
    normalizedName: normalizeName(name),
    quantity: quantity ?? null,
    unit: unit ?? null,
    optional,
  };
}

/** Replaces an unsafe ingredient with a safe kind that is in the kitchen, such as gluten-free pasta. */
function adaptIngredient(ingredient: RecipeIngredient, { diets, matcher }: BuildContext): RecipeIngredient {
  if (!REPLACEABLE_NAMES.has(ingredient.name) || isSafeForDiets(ingredient.name, diets)) return ingredient;
  const safeItem = matcher.findMatches(ingredient.name).find((item) => isSafeForDiets(item.name, diets));
  if (!safeItem) return ingredient;
  const name = normalizeName(safeItem.name);
  return { ...ingredient, name, normalizedName: name };
}

function listServingSteps(ingredients: readonly RecipeIngredient[]): string[] {
  const names = ingredients.filter(({ optional }) => optional).map(({ name }) => name);
  return names.length > 0 ? [`Serve with the ${LIST_FORMAT.format(names)}, if using.`] : [];
}

/** Returns null when a required ingredient breaks a diet. Accompaniments that break one are omitted. */
export function buildClassicRecipe(dish: ClassicDish, context: BuildContext): Recipe | null {
  const allIngredients = [
    ...dish.ingredients.map((row) => buildIngredient(row, false)),
    ...(dish.accompaniments ?? []).map((row) => buildIngredient(row, true)),
  ].map((ingredient) => adaptIngredient(ingredient, context));
  const [ingredients, unsafeIngredients] = partition(allIngredients, ({ name }) =>
    isSafeForDiets(name, context.diets),
  );
  if (unsafeIngredients.some(({ optional }) => !optional)) return null;

  return {
    // The names are part of the id, so that a copy stored under other diets is never opened in its place.
    id: deriveId('classic', dish.slug, ...ingredients.map(({ name }) => name)),
    origin: 'external',
    externalId: dish.slug,
    title: dish.title,
    mealType: context.mealType,
    minutes: null,
    servings: CLASSIC_SERVINGS,
    appliances: [...dish.appliances],
    ingredients,
    steps: [...dish.steps, ...listServingSteps(ingredients)],
    imageUrl: null,
    // Set when the recipe is first stored.
    createdAt: 0,
    dishFamily: dish.dishFamily,
  };
}
