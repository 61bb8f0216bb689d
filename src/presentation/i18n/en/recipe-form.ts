import { LIMITS } from '@domain/validation/limits';
import { terms } from './common';
import { formatCount, formatNumber } from './format-count';

function describeLimit(limitText: string, capacity: number): string {
  const advice = capacity > 0 ? `There's room for ${capacity} more.` : 'Remove one to add another.';
  return `A recipe can have up to ${limitText}. ${advice}`;
}

function describeRowCounts(ingredientCount: number, stepCount: number): string {
  return `${formatCount(ingredientCount, 'ingredient')} and ${formatCount(stepCount, 'step')}`;
}

export const recipeForm = {
  title: 'Title',
  titlePlaceholder: 'What do you call it?',
  titleErrors: {
    required: 'Give your recipe a title',
    'too-long': `Use ${LIMITS.titleLength} characters or fewer`,
  },
  mealType: 'Meal type',
  // "Any meal" does not fit on one line with the other three at a width of 320.
  mealTypes: { ...terms.mealTypes, any: 'Any' },
  minutes: 'Minutes',
  minutesPlaceholder: 'Optional',
  minutesErrors: { invalid: `Enter a whole number from 1 to ${LIMITS.minutes}` },
  servings: 'Servings',
  servingsErrors: { invalid: `Enter a whole number from 1 to ${LIMITS.servings}` },
  appliances: 'Appliances',
  save: 'Save recipe',
  saved: 'Recipe saved',
  describeRemove: (name: string): string => `Remove ${name}`,
  describeRemoved: (name: string): string => `${name} removed`,

  ingredients: 'Ingredients',
  addIngredient: 'Add an ingredient',
  ingredientPlaceholder: '“2 eggs”, or paste a list',
  editIngredient: 'Edit ingredient',
  optional: 'Optional',
  optionalHint: 'Never counts as missing',
  ingredientsRequired: 'Add at least one ingredient',
  describeIngredientLimit: (capacity: number): string =>
    describeLimit(`${LIMITS.ingredientCount} ingredients`, capacity),

  steps: 'Steps',
  addStep: 'Add a step',
  stepPlaceholder: 'Write a step, or paste them all',
  stepsRequired: 'Add at least one step',
  stepErrors: {
    required: 'Write this step or remove it',
    'too-long': `Use ${formatNumber(LIMITS.stepLength)} characters or fewer`,
  },
  describeStepLimit: (capacity: number): string => describeLimit(`${LIMITS.stepCount} steps`, capacity),
  describeAddSteps: (count: number): string => (count > 1 ? `Add ${count} steps` : 'Add step'),
  describeMoveUp: (stepIndex: number): string => `Move step ${stepIndex + 1} up`,
  describeMoveDown: (stepIndex: number): string => `Move step ${stepIndex + 1} down`,
  describeRemoveStep: (stepIndex: number): string => `Remove step ${stepIndex + 1}`,

  paste: 'Paste a recipe',
  pasteHint: 'From a website, note or message',
  pasteLabel: 'Recipe text',
  pastePlaceholder: 'Paste the whole recipe, or just its ingredients or steps',
  pasteSubmit: 'Fill in the recipe',
  pasteEmpty: 'No ingredients or steps found yet',
  describeFound: (ingredientCount: number, stepCount: number): string =>
    `Found ${describeRowCounts(ingredientCount, stepCount)}`,
  describeAdded: (ingredientCount: number, stepCount: number): string =>
    `Added ${describeRowCounts(ingredientCount, stepCount)}`,

  draftRestored: 'Your draft is back',
  discardDraft: 'Discard draft',
  keepDraft: 'Keep draft',
  leaveTitle: 'Keep this draft?',
  leaveNewMessage: "It isn't saved yet. A draft stays on this device, and is back when you tap New recipe.",
  leaveEditMessage:
    "Your changes aren't saved yet. A draft stays on this device, and is back when you edit this recipe.",
};
