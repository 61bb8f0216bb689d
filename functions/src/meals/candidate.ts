import type { Recipe } from '@domain/recipe/recipe';

/** The properties by which a meal is scored. Foods are identified by their group. */
export interface MealFeatures {
  family: string | null;
  isOwn: boolean;
  mainGroup: string;
  isMainMissing: boolean;
  missingCount: number;
  /** Required ingredients that are in the kitchen, staples excluded. */
  kitchenFoodCount: number;
  /** The foods that characterize the meal: those in its title, its protein and its starch. */
  featuredGroups: string[];
  useSoonGroups: string[];
  hasProtein: boolean;
  /** Whether the meal uses meat or fish from the kitchen, which keeps for only a few days. */
  usesPerishableProtein: boolean;
}

/** A recipe that meets every constraint. */
export interface Candidate {
  recipe: Recipe;
  features: MealFeatures;
}

/** A dish pattern or an own recipe. Rendering is slow, so it is deferred until a preview scores well. */
export interface CandidateSource {
  dishName: string;
  /** The features of each variant before the time limit is applied. */
  previews: MealFeatures[];
  listCandidates(): Candidate[];
}
