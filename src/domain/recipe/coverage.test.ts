import { createFoodMatcher } from '@domain/food/match-food';
import { buildIngredient } from '@domain/household/__fixtures__/row-builders';
import { computeCoverage } from './coverage';

const matcher = createFoodMatcher([{ name: 'Eggs', quantity: 1 }], []);

describe('computeCoverage', () => {
  it('counts matched ingredients and lists the others as missing', () => {
    const ingredients = ['egg', 'milk', 'flour'].map((name) => buildIngredient(name));
    expect(computeCoverage(ingredients, matcher)).toEqual({
      haveCount: 1,
      requiredCount: 3,
      missing: ingredients.slice(1),
    });
  });

  it('counts a staple as had', () => {
    expect(computeCoverage([buildIngredient('salt')], matcher).haveCount).toBe(1);
  });

  it('ignores quantities', () => {
    expect(computeCoverage([buildIngredient('egg', 12)], matcher).haveCount).toBe(1);
  });

  it('does not count an optional ingredient', () => {
    expect(computeCoverage([{ ...buildIngredient('milk'), optional: true }], matcher).requiredCount).toBe(0);
  });
});
