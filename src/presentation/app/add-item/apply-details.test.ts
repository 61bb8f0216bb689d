import { parseLine } from '@domain/parsing/parse-line';
import { applyDetails } from './apply-details';

const DETAILS = { quantity: 200, unit: 'g', location: 'counter', bestBefore: '2027-01-12' };

describe('applyDetails', () => {
  it('gives a bare name every detail', () => {
    expect(applyDetails(parseLine('spinach').value, DETAILS)).toMatchObject(DETAILS);
  });

  it('keeps the amount of the line', () => {
    expect(applyDetails(parseLine('1 kg spinach').value, DETAILS)).toMatchObject({ quantity: 1, unit: 'kg' });
  });

  it('keeps a count of pieces', () => {
    expect(applyDetails(parseLine('2 lemons').value, DETAILS)).toMatchObject({ quantity: 2, unit: 'pcs' });
  });

  it('keeps the location of the line', () => {
    expect(applyDetails(parseLine('apples in the fridge').value, DETAILS).location).toBe('fridge');
  });

  it('infers the unit of a quantity that has none', () => {
    expect(applyDetails(parseLine('flour').value, { quantity: 500 }).unit).toBe('g');
  });

  it("defaults to the food's usual location", () => {
    expect(applyDetails(parseLine('rice').value, {}).location).toBe('pantry');
  });
});
