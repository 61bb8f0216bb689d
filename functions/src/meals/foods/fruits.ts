import type { FactsTable } from './cooking-facts';

const CORED = {
  portion: [0.6, 'pcs'],
  preparation: {
    default: 'Core and dice the {food}.',
    slice: 'Core and slice the {food}.',
    grate: 'Core and coarsely grate the {food}.',
  },
  minutes: { simmer: 7 },
} as const;
const PITTED = {
  preparation: { default: 'Pit and chop the {food}.', slice: 'Pit and slice the {food}.' },
  minutes: { simmer: 6 },
};
const PEELED = { preparation: { default: 'Peel and chop the {food}.', slice: 'Peel and slice the {food}.' } };
const BERRY = {
  portion: [70, 'g'],
  isPlural: true,
  preparation: 'Rinse the {food}.',
  preparationMinutes: 0.05,
  minutes: { simmer: 4 },
} as const;
const MELON = {
  portion: [130, 'g'],
  preparation: 'Cut the {food} into cubes, discarding the skin and seeds.',
} as const;
const CITRUS = {
  portion: [0.25, 'pcs'],
  group: 'acid',
  preparation: 'Juice the {food}.',
  preparationMinutes: 0.1,
} as const;
const CANNED = {
  portion: [90, 'g'],
  preparation: 'Drain and chop the {food}.',
  preparationMinutes: 0.2,
} as const;
const DRIED = { portion: [25, 'g'], isPlural: true, group: 'dried fruit' } as const;

export const FRUITS = {
  apple: CORED,
  pear: CORED,
  banana: { portion: [1, 'pcs'], preparation: 'Peel and slice the {food}.', preparationMinutes: 0.2 },
  peach: { ...PITTED, portion: [0.75, 'pcs'] },
  nectarine: { ...PITTED, portion: [0.75, 'pcs'], group: 'peach' },
  'canned peach': { ...CANNED, isPlural: true, group: 'peach', titleName: 'peach' },
  apricot: { ...PITTED, portion: [2, 'pcs'] },
  plum: { ...PITTED, portion: [1.5, 'pcs'] },
  cherry: { ...BERRY, preparation: 'Pit the {food}.', preparationMinutes: 1 },
  fig: { portion: [1.5, 'pcs'], preparation: 'Quarter the {food}.' },
  grape: { portion: [80, 'g'], preparation: 'Halve the {food}.' },
  kiwi: { ...PEELED, portion: [1, 'pcs'] },
  mango: { portion: [0.5, 'pcs'], preparation: 'Peel, pit and chop the {food}.', preparationMinutes: 0.6 },
  pineapple: { portion: [100, 'g'], preparation: 'Peel, core and chop the {food}.' },
  'canned pineapple': { ...CANNED, group: 'pineapple', titleName: 'pineapple' },
  papaya: MELON,
  melon: MELON,
  watermelon: MELON,
  orange: { ...PEELED, portion: [0.75, 'pcs'] },
  mandarin: {
    portion: [1, 'pcs'],
    namesKind: true,
    group: 'orange',
    preparation: 'Peel and segment the {food}.',
  },
  grapefruit: { ...PEELED, portion: [0.5, 'pcs'] },
  strawberry: {
    ...BERRY,
    portion: [90, 'g'],
    preparation: 'Hull and slice the {food}.',
    preparationMinutes: 0.35,
  },
  blueberry: BERRY,
  raspberry: BERRY,
  blackberry: BERRY,
  berry: { ...BERRY, namesKind: true },
  lemon: { ...CITRUS, preparedName: 'lemon juice' },
  lime: { ...CITRUS, preparedName: 'lime juice' },
  'lemon juice': { portion: [2, 'tsp'], group: 'acid', titleName: 'lemon' },
  'lime juice': { portion: [1.5, 'tsp'], group: 'acid', titleName: 'lime' },
  raisin: DRIED,
  date: { ...DRIED, preparation: 'Pit and chop the {food}.' },
  'dried apricot': { ...DRIED, preparation: 'Roughly chop the {food}.' },
  'dried cranberry': DRIED,
  'orange juice': { portion: [100, 'ml'] },
  'apple juice': { portion: [100, 'ml'] },
  'coconut water': { portion: [100, 'ml'] },
} as const satisfies FactsTable;
