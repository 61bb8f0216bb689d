import { LIMITS } from '@domain/validation/limits';
import { formatCount, formatNumber } from './format-count';

export const kitchen = {
  search: 'Search your kitchen',
  snap: 'Snap',
  empty: 'Your kitchen is empty — snap a photo or add an item.',
  emptyHint: 'Start with one fridge shelf. You check what we find before anything is kept.',
  offline: 'Snap is back when you are online. Your edits are saved here and sync later.',
  noMatchHint: 'Check the spelling, or add it now.',
  addSearched: 'Add it',
  resumeReviewTitle: 'You have a review to finish',
  resumeReview: 'Continue',
  pastBestBefore: 'Past best-before',
  describeCount: (count: number): string => formatCount(count, 'item'),
  describeNoMatch: (query: string): string => `No “${query}” in your kitchen`,
  describeUseSoon: (count: number): string => `${formatCount(count, 'thing')} to use soon`,
  describeUseSoonHint: (count: number): string => `See meals that use ${count === 1 ? 'it' : 'them'}`,
  describeBestBefore: (date: string): string => `Best before ${date}`,
  describeDaysLeft: (dayCount: number): string =>
    dayCount === 0 ? 'Best before today' : `${formatCount(dayCount, 'day')} left`,
};

export const item = {
  name: 'Name',
  namePlaceholder: 'Like “eggs”',
  quantity: 'Quantity',
  quantityPlaceholder: 'Optional',
  unit: 'Unit',
  location: 'Location',
  bestBefore: 'Best before',
  noDate: 'No date',
  quickAdd: 'Quick add',
  quickAddPlaceholder: 'Type “2 lemons” or paste a list',
  withDetails: 'Or add with details',
  submit: 'Add to kitchen',
  missingTitle: 'This item is no longer in your kitchen',
  expiredTitle: 'Does this replace the old one?',
  replaceExpired: 'Replace the old one',
  keepExpired: 'Add to the old one',
  describeUseName: (name: string): string => `Use the name ${name}`,
  describeTypicalDate: (date: string): string => `Usually keeps until ${date}`,
  describeExpired: (name: string): string =>
    `Your kitchen already has ${name} that is past its best-before date.`,
  describeOverflow: (name: string): string =>
    `${name} would add up to more than ${formatNumber(LIMITS.quantity)}. Use less, or a larger unit.`,
  describeAdded: (names: readonly string[]): string =>
    `${names.length === 1 ? names[0] : formatCount(names.length, 'item')} added to your kitchen`,
  describeMerged: (name: string): string => `Added to the ${name} you already had`,
  merge: {
    created: 'New',
    fromLabel: 'From the label',
    alreadyListed: 'Already listed',
    expired: 'Have some past best-before',
    overflow: `Adds up to over ${formatNumber(LIMITS.quantity)}`,
    describeSum: (before: string, after: string): string => `Have ${before}, makes ${after}`,
    describeUnchanged: (amount: string): string => `Stays at ${amount}`,
  },
};
