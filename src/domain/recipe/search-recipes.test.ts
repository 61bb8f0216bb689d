import { buildIngredient, buildRecipe } from '@domain/household/__fixtures__/row-builders';
import { searchRecipes } from './search-recipes';

const crepes = buildRecipe('Crêpes 🥞', [buildIngredient('milk')]);
const gratin = buildRecipe('Summer gratin', [buildIngredient('zucchini'), buildIngredient('cheddar')]);

describe('searchRecipes', () => {
  it.each([
    ['a blank query', '  ', [crepes, gratin]],
    ['part of a title without its accent', 'CRE', [crepes]],
    ['words in any order', 'zucchini summer', [gratin]],
    ['a synonym', 'courgettes', [gratin]],
    ['a broader food', 'cheese', [gratin]],
    ['an emoji', '🥞', [crepes]],
    ['an absent word', 'constructor', []],
  ])('handles %s', (_description, query, expectedRecipes) => {
    expect(searchRecipes([crepes, gratin], query)).toEqual(expectedRecipes);
  });
});
