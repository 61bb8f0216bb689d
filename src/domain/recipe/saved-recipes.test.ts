import range from 'lodash/range';
import {
  applyChanges,
  buildIngredient,
  buildRecipe,
  buildRows,
  ROW_CONTEXT,
} from '@domain/household/__fixtures__/row-builders';
import { planRecipe } from '@domain/plan/edit-plan';
import { addPlannedRecipe } from '@domain/shopping/__fixtures__/shopping-actions';
import { createRecipeNeeds } from '@domain/shopping/add-recipe-needs';
import { LIMITS } from '@domain/validation/limits';
import { deleteRecipe, saveRecipe, saveRecipeIfAbsent, shopForRecipe, toggleFavorite } from './saved-recipes';
import { scaleRecipe } from './scale-recipe';

const recipe = buildRecipe('Pilaf', [buildIngredient('rice', 200, 'g')]);
const favoriteRows = applyChanges(buildRows(), toggleFavorite(buildRows(), recipe, 5));
const linkedRows = addPlannedRecipe(favoriteRows, recipe, '2027-01-04');

describe('saveRecipeIfAbsent', () => {
  it('does not overwrite a stored recipe with its scaled copy', () => {
    expect(saveRecipeIfAbsent(favoriteRows, scaleRecipe(recipe, 6), 9)).toEqual([]);
  });
});

describe('shopForRecipe', () => {
  it('stores the recipe that the shopping rows link to', () => {
    const changes = shopForRecipe(
      buildRows(),
      recipe,
      createRecipeNeeds(recipe, recipe.ingredients),
      ROW_CONTEXT,
    );
    expect(applyChanges(buildRows(), changes)).toMatchObject({
      recipes: [{ id: 'pilaf' }],
      shopping: [{ fromRecipeId: 'pilaf' }],
    });
  });
});

describe('toggleFavorite', () => {
  it('stores the recipe with the favorite', () => {
    expect(favoriteRows).toMatchObject({
      recipes: [{ id: 'pilaf' }],
      favorites: [{ recipeId: 'pilaf', savedAt: 5 }],
    });
  });

  it('derives the same id on every device', () => {
    expect(applyChanges(favoriteRows, toggleFavorite(buildRows(), recipe, 9)).favorites).toHaveLength(1);
  });

  it('removes an existing favorite', () => {
    expect(applyChanges(favoriteRows, toggleFavorite(favoriteRows, recipe, 9)).favorites).toEqual([]);
  });
});

describe('saveRecipe', () => {
  it('copies a new title to plan entries and shopping sources', () => {
    expect(applyChanges(linkedRows, saveRecipe(linkedRows, { ...recipe, title: 'Pulao' }))).toMatchObject({
      plan: [{ title: 'Pulao' }],
      shopping: [{ sources: [{ title: 'Pulao' }] }],
    });
  });

  it('writes only the recipe when the title is unchanged', () => {
    expect(saveRecipe(linkedRows, { ...recipe, minutes: 30 })).toHaveLength(1);
  });
});

describe('deleteRecipe', () => {
  const rows = applyChanges(linkedRows, deleteRecipe(linkedRows, recipe));

  it('removes the recipe and its favorite', () => {
    expect(rows).toMatchObject({ recipes: [], favorites: [] });
  });

  it('turns plan entries into notes with the title', () => {
    expect(rows.plan).toMatchObject([{ recipeId: null, note: 'Pilaf' }]);
  });

  it('keeps the title on shopping rows', () => {
    expect(rows.shopping).toMatchObject([{ sources: [{ title: 'Pilaf' }] }]);
  });
});

describe('the recipe row limit', () => {
  const suggestions = range(LIMITS.recipeRowCount).map((index) =>
    buildRecipe(`Suggestion-${index}`, recipe.ingredients, { origin: 'ai', createdAt: index }),
  );
  const [oldest, secondOldest] = suggestions;
  const fullRows = buildRows({ recipes: suggestions });

  function listDeletedIds(changes) {
    return changes.filter(({ type }) => type === 'delete').map(({ id }) => id);
  }

  it('evicts nothing below the limit', () => {
    expect(listDeletedIds(saveRecipe(buildRows({ recipes: suggestions.slice(1) }), recipe))).toEqual([]);
  });

  it('evicts the oldest unreferenced suggestion for a new own recipe', () => {
    expect(listDeletedIds(saveRecipe(fullRows, recipe))).toEqual([oldest.id]);
  });

  it('evicts the oldest unreferenced suggestion for a newly linked recipe', () => {
    expect(listDeletedIds(saveRecipeIfAbsent(fullRows, recipe, 9))).toEqual([oldest.id]);
  });

  it('evicts nothing for an edit', () => {
    expect(listDeletedIds(saveRecipe(fullRows, secondOldest))).toEqual([]);
  });

  it('evicts enough when two devices have exceeded the limit', () => {
    const rows = buildRows({ recipes: [...suggestions, buildRecipe('Extra', recipe.ingredients)] });
    expect(listDeletedIds(saveRecipe(rows, recipe))).toEqual([oldest.id, secondOldest.id]);
  });

  it.each([
    ['a favorite', toggleFavorite(fullRows, oldest, 5)],
    ['a planned recipe', planRecipe(fullRows, { date: '2027-01-04', slot: 'lunch' }, oldest, 5)],
    [
      'a recipe on the shopping list',
      shopForRecipe(fullRows, oldest, createRecipeNeeds(oldest, oldest.ingredients), ROW_CONTEXT),
    ],
    ['an own recipe', saveRecipe(fullRows, { ...oldest, origin: 'own' })],
  ])('does not evict %s', (_description, changes) => {
    expect(listDeletedIds(saveRecipe(applyChanges(fullRows, changes), recipe))).toEqual([secondOldest.id]);
  });
});
