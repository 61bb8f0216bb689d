import type { Dish } from '../dish';
import { BREAKFAST_MEATS, EGG_VEGETABLES } from '../foods/food-lists';
import {
  ANY_MEAL,
  BREAKFAST,
  BREAKFAST_OR_LUNCH,
  LUNCH_OR_DINNER,
  SOFTEN_ONION_IN_MICROWAVE,
  SOFTEN_ONION_IN_PAN,
} from './shared-steps';

const BEAT_EGGS = 'Beat the {egg} with a pinch of {salt+pepper}.';

export const EGG_DISHES: readonly Dish[] = [
  {
    name: 'omelet',
    family: 'eggs',
    mealTypes: BREAKFAST_OR_LUNCH,
    title: '{vegetables+cheese} omelet',
    required: ['egg', 'vegetables'],
    slots: { vegetables: { foods: EGG_VEGETABLES, maxCount: 2, portions: 0.6, cut: 'dice' } },
    methods: [
      {
        appliances: ['stovetop'],
        maxServings: 6,
        steps: [
          BEAT_EGGS,
          'Heat half the {fat} in a nonstick frying pan over medium heat. {vegetables:fry}, until tender. Tip onto a plate.',
          {
            text: 'Add a little of the remaining {fat} to the pan and pour in one serving of egg. Cook for 2 minutes, drawing the edges to the middle, until set.',
            servingsPerBatch: 1,
          },
          'Spoon the {vegetables+cheese} over one half, fold and serve[ with the {softHerb} on top].',
        ],
      },
      {
        appliances: ['microwave'],
        title: 'Microwave {vegetables+cheese} omelet',
        maxServings: 4,
        steps: [
          'Grease a shallow microwave-safe dish with the {fat}. {vegetables:microwave}, until tender. Pour off any liquid.',
          BEAT_EGGS,
          'Pour the egg into the dish and microwave on high for {1:scaled-time}. Stir[, scatter over the {cheese}] and microwave for {1:scaled-time} more, until set with no liquid egg left.',
          'Let stand for 1 minute and serve[ with the {softHerb} on top].',
        ],
      },
    ],
  },
  {
    name: 'omelet',
    family: 'eggs',
    mealTypes: BREAKFAST_OR_LUNCH,
    title: '{ham+cheese} omelet',
    required: ['egg', 'cheese'],
    methods: [
      {
        appliances: ['stovetop'],
        maxServings: 6,
        steps: [
          BEAT_EGGS,
          {
            text: 'Heat a little of the {fat} in a nonstick frying pan over medium heat and pour in one serving of egg. Cook for 2 minutes, drawing the edges to the middle, until set.',
            servingsPerBatch: 1,
          },
          'Scatter the {ham+cheese} over one half, fold and serve[ with the {softHerb} on top].',
        ],
      },
    ],
  },
  {
    name: 'vegetable scramble',
    family: 'eggs',
    mealTypes: BREAKFAST,
    title: 'Scrambled eggs with {vegetables:plural}',
    required: ['egg', 'vegetables'],
    slots: {
      vegetables: {
        foods: [
          'spinach',
          'tomato',
          'zucchini',
          'asparagus',
          'bell pepper',
          'mushroom',
          'kale',
          'leek',
          'cabbage',
          'bitter melon',
          'broccoli',
          'corn',
          'onion',
        ],
        maxCount: 2,
        portions: 0.7,
        cut: 'dice',
      },
    },
    methods: [
      {
        appliances: ['stovetop'],
        steps: [
          'Heat the {fat} in a nonstick frying pan over medium heat. {vegetables:fry}, until tender.',
          'Meanwhile, beat the {egg} with a pinch of {salt+pepper}.',
          'Lower the heat, pour in the egg and stir gently for 3 minutes, until softly set. [Fold in the {anyCheese}.] Serve at once.',
        ],
      },
      {
        appliances: ['microwave'],
        steps: [
          'Put the {fat} in a microwave-safe bowl. {vegetables:microwave}, until tender. Pour off any liquid.',
          'Beat in the {egg} with a pinch of {salt+pepper}. Microwave on high for {1.5:scaled-time}, stopping to stir three times, until set with no liquid egg left. [Fold in the {anyCheese}.]',
        ],
      },
    ],
  },
  {
    name: 'scrambled eggs on toast',
    family: 'toast',
    mealTypes: BREAKFAST,
    title: 'Scrambled eggs on toast[ with {topping:plural}]',
    required: ['egg', 'toast'],
    slots: { topping: { foods: ['smoked salmon', 'ham', 'avocado'], cut: 'slice' }, milk: { portions: 0.2 } },
    methods: [
      {
        appliances: ['stovetop'],
        steps: [
          '{toast:cook}',
          'Beat the {egg}[ and {milk}] with a pinch of {salt+pepper}.',
          'Heat the {fat} in a nonstick frying pan over medium-low heat. Pour in the egg and stir gently for 3 to 4 minutes, until softly set.',
          'Pile onto the toast[ and finish with the {topping+softHerb}].',
        ],
      },
      {
        appliances: ['microwave'],
        steps: [
          '{toast:cook}',
          'In a microwave-safe bowl, beat the {egg}[ and {milk}] with a pinch of {salt+pepper}, then add the {fat}.',
          'Microwave on high for {1.5:scaled-time}, stopping to stir three times, until set with no liquid egg left.',
          'Pile onto the toast[ and finish with the {topping+softHerb}].',
        ],
      },
    ],
  },
  {
    name: 'frittata',
    family: 'eggs',
    mealTypes: ANY_MEAL,
    title: '{vegetables+anyCheese} frittata',
    required: ['egg', 'vegetables'],
    slots: {
      vegetables: {
        foods: [
          'zucchini',
          'broccoli',
          'asparagus',
          'bell pepper',
          'potato',
          'sweet potato',
          'leek',
          'mushroom',
          'spinach',
          'kale',
          'swiss chard',
          'cauliflower',
          'pea',
        ],
        maxCount: 2,
        cut: 'dice',
      },
    },
    methods: [
      {
        appliances: ['stovetop', 'oven'],
        celsius: 200,
        steps: [
          'Heat the {oil} in an ovenproof frying pan over medium heat. {onion+vegetables:fry}, until tender.',
          'Meanwhile, beat the {egg} with a pinch of {salt+pepper}.',
          'Pour the egg into the pan[, scatter over the {anyCheese}] and bake for 10 to 12 minutes, until set in the middle.',
          'Cut into wedges and serve[ with the {softHerb} on top].',
        ],
      },
      {
        appliances: ['stovetop'],
        maxServings: 8,
        steps: [
          'Heat the {oil} in a nonstick frying pan over medium heat. {onion+vegetables:fry}, until tender.',
          'Meanwhile, beat the {egg} with a pinch of {salt+pepper}.',
          'Pour the egg into the pan[ and scatter over the {anyCheese}]. Cover and cook over low heat for 10 to 12 minutes, until set on top.',
          'Cut into wedges and serve[ with the {softHerb} on top].',
        ],
      },
    ],
  },
  {
    name: 'spanish tortilla',
    family: 'eggs',
    mealTypes: ANY_MEAL,
    title: 'Spanish potato omelet',
    required: ['potato', 'egg', 'onion'],
    slots: { potato: { cut: 'slice', portions: 1.1 }, onion: { cut: 'slice' }, oliveOil: { portions: 3 } },
    methods: [
      {
        appliances: ['stovetop'],
        maxServings: 8,
        steps: [
          'Heat the {oliveOil} in a nonstick frying pan over medium-low heat. Add the {potato+onion}, cover and cook for 18 minutes, turning now and then, until soft but not brown.',
          'Beat the {egg} with a good pinch of {salt} in a large bowl. Lift the vegetables out of the oil and fold them in.',
          'Pour the mixture back into the pan and cook over low heat for 7 minutes, until nearly set.',
          'Turn it out onto a plate, slide it back in and cook for 4 minutes more, until firm. Serve in wedges.',
        ],
      },
    ],
  },
  {
    name: 'shakshuka',
    family: 'eggs',
    mealTypes: ANY_MEAL,
    title: 'Shakshuka[ with {vegetables+feta:plural}]',
    required: ['egg', 'sauceTomato', 'onion'],
    recommended: ['cumin', 'paprika'],
    slots: {
      vegetables: { foods: ['bell pepper', 'zucchini', 'eggplant', 'spinach'], portions: 0.6, cut: 'dice' },
      sauceTomato: { portions: 2 },
    },
    methods: [
      {
        appliances: ['stovetop'],
        steps: [
          'Heat the {oil} in a deep frying pan over medium heat. {onion+vegetables:fry}, until soft.',
          'Stir in the {garlic+cumin+paprika}, then the {sauceTomato}. Season with {salt+pepper} and simmer for 8 minutes, until thick.',
          'Make hollows in the sauce and crack in the {egg}. Cover and cook for 6 minutes, until no runny white is left.',
          '[Scatter over the {feta+parsley}.] Serve from the pan[ with the {bread}].',
        ],
      },
      {
        appliances: ['microwave'],
        title: 'Microwave shakshuka[ with {vegetables+feta:plural}]',
        maxServings: 4,
        steps: [
          SOFTEN_ONION_IN_MICROWAVE,
          'Stir in the {sauceTomato+vegetables+garlic+cumin+paprika} and season with {salt+pepper}. Cover loosely and microwave for {5:scaled-time}, stirring once, until soft and thick.',
          'Make hollows in the sauce, crack in the {egg} and pierce each yolk so that it cannot burst. Cover and microwave for {2:scaled-time}, until no runny white is left.',
          'Let stand for 1 minute[, scatter over the {feta+parsley}] and serve[ with the {bread}].',
        ],
      },
    ],
  },
  {
    name: 'egg bhurji',
    family: 'eggs',
    mealTypes: BREAKFAST_OR_LUNCH,
    title: 'Masala scrambled eggs',
    required: ['egg', 'onion', 'tomato', 'currySpice'],
    slots: { tomato: { portions: 0.5 }, currySpice: { portions: 0.7 } },
    methods: [
      {
        appliances: ['stovetop'],
        steps: [
          SOFTEN_ONION_IN_PAN,
          'Meanwhile, beat the {egg} with a pinch of {salt}.',
          'Add the {tomato+ginger+chili+currySpice+turmeric} to the pan and cook for 2 minutes.',
          'Pour in the egg and stir for 2 to 3 minutes, until set in small curds. [Scatter over the {cilantro}.] Serve hot[ with the {flatbread}].',
        ],
      },
    ],
  },
  {
    name: 'tomato and egg stir-fry',
    family: 'stir-fry',
    mealTypes: LUNCH_OR_DINNER,
    title: '{vegetable} and egg stir-fry with {rice}',
    required: ['vegetable', 'egg', 'rice'],
    slots: {
      vegetable: { foods: ['tomato', 'bitter melon', 'zucchini'], portions: 1.5, cut: 'slice' },
      oil: { portions: 2 },
    },
    methods: [
      {
        appliances: ['stovetop'],
        steps: [
          '{rice:cook}',
          'Beat the {egg} with a pinch of {salt}. Heat half the {oil} in a wok or frying pan over medium-high heat, scramble the egg for 1 minute, until barely set, and tip onto a plate.',
          'Heat the remaining {oil}[ with the {garlic}]. {vegetable:stir-fry}, until softened.',
          'Return the egg to the pan[ with the {soySauce}] and toss for 1 minute, until set.',
          'Serve over the {rice}[, topped with the {greenOnion}].',
        ],
      },
    ],
  },
  {
    name: 'cooked breakfast',
    family: 'eggs',
    mealTypes: BREAKFAST,
    title: '{meat} and eggs[ with {vegetables:plural}]',
    required: ['meat', 'egg'],
    slots: {
      meat: { foods: BREAKFAST_MEATS, cut: 'whole' },
      vegetables: { foods: ['mushroom', 'tomato'], maxCount: 2, cut: 'slice' },
      toast: { portions: 0.5 },
    },
    methods: [
      {
        appliances: ['stovetop'],
        steps: [
          'Heat half the {oil} in a large frying pan over medium heat. Fry the {meat} for {meat:sear-time} on each side, until {meat:doneness}, and keep warm.',
          '[{vegetables:fry}. Move to the plates.]',
          '[{toast:cook}]',
          {
            text: 'Add the remaining {oil} to the pan, crack in the {egg} and fry for 3 minutes, until no runny white is left.',
            servingsPerBatch: 3,
          },
          'Season with {pepper} and serve everything together[ with the toasted {toast}].',
        ],
      },
    ],
  },
  {
    name: 'steamed eggs',
    family: 'eggs',
    mealTypes: ANY_MEAL,
    title: 'Silky steamed eggs with {rice}',
    required: ['egg', 'rice', 'soySauce'],
    recommended: ['greenOnion'],
    slots: { water: { portions: 1.5 }, soySauce: { portions: 0.5 } },
    methods: [
      {
        appliances: ['stovetop'],
        maxServings: 4,
        steps: [
          '{rice:cook}',
          'Beat the {egg} with the {water} and a pinch of {salt}. Strain into a shallow heatproof dish and cover with foil.',
          'Stand the dish on a rack in a wide pan with a little water. Bring to a simmer, cover and steam over low heat for 12 to 15 minutes, until set like custard.',
          'Spoon over the {soySauce+sesameOil}, add the {greenOnion} and serve with the {rice}.',
        ],
      },
      {
        appliances: ['microwave'],
        maxServings: 4,
        steps: [
          '{rice:cook}',
          'Beat the {egg} with the {water} and a pinch of {salt}, and strain into a shallow microwave-safe dish.',
          'Cover and microwave at half power for {4:scaled-time}, until set like custard. Let stand for 1 minute.',
          'Spoon over the {soySauce+sesameOil}, add the {greenOnion} and serve with the {rice}.',
        ],
      },
    ],
  },
  {
    name: 'eggs in greens',
    family: 'eggs',
    mealTypes: BREAKFAST_OR_LUNCH,
    title: 'Skillet eggs with garlicky {greens}',
    required: ['greens', 'egg', 'garlic'],
    slots: {
      greens: { foods: ['spinach', 'kale', 'swiss chard', 'cabbage', 'collard green'], portions: 1.2 },
    },
    methods: [
      {
        appliances: ['stovetop'],
        steps: [
          'Warm the {oil+garlic} in a large frying pan over medium heat. {greens:fry}, until wilted. Season with {salt+pepper}.',
          'Make hollows and crack in the {egg}. Cover and cook for 4 minutes, until no runny white is left. [Finish with the {feta+chiliFlakes}.]',
        ],
      },
    ],
  },
  {
    name: 'egg muffins',
    family: 'bake',
    mealTypes: BREAKFAST,
    title: '{ham+vegetables} egg muffins',
    required: ['egg', 'vegetables'],
    slots: {
      vegetables: {
        foods: ['bell pepper', 'spinach', 'green onion', 'tomato', 'mushroom', 'corn'],
        maxCount: 2,
        portions: 0.5,
        cut: 'dice',
      },
    },
    methods: [
      {
        appliances: ['oven'],
        celsius: 180,
        steps: [
          'Grease two or three cups of a muffin tin per person with the {oil}, and divide the {ham+vegetables+cheese} among them.',
          'Beat the {egg} with a pinch of {salt+pepper} and fill each cup three-quarters full.',
          'Bake for 18 to 20 minutes, until puffed and set in the middle. Loosen with a knife and lift out.',
        ],
      },
      {
        appliances: ['air fryer'],
        celsius: 160,
        maxServings: 3,
        steps: [
          'Grease two or three silicone muffin cups per person with the {oil}, and divide the {ham+vegetables+cheese} among them.',
          'Beat the {egg} with a pinch of {salt+pepper} and fill each cup three-quarters full.',
          'Air-fry for 12 to 14 minutes, until puffed and set in the middle.',
        ],
      },
    ],
  },
  {
    name: 'boiled egg plate',
    family: 'salad',
    mealTypes: BREAKFAST,
    title: 'Boiled eggs with {vegetables} salad',
    required: ['vegetables', 'boiledEgg'],
    slots: {
      vegetables: {
        foods: ['tomato', 'cherry tomato', 'cucumber', 'avocado'],
        maxCount: 2,
        portions: 1.2,
        cut: 'salad',
      },
      crunch: { foods: ['bell pepper', 'radish', 'carrot'], portions: 0.5, cut: 'salad' },
    },
    methods: [
      {
        appliances: [],
        steps: [
          '{boiledEgg:cook}',
          'Dress the {vegetables+crunch} with the {oliveOil+lemon} and a pinch of {salt+pepper}.',
          'Peel and halve the {boiledEgg} and set beside the salad. [Serve with the {feta+olives+bread}.]',
        ],
      },
    ],
  },
  {
    name: 'huevos rancheros',
    family: 'taco',
    mealTypes: BREAKFAST_OR_LUNCH,
    title: 'Huevos rancheros[ with {beans:plural}]',
    required: ['egg', 'tortilla', 'sauceTomato', 'onion', 'heat'],
    slots: {
      beans: { foods: ['black bean', 'pinto bean'], portions: 0.5 },
      heat: { foods: ['chili pepper', 'chili powder', 'red pepper flake', 'hot sauce'] },
      oil: { portions: 2 },
    },
    methods: [
      {
        appliances: ['stovetop'],
        steps: [
          'Heat half the {oil} in a saucepan over medium heat and cook the {onion} for 4 minutes. Add the {sauceTomato+beans+garlic+heat+cumin}, season with {salt} and simmer for 8 minutes, until thick.',
          {
            text: 'Meanwhile, warm the {tortilla} in a dry frying pan for 20 seconds on each side.',
            unstatedMinutes: 3,
          },
          {
            text: 'Heat the remaining {oil} in the frying pan and fry the {egg} for 3 minutes, until no runny white is left.',
            servingsPerBatch: 3,
          },
          'Lay the eggs on the {tortilla} and spoon over the sauce. [Top with the {avocado+feta+cilantro}.]',
        ],
      },
    ],
  },
  {
    name: 'tofu scramble',
    family: 'eggs',
    mealTypes: BREAKFAST_OR_LUNCH,
    title: 'Tofu scramble with {vegetables:plural}',
    required: ['tofu', 'vegetables'],
    recommended: ['turmeric'],
    slots: {
      tofu: { foods: ['tofu'], cut: 'grate' },
      vegetables: { foods: EGG_VEGETABLES, maxCount: 2, portions: 0.8, cut: 'dice' },
    },
    methods: [
      {
        appliances: ['stovetop'],
        steps: [
          'Heat the {oil} in a nonstick frying pan over medium-high heat. {vegetables:fry}, until tender.',
          'Add the {tofu+garlic+cumin+turmeric} and stir for 4 minutes, until hot and dry. Season well with {salt+pepper}.',
        ],
      },
      {
        appliances: ['microwave'],
        steps: [
          'Put the {oil+garlic} in a microwave-safe bowl. {vegetables:microwave}, until tender.',
          'Stir in the {tofu+cumin+turmeric} and microwave uncovered for {2:scaled-time}, until hot. Drain and season well with {salt+pepper}.',
        ],
      },
    ],
  },

  {
    name: 'fried eggs on toast',
    family: 'toast',
    mealTypes: BREAKFAST,
    title: 'Fried eggs on toast[ with {topping:plural}]',
    required: ['egg', 'toast'],
    slots: { topping: { foods: ['avocado', 'tomato', 'ham'], portions: 0.8, cut: 'slice' } },
    methods: [
      {
        appliances: ['stovetop'],
        steps: [
          {
            text: 'Heat the {fat} in a frying pan over medium heat. Crack in the {egg} and fry for 3 minutes, spooning the fat over, until no runny white is left.',
            servingsPerBatch: 3,
          },
          'Meanwhile, {toast:cook}',
          '[Lay the {topping} on the toast.] Slide the eggs onto the toast and season with {salt+pepper}.',
        ],
      },
    ],
  },
  {
    name: 'crustless quiche',
    family: 'eggs',
    mealTypes: LUNCH_OR_DINNER,
    title: 'Crustless {vegetables+cheese} quiche',
    required: ['egg', 'vegetables', 'cheese', 'milk'],
    slots: { vegetables: { foods: EGG_VEGETABLES, maxCount: 2, cut: 'dice' }, milk: { portions: 0.4 } },
    methods: [
      {
        appliances: ['microwave'],
        maxServings: 4,
        steps: [
          'Grease a shallow microwave-safe dish with the {fat}. {vegetables:microwave}, until tender. Pour off any liquid.',
          'Beat the {egg+milk} with a pinch of {salt+pepper}, and stir into the dish with the {cheese+ham}.',
          'Microwave at half power for {5:scaled-time}, stirring the edges into the middle halfway, until set. Let stand for 2 minutes and serve[ with the {bread}].',
        ],
      },
    ],
  },
];
