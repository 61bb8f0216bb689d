import type { Dish } from '../dish';
import { BAKE_DISHES } from './bakes';
import { BOWL_DISHES } from './bowls';
import { CURRY_DISHES } from './curries';
import { EGG_DISHES } from './eggs';
import { GRILL_DISHES } from './grills';
import { PANCAKE_DISHES } from './pancakes';
import { PASTA_DISHES } from './pastas';
import { PORRIDGE_DISHES } from './porridges';
import { POTATO_DISHES } from './potatoes';
import { RICE_DISHES } from './rice-dishes';
import { ROAST_DISHES } from './roasts';
import { SALAD_DISHES } from './salads';
import { SANDWICH_DISHES } from './sandwiches';
import { SEAFOOD_DISHES } from './seafood';
import { SMOOTHIE_DISHES } from './smoothies';
import { SOUP_DISHES } from './soups';
import { STEW_DISHES } from './stews';
import { STIR_FRY_DISHES } from './stir-fries';
import { TOAST_DISHES } from './toasts';
import { WRAP_DISHES } from './wraps';

export const ALL_DISHES: readonly Dish[] = [
  ...BAKE_DISHES,
  ...BOWL_DISHES,
  ...CURRY_DISHES,
  ...EGG_DISHES,
  ...GRILL_DISHES,
  ...PANCAKE_DISHES,
  ...PASTA_DISHES,
  ...PORRIDGE_DISHES,
  ...POTATO_DISHES,
  ...RICE_DISHES,
  ...ROAST_DISHES,
  ...SALAD_DISHES,
  ...SANDWICH_DISHES,
  ...SEAFOOD_DISHES,
  ...SMOOTHIE_DISHES,
  ...SOUP_DISHES,
  ...STEW_DISHES,
  ...STIR_FRY_DISHES,
  ...TOAST_DISHES,
  ...WRAP_DISHES,
];
