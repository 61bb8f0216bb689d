import range from 'lodash/range';
import uniqBy from 'lodash/uniqBy';
import type { FoodCategory } from '@domain/food/food';
import { deriveId } from '@domain/household/derive-id';
import type { ProfileSettings } from '@domain/profile/profile';
import { computeCoverage } from '@domain/recipe/coverage';
import { LIMITS } from '@domain/validation/limits';
import type { Candidate } from './candidate';
import type { Dish } from './dish';
import { resolveMethods, type ResolvedMethod } from './dish-slots';
import { fillSlots } from './fill-slots';
import type { CookingFood, Kitchen } from './kitchen';
import type { MealRequest } from './meal-request';
import { renderRecipe, type RenderedRecipe } from './rendering/render-recipe';

type Constraints = Pick<MealRequest, 'mealType' | 'time'>;

const MAX_VARIANT_COUNT = 3;
const PROTEIN_CATEGORIES: readonly FoodCategory[] = [
  'meat',
  'seafood',
  'egg',
  'plant-protein',
  'legume',
  'dairy',
  'nut',
];

function isMethodAvailable(
  { appliances, maxServings = Infinity }: ResolvedMethod,
  profile: ProfileSettings,
): boolean {
  return (
    profile.householdSize <= maxServings &&
    appliances.every((appliance) => profile.appliances.includes(appliance))
  );
}

function countVariants({ slots }: ResolvedMethod, kitchen: Kitchen): number {
  const choiceCounts = slots
    .filter(({ isInTitle }) => isInTitle)
    .map(({ foods }) => foods.filter(kitchen.findAvailableFood).length);
  return Math.min(MAX_VARIANT_COUNT, Math.max(1, ...choiceCounts));
}

/** Takes the first method that fits `maxMinutes`, in full or else in its quick form. */
function composeVariant(
  methods: readonly ResolvedMethod[],
  kitchen: Kitchen,
  variantIndex: number,
  maxMinutes: number,
): RenderedRecipe | null {
  for (const method of methods) {
    for (const isQuick of [false, true]) {
      const filledSlots = fillSlots(method.slots, kitchen, { variantIndex, isQuick });
      const rendered = filledSlots && renderRecipe(method, filledSlots, kitchen.profile);
      if (rendered && rendered.content.minutes <= maxMinutes) return rendered;
    }
  }
  return null;
}

function isProtein({ category, group }: CookingFood): boolean {
  return PROTEIN_CATEGORIES.includes(category) && group !== 'butter';
}

function toCandidate(
  dish: Dish,
  { content, requiredFoods, titleFoods }: RenderedRecipe,
  kitchen: Kitchen,
  { mealType }: Constraints,
): Candidate {
  const [mainFood] = requiredFoods;
  return {
    recipe: {
      ...content,
      id: deriveId('composed', JSON.stringify(content)),
      origin: 'ai',
      externalId: null,
      mealType,
      imageUrl: null,
      // The callable sets the time of the response.
      createdAt: 0,
      dishFamily: dish.family,
    },
    coverage: computeCoverage(content.ingredients, kitchen.matcher),
    dishName: dish.name,
    mainGroup: mainFood?.group ?? dish.name,
    isMainMissing: mainFood?.source === 'purchase',
    titleGroups: titleFoods.map(({ group }) => group),
    useSoonGroups: requiredFoods.filter(({ isUseSoon }) => isUseSoon).map(({ group }) => group),
    kitchenFoodCount: requiredFoods.filter(({ source }) => source === 'kitchen').length,
    hasProtein: requiredFoods.some(isProtein),
  };
}

/** Returns the variants of `dish` that meet the constraints and the household's profile. */
export function composeCandidates(dish: Dish, kitchen: Kitchen, constraints: Constraints): Candidate[] {
  if (!dish.mealTypes.includes(constraints.mealType)) return [];
  const methods = resolveMethods(dish).filter((method) => isMethodAvailable(method, kitchen.profile));
  const [preferredMethod] = methods;
  if (!preferredMethod) return [];

  const variants = range(countVariants(preferredMethod, kitchen)).flatMap(
    (variantIndex) =>
      composeVariant(methods, kitchen, variantIndex, constraints.time ?? LIMITS.minutes) ?? [],
  );
  return uniqBy(variants, ({ content }) => content.title).map((variant) =>
    toCandidate(dish, variant, kitchen, constraints),
  );
}
