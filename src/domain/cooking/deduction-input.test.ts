import { buildItem } from '@domain/household/__fixtures__/row-builders';
import { formatDeductionInput, parseDeductionInput } from './deduction-input';

const flour = buildItem('flour', { quantity: 1, unit: 'kg' });

it('formats a deduction from kilograms in grams', () => {
  expect(formatDeductionInput({ item: flour, quantity: 0.075 })).toBe('75');
});

it('parses grams back to the unit of the item', () => {
  expect(parseDeductionInput(flour, '250')).toEqual({ ok: true, value: { item: flour, quantity: 0.25 } });
});

it.each([
  ['', 'not-a-number'],
  ['lots', 'not-a-number'],
  ['-5', 'not-positive'],
])('rejects "%s" as %s', (text, failure) => {
  expect(parseDeductionInput(flour, text)).toEqual({ ok: false, failure });
});
