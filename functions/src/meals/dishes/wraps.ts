import type { Dish } from '../dish';
import { CHICKEN_CUTS, CHILI_BEANS, DELI_MEATS, GROUND_MEATS, WHITE_FISH } from '../foods/food-lists';
import {
  ANY_MEAL,
  BREAKFAST,
  BREAKFAST_OR_LUNCH,
  DINNER,
  LUNCH,
  LUNCH_OR_DINNER,
  SOFTEN_ONION_IN_PAN,
} from './shared-steps';

const WRAP_SALAD = {
  foods: [
    'cucumber',
    'tomato',
    'lettuce',
    'carrot',
    'bell pepper',
    'spinach',
    'cabbage',
    'avocado',
    'salad green',
  ],
  maxCount: 2,
  portions: 0.9,
  cut: 'salad',
} as const;
const TACO_TOPPINGS = {
  foods: ['avocado', 'tomato', 'lettuce', 'cabbage', 'radish'],
  maxCount: 2,
  portions: 0.7,
  cut: 'salad',
} as const;
const TACO_TORTILLAS = { portions: 2 };
const FILL_QUESADILLAS =
  'Scatter the {cheese+fillings} over one half of each {tortilla:singular}, fold and brush with the {oil}.';
const SERVE_QUESADILLAS = 'Cut into wedges and serve[ with the {salsa+sourCream}].';

export const WRAP_DISHES: readonly Dish[] = [
  {
    name: 'breakfast burrito',
    family: 'wrap',
    mealTypes: BREAKFAST,
    title: 'Egg and {vegetables} breakfast burrito',
    required: ['egg', 'tortilla', 'vegetables'],
    slots: {
      vegetables: {
        foods: ['bell pepper', 'spinach', 'mushroom', 'tomato', 'black bean', 'onion'],
        portions: 0.6,
        cut: 'dice',
      },
    },
    methods: [
      {
        appliances: ['stovetop'],
        steps: [
          'Heat the {oil} in a nonstick frying pan over medium heat. {vegetables:fry}.',
          'Beat the {egg} with a pinch of {salt+pepper}, pour into the pan and stir for 2 minutes, until set.',
          'Spoon onto the {tortilla}[, add the {cheese+salsa}] and roll up, tucking in the ends.',
        ],
      },
      {
        appliances: ['microwave'],
        steps: [
          'Put the {oil} in a microwave-safe bowl. {vegetables:microwave}.',
          'Beat in the {egg} with a pinch of {salt+pepper}. Microwave on high for {1.5:scaled-time}, stopping to stir three times, until set.',
          'Spoon onto the {tortilla}[, add the {cheese+salsa}] and roll up, tucking in the ends.',
        ],
      },
    ],
  },
  {
    name: 'egg roll wrap',
    family: 'wrap',
    mealTypes: BREAKFAST_OR_LUNCH,
    title: 'Rolled omelet wrap with {salad}',
    required: ['egg', 'tortilla', 'salad'],
    slots: { salad: WRAP_SALAD },
    methods: [
      {
        appliances: ['stovetop'],
        maxServings: 6,
        steps: [
          'Beat the {egg} with a pinch of {salt+pepper}.',
          {
            text: 'Heat a little of the {oil} in a nonstick frying pan over medium heat. Pour in one serving of egg, press one {tortilla:singular} on top and cook for 2 minutes, until set. Flip onto a board.',
            servingsPerBatch: 1,
          },
          'Top the egg side with the {salad+hotSauce} and roll up tightly.',
        ],
      },
    ],
  },
  {
    name: 'fruit roll-up',
    family: 'wrap',
    mealTypes: BREAKFAST,
    title: '{nutButter} and {fruit} wrap',
    required: ['fruit', 'nutButter', 'tortilla'],
    slots: { fruit: { foods: ['banana', 'apple', 'strawberry'], cut: 'slice' }, nutButter: { portions: 2 } },
    methods: [
      {
        appliances: [],
        steps: [
          'Spread the {tortilla} with the {nutButter} and top with the {fruit+cinnamon+syrup}.',
          'Roll up tightly and cut in half.',
        ],
      },
    ],
  },
  {
    name: 'hummus wrap',
    family: 'wrap',
    mealTypes: LUNCH,
    title: 'Hummus wrap with {salad}',
    required: ['hummus', 'wrap', 'salad'],
    slots: { salad: { ...WRAP_SALAD, maxCount: 3, portions: 1.2 } },
    methods: [
      {
        appliances: [],
        steps: [
          'Spread the {wrap} with the {hummus}.',
          'Pile on the {salad+feta+olives}, season with {salt+pepper} and roll up tightly.',
        ],
      },
    ],
  },
  {
    name: 'chickpea wrap',
    family: 'wrap',
    mealTypes: ANY_MEAL,
    title: 'Smashed chickpea wrap with {salad}',
    required: ['chickpeas', 'wrap', 'salad'],
    recommended: ['lemon'],
    slots: { salad: WRAP_SALAD, oliveOil: { portions: 2 }, garlic: { portions: 0.4 } },
    methods: [
      {
        appliances: [],
        steps: [
          'Mash the {chickpeas} to a rough paste with the {oliveOil+garlic+cumin+lemon}. Season with {salt+pepper}.',
          'Spread over the {wrap}, add the {salad+yogurtTopping} and roll up tightly.',
        ],
      },
    ],
  },
  {
    name: 'deli wrap',
    family: 'wrap',
    mealTypes: LUNCH_OR_DINNER,
    title: '{protein+salad} wrap',
    required: ['protein', 'wrap', 'salad'],
    recommended: ['spread'],
    slots: {
      protein: {
        foods: [...DELI_MEATS, 'canned tuna', 'tuna', 'smoked salmon'],
        portions: 1.2,
        cut: 'whole',
      },
      salad: WRAP_SALAD,
      spread: { foods: ['mayonnaise', 'cream cheese', 'hummus', 'mustard'] },
    },
    methods: [
      {
        appliances: [],
        steps: [
          'Spread the {wrap} with the {spread}.',
          'Layer on the {protein+salad}, season with {pepper} and roll up tightly.',
        ],
      },
    ],
  },
  {
    name: 'shawarma wrap',
    family: 'wrap',
    mealTypes: LUNCH_OR_DINNER,
    title: 'Shawarma-style {protein} wraps',
    required: ['protein', 'wrap', 'warmSpice', 'salad'],
    recommended: ['yogurtTopping'],
    slots: {
      warmSpice: { foods: ['cumin', 'paprika', 'ras el hanout', 'garam masala'] },
      protein: { foods: [...CHICKEN_CUTS, 'steak', 'mushroom', 'cauliflower'], cut: 'slice' },
      salad: WRAP_SALAD,
    },
    methods: [
      {
        appliances: ['stovetop'],
        steps: [
          'Toss the {protein} with the {oil+garlic+warmSpice} and a good pinch of {salt}.',
          {
            text: 'Fry in a large frying pan over medium-high heat for {protein:fry-time}, until {protein:doneness}.',
            servingsPerBatch: 4,
          },
          '[Sprinkle with the {lemon}.] Pile onto the {wrap} with the {salad+yogurtTopping} and roll up.',
        ],
      },
    ],
  },
  {
    name: 'kathi roll',
    family: 'wrap',
    mealTypes: LUNCH_OR_DINNER,
    title: 'Spiced {vegetables} wraps',
    required: ['vegetables', 'wrap', 'onion', 'currySpice'],
    slots: {
      vegetables: {
        foods: ['paneer', 'potato', 'cauliflower', 'bell pepper', 'sweet potato', 'cabbage', 'eggplant'],
        maxCount: 2,
        portions: 1.5,
        cut: 'dice',
      },
      oil: { portions: 1.5 },
    },
    methods: [
      {
        appliances: ['stovetop'],
        steps: [
          'Heat the {oil} in a large frying pan over medium heat. {onion+vegetables:fry}, until tender and browned.',
          'Stir in the {garlic+ginger+chili+currySpice} with a splash of water and cook for 2 minutes. Season with {salt}.',
          'Spoon onto the {wrap}[, add the {lemon+cilantro+yogurtTopping}] and roll up.',
        ],
      },
      {
        appliances: ['microwave'],
        steps: [
          'Mix the {oil+garlic+ginger+chili+currySpice} with a splash of water in a microwave-safe bowl. {onion+vegetables:microwave}, until tender. Stir well and season with {salt}.',
          'Spoon onto the {wrap}[, add the {lemon+cilantro+yogurtTopping}] and roll up.',
        ],
      },
    ],
  },
  {
    name: 'quesadilla',
    family: 'taco',
    mealTypes: LUNCH_OR_DINNER,
    title: '{fillings+cheese} quesadillas',
    required: ['cheese', 'tortilla'],
    slots: {
      cheese: { portions: 2.3 },
      tortilla: { portions: 1.5 },
      fillings: {
        foods: [
          'cooked chicken',
          'black bean',
          'ham',
          'corn',
          'canned corn',
          'spinach',
          'bell pepper',
          'tomato',
          'green onion',
        ],
        maxCount: 2,
        portions: 0.8,
        cut: 'dice',
      },
    },
    methods: [
      {
        appliances: ['stovetop'],
        maxServings: 8,
        steps: [
          FILL_QUESADILLAS,
          {
            text: 'Cook in a large frying pan over medium heat for 2 to 3 minutes on each side, until crisp and melted.',
            servingsPerBatch: 2,
          },
          SERVE_QUESADILLAS,
        ],
      },
      {
        appliances: ['oven'],
        celsius: 220,
        steps: [
          FILL_QUESADILLAS,
          'Bake on a sheet pan for 5 minutes on each side, until crisp and melted.',
          SERVE_QUESADILLAS,
        ],
      },
      {
        appliances: ['air fryer'],
        celsius: 190,
        maxServings: 4,
        steps: [
          FILL_QUESADILLAS,
          {
            text: 'Pin shut with toothpicks and air-fry for 3 minutes on each side, until crisp and melted.',
            servingsPerBatch: 1,
          },
          SERVE_QUESADILLAS,
        ],
      },
      {
        appliances: ['microwave'],
        maxServings: 4,
        steps: [
          'Scatter the {cheese+fillings} over one half of each {tortilla:singular} and fold.',
          {
            text: 'Microwave on high on a paper towel for 2 minutes, until hot and melted.',
            servingsPerBatch: 1,
          },
          SERVE_QUESADILLAS,
        ],
      },
    ],
  },
  {
    name: 'bean tacos',
    family: 'taco',
    mealTypes: LUNCH_OR_DINNER,
    title: '{vegetable+beans} tacos',
    required: ['beans', 'warmTortilla', 'warmSpice'],
    recommended: ['lime'],
    slots: {
      beans: { foods: [...CHILI_BEANS, 'chickpea', 'canned lentil'] },
      vegetable: {
        foods: ['sweet potato', 'cauliflower', 'mushroom', 'bell pepper', 'corn', 'zucchini', 'squash'],
        cut: 'dice',
      },
      toppings: TACO_TOPPINGS,
      warmTortilla: TACO_TORTILLAS,
    },
    methods: [
      {
        appliances: ['stovetop'],
        steps: [
          'Heat the {oil} in a large frying pan over medium heat. [{onion+vegetable:fry}, until tender.]',
          'Stir in the {beans+garlic+warmSpice} with a splash of water. Cook for 4 minutes, crushing lightly, and season with {salt}.',
          'Meanwhile, {warmTortilla:cook}',
          'Fill the {warmTortilla} and finish with the {toppings+salsa+cilantro+lime}.',
        ],
      },
      {
        appliances: ['microwave'],
        steps: [
          'Mix the {oil+garlic+warmSpice} with a splash of water in a microwave-safe bowl. {onion+vegetable+beans:microwave}, until tender and hot. Crush lightly and season with {salt}.',
          '{warmTortilla:cook}',
          'Fill the {warmTortilla} and finish with the {toppings+salsa+cilantro+lime}.',
        ],
      },
    ],
  },
  {
    name: 'meat tacos',
    family: 'taco',
    mealTypes: LUNCH_OR_DINNER,
    title: '{meat} tacos',
    required: ['meat', 'warmTortilla', 'warmSpice'],
    recommended: ['salsa'],
    slots: { meat: { foods: GROUND_MEATS }, toppings: TACO_TOPPINGS, warmTortilla: TACO_TORTILLAS },
    methods: [
      {
        appliances: ['stovetop'],
        steps: [
          SOFTEN_ONION_IN_PAN,
          'Turn up the heat. {meat:fry}, breaking it up, until {meat:doneness}.',
          'Stir in the {garlic+warmSpice+tomatoPaste} with a splash of water, simmer for 3 minutes and season with {salt}.',
          'Meanwhile, {warmTortilla:cook}',
          'Fill the {warmTortilla} and finish with the {toppings+cheese+lime+salsa}.',
        ],
      },
    ],
  },
  {
    name: 'fish tacos',
    family: 'taco',
    mealTypes: LUNCH_OR_DINNER,
    title: '{fish} tacos with {lime} slaw',
    required: ['fish', 'warmTortilla', 'cabbage', 'lime'],
    slots: {
      fish: { foods: [...WHITE_FISH, 'shrimp', 'salmon'], cut: 'chunk' },
      cabbage: { portions: 0.6 },
      lime: { portions: 2 },
      warmTortilla: TACO_TORTILLAS,
    },
    methods: [
      {
        appliances: ['stovetop'],
        steps: [
          'Scrunch the {cabbage} with the {lime} and a pinch of {salt}. [Stir in the {creamyDressing+cilantro}.]',
          'Season the {fish} with {warmSpice+pepper}. Heat the {oil} in a nonstick frying pan over medium-high heat and fry for {fish:fry-time}, turning once, until {fish:doneness}.',
          'Meanwhile, {warmTortilla:cook}',
          'Fill the {warmTortilla} with the slaw and top with the {fish+avocado}.',
        ],
      },
    ],
  },
  {
    name: 'fajitas',
    family: 'taco',
    mealTypes: LUNCH_OR_DINNER,
    title: '{protein} fajitas',
    required: ['protein', 'bellPepper', 'onion', 'warmTortilla', 'warmSpice'],
    slots: {
      protein: {
        foods: [...CHICKEN_CUTS, 'steak', 'beef', 'shrimp', 'mushroom', 'halloumi', 'tofu'],
        cut: 'slice',
      },
      bellPepper: { cut: 'slice' },
      onion: { portions: 1.5, cut: 'slice' },
      oil: { portions: 1.5 },
      warmTortilla: TACO_TORTILLAS,
    },
    methods: [
      {
        appliances: ['stovetop'],
        steps: [
          'Toss the {protein} with the {warmSpice+garlic}, half the {oil} and a good pinch of {salt}.',
          'Heat the remaining {oil} in a large frying pan over high heat. Fry the {bellPepper+onion} for 5 minutes, until charred at the edges, and tip onto a plate.',
          'Lower the heat to medium-high. {protein:fry}, until {protein:doneness}. Toss with the vegetables[ and the {lime}].',
          'Meanwhile, {warmTortilla:cook}',
          'Serve in the {warmTortilla}[ with the {avocado+salsa+sourCream}].',
        ],
      },
    ],
  },
  {
    name: 'burrito',
    family: 'wrap',
    mealTypes: LUNCH_OR_DINNER,
    title: '{beans} and rice burritos',
    required: ['beans', 'rice', 'tortilla', 'warmSpice'],
    recommended: ['salsa'],
    slots: {
      beans: { foods: CHILI_BEANS },
      rice: { portions: 0.5 },
      toppings: TACO_TOPPINGS,
      tortilla: { foods: ['tortilla'] },
    },
    methods: [
      {
        appliances: ['stovetop'],
        steps: [
          '{rice:cook}',
          SOFTEN_ONION_IN_PAN,
          'Add the {beans+garlic+warmSpice} with a splash of water. Simmer for 5 minutes, mashing about half, and season with {salt}.',
          'Pile the {rice} and beans onto the {tortilla} with the {cheese+toppings+salsa}. Fold in the ends and roll up.',
        ],
      },
    ],
  },
  {
    name: 'enchiladas',
    family: 'bake',
    mealTypes: DINNER,
    title: '{filling} enchiladas',
    required: ['filling', 'tortilla', 'sauceTomato', 'cheese', 'warmSpice'],
    slots: {
      filling: { foods: ['cooked chicken', ...CHICKEN_CUTS, 'ground beef', ...CHILI_BEANS], cut: 'slice' },
      tortilla: TACO_TORTILLAS,
      sauceTomato: { portions: 1.5 },
      cheese: { portions: 1.4 },
    },
    methods: [
      {
        appliances: ['stovetop', 'oven'],
        celsius: 200,
        steps: [
          SOFTEN_ONION_IN_PAN,
          '{filling:fry}, until {filling:doneness}. Tip into a bowl.',
          'Simmer the {sauceTomato+garlic+warmSpice} in the same pan for 8 minutes and season with {salt}. Stir a third of this sauce into the filling.',
          'Roll the filling up in the {tortilla} and pack into a baking dish. Cover with the remaining sauce and the {cheese}.',
          'Bake for 15 minutes, until bubbling. [Serve with the {sourCream+cilantro}.]',
        ],
      },
    ],
  },
  {
    name: 'lettuce cups',
    family: 'wrap',
    mealTypes: LUNCH_OR_DINNER,
    title: '{protein} lettuce cups',
    required: ['protein', 'lettuce', 'soySauce', 'garlic'],
    slots: {
      protein: {
        foods: ['ground pork', 'ground chicken', 'ground turkey', 'ground beef', 'tofu'],
        cut: 'grate',
      },
      lettuce: { foods: ['lettuce'], cut: 'whole', portions: 1.3 },
      vegetable: { foods: ['mushroom', 'carrot', 'bell pepper'], portions: 0.6, cut: 'dice' },
    },
    methods: [
      {
        appliances: ['stovetop'],
        steps: [
          'Heat the {oil} in a wok or frying pan over high heat. {protein+vegetable:stir-fry}, until {protein:doneness}.',
          'Add the {garlic+ginger+chili+soySauce} and toss for 2 minutes.',
          'Spoon into the {lettuce} leaves[ and finish with the {lime+greenOnion+peanuts}].',
        ],
      },
    ],
  },
];
