import type { Coverage } from '@domain/recipe/coverage';
import type { Recipe } from '@domain/recipe/recipe';

/** A recipe that meets every constraint, with the features by which a varied set is selected. */
export interface Candidate {
  recipe: Recipe;
  coverage: Coverage;
  /** Equal for all variants of one dish. */
  dishName: string;
  /** The food group of the main ingredient. */
  mainGroup: string;
  isMainMissing: boolean;
  /** The food groups that the title names. */
  titleGroups: string[];
  /** The food groups of the required ingredients that should be used soon. */
  useSoonGroups: string[];
  /** Required ingredients that are in the kitchen, staples excluded. */
  kitchenFoodCount: number;
  hasProtein: boolean;
}
