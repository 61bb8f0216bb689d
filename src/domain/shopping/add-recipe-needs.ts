import difference from 'lodash/difference';
import isEqual from 'lodash/isEqual';
import partition from 'lodash/partition';
import uniqBy from 'lodash/uniqBy';
import type { Amount } from '@domain/amount/amount';
import { subtractAmounts } from '@domain/amount/sum-amounts';
import type { HouseholdRows } from '@domain/household/collections';
import type { RowChange } from '@domain/household/row-change';
import type { PlanEntry } from '@domain/plan/plan-entry';
import type { Recipe, RecipeIngredient } from '@domain/recipe/recipe';
import type { ShoppingItem, ShoppingSource } from './shopping-item';
import {
  createShoppingItem,
  diffShoppingLists,
  findUncheckedItem,
  hasContributions,
  listItemAmounts,
  setContributions,
  sumToNonEmpty,
  type RowContext,
} from './shopping-list';

export type ShoppingRows = Pick<HouseholdRows, 'shopping' | 'plan'>;

type SourceLink = Pick<ShoppingSource, 'recipeId' | 'planEntryId' | 'title'>;
type SourcePredicate = (source: ShoppingSource) => boolean;

/** How much of one food one recipe, or one planned meal, needs. */
export interface RecipeNeed {
  name: string;
  normalizedName: string;
  amounts: Amount[];
  link: SourceLink;
}

/**
 * Returns one need per food in `ingredients`, which are rows of the scaled `recipe`. A food that the recipe
 * requires in several rows is summed.
 */
export function createRecipeNeeds(
  recipe: Recipe,
  ingredients: readonly RecipeIngredient[],
  planEntryId: string | null = null,
): RecipeNeed[] {
  const countedIngredients = [
    ...recipe.ingredients.filter((ingredient) => !ingredient.optional),
    ...ingredients.filter((ingredient) => ingredient.optional),
  ];
  return uniqBy(ingredients, 'normalizedName').map(({ name, normalizedName }) => ({
    name,
    normalizedName,
    amounts: sumToNonEmpty(countedIngredients.filter((row) => row.normalizedName === normalizedName)),
    link: { recipeId: recipe.id, planEntryId, title: recipe.title },
  }));
}

/** A source whose plan entry was cleared, or now holds another recipe, counts as unplanned. */
function isPlanned(source: ShoppingSource, plan: readonly PlanEntry[]): boolean {
  return plan.some((entry) => entry.id === source.planEntryId && entry.recipeId === source.recipeId);
}

/** Puts `replacements` at the index of the first source that matches `isReplaced`, or at the end. */
function replaceSources(
  item: ShoppingItem,
  isReplaced: SourcePredicate,
  replacements: ShoppingSource[],
): ShoppingItem {
  const index = item.sources.findIndex(isReplaced);
  const sources = item.sources.filter((source) => !isReplaced(source));
  sources.splice(index === -1 ? sources.length : index, 0, ...replacements);
  return setContributions(item, { sources });
}

/** `foodItems` are the rows of the need's food. Returns those rows with the need added. */
function addNeedToFood(
  foodItems: ShoppingItem[],
  need: RecipeNeed,
  plan: readonly PlanEntry[],
  context: RowContext,
): ShoppingItem[] {
  const { name, normalizedName, link } = need;
  const isSameRecipe: SourcePredicate = (source) => source.recipeId === link.recipeId;
  const isReplaced: SourcePredicate = (source) =>
    isSameRecipe(source) && (source.planEntryId === link.planEntryId || !isPlanned(source, plan));

  const linkedItems = foodItems.filter((item) => item.sources.some(isReplaced));
  const isListedByPlanOnly =
    linkedItems.length === 0 && foodItems.some((item) => item.sources.some(isSameRecipe));
  if (link.planEntryId === null && isListedByPlanOnly) return foodItems;

  const boughtSources = linkedItems
    .filter((item) => item.checked)
    .flatMap((item) => item.sources.filter(isReplaced));
  const amounts = boughtSources.length > 0 ? subtractAmounts(need.amounts, boughtSources) : need.amounts;
  const target = findUncheckedItem([...linkedItems, ...foodItems], normalizedName);
  const isOverridden = target?.sources.some((source) => isReplaced(source) && source.isOverridden) ?? false;
  const sources = amounts.map((amount) => ({ ...amount, ...link, isOverridden }));

  const updatedItems = foodItems.flatMap((item) => {
    if (item !== target && !linkedItems.includes(item)) return [item];
    if (item.checked) return [relinkSources(item, isReplaced, link)];
    return [replaceSources(item, isReplaced, item === target ? sources : [])].filter(hasContributions);
  });
  if (target || sources.length === 0) return updatedItems;
  return [...updatedItems, createShoppingItem({ name, normalizedName, sources, manualAmounts: [] }, context)];
}

/** Changes the link of the sources that match `isRelinked`. No amount changes. */
export function relinkSources(
  item: ShoppingItem,
  isRelinked: SourcePredicate,
  link: Partial<SourceLink>,
): ShoppingItem {
  return {
    ...item,
    sources: item.sources.map((source) => (isRelinked(source) ? { ...source, ...link } : source)),
  };
}

function applyNeeds(
  { shopping, plan }: ShoppingRows,
  needs: readonly RecipeNeed[],
  context: RowContext,
): readonly ShoppingItem[] {
  return needs.reduce((items, need) => {
    const [foodItems, otherItems] = partition(items, (item) => item.normalizedName === need.normalizedName);
    return [...otherItems, ...addNeedToFood(foodItems, need, plan, context)];
  }, shopping);
}

/**
 * Idempotent. A need replaces the sources of the same recipe and plan entry, and that recipe's unplanned
 * ones. What a checked row already covers is subtracted, and any remainder goes to an unchecked row.
 */
export function addRecipeNeeds(
  rows: ShoppingRows,
  needs: readonly RecipeNeed[],
  context: RowContext,
): RowChange[] {
  return diffShoppingLists(rows.shopping, applyNeeds(rows, needs, context));
}

/** True when `addRecipeNeeds` would neither create a row nor change a row's amounts. */
export function areNeedsListed(rows: ShoppingRows, needs: readonly RecipeNeed[]): boolean {
  // Rows of other foods cannot change, and excluding them keeps the dry run fast on a long list.
  const neededNames = new Set(needs.map((need) => need.normalizedName));
  const shopping = rows.shopping.filter((item) => neededNames.has(item.normalizedName));
  const dryRunItems = applyNeeds({ shopping, plan: rows.plan }, needs, { createId: () => '', now: 0 });
  return difference(dryRunItems, shopping).every((item) => {
    const storedItem = shopping.find(({ id }) => id === item.id);
    return storedItem !== undefined && isEqual(listItemAmounts(storedItem), listItemAmounts(item));
  });
}
