import { formatAmount } from './format-amount';

describe('formatAmount', () => {
  it.each([
    [1.5, 'kg', '1.5 kg'],
    [0.5, 'l', '0.5 L'],
    [0.004, 'kg', '0.004 kg'],
    [1.5, 'cup', '1½ cups'],
    [0.333333, 'cup', '⅓ cup'],
    [1, 'pcs', '1 pc'],
    [2, 'pcs', '2 pcs'],
    [1, 'pack', '1 pack'],
    [2, 'pack', '2 packs'],
    [0.4, 'tsp', '0.4 tsp'],
    [3, null, '3'],
    [null, 'g', ''],
  ])('formats %s %s as "%s"', (quantity, unit, expected) => {
    expect(formatAmount({ quantity, unit })).toBe(expected);
  });
});
