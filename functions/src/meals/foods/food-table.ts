import type { CookingFacts } from './cooking-facts';
import { DAIRY } from './dairy';
import { FRUITS } from './fruits';
import { PROTEINS } from './proteins';
import { SEASONINGS } from './seasonings';
import { STARCHES } from './starches';
import { VEGETABLES } from './vegetables';

const ALL_FACTS = { ...VEGETABLES, ...FRUITS, ...PROTEINS, ...DAIRY, ...STARCHES, ...SEASONINGS };

/** A canonical catalog name for which the composer has cooking facts. */
export type FoodName = keyof typeof ALL_FACTS;

export const FOOD_TABLE: Readonly<Record<FoodName, CookingFacts>> = ALL_FACTS;

/** Catalog kinds for which their parent's amounts, times or steps would be wrong. */
export const UNSUPPORTED_KINDS: ReadonlySet<string> = new Set([
  'black rice',
  'red rice',
  'sticky rice',
  'steel-cut oat',
  'pearl couscous',
  'shirataki noodle',
  'chana dal',
  'urad dal',
  'pearl onion',
  'cipollini',
  'thai eggplant',
  'habanero',
  'scotch bonnet',
  'morel',
  'cooking apple',
  'damson',
  'sour cherry',
  'gammon',
  'lardon',
  'ciabatta',
  'focaccia',
  'cinnamon stick',
  'cardamom pod',
  'malt vinegar',
  'black vinegar',
  'jelly',
  'chicken of the woods',
  'puffball',
  'pastina',
  'squid ink pasta',
  'kelp noodle',
  'dark soy sauce',
  'elephant garlic',
  'garlic sausage',
  'olive bread',
]);

export function isFoodName(name: string): name is FoodName {
  return Object.hasOwn(FOOD_TABLE, name);
}
