import type { Dish } from '../dish';
import { CHICKEN_CUTS, SHORT_PASTAS, SOUP_VEGETABLES, WHITE_FISH } from '../foods/food-lists';
import {
  BREAKFAST_OR_LUNCH,
  LUNCH,
  LUNCH_OR_DINNER,
  SOFTEN_ONION_IN_MICROWAVE,
  SOFTEN_ONION_IN_POT,
} from './shared-steps';

const BOWLFUL = { portions: 3.5 };
const CHOPPED_VEGETABLES = { foods: SOUP_VEGETABLES, maxCount: 3, portions: 1.3, cut: 'chunk' } as const;
const NOODLE_SOUP_VEGETABLES = {
  foods: ['bok choy', 'mushroom', 'cabbage', 'spinach', 'carrot', 'broccoli', 'corn', 'snow pea'],
  maxCount: 2,
  cut: 'chunk',
} as const;
const BLEND_SOUP = {
  text: 'Blend until smooth, filling the blender only halfway and leaving the lid vent open under a towel.',
  servingsPerBatch: 2,
  unstatedMinutes: 1,
};
const SEASON_AND_SERVE = 'Season with {salt+pepper} and serve[ with the {bread}].';

export const SOUP_DISHES: readonly Dish[] = [
  {
    name: 'smooth vegetable soup',
    family: 'soup',
    mealTypes: LUNCH_OR_DINNER,
    title: 'Velvety {vegetable} soup',
    required: ['vegetable', 'onion'],
    slots: {
      vegetable: {
        foods: [
          'squash',
          'carrot',
          'cauliflower',
          'broccoli',
          'sweet potato',
          'parsnip',
          'pea',
          'zucchini',
          'celery root',
          'asparagus',
        ],
        portions: 2.3,
        cut: 'chunk',
      },
      stockOrWater: { portions: 2.75 },
    },
    methods: [
      {
        appliances: ['stovetop', 'blender'],
        steps: [
          SOFTEN_ONION_IN_POT,
          'Add the {garlic+stockOrWater} and bring to a boil. {vegetable:simmer}, until soft.',
          BLEND_SOUP,
          `[Stir in the {cream}.] ${SEASON_AND_SERVE}`,
        ],
      },
      {
        appliances: ['microwave', 'blender'],
        steps: [
          SOFTEN_ONION_IN_MICROWAVE,
          '{vegetable:microwave}. Add the {garlic+stockOrWater} and microwave for {4:scaled-time}, until boiling and soft.',
          BLEND_SOUP,
          `[Stir in the {cream}.] ${SEASON_AND_SERVE}`,
        ],
      },
    ],
  },
  {
    name: 'ginger soup',
    family: 'soup',
    mealTypes: LUNCH_OR_DINNER,
    title: '{vegetable} and ginger soup',
    required: ['vegetable', 'ginger', 'onion'],
    slots: {
      vegetable: { foods: ['squash', 'sweet potato', 'carrot'], portions: 2.3, cut: 'chunk' },
      stockOrWater: { portions: 2.5 },
      coconutMilk: { portions: 0.5 },
    },
    methods: [
      {
        appliances: ['stovetop'],
        steps: [
          SOFTEN_ONION_IN_POT,
          'Stir in the {ginger+garlic+cumin}, then the {vegetable+stockOrWater+coconutMilk}. Bring to a boil, cover and simmer for 20 minutes, until very soft.',
          `Crush to a thick soup with a potato masher. ${SEASON_AND_SERVE}`,
        ],
      },
    ],
  },
  {
    name: 'chunky vegetable soup',
    family: 'soup',
    mealTypes: LUNCH_OR_DINNER,
    title: 'Chunky {vegetables} soup',
    required: ['vegetables', 'onion', 'sauceTomato'],
    slots: {
      vegetables: { ...CHOPPED_VEGETABLES, minCount: 2, maxCount: 4, portions: 2.2 },
      sauceTomato: { portions: 0.7 },
      stockOrWater: { portions: 3 },
    },
    methods: [
      {
        appliances: ['stovetop'],
        steps: [
          SOFTEN_ONION_IN_POT,
          'Add the {garlic+thyme+sauceTomato+stockOrWater} and bring to a boil.',
          '{vegetables:simmer}, until tender.',
          SEASON_AND_SERVE,
        ],
      },
      {
        appliances: ['pressure cooker'],
        maxServings: 6,
        steps: [
          'Put the {oil+onion+garlic+thyme+vegetables+sauceTomato+stockOrWater} in the pressure cooker.',
          'Cook at high pressure for 3 minutes. Wait 5 minutes, then release the remaining pressure.',
          SEASON_AND_SERVE,
        ],
      },
      {
        appliances: ['microwave'],
        steps: [
          SOFTEN_ONION_IN_MICROWAVE,
          '{vegetables:microwave}.',
          'Stir in the {garlic+thyme+sauceTomato+stockOrWater} and microwave for {6:scaled-time}, until bubbling and tender.',
          SEASON_AND_SERVE,
        ],
      },
      {
        appliances: ['slow cooker'],
        maxServings: 8,
        steps: [
          'Put the {oil+onion+garlic+thyme+vegetables+sauceTomato+stockOrWater} in the slow cooker.',
          'Cover and cook on high for 4 hours, until tender.',
          SEASON_AND_SERVE,
        ],
      },
    ],
  },
  {
    name: 'tomato soup',
    family: 'soup',
    mealTypes: LUNCH,
    title: 'Tomato[ and {basil}] soup',
    required: ['sauceTomato', 'onion'],
    slots: { sauceTomato: { portions: 2.5 }, stockOrWater: { portions: 1.3 } },
    methods: [
      {
        appliances: ['stovetop', 'blender'],
        steps: [
          SOFTEN_ONION_IN_POT,
          'Add the {garlic+tomatoPaste+sauceTomato+stockOrWater}. Bring to a boil and simmer for 12 minutes. [Add the {basil}.]',
          BLEND_SOUP,
          `[Stir in the {cream}.] ${SEASON_AND_SERVE}`,
        ],
      },
    ],
  },
  {
    name: 'lentil soup',
    family: 'soup',
    mealTypes: LUNCH_OR_DINNER,
    title: '{lentils+vegetables} soup',
    required: ['lentils', 'onion', 'vegetables'],
    slots: {
      lentils: { foods: ['red lentil', 'lentil', 'split pea'] },
      vegetables: {
        foods: ['carrot', 'celery', 'sweet potato', 'squash', 'potato', 'tomato', 'canned tomato'],
        maxCount: 2,
        cut: 'dice',
      },
      stockOrWater: { portions: 4 },
    },
    methods: [
      {
        appliances: ['stovetop'],
        steps: [
          SOFTEN_ONION_IN_POT,
          'Add the {garlic+cumin+vegetables+lentils+stockOrWater}. Bring to a boil, cover and simmer for {lentils:simmer-time}, until soft.',
          `[Stir in the {lemon}.] ${SEASON_AND_SERVE}`,
        ],
      },
      {
        appliances: ['pressure cooker'],
        maxServings: 6,
        steps: [
          'Put the {oil+onion+garlic+cumin+vegetables+lentils+stockOrWater} in the pressure cooker, filling it no more than halfway.',
          'Cook at high pressure for 15 minutes, then let the pressure drop by itself for 15 minutes.',
          `[Stir in the {lemon}.] ${SEASON_AND_SERVE}`,
        ],
      },
      {
        appliances: ['slow cooker'],
        maxServings: 8,
        steps: [
          'Put the {oil+onion+garlic+cumin+vegetables+lentils+stockOrWater} in the slow cooker.',
          'Cover and cook on high for 5 hours, until soft.',
          `[Stir in the {lemon}.] ${SEASON_AND_SERVE}`,
        ],
      },
      {
        appliances: ['microwave'],
        maxServings: 3,
        steps: [
          SOFTEN_ONION_IN_MICROWAVE,
          'Add the {garlic+cumin+vegetables+lentils+stockOrWater} and microwave for {6:scaled-time}, until boiling. Cover loosely and microwave at half power for {lentils:simmer-time}, until soft, topping up with water if needed.',
          `[Stir in the {lemon}.] ${SEASON_AND_SERVE}`,
        ],
      },
    ],
  },
  {
    name: 'minestrone',
    family: 'soup',
    mealTypes: LUNCH_OR_DINNER,
    title: 'Minestrone with {vegetables:plural}',
    required: ['vegetables', 'pasta', 'sauceTomato', 'onion'],
    recommended: ['parmesan'],
    slots: {
      vegetables: { ...CHOPPED_VEGETABLES, minCount: 2 },
      pasta: { foods: SHORT_PASTAS, portions: 0.4, usesProcedure: false },
      beans: { foods: ['white bean', 'kidney bean', 'chickpea'], portions: 0.5 },
      stockOrWater: BOWLFUL,
    },
    methods: [
      {
        appliances: ['stovetop'],
        steps: [
          SOFTEN_ONION_IN_POT,
          'Add the {garlic+oregano+sauceTomato+beans+stockOrWater} and bring to a boil.',
          '{vegetables+pasta:simmer}, until tender.',
          'Season with {salt+pepper} and top with the {basil+parmesan}.',
        ],
      },
    ],
  },
  {
    name: 'chicken soup',
    family: 'soup',
    mealTypes: LUNCH_OR_DINNER,
    title: '{chicken} soup with {starch+vegetables:plural}',
    required: ['chicken', 'starch', 'vegetables', 'onion'],
    slots: {
      chicken: { foods: CHICKEN_CUTS, portions: 0.75, cut: 'chunk' },
      starch: { foods: ['noodle', 'orzo', 'rice', 'pasta', 'barley'], portions: 0.45 },
      vegetables: {
        foods: ['carrot', 'celery', 'leek', 'pea', 'corn', 'green bean', 'spinach'],
        maxCount: 2,
        cut: 'chunk',
      },
      stockOrWater: { portions: 4 },
    },
    methods: [
      {
        appliances: ['stovetop'],
        steps: [
          SOFTEN_ONION_IN_POT,
          'Add the {garlic+thyme+stockOrWater} and bring to a boil.',
          '{chicken+vegetables+starch:simmer}, until everything is tender and the meat is {chicken:doneness}.',
          'Season well with {salt+pepper}[ and stir in the {lemon+parsley}].',
        ],
      },
    ],
  },
  {
    name: 'noodle soup',
    family: 'noodles',
    mealTypes: LUNCH_OR_DINNER,
    title: '{protein+vegetables} noodle soup',
    required: ['vegetables', 'noodles', 'soySauce', 'aromatics'],
    slots: {
      protein: { foods: [...CHICKEN_CUTS, 'cooked chicken', 'shrimp', 'tofu'], portions: 0.7, cut: 'chunk' },
      vegetables: NOODLE_SOUP_VEGETABLES,
      noodles: { portions: 0.8, usesProcedure: false },
      stockOrWater: { portions: 4.5 },
      soySauce: { portions: 1.5 },
    },
    methods: [
      {
        appliances: ['stovetop'],
        steps: [
          'Heat the {oil} in a large pot over medium heat and cook the {aromatics+chili} for 1 minute. Add the {stockOrWater+soySauce} and bring to a boil.',
          '{protein+vegetables+noodles:simmer}, until tender. [The {protein} should be {protein:doneness}.]',
          'Ladle into bowls[ and finish with the {sesameOil+greenOnion+cilantro}].',
        ],
      },
      {
        appliances: ['microwave'],
        maxServings: 3,
        steps: [
          'Mix the {oil+aromatics+chili+soySauce+stockOrWater} in a large microwave-safe bowl and microwave on high for {4:scaled-time}, until boiling.',
          '{protein+vegetables+noodles:microwave}, until tender. [The {protein} should be {protein:doneness}.]',
          'Stir, let stand for 1 minute and serve[ with the {sesameOil+greenOnion+cilantro}].',
        ],
      },
    ],
  },
  {
    name: 'egg drop soup',
    family: 'soup',
    mealTypes: LUNCH,
    title: '{vegetable} egg drop soup',
    required: ['egg', 'vegetable', 'soySauce', 'aromatics'],
    slots: {
      vegetable: {
        foods: ['tomato', 'corn', 'canned corn', 'mushroom', 'spinach'],
        portions: 1.2,
        cut: 'dice',
      },
      egg: { portions: 0.75 },
      stockOrWater: { portions: 3 },
    },
    methods: [
      {
        appliances: ['stovetop'],
        steps: [
          'Warm the {oil+aromatics} in a pot over medium heat. {vegetable:fry}.',
          'Add the {stockOrWater+soySauce}, bring to a boil and simmer for 3 minutes.',
          'Beat the {egg} and pour into the soup in a thin stream while stirring slowly. Simmer for 1 minute, until set in ribbons. Finish with {sesameOil+greenOnion+pepper}.',
        ],
      },
    ],
  },
  {
    name: 'potato soup',
    family: 'soup',
    mealTypes: LUNCH_OR_DINNER,
    title: 'Potato and {vegetable} soup',
    required: ['potato', 'vegetable', 'onion'],
    slots: {
      vegetable: { foods: ['leek', 'kale', 'cabbage', 'broccoli', 'cauliflower', 'spinach'], cut: 'slice' },
      potato: { cut: 'dice' },
      stockOrWater: { portions: 3 },
    },
    methods: [
      {
        appliances: ['stovetop'],
        steps: [
          SOFTEN_ONION_IN_POT,
          'Add the {garlic+potato+stockOrWater}, bring to a boil and simmer for 10 minutes. Crush about half of the potato to thicken the soup.',
          '{vegetable:simmer}, until soft.',
          `[Stir in the {cream}.] ${SEASON_AND_SERVE}`,
        ],
      },
    ],
  },
  {
    name: 'chowder',
    family: 'soup',
    mealTypes: LUNCH_OR_DINNER,
    title: '{main} chowder',
    required: ['main', 'potato', 'milk', 'onion'],
    slots: {
      main: { foods: [...WHITE_FISH, 'salmon', 'shrimp', 'corn', 'canned corn'], cut: 'chunk' },
      potato: { portions: 1.1, cut: 'dice' },
      milk: { portions: 1.5 },
      stockOrWater: { portions: 1.5 },
    },
    methods: [
      {
        appliances: ['stovetop'],
        steps: [
          SOFTEN_ONION_IN_POT,
          'Add the {potato+thyme+stockOrWater}, bring to a boil, cover and simmer for 10 minutes. Crush some of the potato, then pour in the {milk} and heat until barely bubbling.',
          '{main:simmer}, until {main:doneness}.',
          'Season with {salt+pepper}[ and top with the {softHerb}].',
        ],
      },
    ],
  },
  {
    name: 'bean and greens soup',
    family: 'soup',
    mealTypes: LUNCH_OR_DINNER,
    title: '{beans} and {greens} soup',
    required: ['beans', 'greens', 'onion', 'garlic'],
    slots: {
      beans: { foods: ['white bean', 'chickpea'], portions: 1.3 },
      greens: { foods: ['kale', 'spinach', 'swiss chard', 'cabbage', 'collard green'], portions: 0.8 },
      carrot: { portions: 0.5, cut: 'dice' },
      stockOrWater: { portions: 3 },
    },
    methods: [
      {
        appliances: ['stovetop'],
        steps: [
          SOFTEN_ONION_IN_POT,
          'Add the {garlic+thyme+carrot+beans+stockOrWater}, bring to a boil and simmer for 8 minutes. Crush a third of the {beans} to thicken the soup.',
          '{greens:simmer}, until tender.',
          `[Stir in the {lemon+parmesan}.] ${SEASON_AND_SERVE}`,
        ],
      },
    ],
  },
  {
    name: 'black bean soup',
    family: 'soup',
    mealTypes: LUNCH_OR_DINNER,
    title: 'Spiced {beans} soup',
    required: ['beans', 'onion', 'warmSpice'],
    slots: {
      beans: { foods: ['black bean', 'pinto bean', 'kidney bean'], portions: 1.5 },
      stockOrWater: { portions: 2 },
      sauceTomato: { portions: 0.7 },
    },
    methods: [
      {
        appliances: ['stovetop'],
        steps: [
          SOFTEN_ONION_IN_POT,
          'Stir in the {garlic+warmSpice}, then the {beans+sauceTomato+stockOrWater}. Bring to a boil and simmer for 10 minutes.',
          'Mash until thick and season with {salt}. [Top with the {lime+sourCream+avocado+cilantro}.]',
        ],
      },
      {
        appliances: ['microwave'],
        steps: [
          SOFTEN_ONION_IN_MICROWAVE,
          'Stir in the {garlic+warmSpice+beans+sauceTomato+stockOrWater}. Cover loosely and microwave for {6:scaled-time}, until bubbling.',
          'Mash until thick and season with {salt}. [Top with the {lime+sourCream+avocado+cilantro}.]',
        ],
      },
    ],
  },
  {
    name: 'miso soup',
    family: 'soup',
    mealTypes: BREAKFAST_OR_LUNCH,
    title: 'Miso soup with tofu and {vegetables:plural}',
    required: ['tofu', 'miso', 'vegetables'],
    slots: {
      tofu: { foods: ['silken tofu', 'tofu'], portions: 0.8, cut: 'chunk' },
      miso: { foods: ['miso'] },
      vegetables: { ...NOODLE_SOUP_VEGETABLES, maxCount: 1 },
      water: { portions: 3 },
    },
    methods: [
      {
        appliances: ['stovetop'],
        steps: [
          'Bring the {water} to a boil in a saucepan. {vegetables+tofu:simmer}.',
          'Off the heat, loosen the {miso} with a ladle of the broth and stir it in. [Top with the {greenOnion}.]',
        ],
      },
    ],
  },
  {
    name: 'coconut soup',
    family: 'soup',
    mealTypes: LUNCH_OR_DINNER,
    title: 'Thai-style coconut soup with {protein+vegetables:plural}',
    required: ['protein', 'coconutMilk', 'ginger', 'lime', 'fishSauce'],
    slots: {
      protein: { foods: [...CHICKEN_CUTS, 'shrimp', 'tofu'], portions: 0.8, cut: 'chunk' },
      vegetables: {
        foods: ['mushroom', 'bell pepper', 'tomato', 'bok choy', 'spinach'],
        maxCount: 2,
        cut: 'chunk',
      },
      stockOrWater: { portions: 1.75 },
    },
    methods: [
      {
        appliances: ['stovetop'],
        steps: [
          'Put the {coconutMilk+stockOrWater+ginger+chili} in a pot. Bring to a simmer and cook for 5 minutes.',
          '{protein+vegetables:simmer}. The {protein} should be {protein:doneness}.',
          'Off the heat, stir in the {fishSauce+lime+cilantro}.',
        ],
      },
    ],
  },
  {
    name: 'mushroom soup',
    family: 'soup',
    mealTypes: LUNCH_OR_DINNER,
    title: 'Creamy mushroom soup',
    required: ['mushrooms', 'onion', 'milk', 'flour'],
    slots: { mushrooms: { portions: 1.7 }, flour: { portions: 0.2 }, stockOrWater: { portions: 1.75 } },
    methods: [
      {
        appliances: ['stovetop'],
        steps: [
          SOFTEN_ONION_IN_POT,
          'Turn up the heat. {mushrooms:fry}, until browned.',
          'Stir in the {flour+garlic+thyme}, then slowly add the {stockOrWater+milk}. Bring to a simmer and cook for 6 minutes, until thickened.',
          SEASON_AND_SERVE,
        ],
      },
    ],
  },
  {
    name: 'borscht',
    family: 'soup',
    mealTypes: LUNCH_OR_DINNER,
    title: 'Borscht',
    required: ['beet', 'cabbage', 'onion', 'acid'],
    recommended: ['sourCream'],
    slots: {
      beet: { foods: ['beet'], cut: 'grate' },
      cabbage: { portions: 0.6 },
      carrot: { portions: 0.3, cut: 'grate' },
      potato: { portions: 0.6 },
      stockOrWater: BOWLFUL,
    },
    methods: [
      {
        appliances: ['stovetop'],
        steps: [
          SOFTEN_ONION_IN_POT,
          'Add the {beet+carrot+tomatoPaste} and stir for 5 minutes.',
          'Add the {cabbage+potato+stockOrWater}, bring to a boil and simmer for 20 minutes, until tender.',
          'Stir in the {acid+garlic}, season with {salt+pepper} and top with the {dill+sourCream}.',
        ],
      },
    ],
  },
  {
    name: 'gazpacho',
    family: 'soup',
    mealTypes: LUNCH,
    title: 'Gazpacho',
    required: ['tomato', 'cucumber', 'garlic', 'acid'],
    slots: {
      tomato: { portions: 2, cut: 'chunk' },
      cucumber: { portions: 0.7, cut: 'chunk' },
      bellPepper: { portions: 0.5, cut: 'salad' },
      garlic: { portions: 0.35 },
      oliveOil: { portions: 3 },
    },
    methods: [
      {
        appliances: ['blender'],
        steps: [
          {
            text: 'Blend the {tomato+cucumber+bellPepper+garlic+acid+oliveOil} for 2 minutes, until very smooth.',
            servingsPerBatch: 4,
          },
          'Season with {salt} and chill for 30 minutes. [Serve with the {bread}.]',
        ],
      },
    ],
  },
];
