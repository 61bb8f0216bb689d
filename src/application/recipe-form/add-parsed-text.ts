import { findFood } from '@domain/food/find-food';
import { toTypedFood } from '@domain/inventory/typed-food';
import { findAppliances } from '@domain/parsing/find-appliances';
import type { ParsedLine } from '@domain/parsing/parse-line';
import { parseList, type ParsedEntry } from '@domain/parsing/parse-list';
import { parseRecipeText, type ParsedRecipeText } from '@domain/parsing/parse-recipe-text';
import { parseSteps } from '@domain/parsing/parse-steps';
import { LIMITS } from '@domain/validation/limits';
import type { IngredientRowValues, RecipeFormValues } from './form-values';

/** With fewer known foods, the lines may be the start of a method that was misread as ingredients. */
const MIN_KNOWN_FOOD_COUNT = 2;

export function toIngredientRow(line: ParsedLine): IngredientRowValues {
  return { ...toTypedFood(line), optional: line.optional };
}

function appendLines(text: string, lines: readonly string[]): string {
  return [text, ...lines].join('\n').trim();
}

/** An entry that is invalid or exceeds LIMITS.ingredientCount goes to `pendingIngredients`. */
function appendIngredients(values: RecipeFormValues, entries: readonly ParsedEntry[]): RecipeFormValues {
  const ingredients = [...values.ingredients];
  const rejectedLines: string[] = [];
  for (const { text, result } of entries) {
    if (result.ok && ingredients.length < LIMITS.ingredientCount)
      ingredients.push(toIngredientRow(result.value));
    else rejectedLines.push(text);
  }
  return {
    ...values,
    ingredients,
    pendingIngredients: appendLines(values.pendingIngredients, rejectedLines),
  };
}

/** A step that exceeds LIMITS.stepCount goes to `pendingSteps`. */
function appendSteps(values: RecipeFormValues, steps: readonly string[]): RecipeFormValues {
  const capacity = Math.max(0, LIMITS.stepCount - values.steps.length);
  return {
    ...values,
    steps: [...values.steps, ...steps.slice(0, capacity).map((text) => ({ text }))],
    pendingSteps: appendLines(values.pendingSteps, steps.slice(capacity)),
  };
}

function addPendingIngredients(values: RecipeFormValues): RecipeFormValues {
  const entries = parseList(values.pendingIngredients);
  if (!entries.ok || entries.value.length === 0) return values;
  return appendIngredients({ ...values, pendingIngredients: '' }, entries.value);
}

function addPendingSteps(values: RecipeFormValues): RecipeFormValues {
  const steps = parseSteps(values.pendingSteps);
  if (!steps.ok || steps.value.length === 0) return values;
  return appendSteps({ ...values, pendingSteps: '' }, steps.value);
}

/** Converts the text of both add fields to rows. Text that cannot be converted stays in its field. */
export function addPendingText(values: RecipeFormValues): RecipeFormValues {
  return addPendingSteps(addPendingIngredients(values));
}

/** Appends the rows of `recipe`. Keeps a non-empty title, minutes and appliances, and the servings of existing rows. */
export function addParsedRecipe(values: RecipeFormValues, recipe: ParsedRecipeText): RecipeFormValues {
  const hasIngredients = values.ingredients.length > 0;
  const details = {
    title: values.title.trim() || (recipe.title ?? ''),
    minutes: values.minutes.trim() || String(recipe.minutes ?? ''),
    appliances: values.appliances.length > 0 ? values.appliances : findAppliances(recipe.steps),
    servings: hasIngredients ? values.servings : String(recipe.servings ?? values.servings),
  };
  return appendSteps(appendIngredients({ ...values, ...details }, recipe.ingredients), recipe.steps);
}

/** Returns null unless `text` has both an ingredient list and a method. */
export function detectWholeRecipe(text: string): ParsedRecipeText | null {
  const recipe = parseRecipeText(text);
  if (!recipe.ok || recipe.value.steps.length === 0) return null;
  const knownFoods = recipe.value.ingredients.filter(
    ({ result }) => result.ok && findFood(result.value.name),
  );
  return knownFoods.length >= MIN_KNOWN_FOOD_COUNT ? recipe.value : null;
}
