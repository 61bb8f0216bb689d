import type { Dish } from '../dish';
import { CHICKEN_CUTS, GROUND_MEATS, STIR_FRY_PROTEINS, STIR_FRY_VEGETABLES } from '../foods/food-lists';
import { DINNER, LUNCH_OR_DINNER } from './shared-steps';

const PROTEIN = { foods: STIR_FRY_PROTEINS, cut: 'slice' } as const;
const VEGETABLES = { foods: STIR_FRY_VEGETABLES, maxCount: 3, portions: 1.5, cut: 'slice' } as const;
const WOK_OIL = { portions: 1.6 };

export const STIR_FRY_DISHES: readonly Dish[] = [
  {
    name: 'stir-fry',
    family: 'stir-fry',
    mealTypes: LUNCH_OR_DINNER,
    title: '{protein+vegetables} stir-fry[ with {rice}]',
    required: ['protein', 'vegetables', 'soySauce'],
    recommended: ['garlic'],
    slots: { protein: PROTEIN, vegetables: VEGETABLES, oil: WOK_OIL },
    methods: [
      {
        appliances: ['stovetop'],
        steps: [
          '[{rice:cook}]',
          'Heat half the {oil} in a wok or frying pan over high heat. {protein:stir-fry}, until {protein:doneness}. Tip onto a plate.',
          'Heat the remaining {oil}. {vegetables:stir-fry}, until just tender.',
          'Return the {protein} with the {garlic+ginger+chili+soySauce} and a splash of water, and toss for 1 minute. [Finish with the {sesameOil+greenOnion}.] Serve at once[ over the {rice}].',
        ],
      },
    ],
  },
  {
    name: 'vegetable stir-fry',
    family: 'stir-fry',
    mealTypes: LUNCH_OR_DINNER,
    title: 'Garlicky {vegetables} stir-fry with {rice}',
    required: ['vegetables', 'rice', 'garlic'],
    recommended: ['soySauce'],
    slots: {
      vegetables: { ...VEGETABLES, minCount: 2, portions: 2.2 },
      garlic: { portions: 1.5 },
      oil: WOK_OIL,
    },
    methods: [
      {
        appliances: ['stovetop'],
        steps: [
          '{rice:cook}',
          'Heat the {oil} in a wok or frying pan over high heat. {vegetables:stir-fry}, until just tender.',
          'Add the {garlic+ginger+chili+soySauce} with a splash of water and toss for 1 minute. Add {salt} to taste.',
          'Serve over the {rice}[ with the {sesameOil+peanuts+sesameSeeds}].',
        ],
      },
    ],
  },
  {
    name: 'teriyaki',
    family: 'bowl',
    mealTypes: LUNCH_OR_DINNER,
    title: 'Teriyaki {protein} bowl[ with {vegetable:plural}]',
    required: ['protein', 'soySauce', 'sweetener', 'rice'],
    slots: {
      protein: { foods: ['salmon', ...CHICKEN_CUTS, 'tofu', 'tempeh', 'steak'], cut: 'chunk' },
      vegetable: {
        foods: ['broccoli', 'bok choy', 'green bean', 'snow pea', 'asparagus', 'cabbage', 'carrot'],
        cut: 'slice',
      },
      soySauce: { portions: 1.4 },
      sweetener: { portions: 1.4 },
      oil: WOK_OIL,
    },
    methods: [
      {
        appliances: ['stovetop'],
        steps: [
          '{rice:cook}',
          'Heat the {oil} in a large frying pan over medium-high heat. [{vegetable:stir-fry}, then lift out.] {protein:fry}, turning, until {protein:doneness}.',
          'Add the {soySauce+sweetener+garlic+ginger} with a splash of water and bubble for 2 minutes, until sticky.',
          'Serve over the {rice}[ with the {vegetable+sesameSeeds+greenOnion}].',
        ],
      },
    ],
  },
  {
    name: 'ground meat bowl',
    family: 'bowl',
    mealTypes: LUNCH_OR_DINNER,
    title: 'Soy-garlic {meat+vegetable} rice bowl',
    required: ['meat', 'rice', 'soySauce', 'garlic'],
    slots: {
      meat: { foods: [...GROUND_MEATS, 'vegan mince'] },
      vegetable: {
        foods: ['green bean', 'cabbage', 'broccoli', 'bell pepper', 'spinach', 'carrot', 'zucchini'],
        cut: 'dice',
      },
      sweetener: { portions: 0.7 },
    },
    methods: [
      {
        appliances: ['stovetop'],
        steps: [
          '{rice:cook}',
          'Heat the {oil} in a wok or frying pan over high heat. {meat:stir-fry}, until {meat:doneness}. [{vegetable:stir-fry}.]',
          'Add the {garlic+ginger+chili+soySauce+sweetener} and toss for 2 minutes, until glossy.',
          'Serve over the {rice}[ with the {greenOnion+sesameSeeds}].',
        ],
      },
    ],
  },
  {
    name: 'garlic eggplant',
    family: 'stir-fry',
    mealTypes: LUNCH_OR_DINNER,
    title: 'Soy and garlic eggplant with {rice}',
    required: ['eggplant', 'soySauce', 'garlic', 'rice'],
    slots: {
      eggplant: { portions: 2, cut: 'chunk' },
      oil: { portions: 2 },
      garlic: { portions: 1.5 },
      water: { portions: 0.4 },
      sweetener: { portions: 0.5 },
    },
    methods: [
      {
        appliances: ['stovetop'],
        steps: [
          '{rice:cook}',
          'Heat the {oil} in a wok or frying pan over medium-high heat. {eggplant:fry}, until browned.',
          'Add the {garlic+ginger+chili}, then the {soySauce+sweetener+water}. Cover and simmer for 5 minutes, until silky.',
          'Serve over the {rice}[ with the {greenOnion+sesameSeeds}].',
        ],
      },
      {
        appliances: ['microwave'],
        steps: [
          '{rice:cook}',
          'Mix the {oil+garlic+ginger+chili+soySauce+sweetener} in another microwave-safe bowl and toss the {eggplant} in it. Cover and microwave on high for {6:scaled-time}, stirring once, until silky.',
          'Serve over the {rice}[ with the {greenOnion+sesameSeeds}].',
        ],
      },
    ],
  },
  {
    name: 'sweet and sour',
    family: 'stir-fry',
    mealTypes: DINNER,
    title: 'Sweet and sour {protein}[ with {rice}]',
    required: ['protein', 'bellPepper', 'ketchup', 'vinegar', 'sweetener', 'soySauce'],
    slots: {
      protein: { foods: ['pork tenderloin', ...CHICKEN_CUTS, 'pork', 'tofu', 'shrimp'], cut: 'chunk' },
      bellPepper: { cut: 'chunk' },
      onion: { cut: 'chunk' },
      pineapple: { foods: ['pineapple', 'canned pineapple'], portions: 0.6, cut: 'chunk' },
      vinegar: { foods: ['rice vinegar', 'vinegar'], portions: 1.5 },
      soySauce: { portions: 0.6 },
      sweetener: { portions: 1.4 },
      oil: WOK_OIL,
    },
    methods: [
      {
        appliances: ['stovetop'],
        steps: [
          '[{rice:cook}]',
          'Heat the {oil} in a wok or frying pan over high heat. {protein:stir-fry}, until {protein:doneness}, and lift out.',
          'Stir-fry the {bellPepper+onion+pineapple} for 4 minutes.',
          'Add the {ketchup+vinegar+sweetener+soySauce} with a splash of water. Return the {protein} and bubble for 2 minutes, until glossy. Serve at once[ over the {rice}].',
        ],
      },
    ],
  },
  {
    name: 'fried noodles',
    family: 'noodles',
    mealTypes: LUNCH_OR_DINNER,
    title: 'Stir-fried {noodles:plural} with {protein+vegetables:plural}',
    required: ['noodles', 'vegetables', 'soySauce'],
    slots: {
      protein: { ...PROTEIN, portions: 0.8 },
      vegetables: VEGETABLES,
      onion: { cut: 'slice' },
      oil: WOK_OIL,
      soySauce: { portions: 1.4 },
    },
    methods: [
      {
        appliances: ['stovetop'],
        steps: [
          '{noodles:cook}',
          'Heat the {oil} in a wok or frying pan over high heat. [{protein:stir-fry}, until {protein:doneness}, and lift out.] {vegetables+onion:stir-fry}, until just tender.',
          'Add the {garlic+ginger+noodles+protein+soySauce} and toss for 2 minutes, until hot. [Finish with the {sesameOil+greenOnion}.]',
        ],
      },
    ],
  },
  {
    name: 'peanut noodles',
    family: 'noodles',
    mealTypes: LUNCH_OR_DINNER,
    title: '{paste} {noodles:plural}[ with {vegetables:plural}]',
    required: ['paste', 'noodles', 'soySauce'],
    recommended: ['riceAcid'],
    slots: {
      paste: { foods: ['peanut butter', 'tahini', 'almond butter'], portions: 2 },
      vegetables: {
        foods: ['cucumber', 'carrot', 'bell pepper', 'cabbage', 'spinach'],
        maxCount: 2,
        cut: 'salad',
      },
      water: { portions: 0.4 },
      garlic: { portions: 0.5 },
      sweetener: { portions: 0.5 },
    },
    methods: [
      {
        appliances: [],
        steps: [
          '{noodles:cook}',
          'In a large bowl, whisk the {paste+soySauce+garlic+ginger+sweetener+riceAcid}, adding the {water} little by little to make a pourable sauce.',
          'Toss the {noodles+vegetables} in the sauce. [Top with the {greenOnion+cilantro+chiliFlakes}.]',
        ],
      },
    ],
  },
  {
    name: 'garlic noodles',
    family: 'noodles',
    mealTypes: LUNCH_OR_DINNER,
    title: 'Garlic {noodles:plural} with a fried egg',
    required: ['noodles', 'egg', 'garlic', 'soySauce'],
    slots: {
      egg: { portions: 0.5 },
      garlic: { portions: 2.5 },
      oil: { portions: 2 },
      sweetener: { portions: 0.5 },
    },
    methods: [
      {
        appliances: ['stovetop'],
        steps: [
          '{noodles:cook}',
          'Heat the {oil} in a large frying pan over medium heat. Fry the {egg} for 3 minutes, until no runny white is left, and lift out.',
          'Stir the {garlic+chiliFlakes} in the same pan for 1 minute. [{greens:stir-fry}.] Toss in the {noodles+soySauce+sweetener} and serve topped with the {egg+greenOnion}.',
        ],
      },
    ],
  },
  {
    name: 'pad thai',
    family: 'noodles',
    mealTypes: LUNCH_OR_DINNER,
    title: 'Pad Thai-style noodles with {protein}',
    required: ['protein', 'noodles', 'egg', 'fishSauce', 'lime', 'sweetener'],
    recommended: ['peanuts'],
    slots: {
      protein: { foods: ['shrimp', ...CHICKEN_CUTS, 'tofu'], portions: 0.75, cut: 'slice' },
      noodles: { foods: ['rice noodle'] },
      egg: { portions: 0.5 },
      vegetables: { foods: ['bean sprout', 'carrot', 'cabbage'], maxCount: 2, portions: 0.8, cut: 'grate' },
      fishSauce: { portions: 1.5 },
      oil: { portions: 2 },
    },
    methods: [
      {
        appliances: ['stovetop'],
        steps: [
          '{noodles:cook}',
          'Heat the {oil} in a wok or frying pan over high heat. {protein:stir-fry}, until {protein:doneness}. Push aside, crack in the {egg} and scramble for 1 minute, until set.',
          'Add the {garlic+vegetables+noodles+fishSauce+sweetener} and toss for 3 minutes.',
          'Finish with the {lime+greenOnion+peanuts}.',
        ],
      },
    ],
  },
  {
    name: 'potstickers',
    family: 'dumplings',
    mealTypes: LUNCH_OR_DINNER,
    title: 'Pan-fried dumplings with {vegetables:plural}',
    required: ['dumplings', 'vegetables', 'soySauce'],
    slots: {
      dumplings: { foods: ['dumpling'] },
      vegetables: { ...VEGETABLES, maxCount: 2, portions: 1.2 },
      oil: WOK_OIL,
    },
    methods: [
      {
        appliances: ['stovetop'],
        maxServings: 6,
        steps: [
          'Heat half the {oil} in a nonstick frying pan over medium-high heat. {vegetables:stir-fry}. Tip onto a plate.',
          {
            text: 'Fry the {dumplings} in the remaining {oil} for 2 minutes. Pour in water to a depth of 5 mm, cover and steam for 8 minutes, until cooked through (74 °C / 165 °F inside), then uncover to crisp.',
            servingsPerBatch: 3,
          },
          'Serve with the vegetables, and the {soySauce+riceAcid} for dipping.',
        ],
      },
    ],
  },
];
