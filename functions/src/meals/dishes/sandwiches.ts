import type { Dish } from '../dish';
import { DELI_MEATS, GROUND_MEATS } from '../foods/food-lists';
import { BREAKFAST, BREAKFAST_OR_LUNCH, LUNCH, LUNCH_OR_DINNER } from './shared-steps';

const SANDWICH_SALAD = {
  foods: ['tomato', 'lettuce', 'cucumber', 'arugula', 'salad green'],
  maxCount: 2,
  portions: 0.7,
  cut: 'slice',
} as const;
const BUILD_GRILLED_CHEESE =
  'Sandwich the {cheese+filling} between the slices of {bread} and coat the outsides with the {fat}.';
const BUILD_TUNA_MELT =
  'Mix the {tuna+mayonnaise+rawOnion} with some {pepper}. Sandwich between the slices of {bread} with the {cheese}, and coat the outsides with the {fat}.';
const SHAPE_BURGERS =
  'Shape the {meat} into one patty per person, about 2 cm thick. Brush with the {oil} and season with {salt+pepper}.';
const BUILD_BURGERS = '[Lay the {cheese} on top to melt.] Serve in the {bun}[ with the {salad+sauce}].';
const BURGER_SLOTS = {
  bun: { foods: ['burger bun', 'bread roll', 'pita'] },
  salad: SANDWICH_SALAD,
  sauce: { foods: ['ketchup', 'mayonnaise', 'mustard'] },
} as const;

export const SANDWICH_DISHES: readonly Dish[] = [
  {
    name: 'grilled cheese',
    family: 'sandwich',
    mealTypes: LUNCH,
    title: 'Grilled cheese[ with {filling}]',
    required: ['cheese', 'bread'],
    slots: {
      cheese: { portions: 2 },
      filling: { foods: ['ham', 'tomato', 'kimchi', 'apple', 'spinach'], portions: 0.5, cut: 'slice' },
    },
    methods: [
      {
        appliances: ['stovetop'],
        steps: [
          BUILD_GRILLED_CHEESE,
          {
            text: 'Cook in a frying pan over medium-low heat for 3 to 4 minutes on each side, pressing down, until golden and melted.',
            servingsPerBatch: 2,
          },
          'Cut in half and serve hot.',
        ],
      },
      {
        appliances: ['air fryer'],
        celsius: 180,
        maxServings: 4,
        steps: [
          BUILD_GRILLED_CHEESE,
          { text: 'Air-fry for 3 to 4 minutes on each side, until golden and melted.', servingsPerBatch: 2 },
          'Cut in half and serve hot.',
        ],
      },
      {
        appliances: ['oven'],
        celsius: 220,
        steps: [
          BUILD_GRILLED_CHEESE,
          'Bake on a sheet pan for 5 minutes on each side, until golden and melted.',
          'Cut in half and serve hot.',
        ],
      },
    ],
  },
  {
    name: 'tuna melt',
    family: 'sandwich',
    mealTypes: LUNCH_OR_DINNER,
    title: 'Tuna melt',
    required: ['tuna', 'bread', 'cheese', 'mayonnaise'],
    methods: [
      {
        appliances: ['stovetop'],
        steps: [
          BUILD_TUNA_MELT,
          {
            text: 'Cook in a frying pan over medium-low heat for 4 minutes on each side, until golden and melted.',
            servingsPerBatch: 2,
          },
        ],
      },
      {
        appliances: ['oven'],
        celsius: 220,
        steps: [BUILD_TUNA_MELT, 'Bake on a sheet pan for 5 minutes on each side, until golden and melted.'],
      },
    ],
  },
  {
    name: 'blt',
    family: 'sandwich',
    mealTypes: BREAKFAST_OR_LUNCH,
    title: 'Bacon, lettuce and tomato sandwich',
    required: ['bacon', 'bread', 'lettuce', 'tomato'],
    recommended: ['mayonnaise'],
    slots: {
      bacon: { foods: ['bacon'], portions: 1.5, cut: 'whole', usesProcedure: true },
      tomato: { portions: 0.5, cut: 'slice' },
      lettuce: { foods: ['lettuce'], portions: 0.4 },
    },
    methods: [
      {
        appliances: [],
        steps: [
          '{bacon:cook}',
          'Spread the {bread} with the {mayonnaise}. Layer the {lettuce+tomato+bacon} between the slices with a little {pepper}, and cut in half.',
        ],
      },
    ],
  },
  {
    name: 'deli sandwich',
    family: 'sandwich',
    mealTypes: LUNCH,
    title: '{meat+cheese+salad} sandwich',
    required: ['meat', 'bread', 'salad'],
    recommended: ['spread'],
    slots: {
      meat: { foods: DELI_MEATS, portions: 1.3, cut: 'whole' },
      cheese: { cut: 'slice' },
      salad: SANDWICH_SALAD,
      spread: { foods: ['mustard', 'mayonnaise', 'butter', 'pesto'] },
    },
    methods: [
      {
        appliances: [],
        steps: [
          'Spread the {bread} with the {spread}.',
          'Layer the {meat+cheese+salad} between the slices with a little {pepper}, and cut in half.',
        ],
      },
    ],
  },
  {
    name: 'cheese sandwich',
    family: 'sandwich',
    mealTypes: LUNCH,
    title: '{cheese+salad} sandwich',
    required: ['cheese', 'bread', 'salad'],
    recommended: ['spread'],
    slots: {
      cheese: { portions: 1.7, cut: 'slice' },
      salad: SANDWICH_SALAD,
      spread: { foods: ['butter', 'pesto', 'chutney', 'mayonnaise', 'mustard'] },
    },
    methods: [
      {
        appliances: [],
        steps: [
          'Spread the {bread} with the {spread}.',
          'Layer the {cheese+salad} between the slices with a little {salt+pepper}, and cut in half.',
        ],
      },
    ],
  },
  {
    name: 'egg salad sandwich',
    family: 'sandwich',
    mealTypes: LUNCH,
    title: 'Egg salad sandwich',
    required: ['boiledEgg', 'bread', 'creamyDressing'],
    slots: { salad: { ...SANDWICH_SALAD, maxCount: 1, portions: 0.4 } },
    methods: [
      {
        appliances: [],
        steps: [
          '{boiledEgg:cook}',
          'Peel and chop the {boiledEgg}. Mix with the {creamyDressing+mustard+softHerb} and season with {salt+pepper}.',
          'Sandwich between the slices of {bread}[ with the {salad}].',
        ],
      },
    ],
  },
  {
    name: 'salad sandwich',
    family: 'sandwich',
    mealTypes: LUNCH,
    title: '{protein} salad sandwich',
    required: ['protein', 'bread', 'creamyDressing'],
    slots: {
      protein: { foods: ['canned tuna', 'tuna', 'cooked chicken', 'canned salmon'] },
      crunch: { foods: ['celery', 'cucumber', 'canned corn', 'bell pepper'], portions: 0.4, cut: 'dice' },
      lettuce: { portions: 0.3 },
    },
    methods: [
      {
        appliances: [],
        steps: [
          'Mix the {protein+crunch+rawOnion} with the {creamyDressing+mustard} and season with {salt+pepper}.',
          'Sandwich between the slices of {bread}[ with the {lettuce}].',
        ],
      },
    ],
  },
  {
    name: 'smashed bean sandwich',
    family: 'sandwich',
    mealTypes: LUNCH,
    title: 'Smashed {beans} sandwich',
    required: ['beans', 'bread', 'binder', 'salad'],
    slots: {
      beans: { foods: ['chickpea', 'white bean'] },
      binder: { foods: ['mayonnaise', 'avocado', 'tahini', 'hummus', 'vegan mayonnaise'], cut: 'dice' },
      salad: SANDWICH_SALAD,
    },
    methods: [
      {
        appliances: [],
        steps: [
          'Roughly mash the {beans} with the {binder+lemon+mustard}. [Stir in the {rawOnion}.] Season with {salt+pepper}.',
          'Sandwich between the slices of {bread} with the {salad}.',
        ],
      },
    ],
  },
  {
    name: 'egg sandwich',
    family: 'sandwich',
    mealTypes: BREAKFAST,
    title: 'Egg sandwich with {fillings}',
    required: ['egg', 'bread', 'fillings'],
    slots: {
      egg: { portions: 0.5 },
      bread: { foods: ['english muffin', 'bagel', 'bread', 'bread roll', 'gluten-free bread'] },
      fillings: {
        foods: ['ham', 'cheddar', 'cheese', 'tomato', 'avocado', 'spinach'],
        maxCount: 2,
        cut: 'slice',
      },
    },
    methods: [
      {
        appliances: ['stovetop'],
        title: 'Fried egg sandwich with {fillings}',
        steps: [
          {
            text: 'Heat the {fat} in a frying pan over medium heat. Fry the {egg} for 2 minutes, then flip and cook for 1 minute more, until set.',
            servingsPerBatch: 6,
          },
          'Season with {salt+pepper} and sandwich in the {bread} with the {fillings+hotSauce}.',
        ],
      },
      {
        appliances: ['microwave'],
        maxServings: 4,
        steps: [
          {
            text: 'For each sandwich, grease a small microwave-safe bowl with the {fat} and beat one {egg:singular} in it. Cover and microwave on high for 1 minute, until set.',
            servingsPerBatch: 1,
          },
          'Season with {salt+pepper} and sandwich in the {bread} with the {fillings+hotSauce}.',
        ],
      },
    ],
  },
  {
    name: 'korean street toast',
    family: 'sandwich',
    mealTypes: BREAKFAST_OR_LUNCH,
    title: 'Korean-style cabbage and egg toast',
    required: ['cabbage', 'egg', 'toast'],
    recommended: ['ketchup'],
    slots: { cabbage: { portions: 0.5 }, carrot: { portions: 0.25, cut: 'grate' }, egg: { portions: 0.75 } },
    methods: [
      {
        appliances: ['stovetop'],
        steps: [
          '{toast:cook}',
          'Beat the {egg} with a pinch of {salt+pepper} and stir in the {cabbage+carrot+greenOnion}.',
          {
            text: 'Heat the {fat} in a frying pan over medium heat. Shape one bread-size patty per person in it and cook for 3 minutes on each side, until golden and set.',
            servingsPerBatch: 2,
          },
          'Sandwich between the slices of toast with the {cheese+ketchup}.',
        ],
      },
    ],
  },
  {
    name: 'vegetable sandwich',
    family: 'sandwich',
    mealTypes: LUNCH,
    title: 'Charred {vegetables} sandwich',
    required: ['vegetables', 'toast'],
    recommended: ['spread'],
    slots: {
      vegetables: {
        foods: ['eggplant', 'zucchini', 'bell pepper', 'mushroom'],
        maxCount: 2,
        portions: 1.4,
        cut: 'slice',
      },
      spread: { foods: ['hummus', 'pesto', 'goat cheese', 'cream cheese', 'mayonnaise'] },
      tomato: { portions: 0.5, cut: 'slice' },
      oliveOil: { portions: 2 },
    },
    methods: [
      {
        appliances: ['stovetop'],
        steps: [
          'Heat the {oliveOil} in a large frying pan over medium-high heat. {vegetables:fry}, until soft and charred in places. [Stir in the {garlic+oregano} for 1 minute.] Season with {salt+pepper}.',
          'Meanwhile, {toast:cook}',
          'Spread the toast with the {spread} and sandwich the {vegetables+tomato+basil} between the slices.',
        ],
      },
    ],
  },
  {
    name: 'sausage buns',
    family: 'sandwich',
    mealTypes: LUNCH_OR_DINNER,
    title: '{sausage:plural} in buns with fried onions',
    required: ['sausage', 'bun', 'onion'],
    slots: {
      sausage: { foods: ['sausage', 'hot dog'], cut: 'whole' },
      bun: { foods: ['hot dog bun', 'bread roll', 'baguette'], portions: 2 },
      onion: { portions: 2, cut: 'slice' },
    },
    methods: [
      {
        appliances: ['stovetop'],
        steps: [
          'Heat the {oil} in a large frying pan over medium heat and cook the {onion} with a pinch of {salt} for 8 minutes, until golden. Push to one side.',
          'Add the {sausage} and cook for {sausage:sear-time} on each side, until {sausage:doneness}.',
          'Serve in the {bun} with the {onion+mustard+ketchup}.',
        ],
      },
    ],
  },
  {
    name: 'burger',
    family: 'burger',
    mealTypes: LUNCH_OR_DINNER,
    title: '{meat} burgers[ with {cheese}]',
    required: ['meat', 'bun'],
    slots: { ...BURGER_SLOTS, meat: { foods: GROUND_MEATS, portions: 1.1 }, cheese: { cut: 'slice' } },
    methods: [
      {
        appliances: ['grill'],
        celsius: 220,
        steps: [
          SHAPE_BURGERS,
          'Grill for {meat:sear-time} on each side, until {meat:doneness}.',
          BUILD_BURGERS,
        ],
      },
      {
        appliances: ['stovetop'],
        steps: [
          SHAPE_BURGERS,
          {
            text: 'Cook in a frying pan over medium-high heat for {meat:sear-time} on each side, until {meat:doneness}.',
            servingsPerBatch: 4,
          },
          BUILD_BURGERS,
        ],
      },
      {
        appliances: ['air fryer'],
        celsius: 190,
        maxServings: 4,
        steps: [SHAPE_BURGERS, 'Air-fry for 7 minutes on each side, until {meat:doneness}.', BUILD_BURGERS],
      },
    ],
  },
  {
    name: 'bean burger',
    family: 'burger',
    mealTypes: LUNCH_OR_DINNER,
    title: '{beans} burgers',
    required: ['beans', 'binder', 'bun', 'warmSpice'],
    slots: {
      ...BURGER_SLOTS,
      beans: { foods: ['black bean', 'kidney bean', 'chickpea', 'pinto bean'] },
      binder: { foods: ['breadcrumb', 'oat'], portions: 0.5 },
      oil: { portions: 2 },
    },
    methods: [
      {
        appliances: ['stovetop'],
        steps: [
          {
            text: 'Mash the {beans} with the {binder+garlic+warmSpice} and season with {salt}. Add water by the spoonful until the mixture holds together, then press into one firm patty per person.',
            unstatedMinutes: 4,
          },
          {
            text: 'Heat the {oil} in a frying pan over medium heat and fry for 4 minutes on each side, until crisp and hot through.',
            servingsPerBatch: 4,
          },
          'Serve in the {bun}[ with the {salad+sauce}].',
        ],
      },
    ],
  },

  {
    name: 'garden sandwich',
    family: 'sandwich',
    mealTypes: LUNCH,
    title: '{salad} sandwich',
    required: ['salad', 'bread', 'spread'],
    slots: {
      salad: {
        foods: ['tomato', 'cucumber', 'avocado', 'radish'],
        minCount: 2,
        maxCount: 3,
        portions: 1.3,
        cut: 'slice',
      },
      spread: { foods: ['cream cheese', 'hummus', 'pesto', 'mayonnaise', 'butter'], portions: 1.3 },
    },
    methods: [
      {
        appliances: [],
        steps: [
          'Spread the {bread} to the edges with the {spread}.',
          'Layer on the {salad}, season with {salt+pepper}, close and cut into triangles.',
        ],
      },
    ],
  },
];
