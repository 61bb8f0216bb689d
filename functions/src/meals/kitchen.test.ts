import { listFoods } from '@domain/food/catalog';
import { listCompatibleDiets } from '@domain/food/food-diets';
import { normalizeName } from '@domain/food/normalize-name';
import { buildRequest } from './__fixtures__/meal-requests';
import { FOOD_TABLE, UNSUPPORTED_KINDS } from './foods/food-table';
import { createKitchen } from './kitchen';
import { formatListName, measureFood } from './rendering/measure-food';

const FOOD_NAMES = Object.keys(FOOD_TABLE);

/** The name under which each usable catalog food is listed, for a small and for a large amount. */
const listings = listFoods().flatMap(({ name, diets }) => {
  const { inventory, profile, today } = buildRequest([name]);
  const kitchen = createKitchen(inventory, profile, today);
  const food = kitchen.listAvailableFoods(FOOD_NAMES).find(({ source }) => source === 'kitchen');
  if (!food) return [];
  return [0.5, 12].map((portionCount) => ({
    name,
    diets,
    kitchen,
    listName: formatListName(measureFood(food, {}, portionCount)),
  }));
});

describe('cooking facts and the catalog', () => {
  it('uses only canonical names', () => {
    expect([...FOOD_NAMES, ...UNSUPPORTED_KINDS].filter((name) => normalizeName(name) !== name)).toEqual([]);
  });

  it('lists each kitchen food under a name that the food counts for', () => {
    const unmatched = listings.filter(
      ({ kitchen, listName }) => kitchen.matcher.findMatches(listName).length === 0,
    );
    expect(unmatched.map(({ name, listName }) => `${name}: ${listName}`)).toEqual([]);
  });

  it('lists each kitchen food under a name that suits the same diets', () => {
    const unsafe = listings.filter(({ diets, listName }) =>
      diets.some((diet) => !listCompatibleDiets(listName).includes(diet)),
    );
    expect(unsafe.map(({ name, listName }) => `${name}: ${listName}`)).toEqual([]);
  });
});
