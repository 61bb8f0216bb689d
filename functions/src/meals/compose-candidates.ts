import once from 'lodash/once';
import range from 'lodash/range';
import type { FoodCategory } from '@domain/food/food';
import { deriveId } from '@domain/household/derive-id';
import type { ProfileSettings } from '@domain/profile/profile';
import type { MealSlot, Recipe } from '@domain/recipe/recipe';
import { LIMITS } from '@domain/validation/limits';
import type { Candidate, CandidateSource, MealFeatures } from './candidate';
import type { Dish, Method } from './dish';
import { resolveMethod, type ResolvedMethod, type ResolvedSlot } from './dish-slots';
import { fillSlots, type FilledSlot, type FillOptions } from './fill-slots';
import { isMeatOrFish, type CookingFood, type Kitchen } from './kitchen';
import type { MealRequest } from './meal-request';
import { sumStatedMinutes } from './rendering/estimate-minutes';
import { renderRecipe, type RecipeContent } from './rendering/render-recipe';
import { toStep } from './rendering/template';

const OPTIONAL_SEGMENT = /\[.*?\]/g;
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
const STARCH_CATEGORIES: readonly FoodCategory[] = ['grain', 'pasta', 'bread'];

function isMethodAvailable(
  { appliances, minServings = 1, maxServings = Infinity }: Method,
  profile: ProfileSettings,
): boolean {
  const fitsHousehold = profile.householdSize >= minServings && profile.householdSize <= maxServings;
  return fitsHousehold && appliances.every((appliance) => profile.appliances.includes(appliance));
}

/** A lower bound of the method's time, which rules out most methods without rendering them. */
function sumFixedMinutes({ steps }: Method): number {
  const sequentialTexts = steps
    .map((step) => toStep(step).text)
    .filter((text) => !text.startsWith('Meanwhile'));
  return sumStatedMinutes(sequentialTexts.join(' ').replace(OPTIONAL_SEGMENT, ''));
}

function countVariants({ slots }: ResolvedMethod, kitchen: Kitchen): number {
  const choiceCounts = slots
    .filter(({ isInTitle }) => isInTitle)
    .map(({ foods }) => kitchen.listAvailableFoods(foods).length);
  return Math.min(MAX_VARIANT_COUNT, Math.max(1, ...choiceCounts));
}

function isProtein({ category, group }: CookingFood): boolean {
  return PROTEIN_CATEGORIES.includes(category) && group !== 'butter';
}

function isFeaturedSlot({ presence, isInTitle }: ResolvedSlot): boolean {
  return presence === 'required' || isInTitle;
}

function computeFeatures(dish: Dish, filledSlots: readonly FilledSlot[]): MealFeatures {
  const mainFood = filledSlots[0]?.foods[0];
  const features: MealFeatures = {
    family: dish.family,
    isOwn: false,
    mainGroup: mainFood?.group ?? dish.name,
    isMainMissing: mainFood?.source === 'purchase',
    missingCount: 0,
    kitchenFoodCount: 0,
    featuredGroups: [],
    useSoonGroups: [],
    hasProtein: false,
    usesPerishableProtein: false,
  };
  for (const { slot, foods } of filledSlots) {
    if (!isFeaturedSlot(slot)) continue;
    for (const food of foods) {
      if (food.source === 'purchase') features.missingCount += 1;
      if (food.source === 'kitchen') features.kitchenFoodCount += 1;
      if (food.isUseSoon) features.useSoonGroups.push(food.group);
      if (isProtein(food)) features.hasProtein = true;
      if (food.source === 'kitchen' && isMeatOrFish(food)) features.usesPerishableProtein = true;
      if (slot.isInTitle || isProtein(food) || STARCH_CATEGORIES.includes(food.category))
        features.featuredGroups.push(food.group);
    }
  }
  return features;
}

function toRecipe(dish: Dish, content: RecipeContent, mealType: MealSlot): Recipe {
  return {
    ...content,
    id: deriveId('composed', JSON.stringify(content)),
    origin: 'ai',
    externalId: null,
    mealType,
    imageUrl: null,
    // The callable sets the time of the response.
    createdAt: 0,
    dishFamily: dish.family,
  };
}

/** Returns null when `dish` does not suit the meal type, the appliances or the household size. */
export function createDishSource(
  dish: Dish,
  kitchen: Kitchen,
  { mealType, time }: MealRequest,
): CandidateSource | null {
  if (!dish.mealTypes.includes(mealType)) return null;
  const methods = dish.methods
    .filter(
      (method) =>
        isMethodAvailable(method, kitchen.profile) && (time === null || sumFixedMinutes(method) < time),
    )
    .map((method) => resolveMethod(method, dish));
  const [preferredMethod] = methods;
  if (!preferredMethod) return null;
  const variantIndexes = range(countVariants(preferredMethod, kitchen));

  function composeCandidate(method: ResolvedMethod, options: FillOptions): Candidate | null {
    const filledSlots = fillSlots(method.slots, kitchen, options);
    const content = filledSlots && renderRecipe(method, filledSlots, kitchen.profile);
    if (!content || content.minutes > (time ?? LIMITS.minutes)) return null;
    return { recipe: toRecipe(dish, content, mealType), features: computeFeatures(dish, filledSlots) };
  }

  /** Uses the first method whose quickest form fits the time limit. A variant is full where that fits too. */
  function listCandidates(): Candidate[] {
    const method = methods.find((candidate) =>
      composeCandidate(candidate, { variantIndex: 0, isQuick: true }),
    );
    if (!method) return [];
    return variantIndexes.flatMap(
      (variantIndex) =>
        composeCandidate(method, { variantIndex, isQuick: false }) ??
        composeCandidate(method, { variantIndex, isQuick: true }) ??
        [],
    );
  }

  const featuredSlots = preferredMethod.slots.filter(isFeaturedSlot);
  return {
    dishName: dish.name,
    previews: variantIndexes
      .map((variantIndex) => fillSlots(featuredSlots, kitchen, { variantIndex, isQuick: false }))
      .filter((filledSlots) => filledSlots !== null)
      .map((filledSlots) => computeFeatures(dish, filledSlots)),
    listCandidates: once(listCandidates),
  };
}
