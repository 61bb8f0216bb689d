import fc from 'fast-check';
import { amountSchema } from '@domain/validation/field-schemas';
import { formatAmount } from './format-amount';
import { scaleAmount } from './scale-amount';
import { UNITS } from './unit';

describe('scaleAmount', () => {
  it.each([
    [200, 'g', 2, '400 g'],
    [500, 'g', 2, '1 kg'],
    [333, 'g', 3, '1 kg'],
    [100, 'g', 1 / 3, '35 g'],
    [1, 'kg', 1 / 4, '250 g'],
    [750, 'ml', 2, '1.5 L'],
    [2, 'tsp', 3, '2 tbsp'],
    [2, 'tsp', 2, '4 tsp'],
    [1, 'tbsp', 1 / 2, '1½ tsp'],
    [2, 'tbsp', 2, '4 tbsp'],
    [4, 'tbsp', 4, '1 cup'],
    [1, 'cup', 1 / 3, '⅓ cup'],
    [0.25, 'cup', 1 / 4, '1 tbsp'],
    [0.25, 'tsp', 1 / 12, '⅛ tsp'],
    [1, 'pcs', 1 / 3, '½ pc'],
    [5, null, 3 / 4, '4'],
    [1, 'bunch', 1.5, '1½ bunch'],
  ])('scales %d %s by %d to %s', (quantity, unit, factor, expected) => {
    expect(formatAmount(scaleAmount({ quantity, unit }, factor))).toBe(expected);
  });

  it('does not round when the factor is 1', () => {
    expect(scaleAmount({ quantity: 1234, unit: 'g' }, 1)).toEqual({ quantity: 1234, unit: 'g' });
  });

  it('keeps an unknown quantity unknown', () => {
    expect(scaleAmount({ quantity: null, unit: null }, 3)).toEqual({ quantity: null, unit: null });
  });

  it('always returns a quantity above 0 and within the limit', () => {
    const servings = fc.integer({ min: 1, max: 48 });
    const amount = fc.record({
      quantity: fc.double({ min: 1e-9, max: 10_000, noNaN: true }),
      unit: fc.constantFrom(null, ...UNITS),
    });
    fc.assert(
      fc.property(
        amount,
        servings,
        servings,
        (original, from, to) => amountSchema.safeParse(scaleAmount(original, to / from)).success,
      ),
      { seed: 1, numRuns: 1000 },
    );
  });
});
