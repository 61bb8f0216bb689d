import type { MealSlot } from '@domain/recipe/recipe';

export const BREAKFAST: readonly MealSlot[] = ['breakfast'];
export const BREAKFAST_OR_LUNCH: readonly MealSlot[] = ['breakfast', 'lunch'];
export const LUNCH: readonly MealSlot[] = ['lunch'];
export const LUNCH_OR_DINNER: readonly MealSlot[] = ['lunch', 'dinner'];
export const DINNER: readonly MealSlot[] = ['dinner'];
export const ANY_MEAL: readonly MealSlot[] = ['breakfast', 'lunch', 'dinner'];

export const SOFTEN_ONION_IN_POT =
  'Heat the {oil} in a large pot over medium heat and cook the {onion} for 5 minutes, until soft.';
export const SOFTEN_ONION_IN_PAN =
  'Heat the {oil} in a large frying pan over medium heat[ and cook the {onion} for 4 minutes, until soft].';
export const SOFTEN_ONION_IN_MICROWAVE =
  'Stir the {onion+oil} together in a large microwave-safe bowl, cover and microwave on high for {2:scaled-time}, until soft.';
export const BOIL_POTATOES =
  'Cover the {potato} with salted water in a pot, bring to a boil and cook for 15 minutes, until soft.';
