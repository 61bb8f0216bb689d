import type { ClassicDish } from './classic-dish';
import { BREAKFAST_DISHES } from './dishes/breakfast';
import { MEAT_DISHES } from './dishes/meat';
import { PASTA_AND_NOODLE_DISHES } from './dishes/pasta-and-noodle';
import { POULTRY_DISHES } from './dishes/poultry';
import { SALAD_AND_SANDWICH_DISHES } from './dishes/salad-and-sandwich';
import { SEAFOOD_DISHES } from './dishes/seafood';
import { SOUP_DISHES } from './dishes/soup';
import { VEGETABLE_DISHES } from './dishes/vegetable';

export const CLASSIC_DISHES: readonly ClassicDish[] = [
  ...BREAKFAST_DISHES,
  ...MEAT_DISHES,
  ...PASTA_AND_NOODLE_DISHES,
  ...POULTRY_DISHES,
  ...SALAD_AND_SANDWICH_DISHES,
  ...SEAFOOD_DISHES,
  ...SOUP_DISHES,
  ...VEGETABLE_DISHES,
];
