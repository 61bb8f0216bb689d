import type { FactsTable, Procedure } from './cooking-facts';

const PLAIN_CUTS = {
  slice: 'Slice the {food}.',
  dice: 'Dice the {food}.',
  chunk: 'Cut the {food} into bite-size pieces.',
  grate: 'Coarsely grate the {food}.',
  salad: 'Dice the {food}.',
  whole: 'Cut the {food} into slices 1 cm thick.',
};
const PEELED_CUTS = {
  slice: 'Peel and thinly slice the {food}.',
  dice: 'Peel the {food} and cut into 1 cm dice.',
  chunk: 'Peel the {food} and cut into 2 cm pieces.',
  grate: 'Peel and coarsely grate the {food}.',
  salad: 'Peel and coarsely grate the {food}.',
};
const FLORET_CUTS = {
  default: 'Cut the {food} into very small florets.',
  chunk: 'Cut the {food} into florets.',
  grate: 'Coarsely grate the {food}.',
};
const SHRED = 'Finely shred the {food}.';
const SHRED_LEAVES = 'Strip the stems from the {food} and shred the leaves.';
const SLICE_THINLY = 'Thinly slice the {food}.';
const TRIM_STALKS = { default: 'Trim the {food} and cut into short lengths.', whole: 'Trim the {food}.' };
const DRAINED = { preparation: 'Drain the {food}.', preparationMinutes: 0.1 };
const WASHED = { preparation: 'Wash and dry the {food}.', preparationMinutes: 0.15 };
const ONION = {
  portion: [0.25, 'pcs'],
  preparation: {
    default: 'Finely chop the {food}.',
    slice: SLICE_THINLY,
    chunk: 'Cut the {food} into wedges.',
  },
  preparationMinutes: 0.25,
  minutes: { fry: 5, simmer: 10, roast: 25, microwave: 2, sear: 5 },
} as const;
const ROOT = {
  preparation: PEELED_CUTS,
  preparationMinutes: 0.6,
  minutes: { fry: 10, simmer: 15, roast: 30, microwave: 5 },
};

const BAKED_POTATO_PROCEDURES: readonly Procedure[] = [
  {
    appliance: 'microwave',
    maxServings: 4,
    step: 'scrub the {food} and prick all over with a fork. Microwave on high for {8:scaled-time}, turning halfway, until soft right through.',
  },
  {
    appliance: 'air fryer',
    maxServings: 4,
    step: 'scrub the {food} and prick all over with a fork. Air-fry at 200 °C / 400 °F for 40 minutes, turning halfway, until soft right through.',
  },
  {
    appliance: 'oven',
    step: {
      text: 'heat the oven to 220 °C / 425 °F. Scrub the {food}, prick all over with a fork and bake for 50 minutes, until soft right through.',
      unstatedMinutes: 10,
    },
  },
];

const POTATO = {
  ...ROOT,
  portion: [120, 'g'],
  needsLid: true,
  isPlural: true,
  procedures: BAKED_POTATO_PROCEDURES,
} as const;

export const VEGETABLES = {
  onion: ONION,
  shallot: {
    portion: [0.75, 'pcs'],
    group: 'onion',
    preparation: {
      default: 'Finely chop the {food}.',
      slice: SLICE_THINLY,
      chunk: 'Peel and halve the {food}.',
    },
    minutes: { fry: 4, simmer: 10, roast: 25, microwave: 2 },
  },
  'red onion': { ...ONION, group: 'onion' },
  'green onion': {
    portion: [3, 'pcs'],
    preparation: SLICE_THINLY,
    minutes: { fry: 2, simmer: 2, microwave: 1 },
  },
  leek: {
    portion: [0.5, 'pcs'],
    preparation: 'Slice the {food} and rinse out any grit.',
    minutes: { fry: 7, simmer: 10, microwave: 4 },
  },
  garlic: {
    portion: [0.75, 'pcs'],
    listName: '{food} clove',
    preparation: 'Finely chop the {food}.',
    preparationMinutes: 0.15,
  },
  ginger: { portion: [5, 'g'], preparation: 'Grate the {food}.', preparationMinutes: 0.1 },
  'chili pepper': {
    portion: [0.25, 'pcs'],
    preparation: 'Seed and finely chop the {food}, using less for a milder dish.',
    preparationMinutes: 0.1,
  },
  tomato: {
    portion: [1, 'pcs'],
    preparation: { ...PLAIN_CUTS, whole: 'Halve the {food}.' },
    preparationMinutes: 0.3,
    minutes: { fry: 3, simmer: 5, roast: 15, microwave: 1, sear: 3 },
  },
  'cherry tomato': {
    portion: [90, 'g'],
    isPlural: true,
    group: 'tomato',
    preparation: { default: 'Halve the {food}.', chunk: 'Rinse the {food}.' },
    minutes: { fry: 3, simmer: 5, roast: 12, microwave: 1 },
  },
  'canned tomato': {
    portion: [100, 'g'],
    isPlural: true,
    group: 'tomato',
    titleName: 'tomato',
    minutes: { simmer: 10 },
  },
  'bell pepper': {
    portion: [0.5, 'pcs'],
    preparation: {
      default: 'Seed and dice the {food}.',
      slice: 'Seed and slice the {food}.',
      chunk: 'Seed the {food} and cut into chunks.',
      whole: 'Halve and seed the {food}.',
    },
    minutes: { fry: 5, simmer: 8, roast: 20, microwave: 2, sear: 5 },
  },
  'roasted red pepper': { ...DRAINED, portion: [50, 'g'], isPlural: true, group: 'bell pepper' },
  cucumber: { portion: [0.25, 'pcs'], preparation: PLAIN_CUTS, preparationMinutes: 0.3 },
  zucchini: {
    portion: [0.5, 'pcs'],
    preparation: PLAIN_CUTS,
    preparationMinutes: 0.3,
    minutes: { fry: 5, simmer: 7, roast: 18, microwave: 2, sear: 4 },
  },
  eggplant: {
    portion: [0.25, 'pcs'],
    preparation: { ...PLAIN_CUTS, slice: 'Quarter the {food} lengthwise and slice thinly.' },
    preparationMinutes: 0.3,
    minutes: { fry: 9, simmer: 15, roast: 25, microwave: 5, sear: 5 },
  },
  squash: {
    ...ROOT,
    portion: [120, 'g'],
    needsLid: true,
    namesKind: true,
    preparation: {
      dice: 'Peel and seed the {food} and cut into 1 cm dice.',
      chunk: 'Peel and seed the {food} and cut into 2 cm pieces.',
      grate: 'Peel, seed and coarsely grate the {food}.',
    },
    minutes: { fry: 10, simmer: 12, roast: 25, microwave: 5 },
  },
  'bitter melon': {
    isNeverPurchased: true,
    portion: [80, 'g'],
    preparation: 'Halve and seed the {food}, slice thinly and rinse.',
    minutes: { fry: 7, microwave: 3 },
  },
  okra: { portion: [80, 'g'], preparation: TRIM_STALKS, minutes: { fry: 9, simmer: 12, microwave: 4 } },
  corn: {
    portion: [70, 'g'],
    preparation: 'If the {food} is on the cob, slice off the kernels.',
    preparationMinutes: 0.2,
    minutes: { fry: 4, simmer: 4, microwave: 2 },
  },
  'canned corn': {
    ...DRAINED,
    portion: [70, 'g'],
    group: 'corn',
    titleName: 'corn',
    preparedName: 'corn',
    minutes: { fry: 2, simmer: 3, microwave: 1 },
  },
  broccoli: {
    portion: [90, 'g'],
    needsLid: true,
    preparation: FLORET_CUTS,
    preparationMinutes: 0.3,
    minutes: { fry: 6, simmer: 5, roast: 16, microwave: 3 },
  },
  cauliflower: {
    portion: [100, 'g'],
    needsLid: true,
    preparation: FLORET_CUTS,
    preparationMinutes: 0.3,
    minutes: { fry: 8, simmer: 10, roast: 25, microwave: 4 },
  },
  cabbage: {
    portion: [80, 'g'],
    preparation: { default: SHRED, chunk: 'Roughly chop the {food}.' },
    preparationMinutes: 0.3,
    minutes: { fry: 5, simmer: 8, microwave: 3 },
  },
  'coleslaw mix': {
    portion: [80, 'g'],
    group: 'cabbage',
    titleName: 'cabbage',
    minutes: { fry: 4, simmer: 6, microwave: 3 },
  },
  'brussels sprout': {
    portion: [90, 'g'],
    group: 'cabbage',
    preparation: { default: 'Trim and slice the {food}.', chunk: 'Trim and halve the {food}.' },
    preparationMinutes: 0.7,
    minutes: { fry: 7, simmer: 8, roast: 22, microwave: 4 },
  },
  'bok choy': {
    portion: [100, 'g'],
    group: 'greens',
    preparation: 'Roughly chop the {food}.',
    preparationMinutes: 0.2,
    minutes: { fry: 3, simmer: 3, microwave: 2 },
  },
  celery: {
    portion: [60, 'g'],
    preparation: { default: SLICE_THINLY, chunk: 'Cut the {food} into short lengths.' },
    minutes: { fry: 5, simmer: 12, microwave: 4 },
  },
  fennel: {
    portion: [100, 'g'],
    preparation: { default: SLICE_THINLY, chunk: 'Cut the {food} into thin wedges.' },
    minutes: { fry: 8, simmer: 12, roast: 25, microwave: 4 },
  },
  asparagus: {
    portion: [90, 'g'],
    preparation: TRIM_STALKS,
    preparationMinutes: 0.25,
    minutes: { fry: 4, simmer: 4, roast: 12, microwave: 2, sear: 3 },
  },
  'green bean': {
    needsLid: true,
    portion: [80, 'g'],
    preparation: TRIM_STALKS,
    minutes: { fry: 7, simmer: 7, roast: 16, microwave: 4 },
  },
  pea: { portion: [70, 'g'], minutes: { fry: 3, simmer: 3, microwave: 2 } },
  'snow pea': {
    portion: [70, 'g'],
    group: 'pea',
    preparation: 'Trim the {food}.',
    minutes: { fry: 3, simmer: 3, microwave: 2 },
  },
  'sugar snap pea': {
    portion: [70, 'g'],
    group: 'pea',
    titleName: 'snap pea',
    preparation: 'Trim the {food}.',
    minutes: { fry: 3, simmer: 3, microwave: 2 },
  },
  'bean sprout': {
    portion: [60, 'g'],
    preparation: 'Rinse the {food}.',
    preparationMinutes: 0.1,
    minutes: { fry: 3, simmer: 3 },
  },
  'mixed vegetable': { portion: [90, 'g'], minutes: { fry: 5, simmer: 6, microwave: 3 } },
  'stir-fry vegetable': {
    portion: [100, 'g'],
    group: 'mixed vegetable',
    titleName: 'mixed vegetable',
    minutes: { fry: 5 },
  },
  potato: {
    ...POTATO,
    minutes: { fry: 14, simmer: 15, roast: 35, microwave: 6 },
  },
  'sweet potato': {
    ...POTATO,
    minutes: { fry: 12, simmer: 13, roast: 28, microwave: 5 },
  },
  carrot: {
    ...ROOT,
    portion: [1, 'pcs'],
    preparationMinutes: 0.5,
    minutes: { fry: 6, simmer: 14, roast: 28, microwave: 4 },
  },
  'baby carrot': {
    portion: [75, 'g'],
    isPlural: true,
    group: 'carrot',
    titleName: 'carrot',
    preparation: { default: SLICE_THINLY, chunk: 'Halve the {food}.' },
    minutes: { fry: 6, simmer: 12, roast: 25, microwave: 4 },
  },
  parsnip: { ...ROOT, portion: [0.75, 'pcs'] },
  turnip: { ...ROOT, portion: [100, 'g'], isPlural: true },
  rutabaga: {
    ...ROOT,
    portion: [100, 'g'],
    group: 'turnip',
    minutes: { simmer: 20, roast: 35, microwave: 7 },
  },
  'celery root': { ...ROOT, portion: [100, 'g'] },
  beet: { ...ROOT, portion: [1, 'pcs'], minutes: { simmer: 25, roast: 35 } },
  radish: { portion: [50, 'g'], isPlural: true, preparation: SLICE_THINLY },
  mushroom: {
    portion: [90, 'g'],
    isPlural: true,
    preparation: {
      default: 'Slice the {food}.',
      chunk: 'Cut the {food} into bite-size pieces.',
      whole: 'Wipe and trim the {food}.',
    },
    minutes: { fry: 6, simmer: 7, roast: 18, microwave: 3, sear: 4 },
  },
  spinach: {
    portion: [60, 'g'],
    group: 'greens',
    preparation: 'Roughly chop the {food}.',
    preparationMinutes: 0.15,
    minutes: { fry: 2, simmer: 2, microwave: 1 },
  },
  kale: {
    portion: [55, 'g'],
    group: 'greens',
    preparation: SHRED_LEAVES,
    minutes: { fry: 5, simmer: 6, microwave: 3 },
  },
  'swiss chard': {
    portion: [70, 'g'],
    group: 'greens',
    preparation: SHRED_LEAVES,
    minutes: { fry: 4, simmer: 5, microwave: 2 },
  },
  'collard green': {
    portion: [60, 'g'],
    group: 'greens',
    preparation: SHRED_LEAVES,
    minutes: { fry: 7, simmer: 12, microwave: 5 },
  },
  lettuce: {
    portion: [60, 'g'],
    group: 'greens',
    preparation: { default: 'Wash and tear the {food}.', whole: 'Separate and wash the {food} leaves.' },
    preparationMinutes: 0.2,
  },
  'salad green': { ...WASHED, portion: [40, 'g'], group: 'greens', titleName: 'lettuce' },
  arugula: { ...WASHED, portion: [35, 'g'], group: 'greens' },
  watercress: { ...WASHED, portion: [35, 'g'], group: 'greens' },
  avocado: {
    portion: [0.5, 'pcs'],
    preparation: { default: 'Pit, peel and dice the {food}.', slice: 'Pit, peel and slice the {food}.' },
    preparationMinutes: 0.3,
  },
  kimchi: {
    isNeverPurchased: true,
    portion: [60, 'g'],
    preparation: 'Roughly chop the {food}.',
    preparationMinutes: 0.15,
    minutes: { fry: 3, microwave: 1 },
  },
  olive: { portion: [25, 'g'], preparation: 'Pit and halve the {food}.', preparationMinutes: 0.3 },
  pickle: { portion: [40, 'g'], isPlural: true, preparation: 'Dice the {food}.' },
} as const satisfies FactsTable;
