import type { Dish } from '../dish';
import { CHICKEN_CUTS, CHILI_BEANS, GROUND_MEATS } from '../foods/food-lists';
import { BOIL_POTATOES, DINNER, LUNCH_OR_DINNER, SOFTEN_ONION_IN_PAN } from './shared-steps';

export const BAKE_DISHES: readonly Dish[] = [
  {
    name: 'cottage pie',
    family: 'pie',
    mealTypes: DINNER,
    title: '{filling} cottage pie',
    required: ['filling', 'potato', 'onion', 'vegetables'],
    recommended: ['tomatoPaste'],
    slots: {
      filling: { foods: [...GROUND_MEATS, 'canned lentil', 'vegan mince'] },
      potato: { foods: ['potato', 'sweet potato'], portions: 1.7 },
      vegetables: {
        foods: ['carrot', 'pea', 'mixed vegetable', 'mushroom', 'celery', 'green bean', 'corn'],
        maxCount: 2,
        portions: 0.8,
        cut: 'dice',
      },
      stockOrWater: { portions: 0.8 },
      milk: { portions: 0.3 },
      fat: { portions: 2.5 },
    },
    methods: [
      {
        appliances: ['stovetop', 'oven'],
        celsius: 200,
        steps: [
          BOIL_POTATOES,
          'Meanwhile, heat half the {fat} in a large frying pan over medium-high heat. {filling+onion+vegetables:fry}, until {filling:doneness}. Add the {stockOrWater+garlic+thyme+tomatoPaste} and simmer for 8 minutes.',
          'Drain the {potato} and mash with the remaining {fat}[ and the {milk}]. Season both the mash and the filling with {salt+pepper}.',
          'Spread the filling in a baking dish and cover with the mash[ and the {cheese}]. Bake for 20 minutes, until browned and bubbling.',
        ],
      },
    ],
  },
  {
    name: 'pot pie',
    family: 'pie',
    mealTypes: DINNER,
    title: '{main+vegetables} pot pie',
    required: ['main', 'pastry', 'vegetables', 'milk', 'flour'],
    slots: {
      main: { foods: [...CHICKEN_CUTS, 'cooked chicken', 'mushroom'], cut: 'chunk' },
      pastry: { foods: ['puff pastry', 'pie crust'] },
      vegetables: {
        foods: ['leek', 'mushroom', 'pea', 'carrot', 'mixed vegetable', 'broccoli', 'spinach'],
        maxCount: 2,
        cut: 'dice',
      },
      flour: { portions: 0.2 },
      milk: { portions: 1.3 },
      fat: { portions: 1.6 },
    },
    methods: [
      {
        appliances: ['stovetop', 'oven'],
        minServings: 2,
        celsius: 200,
        steps: [
          'Heat the {fat} in a large pot over medium heat. {main+onion+vegetables:fry}.',
          'Stir in the {flour+thyme}, then slowly add the {milk}. Simmer for 4 minutes, until thick, and season with {mustard+salt+pepper}.',
          'Tip into a baking dish. Roll out the {pastry} to fit, lay it on top and cut a slit in the middle.',
          'Bake for 25 to 30 minutes, until the pastry is deep golden and the filling is {main:doneness}.',
        ],
      },
    ],
  },
  {
    name: 'quiche',
    family: 'pie',
    mealTypes: LUNCH_OR_DINNER,
    title: '{fillings} quiche',
    required: ['fillings', 'pastry', 'egg', 'cream', 'cheese'],
    slots: {
      fillings: {
        foods: ['bacon', 'leek', 'spinach', 'mushroom', 'broccoli', 'asparagus', 'ham', 'onion'],
        maxCount: 2,
        cut: 'dice',
      },
      pastry: { foods: ['pie crust'] },
      egg: { portions: 0.4 },
      cream: { portions: 2 },
    },
    methods: [
      {
        appliances: ['oven', 'stovetop'],
        minServings: 4,
        maxServings: 6,
        celsius: 190,
        steps: [
          'Roll the {pastry} to 3 mm thick and line a tart pan that it fits. Prick the base, line with parchment and baking weights, and bake for 15 minutes. Remove the weights and paper.',
          'Meanwhile, heat the {oil} in a frying pan over medium heat. {fillings:fry}, until no liquid is left.',
          'Beat the {egg+cream} with some {salt+pepper}. Spread the filling and the {cheese} in the crust and pour the egg over.',
          'Bake for 30 minutes, until set in the middle. Cool for 10 minutes before slicing.',
        ],
      },
    ],
  },
  {
    name: 'puff pastry tart',
    family: 'pie',
    mealTypes: LUNCH_OR_DINNER,
    title: '{vegetable} and {cheese} tart',
    required: ['vegetable', 'pastry', 'cheese'],
    slots: {
      vegetable: { foods: ['tomato', 'asparagus', 'zucchini', 'mushroom', 'bell pepper'], cut: 'slice' },
      pastry: { foods: ['puff pastry'] },
      cheese: {
        foods: ['goat cheese', 'feta', 'brie', 'mozzarella', 'cheddar', 'cheese'],
        portions: 1.3,
        cut: 'grate',
      },
    },
    methods: [
      {
        appliances: ['oven'],
        celsius: 200,
        steps: [
          'Roll the {pastry} to 3 mm thick on a lined sheet pan. Score a 2 cm border and prick the middle.',
          'Top with the {cheese+vegetable+thyme}, drizzle with the {oliveOil} and season with {salt+pepper}.',
          'Bake for 20 to 25 minutes, until puffed and brown underneath.',
        ],
      },
    ],
  },
  {
    name: 'gratin',
    family: 'bake',
    mealTypes: DINNER,
    title: 'Cheesy {vegetables+ham} gratin',
    required: ['vegetables', 'cheese', 'milk', 'flour'],
    slots: {
      vegetables: {
        foods: ['cauliflower', 'broccoli', 'leek', 'potato', 'brussels sprout', 'fennel', 'squash'],
        maxCount: 2,
        portions: 2.2,
        cut: 'chunk',
      },
      cheese: { portions: 1.5 },
      milk: { portions: 1.4 },
      flour: { portions: 0.2 },
      fat: { portions: 1.6 },
    },
    methods: [
      {
        appliances: ['stovetop', 'oven'],
        celsius: 200,
        steps: [
          'Bring a saucepan of salted water to a boil. {vegetables:simmer}, until just tender. Drain well and tip into a baking dish[ with the {ham}].',
          'Meanwhile, heat the {fat} in another saucepan and stir in the {flour} for 1 minute. Whisk in the {milk} and simmer for 5 minutes, until thick. Stir in half the {cheese} and season with {mustard+salt+pepper}.',
          'Pour the sauce over, top with the remaining {cheese} and bake for 18 minutes, until golden.',
        ],
      },
    ],
  },
  {
    name: 'parmigiana',
    family: 'bake',
    mealTypes: DINNER,
    title: '{vegetable}, tomato and {cheese} bake',
    required: ['vegetable', 'sauceTomato', 'cheese', 'garlic'],
    recommended: ['parmesan'],
    slots: {
      vegetable: { foods: ['eggplant', 'zucchini'], portions: 2.2, cut: 'whole' },
      sauceTomato: { foods: ['tomato puree', 'canned tomato', 'pasta sauce'], portions: 1.5 },
      cheese: { foods: ['mozzarella', 'cheese', 'cheddar', 'vegan cheese'], portions: 2 },
      oliveOil: { portions: 2.5 },
    },
    methods: [
      {
        appliances: ['oven'],
        celsius: 220,
        steps: [
          'Brush the {vegetable} with the {oliveOil} and roast on a sheet pan for 20 minutes, until soft and golden.',
          'Season the {sauceTomato} with {garlic+oregano+salt+pepper}. Layer with the {vegetable+basil+cheese+parmesan} in a baking dish, ending with cheese.',
          'Bake for 20 minutes, until bubbling. Let stand for 5 minutes.',
        ],
      },
    ],
  },
  {
    name: 'stuffed peppers',
    family: 'bake',
    mealTypes: DINNER,
    title: 'Peppers stuffed with {filling:plural} and {grain}',
    required: ['bellPepper', 'filling', 'grain', 'sauceTomato'],
    slots: {
      bellPepper: { portions: 2, cut: 'whole' },
      filling: {
        foods: [...GROUND_MEATS, ...CHILI_BEANS, 'chickpea', 'mushroom', 'eggplant'],
        portions: 0.65,
        cut: 'dice',
      },
      grain: { portions: 0.45 },
      sauceTomato: { portions: 0.8 },
    },
    methods: [
      {
        appliances: ['stovetop', 'oven'],
        celsius: 200,
        steps: [
          '{grain:cook}',
          SOFTEN_ONION_IN_PAN,
          '{filling:fry}, until {filling:doneness}. Add the {garlic+warmSpice+sauceTomato} and simmer for 4 minutes.',
          'Stir in the {grain}, season with {salt+pepper} and pack into the {bellPepper:singular} halves in a baking dish. [Top with the {anyCheese}.]',
          'Cover with foil and bake for 20 minutes, then uncover and bake for 10 minutes more, until tender.',
        ],
      },
    ],
  },
  {
    name: 'meatloaf',
    family: 'bake',
    mealTypes: DINNER,
    title: 'Mini meatloaves with roasted {vegetables:plural}',
    required: ['meat', 'vegetables', 'crumbs', 'egg', 'onion'],
    recommended: ['ketchup'],
    slots: {
      meat: { foods: GROUND_MEATS },
      vegetables: {
        foods: ['potato', 'sweet potato', 'carrot', 'squash', 'parsnip'],
        maxCount: 2,
        portions: 1.5,
        cut: 'chunk',
      },
      crumbs: { foods: ['breadcrumb', 'oat'], portions: 0.4 },
      egg: { portions: 0.125 },
      onion: { portions: 0.6 },
    },
    methods: [
      {
        appliances: ['oven'],
        celsius: 200,
        steps: [
          {
            text: 'Mix the {meat+crumbs+onion+garlic+thyme} with some {salt+pepper} and just enough beaten {egg:singular} to bind. Shape into one small loaf per person on a lined sheet pan. [Brush with the {ketchup}.]',
            unstatedMinutes: 3,
          },
          'Toss the {vegetables} with the {oil} and spread around the meat.',
          'Bake for 35 minutes, until the vegetables are tender and the meat is {meat:doneness}.',
        ],
      },
    ],
  },
];
