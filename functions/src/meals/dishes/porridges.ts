import type { Dish } from '../dish';
import { BOWL_FRUITS, COOKING_FRUITS, PORRIDGE_FRUITS } from '../foods/food-lists';
import { ANY_MEAL, BREAKFAST, BREAKFAST_OR_LUNCH } from './shared-steps';

export const PORRIDGE_DISHES: readonly Dish[] = [
  {
    name: 'oatmeal',
    family: 'porridge',
    mealTypes: BREAKFAST,
    title: '{fruit+nutButter+cinnamon} oatmeal',
    required: ['oats', 'fruit'],
    recommended: ['sweetener'],
    slots: { fruit: { foods: PORRIDGE_FRUITS, maxCount: 2, cut: 'dice' }, milkOrWater: { portions: 2.5 } },
    methods: [
      {
        appliances: ['stovetop'],
        steps: [
          'Put the {oats+milkOrWater+cinnamon} in a saucepan with a pinch of {salt}. Bring to a simmer and cook over medium-low heat for 4 minutes, stirring, until creamy.',
          'Stir in the {nutButter+sweetener}, spoon into bowls and top with the {fruit+nuts}.',
        ],
      },
      {
        appliances: ['microwave'],
        steps: [
          'Put the {oats+milkOrWater+cinnamon} in a deep microwave-safe bowl with a pinch of {salt}. Microwave on high for {3:scaled-time}, stirring halfway, until creamy.',
          'Stir in the {nutButter+sweetener} and top with the {fruit+nuts}.',
        ],
      },
    ],
  },
  {
    name: 'oatmeal',
    family: 'porridge',
    mealTypes: BREAKFAST,
    title: 'Oatmeal with {topping+nuts:plural}',
    required: ['oats', 'topping'],
    slots: {
      topping: {
        foods: ['peanut butter', 'almond butter', 'jam', 'honey', 'maple syrup', 'brown sugar'],
        maxCount: 2,
        portions: 1.5,
      },
      milkOrWater: { portions: 2.5 },
    },
    methods: [
      {
        appliances: ['stovetop'],
        steps: [
          'Put the {oats+milkOrWater+cinnamon} in a saucepan with a pinch of {salt}. Bring to a simmer and cook over medium-low heat for 4 minutes, stirring, until creamy.',
          'Serve topped with the {topping+nuts}.',
        ],
      },
      {
        appliances: ['microwave'],
        steps: [
          'Put the {oats+milkOrWater+cinnamon} in a deep microwave-safe bowl with a pinch of {salt}. Microwave on high for {3:scaled-time}, stirring halfway, until creamy.',
          'Serve topped with the {topping+nuts}.',
        ],
      },
    ],
  },
  {
    name: 'savory oatmeal',
    family: 'porridge',
    mealTypes: BREAKFAST,
    title: 'Savory oatmeal with {vegetables:plural} and egg',
    required: ['oats', 'vegetables', 'egg'],
    slots: {
      vegetables: {
        foods: ['spinach', 'mushroom', 'tomato', 'kale', 'green onion', 'bell pepper', 'zucchini'],
        portions: 0.6,
        cut: 'dice',
      },
      egg: { portions: 0.5 },
      stockOrWater: { portions: 2.5 },
    },
    methods: [
      {
        appliances: ['stovetop'],
        steps: [
          'Put the {oats+stockOrWater} in a saucepan with a pinch of {salt}. Bring to a simmer and cook for 5 minutes, stirring now and then, until creamy.',
          'Meanwhile, heat the {oil} in a frying pan over medium heat. {vegetables:fry}, then stir into the oats[ with the {cheese}].',
          {
            text: 'Fry the {egg} in the same pan for 3 minutes, until no runny white is left.',
            servingsPerBatch: 6,
          },
          'Serve the oatmeal topped with the {egg} and plenty of {pepper}.',
        ],
      },
      {
        appliances: ['microwave'],
        steps: [
          'Put the {oil} in a deep microwave-safe bowl. {vegetables:microwave}.',
          'Stir in the {oats+stockOrWater} and microwave uncovered for {3:scaled-time}, until creamy.',
          'Beat in the {egg} and microwave for {1:scaled-time} more, until thick with no liquid egg left. Season with {salt+pepper}[ and top with the {cheese}].',
        ],
      },
    ],
  },
  {
    name: 'masala oats',
    family: 'porridge',
    mealTypes: BREAKFAST_OR_LUNCH,
    title: 'Masala oats with {vegetables:plural}',
    required: ['oats', 'vegetables', 'onion', 'currySpice'],
    slots: {
      vegetables: {
        foods: [
          'tomato',
          'pea',
          'carrot',
          'bell pepper',
          'green bean',
          'mixed vegetable',
          'spinach',
          'cauliflower',
        ],
        maxCount: 2,
        cut: 'dice',
      },
      water: { portions: 2.5 },
      currySpice: { portions: 0.8 },
    },
    methods: [
      {
        appliances: ['stovetop'],
        steps: [
          'Heat the {oil} in a saucepan over medium heat. {onion+vegetables:fry}, until nearly tender.',
          'Stir in the {oats+ginger+chili+currySpice+turmeric}, then the {water}. Bring to a simmer and cook for 4 minutes, until thick.',
          'Season with {salt}[, add the {lemon+cilantro}] and serve hot.',
        ],
      },
      {
        appliances: ['microwave'],
        steps: [
          'Mix the {oil+ginger+chili+currySpice+turmeric} in a deep microwave-safe bowl. {onion+vegetables:microwave}, until nearly tender.',
          'Stir in the {oats+water} and microwave uncovered for {3:scaled-time}, stirring halfway, until thick.',
          'Season with {salt}[, add the {lemon+cilantro}] and serve hot.',
        ],
      },
    ],
  },
  {
    name: 'overnight oats',
    family: 'porridge',
    mealTypes: BREAKFAST,
    title: '{fruit} overnight oats',
    required: ['oats', 'milk', 'fruit'],
    slots: {
      fruit: { foods: PORRIDGE_FRUITS, maxCount: 2, cut: 'dice' },
      milk: { portions: 1.3 },
      yogurt: { portions: 0.3 },
    },
    methods: [
      {
        appliances: [],
        steps: [
          'Stir the {oats+milk+yogurt+seeds+sweetener} together and fold in the {fruit}.',
          'Cover and refrigerate for at least 6 hours.',
          'Stir and serve cold[, topped with the {nuts}].',
        ],
      },
    ],
  },
  {
    name: 'bircher muesli',
    family: 'bowl',
    mealTypes: BREAKFAST,
    title: '{fruit+berries} Bircher muesli',
    required: ['fruit', 'oats', 'liquid'],
    slots: {
      fruit: { foods: ['apple', 'pear'], cut: 'grate' },
      berries: { portions: 0.5 },
      liquid: {
        foods: ['milk', 'oat milk', 'soy milk', 'almond milk', 'apple juice', 'orange juice', 'yogurt'],
      },
    },
    methods: [
      {
        appliances: [],
        steps: [
          'Stir the {oats+liquid+cinnamon+sweetener} together with the {fruit}.',
          'Let stand for 10 minutes, until the oats soften[, then top with the {berries+nuts}].',
        ],
      },
    ],
  },
  {
    name: 'baked oatmeal',
    family: 'bake',
    mealTypes: BREAKFAST,
    title: '{fruit} baked oatmeal',
    required: ['oats', 'fruit', 'milk', 'egg', 'sweetener'],
    slots: {
      fruit: { foods: ['banana', ...COOKING_FRUITS], maxCount: 2, cut: 'dice' },
      egg: { portions: 0.25 },
      milk: { portions: 1.2 },
      bakingPowder: { portions: 0.5 },
    },
    methods: [
      {
        appliances: ['oven'],
        celsius: 180,
        steps: [
          'Whisk the {egg+milk+sweetener+vanilla} with a pinch of {salt}, then stir in the {oats+bakingPowder+cinnamon+fruit}.',
          'Grease a baking dish with the {fat} and pour in the mixture, about 3 cm deep. [Scatter over the {nuts}.]',
          'Bake for 30 to 35 minutes, until golden and set in the middle.',
        ],
      },
    ],
  },
  {
    name: 'chia pudding',
    family: 'dessert',
    mealTypes: BREAKFAST,
    title: 'Chia pudding with {fruit:plural}',
    required: ['chia', 'milk', 'fruit'],
    recommended: ['sweetener'],
    slots: {
      chia: { foods: ['chia seed'], portions: 3 },
      milk: { portions: 1.8 },
      fruit: { foods: BOWL_FRUITS, maxCount: 2, cut: 'dice' },
    },
    methods: [
      {
        appliances: [],
        steps: [
          'Whisk the {chia+milk+vanilla+sweetener} together. Wait 5 minutes and whisk again to break up any lumps.',
          'Cover and refrigerate for 2 hours, until thick. Keep the {fruit} chilled too.',
          'Top with the {fruit+nuts}.',
        ],
      },
    ],
  },
  {
    name: 'sweet grain porridge',
    family: 'porridge',
    mealTypes: BREAKFAST,
    title: 'Creamy {grain} porridge with {fruit:plural}',
    required: ['grain', 'milk', 'fruit'],
    recommended: ['sweetener'],
    slots: {
      grain: {
        foods: ['cooked rice', 'quinoa', 'rice', 'millet', 'semolina', 'cornmeal'],
        portions: 0.6,
        usesProcedure: false,
      },
      milk: { portions: 2.75 },
      fruit: { foods: PORRIDGE_FRUITS, cut: 'dice' },
    },
    methods: [
      {
        appliances: ['stovetop'],
        steps: [
          'Stir the {grain+milk+cinnamon} together in a saucepan with a pinch of {salt} and bring to a simmer.',
          'Cook over low heat for {grain:simmer-time}, stirring often, until soft and creamy. Loosen with a splash of water if it gets too thick.',
          'Stir in the {vanilla+sweetener} and top with the {fruit+nuts}.',
        ],
      },
    ],
  },
  {
    name: 'congee',
    family: 'porridge',
    mealTypes: ANY_MEAL,
    title: '{topping} and ginger congee',
    required: ['topping', 'whiteRice', 'ginger'],
    recommended: ['soySauce', 'greenOnion'],
    slots: {
      topping: {
        foods: [
          'chicken thigh',
          'chicken breast',
          'chicken',
          'cooked chicken',
          'mushroom',
          'white fish',
          'squash',
          'sweet potato',
        ],
        portions: 0.7,
        cut: 'chunk',
      },
      whiteRice: { portions: 0.7 },
      stockOrWater: { portions: 4.5 },
    },
    methods: [
      {
        appliances: ['stovetop'],
        steps: [
          'Put the {whiteRice} in a large pot with the {stockOrWater+ginger}. Bring to a boil, then simmer half covered for 45 minutes, stirring now and then, until the grains break down.',
          '{topping:simmer}, until {topping:doneness}.',
          'Season with {salt} and serve with the {sesameOil+soySauce+greenOnion}.',
        ],
      },
      {
        appliances: ['pressure cooker'],
        maxServings: 6,
        steps: [
          'Put the {whiteRice} in the pressure cooker with the {stockOrWater+ginger+topping}, filling it no more than halfway.',
          'Cook at high pressure for 20 minutes, then let the pressure drop by itself for 20 minutes. Check that everything is {topping:doneness}.',
          'Stir well, season with {salt} and serve with the {sesameOil+soySauce+greenOnion}.',
        ],
      },
    ],
  },
  {
    name: 'yogurt bowl',
    family: 'bowl',
    mealTypes: BREAKFAST,
    title: '{base} bowl with {fruit+crunch:plural}',
    required: ['base', 'fruit'],
    slots: {
      base: { foods: ['yogurt', 'cottage cheese', 'soy yogurt', 'coconut yogurt', 'dairy-free yogurt'] },
      fruit: { foods: BOWL_FRUITS, maxCount: 2, cut: 'dice' },
      crunch: {
        foods: [
          'granola',
          'muesli',
          'walnut',
          'almond',
          'pecan',
          'pumpkin seed',
          'sunflower seed',
          'chia seed',
        ],
      },
    },
    methods: [
      {
        appliances: [],
        steps: [
          'Spoon out the {base} and pile the {fruit} on top.',
          '[Scatter over the {crunch}.] [Drizzle with the {syrup}.]',
        ],
      },
    ],
  },
  {
    name: 'cereal bowl',
    family: 'bowl',
    mealTypes: BREAKFAST,
    title: '{cereal} with {fruit+nuts:plural}',
    required: ['cereal', 'milk', 'fruit'],
    slots: {
      cereal: { foods: ['granola', 'muesli', 'cereal'], portions: 2 },
      milk: { portions: 1.5 },
      fruit: { foods: PORRIDGE_FRUITS, maxCount: 2, cut: 'dice' },
    },
    methods: [
      {
        appliances: [],
        steps: ['Layer the {cereal} with the {fruit+nuts}.', 'Pour over the {milk} just before eating.'],
      },
    ],
  },
  {
    name: 'fruit salad',
    family: 'salad',
    mealTypes: BREAKFAST,
    title: '{fruit} fruit salad',
    required: ['fruit'],
    slots: {
      fruit: {
        foods: ['watermelon', 'melon', 'orange', 'grapefruit', ...BOWL_FRUITS],
        minCount: 2,
        maxCount: 4,
        portions: 2.2,
        cut: 'chunk',
      },
      lime: { portions: 0.5 },
    },
    methods: [
      {
        appliances: [],
        steps: [
          'Gently toss the {fruit} in a large bowl[ with the {lime+syrup}].',
          'Spoon out with the juices[, scatter over the {mint+nuts}] and serve[ with the {yogurt}].',
        ],
      },
    ],
  },
  {
    name: 'skillet crumble',
    family: 'dessert',
    mealTypes: BREAKFAST,
    title: 'Warm {fruit:plural} with toasted oats',
    required: ['fruit', 'oats'],
    recommended: ['sweetener', 'cinnamon'],
    slots: {
      fruit: { foods: COOKING_FRUITS, maxCount: 2, portions: 1.7, cut: 'dice' },
      oats: { portions: 0.7 },
      water: { portions: 0.3 },
      yogurt: { portions: 0.5 },
    },
    methods: [
      {
        appliances: ['stovetop'],
        steps: [
          'Put the {fruit+water+cinnamon} in a saucepan. Cover and cook over medium heat for {fruit:simmer-time}, until soft and juicy.',
          'Meanwhile, heat the {fat} in a frying pan over medium heat. Stir the {oats+nuts} in it with a pinch of {salt} for 4 minutes, until golden, then stir in the {sweetener}.',
          'Scatter the oats over the warm fruit[ and serve with the {yogurt}].',
        ],
      },
    ],
  },

  {
    name: 'savory oatmeal',
    family: 'porridge',
    mealTypes: BREAKFAST,
    title: 'Savory oatmeal with {vegetables+anyCheese:plural}',
    required: ['oats', 'vegetables', 'garlic'],
    slots: {
      vegetables: {
        foods: ['mushroom', 'spinach', 'tomato', 'kale', 'zucchini', 'bell pepper', 'pea', 'leek'],
        maxCount: 2,
        cut: 'dice',
      },
      stockOrWater: { portions: 2.3 },
      oliveOil: { portions: 1.5 },
    },
    methods: [
      {
        appliances: ['stovetop'],
        steps: [
          'Heat the {oliveOil} in a frying pan over medium-high heat. {vegetables:fry}, until tender. Stir in the {garlic} for 1 minute.',
          'Meanwhile, bring the {oats+stockOrWater} to a simmer in a saucepan and cook for 4 minutes, stirring, until creamy.',
          'Season both well with {salt+pepper}, and top the oatmeal with the {vegetables+anyCheese}.',
        ],
      },
      {
        appliances: ['microwave'],
        steps: [
          'Put the {oliveOil+garlic} in a deep microwave-safe bowl. {vegetables:microwave}.',
          'Stir in the {oats+stockOrWater} and microwave uncovered for {3:scaled-time}, stirring halfway, until creamy.',
          '[Stir in the {anyCheese}.] Season well with {salt+pepper} and serve hot.',
        ],
      },
    ],
  },
  {
    name: 'baked fruit',
    family: 'dessert',
    mealTypes: BREAKFAST,
    title: 'Warm {fruit:plural} with {topping}',
    required: ['fruit', 'topping'],
    recommended: ['cinnamon'],
    slots: {
      fruit: { foods: ['apple', 'pear', 'peach', 'plum'], portions: 2, cut: 'slice' },
      topping: {
        foods: [
          'yogurt',
          'cottage cheese',
          'ricotta',
          'soy yogurt',
          'granola',
          'peanut butter',
          'almond butter',
        ],
      },
    },
    methods: [
      {
        appliances: ['microwave'],
        steps: [
          'Toss the {fruit+cinnamon} with a splash of water in a microwave-safe bowl. Cover and microwave on high for {3:scaled-time}, until soft.',
          'Top with the {topping+nuts+syrup}.',
        ],
      },
      {
        appliances: ['stovetop'],
        steps: [
          'Toss the {fruit+cinnamon} with a splash of water in a saucepan. Cover and cook over medium heat for {fruit:simmer-time}, until soft.',
          'Serve topped with the {topping+nuts+syrup}.',
        ],
      },
    ],
  },
];
