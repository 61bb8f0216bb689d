import { splitList } from './split-list';

const INVARIANT_WORDS = new Set(
  splitList(`molasses, grits, bitters, schnapps, calvados, brussels, pastis, cassis, haggis, anis, chablis, coulis,
    pois, maris, ras, cos, gras, frais, sauternes, clafoutis, propolis, speculoos, series, species, rooibos,
    physalis, boerewors, aminos, solids, woods`),
);

const IRREGULAR_PLURALS = new Map<string, string>([
  ['leaf', 'leaves'],
  ['loaf', 'loaves'],
  ['meatloaf', 'meatloaves'],
  ['half', 'halves'],
  ['foot', 'feet'],
  ['goose', 'geese'],
  ['chili', 'chilies'],
  ['chilli', 'chillies'],
  ['nopal', 'nopales'],
  ['octopus', 'octopuses'],
  ...splitList('tomato, potato, mango').map((word): [string, string] => [word, `${word}es`]),
  // These take a plain "s", but the suffix rules would cut too much from their plurals.
  ...splitList(
    'cookie, brownie, blondie, smoothie, veggie, pie, brie, hoagie, krispie, quiche, brioche, ganache, mousse, sloe, aloe, roe',
  ).map((word): [string, string] => [word, `${word}s`]),
]);
const IRREGULAR_SINGULARS = new Map([...IRREGULAR_PLURALS].map(([singular, plural]) => [plural, singular]));

/** `word` is lower case. The function is idempotent. */
export function singularizeWord(word: string): string {
  const irregularSingular = IRREGULAR_SINGULARS.get(word);
  if (irregularSingular) return irregularSingular;
  if (
    !word.endsWith('s') ||
    word.length <= 3 ||
    INVARIANT_WORDS.has(word) ||
    /[^a-zà-ÿ]s$|[su]s$/.test(word)
  ) {
    return word;
  }
  if (word.endsWith('ies')) return `${word.slice(0, -3)}y`;
  return /(o|ch|sh|ss|x)es$/.test(word) ? word.slice(0, -2) : word.slice(0, -1);
}

/** `word` is lower case and singular. */
export function pluralizeWord(word: string): string {
  const irregularPlural = IRREGULAR_PLURALS.get(word);
  if (irregularPlural) return irregularPlural;
  if (INVARIANT_WORDS.has(word) || word.endsWith('z')) return word;
  if (/[^aeiou]y$/.test(word)) return `${word.slice(0, -1)}ies`;
  return /(ch|sh|s|x)$/.test(word) ? `${word}es` : `${word}s`;
}
