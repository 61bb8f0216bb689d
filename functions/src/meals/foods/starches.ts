import type { FactsTable, Procedure } from './cooking-facts';

interface AbsorptionSettings {
  waterRatio: string;
  simmerMinutes: number;
  pressureMinutes: number;
}

function createAbsorptionProcedures({
  waterRatio,
  simmerMinutes,
  pressureMinutes,
}: AbsorptionSettings): Procedure[] {
  return [
    {
      appliance: 'stovetop',
      step: `rinse the {food} and put it in a saucepan with ${waterRatio} its volume of water. Bring to a boil, cover and cook over low heat for ${simmerMinutes} minutes, then let it stand off the heat.`,
    },
    {
      appliance: 'microwave',
      step: `rinse the {food} and put it in a deep microwave-safe bowl with twice its volume of water. Microwave on high for {3:scaled-time}, until boiling, then cover loosely and microwave at half power for ${simmerMinutes} minutes, until tender, adding a splash of water if it dries out.`,
    },
    {
      appliance: 'pressure cooker',
      step: `rinse the {food} and put it in the pressure cooker with 1¼ times its volume of water. Cook at high pressure for ${pressureMinutes} minutes, wait 10 minutes, then release the pressure.`,
    },
  ];
}

const PASTA = {
  portion: [90, 'g'],
  group: 'pasta',
  namesKind: true,
  minutes: { simmer: 10 },
  procedures: [
    {
      appliance: 'stovetop',
      step: 'bring a large pot of salted water to a boil and cook the {food} for about {food:simmer-time}, or as the package directs, until just tender. Save some of the cooking water, then drain.',
    },
    {
      appliance: 'microwave',
      maxServings: 4,
      step: 'put the {food} in a deep microwave-safe dish with salted water to cover by 3 cm. Microwave on high, uncovered, for {4:scaled-time}, then stir and microwave for {food:simmer-time} more, until just tender. Save some of the cooking water, then drain.',
    },
  ],
} as const;
const NOODLES = {
  portion: [80, 'g'],
  group: 'noodle',
  minutes: { simmer: 4, microwave: 3 },
  procedures: [
    {
      appliance: 'stovetop',
      step: 'bring a pot of water to a boil and cook the {food} for about {food:simmer-time}, or as the package directs. Drain and rinse briefly.',
    },
    {
      appliance: 'microwave',
      step: 'cover the {food} with water in a deep microwave-safe bowl and microwave on high for {7:scaled-time}, stirring once, until tender. Drain and rinse briefly.',
    },
  ],
} as const;
const RINSED = { preparation: 'Rinse the {food}.', preparationMinutes: 0.05 };
const TOAST_PROCEDURES: readonly Procedure[] = [
  {
    appliance: 'toaster',
    maxServings: 4,
    step: { text: 'toast the {food} until golden.', unstatedMinutes: 4 },
  },
  {
    appliance: 'oven',
    step: {
      text: 'toast the {food} under a hot broiler for 1 to 2 minutes on each side, until golden.',
      unstatedMinutes: 2,
    },
  },
  {
    appliance: 'stovetop',
    step: {
      text: 'toast the {food} in a dry frying pan over medium-high heat for 1 to 2 minutes on each side, until golden.',
      servingsPerBatch: 2,
    },
  },
  {
    appliance: 'air fryer',
    step: {
      text: 'toast the {food} in the air fryer at 200 °C / 400 °F for 4 minutes, until golden.',
      servingsPerBatch: 2,
    },
  },
  {
    appliance: 'toaster',
    step: { text: 'toast the {food} until golden.', servingsPerBatch: 1, unstatedMinutes: 2 },
  },
];
const WARM_IN_PAN = 'warm the {food} in a dry pan for 20 seconds on each side, and keep wrapped in a towel.';
const WARMING_PROCEDURES: readonly Procedure[] = [
  {
    appliance: 'microwave',
    step: 'wrap the {food} in a damp paper towel and microwave on high for {0.4:scaled-time}, until warm.',
  },
  { appliance: 'stovetop', maxServings: 4, step: { text: WARM_IN_PAN, unstatedMinutes: 3 } },
  { appliance: 'stovetop', step: { text: WARM_IN_PAN, servingsPerBatch: 1 } },
];
const SLICED_BREAD = {
  portion: [2, 'pcs'],
  group: 'bread',
  listName: '{food} slice',
  preparedName: 'bread',
  procedures: TOAST_PROCEDURES,
} as const;
const ROLL = {
  portion: [1, 'pcs'],
  group: 'bread',
  preparation: 'Split the {food}.',
  preparationMinutes: 0.15,
} as const;
const FLATBREAD = { portion: [1, 'pcs'], group: 'bread', procedures: WARMING_PROCEDURES } as const;
const FILLED_PASTA = { portion: [140, 'g'], minutes: { simmer: 4 } } as const;

export const STARCHES = {
  rice: {
    ...RINSED,
    portion: [75, 'g'],
    minutes: { simmer: 18 },
    procedures: createAbsorptionProcedures({ waterRatio: '1½ times', simmerMinutes: 13, pressureMinutes: 4 }),
  },
  'brown rice': {
    ...RINSED,
    portion: [75, 'g'],
    group: 'rice',
    minutes: { simmer: 35 },
    procedures: createAbsorptionProcedures({ waterRatio: 'twice', simmerMinutes: 35, pressureMinutes: 20 }),
  },
  'arborio rice': { portion: [80, 'g'], group: 'rice', preparedName: 'rice' },
  'cooked rice': {
    portion: [190, 'g'],
    group: 'rice',
    titleName: 'rice',
    isNeverPurchased: true,
    minutes: { simmer: 6 },
    procedures: [
      {
        appliance: 'microwave',
        step: 'sprinkle the {food} with water, cover and microwave on high for {2:scaled-time}, until steaming hot throughout.',
      },
      {
        appliance: 'stovetop',
        step: 'reheat the {food} with a splash of water in a covered saucepan over medium-low heat for 5 minutes, until steaming hot throughout.',
      },
    ],
  },
  quinoa: {
    ...RINSED,
    portion: [65, 'g'],
    minutes: { simmer: 17 },
    procedures: createAbsorptionProcedures({ waterRatio: 'twice', simmerMinutes: 15, pressureMinutes: 2 }),
  },
  bulgur: {
    portion: [65, 'g'],
    minutes: { simmer: 12 },
    procedures: createAbsorptionProcedures({ waterRatio: 'twice', simmerMinutes: 12, pressureMinutes: 2 }),
  },
  couscous: {
    portion: [65, 'g'],
    minutes: { simmer: 5 },
    procedures: [
      {
        appliance: 'stovetop',
        step: 'measure the {food} in a cup and bring 1¼ times as much water to a boil. Stir in the {food}, cover and let stand off the heat for 5 minutes, then fluff with a fork.',
      },
      {
        appliance: 'microwave',
        step: 'put the {food} in a microwave-safe bowl with 1¼ times its volume of water. Cover and microwave on high for {1.5:scaled-time}. Let stand for 5 minutes, then fluff with a fork.',
      },
    ],
  },
  barley: { ...RINSED, portion: [60, 'g'], minutes: { simmer: 35 } },
  millet: { ...RINSED, portion: [70, 'g'], minutes: { simmer: 22 } },
  semolina: { portion: [55, 'g'], minutes: { simmer: 4 } },
  cornmeal: { portion: [60, 'g'], minutes: { simmer: 15 } },
  oat: { portion: [50, 'g'] },
  'gluten-free oat': { portion: [50, 'g'], group: 'oat', titleName: 'oat', preparedName: 'oat' },
  granola: { portion: [30, 'g'] },
  cereal: { portion: [20, 'g'], namesKind: true },
  muesli: { portion: [30, 'g'] },
  pasta: PASTA,
  'gluten-free pasta': { ...PASTA, titleName: 'pasta', preparedName: 'pasta' },
  'pasta shell': { ...PASTA, isPlural: true, titleName: 'pasta' },
  macaroni: { ...PASTA, minutes: { simmer: 8 } },
  orzo: { ...PASTA, minutes: { simmer: 8 } },
  spaghetti: PASTA,
  linguine: PASTA,
  bucatini: PASTA,
  fettuccine: PASTA,
  tagliatelle: { ...PASTA, minutes: { simmer: 7 } },
  pappardelle: { ...PASTA, minutes: { simmer: 7 } },
  'angel hair pasta': { ...PASTA, minutes: { simmer: 4 } },
  gnocchi: { portion: [170, 'g'] },
  tortellini: FILLED_PASTA,
  ravioli: FILLED_PASTA,
  noodle: NOODLES,
  'rice noodle': NOODLES,
  bread: SLICED_BREAD,
  'gluten-free bread': { ...SLICED_BREAD, titleName: 'bread' },
  baguette: {
    ...ROLL,
    portion: [0.25, 'pcs'],
    preparation: 'Cut the {food} into portions and split lengthwise.',
  },
  'bread roll': ROLL,
  'burger bun': ROLL,
  'hot dog bun': ROLL,
  bagel: ROLL,
  'english muffin': ROLL,
  tortilla: FLATBREAD,
  'corn tortilla': { ...FLATBREAD, portion: [1.5, 'pcs'], preparedName: 'tortilla' },
  pita: FLATBREAD,
  naan: FLATBREAD,
  roti: { ...FLATBREAD, portion: [2, 'pcs'] },
  flatbread: FLATBREAD,
  breadcrumb: { portion: [35, 'g'] },
  flour: { portion: [50, 'g'] },
  'gluten-free flour': { portion: [50, 'g'], group: 'flour' },
  'chickpea flour': { portion: [50, 'g'] },
  cornstarch: { portion: [2, 'tsp'] },
  'pizza dough': { portion: [170, 'g'] },
  'puff pastry': { portion: [80, 'g'] },
  'pie crust': { portion: [60, 'g'], preparedName: 'pastry' },
} as const satisfies FactsTable;
