import type { Dish } from '../dish';
import {
  CHICKEN_CUTS,
  DELI_MEATS,
  ROASTING_VEGETABLES,
  SALAD_VEGETABLES,
  SHORT_PASTAS,
} from '../foods/food-lists';
import { LUNCH, LUNCH_OR_DINNER } from './shared-steps';

const DRESSING_OIL = { portions: 2.5 };
const CHOPPED_VEGETABLES = { foods: SALAD_VEGETABLES, maxCount: 3, portions: 1.6, cut: 'salad' } as const;
const WHISK_DRESSING =
  'In a large bowl, whisk the {oliveOil+acid+mustard} with a good pinch of {salt+pepper}.';
const TOSS_WARM_SALAD =
  'Toss the warm vegetables with the {leaves+acid} and the remaining {oliveOil}, and top with the {topping+nuts}.';

export const SALAD_DISHES: readonly Dish[] = [
  {
    name: 'bean salad',
    family: 'salad',
    mealTypes: LUNCH_OR_DINNER,
    title: '{beans} salad with {vegetables:plural}',
    required: ['beans', 'vegetables', 'acid'],
    slots: {
      beans: {
        foods: ['chickpea', 'white bean', 'black bean', 'kidney bean', 'canned lentil', 'bean'],
        portions: 1.3,
      },
      vegetables: CHOPPED_VEGETABLES,
      oliveOil: DRESSING_OIL,
    },
    methods: [
      {
        appliances: [],
        steps: [
          WHISK_DRESSING,
          'Add the {beans+vegetables+rawOnion} and toss well. [Fold in the {feta+parsley}.]',
        ],
      },
    ],
  },
  {
    name: 'greek salad',
    family: 'salad',
    mealTypes: LUNCH_OR_DINNER,
    title: 'Greek salad',
    required: ['feta', 'tomato', 'cucumber'],
    recommended: ['olives', 'oregano'],
    slots: {
      feta: { foods: ['feta'], portions: 2.5 },
      tomato: { portions: 1.5, cut: 'chunk' },
      cucumber: { cut: 'chunk' },
      bellPepper: { portions: 0.5, cut: 'salad' },
      oliveOil: DRESSING_OIL,
    },
    methods: [
      {
        appliances: [],
        steps: [
          'Toss the {tomato+cucumber+bellPepper+rawOnion} with the {oliveOil+acid} and a little {salt}.',
          'Top with the {feta+olives+oregano}. [Serve with the {bread} to mop up the juices.]',
        ],
      },
    ],
  },
  {
    name: 'caprese',
    family: 'salad',
    mealTypes: LUNCH,
    title: 'Tomato and {cheese} salad',
    required: ['cheese', 'tomato'],
    recommended: ['basil'],
    slots: {
      cheese: { foods: ['burrata', 'mozzarella'], portions: 3, cut: 'slice' },
      tomato: { portions: 1.5, cut: 'slice' },
      avocado: { cut: 'slice' },
      oliveOil: DRESSING_OIL,
      vinegar: { foods: ['balsamic vinegar'] },
    },
    methods: [
      {
        appliances: [],
        steps: [
          'Overlap the {tomato+cheese+avocado} on a plate and season with {salt+pepper}.',
          'Drizzle with the {oliveOil+vinegar} and scatter over the {basil}. [Serve with the {bread}.]',
        ],
      },
    ],
  },
  {
    name: 'tuna and bean salad',
    family: 'salad',
    mealTypes: LUNCH_OR_DINNER,
    title: 'Tuna and {beans} salad',
    required: ['tuna', 'beans', 'acid', 'rawOnion'],
    slots: {
      beans: { foods: ['white bean', 'chickpea', 'bean'] },
      tomato: { portions: 0.6, cut: 'salad' },
      oliveOil: DRESSING_OIL,
    },
    methods: [
      {
        appliances: [],
        steps: [
          WHISK_DRESSING,
          'Stir in the {rawOnion+beans+tomato+parsley}, then fold in the {tuna} in large flakes.',
        ],
      },
    ],
  },
  {
    name: 'nicoise',
    family: 'salad',
    mealTypes: LUNCH_OR_DINNER,
    title: 'Niçoise-style tuna salad',
    required: ['tuna', 'potato', 'egg', 'greenBeans', 'acid'],
    slots: {
      potato: { portions: 1 },
      egg: { portions: 0.5 },
      greenBeans: { foods: ['green bean', 'asparagus'], cut: 'chunk' },
      tomato: { cut: 'salad' },
      oliveOil: DRESSING_OIL,
    },
    methods: [
      {
        appliances: ['stovetop'],
        steps: [
          'Cover the {potato} with salted water in a pot, bring to a boil and cook for 5 minutes. Lower in the {egg} and cook for 5 minutes, then add the {greenBeans} for 5 minutes more. Drain and cool under cold water.',
          WHISK_DRESSING,
          'Toss the {potato+greenBeans+tomato+lettuce} in the dressing. Peel and quarter the {egg} and arrange on top with the {tuna+olives}.',
        ],
      },
    ],
  },
  {
    name: 'seared protein salad',
    family: 'salad',
    mealTypes: LUNCH_OR_DINNER,
    title: 'Warm {protein} salad[ with {vegetables:plural}]',
    required: ['protein', 'leaves', 'acid'],
    slots: {
      protein: { foods: [...CHICKEN_CUTS, 'halloumi', 'steak', 'shrimp'], cut: 'slice' },
      vegetables: { foods: ['avocado', ...SALAD_VEGETABLES, 'apple'], maxCount: 2, cut: 'salad' },
      oliveOil: { portions: 3 },
    },
    methods: [
      {
        appliances: ['stovetop'],
        steps: [
          {
            text: 'Heat a third of the {oliveOil} in a frying pan over medium-high heat. {protein:fry}, turning, until {protein:doneness}.',
            servingsPerBatch: 4,
          },
          'In a large bowl, whisk the remaining {oliveOil} with the {acid+mustard} and a pinch of {salt+pepper}.',
          'Toss the {leaves+vegetables+rawOnion} in the dressing and top with the warm {protein}.',
        ],
      },
    ],
  },
  {
    name: 'chef salad',
    family: 'salad',
    mealTypes: LUNCH_OR_DINNER,
    title: 'Chopped {protein+anyCheese} salad',
    required: ['protein', 'lettuce', 'vegetables', 'acid'],
    slots: {
      protein: { foods: [...DELI_MEATS, 'canned tuna', 'tuna'], portions: 1.3, cut: 'dice' },
      vegetables: CHOPPED_VEGETABLES,
      oliveOil: DRESSING_OIL,
    },
    methods: [
      {
        appliances: [],
        steps: [
          WHISK_DRESSING,
          'Toss the {lettuce+vegetables} in the dressing and top with the {protein+anyCheese+avocado}.',
        ],
      },
    ],
  },
  {
    name: 'pasta salad',
    family: 'salad',
    mealTypes: LUNCH,
    title: 'Pasta salad with {topping+vegetables:plural}',
    required: ['pasta', 'vegetables', 'acid'],
    slots: {
      pasta: { foods: SHORT_PASTAS, portions: 0.85 },
      vegetables: CHOPPED_VEGETABLES,
      topping: {
        foods: ['feta', 'mozzarella', 'canned tuna', 'tuna', 'cooked chicken', 'salami', 'chickpea'],
        cut: 'dice',
      },
      oliveOil: DRESSING_OIL,
    },
    methods: [
      {
        appliances: [],
        steps: [
          '{pasta:cook}',
          WHISK_DRESSING,
          'Rinse the {pasta} under cold water and shake dry. Toss in the dressing with the {vegetables+topping+rawOnion+olives+basil}.',
        ],
      },
    ],
  },
  {
    name: 'grain salad',
    family: 'salad',
    mealTypes: LUNCH,
    title: '{grain} salad with {vegetables:plural}',
    required: ['grain', 'vegetables', 'acid'],
    slots: {
      vegetables: { ...CHOPPED_VEGETABLES, minCount: 2 },
      chickpeas: { portions: 0.5 },
      oliveOil: DRESSING_OIL,
    },
    methods: [
      {
        appliances: [],
        steps: [
          '{grain:cook}',
          WHISK_DRESSING,
          'Cool the {grain} in a fine sieve under cold water and drain well. Toss in the dressing with the {vegetables+chickpeas+rawOnion+parsley+mint}. [Top with the {feta}.]',
        ],
      },
    ],
  },
  {
    name: 'lentil salad',
    family: 'salad',
    mealTypes: LUNCH_OR_DINNER,
    title: 'Warm lentil salad with {vegetables+feta:plural}',
    required: ['lentils', 'vegetables', 'acid'],
    slots: { lentils: { foods: ['lentil'] }, vegetables: CHOPPED_VEGETABLES, oliveOil: DRESSING_OIL },
    methods: [
      {
        appliances: ['stovetop'],
        steps: [
          'Cover the {lentils} with plenty of water in a saucepan. Bring to a boil and simmer for {lentils:simmer-time}, until tender, then drain.',
          WHISK_DRESSING,
          'Toss the warm {lentils} in the dressing, then fold in the {vegetables+rawOnion+parsley+feta}.',
        ],
      },
    ],
  },
  {
    name: 'potato salad',
    family: 'potato',
    mealTypes: LUNCH,
    title: 'Potato and egg salad',
    required: ['potato', 'egg', 'creamyDressing'],
    slots: {
      egg: { portions: 0.75 },
      creamyDressing: { portions: 2 },
      crunch: { foods: ['pickle', 'celery', 'radish', 'cucumber'], portions: 0.5, cut: 'dice' },
    },
    methods: [
      {
        appliances: ['stovetop'],
        steps: [
          'Cover the {potato} with salted water in a pot, bring to a boil and cook for 3 minutes. Lower in the {egg} and boil for 10 minutes more.',
          'Drain and cool under cold water, then peel and chop the {egg}.',
          'Fold everything together with the {creamyDressing+mustard+crunch+rawOnion+softHerb} and season with {salt+pepper}.',
        ],
      },
    ],
  },
  {
    name: 'panzanella',
    family: 'salad',
    mealTypes: LUNCH,
    title: 'Tomato and bread salad',
    required: ['tomato', 'toast', 'acid'],
    slots: {
      tomato: { portions: 2, cut: 'chunk' },
      cucumber: { portions: 0.7, cut: 'chunk' },
      oliveOil: { portions: 3 },
    },
    methods: [
      {
        appliances: [],
        steps: [
          '{toast:cook}',
          WHISK_DRESSING,
          'Tear the toast into the bowl and toss with the {tomato+cucumber+rawOnion+capers+basil}. Let stand for 10 minutes to soak up the juices.',
        ],
      },
    ],
  },
  {
    name: 'noodle salad',
    family: 'salad',
    mealTypes: LUNCH,
    title: 'Cold noodle salad with {vegetables:plural}',
    required: ['noodles', 'vegetables', 'soySauce', 'riceAcid'],
    slots: {
      vegetables: {
        foods: ['cucumber', 'carrot', 'cabbage', 'bell pepper', 'radish', 'snow pea'],
        maxCount: 3,
        portions: 1.4,
        cut: 'salad',
      },
      sweetener: { portions: 0.5 },
    },
    methods: [
      {
        appliances: [],
        steps: [
          '{noodles:cook}',
          'Whisk the {soySauce+riceAcid+oil+sesameOil+ginger+sweetener} in a large bowl.',
          'Cool the {noodles} under cold water and toss in the dressing with the {vegetables+greenOnion}. [Top with the {cilantro+sesameSeeds+peanuts}.]',
        ],
      },
    ],
  },
  {
    name: 'roasted vegetable salad',
    family: 'salad',
    mealTypes: LUNCH_OR_DINNER,
    title: 'Roasted {vegetables} salad with {topping:plural}',
    required: ['vegetables', 'topping', 'leaves', 'acid'],
    slots: {
      vegetables: { foods: ['beet', ...ROASTING_VEGETABLES], maxCount: 2, portions: 1.8, cut: 'chunk' },
      topping: { foods: ['goat cheese', 'feta', 'chickpea', 'canned lentil'] },
      oliveOil: DRESSING_OIL,
    },
    methods: [
      {
        appliances: ['oven'],
        celsius: 220,
        steps: [
          'Toss the {vegetables} with half the {oliveOil} and some {salt+pepper}. On a sheet pan, {vegetables:roast}, until browned and tender.',
          TOSS_WARM_SALAD,
        ],
      },
      {
        appliances: ['air fryer'],
        celsius: 200,
        maxServings: 4,
        steps: [
          'Toss the {vegetables} with half the {oliveOil} and some {salt+pepper}. {vegetables:air-fry}, shaking once, until browned and tender.',
          TOSS_WARM_SALAD,
        ],
      },
    ],
  },
  {
    name: 'fruit and cheese salad',
    family: 'salad',
    mealTypes: LUNCH,
    title: '{fruit} and {cheese} salad',
    required: ['fruit', 'cheese', 'leaves', 'acid'],
    recommended: ['nuts'],
    slots: {
      fruit: { foods: ['pear', 'apple', 'fig', 'peach', 'strawberry', 'grape'], cut: 'slice' },
      cheese: { foods: ['goat cheese', 'blue cheese', 'feta', 'brie'], portions: 1.7, cut: 'dice' },
      oliveOil: DRESSING_OIL,
    },
    methods: [
      {
        appliances: [],
        steps: [
          WHISK_DRESSING,
          'Toss the {leaves+fruit} in the dressing and top with the {cheese+nuts}. [Serve with the {bread}.]',
        ],
      },
    ],
  },
  {
    name: 'melon salad',
    family: 'salad',
    mealTypes: LUNCH,
    title: '{melon} and {feta} salad',
    required: ['melon', 'feta'],
    recommended: ['mint'],
    slots: {
      melon: { foods: ['watermelon', 'melon'], portions: 2, cut: 'chunk' },
      feta: { portions: 2 },
      cucumber: { cut: 'chunk' },
    },
    methods: [
      {
        appliances: [],
        steps: [
          'Toss the {melon+cucumber+rawOnion} with the {oliveOil+lime} and some {pepper}.',
          'Scatter over the {feta+mint} and serve cold.',
        ],
      },
    ],
  },

  {
    name: 'egg salad bowl',
    family: 'salad',
    mealTypes: LUNCH_OR_DINNER,
    title: 'Garden salad with boiled eggs',
    required: ['boiledEgg', 'leaves', 'vegetables'],
    recommended: ['acid'],
    slots: { vegetables: CHOPPED_VEGETABLES, oliveOil: DRESSING_OIL },
    methods: [
      {
        appliances: [],
        steps: [
          '{boiledEgg:cook}',
          WHISK_DRESSING,
          'Toss the {leaves+vegetables+avocado} in the dressing. Peel and quarter the {boiledEgg} and lay on top. [Serve with the {bread}.]',
        ],
      },
    ],
  },
  {
    name: 'tuna pasta salad',
    family: 'salad',
    mealTypes: LUNCH_OR_DINNER,
    title: 'Creamy {protein} pasta salad',
    required: ['protein', 'pasta', 'creamyDressing', 'vegetables'],
    slots: {
      protein: { foods: ['canned tuna', 'tuna', 'cooked chicken', 'ham'], cut: 'dice' },
      pasta: { foods: SHORT_PASTAS, portions: 0.85 },
      vegetables: { ...CHOPPED_VEGETABLES, portions: 1.2 },
      creamyDressing: { portions: 2 },
    },
    methods: [
      {
        appliances: [],
        steps: [
          '{pasta:cook}',
          'Rinse the {pasta} under cold water and shake dry. Fold in the {protein+vegetables+creamyDressing+lemon} and season with {salt+pepper}.',
        ],
      },
    ],
  },
];
