import { createFoodMatcher } from '@domain/food/match-food';
import { buildIngredient, buildItem } from '@domain/household/__fixtures__/row-builders';
import { groupIngredients } from './ingredient-status';

const today = '2027-01-07';
const expired = { bestBefore: '2027-01-06' };
const milk = buildIngredient('milk', 500, 'ml');

function groupForKitchen(ingredients, items, diets = []) {
  return groupIngredients(ingredients, { matcher: createFoodMatcher(items, diets), diets, today });
}

describe('groupIngredients', () => {
  it('puts each ingredient in one group', () => {
    const ingredients = [buildIngredient('egg'), milk, buildIngredient('salt'), { ...milk, optional: true }];
    expect(groupForKitchen(ingredients, [buildItem('egg')])).toMatchObject({
      have: [{ index: 0 }],
      missing: [{ index: 1 }],
      staples: [{ index: 2 }],
      optional: [{ index: 3 }],
    });
  });

  it('returns the item that counts', () => {
    const item = buildItem('whole milk');
    expect(groupForKitchen([milk], [buildItem('coconut milk'), item]).have[0].item).toBe(item);
  });

  it('returns the shortfall of a quantity that is too small', () => {
    expect(
      groupForKitchen([milk], [buildItem('milk', { quantity: 0.2, unit: 'l' })]).have[0].shortfall,
    ).toEqual({ quantity: 300, unit: 'ml' });
  });

  it('flags an expired item', () => {
    expect(groupForKitchen([milk], [buildItem('milk', expired)]).have[0].isPastBestBefore).toBe(true);
  });

  it('prefers an unexpired item', () => {
    const items = [buildItem('milk', expired), buildItem('whole milk')];
    expect(groupForKitchen([milk], items).have[0].item).toBe(items[1]);
  });

  it('prefers a diet-safe item', () => {
    const items = [buildItem('pasta'), buildItem('gluten-free pasta')];
    expect(groupForKitchen([buildIngredient('pasta')], items, ['gluten-free']).have[0].item).toBe(items[1]);
  });

  it('offers a substitute for a missing ingredient', () => {
    const lime = buildItem('lime');
    expect(groupForKitchen([buildIngredient('lemon')], [lime]).missing[0].substitute).toBe(lime);
  });

  it('does not offer an expired substitute', () => {
    expect(
      groupForKitchen([buildIngredient('lemon')], [buildItem('lime', expired)]).missing[0].substitute,
    ).toBeNull();
  });
});
