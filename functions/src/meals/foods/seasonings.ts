import type { FactsTable } from './cooking-facts';

const QUARTER_TEASPOON = { portion: [0.25, 'tsp'] } as const;
const HALF_TEASPOON = { portion: [0.5, 'tsp'] } as const;
const TEASPOON = { portion: [1, 'tsp'] } as const;
const HALF_TABLESPOON = { portion: [0.5, 'tbsp'] } as const;
const TABLESPOON = { portion: [1, 'tbsp'] } as const;
const PINCH = { portion: [0.125, 'tsp'] } as const;
const GLAZE = { portion: [2, 'tbsp'] } as const;
const FRESH_HERB = {
  portion: [4, 'g'],
  preparation: 'Roughly chop the {food}.',
  preparationMinutes: 0.05,
} as const;
const VINEGAR = { ...HALF_TABLESPOON, group: 'acid', preparedName: 'vinegar' };
const SWEETENER = { ...HALF_TABLESPOON, group: 'sweetener' };
const NUT_BUTTER = { ...TABLESPOON, group: 'nut butter' };
const NUT = {
  portion: [15, 'g'],
  group: 'nut',
  preparation: 'Roughly chop the {food}.',
  preparationMinutes: 0.1,
} as const;
const STOCK = { portion: [100, 'ml'], group: 'stock', preparedName: 'stock' } as const;
const BOUILLON = {
  ...STOCK,
  isNeverPurchased: true,
  preparation: 'Make the stock from {food}s and hot water, as the package directs.',
  preparationMinutes: 0.1,
};
const TOMATO_SAUCE = { portion: [90, 'ml'], group: 'tomato' } as const;
const CURRY_PASTE = { portion: [0.75, 'tbsp'], preparedName: 'curry paste' } as const;

export const SEASONINGS = {
  salt: { portion: null },
  'black pepper': { portion: null },
  water: { portion: [100, 'ml'] },
  oil: HALF_TABLESPOON,
  'olive oil': HALF_TABLESPOON,
  'sesame oil': HALF_TEASPOON,
  basil: FRESH_HERB,
  cilantro: FRESH_HERB,
  parsley: FRESH_HERB,
  mint: FRESH_HERB,
  dill: FRESH_HERB,
  chive: FRESH_HERB,
  thyme: QUARTER_TEASPOON,
  rosemary: QUARTER_TEASPOON,
  oregano: QUARTER_TEASPOON,
  'mixed herb': { ...QUARTER_TEASPOON, namesKind: true },
  'dried basil': { ...QUARTER_TEASPOON, group: 'basil' },
  cumin: HALF_TEASPOON,
  paprika: HALF_TEASPOON,
  turmeric: PINCH,
  'curry powder': { portion: [0.75, 'tsp'] },
  'garam masala': HALF_TEASPOON,
  'ras el hanout': HALF_TEASPOON,
  'chili powder': QUARTER_TEASPOON,
  'taco seasoning': TEASPOON,
  'cajun seasoning': HALF_TEASPOON,
  'red pepper flake': PINCH,
  cinnamon: QUARTER_TEASPOON,
  cardamom: PINCH,
  'vanilla extract': QUARTER_TEASPOON,
  'baking powder': HALF_TEASPOON,
  sugar: SWEETENER,
  'brown sugar': SWEETENER,
  honey: SWEETENER,
  'maple syrup': SWEETENER,
  'agave syrup': SWEETENER,
  jam: { ...TABLESPOON, group: 'sweetener', namesKind: true },
  vinegar: VINEGAR,
  'wine vinegar': VINEGAR,
  'balsamic vinegar': VINEGAR,
  'rice vinegar': VINEGAR,
  'soy sauce': { portion: [0.75, 'tbsp'] },
  tamari: { portion: [0.75, 'tbsp'], group: 'soy sauce' },
  'fish sauce': HALF_TABLESPOON,
  miso: TABLESPOON,
  gochujang: HALF_TABLESPOON,
  'hot sauce': { ...HALF_TEASPOON, namesKind: true },
  'barbecue sauce': GLAZE,
  'sweet chili sauce': GLAZE,
  'teriyaki sauce': GLAZE,
  ketchup: TABLESPOON,
  mustard: HALF_TEASPOON,
  mayonnaise: TABLESPOON,
  'vegan mayonnaise': { ...TABLESPOON, group: 'mayonnaise' },
  chutney: TABLESPOON,
  pesto: TABLESPOON,
  salsa: GLAZE,
  caper: TEASPOON,
  'curry paste': { ...CURRY_PASTE, isGeneric: true },
  'red curry paste': CURRY_PASTE,
  'green curry paste': CURRY_PASTE,
  'yellow curry paste': CURRY_PASTE,
  'tomato paste': HALF_TABLESPOON,
  'tomato puree': TOMATO_SAUCE,
  'tomato sauce': TOMATO_SAUCE,
  'pasta sauce': TOMATO_SAUCE,
  'pizza sauce': TOMATO_SAUCE,
  stock: { ...STOCK, isGeneric: true },
  'vegetable stock': STOCK,
  'chicken stock': STOCK,
  'beef stock': STOCK,
  'bouillon cube': { ...BOUILLON, listName: 'stock' },
  'vegetable bouillon cube': { ...BOUILLON, listName: 'vegetable stock' },
  'peanut butter': NUT_BUTTER,
  'almond butter': NUT_BUTTER,
  'sunflower seed butter': NUT_BUTTER,
  tahini: NUT_BUTTER,
  walnut: NUT,
  almond: NUT,
  pecan: NUT,
  peanut: NUT,
  cashew: NUT,
  nut: { ...NUT, namesKind: true },
  'pumpkin seed': TABLESPOON,
  'sunflower seed': TABLESPOON,
  'chia seed': TABLESPOON,
  flaxseed: HALF_TABLESPOON,
  'sesame seed': TEASPOON,
} as const satisfies FactsTable;
