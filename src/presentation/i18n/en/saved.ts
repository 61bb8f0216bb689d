import { formatCount, formatNumber } from './format-count';

export const saved = {
  describeCounts: (favoriteCount: number, ownCount: number): string =>
    `${formatCount(favoriteCount, 'favorite')} · ${formatNumber(ownCount)} of your own`,
  segmentsLabel: 'Saved recipes',
  segments: { favorites: 'Favorites', own: 'My recipes' },
  search: 'Search by name or ingredient',
  sortOrders: { newest: 'Newest', coverage: 'Coverage' },
  describeCount: (count: number): string => formatCount(count, 'recipe'),
  newRecipe: 'New recipe',
  noFavoritesTitle: 'No favorites yet',
  noFavoritesHint: 'Tap the heart on any recipe to keep it here, even offline.',
  browseMeals: 'Browse meals',
  noOwnTitle: 'Your cookbook starts here',
  noOwnHint: "Write or paste a recipe, and you'll always see what you have for it and what to buy.",
  describeNoMatch: (query: string): string => `Nothing here matches “${query}”`,
  noMatchHint: 'Try part of the name, or one ingredient.',
  describeOtherMatches: (count: number, segment: string): string =>
    `See ${formatNumber(count)} in ${segment}`,
};
