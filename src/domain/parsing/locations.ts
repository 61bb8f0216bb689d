import type { StorageLocation } from '@domain/inventory/location';

const LOCATIONS_BY_WORD = new Map<string, StorageLocation>([
  ['fridge', 'fridge'],
  ['refrigerator', 'fridge'],
  ['freezer', 'fridge'],
  ['pantry', 'pantry'],
  ['cupboard', 'pantry'],
  ['larder', 'pantry'],
  ['counter', 'counter'],
  ['countertop', 'counter'],
]);
const LOCATION_NOTE = new RegExp(
  `(?:[,(\\s–—-]{1,3}(?:in|on) (?:the |my |our )?| ?[,(\\t] ?| [–—-] )(${[...LOCATIONS_BY_WORD.keys()].join('|')})\\)?\\.?$`,
  'i',
);

export function findLocation(word: string): StorageLocation | undefined {
  return LOCATIONS_BY_WORD.get(word.toLowerCase());
}

/** Splits a final note such as "in the fridge" or "(pantry)" from `line`. */
export function extractLocation(line: string): { text: string; location: StorageLocation | undefined } {
  const [, word = ''] = LOCATION_NOTE.exec(line) ?? [];
  return { text: line.replace(LOCATION_NOTE, ''), location: findLocation(word) };
}
