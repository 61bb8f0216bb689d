import type { Dish } from '../dish';
import { CHICKEN_CUTS, GROUND_MEATS, STEAMING_VEGETABLES } from '../foods/food-lists';
import {
  ANY_MEAL,
  BOIL_POTATOES,
  BREAKFAST,
  BREAKFAST_OR_LUNCH,
  DINNER,
  LUNCH_OR_DINNER,
} from './shared-steps';

const HASH_SLOTS = {
  potato: { foods: ['potato', 'sweet potato', 'squash'], cut: 'dice' },
  vegetables: {
    foods: ['bell pepper', 'mushroom', 'cabbage', 'spinach', 'kale', 'zucchini', 'brussels sprout', 'tomato'],
    portions: 0.7,
    cut: 'dice',
  },
  oil: { portions: 2 },
} as const;
const BAKING_POTATO = {
  foods: ['potato', 'sweet potato'],
  portions: 2.1,
  cut: 'whole',
  usesProcedure: true,
} as const;
const SEASON_POTATOES = 'Toss the {potato} with the {oil+paprika} and season with {salt+pepper}.';

export const POTATO_DISHES: readonly Dish[] = [
  {
    name: 'hash',
    family: 'potato',
    mealTypes: ANY_MEAL,
    title: '{potato+meat+vegetables} hash with eggs',
    required: ['potato', 'egg'],
    slots: {
      ...HASH_SLOTS,
      meat: { foods: ['chorizo', 'bacon', 'smoked sausage', 'ham'], portions: 0.7, cut: 'dice' },
      egg: { portions: 0.75 },
    },
    methods: [
      {
        appliances: ['stovetop'],
        steps: [
          'Heat the {oil} in a large frying pan over medium-high heat. {potato+onion+meat+vegetables:fry}, turning now and then, until browned and tender.',
          'Season with {paprika+salt+pepper}. Make hollows, crack in the {egg}, cover and cook over medium-low heat for 5 minutes, until no runny white is left.',
        ],
      },
    ],
  },
  {
    name: 'hash',
    family: 'potato',
    mealTypes: BREAKFAST,
    title: '{potato+vegetables} breakfast hash',
    required: ['potato', 'vegetables'],
    slots: { ...HASH_SLOTS, beans: { foods: ['black bean', 'chickpea'], portions: 0.5 } },
    methods: [
      {
        appliances: ['stovetop'],
        steps: [
          'Heat the {oil} in a large frying pan over medium-high heat. {potato+onion+vegetables+beans:fry}, turning now and then, until browned and tender.',
          'Season with {warmSpice+salt+pepper}. [Top with the {avocado+cilantro}.]',
        ],
      },
    ],
  },
  {
    name: 'chickpea hash',
    family: 'bowl',
    mealTypes: BREAKFAST,
    title: 'Chickpea and {vegetables} hash',
    required: ['chickpeas', 'vegetables', 'onion', 'warmSpice'],
    slots: {
      vegetables: {
        foods: [
          'bell pepper',
          'zucchini',
          'mushroom',
          'cabbage',
          'carrot',
          'cauliflower',
          'green bean',
          'asparagus',
        ],
        cut: 'dice',
      },
      oil: { portions: 2 },
    },
    methods: [
      {
        appliances: ['stovetop'],
        steps: [
          'Heat the {oil} in a large frying pan over medium-high heat. {onion+vegetables+chickpeas:fry}, until browned and tender.',
          'Stir in the {warmSpice} and season with {salt}. [Finish with the {lemon+cilantro}.]',
        ],
      },
    ],
  },
  {
    name: 'rosti',
    family: 'potato',
    mealTypes: BREAKFAST_OR_LUNCH,
    title: 'Potato rösti with {topping:plural}',
    required: ['potato', 'topping'],
    slots: {
      potato: { cut: 'grate' },
      topping: { foods: ['smoked salmon', 'ham', 'avocado', 'tomato'], cut: 'slice' },
      oil: { portions: 2 },
    },
    methods: [
      {
        appliances: ['stovetop'],
        maxServings: 8,
        steps: [
          'Wring the {potato} dry in a clean towel and season with {salt+pepper}.',
          {
            text: 'Heat the {oil} in a large frying pan over medium heat. Add small handfuls, press them to 1 cm thick and fry for 5 minutes on each side, until crisp outside and tender inside.',
            servingsPerBatch: 2,
          },
          'Top with the {topping+sourCream+softHerb}.',
        ],
      },
    ],
  },
  {
    name: 'baked potato',
    family: 'potato',
    mealTypes: LUNCH_OR_DINNER,
    title: 'Baked {potato} with {filling+cheese:plural}',
    required: ['potato', 'cheese'],
    slots: {
      potato: BAKING_POTATO,
      cheese: { portions: 1.4 },
      filling: {
        foods: ['ham', 'cooked chicken', 'canned corn', 'green onion', 'tomato'],
        portions: 0.7,
        cut: 'dice',
      },
    },
    methods: [
      {
        appliances: [],
        steps: [
          '{potato:cook}',
          'Split the {potato} open and fluff the flesh with {butter+salt+pepper}.',
          'Fill with the {cheese+filling} while piping hot. [Top with the {sourCream}.]',
        ],
      },
    ],
  },
  {
    name: 'baked potato',
    family: 'potato',
    mealTypes: LUNCH_OR_DINNER,
    title: 'Baked {potato} with tuna salad',
    required: ['tuna', 'potato', 'creamyDressing'],
    slots: {
      potato: { ...BAKING_POTATO, foods: ['potato'] },
      crunch: { foods: ['canned corn', 'celery', 'cucumber', 'bell pepper'], portions: 0.5, cut: 'dice' },
    },
    methods: [
      {
        appliances: [],
        steps: [
          '{potato:cook}',
          'Mix the {tuna+creamyDressing+crunch+rawOnion} and season with {salt+pepper}.',
          'Split the {potato} open and pile in the filling.',
        ],
      },
    ],
  },
  {
    name: 'stuffed sweet potato',
    family: 'potato',
    mealTypes: LUNCH_OR_DINNER,
    title: 'Baked {potato} with spiced {beans:plural}',
    required: ['potato', 'beans', 'warmSpice'],
    slots: {
      potato: { ...BAKING_POTATO, foods: ['sweet potato', 'potato'] },
      beans: { foods: ['black bean', 'chickpea', 'kidney bean', 'pinto bean'], portions: 0.8 },
    },
    methods: [
      {
        appliances: ['stovetop'],
        steps: [
          '{potato:cook}',
          'Warm the {oil+garlic+warmSpice} in a frying pan over medium heat. Add a splash of water. {beans+greens:fry}, until hot. Season with {salt}.',
          'Split the {potato} open and pile in the filling. [Top with the {avocado+feta+yogurtTopping+lime}.]',
        ],
      },
      {
        appliances: ['microwave'],
        steps: [
          '{potato:cook}',
          'Mix the {oil+garlic+warmSpice} with a splash of water in a microwave-safe bowl. {beans+greens:microwave}, until hot. Season with {salt}.',
          'Split the {potato} open and pile in the filling. [Top with the {avocado+feta+yogurtTopping+lime}.]',
        ],
      },
    ],
  },
  {
    name: 'patatas bravas',
    family: 'potato',
    mealTypes: LUNCH_OR_DINNER,
    title: 'Crispy paprika potatoes with tomato sauce',
    required: ['potato', 'sauceTomato', 'paprika', 'garlic'],
    slots: { potato: { portions: 2.1 }, oil: { portions: 2 } },
    methods: [
      {
        appliances: ['air fryer', 'stovetop'],
        celsius: 200,
        maxServings: 4,
        steps: [
          SEASON_POTATOES,
          '{potato:air-fry}, shaking twice, until crisp.',
          'Meanwhile, simmer the {sauceTomato+garlic+chiliFlakes} in a saucepan for 12 minutes, until thick.',
          'Spoon the sauce over the potatoes. [Top with the {mayonnaise+parsley}.]',
        ],
      },
      {
        appliances: ['oven', 'stovetop'],
        celsius: 220,
        steps: [
          SEASON_POTATOES,
          'On a sheet pan, {potato:roast}, turning once, until crisp.',
          'Meanwhile, simmer the {sauceTomato+garlic+chiliFlakes} in a saucepan for 12 minutes, until thick.',
          'Spoon the sauce over the potatoes. [Top with the {mayonnaise+parsley}.]',
        ],
      },
    ],
  },
  {
    name: 'sausages and mash',
    family: 'potato',
    mealTypes: DINNER,
    title: '{sausage:plural} and mash with fried onions',
    required: ['sausage', 'potato', 'onion', 'milk'],
    slots: {
      sausage: { foods: ['sausage', 'vegetarian sausage'], cut: 'whole' },
      potato: { portions: 1.9 },
      onion: { portions: 2, cut: 'slice' },
      milk: { portions: 0.4 },
    },
    methods: [
      {
        appliances: ['stovetop'],
        steps: [
          BOIL_POTATOES,
          'Meanwhile, heat the {oil} in a large frying pan over medium heat. Cook the {sausage+onion} for 15 minutes, turning often, until the onion is brown and the {sausage} are {sausage:doneness}.',
          'Drain the {potato}, mash with the {milk+butter+mustard} and season with {salt+pepper}. Serve with the {sausage+onion} on top.',
        ],
      },
    ],
  },
  {
    name: 'colcannon',
    family: 'potato',
    mealTypes: LUNCH_OR_DINNER,
    title: 'Potato and {vegetable} mash with fried eggs',
    required: ['potato', 'vegetable', 'egg'],
    slots: {
      potato: { portions: 1.8 },
      vegetable: { foods: ['kale', 'leek', ...STEAMING_VEGETABLES], cut: 'chunk' },
      fat: { portions: 3 },
    },
    methods: [
      {
        appliances: ['stovetop'],
        steps: [
          'Bring a saucepan of salted water to a boil. {potato+vegetable:simmer}, until soft.',
          {
            text: 'Meanwhile, heat a third of the {fat} in a frying pan over medium heat and fry the {egg} for 3 minutes, until no runny white is left.',
            servingsPerBatch: 3,
          },
          'Drain the vegetables and mash roughly with the remaining {fat}[ and the {greenOnion}]. Season with {salt+pepper} and top with the {egg}.',
        ],
      },
    ],
  },

  {
    name: 'meat and potato skillet',
    family: 'potato',
    mealTypes: LUNCH_OR_DINNER,
    title: '{meat} and {potato} skillet',
    required: ['meat', 'potato'],
    recommended: ['paprika'],
    slots: {
      ...HASH_SLOTS,
      meat: {
        foods: [
          ...CHICKEN_CUTS,
          ...GROUND_MEATS,
          'sausage',
          'smoked sausage',
          'steak',
          'pork tenderloin',
          'pork',
        ],
        cut: 'chunk',
      },
    },
    methods: [
      {
        appliances: ['stovetop'],
        steps: [
          'Heat half the {oil} in a large frying pan over medium-high heat. {meat:fry}, until {meat:doneness}. Tip onto a plate.',
          'Heat the remaining {oil}. {potato+onion+vegetables:fry}, until golden and tender.',
          'Return the meat with the {garlic+thyme+paprika}, toss for 1 minute and season with {salt+pepper}. [Scatter over the {parsley}.]',
        ],
      },
    ],
  },
  {
    name: 'hash',
    family: 'potato',
    mealTypes: ANY_MEAL,
    title: '{potato} and egg bowl[ with {vegetables:plural}]',
    required: ['potato', 'egg'],
    slots: { potato: HASH_SLOTS.potato, vegetables: HASH_SLOTS.vegetables },
    methods: [
      {
        appliances: ['microwave'],
        steps: [
          'Put the {fat} and a splash of water in a microwave-safe bowl. {potato+onion+vegetables:microwave}, until tender.',
          'Beat the {egg} with some {salt+pepper} and stir in[ with the {ham+cheese}]. Microwave for {1.5:scaled-time}, stirring once, until set with no liquid egg left.',
        ],
      },
    ],
  },
  {
    name: 'spiced potatoes',
    family: 'potato',
    mealTypes: BREAKFAST,
    title: 'Cumin-spiced breakfast {potato:plural}',
    required: ['potato', 'onion', 'cumin'],
    recommended: ['turmeric'],
    slots: {
      potato: { foods: ['potato', 'sweet potato'], portions: 1.8, cut: 'dice' },
      oil: { portions: 2 },
    },
    methods: [
      {
        appliances: ['stovetop'],
        steps: [
          'Heat the {oil} in a large frying pan over medium heat. {potato+onion:fry}, until tender.',
          'Stir in the {ginger+chili+cumin+turmeric} for 1 minute. Season with {salt}[, add the {lemon+cilantro}] and serve[ with the {flatbread}].',
        ],
      },
      {
        appliances: ['microwave'],
        steps: [
          'Mix the {oil+ginger+chili+cumin+turmeric} with a splash of water in a microwave-safe bowl. {potato+onion:microwave}, until tender.',
          'Stir, crushing a few pieces. Season with {salt}[, add the {lemon+cilantro}] and serve[ with the {flatbread}].',
        ],
      },
    ],
  },
];
