import { LIMITS } from '@domain/validation/limits';
import { parseList } from './parse-list';

function parseTexts(text) {
  return parseList(text).value.map((entry) => entry.text);
}

function parseItems(text) {
  return parseList(text).value.map((entry) => entry.result.value);
}

describe('parseList', () => {
  it.each(['\n', '\r\n', '\r', '\u2028', '\n \n'])('splits lines at %j', (lineBreak) => {
    expect(parseTexts(`\ufeff2 eggs${lineBreak}milk${lineBreak}`)).toEqual(['2 eggs', 'milk']);
  });

  it.each([
    'Shopping list',
    'Weekend groceries 🛒',
    'For the sauce:',
    'Serves 4',
    '## Base',
    'DAIRY',
    '-----',
    '```csv',
  ])('skips the heading %j', (heading) => {
    expect(parseTexts(`${heading}\nmilk`)).toEqual(['milk']);
  });

  it.each([
    ['2 apples in the fridge', 'fridge'],
    ['apples on my counter.', 'counter'],
    ['Apples (Pantry)', 'pantry'],
    ['apples, freezer', 'fridge'],
    ['apples - in the cupboard', 'pantry'],
    ['Fridge:\napples', 'fridge'],
    ['Cupboard: apples', 'pantry'],
    ['Fridge\napples on the counter', 'counter'],
    ['Produce\napples', undefined],
  ])('reads the location of %j as %s', (text, location) => {
    expect(parseItems(text)).toMatchObject([{ name: 'apple', location }]);
  });

  it.each(['Zorblax', 'Eggs:', '**Butter**', 'Fruit'])('keeps %j, which may be a food', (line) => {
    expect(parseTexts(`${line}\nmilk`)).toHaveLength(2);
  });

  it('removes a heading that shares a line with its items', () => {
    expect(parseTexts('Dairy: milk, butter')).toEqual(['milk', 'butter']);
  });

  it('marks only the items of an optional section as optional', () => {
    const items = parseItems('rice\nOptional toppings:\nchives\nFor the sauce:\nbutter');
    expect(items.map(({ optional }) => optional)).toEqual([false, true, false]);
  });

  it.each([
    ['eggs, milk and 2 lemons', ['eggs', 'milk', '2 lemons']],
    ['milk 1,5 l, 2 eggs, beaten, and flour', ['milk 1,5 l', '2 eggs, beaten', 'flour']],
    ['eggs; zorblax', ['eggs', 'zorblax']],
    ['eggs, 2 cups onions chopped', ['eggs', '2 cups onions chopped']],
    ['milk, chocolate', ['milk', 'chocolate']],
    ['salt and pepper', ['salt', 'pepper']],
    ['2 eggs 3 lemons', ['2 eggs', '3 lemons']],
  ])('splits the one-line list %j', (line, expected) => {
    expect(parseTexts(line)).toEqual(expected);
  });

  it.each([
    'milk 1,5 l',
    '2 eggs, beaten',
    'mac and cheese',
    'half and half',
    'salt and vinegar crisps',
    '1 and 1/2 cups stock',
    '2 boneless, skinless chicken thighs',
    '2 carrots, peeled and cut into sticks',
    'parsley, leaves picked',
    '1 lb beef, 85% lean',
    '2 lemons, zest and juice',
    'herbs (mint and dill, or basil)',
    'M&amp;M',
  ])('keeps %j as one item', (line) => {
    expect(parseTexts(line)).toEqual([line]);
  });

  it.each([
    ['tabs', 'Qty\tUnit\tItem\tStore\n0,5\tl\tmilk\tcorner shop\n\t\tsalt\t'],
    ['commas', 'Item,Quantity,Price,Unit\nmilk,"0,5",1.20,l\nsalt,,3,\n,,,'],
    ['semicolons', 'sep=;\nName;Amount;Unit\nmilk;0,5;l\nsalt;;'],
    ['Markdown', '| Item | Qty |\n|---|---|\n| milk | 0.5 l |\n| salt | |'],
  ])('reads a table with %s by its header row', (_format, text) => {
    expect(parseItems(text)).toMatchObject([
      { name: 'milk', quantity: 0.5, unit: 'l' },
      { name: 'salt', quantity: null },
    ]);
  });

  it('returns an invalid line as an entry with its problem', () => {
    expect(parseList('0 eggs').value).toEqual([
      { text: '0 eggs', result: { ok: false, failure: 'not-positive' } },
    ]);
  });

  it.each(['1 g/', 'onion ', '(', '1'])(
    'reports a maximum-length repetition of %j as too long',
    (fragment) => {
      const [entry] = parseList(''.padEnd(LIMITS.pastedTextLength, fragment)).value;
      expect(entry.result.failure).toBe('name-too-long');
    },
  );

  it('accepts the maximum line count', () => {
    expect(parseTexts('egg\n\n'.repeat(LIMITS.pastedLineCount))).toHaveLength(LIMITS.pastedLineCount);
  });

  it.each(['egg\n', 'egg, '])('rejects more than the maximum count of %j', (item) => {
    expect(parseList(item.repeat(LIMITS.pastedLineCount + 1)).failure).toBe('too-many-lines');
  });

  it('rejects text above the length limit', () => {
    expect(parseList('a'.repeat(LIMITS.pastedTextLength + 1)).failure).toBe('text-too-long');
  });
});
