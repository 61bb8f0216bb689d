import type { Dish } from '../dish';
import { BONE_IN_CHICKEN, CHICKEN_CUTS, ROASTING_VEGETABLES, SIDE_VEGETABLES } from '../foods/food-lists';
import { DINNER, LUNCH_OR_DINNER } from './shared-steps';

const TRAY_VEGETABLES = {
  foods: ['potato', ...ROASTING_VEGETABLES],
  maxCount: 3,
  portions: 2.2,
  cut: 'chunk',
} as const;
const SEASON_TRAY =
  'Toss the {vegetables+onion}, and then the {meat}, with the {oil+paprika+thyme}. Season with {salt+pepper}.';
const BREAD_CUTLETS = {
  text: 'Beat the {egg} in a shallow dish. Season the {meat} with {salt+pepper}, dip in the egg and press into the {crumbs+parmesan}.',
  unstatedMinutes: 2,
};
const SERVE_CUTLETS = 'Toss the {leaves} with the {oliveOil+acid} and serve alongside.';
const SEASON_WINGS = 'Toss the {chicken} with the {oil+paprika} and season with {salt+pepper}.';
const SERVE_WINGS = 'Toss in the {sauce} and serve[ with the {crudites}].';
const SEASON_CHICKPEA_TRAY =
  'Pat the {chickpeas} dry. Toss the {vegetables+onion+chickpeas} with the {oliveOil+warmSpice} and season with {salt+pepper}.';
const SERVE_CHICKPEA_TRAY =
  '[Finish with the {lemon+feta+parsley+yogurtTopping}.] Serve hot[ with the {flatbread}].';

export const ROAST_DISHES: readonly Dish[] = [
  {
    name: 'sheet-pan dinner',
    family: 'roast',
    mealTypes: DINNER,
    title: 'Sheet-pan {meat:plural} with {vegetables:plural}',
    required: ['meat', 'vegetables'],
    slots: {
      meat: {
        foods: [
          'chicken thigh',
          ...BONE_IN_CHICKEN,
          'sausage',
          ...CHICKEN_CUTS,
          'pork chop',
          'pork tenderloin',
          'smoked sausage',
          'halloumi',
          'vegetarian sausage',
        ],
        cut: 'whole',
      },
      vegetables: TRAY_VEGETABLES,
      onion: { cut: 'chunk' },
      oil: { portions: 2 },
    },
    methods: [
      {
        appliances: ['oven'],
        celsius: 220,
        steps: [
          SEASON_TRAY,
          'On a large sheet pan, {vegetables+onion+meat:roast}.',
          'The vegetables should be tender and the {meat} {meat:doneness}. Rest for 3 minutes before serving. [Sprinkle with the {lemon+parsley}.]',
        ],
      },
      {
        appliances: ['air fryer'],
        title: 'Air-fryer {meat:plural} with {vegetables:plural}',
        celsius: 190,
        maxServings: 3,
        steps: [
          SEASON_TRAY,
          '{vegetables+onion+meat:air-fry}, turning once.',
          'The vegetables should be tender and the {meat} {meat:doneness}. Rest for 3 minutes before serving. [Sprinkle with the {lemon+parsley}.]',
        ],
      },
    ],
  },
  {
    name: 'roast chicken',
    family: 'roast',
    mealTypes: DINNER,
    title: 'Roast chicken with {vegetables:plural}',
    required: ['chicken', 'vegetables'],
    slots: {
      chicken: { foods: ['whole chicken'] },
      vegetables: {
        ...TRAY_VEGETABLES,
        foods: ['potato', 'carrot', 'parsnip', 'sweet potato', 'squash', 'fennel', 'turnip'],
      },
      onion: { cut: 'chunk' },
      oil: { portions: 1.5 },
    },
    methods: [
      {
        appliances: ['oven'],
        minServings: 3,
        celsius: 200,
        steps: [
          'Rub the {chicken} with half the {oil}[ and the {thyme}], and season well with {salt+pepper}. Roast in a large roasting pan for 35 minutes. The times are for birds of about 1.6 kg.',
          'Toss the {vegetables+onion} with the remaining {oil} and add to the pan. Roast for 45 minutes more, until the thickest part of the thigh is {chicken:doneness}.',
          'Rest for 10 minutes, then carve and serve with the vegetables and the pan juices.',
        ],
      },
    ],
  },
  {
    name: 'chickpea tray',
    family: 'roast',
    mealTypes: LUNCH_OR_DINNER,
    title: 'Spice-roasted {vegetables:plural} with crispy chickpeas',
    required: ['vegetables', 'chickpeas', 'warmSpice'],
    slots: {
      vegetables: {
        foods: ['cauliflower', ...ROASTING_VEGETABLES],
        maxCount: 2,
        portions: 2.2,
        cut: 'chunk',
      },
      onion: { cut: 'chunk' },
      oliveOil: { portions: 2.5 },
    },
    methods: [
      {
        appliances: ['oven'],
        celsius: 220,
        steps: [
          SEASON_CHICKPEA_TRAY,
          'On a large sheet pan, {vegetables+onion+chickpeas:roast}, until browned and tender.',
          SERVE_CHICKPEA_TRAY,
        ],
      },
      {
        appliances: ['air fryer'],
        celsius: 200,
        maxServings: 4,
        steps: [
          SEASON_CHICKPEA_TRAY,
          '{vegetables+onion+chickpeas:air-fry}, shaking twice, until browned and tender.',
          SERVE_CHICKPEA_TRAY,
        ],
      },
    ],
  },
  {
    name: 'seared meat',
    family: 'roast',
    mealTypes: DINNER,
    title: 'Pan-seared {meat:full-name} with {vegetables+grain:plural}',
    required: ['meat', 'vegetables'],
    slots: {
      meat: { foods: ['steak', 'pork chop', 'lamb chop', ...CHICKEN_CUTS], portions: 1.15, cut: 'whole' },
      vegetables: { foods: SIDE_VEGETABLES, maxCount: 2, portions: 1.5, cut: 'slice' },
      oil: { portions: 1.5 },
    },
    methods: [
      {
        appliances: ['stovetop'],
        steps: [
          '[{grain:cook}]',
          {
            text: 'Season the {meat} with {salt+pepper}. Heat the {oil} in a large frying pan over medium-high heat and sear for {meat:sear-time} on each side, until {meat:doneness}. Rest on a warm plate.',
            servingsPerBatch: 4,
          },
          'In the same pan, {vegetables:fry}, until tender. [Toss with the {garlic+butter+lemon} for 1 minute.]',
          'Serve the meat with its resting juices and the {vegetables+grain}.',
        ],
      },
    ],
  },
  {
    name: 'meat with apples',
    family: 'roast',
    mealTypes: DINNER,
    title: 'Skillet {meat:full-name} with {fruit:plural} and onions',
    required: ['meat', 'fruit', 'onion'],
    slots: {
      meat: { foods: ['pork chop', 'sausage', ...CHICKEN_CUTS], cut: 'whole' },
      fruit: { foods: ['apple', 'pear'], cut: 'slice' },
      onion: { portions: 2, cut: 'slice' },
      stockOrWater: { portions: 0.5 },
    },
    methods: [
      {
        appliances: ['stovetop'],
        steps: [
          '[{grain:cook}]',
          'Heat the {oil} in a large frying pan over medium-high heat. Brown the {meat} for 3 minutes on each side and lift out.',
          'Cook the {onion+fruit} in the same pan for 5 minutes, until golden. Stir in the {stockOrWater+mustard+thyme}.',
          'Return the meat, cover and simmer for 7 minutes, until {meat:doneness}. Season with {salt+pepper} and serve[ with the {grain}].',
        ],
      },
    ],
  },
  {
    name: 'cutlets',
    family: 'roast',
    mealTypes: DINNER,
    title: 'Crispy {meat} cutlets with salad',
    required: ['meat', 'crumbs', 'egg', 'leaves'],
    slots: {
      meat: { foods: ['chicken breast', 'turkey breast', 'pork chop', 'chicken'], cut: 'whole' },
      crumbs: { foods: ['breadcrumb'] },
      egg: { portions: 0.25 },
      oil: { portions: 3 },
    },
    methods: [
      {
        appliances: ['air fryer'],
        celsius: 190,
        maxServings: 4,
        steps: [
          BREAD_CUTLETS,
          {
            text: 'Drizzle with the {oil} and air-fry for 7 minutes on each side, until crisp and {meat:doneness}.',
            servingsPerBatch: 2,
          },
          SERVE_CUTLETS,
        ],
      },
      {
        appliances: ['stovetop'],
        steps: [
          BREAD_CUTLETS,
          {
            text: 'Heat the {oil} in a large frying pan over medium heat and fry for {meat:sear-time} on each side, until crisp and {meat:doneness}.',
            servingsPerBatch: 3,
          },
          SERVE_CUTLETS,
        ],
      },
      {
        appliances: ['oven'],
        celsius: 220,
        steps: [
          BREAD_CUTLETS,
          'Lay on a sheet pan, drizzle with the {oil} and bake for 10 minutes on each side, until crisp and {meat:doneness}.',
          SERVE_CUTLETS,
        ],
      },
    ],
  },
  {
    name: 'wings',
    family: 'roast',
    mealTypes: DINNER,
    title: 'Crispy {chicken:full-name} with {sauce}',
    required: ['chicken', 'sauce'],
    slots: {
      chicken: { foods: ['chicken wing', 'chicken drumstick'], cut: 'whole' },
      sauce: { foods: ['barbecue sauce', 'sweet chili sauce', 'teriyaki sauce'] },
      crudites: { foods: ['celery', 'carrot', 'cucumber'], maxCount: 2, cut: 'chunk' },
    },
    methods: [
      {
        appliances: ['air fryer'],
        celsius: 200,
        maxServings: 3,
        steps: [
          SEASON_WINGS,
          '{chicken:air-fry}, turning once, until crisp and {chicken:doneness}.',
          SERVE_WINGS,
        ],
      },
      {
        appliances: ['oven'],
        celsius: 220,
        steps: [
          SEASON_WINGS,
          'On a lined sheet pan, {chicken:roast}, turning once, until crisp and {chicken:doneness}.',
          SERVE_WINGS,
        ],
      },
    ],
  },
  {
    name: 'steamed chicken',
    family: 'bowl',
    mealTypes: LUNCH_OR_DINNER,
    title: 'Steamed {chicken} with {vegetables+rice:plural}',
    required: ['chicken', 'vegetables'],
    recommended: ['garlic', 'soySauce'],
    slots: {
      chicken: { foods: CHICKEN_CUTS, cut: 'slice' },
      vegetables: {
        foods: ['broccoli', 'green bean', 'mushroom', 'bok choy', 'spinach', 'carrot', 'cabbage', 'zucchini'],
        portions: 1.2,
        cut: 'chunk',
      },
    },
    methods: [
      {
        appliances: ['microwave'],
        maxServings: 4,
        steps: [
          '[{rice:cook}]',
          'Toss the {chicken} with the {oil+garlic+ginger+soySauce} and a little {salt+pepper}. Spread out in a microwave-safe dish with a splash of water.',
          'Cover and microwave on high for {chicken:microwave-time}, stirring halfway. {vegetables:microwave}.',
          'Let stand, covered, for 3 minutes, and check that the meat is {chicken:doneness}. Serve with the juices[ over the {rice}].',
        ],
      },
    ],
  },
];
