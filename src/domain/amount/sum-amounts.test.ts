import { subtractAmounts, sumAmounts } from './sum-amounts';

const parseAmounts = (text) =>
  text.split(' + ').map((term) => {
    const [quantity, unit = null] = term.split(' ');
    return { quantity: quantity === '?' ? null : Number(quantity), unit };
  });

describe('sumAmounts', () => {
  it.each([
    ['0.5 l', '0.5 l'],
    ['500 g + 500 g', '1 kg'],
    ['1 kg + 250 g', '1.25 kg'],
    ['1 cup + 200 ml', '440 ml'],
    ['1 cup + 0.5 cup', '1.5 cup'],
    ['1 tbsp + 1 tsp', '4 tsp'],
    ['2 tsp + 4 tsp', '2 tbsp'],
    ['1 cup + 1 tsp', '245 ml'],
    ['1 + 1 + 1', '3'],
    ['1 pcs + 2', '3 pcs'],
    ['2 pcs + 200 g + 1 pcs', '3 pcs + 200 g'],
    ['? + 200 g', '200 g'],
    ['0.0000001 g', '0.000001 g'],
    ['9000 pcs + 9000 pcs', '10000 pcs'],
  ])('sums %s to %s', (addends, expected) => {
    expect(sumAmounts(parseAmounts(addends))).toEqual(parseAmounts(expected));
  });
});

describe('subtractAmounts', () => {
  it('subtracts within each dimension', () => {
    expect(subtractAmounts(parseAmounts('1 kg + 2 pcs'), parseAmounts('250 g'))).toEqual(
      parseAmounts('0.75 kg + 2 pcs'),
    );
  });

  it('omits a total that has no remainder', () => {
    expect(subtractAmounts(parseAmounts('200 g'), parseAmounts('1 kg'))).toEqual([]);
  });
});
