import memoize from 'lodash/memoize';
import type { LocalDate } from '@domain/calendar/local-date';
import { findFood } from '@domain/food/find-food';
import type { Food, FoodCategory } from '@domain/food/food';
import { getCatalogFood, listLineage } from '@domain/food/food-index';
import { createFoodMatcher, isStaple, type FoodMatcher } from '@domain/food/match-food';
import { isExpired, listUseSoonItems } from '@domain/inventory/freshness';
import type { ProfileSettings } from '@domain/profile/profile';
import { isSafeForDiets } from '@domain/recipe/recipe-diets';
import type { CookingFacts } from './foods/cooking-facts';
import { FOOD_TABLE, isFoodName, UNSUPPORTED_KINDS, type FoodName } from './foods/food-table';
import { isUnsafeToEat, type KitchenItem } from './food-safety';

/** A food that a slot can take, with the facts by which it is cooked. */
export interface CookingFood {
  /** The catalog name of the real food, such as "penne". */
  name: string;
  /** The nearest food with cooking facts, such as "pasta". */
  baseName: FoodName;
  group: string;
  category: FoodCategory;
  facts: CookingFacts;
  source: 'kitchen' | 'staple' | 'purchase';
  isUseSoon: boolean;
  isExpired: boolean;
  isFrozen: boolean;
}

export interface Kitchen {
  profile: ProfileSettings;
  matcher: FoodMatcher<KitchenItem>;
  useSoonItems: ReadonlySet<KitchenItem>;
  /** Returns the safe, diet-compatible items and staples among `baseNames`, the most urgent first. */
  listAvailableFoods(baseNames: readonly FoodName[]): readonly CookingFood[];
  listPurchasableFoods(baseNames: readonly FoodName[]): readonly CookingFood[];
}

const FROZEN_PREFIX = /^frozen /;
/** The catalog ignores these words, but "soaked chickpeas" must not be served like canned ones. */
const RAW_DESCRIPTOR = /\b(raw|uncooked|soaked)\b/i;
const STAPLE_NAMES: readonly FoodName[] = ['salt', 'black pepper', 'water', 'oil', 'olive oil'];

export function isMeatOrFish({ category }: CookingFood): boolean {
  return category === 'meat' || category === 'seafood';
}

function findBaseName(food: Food): FoodName | null {
  const lineageNames = listLineage(food).map(({ name }) => name);
  const baseName = lineageNames.find(isFoodName);
  if (!baseName || lineageNames.some((name) => UNSUPPORTED_KINDS.has(name))) return null;
  if (baseName === food.name) return baseName;
  // Variants such as canned peas and fresh spaghetti cook differently, so they need facts of their own.
  if (/\b(canned|cooked|fresh)\b/.test(food.name)) return null;
  const isListedKind = lineageNames.find(getCatalogFood) !== baseName;
  return FOOD_TABLE[baseName].isGeneric && isListedKind ? null : baseName;
}

function createCookingFood(food: Food, baseName: FoodName, source: CookingFood['source']): CookingFood {
  const facts = FOOD_TABLE[baseName];
  return {
    name: food.name.replace(FROZEN_PREFIX, ''),
    baseName,
    group: facts.group ?? baseName,
    category: food.category,
    facts,
    source,
    isUseSoon: false,
    isExpired: false,
    isFrozen: FROZEN_PREFIX.test(food.name),
  };
}

/** Higher is used first: food to use soon, then other fresh food, then frozen food, then expired food. */
function getUsePriority(food: CookingFood): number {
  return Number(food.isUseSoon) * 2 - Number(food.isFrozen) - Number(food.isExpired) * 2;
}

function indexUsableItems(
  inventory: readonly KitchenItem[],
  useSoonItems: ReadonlySet<KitchenItem>,
  { diets }: ProfileSettings,
  today: LocalDate,
): Map<FoodName, CookingFood> {
  const foodsByBaseName = new Map<FoodName, CookingFood>();
  for (const item of inventory) {
    const food = findFood(item.name);
    const baseName = food && findBaseName(food);
    if (!food || !baseName || isStaple(item.name)) continue;
    if (FOOD_TABLE[baseName].isPrecooked && RAW_DESCRIPTOR.test(item.name)) continue;
    if (!isSafeForDiets(item.name, diets) || isUnsafeToEat(item, today)) continue;

    const cookingFood = {
      ...createCookingFood(food, baseName, 'kitchen'),
      isUseSoon: useSoonItems.has(item),
      isExpired: isExpired(item, today),
    };
    const previousFood = foodsByBaseName.get(baseName);
    if (!previousFood || getUsePriority(cookingFood) > getUsePriority(previousFood)) {
      foodsByBaseName.set(baseName, cookingFood);
    }
  }
  return foodsByBaseName;
}

export function createKitchen(
  inventory: readonly KitchenItem[],
  profile: ProfileSettings,
  today: LocalDate,
): Kitchen {
  const matcher = createFoodMatcher(inventory, profile.diets);
  const useSoonItems = new Set(listUseSoonItems(inventory, today));
  const foodsByBaseName = indexUsableItems(inventory, useSoonItems, profile, today);
  for (const name of STAPLE_NAMES) {
    const food = getCatalogFood(name);
    if (food) foodsByBaseName.set(name, createCookingFood(food, name, 'staple'));
  }

  const findPurchasableFood = memoize((baseName: FoodName): CookingFood | null => {
    const food = getCatalogFood(baseName);
    if (!food || FOOD_TABLE[baseName].isNeverPurchased || !isSafeForDiets(baseName, profile.diets))
      return null;
    // The app would mark the ingredient as had, and point to an item that is expired or of the wrong cut.
    if (matcher.findMatches(baseName).length > 0) return null;
    return createCookingFood(food, baseName, 'purchase');
  });

  return {
    profile,
    matcher,
    useSoonItems,
    listAvailableFoods: memoize((baseNames: readonly FoodName[]) =>
      baseNames
        .map((name) => foodsByBaseName.get(name))
        .filter((food) => food !== undefined)
        .sort((a, b) => getUsePriority(b) - getUsePriority(a)),
    ),
    listPurchasableFoods: memoize((baseNames: readonly FoodName[]) =>
      baseNames.map((name) => findPurchasableFood(name)).filter((food) => food !== null),
    ),
  };
}
