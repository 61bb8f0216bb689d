import type { FactsTable } from './cooking-facts';

const POULTRY_DONENESS = 'cooked through (74 °C / 165 °F inside)';
const GROUND_MEAT_DONENESS = 'cooked through with no pink left (71 °C / 160 °F)';
const WHOLE_CUT_DONENESS = 'browned and at least 63 °C / 145 °F inside';

const BONELESS_CUTS = {
  default: 'On a separate board, cut the {food} into bite-size pieces.',
  slice: 'On a separate board, cut the {food} into thin strips.',
  whole: 'On a separate board, pat the {food} dry and flatten to an even 2 cm.',
};
/** For names that do not say whether the meat is on the bone. */
const DEBONED_CUTS = {
  default: 'On a separate board, cut the {food} into bite-size pieces, discarding any skin and bone.',
  slice: 'On a separate board, cut the {food} into thin strips, discarding any skin and bone.',
  whole: 'On a separate board, remove any bone from the {food} and flatten each piece to an even 2 cm.',
};
const POULTRY = {
  portion: [140, 'g'],
  preparation: DEBONED_CUTS,
  minutes: { fry: 7, sear: 6, simmer: 12, roast: 22, microwave: 4 },
  doneness: POULTRY_DONENESS,
} as const;
const CHICKEN = { ...POULTRY, group: 'chicken', titleName: 'chicken', preparedName: 'chicken' };
const BONE_IN_CHICKEN = {
  ...CHICKEN,
  preparation: 'Pat the {food} dry.',
  preparationMinutes: 0.15,
  minutes: { roast: 40 },
};
const GROUND_MEAT = {
  portion: [120, 'g'],
  minutes: { fry: 7, sear: 5 },
  doneness: GROUND_MEAT_DONENESS,
} as const;
const GROUND_POULTRY = { ...GROUND_MEAT, minutes: { fry: 7, sear: 6 }, doneness: POULTRY_DONENESS };
const STEWING_MEAT = {
  portion: [160, 'g'],
  preparation: 'On a separate board, cut the {food} into 4 cm chunks.',
} as const;
const PORK = {
  group: 'pork',
  titleName: 'pork',
  preparedName: 'pork',
  minutes: { fry: 6, sear: 5, roast: 18 },
  doneness: WHOLE_CUT_DONENESS,
};
const SAUSAGE_CUTS = {
  default: 'Cut the {food} into thick slices.',
  whole: '',
  grate: 'Remove the skins from the {food} and crumble the meat.',
};
const DELI_MEAT = {
  isPrecooked: true,
  portion: [40, 'g'],
  preparation: { default: 'Chop the {food}.', whole: '' },
  preparationMinutes: 0.15,
  minutes: { fry: 2, sear: 1, simmer: 2, microwave: 1 },
  doneness: 'hot',
} as const;
const FISH_FILLET = {
  portion: [150, 'g'],
  namesKind: true,
  listName: '{food} fillet',
  preparation: {
    default: 'Cut the {food} into large chunks, discarding any skin and bones.',
    whole: 'Cut the {food} into portions and pat dry.',
  },
  preparationMinutes: 0.3,
  minutes: { fry: 5, sear: 3, simmer: 5, roast: 12, microwave: 3 },
  doneness: 'opaque and flaky (63 °C / 145 °F inside)',
} as const;
const CANNED_FISH = {
  isPrecooked: true,
  portion: [70, 'g'],
  preparation: 'Drain the {food}.',
  preparationMinutes: 0.15,
} as const;
const BIVALVE = {
  portion: [450, 'g'],
  isNeverPurchased: true,
  isPlural: true,
  preparation: 'Scrub the {food}, discarding any that are cracked or stay open when tapped.',
  preparationMinutes: 2.5,
  minutes: { simmer: 6 },
} as const;
const CANNED_LEGUME = {
  isPrecooked: true,
  portion: [120, 'g'],
  listName: 'canned {food}',
  preparation: 'Drain and rinse the {food} (canned or already cooked, not dried).',
  preparationMinutes: 0.1,
  minutes: { fry: 4, simmer: 8, roast: 22, microwave: 2 },
  doneness: 'hot',
} as const;
const DRIED_LEGUME = {
  portion: [60, 'g'],
  preparation: 'Rinse the {food}.',
  preparationMinutes: 0.05,
} as const;

export const PROTEINS = {
  egg: {
    portion: [2, 'pcs'],
    procedures: [
      {
        appliance: 'stovetop',
        step: 'bring a saucepan of water to a boil, lower in the {food} and cook for 9 minutes. Cool under cold water.',
      },
      {
        appliance: 'air fryer',
        maxServings: 4,
        step: 'air-fry the {food} in the shell at 130 °C / 270 °F for 15 minutes. Cool under cold water.',
      },
      {
        appliance: 'pressure cooker',
        maxServings: 6,
        step: 'set the {food} on the pressure cooker’s rack over its minimum amount of water. Cook at high pressure for 5 minutes, wait 5 minutes, then release the pressure and cool under cold water.',
      },
    ],
  },
  chicken: { ...CHICKEN, isGeneric: true },
  'chicken breast': CHICKEN,
  'chicken thigh': {
    ...CHICKEN,
    isPlural: true,
    minutes: { fry: 8, sear: 7, simmer: 14, roast: 25, microwave: 5 },
  },
  'chicken drumstick': { ...BONE_IN_CHICKEN, portion: [2, 'pcs'] },
  'chicken leg': { ...BONE_IN_CHICKEN, portion: [1, 'pcs'], minutes: { roast: 45 } },
  'chicken wing': { ...BONE_IN_CHICKEN, portion: [300, 'g'], isPlural: true },
  'whole chicken': { ...BONE_IN_CHICKEN, portion: [0.22, 'pcs'], isIndivisible: true },
  'cooked chicken': {
    ...CHICKEN,
    portion: [90, 'g'],
    isNeverPurchased: true,
    preparation: 'Shred the {food}.',
    minutes: { fry: 3, simmer: 4, microwave: 2 },
    doneness: 'piping hot (74 °C / 165 °F)',
  },
  'turkey breast': { ...POULTRY, group: 'chicken', titleName: 'turkey', preparedName: 'turkey' },
  'ground beef': { ...GROUND_MEAT, group: 'beef', titleName: 'beef' },
  'ground pork': { ...GROUND_MEAT, group: 'pork', titleName: 'pork' },
  'ground lamb': { ...GROUND_MEAT, group: 'lamb', titleName: 'lamb' },
  'ground meat': { ...GROUND_POULTRY, group: 'beef' },
  'ground chicken': { ...GROUND_POULTRY, group: 'chicken', titleName: 'chicken' },
  'ground turkey': { ...GROUND_POULTRY, group: 'chicken', titleName: 'turkey' },
  steak: {
    portion: [150, 'g'],
    group: 'beef',
    preparation: BONELESS_CUTS,
    minutes: { fry: 3, sear: 4 },
    doneness: WHOLE_CUT_DONENESS,
  },
  beef: {
    ...STEWING_MEAT,
    isGeneric: true,
    preparation: {
      default: STEWING_MEAT.preparation,
      slice: 'On a separate board, slice the {food} very thinly across the grain.',
    },
    minutes: { fry: 4 },
    doneness: WHOLE_CUT_DONENESS,
  },
  'stewing beef': { ...STEWING_MEAT, group: 'beef', titleName: 'beef', preparedName: 'beef' },
  lamb: { ...STEWING_MEAT, isGeneric: true },
  'lamb shoulder': { ...STEWING_MEAT, group: 'lamb', titleName: 'lamb', preparedName: 'lamb' },
  'lamb chop': { portion: [2, 'pcs'], group: 'lamb', minutes: { sear: 4 }, doneness: WHOLE_CUT_DONENESS },
  pork: { ...PORK, portion: [140, 'g'], isGeneric: true, preparation: DEBONED_CUTS },
  'pork tenderloin': {
    ...PORK,
    portion: [140, 'g'],
    preparation: {
      ...BONELESS_CUTS,
      whole: 'On a separate board, trim the {food} and cut into thick medallions.',
    },
  },
  'pork chop': { ...PORK, portion: [0.9, 'pcs'], preparation: DEBONED_CUTS },
  'pork shoulder': { ...STEWING_MEAT, group: 'pork', titleName: 'pork', preparedName: 'pork' },
  bacon: {
    portion: [50, 'g'],
    preparation: { default: 'Chop the {food}.', whole: '' },
    preparationMinutes: 0.2,
    minutes: { fry: 6, sear: 3 },
    doneness: 'crisp',
    procedures: [
      {
        appliance: 'stovetop',
        step: {
          text: 'fry the {food} in a large frying pan over medium heat for 3 minutes on each side, until crisp.',
          servingsPerBatch: 3,
        },
      },
      {
        appliance: 'microwave',
        step: 'microwave the {food} on high between paper towels for {3:scaled-time}, until crisp.',
      },
    ],
  },
  pancetta: { portion: [40, 'g'], group: 'bacon', preparation: 'Chop the {food}.' },
  sausage: {
    portion: [2, 'pcs'],
    preparation: SAUSAGE_CUTS,
    minutes: { fry: 8, sear: 6, roast: 25 },
    doneness: POULTRY_DONENESS,
  },
  'smoked sausage': {
    portion: [90, 'g'],
    group: 'sausage',
    preparation: 'Cut the {food} into thick slices.',
    minutes: { fry: 5, roast: 18 },
    doneness: 'piping hot (74 °C / 165 °F)',
  },
  chorizo: {
    portion: [55, 'g'],
    group: 'sausage',
    preparation: 'Chop the {food}.',
    minutes: { fry: 7 },
    doneness: 'cooked through (71 °C / 160 °F)',
  },
  'hot dog': {
    portion: [2, 'pcs'],
    group: 'sausage',
    minutes: { sear: 3 },
    doneness: 'piping hot (74 °C / 165 °F)',
  },
  ham: DELI_MEAT,
  'deli turkey': { ...DELI_MEAT, titleName: 'turkey', preparedName: 'turkey' },
  'roast beef': DELI_MEAT,
  pastrami: DELI_MEAT,
  salami: { ...DELI_MEAT, portion: [30, 'g'] },
  pepperoni: { ...DELI_MEAT, portion: [30, 'g'], group: 'salami' },
  prosciutto: { ...DELI_MEAT, portion: [30, 'g'], group: 'ham' },
  salmon: { ...FISH_FILLET, minutes: { ...FISH_FILLET.minutes, sear: 4 } },
  trout: FISH_FILLET,
  'white fish': { ...FISH_FILLET, group: 'fish' },
  fish: { ...FISH_FILLET, isGeneric: true },
  shrimp: {
    portion: [130, 'g'],
    preparation: 'Peel and devein the {food} if needed, and pat dry.',
    preparationMinutes: 0.6,
    minutes: { fry: 4, sear: 3, simmer: 4, microwave: 1 },
    doneness: 'pink and opaque',
  },
  'cooked shrimp': {
    portion: [90, 'g'],
    group: 'shrimp',
    titleName: 'shrimp',
    minutes: { fry: 2, simmer: 2, microwave: 1 },
    doneness: 'hot',
  },
  scallop: {
    portion: [130, 'g'],
    isPlural: true,
    preparation: 'Pat the {food} dry.',
    minutes: { fry: 4 },
    doneness: 'firm and opaque',
  },
  mussel: BIVALVE,
  clam: BIVALVE,
  'canned tuna': { ...CANNED_FISH, group: 'tuna', titleName: 'tuna', preparedName: 'tuna' },
  tuna: { ...CANNED_FISH, preparation: 'Drain the {food} (canned, not raw).' },
  'canned salmon': { ...CANNED_FISH, group: 'salmon', titleName: 'salmon', preparedName: 'salmon' },
  sardine: { ...CANNED_FISH, isPlural: true, preparation: 'Drain the {food} (canned, not raw).' },
  'smoked salmon': { portion: [50, 'g'], group: 'salmon' },
  'smoked mackerel': { portion: [70, 'g'], preparation: 'Skin and flake the {food}.' },
  tofu: {
    portion: [130, 'g'],
    preparation: {
      default: 'Press the {food} dry in a towel and cut into cubes.',
      grate: 'Press the {food} dry in a towel and crumble.',
    },
    minutes: { fry: 7, sear: 5, simmer: 4, roast: 25, microwave: 1 },
    doneness: 'hot right through',
  },
  'silken tofu': {
    portion: [130, 'g'],
    group: 'tofu',
    preparation: 'Cut the {food} into cubes.',
    minutes: { simmer: 2 },
  },
  tempeh: {
    portion: [100, 'g'],
    preparation: 'Thinly slice the {food}.',
    minutes: { fry: 7 },
    doneness: 'golden',
  },
  'vegan mince': { portion: [100, 'g'], titleName: 'meatless', minutes: { fry: 6 }, doneness: 'browned' },
  'vegetarian sausage': {
    portion: [2, 'pcs'],
    group: 'sausage',
    minutes: { sear: 5, roast: 18 },
    doneness: 'browned and hot right through',
  },
  dumpling: { portion: [6, 'pcs'], isNeverPurchased: true },
  chickpea: CANNED_LEGUME,
  'black bean': CANNED_LEGUME,
  'kidney bean': CANNED_LEGUME,
  'pinto bean': CANNED_LEGUME,
  'white bean': CANNED_LEGUME,
  bean: { ...CANNED_LEGUME, namesKind: true },
  'canned lentil': {
    ...CANNED_LEGUME,
    listName: '{food}',
    group: 'lentil',
    titleName: 'lentil',
    preparedName: 'lentil',
    preparation: 'Drain and rinse the {food}.',
  },
  'baked bean': {
    portion: [200, 'g'],
    procedures: [
      {
        appliance: 'stovetop',
        step: 'simmer the {food} in a saucepan over medium-low heat for 5 minutes, stirring, until hot.',
      },
      {
        appliance: 'microwave',
        step: 'microwave the {food} on high in a covered bowl for {2:scaled-time}, stirring once, until hot.',
      },
    ],
  },
  lentil: { ...DRIED_LEGUME, minutes: { simmer: 25 } },
  'red lentil': { ...DRIED_LEGUME, group: 'lentil', minutes: { simmer: 16 } },
  'moong dal': { ...DRIED_LEGUME, group: 'lentil', titleName: 'yellow lentil', minutes: { simmer: 25 } },
  'toor dal': { ...DRIED_LEGUME, group: 'lentil', titleName: 'yellow lentil', minutes: { simmer: 45 } },
  'split pea': { ...DRIED_LEGUME, minutes: { simmer: 55 } },
  'dried bean': {
    ...DRIED_LEGUME,
    portion: [80, 'g'],
    isNeverPurchased: true,
    group: 'bean',
    titleName: 'bean',
    preparedName: 'bean',
  },
  'dried chickpea': {
    ...DRIED_LEGUME,
    portion: [80, 'g'],
    isNeverPurchased: true,
    group: 'chickpea',
    titleName: 'chickpea',
    preparedName: 'chickpea',
  },
  hummus: { portion: [50, 'g'] },
} as const satisfies FactsTable;
