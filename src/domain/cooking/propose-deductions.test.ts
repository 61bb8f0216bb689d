import { createFoodMatcher } from '@domain/food/match-food';
import { buildIngredient, buildItem } from '@domain/household/__fixtures__/row-builders';
import { proposeDeductions } from './propose-deductions';

function getQuantitiesById(ingredients, items) {
  const proposals = proposeDeductions(ingredients, {
    matcher: createFoodMatcher(items, []),
    today: '2026-03-10',
  });
  return Object.fromEntries(proposals.map(({ item, quantity }) => [item.id, quantity]));
}

function buildStock(name, quantity, unit, overrides = {}) {
  return buildItem(name, { id: name, quantity, unit, ...overrides });
}

it('deducts from a kind of the ingredient', () => {
  const items = [buildStock('dark chocolate', 200, 'g')];
  expect(getQuantitiesById([buildIngredient('chocolate', 50, 'g')], items)).toEqual({ 'dark chocolate': 50 });
});

it('does not deduct a substitute', () => {
  expect(getQuantitiesById([buildIngredient('lemon', 1)], [buildStock('lime', 2, 'pcs')])).toEqual({});
});

it('does not deduct a staple', () => {
  expect(
    getQuantitiesById([buildIngredient('olive oil', 2, 'tbsp')], [buildStock('olive oil', 500, 'ml')]),
  ).toEqual({});
});

it('converts between units of one dimension exactly', () => {
  expect(getQuantitiesById([buildIngredient('milk', 1, 'tbsp')], [buildStock('milk', 1, 'l')])).toEqual({
    milk: 0.015,
  });
});

it('estimates whole grams from a volume', () => {
  const { butter } = getQuantitiesById(
    [buildIngredient('butter', 2, 'tbsp')],
    [buildStock('butter', 250, 'g')],
  );
  expect([27, 28, 29]).toContain(butter);
});

it('takes the earliest best-before first and continues across rows', () => {
  const items = [
    buildStock('egg', 6, 'pcs', { id: 'undated' }),
    buildStock('egg', 6, 'pcs', { id: 'later', bestBefore: '2026-03-20' }),
    buildStock('egg', 1, 'pcs', { id: 'earlier', bestBefore: '2026-03-11' }),
  ];
  expect(getQuantitiesById([buildIngredient('egg', 3)], items)).toEqual({ earlier: 1, later: 2 });
});

it('takes an expired item last', () => {
  const items = [
    buildStock('egg', 6, 'pcs', { id: 'expired', bestBefore: '2026-03-01' }),
    buildStock('egg', 2, 'pcs'),
  ];
  expect(getQuantitiesById([buildIngredient('egg', 3)], items)).toEqual({ egg: 2, expired: 1 });
});

it('continues across rows with different units', () => {
  const items = [buildStock('milk', 100, 'ml', { id: 'small' }), buildStock('milk', 1, 'l', { id: 'large' })];
  expect(getQuantitiesById([buildIngredient('milk', 300, 'ml')], items)).toEqual({ small: 100, large: 0.2 });
});

it('deducts at most the quantity in stock', () => {
  expect(getQuantitiesById([buildIngredient('egg', 5)], [buildStock('egg', 2, 'pcs')])).toEqual({ egg: 2 });
});

it('sums ingredients that match one item', () => {
  const ingredients = [buildIngredient('sugar', 50, 'g'), buildIngredient('sugar', 25, 'g')];
  expect(getQuantitiesById(ingredients, [buildStock('sugar', 500, 'g')])).toEqual({ sugar: 75 });
});

it('allocates a specific ingredient before a generic one', () => {
  const ingredients = [buildIngredient('cheese', 100, 'g'), buildIngredient('cheddar', 100, 'g')];
  const items = [buildStock('cheddar', 100, 'g'), buildStock('gouda', 200, 'g')];
  expect(getQuantitiesById(ingredients, items)).toEqual({ cheddar: 100, gouda: 100 });
});

it('does not add an optional amount to a required one', () => {
  const ingredients = [
    { ...buildIngredient('sugar', 25, 'g'), optional: true },
    buildIngredient('sugar', 50, 'g'),
  ];
  expect(getQuantitiesById(ingredients, [buildStock('sugar', 500, 'g')])).toEqual({ sugar: 50 });
});

it.each([
  ['a volume from a pack', buildIngredient('honey', 2, 'tbsp'), buildStock('honey', 1, 'pack')],
  ['an unknown recipe quantity', buildIngredient('honey'), buildStock('honey', 300, 'g')],
  ['an unknown stock quantity', buildIngredient('egg', 2), buildStock('egg', null, 'pcs')],
  ['cloves from what may be bulbs', buildIngredient('garlic', 3, 'pcs'), buildStock('garlic', 2, 'pcs')],
])('proposes no quantity for %s', (_description, ingredient, item) => {
  expect(getQuantitiesById([ingredient], [item])).toEqual({ [item.id]: null });
});
