import type { Dish } from '../dish';
import { TOPPING_FRUITS } from '../foods/food-lists';
import { ANY_MEAL, BREAKFAST, BREAKFAST_OR_LUNCH, LUNCH_OR_DINNER } from './shared-steps';

const FRUIT_TOPPING = { foods: TOPPING_FRUITS, portions: 0.7, cut: 'slice' } as const;
const CREPE_BATTER_SLOTS = { egg: { portions: 0.35 }, flour: { portions: 0.8 } };
const MIX_CREPE_BATTER =
  'Whisk the {flour+egg} with a pinch of {salt}, adding the {milk} little by little, to make a thin, smooth batter.';
const FRY_CREPES = {
  text: 'Wipe a nonstick frying pan with a little of the {fat} and set it over medium-high heat. Swirl in just enough batter to coat it and cook for 1 minute on each side. Make two crêpes per person.',
  servingsPerBatch: 0.5,
};

export const PANCAKE_DISHES: readonly Dish[] = [
  {
    name: 'pancakes',
    family: 'pancakes',
    mealTypes: BREAKFAST,
    title: 'Fluffy pancakes[ with {fruit:plural}]',
    required: ['flour', 'egg', 'milk', 'bakingPowder'],
    recommended: ['syrup'],
    slots: { fruit: FRUIT_TOPPING, egg: { portions: 0.25 }, milk: { portions: 0.7 } },
    methods: [
      {
        appliances: ['stovetop'],
        steps: [
          'Mix the {flour+bakingPowder} with a pinch of {salt}. Whisk in the {egg+milk+vanilla} until just combined; a few lumps are fine.',
          {
            text: 'Heat a little of the {fat} in a large frying pan over medium heat. Drop in small ladles of batter and cook for 2 minutes on each side, until risen and golden.',
            servingsPerBatch: 1.5,
          },
          'Serve with the {fruit+syrup}.',
        ],
      },
    ],
  },
  {
    name: 'crepes',
    family: 'pancakes',
    mealTypes: BREAKFAST,
    title: 'Crêpes with {filling:plural}',
    required: ['flour', 'egg', 'milk', 'filling'],
    slots: {
      ...CREPE_BATTER_SLOTS,
      filling: { foods: [...TOPPING_FRUITS, 'jam', 'honey', 'maple syrup'], cut: 'slice' },
    },
    methods: [
      {
        appliances: ['stovetop'],
        maxServings: 8,
        steps: [MIX_CREPE_BATTER, FRY_CREPES, 'Fill with the {filling} and fold into quarters.'],
      },
    ],
  },
  {
    name: 'savory crepes',
    family: 'pancakes',
    mealTypes: BREAKFAST_OR_LUNCH,
    title: '{ham+cheese} crêpes',
    required: ['cheese', 'flour', 'egg', 'milk'],
    slots: { ...CREPE_BATTER_SLOTS, cheese: { portions: 1.6 } },
    methods: [
      {
        appliances: ['stovetop'],
        maxServings: 8,
        steps: [
          MIX_CREPE_BATTER,
          FRY_CREPES,
          'Fill with the {ham+cheese}, fold into quarters and warm in the covered pan for 2 minutes, until melted. Season with {pepper}.',
        ],
      },
    ],
  },
  {
    name: 'banana pancakes',
    family: 'pancakes',
    mealTypes: BREAKFAST,
    title: 'Banana[ {oats}] pancakes[ with {berries:plural}]',
    required: ['banana', 'egg'],
    slots: { oats: { portions: 0.5 }, berries: { portions: 0.6 } },
    methods: [
      {
        appliances: ['stovetop'],
        steps: [
          'Mash the {banana} until smooth, then beat in the {egg+oats+cinnamon} with a pinch of {salt}.',
          {
            text: 'Heat a little of the {fat} in a large nonstick frying pan over medium-low heat. Drop in spoonfuls of batter and cook for 2 minutes on each side, turning gently, until set.',
            servingsPerBatch: 1.5,
          },
          'Serve warm[ with the {berries+syrup}].',
        ],
      },
    ],
  },
  {
    name: 'banana pancakes',
    family: 'pancakes',
    mealTypes: BREAKFAST,
    title: 'Egg-free banana pancakes',
    required: ['banana', 'flour', 'bakingPowder'],
    slots: { banana: { portions: 0.5 }, milkOrWater: { portions: 0.7 }, berries: { portions: 0.6 } },
    methods: [
      {
        appliances: ['stovetop'],
        steps: [
          'Mash the {banana} and whisk in the {milkOrWater}. Fold in the {flour+bakingPowder+cinnamon} with a pinch of {salt}.',
          {
            text: 'Heat a little of the {oil} in a large nonstick frying pan over medium heat. Drop in small ladles of batter and cook for 2 minutes on each side, until risen and golden.',
            servingsPerBatch: 1.5,
          },
          'Serve warm[ with the {berries+syrup}].',
        ],
      },
    ],
  },
  {
    name: 'french toast',
    family: 'toast',
    mealTypes: BREAKFAST,
    title: 'French toast[ with {fruit:plural}]',
    required: ['bread', 'egg', 'milk'],
    recommended: ['syrup'],
    slots: { fruit: FRUIT_TOPPING, egg: { portions: 0.5 }, milk: { portions: 0.6 } },
    methods: [
      {
        appliances: ['stovetop'],
        steps: [
          'Whisk the {egg+milk+cinnamon+vanilla} in a shallow dish and soak the {bread} in it briefly on both sides.',
          {
            text: 'Heat the {fat} in a large frying pan over medium heat and fry the slices for 3 minutes on each side, until golden and set inside.',
            servingsPerBatch: 2,
          },
          'Serve with the {fruit+syrup}.',
        ],
      },
      {
        appliances: ['oven'],
        celsius: 200,
        steps: [
          'Whisk the {egg+milk+cinnamon+vanilla} in a shallow dish and soak the {bread} in it briefly on both sides.',
          'Grease a sheet pan with the {fat}, lay out the slices and bake for 8 minutes on each side, until golden and set inside.',
          'Serve with the {fruit+syrup}.',
        ],
      },
    ],
  },
  {
    name: 'chickpea pancakes',
    family: 'pancakes',
    mealTypes: BREAKFAST_OR_LUNCH,
    title: 'Chickpea flour pancakes with {vegetables:plural}',
    required: ['flour', 'vegetables'],
    slots: {
      flour: { foods: ['chickpea flour'], portions: 1.2 },
      vegetables: {
        foods: ['tomato', 'spinach', 'onion', 'bell pepper'],
        maxCount: 2,
        portions: 0.6,
        cut: 'dice',
      },
    },
    methods: [
      {
        appliances: ['stovetop'],
        maxServings: 8,
        steps: [
          'Whisk the {flour+water+cumin+turmeric} with a good pinch of {salt} until smooth, then stir in the {vegetables+chili+cilantro}.',
          {
            text: 'Heat a little of the {oil} in a large nonstick frying pan over medium heat. Spread one serving of batter thinly and cook for 3 minutes on each side, until browned and dry inside.',
            servingsPerBatch: 1,
          },
          'Serve hot[ with the {yogurtTopping}].',
        ],
      },
    ],
  },
  {
    name: 'vegetable pancakes',
    family: 'pancakes',
    mealTypes: ANY_MEAL,
    title: 'Crispy {vegetables} pancakes',
    required: ['vegetables', 'flour'],
    recommended: ['soySauce'],
    slots: {
      vegetables: {
        foods: ['kimchi', 'green onion', 'zucchini', 'cabbage', 'carrot', 'sweet potato', 'leek'],
        maxCount: 2,
        portions: 1.2,
        cut: 'grate',
      },
      onion: { cut: 'slice' },
      water: { portions: 0.7 },
      oil: { portions: 2 },
    },
    methods: [
      {
        appliances: ['stovetop'],
        maxServings: 8,
        steps: [
          'Whisk the {flour+water} with a good pinch of {salt}, then stir in the {vegetables+onion+garlic}. There should be just enough batter to coat everything.',
          {
            text: 'Heat a thin layer of the {oil} in a large frying pan over medium-high heat. Add heaped spoonfuls, press them flat and fry for 3 minutes on each side, until crisp and cooked through.',
            servingsPerBatch: 1.5,
          },
          'Serve hot, with the {soySauce} for dipping.',
        ],
      },
    ],
  },
  {
    name: 'fritters',
    family: 'pancakes',
    mealTypes: ANY_MEAL,
    title: '{vegetable+anyCheese} fritters',
    required: ['vegetable', 'egg', 'flour'],
    slots: {
      vegetable: {
        foods: [
          'zucchini',
          'corn',
          'canned corn',
          'carrot',
          'sweet potato',
          'cauliflower',
          'broccoli',
          'parsnip',
          'squash',
        ],
        portions: 1.4,
        cut: 'grate',
      },
      egg: { portions: 0.35 },
      flour: { portions: 0.6 },
      oil: { portions: 2 },
    },
    methods: [
      {
        appliances: ['stovetop'],
        maxServings: 8,
        steps: [
          'Press the {vegetable} dry in a clean towel. Mix with the {egg+flour+anyCheese+greenOnion} and season well with {salt+pepper}.',
          {
            text: 'Heat a thin layer of the {oil} in a large frying pan over medium heat. Add heaped spoonfuls, flatten them and fry for 4 minutes on each side, until deep golden and set.',
            servingsPerBatch: 2,
          },
          'Drain on paper towel and serve[ with the {yogurtTopping}].',
        ],
      },
    ],
  },
  {
    name: 'okonomiyaki',
    family: 'pancakes',
    mealTypes: LUNCH_OR_DINNER,
    title: 'Japanese-style cabbage pancakes',
    required: ['cabbage', 'egg', 'flour'],
    recommended: ['mayonnaise', 'soySauce'],
    slots: {
      cabbage: { portions: 1.5 },
      egg: { portions: 0.5 },
      water: { portions: 0.5 },
      soySauce: { portions: 0.5 },
    },
    methods: [
      {
        appliances: ['stovetop'],
        maxServings: 8,
        steps: [
          'Whisk the {flour+water+egg} with a pinch of {salt}, then fold in the {cabbage+greenOnion+ginger}.',
          {
            text: 'Heat the {oil} in a large frying pan over medium heat. Shape one pancake per person in it, about 2 cm thick. Cover and cook for 5 minutes on each side, until browned and set in the middle.',
            servingsPerBatch: 2,
          },
          'Finish with the {soySauce+mayonnaise}.',
        ],
      },
    ],
  },
];
