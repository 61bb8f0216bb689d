import type { Dish } from '../dish';
import { TOPPING_FRUITS } from '../foods/food-lists';
import { ANY_MEAL, BREAKFAST, BREAKFAST_OR_LUNCH, LUNCH, LUNCH_OR_DINNER } from './shared-steps';

const TOP_PIZZA =
  'Season the {sauce} with the {oliveOil+oregano} and a pinch of {salt}. Spread thinly over the {base} and top with the {cheese+toppings}.';
const PIZZA_SLOTS = {
  sauce: {
    foods: ['pizza sauce', 'pasta sauce', 'tomato sauce', 'tomato puree', 'canned tomato'],
    portions: 0.6,
  },
  cheese: {
    foods: ['mozzarella', 'cheddar', 'cheese', 'provolone', 'vegan cheese'],
    portions: 2,
    cut: 'grate',
  },
  toppings: {
    foods: ['pepperoni', 'salami', 'ham', 'mushroom', 'bell pepper', 'olive', 'corn'],
    maxCount: 2,
    portions: 0.7,
    cut: 'slice',
  },
} as const;

export const TOAST_DISHES: readonly Dish[] = [
  {
    name: 'avocado toast',
    family: 'toast',
    mealTypes: BREAKFAST_OR_LUNCH,
    title: 'Avocado toast[ with {topping:plural}]',
    required: ['avocado', 'toast'],
    slots: {
      topping: { foods: ['tomato', 'feta', 'smoked salmon', 'radish'], portions: 0.6, cut: 'slice' },
      lemon: { portions: 0.5 },
    },
    methods: [
      {
        appliances: [],
        steps: [
          '{toast:cook}',
          'Roughly mash the {avocado}[ and {lemon}] with a pinch of {salt+pepper}.',
          'Spread thickly on the toast[ and top with the {topping+chiliFlakes}].',
        ],
      },
    ],
  },
  {
    name: 'tomato toast',
    family: 'toast',
    mealTypes: BREAKFAST,
    title: 'Spanish tomato toast[ with {topping}]',
    required: ['tomato', 'toast'],
    slots: {
      topping: { foods: ['prosciutto', 'ham', 'mozzarella'], cut: 'whole' },
      garlic: { portions: 0.4 },
      oliveOil: { portions: 2 },
    },
    methods: [
      {
        appliances: [],
        steps: [
          '{toast:cook}',
          'Crush the {tomato} to a rough pulp with a fork. Stir in the {garlic+oliveOil} and season with {salt}.',
          'Spoon over the toast[, add the {topping}] and eat at once.',
        ],
      },
    ],
  },
  {
    name: 'beans on toast',
    family: 'toast',
    mealTypes: ANY_MEAL,
    title: 'Tomato-braised {beans:plural} on toast',
    required: ['beans', 'sauceTomato', 'toast'],
    slots: { beans: { foods: ['white bean', 'chickpea', 'pinto bean', 'bean'] } },
    methods: [
      {
        appliances: ['stovetop'],
        steps: [
          'Warm the {oliveOil+garlic+paprika} in a saucepan over medium heat. Add the {sauceTomato+beans} and simmer for 10 minutes, until thick. Season with {salt+pepper}.',
          'Meanwhile, {toast:cook}',
          'Spoon the {beans} over the toast[ and top with the {anyCheese}].',
        ],
      },
      {
        appliances: ['microwave'],
        steps: [
          'Mix the {beans+sauceTomato+oliveOil+garlic+paprika} in a microwave-safe bowl. Cover loosely and microwave on high for {4:scaled-time}, stirring once, until thick. Season with {salt+pepper}.',
          'Meanwhile, {toast:cook}',
          'Spoon the {beans} over the toast[ and top with the {anyCheese}].',
        ],
      },
    ],
  },
  {
    name: 'beans on toast',
    family: 'toast',
    mealTypes: BREAKFAST_OR_LUNCH,
    title: 'Baked beans on toast[ with {cheese}]',
    required: ['beans', 'toast'],
    slots: { beans: { foods: ['baked bean'], usesProcedure: true } },
    methods: [
      {
        appliances: [],
        steps: [
          '{beans:cook}',
          '{toast:cook}',
          '[Spread the toast with the {butter}.] Spoon the {beans} over the toast and finish with {cheese+pepper}.',
        ],
      },
    ],
  },
  {
    name: 'vegetables on toast',
    family: 'toast',
    mealTypes: BREAKFAST_OR_LUNCH,
    title: 'Garlicky {vegetables:plural} on toast',
    required: ['vegetables', 'toast', 'garlic'],
    slots: {
      vegetables: {
        foods: ['mushroom', 'spinach', 'asparagus', 'zucchini', 'bell pepper', 'kale'],
        maxCount: 2,
        portions: 1.4,
        cut: 'slice',
      },
    },
    methods: [
      {
        appliances: ['stovetop'],
        steps: [
          'Heat the {fat} in a large frying pan over medium-high heat. {vegetables:fry}, until tender. Stir in the {garlic+thyme} for 1 minute and season with {salt+pepper}.',
          'Meanwhile, {toast:cook}',
          'Pile the {vegetables} onto the toast[ and top with the {feta+parsley}].',
        ],
      },
    ],
  },
  {
    name: 'fruit toast',
    family: 'toast',
    mealTypes: BREAKFAST,
    title: '{spread} and {fruit} toast',
    required: ['spread', 'fruit', 'toast'],
    slots: {
      spread: {
        foods: [
          'peanut butter',
          'almond butter',
          'ricotta',
          'cream cheese',
          'sunflower seed butter',
          'tahini',
        ],
        portions: 1.5,
      },
      fruit: { foods: ['banana', 'apple', ...TOPPING_FRUITS], portions: 0.7, cut: 'slice' },
    },
    methods: [
      {
        appliances: [],
        steps: [
          '{toast:cook}',
          'Spread the toast with the {spread} and arrange the {fruit} on top. [Finish with the {cinnamon+syrup}.]',
        ],
      },
    ],
  },
  {
    name: 'crushed berry toast',
    family: 'toast',
    mealTypes: BREAKFAST,
    title: 'Toast with warm {fruit} compote',
    required: ['fruit', 'toast'],
    recommended: ['sweetener'],
    slots: {
      fruit: {
        foods: ['strawberry', 'blueberry', 'raspberry', 'blackberry', 'plum', 'peach'],
        maxCount: 2,
        portions: 1.4,
        cut: 'dice',
      },
      seeds: { foods: ['chia seed'], portions: 0.5 },
    },
    methods: [
      {
        appliances: ['stovetop'],
        steps: [
          'Cook the {fruit} with a splash of water in a saucepan over medium heat for 7 minutes, crushing with a fork, until jammy. Stir in the {seeds+sweetener}.',
          'Meanwhile, {toast:cook}',
          'Spoon the compote over the toast[ and top with the {yogurtTopping}].',
        ],
      },
      {
        appliances: ['microwave'],
        steps: [
          'Microwave the {fruit} on high in a deep bowl for {2:scaled-time}, then crush with a fork until jammy. Stir in the {seeds+sweetener}.',
          'Meanwhile, {toast:cook}',
          'Spoon the compote over the toast[ and top with the {yogurtTopping}].',
        ],
      },
    ],
  },
  {
    name: 'hummus toast',
    family: 'toast',
    mealTypes: BREAKFAST_OR_LUNCH,
    title: 'Hummus toast with {vegetables:plural}',
    required: ['hummus', 'vegetables', 'toast'],
    slots: {
      vegetables: {
        foods: ['cucumber', 'tomato', 'radish', 'avocado', 'roasted red pepper'],
        maxCount: 2,
        portions: 0.8,
        cut: 'slice',
      },
    },
    methods: [
      {
        appliances: [],
        steps: [
          '{toast:cook}',
          'Spread the toast with the {hummus} and top with the {vegetables}. Finish with {oliveOil+sesameSeeds+pepper}.',
        ],
      },
    ],
  },
  {
    name: 'smoked salmon bagel',
    family: 'sandwich',
    mealTypes: BREAKFAST_OR_LUNCH,
    title: 'Smoked salmon and cream cheese on {bread:plural}',
    required: ['salmon', 'spread', 'bread'],
    slots: {
      salmon: { foods: ['smoked salmon'] },
      spread: { foods: ['cream cheese'] },
      bread: { foods: ['bagel', 'bread', 'gluten-free bread'] },
      cucumber: { portions: 0.5, cut: 'slice' },
    },
    methods: [
      {
        appliances: [],
        steps: [
          'Spread the {bread} with the {spread}.',
          'Layer on the {salmon+cucumber+capers} and finish with {dill+pepper}.',
        ],
      },
    ],
  },
  {
    name: 'sardines on toast',
    family: 'toast',
    mealTypes: LUNCH,
    title: '{fish:plural} and tomatoes on toast',
    required: ['fish', 'tomato', 'toast'],
    slots: { fish: { foods: ['sardine', 'smoked mackerel'] } },
    methods: [
      {
        appliances: [],
        steps: [
          '{toast:cook}',
          'Toss the {tomato+rawOnion+parsley} with the {oliveOil+lemon} and season with {pepper}.',
          'Spoon onto the toast and lay the {fish} on top.',
        ],
      },
    ],
  },
  {
    name: 'flatbread pizza',
    family: 'pizza',
    mealTypes: LUNCH_OR_DINNER,
    title: '{base} pizza with {toppings+cheese:plural}',
    required: ['base', 'cheese', 'sauce'],
    slots: {
      ...PIZZA_SLOTS,
      base: { foods: ['pita', 'naan', 'flatbread', 'tortilla', 'english muffin', 'baguette'] },
    },
    methods: [
      {
        appliances: ['oven'],
        celsius: 220,
        steps: [
          TOP_PIZZA,
          {
            text: 'Bake on a sheet pan for 8 to 10 minutes, until crisp at the edges and bubbling.',
            servingsPerBatch: 6,
          },
          '[Scatter over the {basil}.] Slice and serve.',
        ],
      },
      {
        appliances: ['air fryer'],
        celsius: 190,
        maxServings: 4,
        steps: [
          TOP_PIZZA,
          {
            text: 'Press the toppings down and air-fry for 5 minutes, until crisp at the edges and bubbling.',
            servingsPerBatch: 1,
          },
          '[Scatter over the {basil}.] Slice and serve.',
        ],
      },
    ],
  },
  {
    name: 'pizza',
    family: 'pizza',
    mealTypes: LUNCH_OR_DINNER,
    title: '{toppings+cheese} pizza',
    required: ['base', 'cheese', 'sauce'],
    slots: { ...PIZZA_SLOTS, base: { foods: ['pizza dough'] } },
    methods: [
      {
        appliances: ['oven'],
        celsius: 240,
        steps: [
          { text: 'Stretch the {base} to about 5 mm thick on a lined sheet pan.', unstatedMinutes: 4 },
          TOP_PIZZA,
          { text: 'Bake for 12 to 14 minutes, until the crust is brown underneath.', servingsPerBatch: 4 },
          '[Scatter over the {basil}.] Slice and serve.',
        ],
      },
    ],
  },

  {
    name: 'cheese on toast',
    family: 'toast',
    mealTypes: BREAKFAST_OR_LUNCH,
    title: '{topping} and {cheese} melt',
    required: ['cheese', 'toast', 'topping'],
    slots: {
      cheese: { portions: 1.7 },
      topping: {
        foods: ['ham', 'tomato', 'cooked chicken', 'deli turkey', 'apple', 'spinach'],
        portions: 0.7,
        cut: 'slice',
      },
    },
    methods: [
      {
        appliances: ['microwave'],
        maxServings: 6,
        steps: [
          '{toast:cook}',
          'Lay the toasted {toast} on a paper towel and cover with the {mustard+topping+cheese}.',
          {
            text: 'Microwave on high for 45 seconds, until just melted.',
            servingsPerBatch: 2,
          },
          'Season with {pepper} and eat at once.',
        ],
      },
    ],
  },
  {
    name: 'stewed vegetables on toast',
    family: 'toast',
    mealTypes: BREAKFAST_OR_LUNCH,
    title: 'Jammy {vegetable:plural} and tomato on toast',
    required: ['vegetable', 'sauceTomato', 'toast', 'garlic'],
    slots: {
      vegetable: { foods: ['bell pepper', 'zucchini', 'eggplant'], portions: 1.2, cut: 'dice' },
      sauceTomato: { portions: 0.8 },
      oliveOil: { portions: 2 },
    },
    methods: [
      {
        appliances: ['stovetop'],
        steps: [
          'Heat the {oliveOil} in a large frying pan over medium-high heat. {vegetable:fry}.',
          'Add the {garlic+paprika+sauceTomato} and simmer for 6 minutes, crushing with a fork, until jammy. Season with {salt+pepper}.',
          'Meanwhile, {toast:cook}',
          'Pile onto the toast[ and top with the {feta+parsley}].',
        ],
      },
      {
        appliances: ['microwave'],
        steps: [
          'Put the {oliveOil+garlic+paprika} in a microwave-safe bowl. {vegetable:microwave}.',
          'Add the {sauceTomato} and microwave uncovered for {3:scaled-time}. Crush with a fork and season with {salt+pepper}.',
          'Meanwhile, {toast:cook}',
          'Pile onto the toast[ and top with the {feta+parsley}].',
        ],
      },
    ],
  },
];
