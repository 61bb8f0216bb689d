import type { FactsTable } from './cooking-facts';

const MILK = { portion: [100, 'ml'], group: 'milk' } as const;
const CREAM = { portion: [25, 'ml'], group: 'cream' } as const;
const YOGURT = { portion: [160, 'g'], group: 'yogurt' } as const;
const MELTING_CHEESE = {
  portion: [30, 'g'],
  group: 'cheese',
  namesKind: true,
  preparation: { default: 'Grate the {food}.', slice: 'Slice the {food}.', dice: 'Dice the {food}.' },
  preparationMinutes: 0.15,
} as const;
const HARD_CHEESE = {
  portion: [12, 'g'],
  group: 'parmesan',
  preparation: 'Grate the {food}.',
  preparationMinutes: 0.1,
} as const;
const CRUMBLY_CHEESE = {
  portion: [25, 'g'],
  group: 'feta',
  preparation: 'Crumble the {food}.',
  preparationMinutes: 0.1,
} as const;
const FRYING_CHEESE = {
  portion: [90, 'g'],
  preparation: {
    default: 'Cut the {food} into cubes.',
    slice: 'Cut the {food} into strips.',
    whole: 'Cut the {food} into thick slices.',
  },
  minutes: { fry: 5, sear: 3, simmer: 5, roast: 15, microwave: 2 },
} as const;

export const DAIRY = {
  milk: MILK,
  'oat milk': MILK,
  'soy milk': MILK,
  'almond milk': MILK,
  'plant milk': { ...MILK, namesKind: true },
  'coconut milk': { portion: [100, 'ml'] },
  cream: CREAM,
  'half-and-half': CREAM,
  'soy cream': CREAM,
  'dairy-free cream': CREAM,
  'sour cream': { portion: [25, 'g'], group: 'cream' },
  'crème fraîche': { portion: [25, 'g'], group: 'cream' },
  yogurt: YOGURT,
  'soy yogurt': YOGURT,
  'coconut yogurt': YOGURT,
  'dairy-free yogurt': YOGURT,
  butter: { portion: [7, 'g'] },
  ghee: { portion: [0.5, 'tbsp'], group: 'butter' },
  cheese: { ...MELTING_CHEESE, isGeneric: true },
  cheddar: MELTING_CHEESE,
  mozzarella: {
    ...MELTING_CHEESE,
    namesKind: false,
    preparation: { ...MELTING_CHEESE.preparation, default: 'Grate or tear the {food}.' },
  },
  'swiss cheese': MELTING_CHEESE,
  gouda: MELTING_CHEESE,
  edam: MELTING_CHEESE,
  'monterey jack': MELTING_CHEESE,
  provolone: MELTING_CHEESE,
  'mexican cheese blend': {
    portion: [30, 'g'],
    group: 'cheese',
    titleName: 'cheese',
    preparedName: 'cheese',
  },
  'vegan cheese': { ...MELTING_CHEESE, namesKind: false },
  parmesan: HARD_CHEESE,
  pecorino: HARD_CHEESE,
  'grana padano': HARD_CHEESE,
  feta: CRUMBLY_CHEESE,
  'goat cheese': CRUMBLY_CHEESE,
  'blue cheese': CRUMBLY_CHEESE,
  brie: { portion: [30, 'g'], group: 'cheese', preparation: 'Slice the {food}.' },
  burrata: { portion: [30, 'g'], group: 'cheese', preparation: 'Drain and tear the {food}.' },
  halloumi: { ...FRYING_CHEESE, doneness: 'golden' },
  paneer: { ...FRYING_CHEESE, doneness: 'hot right through' },
  'cream cheese': { portion: [25, 'g'] },
  ricotta: { portion: [40, 'g'] },
  'cottage cheese': { portion: [150, 'g'] },
} as const satisfies FactsTable;
