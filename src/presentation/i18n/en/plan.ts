import type { MealSlot } from '@domain/recipe/recipe';
import { formatCount } from './format-count';

const RELATIVE_WEEKS = new Map([
  [-1, 'last week'],
  [0, 'this week'],
  [1, 'next week'],
]);

function describeWeek(mealCount: number, weekOffset: number): string {
  const meals = mealCount === 0 ? 'Nothing planned' : formatCount(mealCount, 'meal');
  return `${meals} ${RELATIVE_WEEKS.get(weekOffset) ?? 'that week'}`;
}

export const plan = {
  today: 'Today',
  tomorrow: 'Tomorrow',
  previousWeek: 'Previous week',
  nextWeek: 'Next week',
  currentWeek: 'Back to this week',
  emptySlot: 'Nothing planned',
  emptyWeekTitle: 'Tap + to plan a meal',
  emptyWeekHint: "We'll work out what you need to buy.",
  describeWeek,
  describePosition: (weekday: string, slot: MealSlot, date: string): string => `${weekday} ${slot}, ${date}`,
  describeSlot: (position: string, content: string): string => `${position}: ${content}`,
  describeCooked: (title: string): string => `${title}, cooked`,
  describePlanned: (title: string, position: string): string => `${title} planned for ${position}`,
  describeMoved: (title: string, position: string): string => `${title} moved to ${position}`,
  describeCopied: (title: string, position: string): string => `${title} copied to ${position}`,
  describeSwapped: (title: string, otherTitle: string): string => `${title} and ${otherTitle} swapped`,
  describeCleared: (title: string): string => `${title} cleared from your plan`,

  addToPlan: {
    title: 'Add to plan',
    slot: 'Meal',
    anyDate: 'Pick any date',
    upcomingDays: 'Or tap a day',
    alreadyPlanned: 'Already planned',
    describeSubmit: (position: string): string => `Add to ${position}`,
  },

  overwrite: {
    title: 'That slot is taken',
    replace: 'Replace',
    swap: 'Swap them',
    describeOccupant: (title: string, position: string): string => `“${title}” is planned for ${position}.`,
  },

  reduction: {
    title: 'Update your shopping list?',
    confirm: 'Update list',
    decline: 'Keep list as it is',
    describeCause: (title: string): string => `Without “${title}” you need less:`,
    describeReduced: (name: string, before: string, after: string): string =>
      `• ${name}: ${after} instead of ${before}`,
    describeRemoved: (name: string): string => `• ${name}: no longer needed`,
    describeRemainder: (count: number): string => `• and ${count} more`,
    unknownAmount: 'some',
  },

  editing: {
    start: 'Edit',
    startLabel: 'Edit plan',
    prompt: 'Tap a meal to move, copy, replace or clear it',
    move: 'Move',
    copy: 'Copy',
    replace: 'Replace',
    clear: 'Clear slot',
    targetPrompts: { move: 'Tap a slot to move this meal there', copy: 'Tap a slot to copy this meal there' },
  },

  picker: {
    search: 'Search recipes',
    sections: {
      favorites: 'Favorites',
      own: 'My recipes',
      suggestions: 'Recent suggestions',
      previous: 'Used before',
    },
    showMore: 'Show more',
    emptyTitle: 'No recipes to choose from yet',
    emptyHint: 'Your favorites, your own recipes and your latest meal ideas will show up here.',
    findMeals: 'Find meals',
    noMatchHint: 'Try a dish or an ingredient, or keep it as a note.',
    useAsNote: 'Use as a note',
    describeNoMatch: (query: string): string => `No recipe matches “${query}”`,
  },

  note: {
    label: 'Note',
    placeholder: "Like “Dinner at Grandma's”",
    write: 'Write a note',
    save: 'Save note',
    chooseRecipe: 'Choose a recipe instead',
    presets: ['Leftovers', 'Eating out'],
    required: 'Write a few words',
    describeTooLong: (maxLength: number): string => `Use ${maxLength} characters or fewer`,
  },

  needs: {
    open: "Add plan's missing items",
    title: "Plan's missing items",
    sections: {
      upcoming: 'To buy',
      past: 'Already past',
      shortfall: 'Running short',
      listed: 'Already on your list',
    },
    deselectAll: 'Leave out',
    selectAll: 'Include',
    submit: 'Add to shopping list',
    openList: 'Open shopping list',
    allListedTitle: 'Nothing more to add',
    allListedHint: 'Everything these meals are missing is on your list.',
    nothingMissingTitle: 'Nothing to buy',
    nothingMissingHint: 'No meal left to cook this week is missing an ingredient.',
    describeScope: (week: string, householdSize: number): string =>
      `${week} · amounts for ${formatCount(householdSize, 'person', 'people')}`,
    describeShortfall: (amount: string): string => `You have some, but the week is ${amount} short`,
    describeMeal: (title: string, weekdays: readonly string[]): string => `${title} (${weekdays.join(', ')})`,
    describeAdded: (count: number): string => `${formatCount(count, 'item')} added to your list`,
  },
};
