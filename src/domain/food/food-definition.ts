import type { Food } from './food';

/** What rules a food out of a diet. `meat` covers every slaughter product, such as gelatin and rennet. */
export type Component = 'meat' | 'fish' | 'dairy' | 'egg' | 'honey' | 'gluten' | 'nuts' | 'animal-additive';

/** Facts that a food inherits from its parent, or from its group, unless it states its own. */
export interface FoodFacts extends Pick<
  Food,
  'category' | 'aisle' | 'unit' | 'location' | 'shelfLifeDays' | 'picture'
> {
  /** Components that the food, or a common product of that name, contains. Replaces the inherited list. */
  contains: readonly Component[];
  gramsPerPiece?: number | null;
  gramsPerMl?: number | null;
}

/** `aliases`, `brands` and `provides` are comma-separated lists. */
interface FoodDefinition extends Partial<FoodFacts> {
  aliases?: string;
  brands?: string;
  provides?: string;
  kinds?: FoodDefinitions;
}

/** Keyed by canonical name. */
export type FoodDefinitions = Record<string, FoodDefinition>;

export interface FoodGroup {
  defaults: FoodFacts;
  /** Generic ingredients, such as "fruit", that every food of the group supplies. */
  provides?: string;
  foods: FoodDefinitions;
}
