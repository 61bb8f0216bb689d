import { formatList } from '@core/format-list';
import type { Appliance, Diet } from '@domain/profile/profile';
import type { Coverage } from '@domain/recipe/coverage';
import type { Recipe } from '@domain/recipe/recipe';
import { terms } from './common';
import { formatCount } from './format-count';

const MINUTES_PER_HOUR = 60;

/** Uses hours from two hours up. */
function describeMinutes(minutes: number | null): string {
  if (minutes === null) return '—';
  const hours = Math.floor(minutes / MINUTES_PER_HOUR);
  if (hours < 2) return `${minutes} min`;
  const remainingMinutes = minutes % MINUTES_PER_HOUR;
  return remainingMinutes === 0 ? `${hours} h` : `${hours} h ${remainingMinutes} min`;
}

export const recipe = {
  origins: { ai: 'Made for your kitchen', external: 'Classic recipe', own: 'My recipe' } satisfies Record<
    Recipe['origin'],
    string
  >,
  unknownMinutes: 'Time unknown',
  describeMinutes,
  describeAppliances: (appliances: readonly Appliance[]): string =>
    appliances.map((appliance) => terms.appliances[appliance]).join(', ') || 'No appliance',
  describeServings: (servings: number): string => `Serves ${servings}`,
  servings: 'servings',
  describeStepAmounts: (servings: number): string =>
    `Any amounts in the steps are for ${formatCount(servings, 'serving')}.`,

  describeCoverage: ({ haveCount, requiredCount }: Coverage): string =>
    `You have ${haveCount} of ${requiredCount}`,
  describeMissingCount: (count: number): string => `${count} to buy`,
  nothingToBuy: 'Nothing to buy',
  nothingMissing: 'Nothing missing',
  readyHint: "It's all in your kitchen. Time to cook.",
  describeItemsToCheck: (names: readonly string[]): string => `Just check your ${formatList(names)} first.`,

  groups: { missing: 'Missing', have: 'Have', staples: 'Staples', optional: 'Optional' },
  staplesHint: 'These always count as in your kitchen.',
  steps: 'Steps',
  notInKitchen: 'Not in your kitchen',
  pastBestBefore: 'Past best-before',
  describeItem: (name: string, location: string): string => `Your ${name} · ${location}`,
  describeLowStock: (amount: string): string => `You have ${amount}, may be short`,
  describeSubstitute: (name: string): string => `Your ${name} would also work`,

  listStatuses: {
    listed: 'On your list',
    checked: 'Checked off',
    'amount-differs': 'On your list in another amount',
    unrelated: 'On your list for something else',
  },
  describeAddToList: (amount: string): string => (amount === '' ? 'Add to list' : `Add ${amount} to list`),
  updateList: 'Update list',
  haveThis: 'I have this',
  describeRowAction: (action: string, name: string): string => `${action}: ${name}`,
  addMissing: 'Add missing to shopping list',
  allListed: 'All on your list',
  viewList: 'View list',

  describeBrokenDiets: (diets: readonly Diet[]): string => `Not ${formatList(diets, 'or')}`,
  conflictTitle: "Doesn't fit your diet",
  describeConflict: (name: string, diets: readonly Diet[]): string =>
    `${name}: not ${formatList(diets, 'or')}`,
  unknownTitle: 'Check the label',
  describeUnknown: (names: readonly string[], diets: readonly Diet[]): string =>
    `Rummage can't tell whether ${formatList(names.map((name) => `“${name}”`))} ${names.length === 1 ? 'is' : 'are'} ${formatList(diets)}.`,

  describeSortOrder: (current: string, next: string): string => `Sorted by ${current}. Sort by ${next}`,
  addFavorite: 'Save to favorites',
  removeFavorite: 'Remove from favorites',
  favoriteAdded: 'Saved to favorites',
  favoriteRemoved: 'Removed from favorites',
  addToPlan: 'Add to plan',
  cook: 'Cook',
  edit: 'Edit recipe',
  delete: 'Delete recipe',
  notFoundTitle: "This recipe isn't here",
  notFoundHint: 'It may have been deleted, or it was a suggestion that was never saved.',
  browseSaved: 'See saved recipes',
};
