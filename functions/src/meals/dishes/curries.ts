import type { Dish, Method } from '../dish';
import { CHICKEN_CUTS, CURRY_VEGETABLES, GROUND_MEATS, WHITE_FISH } from '../foods/food-lists';
import { DINNER, LUNCH_OR_DINNER, SOFTEN_ONION_IN_MICROWAVE, SOFTEN_ONION_IN_POT } from './shared-steps';

const START_RICE = '[{rice:cook}]';
const FRY_SPICES = 'Stir in the {garlic+ginger+chili+currySpice+turmeric} and cook for 1 minute.';
const SERVE_CURRY = 'Season with {salt}[, scatter over the {cilantro}] and serve[ with the {rice}].';
const THAI_VEGETABLES = {
  foods: [
    'bell pepper',
    'green bean',
    'eggplant',
    'broccoli',
    'squash',
    'zucchini',
    'snow pea',
    'sweet potato',
    'carrot',
    'mushroom',
    'spinach',
  ],
  maxCount: 2,
  portions: 1.2,
  cut: 'chunk',
} as const;
const DAL_METHODS: readonly Method[] = [
  {
    appliances: ['stovetop'],
    steps: [
      START_RICE,
      'Put the {lentils+water+turmeric} in a pot. Bring to a boil and simmer half covered for {lentils:simmer-time}, until soft.',
      'Meanwhile, heat the {oil} in a frying pan over medium heat and cook the {onion} for 7 minutes, until golden. Add the {garlic+ginger+chili+currySpice+sauceTomato} and cook for 3 minutes.',
      'Stir this into the lentils, with more water if they are too thick. [{greens:simmer}.]',
      SERVE_CURRY,
    ],
  },
  {
    appliances: ['pressure cooker'],
    maxServings: 8,
    steps: [
      'Heat the {oil} in the open pressure cooker and cook the {onion} for 5 minutes. Stir in the {garlic+ginger+chili+currySpice+turmeric}, then the {lentils+sauceTomato+water}.',
      'Cook at high pressure for 12 minutes, then let the pressure drop by itself for 10 minutes.',
      'Stir well, season with {salt} and serve[ with the {flatbread}].',
    ],
  },
  {
    appliances: ['microwave'],
    maxServings: 4,
    steps: [
      SOFTEN_ONION_IN_MICROWAVE,
      'Stir in the {garlic+ginger+chili+currySpice+turmeric}, then the {lentils+water}. Microwave uncovered for {4:scaled-time}, until boiling.',
      'Cover loosely and microwave at half power for {lentils:simmer-time}, until soft, topping up with water if it gets dry. [Stir in the {sauceTomato+greens} and microwave on high for {2:scaled-time}.]',
      'Season with {salt} and serve[ with the {flatbread}].',
    ],
  },
];

export const CURRY_DISHES: readonly Dish[] = [
  {
    name: 'vegetable curry',
    family: 'curry',
    mealTypes: LUNCH_OR_DINNER,
    title: '{vegetables+extra} curry[ with {rice}]',
    required: ['vegetables', 'sauceTomato', 'onion', 'currySpice'],
    recommended: ['turmeric'],
    slots: {
      vegetables: { foods: CURRY_VEGETABLES, maxCount: 2, portions: 1.5, cut: 'chunk' },
      extra: {
        foods: ['pea', 'green bean', 'spinach', 'carrot', 'bell pepper'],
        portions: 0.5,
        cut: 'chunk',
      },
      water: { portions: 0.8 },
    },
    methods: [
      {
        appliances: ['stovetop'],
        steps: [
          START_RICE,
          SOFTEN_ONION_IN_POT,
          `${FRY_SPICES} Add the {sauceTomato+water} and bring to a simmer.`,
          '{vegetables+extra:simmer}, covered, until tender.',
          SERVE_CURRY,
        ],
      },
      {
        appliances: ['microwave'],
        steps: [
          START_RICE,
          SOFTEN_ONION_IN_MICROWAVE,
          'Stir in the {garlic+ginger+chili+currySpice+turmeric} with a splash of water. {vegetables+extra:microwave}.',
          'Add the {sauceTomato} and microwave for {4:scaled-time}, until thick and tender.',
          SERVE_CURRY,
        ],
      },
    ],
  },
  {
    name: 'bean curry',
    family: 'curry',
    mealTypes: LUNCH_OR_DINNER,
    title: '{beans+greens} masala[ with {rice}]',
    required: ['beans', 'sauceTomato', 'onion', 'currySpice'],
    recommended: ['turmeric'],
    slots: { beans: { foods: ['chickpea', 'kidney bean'] }, water: { portions: 0.5 } },
    methods: [
      {
        appliances: ['stovetop'],
        steps: [
          START_RICE,
          SOFTEN_ONION_IN_POT,
          FRY_SPICES,
          'Add the {sauceTomato+beans+water} and simmer for 12 minutes, until thick. [{greens:simmer}.]',
          SERVE_CURRY,
        ],
      },
      {
        appliances: ['microwave'],
        steps: [
          START_RICE,
          SOFTEN_ONION_IN_MICROWAVE,
          'Stir in the {garlic+ginger+chili+currySpice+turmeric}, then the {sauceTomato+beans}. Cover loosely and microwave for {5:scaled-time}, until thick. [{greens:microwave}.]',
          SERVE_CURRY,
        ],
      },
    ],
  },
  {
    name: 'dal',
    family: 'curry',
    mealTypes: LUNCH_OR_DINNER,
    title: '{lentils+greens} dal[ with {rice}]',
    required: ['lentils', 'onion', 'currySpice'],
    recommended: ['turmeric'],
    slots: { water: { portions: 2.5 }, sauceTomato: { portions: 0.5 }, oil: { portions: 1.5 } },
    methods: DAL_METHODS,
  },
  {
    name: 'chicken curry',
    family: 'curry',
    mealTypes: DINNER,
    title: '{chicken+greens} curry[ with {rice}]',
    required: ['chicken', 'sauceTomato', 'onion', 'currySpice'],
    recommended: ['turmeric'],
    slots: {
      chicken: { foods: CHICKEN_CUTS, cut: 'chunk' },
      water: { portions: 0.5 },
      currySpice: { portions: 2 },
    },
    methods: [
      {
        appliances: ['stovetop'],
        steps: [
          START_RICE,
          SOFTEN_ONION_IN_POT,
          FRY_SPICES,
          'Stir in the {chicken}, then the {sauceTomato+water}. Simmer for 14 minutes, until the meat is {chicken:doneness}. [{greens:simmer}.]',
          `[Off the heat, stir in the {yogurtTopping}.] ${SERVE_CURRY}`,
        ],
      },
      {
        appliances: ['pressure cooker'],
        maxServings: 8,
        steps: [
          'Heat the {oil} in the open pressure cooker and cook the {onion} for 5 minutes. Stir in the {garlic+ginger+chili+currySpice+turmeric}, then the {water+chicken+sauceTomato}.',
          'Cook at high pressure for 6 minutes. Wait 5 minutes, then release the pressure. The meat should be {chicken:doneness}.',
          'Season with {salt} and serve[ with the {flatbread}].',
        ],
      },
      {
        appliances: ['slow cooker'],
        steps: [
          'Stir the {oil+onion+garlic+ginger+chili+sauceTomato+currySpice+turmeric} together in the slow cooker, then add the {chicken}.',
          'Cover and cook on high for 3 hours, until the meat is {chicken:doneness}.',
          'Season with {salt} and serve[ with the {flatbread}].',
        ],
      },
    ],
  },
  {
    name: 'coconut curry',
    family: 'curry',
    mealTypes: LUNCH_OR_DINNER,
    title: '{main+vegetables} coconut curry[ with {rice}]',
    required: ['main', 'coconutMilk', 'onion', 'currySpice'],
    recommended: ['turmeric'],
    slots: {
      main: {
        foods: [
          'shrimp',
          ...WHITE_FISH,
          'salmon',
          'chickpea',
          'tofu',
          ...CHICKEN_CUTS,
          'sweet potato',
          'squash',
          'cauliflower',
        ],
        cut: 'chunk',
      },
      vegetables: {
        foods: ['spinach', 'green bean', 'pea', 'bell pepper', 'tomato', 'kale'],
        portions: 0.7,
        cut: 'chunk',
      },
      water: { portions: 0.4 },
    },
    methods: [
      {
        appliances: ['stovetop'],
        steps: [
          START_RICE,
          SOFTEN_ONION_IN_POT,
          `${FRY_SPICES} Pour in the {coconutMilk+water} and bring to a simmer.`,
          '{main+vegetables:simmer}. The {main} should be {main:doneness}.',
          `[Stir in the {lime}.] ${SERVE_CURRY}`,
        ],
      },
    ],
  },
  {
    name: 'thai curry',
    family: 'curry',
    mealTypes: LUNCH_OR_DINNER,
    title: 'Thai-style {protein+vegetables} curry[ with {rice}]',
    required: ['protein', 'paste', 'coconutMilk', 'vegetables'],
    slots: {
      protein: { foods: [...CHICKEN_CUTS, 'shrimp', 'tofu', ...WHITE_FISH, 'salmon'], cut: 'chunk' },
      paste: { foods: ['red curry paste', 'green curry paste', 'yellow curry paste', 'curry paste'] },
      vegetables: THAI_VEGETABLES,
      water: { portions: 0.5 },
    },
    methods: [
      {
        appliances: ['stovetop'],
        steps: [
          START_RICE,
          'Heat the {oil} in a large pot over medium heat and fry the {paste} for 1 minute. Stir in the {coconutMilk+water} and bring to a simmer.',
          '{protein+vegetables:simmer}. The {protein} should be {protein:doneness}.',
          '[Stir in the {fishSauce+lime+basil}.] Add {salt} to taste and serve[ with the {rice}].',
        ],
      },
    ],
  },
  {
    name: 'egg curry',
    family: 'curry',
    mealTypes: LUNCH_OR_DINNER,
    title: 'Egg curry[ with {rice}]',
    required: ['boiledEgg', 'sauceTomato', 'onion', 'currySpice'],
    recommended: ['turmeric'],
    slots: { water: { portions: 0.6 } },
    methods: [
      {
        appliances: ['stovetop'],
        steps: [
          START_RICE,
          '{boiledEgg:cook}',
          SOFTEN_ONION_IN_POT,
          `${FRY_SPICES} Add the {sauceTomato+water} and simmer for 10 minutes.`,
          'Peel and halve the {boiledEgg} and warm in the sauce for 2 minutes.',
          SERVE_CURRY,
        ],
      },
    ],
  },
  {
    name: 'dry vegetable curry',
    family: 'curry',
    mealTypes: LUNCH_OR_DINNER,
    title: 'Cumin-fried {vegetables:plural} with {side}',
    required: ['vegetables', 'side', 'cumin', 'onion'],
    recommended: ['turmeric'],
    slots: {
      vegetables: {
        foods: [
          'cauliflower',
          'potato',
          'okra',
          'cabbage',
          'green bean',
          'eggplant',
          'bitter melon',
          'bell pepper',
        ],
        maxCount: 2,
        portions: 2,
        cut: 'dice',
      },
      side: { foods: ['roti', 'naan', 'rice', 'brown rice', 'cooked rice'], usesProcedure: true },
      oil: { portions: 2 },
    },
    methods: [
      {
        appliances: ['stovetop'],
        steps: [
          '{side:cook}',
          'Heat the {oil} in a large frying pan over medium heat. {onion+vegetables:fry}, until browned in places.',
          'Stir in the {garlic+ginger+chili+cumin+turmeric} with a splash of water. Cover and cook over low heat for 4 minutes, until tender.',
          'Season with {salt}[, add the {lemon+cilantro}] and serve with the {side}.',
        ],
      },
    ],
  },
  {
    name: 'keema',
    family: 'curry',
    mealTypes: DINNER,
    title: '{meat+vegetable} keema[ with {rice}]',
    required: ['meat', 'onion', 'currySpice', 'garlic'],
    recommended: ['turmeric'],
    slots: {
      meat: { foods: ['ground lamb', ...GROUND_MEATS] },
      vegetable: { foods: ['pea', 'potato', 'spinach', 'green bean'], portions: 0.6, cut: 'chunk' },
      sauceTomato: { portions: 0.7 },
      water: { portions: 0.6 },
      currySpice: { portions: 2 },
    },
    methods: [
      {
        appliances: ['stovetop'],
        steps: [
          START_RICE,
          SOFTEN_ONION_IN_POT,
          '{meat:fry}, breaking it up, until {meat:doneness}.',
          'Stir in the {garlic+ginger+chili+currySpice+turmeric}, then the {sauceTomato+water}. Cover and simmer for 6 minutes. [{vegetable:simmer}, until tender.]',
          SERVE_CURRY,
        ],
      },
    ],
  },
  {
    name: 'saag',
    family: 'curry',
    mealTypes: LUNCH_OR_DINNER,
    title: 'Spiced spinach with {main+rice:plural}',
    required: ['greens', 'main', 'onion', 'currySpice'],
    recommended: ['turmeric'],
    slots: {
      greens: { foods: ['spinach'], portions: 2 },
      main: { foods: ['paneer', 'tofu', 'potato'], cut: 'dice' },
      oil: { portions: 2 },
    },
    methods: [
      {
        appliances: ['stovetop'],
        steps: [
          START_RICE,
          'Heat the {oil} in a large frying pan over medium heat. {main+onion:fry}, until golden and tender.',
          FRY_SPICES,
          'Add the {greens} by the handful with a splash of water and cook for 4 minutes, until soft. [Stir in the {cream}.]',
          SERVE_CURRY,
        ],
      },
    ],
  },
  {
    name: 'butter masala',
    family: 'curry',
    mealTypes: DINNER,
    title: 'Creamy {protein} masala[ with {rice}]',
    required: ['protein', 'sauceTomato', 'cream', 'onion', 'currySpice'],
    slots: {
      protein: { foods: ['paneer', ...CHICKEN_CUTS, 'tofu'], cut: 'chunk' },
      currySpice: { foods: ['garam masala', 'curry powder'] },
      cream: { portions: 1.6 },
      water: { portions: 0.4 },
    },
    methods: [
      {
        appliances: ['stovetop'],
        steps: [
          START_RICE,
          SOFTEN_ONION_IN_POT,
          `${FRY_SPICES} Add the {sauceTomato+water} and simmer for 8 minutes, then stir in the {cream+butter}.`,
          '{protein:simmer}, until {protein:doneness}.',
          SERVE_CURRY,
        ],
      },
    ],
  },
];
