import fc from 'fast-check';
import { listFoods } from './catalog';
import { COMPOUND_RULES } from './data/compounds';
import { QUALIFIERS } from './data/qualifiers';
import { normalizeName } from './normalize-name';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 3000 };

const qualifierArbitrary = fc.constantFrom('', 'fresh', ...QUALIFIERS.map(({ name }) => name));
const foodNameArbitrary = fc
  .tuple(
    fc.array(qualifierArbitrary, { maxLength: 2 }),
    fc.constantFrom(...listFoods().flatMap(({ name, aliases }) => [name, ...aliases])),
    fc.option(fc.constantFrom(...COMPOUND_RULES.map(({ head }) => head)), { freq: 2, nil: '' }),
  )
  .map((parts) => parts.flat().join(' '));

describe('normalizeName', () => {
  it('gives synonyms one name', () => {
    expect(['Scallions', 'spring onion'].map(normalizeName)).toEqual(['green onion', 'green onion']);
  });

  it.each([
    ['basil', 'dried basil'],
    ['dried chickpeas', 'canned chickpeas'],
    ['rice', 'cooked rice'],
    ['tomatoes', 'canned tomatoes'],
    ['chicken breast', 'frozen chicken breast'],
    ['🍋', '🍅'],
    ['زعتر', 'لبنة'],
  ])('keeps %s apart from %s', (first, second) => {
    expect(normalizeName(first)).not.toBe(normalizeName(second));
  });

  it.each([
    [' Moon Drops ', 'moon drop'],
    ['lunch boxes', 'lunch box'],
    ['Quokka moss', 'quokka moss'],
  ])('folds and singularizes the unknown name %j', (name, expected) => {
    expect(normalizeName(name)).toBe(expected);
  });

  it('reduces a compound whose derived name has a descriptor', () => {
    expect(normalizeName('roast turkey sausage')).toBe('turkey sausage');
  });

  it.each(["'", 's', '-', '...'])('is not empty for %j', (name) => {
    expect(normalizeName(name)).not.toBe('');
  });

  it.each([
    ['arbitrary text', fc.string({ unit: 'grapheme' })],
    ['ASCII text', fc.string()],
    ['qualified food names', foodNameArbitrary],
  ])('is idempotent on %s', (_input, arbitrary) => {
    fc.assert(
      fc.property(arbitrary, (name) => {
        expect(normalizeName(normalizeName(name))).toBe(normalizeName(name));
      }),
      PROPERTY_OPTIONS,
    );
  });
});
