import { parseQuantity } from './parse-quantity';
import { quantityTextSchema } from './quantity-text-schema';

describe('parseQuantity', () => {
  it.each([
    ['2', 2],
    [' 2 ', 2],
    ['2.', 2],
    ['.5', 0.5],
    ['0,5', 0.5],
    [',5', 0.5],
    ['0,250', 0.25],
    ['1/4', 0.25],
    ['1/3', 0.333333],
    ['1 1/2', 1.5],
    ['1-1/2', 1.5],
    ['1 ½', 1.5],
    ['1½', 1.5],
    ['¹⁄₂', 0.5],
    ['1,000', 1000],
    ['1\u00a0000', 1000],
    ['1 500', 1500],
    ['1,000.5', 1000.5],
    ['1.000,5', 1000.5],
    ['10000', 10000],
    ['٢٫٥', 2.5],
    ['१२', 12],
    ['１．５', 1.5],
  ])('parses %j as %d', (text, expected) => {
    expect(parseQuantity(text)).toEqual({ ok: true, value: expected });
  });

  it.each(['', '  '])('parses the blank text %j as an unknown quantity', (text) => {
    expect(parseQuantity(text)).toEqual({ ok: true, value: null });
  });

  it.each(['1/0', '0/0', '2abc', 'abc', '1e3', 'Infinity', '1.2.3', '1,2,3', '1 2', '2-3', '.', '-'])(
    'rejects %j as not a number',
    (text) => {
      expect(parseQuantity(text)).toEqual({ ok: false, failure: 'not-a-number' });
    },
  );

  it.each(['0', '-1', '−0,5', '0.0000001'])('rejects %j as not positive', (text) => {
    expect(parseQuantity(text)).toEqual({ ok: false, failure: 'not-positive' });
  });

  it.each(['10001', '1,000,000'])('rejects %j as too large', (text) => {
    expect(parseQuantity(text)).toEqual({ ok: false, failure: 'too-large' });
  });
});

describe('quantityTextSchema', () => {
  it('outputs the parsed quantity', () => {
    expect(quantityTextSchema.parse('1/4')).toBe(0.25);
  });

  it('reports the problem code as the issue message', () => {
    expect(quantityTextSchema.safeParse('1/0').error.issues).toMatchObject([{ message: 'not-a-number' }]);
  });
});
