import fc from 'fast-check';
import { nameSchema, quantitySchema } from '@domain/validation/field-schemas';
import { parseLine } from './parse-line';

function expectItem(line, name, quantity, unit) {
  expect(parseLine(line).value).toMatchObject({ name, quantity, unit });
}

function expectName(line, name) {
  expect(parseLine(line).value.name).toBe(name);
}

describe('parseLine amounts', () => {
  it.each([
    ['5 plums', 'plum', 5, 'pcs'],
    ['3× mangoes', 'mango', 3, 'pcs'],
    ['2lemons', 'lemon', 2, 'pcs'],
    ['250gr ricotta', 'ricotta', 250, 'g'],
    ['1 T honey', 'honey', 1, 'tbsp'],
    ['1 t honey', 'honey', 1, 'tsp'],
    ['1 heaped tbsp cocoa', 'cocoa', 1, 'tbsp'],
    ['about 300 g pumpkin', 'pumpkin', 300, 'g'],
  ])('parses the leading amount of %j', expectItem);

  it.each([
    ['milk 0.5 l', 'milk', 0.5, 'l'],
    ['milk 0,5 l', 'milk', 0.5, 'l'],
    ['milk 1/2 l', 'milk', 0.5, 'l'],
    ['v8 2 l', 'v8', 2, 'l'],
    ['boneless, skinless chicken thighs x2', 'chicken thigh', 2, 'pcs'],
    ['figs x4', 'fig', 4, 'pcs'],
    ['figs(4)', 'fig', 4, 'pcs'],
    ['honey - 3 tbsp', 'honey', 3, 'tbsp'],
    ['butter (250g), melted', 'butter', 250, 'g'],
  ])('parses the trailing amount of %j', expectItem);

  it.each([
    ['twelve figs', 'fig', 12, 'pcs'],
    ['a couple of shallots', 'shallot', 2, 'pcs'],
    ['dozen eggs', 'egg', 12, 'pcs'],
    ['three quarters of a cup of sugar', 'sugar', 0.75, 'cup'],
    ['a cup and a half of stock', 'stock', 1.5, 'cup'],
    ['milk half a litre', 'milk', 0.5, 'l'],
  ])('parses the number words of %j', expectItem);

  it.each([
    ['8 oz cheddar', 'cheddar', 227, 'g'],
    ['1/4 oz yeast', 'yeast', 7.09, 'g'],
    ['2 lbs pork', 'pork', 907, 'g'],
    ['8 fl. oz. milk', 'milk', 237, 'ml'],
    ['1 pint cream', 'cream', 473, 'ml'],
    ['2 quarts stock', 'stock', 1.89, 'l'],
    ['a gallon of milk', 'milk', 3.79, 'l'],
    ['75cl wine', 'wine', 750, 'ml'],
    ['2 sticks butter', 'butter', 226, 'g'],
  ])('converts %j to a metric unit', expectItem);

  it.each([
    ['1 lb 4 oz pork', 'pork', 567, 'g'],
    ['1 cup plus 2 tbsp flour', 'flour', 1.125, 'cup'],
  ])('sums the measures of %j', expectItem);

  it.each([
    ['200g/7oz feta', 'feta', 200, 'g'],
    ['1 lb 450 g pork', 'pork', 454, 'g'],
    ['1 cup (125g) of flour', 'flour', 1, 'cup'],
  ])('ignores the equivalent measure of %j', expectItem);

  it.each([
    ['2 x 400 g cans chickpeas', 'chickpea', 2, 'pack'],
    ['1 (14 oz) can coconut milk', 'coconut milk', 1, 'pack'],
    ['small bunch of mint', 'mint', 1, 'pack'],
    ['tuna 3 tins', 'tuna', 3, 'pack'],
  ])('counts the containers of %j as packs', expectItem);

  it.each([
    ['3 cloves garlic', 'garlic', 3, 'pcs'],
    ['4 slices of bacon', 'bacon', 4, 'pcs'],
    ['2 sticks celery', 'celery', 2, 'pcs'],
    ['6-pack of beer', 'beer', 6, 'pcs'],
  ])('counts the portions of %j as pieces', expectItem);

  it.each([
    ['2-3 carrots', 'carrot', 2, 'pcs'],
    ['1/2 to 1 tsp salt', 'salt', 0.5, 'tsp'],
    ['100g-150g kale', 'kale', 100, 'g'],
  ])('uses the lower bound of %j', expectItem);

  it.each([
    ['1.500 g flour', 'flour', 1500, 'g'],
    ['1,500 kg flour', 'flour', 1.5, 'kg'],
  ])('resolves the separator of %j by the unit', expectItem);

  it.each([
    ['a good pinch of saffron', 'saffron', null, null],
    ['a few sprigs thyme', 'thyme', null, null],
    ['1-inch piece of ginger', 'ginger', null, null],
  ])('leaves the quantity of %j unknown', expectItem);

  it.each(['milk\t2\tl', '2\tl\tmilk', 'milk;l;2', '"milk","2","l"'])('parses the cells of %j', (line) => {
    expectItem(line, 'milk', 2, 'l');
  });

  it.each(['1. 2 leeks', '- [x] 2 leeks', '☐ 2 leeks', '-2 leeks', '🥬 2 leeks', '**2** leeks'])(
    'ignores the list formatting of %j',
    (line) => expectItem(line, 'leek', 2, 'pcs'),
  );

  it('multiplies a count by a size that has no container', () => {
    expectItem('2 x 500g pasta', 'pasta', 1000, 'g');
  });

  it.each([
    ['2 milk', false],
    ['milk x2', false],
    ['milk', false],
    ['2 l milk', true],
    ['2 pcs egg', true],
  ])('sets hasExplicitUnit of %j to %j', (line, expected) => {
    expect(parseLine(line).value.hasExplicitUnit).toBe(expected);
  });
});

describe('parseLine names', () => {
  it.each([
    ['4 extra large eggs', 'egg'],
    ['1 small red onion, finely diced', 'red onion'],
    ['1 onion finely chopped', 'onion'],
    ['1 cup peeled and diced carrots', 'carrot'],
    ['2 boneless, skinless chicken thighs', 'chicken thigh'],
    ['2 chopped tomatoes', 'tomato'],
    ['1 cup chickpeas, soaked overnight', 'chickpea'],
    ['1 onion, chopped and fried', 'onion'],
    ['1 cup rice, rinsed until the water runs clear', 'rice'],
    ['1 kg potatoes (4 to 5 medium)', 'potato'],
    ['oil for frying', 'oil'],
  ])('drops the size and preparation of %j', expectName);

  it.each([
    ['1 lb ground beef', 'ground beef'],
    ['500 g minced lamb', 'minced lamb'],
    ['chopped tomatoes x2', 'chopped tomato'],
    ['1 tsp dried basil', 'dried basil'],
    ['2 tbsp chopped fresh basil', 'fresh basil'],
    ['basil, dried', 'dried basil'],
    ['milk (oat)', 'oat milk'],
    ['pasta (gluten-free)', 'gluten-free pasta'],
  ])('keeps the word that changes the food in %j', expectName);

  it.each([
    ['1 can chopped tomatoes', 'canned chopped tomato'],
    ['1 (14 oz) can tomatoes', 'canned tomato'],
    ['400g tin of tomatoes', 'canned tomato'],
    ['corn, 2 cans', 'canned corn'],
    ['a tin of salmon', 'canned salmon'],
  ])('distinguishes the canned food in %j from the fresh one', expectName);

  it.each([
    ['2 cans tuna', 'tuna'],
    ['1 can black beans', 'black bean'],
    ['6 cans of beer', 'beer'],
  ])('keeps the name in %j, where the can does not change the food', expectName);

  it.each([
    ['milk exp 1/12', 'milk', null, null],
    ['ham 200 g (use by 3 May)', 'ham', 200, 'g'],
    ['6 eggs, best before 12/1', 'egg', 6, 'pcs'],
    ['ketchup - half full', 'ketchup', null, null],
  ])('does not read the expiry date or fill level in %j as an amount', expectItem);

  it.each([
    ['4 cloves', 'clove', 4, 'pcs'],
    ['1 tsp cloves', 'clove', 1, 'tsp'],
    ['200 g gram flour', 'gram flour', 200, 'g'],
    ['1 bottle gourd', 'bottle gourd', 1, 'pcs'],
    ['2 t-bone steaks', 't-bone steak', 2, 'pcs'],
  ])('keeps the unit word that names the food in %j', expectItem);

  it.each([
    '7up',
    '2% milk',
    'milk 2%',
    '00 flour',
    '5 spice powder',
    'half and half',
    'v8',
    'omega 3',
    'chicken leg quarter',
  ])('keeps the number in the name %j', (name) => expectItem(name, name, null, null));

  it('keeps the typed synonym', () => {
    expectName('3 Scallions', 'scallion');
  });

  it.each([
    'Zorblax Puffs',
    '<script>alert(1)</script>',
    '"special" brew',
    '🥑',
    '👩‍🍳 mix',
    'حليب',
    '../a/b',
    'constructor',
    '__proto__',
  ])('keeps the unknown name %j as typed', (name) => expectItem(name, name, null, null));

  it.each([
    'Optional: dill',
    '(optional) dill',
    'dill [optional]',
    'dill, if you like',
    'dill (torn, optional)',
  ])('marks %j as optional', (line) => {
    expect(parseLine(line).value).toMatchObject({ name: 'dill', optional: true });
  });
});

describe('parseLine failures', () => {
  it.each([
    ['', 'no-name'],
    ['2 kg', 'no-name'],
    ['0 eggs', 'not-positive'],
    ['1/0 cup milk', 'not-a-number'],
    ['rice 20000 g', 'too-large'],
    ['z'.repeat(61), 'name-too-long'],
  ])('rejects %j with %s', (line, failure) => {
    expect(parseLine(line)).toEqual({ ok: false, failure });
  });

  it('accepts a name of 60 emoji', () => {
    expect(parseLine('🥑'.repeat(60)).ok).toBe(true);
  });

  it('never accepts a name or a quantity that the forms reject', () => {
    const token = fc.constantFrom(
      ...'2 0 ½ / , . ( ) - x g lb can half a of large egg optional 🥑'.split(' '),
      ' ',
    );
    const property = fc.property(fc.string({ unit: token }), (line) => {
      const { ok, value } = parseLine(line);
      fc.pre(ok);
      expect(nameSchema.parse(value.name)).toBe(value.name);
      expect(quantitySchema.nullable().safeParse(value.quantity).success).toBe(true);
    });
    fc.assert(property, { seed: 1, numRuns: 500 });
  });
});
