import { findFood } from './find-food';

describe('findFood', () => {
  it.each([
    ['a plural', 'Berries', 'berry'],
    ['an irregular plural', 'bay leaves', 'bay leaf'],
    ['a regional name', 'aubergines', 'eggplant'],
    ['a regional spelling', 'greek yoghurt', 'greek yogurt'],
    ['other spacing', 'chick peas', 'chickpea'],
    ['a brand', 'Nutella', 'chocolate hazelnut spread'],
    ['a maker', 'Heinz ketchup', 'ketchup'],
    ['descriptors', 'large ripe tomatoes, finely chopped', 'tomato'],
    ['descriptor phrases', 'bone-in, skin-on chicken thighs', 'chicken thigh'],
    ['a usage note', 'flour, plus more for dusting', 'flour'],
    ['a cutting note', 'cucumber, cut into half-moons', 'cucumber'],
    ['a part', 'mint leaves', 'mint'],
    ['a repeated parent', 'cheddar cheese', 'cheddar'],
    ['an inverted name', 'milk, almond', 'almond milk'],
    ['an inverted cut', 'boneless loin of pork', 'pork loin'],
    ['a synonym in parentheses', 'eggplant (aubergine)', 'eggplant'],
    ['a listed variant', 'ginger, ground', 'ground ginger'],
    ["an ancestor's variant", 'tinned plum tomatoes', 'canned tomato'],
    ['a derived variant', 'dried kiwi', 'dried kiwi'],
    ['a redundant qualifier', 'dried red lentils', 'red lentil'],
    ['a compound', 'peach juice', 'peach juice'],
  ])('resolves %s: %s', (_form, name, expected) => {
    expect(findFood(name)?.name).toBe(expected);
  });

  it.each([
    ['pepper', 'black pepper'],
    ['peppers', 'bell pepper'],
    ['large pepper', 'bell pepper'],
    ['tart apple', 'apple'],
    ['apple tart', 'fruit tart'],
    ['garlic cloves', 'garlic'],
    ['whole cloves', 'clove'],
    ['lady finger', 'okra'],
    ['ladyfingers', 'ladyfinger'],
  ])('reads the ambiguous words %j as %s', (name, expected) => {
    expect(findFood(name)?.name).toBe(expected);
  });

  it.each(['banana split', 'lemon drizzle', 'fig leaves', 'apple crisp', 'tomato surprise'])(
    'does not match a food inside %j',
    (name) => {
      expect(findFood(name)).toBeNull();
    },
  );

  it.each(['', '  ', 'fresh', 'constructor', '__proto__'])('returns null for %j', (name) => {
    expect(findFood(name)).toBeNull();
  });

  it('moves an imitation out of the meat category', () => {
    expect(findFood('vegan bacon')?.category).toBe('plant-protein');
  });
});
