import { createFoodMatcher } from '@domain/food/match-food';
import { createIncomingItem } from './create-incoming-item';

describe('createIncomingItem', () => {
  it.each([
    'Eggs',
    'finely chopped fresh parsley',
    'butter or margarine',
    'chicken or vegetable stock',
    'salt and paprika',
    'cooked rice',
    'fresh ground beef',
    "Nana's xyzzy mix",
  ])('creates an item that counts as "%s"', (name) => {
    const item = createIncomingItem(name);
    expect(createFoodMatcher([item], ['vegan']).findMatches(name)).toEqual([item]);
  });

  it('leaves preparation words out of the name', () => {
    expect(createIncomingItem('finely chopped onions').name).toBe('onion');
  });

  it("uses the food's usual location", () => {
    expect(createIncomingItem('flour').location).toBe('pantry');
  });
});
