import uniq from 'lodash/uniq';
import type { ColorScheme } from '@application/app-services';
import type { PictureId } from '@domain/food/picture';
import type { DishFamily } from '@domain/recipe/dish-family';
import { getDishFamily } from '@domain/recipe/infer-dish-family';
import { listMainFoods } from '@domain/recipe/main-foods';
import type { Recipe } from '@domain/recipe/recipe';
import { DISH_PICTURES } from '@presentation/base/pictures/dish-pictures';

type Gradient = readonly [string, string];

const GRADIENTS = {
  red: { light: ['#FFD8C7', '#F8A68C'], dark: ['#6E3526', '#41201A'] },
  orange: { light: ['#FFDDB0', '#FAAE74'], dark: ['#74441A', '#442611'] },
  yellow: { light: ['#FFEDB3', '#FFC884'], dark: ['#6E5418', '#433010'] },
  green: { light: ['#E3F4C1', '#A3D9A0'], dark: ['#3B5F2B', '#1D3C26'] },
  teal: { light: ['#D0F2E3', '#8FD3C4'], dark: ['#1F5E52', '#143A36'] },
  blue: { light: ['#D6EDFB', '#9CC6EE'], dark: ['#255275', '#182F4B'] },
  pink: { light: ['#FDDDE8', '#E7B0DA'], dark: ['#693255', '#3C2040'] },
  brown: { light: ['#F7E6CB', '#E3BC8E'], dark: ['#5E472E', '#382A1C'] },
} satisfies Record<string, Record<ColorScheme, Gradient>>;

const FAMILY_HUES: Record<DishFamily, keyof typeof GRADIENTS> = {
  bake: 'orange',
  bowl: 'teal',
  burger: 'red',
  curry: 'orange',
  dessert: 'pink',
  dumplings: 'teal',
  eggs: 'yellow',
  grill: 'brown',
  noodles: 'yellow',
  pancakes: 'pink',
  pasta: 'red',
  pie: 'brown',
  pizza: 'red',
  porridge: 'brown',
  potato: 'green',
  rice: 'teal',
  roast: 'red',
  salad: 'green',
  sandwich: 'yellow',
  seafood: 'blue',
  smoothie: 'pink',
  soup: 'orange',
  stew: 'red',
  'stir-fry': 'green',
  taco: 'teal',
  toast: 'blue',
  wrap: 'green',
};

/** These families' own pictures show meat or fish, which would misrepresent roasted vegetables. */
const FAMILIES_PICTURED_BY_FOOD: readonly DishFamily[] = ['grill', 'roast', 'seafood'];

interface CoverArt {
  gradients: Record<ColorScheme, Gradient>;
  dishPicture: PictureId;
  /** Distinct from each other and from `dishPicture`, the most characteristic first. */
  foodPictures: PictureId[];
}

function buildCoverArt(recipe: Recipe): CoverArt {
  const family = getDishFamily(recipe);
  const pictures = uniq(listMainFoods(recipe).map((food) => food.picture));
  const mainFoodPicture = FAMILIES_PICTURED_BY_FOOD.includes(family) ? pictures[0] : undefined;
  const dishPicture = mainFoodPicture ?? DISH_PICTURES[family];
  return {
    gradients: GRADIENTS[FAMILY_HUES[family]],
    dishPicture,
    foodPictures: pictures.filter((picture) => picture !== dishPicture),
  };
}

const coverArtCache = new WeakMap<Recipe, CoverArt>();

export function composeCoverArt(recipe: Recipe): CoverArt {
  const coverArt = coverArtCache.get(recipe) ?? buildCoverArt(recipe);
  coverArtCache.set(recipe, coverArt);
  return coverArt;
}
