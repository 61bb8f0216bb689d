import type { Dish } from '../dish';
import { CHICKEN_CUTS, GROUND_MEATS, SHORT_PASTAS } from '../foods/food-lists';
import { DINNER, LUNCH_OR_DINNER, SOFTEN_ONION_IN_PAN, SOFTEN_ONION_IN_POT } from './shared-steps';

const TOMATO_SAUCE_SLOTS = {
  sauceTomato: { portions: 2 },
  oil: { foods: ['olive oil'], portions: 1.5 },
} as const;
const TOSS_IN_SAUCE =
  'Toss the {pasta} in the sauce with a splash of the cooking water and season with {salt+pepper}. [Top with the {basil+parmesan}.]';
const PASTA_VEGETABLES = {
  foods: [
    'broccoli',
    'zucchini',
    'cauliflower',
    'mushroom',
    'asparagus',
    'kale',
    'cabbage',
    'spinach',
    'pea',
    'leek',
    'brussels sprout',
  ],
  portions: 1.4,
  cut: 'slice',
} as const;

export const PASTA_DISHES: readonly Dish[] = [
  {
    name: 'tomato pasta',
    family: 'pasta',
    mealTypes: LUNCH_OR_DINNER,
    title: '{pasta} with [{vegetable} and ]tomato sauce',
    required: ['sauceTomato', 'pasta'],
    recommended: ['garlic', 'parmesan'],
    slots: {
      ...TOMATO_SAUCE_SLOTS,
      vegetable: { foods: ['eggplant', 'zucchini', 'bell pepper', 'mushroom', 'spinach'], cut: 'dice' },
    },
    methods: [
      {
        appliances: ['stovetop'],
        steps: [
          'Heat the {oil} in a large frying pan over medium heat. [{onion+vegetable:fry}, until soft.]',
          'Stir in the {garlic+oregano+chiliFlakes}, then the {sauceTomato}. Simmer for 12 minutes, until thick.',
          'Meanwhile, {pasta:cook}',
          TOSS_IN_SAUCE,
        ],
      },
      {
        appliances: ['microwave'],
        steps: [
          '{pasta:cook}',
          'Put the {oil+garlic} in another microwave-safe bowl. [{vegetable:microwave}.] Add the {sauceTomato+oregano}, cover loosely and microwave for {4:scaled-time}, until thick.',
          TOSS_IN_SAUCE,
        ],
      },
    ],
  },
  {
    name: 'tomato pasta',
    family: 'pasta',
    mealTypes: LUNCH_OR_DINNER,
    title: '{pasta} marinara[ with {vegetable:plural}]',
    required: ['sauce', 'pasta'],
    recommended: ['parmesan'],
    slots: {
      sauce: { foods: ['pasta sauce', 'tomato sauce'], portions: 1.4 },
      vegetable: { foods: ['mushroom', 'zucchini', 'bell pepper', 'spinach', 'broccoli'], cut: 'slice' },
    },
    methods: [
      {
        appliances: ['stovetop'],
        steps: [
          '{pasta:cook}',
          '[Heat the {oil} in a large frying pan over medium heat. {vegetable:fry}, until tender.]',
          'Simmer the {sauce}[ with the {vegetable}] over medium heat for 4 minutes, until hot.',
          TOSS_IN_SAUCE,
        ],
      },
      {
        appliances: ['microwave'],
        steps: [
          '{pasta:cook}',
          'Put the {sauce+vegetable} in another microwave-safe bowl, cover loosely and microwave on high for {4:scaled-time}, until bubbling.',
          TOSS_IN_SAUCE,
        ],
      },
    ],
  },
  {
    name: 'garlic pasta',
    family: 'pasta',
    mealTypes: LUNCH_OR_DINNER,
    title: '{pasta} with [{vegetable:plural}, ]garlic and olive oil',
    required: ['pasta', 'garlic'],
    recommended: ['chiliFlakes', 'parmesan'],
    slots: { vegetable: PASTA_VEGETABLES, garlic: { portions: 2 }, oliveOil: { portions: 3 } },
    methods: [
      {
        appliances: ['stovetop'],
        steps: [
          '{pasta:cook}',
          'Heat the {oliveOil} in a large frying pan over medium heat. [{vegetable:fry}, until tender.] Add the {garlic+chiliFlakes} and stir over low heat for 2 minutes, until pale gold.',
          'Toss in the {pasta} with a good splash of the cooking water until glossy. Season with {salt+pepper}. [Finish with the {lemon+parsley+parmesan}.]',
        ],
      },
      {
        appliances: ['microwave'],
        steps: [
          '{pasta:cook}',
          'Microwave the {oliveOil+garlic+chiliFlakes} on high in another bowl for 1 minute, until fragrant. [{vegetable:microwave}, until tender.]',
          'Toss in the {pasta} with a good splash of the cooking water until glossy. Season with {salt+pepper}. [Finish with the {lemon+parsley+parmesan}.]',
        ],
      },
    ],
  },
  {
    name: 'ragu',
    family: 'pasta',
    mealTypes: DINNER,
    title: '{pasta} with {meat} ragù',
    required: ['meat', 'pasta', 'sauceTomato', 'onion'],
    recommended: ['parmesan'],
    slots: {
      ...TOMATO_SAUCE_SLOTS,
      meat: { foods: [...GROUND_MEATS, 'sausage', 'vegan mince'], cut: 'grate' },
      carrot: { portions: 0.3, cut: 'grate' },
      oil: { foods: ['olive oil'] },
    },
    methods: [
      {
        appliances: ['stovetop'],
        steps: [
          'Heat the {oil} in a large pot over medium-high heat. {meat+onion+carrot:fry}, stirring, until {meat:doneness}.',
          'Add the {garlic+oregano+tomatoPaste+sauceTomato} and simmer for 16 minutes, until thick.',
          'Meanwhile, {pasta:cook}',
          TOSS_IN_SAUCE,
        ],
      },
      {
        appliances: ['microwave'],
        steps: [
          'Break up the {meat} in a large microwave-safe bowl with the {oil+onion+carrot}. Cover and microwave on high for {4:scaled-time}, stirring twice, until {meat:doneness}.',
          'Stir in the {garlic+oregano+tomatoPaste+sauceTomato} and microwave uncovered for {5:scaled-time}, until thick. Keep covered.',
          '{pasta:cook}',
          TOSS_IN_SAUCE,
        ],
      },
    ],
  },
  {
    name: 'lentil ragu',
    family: 'pasta',
    mealTypes: DINNER,
    title: '{pasta} with {lentils} ragù',
    required: ['lentils', 'pasta', 'sauceTomato', 'onion'],
    slots: {
      ...TOMATO_SAUCE_SLOTS,
      lentils: { portions: 0.6 },
      carrot: { portions: 0.4, cut: 'grate' },
      stockOrWater: { portions: 1.5 },
      sauceTomato: { portions: 1.3 },
    },
    methods: [
      {
        appliances: ['stovetop'],
        steps: [
          SOFTEN_ONION_IN_POT,
          'Add the {garlic+carrot+lentils+stockOrWater}, cover and simmer for {lentils:simmer-time}, until tender. Stir in the {sauceTomato+tomatoPaste+oregano} and simmer for 10 minutes more.',
          'Meanwhile, {pasta:cook}',
          TOSS_IN_SAUCE,
        ],
      },
    ],
  },
  {
    name: 'meatballs',
    family: 'pasta',
    mealTypes: DINNER,
    title: '{pasta} and meatballs',
    required: ['meat', 'pasta', 'sauceTomato', 'crumbs', 'egg', 'garlic'],
    recommended: ['parmesan'],
    slots: {
      ...TOMATO_SAUCE_SLOTS,
      meat: { foods: GROUND_MEATS },
      crumbs: { foods: ['breadcrumb', 'oat'], portions: 0.4 },
      egg: { portions: 0.125 },
    },
    methods: [
      {
        appliances: ['stovetop'],
        steps: [
          {
            text: 'Mix the {meat+crumbs+oregano} with some {salt+pepper} and just enough beaten {egg:singular} to bind. Roll into walnut-size balls.',
            unstatedMinutes: 5,
          },
          'Heat the {oil} in a large frying pan over medium-high heat and brown the meatballs all over for 6 minutes.',
          'Add the {garlic+sauceTomato}, cover and simmer for 15 minutes, until the meatballs are {meat:doneness}.',
          'Meanwhile, {pasta:cook}',
          'Loosen the sauce with a splash of the cooking water and serve over the {pasta}. [Top with the {basil+parmesan}.]',
        ],
      },
    ],
  },
  {
    name: 'carbonara',
    family: 'pasta',
    mealTypes: LUNCH_OR_DINNER,
    title: '{pasta} carbonara',
    required: ['pork', 'pasta', 'egg', 'parmesan'],
    slots: {
      pork: { foods: ['pancetta', 'bacon'], cut: 'dice' },
      egg: { portions: 0.5 },
      parmesan: { portions: 2 },
    },
    methods: [
      {
        appliances: ['stovetop'],
        steps: [
          '{pasta:cook}',
          'Fry the {pork} in a large frying pan over medium heat for 6 minutes, until crisp.',
          'Beat the {egg} with the {parmesan} and plenty of {pepper}.',
          'Add the hot {pasta} to the pan. Over the lowest heat, pour in the egg with a good splash of the cooking water and toss for 1 to 2 minutes, until thick and creamy (71 °C / 160 °F).',
        ],
      },
    ],
  },
  {
    name: 'macaroni and cheese',
    family: 'pasta',
    mealTypes: LUNCH_OR_DINNER,
    title: 'Mac and cheese[ with {vegetable:plural}]',
    required: ['cheese', 'pasta', 'milk', 'flour'],
    slots: {
      pasta: { foods: ['macaroni', ...SHORT_PASTAS] },
      cheese: { portions: 2 },
      milk: { portions: 1.6 },
      flour: { portions: 0.2 },
      fat: { portions: 1.6 },
      vegetable: { foods: ['pea', 'spinach', 'ham'], portions: 0.6, cut: 'dice' },
    },
    methods: [
      {
        appliances: ['stovetop'],
        steps: [
          '{pasta:cook}',
          'Heat the {fat} in a large saucepan over medium heat and stir in the {flour} for 1 minute. Whisk in the {milk} little by little and simmer for 5 minutes, until thick. [{vegetable:simmer}.]',
          'Off the heat, stir in the {cheese+mustard}, then the {pasta}. Loosen with a little of the cooking water and season with {salt+pepper}.',
        ],
      },
      {
        appliances: ['microwave'],
        steps: [
          '{pasta:cook}',
          'Whisk the {flour} into the {milk} in another microwave-safe bowl and add the {fat+vegetable}. Microwave on high for {3:scaled-time}, stopping to stir twice, until thick.',
          'Stir in the {cheese+mustard}, then the {pasta}. Loosen with a little of the cooking water and season with {salt+pepper}.',
        ],
      },
    ],
  },
  {
    name: 'pesto pasta',
    family: 'pasta',
    mealTypes: LUNCH_OR_DINNER,
    title: 'Pesto {pasta}[ with {extras:plural}]',
    required: ['pesto', 'pasta'],
    slots: {
      pesto: { foods: ['pesto'], portions: 2 },
      extras: {
        foods: ['cooked chicken', 'cherry tomato', 'tomato', 'mozzarella', 'arugula', 'spinach'],
        maxCount: 2,
        cut: 'dice',
      },
    },
    methods: [
      {
        appliances: [],
        steps: [
          '{pasta:cook}',
          'Toss the hot {pasta} with the {pesto} and a splash of the cooking water. [Fold in the {extras}.] Finish with {parmesan+pepper}.',
        ],
      },
    ],
  },
  {
    name: 'creamy pasta',
    family: 'pasta',
    mealTypes: LUNCH_OR_DINNER,
    title: 'Creamy {main+vegetable} {pasta}',
    required: ['main', 'pasta', 'cream'],
    recommended: ['parmesan'],
    slots: {
      main: {
        foods: [...CHICKEN_CUTS, 'mushroom', 'salmon', 'bacon', 'ham', 'leek', 'zucchini'],
        cut: 'slice',
      },
      vegetable: {
        foods: ['spinach', 'pea', 'mushroom', 'asparagus', 'broccoli'],
        portions: 0.6,
        cut: 'slice',
      },
      cream: {
        foods: ['cream', 'crème fraîche', 'cream cheese', 'soy cream', 'dairy-free cream'],
        portions: 2,
      },
    },
    methods: [
      {
        appliances: ['stovetop'],
        steps: [
          '{pasta:cook}',
          'Heat the {oil} in a large frying pan over medium-high heat. {main:fry}, until {main:doneness}. [{vegetable:fry}.]',
          'Lower the heat, stir in the {garlic+cream} and simmer for 2 minutes.',
          TOSS_IN_SAUCE,
        ],
      },
    ],
  },
  {
    name: 'pantry tomato pasta',
    family: 'pasta',
    mealTypes: LUNCH_OR_DINNER,
    title: '{pasta} with {main:plural} and tomato',
    required: ['main', 'pasta', 'sauceTomato'],
    slots: {
      ...TOMATO_SAUCE_SLOTS,
      main: { foods: ['canned tuna', 'tuna', 'sardine', 'olive'] },
      sauceTomato: { portions: 1.5 },
    },
    methods: [
      {
        appliances: ['stovetop'],
        steps: [
          '{pasta:cook}',
          SOFTEN_ONION_IN_PAN,
          'Add the {garlic+chiliFlakes+sauceTomato} and simmer for 8 minutes, then fold in the {main+olives+capers}.',
          'Toss with the {pasta} and a splash of the cooking water. Season with {salt+pepper}[ and top with the {parsley}].',
        ],
      },
    ],
  },
  {
    name: 'cheese and pepper pasta',
    family: 'pasta',
    mealTypes: LUNCH_OR_DINNER,
    title: '{pasta} with {parmesan} and black pepper',
    required: ['parmesan', 'pasta'],
    slots: { parmesan: { portions: 3 }, fat: { portions: 2 } },
    methods: [
      {
        appliances: ['stovetop'],
        steps: [
          '{pasta:cook}',
          'Warm the {fat} in a large frying pan with plenty of coarse {pepper} for 1 minute.',
          'Add the {pasta} and a good splash of the cooking water. Off the heat, toss in the {parmesan} a handful at a time until creamy.',
        ],
      },
    ],
  },
  {
    name: 'seafood pasta',
    family: 'pasta',
    mealTypes: DINNER,
    title: '{lemon} and garlic {seafood} {pasta}',
    required: ['seafood', 'pasta', 'garlic', 'lemon'],
    slots: {
      seafood: { foods: ['shrimp', 'scallop', 'salmon'], portions: 0.85, cut: 'chunk' },
      oliveOil: { portions: 2.5 },
      garlic: { portions: 1.5 },
    },
    methods: [
      {
        appliances: ['stovetop'],
        steps: [
          '{pasta:cook}',
          'Heat the {oliveOil} in a large frying pan over medium-high heat. {seafood:fry}, until {seafood:doneness}. Stir in the {garlic+chiliFlakes} for 1 minute.',
          'Toss in the {pasta+lemon+butter+parsley} with a splash of the cooking water, and season with {salt+pepper}.',
        ],
      },
    ],
  },
  {
    name: 'pasta and beans',
    family: 'pasta',
    mealTypes: LUNCH_OR_DINNER,
    title: 'One-pot {pasta} with {beans:plural}',
    required: ['beans', 'pasta', 'sauceTomato', 'onion'],
    recommended: ['parmesan'],
    slots: {
      beans: { foods: ['chickpea', 'white bean', 'canned lentil'] },
      pasta: { foods: SHORT_PASTAS, portions: 0.65, usesProcedure: false },
      stockOrWater: { portions: 2.5 },
      oil: { foods: ['olive oil'], portions: 2 },
    },
    methods: [
      {
        appliances: ['stovetop'],
        steps: [
          SOFTEN_ONION_IN_POT,
          'Add the {garlic+thyme+sauceTomato+beans+stockOrWater} and bring to a boil.',
          '{pasta:simmer}, stirring often, until tender and saucy.',
          'Season with {salt+pepper}. [Top with the {parmesan}.]',
        ],
      },
    ],
  },
  {
    name: 'squash pasta',
    family: 'pasta',
    mealTypes: DINNER,
    title: '{pasta} with {squash} sauce',
    required: ['squash', 'pasta', 'onion'],
    recommended: ['parmesan'],
    slots: {
      squash: { foods: ['squash'], portions: 1.3, cut: 'dice' },
      stockOrWater: { portions: 0.8 },
      oil: { foods: ['olive oil'], portions: 2 },
    },
    methods: [
      {
        appliances: ['stovetop'],
        steps: [
          SOFTEN_ONION_IN_POT,
          'Add the {squash+garlic+thyme+stockOrWater}. Cover and simmer for 14 minutes, until soft, then mash to a sauce. [Stir in the {cream}.]',
          'Meanwhile, {pasta:cook}',
          TOSS_IN_SAUCE,
        ],
      },
    ],
  },
  {
    name: 'pasta bake',
    family: 'bake',
    mealTypes: DINNER,
    title: 'Cheesy {filling} pasta bake',
    required: ['filling', 'pasta', 'sauceTomato', 'cheese'],
    slots: {
      ...TOMATO_SAUCE_SLOTS,
      pasta: { foods: SHORT_PASTAS },
      filling: {
        foods: [
          'sausage',
          'ground beef',
          ...CHICKEN_CUTS,
          'eggplant',
          'zucchini',
          'mushroom',
          'broccoli',
          'bell pepper',
        ],
        portions: 0.9,
        cut: 'slice',
      },
      cheese: { portions: 1.7 },
    },
    methods: [
      {
        appliances: ['stovetop', 'oven'],
        celsius: 200,
        steps: [
          '{pasta:cook}',
          'Heat the {oil} in a large frying pan over medium-high heat. {filling+onion:fry}, until {filling:doneness}. Add the {garlic+oregano+sauceTomato}, simmer for 8 minutes and season with {salt+pepper}.',
          'Mix with the {pasta} and a good splash of the cooking water in a baking dish, and cover with the {cheese}.',
          'Bake for 15 minutes, until golden and bubbling.',
        ],
      },
    ],
  },
  {
    name: 'gnocchi',
    family: 'dumplings',
    mealTypes: LUNCH_OR_DINNER,
    title: 'Crispy gnocchi with {vegetables:plural}',
    required: ['gnocchi', 'vegetables'],
    recommended: ['parmesan'],
    slots: {
      gnocchi: { foods: ['gnocchi'] },
      vegetables: {
        foods: ['cherry tomato', 'mushroom', 'spinach', 'zucchini', 'asparagus', 'tomato', 'pea'],
        maxCount: 2,
        portions: 1.3,
        cut: 'slice',
      },
      oliveOil: { portions: 2 },
    },
    methods: [
      {
        appliances: ['stovetop'],
        steps: [
          'Heat half the {oliveOil} in a large nonstick frying pan over medium-high heat. Fry the {gnocchi} straight from the package for 7 minutes, until golden, and tip onto a plate.',
          'Heat the remaining {oliveOil}. {vegetables:fry}, until tender.',
          'Return the gnocchi[ with the {garlic}], toss for 1 minute and season with {salt+pepper}. [Top with the {basil+parmesan}.]',
        ],
      },
    ],
  },
  {
    name: 'filled pasta',
    family: 'pasta',
    mealTypes: LUNCH_OR_DINNER,
    title: 'Buttered {filledPasta} with {vegetable:plural}',
    required: ['filledPasta', 'vegetable', 'butter'],
    recommended: ['parmesan'],
    slots: {
      filledPasta: { foods: ['tortellini', 'ravioli'] },
      vegetable: { foods: ['pea', 'spinach', 'asparagus', 'broccoli'], portions: 0.8, cut: 'chunk' },
      butter: { portions: 2 },
    },
    methods: [
      {
        appliances: ['stovetop'],
        steps: [
          'Bring a large pot of salted water to a boil. {filledPasta+vegetable:simmer}, or as the package directs, until tender and hot inside.',
          'Drain, toss with the {butter} and finish with {pepper+parmesan}.',
        ],
      },
    ],
  },

  {
    name: 'macaroni and cheese',
    family: 'pasta',
    mealTypes: LUNCH_OR_DINNER,
    title: 'Cheesy {pasta} with {extras:plural}',
    required: ['pasta', 'cheese', 'extras'],
    slots: {
      cheese: { portions: 1.6 },
      extras: {
        foods: ['ham', 'broccoli', 'pea', 'spinach', 'mushroom', 'zucchini', 'tomato', 'cauliflower', 'leek'],
        maxCount: 2,
        portions: 1.3,
        cut: 'dice',
      },
      fat: { portions: 1.5 },
    },
    methods: [
      {
        appliances: ['stovetop'],
        steps: [
          '{pasta:cook}',
          'Heat the {fat} in a large frying pan over medium heat. {extras:fry}. [Stir in the {garlic} for 1 minute.]',
          'Off the heat, toss in the hot {pasta} and a good splash of the cooking water. Stir in the {cheese} a handful at a time, and season with {salt+pepper}.',
        ],
      },
      {
        appliances: ['microwave'],
        steps: [
          'Put the {fat+garlic} in a microwave-safe bowl. {extras:microwave}, and keep covered.',
          '{pasta:cook}',
          'Toss the hot {pasta} with the {extras} and a good splash of the cooking water. Stir in the {cheese} a handful at a time, and season with {salt+pepper}.',
        ],
      },
    ],
  },
];
