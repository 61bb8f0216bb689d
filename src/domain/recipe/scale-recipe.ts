import { clampAmount, scaleAmount } from '@domain/amount/scale-amount';
import type { Recipe, RecipeIngredient } from './recipe';

/** Matches the normalized names of foods that are only used whole, unlike an onion or a lemon. */
const INDIVISIBLE_FOOD_PATTERN =
  /(^| )(egg|egg white|yolk|leaf|garlic|clove|anise|cardamom|stick|tortilla|wrap|wrapper|shell|pita|naan|bun|roll|bagel|muffin|bread|bacon|sausage|chop|thigh|drumstick|wing|fillet|anchovy|shrimp|green onion)$/;

export function isIndivisibleFood(normalizedName: string): boolean {
  return INDIVISIBLE_FOOD_PATTERN.test(normalizedName);
}

/** Like `scaleAmount`, but keeps a whole count of an indivisible food, such as eggs, whole. */
export function scaleIngredient(ingredient: RecipeIngredient, factor: number): RecipeIngredient {
  const { quantity, unit, normalizedName } = ingredient;
  const isWholeCount = quantity !== null && Number.isInteger(quantity) && (unit === null || unit === 'pcs');
  const amount =
    isWholeCount && isIndivisibleFood(normalizedName)
      ? clampAmount({ quantity: Math.max(1, Math.round(quantity * factor)), unit })
      : scaleAmount(ingredient, factor);
  return { ...ingredient, ...amount };
}

export function scaleRecipe(recipe: Recipe, servings: number): Recipe {
  if (servings === recipe.servings) return recipe;
  const factor = servings / recipe.servings;
  const ingredients = recipe.ingredients.map((ingredient) => scaleIngredient(ingredient, factor));
  return { ...recipe, servings, ingredients };
}
