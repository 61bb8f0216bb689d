import type { Appliance } from '@domain/profile/profile';
import type { DishFamily } from '@domain/recipe/dish-family';
import type { MealSlot } from '@domain/recipe/recipe';
import type { Cut, StepTemplate } from './foods/cooking-facts';
import type { FoodName } from './foods/food-table';

/** A role in a dish, such as "vegetables", and the foods that can fill it. */
export interface Slot {
  /** In order of preference. */
  foods: readonly FoodName[];
  /** The minimum number of foods in a required slot. Defaults to 1. */
  minCount?: number;
  /** Defaults to 1. */
  maxCount?: number;
  /** Portions per serving, divided among the slot's foods. Defaults to 1. */
  portions?: number;
  cut?: Cut;
  /** Whether the steps use `{slot:cook}`, so that a food needs an appliance for one of its procedures. */
  usesProcedure?: boolean;
}

export interface Method {
  appliances: readonly Appliance[];
  /** Replaces the dish's title. */
  title?: string;
  minServings?: number;
  maxServings?: number;
  /** The temperature to which the oven, air fryer or grill is preheated. */
  celsius?: number;
  steps: readonly StepTemplate[];
}

/** A dish pattern. docs/meals.md describes the template syntax of `title` and of the steps. */
export interface Dish {
  /** Patterns that share a name are variations of one dish, and a response holds at most one of them. */
  name: string;
  family: DishFamily;
  mealTypes: readonly MealSlot[];
  title: string;
  /** The slots that define the dish. The first holds the main ingredient. */
  required: readonly string[];
  /** Optional slots that are listed even when the kitchen cannot fill them. */
  recommended?: readonly string[];
  /** New slots, and overrides of the shared slots of the same name. */
  slots?: Record<string, Partial<Slot>>;
  /** In order of preference. */
  methods: readonly Method[];
}
