import { convertUnit, unitsOfMeasure } from 'parse-ingredient';
import type { Unit } from '@domain/amount/unit';
import { PORTION_NOUNS } from '@domain/food/portions';
import type { PrefixMatch } from './match-number';

/** How a typed unit is stored: one `id` equals `factor` of `unit`. A null `unit` has no measurable size. */
export interface UnitConversion {
  id: string;
  unit: Unit | null;
  factor: number;
}

// Keys are parse-ingredient's unit ids. Values are the stored unit and the spellings that the library lacks.
const MEASURES: Record<string, [Unit, ...string[]]> = {
  milligram: ['g'],
  gram: ['g', 'gr', 'grs', 'gm', 'gms', 'grm', 'gramme', 'grammes'],
  kilogram: ['kg', 'kgs', 'kilo', 'kilos', 'kilogramme', 'kilogrammes'],
  ounce: ['g', 'ozs'],
  pound: ['g'],
  milliliter: ['ml', 'mls', 'cc', 'millilitre', 'millilitres'],
  deciliter: ['ml', 'decilitre', 'decilitres'],
  liter: ['l', 'lt', 'lts', 'ltr', 'ltrs', 'litre', 'litres', 'ℓ'],
  teaspoon: ['tsp', 'tsps', 'tspn', 'ts', 'tea spoon', 'tea spoons', 'teaspoonfuls'],
  tablespoon: ['tbsp', 'tbsps', 'tbs', 'tbl', 'tbls', 'tblsp', 'tb', 'table spoon', 'table spoons'],
  cup: ['cup', 'cupful', 'cupfuls'],
  'fluid ounce': ['ml'],
  pint: ['ml', 'pts'],
  quart: ['l'],
  gallon: ['l', 'gals'],
};
const CENTILITER_SPELLINGS = 'cl centiliter centiliters centilitre centilitres';
const CONTAINER_SPELLINGS = `pack packs packet packets package packages pk pks pkg pkgs pkt pkts
  jar jars bottle bottles btl box boxes bag bags bunch bunches carton cartons tub tubs pot pots
  container containers sachet sachets envelope envelopes pouch pouches punnet punnets tube tubes tray trays
  block blocks sack sacks case cases bundle bundles`;
const PORTION_SPELLINGS = `piece pieces pc pcs pce ea each ct nos count unit units rib ribs
  head heads bulb bulbs ear ears rasher rashers strip strips sheet sheets
  loaf loaves bar bars ball balls cube cubes roll rolls scoop scoops`;
const UNMEASURED_SPELLINGS = `pinch pinches dash dashes splash splashes drop drops handful handfuls knob knobs
  drizzle sprinkling squeeze dollop dollops glug glugs inch inches " ” cm mm`;

function createMeasureEntries(id: string, unit: Unit, spellings: string[]): [string, UnitConversion][] {
  const definition = unitsOfMeasure[id];
  const factor = convertUnit(1, id, unit);
  if (!definition || factor === null) throw new Error(`parse-ingredient cannot convert "${id}" to "${unit}"`);
  const allSpellings = [
    id,
    definition.short,
    definition.plural,
    ...(definition.alternates ?? []),
    ...spellings,
  ];
  return allSpellings.map((spelling) => [spelling, { id, unit, factor }]);
}

function createEntries(spellings: string, conversion: UnitConversion): [string, UnitConversion][] {
  return spellings.split(/\s+/).map((spelling) => [spelling, conversion]);
}

const CONVERSIONS = new Map([
  ...Object.entries(MEASURES).flatMap(([id, [unit, ...spellings]]) =>
    createMeasureEntries(id, unit, spellings),
  ),
  ...createEntries(CENTILITER_SPELLINGS, { id: 'centiliter', unit: 'ml', factor: 10 }),
  ...createEntries('dessertspoon dessertspoons dsp', { id: 'dessertspoon', unit: 'tsp', factor: 2 }),
  ...createEntries(CONTAINER_SPELLINGS, { id: 'container', unit: 'pack', factor: 1 }),
  ...createEntries('can cans tin tins', { id: 'can', unit: 'pack', factor: 1 }),
  ...PORTION_NOUNS.flatMap((id) => createEntries(`${id} ${id}s`, { id, unit: 'pcs', factor: 1 })),
  ...createEntries(PORTION_SPELLINGS, { id: 'portion', unit: 'pcs', factor: 1 }),
  ...createEntries('stick sticks', { id: 'stick', unit: 'pcs', factor: 1 }),
  ...createEntries(UNMEASURED_SPELLINGS, { id: 'unmeasured', unit: null, factor: 1 }),
]);

const UNIT_MODIFIERS =
  /^(?:(?:heaped|heaping|level|rounded|scant|generous|good|full|packed|large|big|medium|small|little|thin|thick|whole|fresh|fat|us|metric|thumb)(?:[ -]sized?)? )+/i;
// Two words are tried first, for "fl. oz" and "fluid ounces".
const UNIT_PATTERNS = [
  /^([a-z]+\.?[ -]?[a-z]+)(?:\(s\))?\.?(?=$|[\s,;:|/+()]|[-–]?\d)/i,
  /^([a-zℓ]+|["”])(?:\(s\))?\.?(?=$|[\s,;:|/+()]|[-–]?\d)/i,
];
const NAME_WITH_UNIT_WORD =
  /^(?:bottle gourd|cube steak|cup noodle|cup a soup|pot noodle|pot barley|pot pie|pot roast|pot sticker|pound cake|pack cho[iy]|tin foil|t bone|rib eye|rib roast|strip steak|strip loin|drop scone|head cheese)/i;

/** The exact spelling is looked up first, because "T" is a tablespoon and "t" a teaspoon. */
function findConversion(spelling: string): UnitConversion | undefined {
  const key = spelling.replace(/\. ?/, ' ');
  return CONVERSIONS.get(key) ?? CONVERSIONS.get(key.toLowerCase());
}

/** Matches a unit, with the adjectives before it ("heaped tbsp", "large can"). */
export function matchUnit(text: string): PrefixMatch<UnitConversion> | null {
  const unitText = text.replace(UNIT_MODIFIERS, '');
  if (NAME_WITH_UNIT_WORD.test(unitText)) return null;
  for (const pattern of UNIT_PATTERNS) {
    const [matchedText = '', spelling = ''] = pattern.exec(unitText) ?? [];
    const conversion = findConversion(spelling);
    if (conversion) return { value: conversion, rest: unitText.slice(matchedText.length) };
  }
  return null;
}

export function isMassOrVolume({ unit }: UnitConversion): boolean {
  return unit !== null && unit !== 'pcs' && unit !== 'pack';
}

export function isUnitText(text: string): boolean {
  return matchUnit(text)?.rest === '';
}
