import type { ProfileSettings } from '@domain/profile/profile';
import type { MealFilters } from '@domain/recipe/meal-query';
import type { MealSlot } from '@domain/recipe/recipe';
import { formatCount } from './format-count';

const MAX_LISTED_NAME_COUNT = 2;

function describeFilters({ mealType, time }: MealFilters): string {
  return time === null ? `${mealType}, any time` : `${mealType} in ${time} min`;
}

function abbreviateNames(names: readonly string[]): string {
  const listedNames = names.slice(0, MAX_LISTED_NAME_COUNT).join(', ');
  const remainingCount = names.length - MAX_LISTED_NAME_COUNT;
  return remainingCount > 0 ? `${listedNames} +${remainingCount}` : listedNames;
}

export const meals = {
  describeHousehold: ({ householdSize, diets }: ProfileSettings): string =>
    [`For ${formatCount(householdSize, 'person', 'people')}`, ...diets].join(', '),
  mealType: 'Meal type',
  timeLimit: 'Time limit',
  anyTimeShort: 'Any',
  describeTimeLimit: (time: number | null): string => (time === null ? 'Any time' : `${time} min`),
  find: 'Find meals',
  finding: 'Finding meals',
  offline: 'Your last results and saved recipes still open.',

  suggestions: 'Made for your kitchen',
  suggestionsShort: 'For your kitchen',
  sortOrders: { coverage: 'Coverage', time: 'Time' },
  describeUseSoon: (names: readonly string[]): string => `Uses up ${abbreviateNames(names)}`,
  describeMissing: (names: readonly string[]): string => `Need ${abbreviateNames(names)}`,
  describeShort: (names: readonly string[]): string => `Low on ${abbreviateNames(names)}`,
  showOthers: 'Show others',
  exhaustedTitle: "You've seen every idea for now",
  exhaustedHint: 'Add more food for new ones, or tap Find meals to start over.',
  outdatedTitle: 'From your last search',
  describeOutdated: (filters: MealFilters, date: string | null): string =>
    `${date ? `Found on ${date} for` : 'These are for'} ${describeFilters(filters)}.`,
  refreshHint: 'Tap Find meals for new ones.',

  classics: 'Classic recipes',
  classicsExclusions: {
    'time-limit': 'Classic recipes have no set cooking time, so they are hidden while a time limit is on.',
    appliances: 'Classic recipes need a stovetop or an oven, and your kitchen profile has neither.',
  },
  noClassics: 'No classic recipe matches your kitchen for this meal yet.',
  searchAnyTime: 'Search with any time',
  editProfile: 'Edit kitchen profile',

  describePrompt: (mealType: MealSlot): string => `What's for ${mealType}?`,
  describePromptHint: (itemCount: number): string =>
    `Say how long you have, and Rummage will make meals from the ${formatCount(itemCount, 'thing')} in your kitchen.`,
  profileChangedHint: 'Your kitchen profile has changed. Find meals again to get ones that fit.',
  emptyKitchenTitle: 'Meals start with your kitchen',
  emptyKitchenHint: "Add what you've got, and Rummage will find what you can cook with it.",
  snap: 'Snap a photo',
  addItem: 'Add an item',
  describeNoMatch: ({ mealType, time }: MealFilters): string =>
    `No ${mealType} ideas ${time === null ? 'yet' : `in ${time} min`}`,
  allowMoreTime: 'Allow more time',
  noMatchHint: 'Nothing fits your food, appliances and diet together. A few more ingredients will help.',
};
