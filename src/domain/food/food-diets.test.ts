import { DIETS } from '@domain/profile/profile';
import { checkDiets, listCompatibleDiets } from './food-diets';

describe('listCompatibleDiets', () => {
  it.each(['eggplant', 'butternut squash', 'water chestnut', 'glutinous rice', 'salt and pepper'])(
    'allows %s under every diet',
    (name) => {
      expect(listCompatibleDiets(name)).toEqual(DIETS);
    },
  );

  it('allows an unknown name under no diet', () => {
    expect(listCompatibleDiets('moon drops')).toEqual([]);
  });

  it.each([
    ['parmesan', 'vegetarian'],
    ['can of chili', 'vegetarian'],
    ['leftover chili', 'vegetarian'],
    ['marshmallows', 'vegetarian'],
    ['chicken or vegetable stock', 'vegetarian'],
    ['honey-roasted peanuts', 'vegan'],
    ['fresh spaghetti', 'vegan'],
    ['buttered peas', 'dairy-free'],
    ['lactose-free cheddar', 'dairy-free'],
    ['oats', 'gluten-free'],
    ['soy sauce', 'gluten-free'],
    ['breaded mushrooms', 'gluten-free'],
    ['chicken, cut into strips and floured', 'gluten-free'],
    ['fish and chips', 'gluten-free'],
    ['peanuts', 'nut-free'],
    ['vegan cheddar', 'nut-free'],
    ['oil for frying (peanut)', 'nut-free'],
  ])('does not call %s %s', (name, diet) => {
    expect(listCompatibleDiets(name)).not.toContain(diet);
  });

  it.each([
    ['gluten-free bagel', 'gluten-free'],
    ['vegan pesto', 'vegan'],
    ['vegan pesto', 'dairy-free'],
    ['dairy-free custard', 'dairy-free'],
    ['vegetarian parmesan', 'vegetarian'],
    ['vegan gluten-free sausage', 'gluten-free'],
    ['vegan gluten-free sausage', 'vegan'],
  ])('calls %s %s', (name, diet) => {
    expect(listCompatibleDiets(name)).toContain(diet);
  });
});

describe('checkDiets', () => {
  it('reports only the given diets that the food breaks', () => {
    expect(checkDiets('butter', ['vegan', 'nut-free'])).toEqual({ brokenDiets: ['vegan'], isUnknown: false });
  });

  it('reports an unknown name', () => {
    expect(checkDiets('moon drops', ['vegan'])).toEqual({ brokenDiets: [], isUnknown: true });
  });
});
