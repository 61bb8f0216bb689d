import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';
import type { Amount } from '@domain/amount/amount';
import { sumAmounts } from '@domain/amount/sum-amounts';
import type { LocalDate } from '@domain/calendar/local-date';
import type { FoodMatcher } from '@domain/food/match-food';
import type { HouseholdRows } from '@domain/household/collections';
import type { InventoryItem } from '@domain/inventory/inventory-item';
import { computeShortfalls } from '@domain/recipe/compute-shortfalls';
import { computeCoverage } from '@domain/recipe/coverage';
import { MEAL_SLOTS, type Recipe, type RecipeIngredient } from '@domain/recipe/recipe';
import { scaleRecipe } from '@domain/recipe/scale-recipe';
import { areNeedsListed, createRecipeNeeds, type RecipeNeed } from '@domain/shopping/add-recipe-needs';
import { isEntryCooked } from './cooked-entries';
import type { PlanEntry } from './plan-entry';
import { resolvePlanEntry } from './resolve-plan-entry';

interface PlannedMeal {
  entry: PlanEntry;
  /** Scaled to the entry's servings. */
  recipe: Recipe;
}

interface MealIngredient extends RecipeIngredient {
  meal: PlannedMeal;
}

/** One food, summed across either the week's past meals or its remaining ones. */
export interface WeekNeed {
  /** Unique within a WeekNeeds. */
  key: string;
  name: string;
  normalizedName: string;
  amounts: Amount[];
  meals: PlannedMeal[];
  isPast: boolean;
  isListed: boolean;
  /** The argument for `addRecipeNeeds`. */
  recipeNeeds: RecipeNeed[];
}

export interface WeekNeeds {
  /** Foods that are not in the kitchen. The needs of past meals come last. */
  missing: WeekNeed[];
  /** Foods that are in the kitchen, with the amount that the remaining meals need beyond it. */
  shortfalls: WeekNeed[];
}

interface WeekNeedsInput {
  rows: Pick<HouseholdRows, 'plan' | 'recipes' | 'shopping'>;
  dates: readonly LocalDate[];
  today: LocalDate;
  householdSize: number;
  matcher: FoodMatcher<InventoryItem>;
}

/** Includes the upcoming meals outside `dates`, because they use the same stock. */
function listUncookedMeals({ rows, dates, today, householdSize }: WeekNeedsInput): PlannedMeal[] {
  const entries = rows.plan.filter(
    (entry) => (dates.includes(entry.date) || entry.date >= today) && !isEntryCooked(entry),
  );
  return sortBy(entries, ['date', ({ slot }) => MEAL_SLOTS.indexOf(slot)]).flatMap((entry) => {
    const content = resolvePlanEntry(entry, rows.recipes);
    if (content.type !== 'recipe') return [];
    return { entry, recipe: scaleRecipe(content.recipe, entry.servings ?? householdSize) };
  });
}

function listMissingIngredients(
  meals: readonly PlannedMeal[],
  matcher: FoodMatcher<InventoryItem>,
): MealIngredient[] {
  return meals.flatMap((meal) =>
    computeCoverage(meal.recipe.ingredients, matcher).missing.map((row) => ({ ...row, meal })),
  );
}

function listShortIngredients(
  meals: readonly PlannedMeal[],
  matcher: FoodMatcher<InventoryItem>,
): MealIngredient[] {
  const ingredients = meals.flatMap((meal) => meal.recipe.ingredients.map((row) => ({ ...row, meal })));
  return [...computeShortfalls(ingredients, matcher)].map(([row, shortfall]) => ({ ...row, ...shortfall }));
}

function sumByFood(
  ingredients: readonly MealIngredient[],
  category: 'upcoming' | 'past' | 'shortfall',
  rows: WeekNeedsInput['rows'],
): WeekNeed[] {
  return uniqBy(ingredients, 'normalizedName').map(({ name, normalizedName }) => {
    const foodIngredients = ingredients.filter((row) => row.normalizedName === normalizedName);
    const meals = uniqBy(foodIngredients, 'meal').map(({ meal }) => meal);
    const recipeNeeds = meals.flatMap((meal) => {
      const mealIngredients = foodIngredients.filter((row) => row.meal === meal);
      return createRecipeNeeds(
        { ...meal.recipe, ingredients: mealIngredients },
        mealIngredients,
        meal.entry.id,
      );
    });
    return {
      key: `${category}:${normalizedName}`,
      name,
      normalizedName,
      amounts: sumAmounts(foodIngredients),
      meals,
      isPast: category === 'past',
      isListed: areNeedsListed(rows, recipeNeeds),
      recipeNeeds,
    };
  });
}

export function computeWeekNeeds(input: WeekNeedsInput): WeekNeeds {
  const { rows, dates, today, matcher } = input;
  const [pastMeals, allUpcomingMeals] = partition(
    listUncookedMeals(input),
    ({ entry }) => entry.date < today,
  );
  const isInWeek = ({ entry }: PlannedMeal): boolean => dates.includes(entry.date);
  const upcomingMeals = allUpcomingMeals.filter(isInWeek);
  const shortIngredients = listShortIngredients(allUpcomingMeals, matcher).filter(({ meal }) =>
    isInWeek(meal),
  );
  return {
    missing: [
      ...sumByFood(listMissingIngredients(upcomingMeals, matcher), 'upcoming', rows),
      ...sumByFood(listMissingIngredients(pastMeals, matcher), 'past', rows),
    ],
    shortfalls: sumByFood(shortIngredients, 'shortfall', rows),
  };
}
