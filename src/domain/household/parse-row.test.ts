import { buildIngredient, buildItem, buildRecipe } from './__fixtures__/row-builders';
import { parseRow } from './parse-row';

const favorite = { id: 'favorite-1', recipeId: 'recipe-1', savedAt: 1_500 };

describe('parseRow', () => {
  it('keeps an instant given in epoch milliseconds', () => {
    expect(parseRow('favorites', favorite)).toEqual(favorite);
  });

  it('converts a Timestamp to whole epoch milliseconds', () => {
    const savedAt = { seconds: 1, nanoseconds: 500_999_000 };
    expect(parseRow('favorites', { ...favorite, savedAt })).toEqual(favorite);
  });

  it('drops sync fields and unknown fields', () => {
    expect(parseRow('favorites', { ...favorite, userId: 'user-1', deleted: false, stars: 5 })).toEqual(
      favorite,
    );
  });

  it('gives an absent optional field its default', () => {
    const entry = { id: 'entry-1', date: '2026-01-06', slot: 'lunch', recipeId: null, note: 'Leftovers' };
    expect(parseRow('plan', entry)).toEqual({ ...entry, title: null, servings: null, cookedRecipeId: null });
  });

  it("recomputes an item's normalizedName", () => {
    expect(parseRow('inventory', buildItem('Eggs', { normalizedName: 'stale' })).normalizedName).toBe('egg');
  });

  it("recomputes each ingredient's normalizedName", () => {
    const recipe = buildRecipe('Salad', [buildIngredient('Tomatoes'), buildIngredient('Scallions')]);
    expect(parseRow('recipes', recipe).ingredients).toMatchObject([
      { normalizedName: 'tomato' },
      { normalizedName: 'green onion' },
    ]);
  });

  it.each([[null], [undefined], ['egg'], [[]], [buildItem('egg', { quantity: 0 })]])(
    'returns null for %j',
    (data) => {
      expect(parseRow('inventory', data)).toBeNull();
    },
  );
});
