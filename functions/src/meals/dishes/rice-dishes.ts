import type { Dish } from '../dish';
import { CHICKEN_CUTS, CHILI_BEANS } from '../foods/food-lists';
import {
  ANY_MEAL,
  DINNER,
  LUNCH_OR_DINNER,
  SOFTEN_ONION_IN_MICROWAVE,
  SOFTEN_ONION_IN_POT,
} from './shared-steps';

const FRIED_RICE_SLOTS = {
  protein: {
    foods: ['shrimp', 'ham', 'cooked chicken', ...CHICKEN_CUTS, 'bacon', 'tofu'],
    portions: 0.6,
    cut: 'dice',
  },
  vegetables: {
    foods: [
      'kimchi',
      'pea',
      'carrot',
      'mixed vegetable',
      'corn',
      'canned corn',
      'bell pepper',
      'cabbage',
      'green bean',
      'broccoli',
      'mushroom',
      'zucchini',
      'spinach',
    ],
    maxCount: 3,
    cut: 'dice',
  },
  egg: { portions: 0.5 },
  oil: { portions: 2 },
} as const;
const FRIED_RICE_STEPS = [
  'Heat the {oil} in a wok or frying pan over high heat. [{protein:stir-fry}, until {protein:doneness}, and lift out.] {vegetables+onion:stir-fry}. [Push aside, crack in the {egg} and scramble for 1 minute, until set.]',
  'Add the {garlic+ginger+rice+protein} and toss for 3 minutes, until steaming hot. Season with {salt+soySauce}. [Finish with the {sesameOil+greenOnion}.]',
];
const COOK_AND_DRY_RICE = '{rice:cook} Spread it on a tray to steam dry for 3 minutes.';
const ABSORBED_LIQUID = { portions: 1.5 };
const STEAM_RICE =
  'Bring to a boil, cover and cook over low heat for 13 minutes. Let stand off the heat for 4 minutes.';
const MICROWAVE_RICE =
  'Microwave uncovered for {3:scaled-time}, until boiling, then cover loosely and microwave at half power for 12 minutes, adding a splash of water if it dries out. Let stand for 3 minutes.';

export const RICE_DISHES: readonly Dish[] = [
  {
    name: 'fried rice',
    family: 'rice',
    mealTypes: ANY_MEAL,
    title: '{protein+egg+vegetables} fried rice',
    required: ['rice', 'vegetables'],
    recommended: ['soySauce'],
    slots: { ...FRIED_RICE_SLOTS, rice: { foods: ['cooked rice'], usesProcedure: false } },
    methods: [{ appliances: ['stovetop'], steps: FRIED_RICE_STEPS }],
  },
  {
    name: 'fried rice',
    family: 'rice',
    mealTypes: LUNCH_OR_DINNER,
    title: '{protein+egg+vegetables} fried rice',
    required: ['rice', 'vegetables'],
    recommended: ['soySauce'],
    slots: { ...FRIED_RICE_SLOTS, rice: { foods: ['rice', 'brown rice'] } },
    methods: [
      {
        appliances: ['stovetop'],
        steps: [COOK_AND_DRY_RICE, ...FRIED_RICE_STEPS],
      },
    ],
  },
  {
    name: 'pilaf',
    family: 'rice',
    mealTypes: LUNCH_OR_DINNER,
    title: 'Spiced {vegetables} pilaf',
    required: ['vegetables', 'whiteRice', 'onion', 'currySpice'],
    slots: {
      vegetables: {
        foods: [
          'cauliflower',
          'carrot',
          'chickpea',
          'pea',
          'green bean',
          'mixed vegetable',
          'potato',
          'squash',
          'mushroom',
          'sweet potato',
        ],
        maxCount: 2,
        portions: 1.3,
        cut: 'dice',
      },
      stockOrWater: ABSORBED_LIQUID,
      currySpice: { portions: 1.1 },
      driedFruit: { foods: ['raisin', 'date', 'dried apricot'], portions: 0.6, cut: 'dice' },
    },
    methods: [
      {
        appliances: ['stovetop'],
        steps: [
          SOFTEN_ONION_IN_POT,
          `Stir in the {garlic+ginger+currySpice}, then the {whiteRice+vegetables+driedFruit+stockOrWater} and a good pinch of {salt}. ${STEAM_RICE}`,
          'Fluff with a fork and serve[ with the {cilantro+yogurtTopping}].',
        ],
      },
      {
        appliances: ['pressure cooker'],
        maxServings: 8,
        steps: [
          'Heat the {oil} in the open pressure cooker and cook the {onion} for 4 minutes. Stir in the {garlic+ginger+currySpice}, then the {whiteRice+vegetables+driedFruit+stockOrWater} and a good pinch of {salt}.',
          'Cook at high pressure for 4 minutes. Wait 10 minutes, then release the pressure.',
          'Fluff with a fork and serve[ with the {cilantro+yogurtTopping}].',
        ],
      },
      {
        appliances: ['microwave'],
        maxServings: 4,
        steps: [
          SOFTEN_ONION_IN_MICROWAVE,
          `Stir in the {garlic+ginger+currySpice}, then the {whiteRice+vegetables+driedFruit+stockOrWater} and a good pinch of {salt}. ${MICROWAVE_RICE}`,
          'Fluff with a fork and serve[ with the {cilantro+yogurtTopping}].',
        ],
      },
    ],
  },
  {
    name: 'tomato rice',
    family: 'rice',
    mealTypes: LUNCH_OR_DINNER,
    title: 'One-pot tomato rice[ with {vegetables:plural}]',
    required: ['whiteRice', 'sauceTomato', 'onion'],
    recommended: ['paprika'],
    slots: {
      vegetables: {
        foods: [
          'bell pepper',
          'black bean',
          'kidney bean',
          'chickpea',
          'corn',
          'pea',
          'green bean',
          'zucchini',
          'carrot',
          'mushroom',
          'eggplant',
          'cabbage',
        ],
        maxCount: 2,
        cut: 'dice',
      },
      stockOrWater: { portions: 1.2 },
    },
    methods: [
      {
        appliances: ['stovetop'],
        steps: [
          SOFTEN_ONION_IN_POT,
          `Stir in the {whiteRice+garlic+paprika}, then the {vegetables+sauceTomato+stockOrWater}. ${STEAM_RICE}`,
          'Fluff with a fork and season with {salt+pepper}. [Top with the {cilantro}.]',
        ],
      },
      {
        appliances: ['microwave'],
        title: 'Tomato rice[ with {vegetables:plural}]',
        maxServings: 4,
        steps: [
          SOFTEN_ONION_IN_MICROWAVE,
          `Stir in the {whiteRice+garlic+paprika}, then the {vegetables+sauceTomato+stockOrWater}. ${MICROWAVE_RICE}`,
          'Fluff with a fork and season with {salt+pepper}. [Top with the {cilantro}.]',
        ],
      },
    ],
  },
  {
    name: 'one-pot meat and rice',
    family: 'rice',
    mealTypes: DINNER,
    title: 'One-pot {meat} and rice[ with {vegetables:plural}]',
    required: ['meat', 'whiteRice', 'onion'],
    recommended: ['paprika'],
    slots: {
      meat: {
        foods: [...CHICKEN_CUTS, 'chorizo', 'smoked sausage', 'sausage', 'ground beef', 'ground lamb'],
        cut: 'chunk',
      },
      vegetables: {
        foods: ['bell pepper', 'pea', 'carrot', 'mushroom', 'green bean', 'tomato', 'corn'],
        maxCount: 2,
        cut: 'dice',
      },
      stockOrWater: ABSORBED_LIQUID,
    },
    methods: [
      {
        appliances: ['stovetop'],
        steps: [
          'Heat the {oil} in a wide pot over medium-high heat and brown the {meat+onion} for 5 minutes.',
          `Stir in the {whiteRice+garlic+cumin+paprika}, then the {vegetables+stockOrWater}. ${STEAM_RICE}`,
          'Check that the meat is {meat:doneness}. Fluff the rice and season with {salt+pepper}. [Finish with the {lemon+parsley}.]',
        ],
      },
      {
        appliances: ['pressure cooker'],
        maxServings: 8,
        steps: [
          'Heat the {oil} in the open pressure cooker and brown the {meat+onion} for 5 minutes. Add the {stockOrWater} and scrape the base clean.',
          'Stir in the {whiteRice+vegetables+garlic+cumin+paprika}. Cook at high pressure for 5 minutes. Wait 10 minutes, then release the pressure.',
          'Check that the meat is {meat:doneness}. Fluff the rice and season with {salt+pepper}.',
        ],
      },
    ],
  },
  {
    name: 'risotto',
    family: 'rice',
    mealTypes: DINNER,
    title: '{vegetables} risotto',
    required: ['vegetables', 'risottoRice', 'stock', 'onion'],
    recommended: ['parmesan'],
    slots: {
      risottoRice: { foods: ['arborio rice'] },
      vegetables: {
        foods: ['mushroom', 'asparagus', 'squash', 'pea', 'leek', 'zucchini', 'spinach'],
        maxCount: 2,
        portions: 1.2,
        cut: 'dice',
      },
      stock: { portions: 3.2 },
      oil: { portions: 2 },
      parmesan: { portions: 1.5 },
    },
    methods: [
      {
        appliances: ['stovetop'],
        steps: [
          'Warm the {stock} in a saucepan. Heat half the {oil} in a wide pot over medium heat. {vegetables:fry}, until tender, and lift out.',
          'Cook the {onion} in the remaining {oil} for 4 minutes, then stir in the {risottoRice+garlic} for 1 minute.',
          'Add the hot {stock} a ladle at a time, stirring often, for 18 minutes, until the rice is creamy with a slight bite.',
          'Stir in the {vegetables+butter+parmesan} and season with {salt+pepper}.',
        ],
      },
    ],
  },
  {
    name: 'mujadara',
    family: 'rice',
    mealTypes: LUNCH_OR_DINNER,
    title: 'Lentils and rice with caramelized onions',
    required: ['lentils', 'whiteRice', 'onion'],
    recommended: ['cumin'],
    slots: {
      lentils: { foods: ['lentil'], portions: 0.8 },
      whiteRice: { portions: 0.6 },
      onion: { foods: ['onion'], portions: 3, cut: 'slice' },
      water: { portions: 2.6 },
      oliveOil: { portions: 3 },
    },
    methods: [
      {
        appliances: ['stovetop'],
        steps: [
          'Put the {lentils+water} in a pot, bring to a boil, cover and simmer for 12 minutes. Add the {whiteRice+cumin} with a good pinch of {salt}, cover again and cook over low heat for 18 minutes, until both are tender.',
          'Meanwhile, heat the {oliveOil} in a frying pan over medium heat and cook the {onion} for 25 minutes, stirring often, until deep brown.',
          'Fold half the onions into the rice and pile the rest on top. [Serve with the {yogurtTopping}.]',
        ],
      },
    ],
  },
  {
    name: 'khichdi',
    family: 'rice',
    mealTypes: ANY_MEAL,
    title: 'Rice and lentil khichdi[ with {vegetables:plural}]',
    required: ['lentils', 'whiteRice', 'cumin'],
    recommended: ['turmeric'],
    slots: {
      lentils: { portions: 0.7 },
      whiteRice: { portions: 0.6 },
      vegetables: {
        foods: ['carrot', 'pea', 'cauliflower', 'potato', 'green bean', 'tomato', 'squash'],
        maxCount: 2,
        cut: 'chunk',
      },
      water: { portions: 3.5 },
      fat: { foods: ['ghee', 'butter', 'oil'], portions: 1.5 },
    },
    methods: [
      {
        appliances: ['pressure cooker'],
        maxServings: 6,
        steps: [
          'Heat the {fat} in the open pressure cooker and stir the {garlic+ginger+cumin+turmeric} in it for 1 minute. Add the {whiteRice+lentils+vegetables+water}.',
          'Cook at high pressure for 10 minutes, then let the pressure drop by itself for 10 minutes.',
          'Stir to a soft porridge and season with {salt}. [Serve with the {yogurtTopping}.]',
        ],
      },
      {
        appliances: ['stovetop'],
        steps: [
          'Heat the {fat} in a large pot over medium heat and stir the {garlic+ginger+cumin+turmeric} in it for 1 minute. Add the {whiteRice+lentils+vegetables+water}.',
          'Bring to a boil, cover and simmer for 30 minutes, stirring now and then, until very soft.',
          'Stir to a soft porridge and season with {salt}. [Serve with the {yogurtTopping}.]',
        ],
      },
    ],
  },
  {
    name: 'rice and beans',
    family: 'rice',
    mealTypes: LUNCH_OR_DINNER,
    title: 'Stewed {beans:plural} with {rice}',
    required: ['beans', 'rice', 'onion', 'garlic'],
    recommended: ['cumin'],
    slots: { beans: { foods: CHILI_BEANS }, bellPepper: { portions: 0.5 }, stockOrWater: { portions: 0.8 } },
    methods: [
      {
        appliances: ['stovetop'],
        steps: [
          '{rice:cook}',
          SOFTEN_ONION_IN_POT,
          'Stir in the {garlic+bellPepper+oregano+cumin}, then the {beans+stockOrWater}. Simmer for 10 minutes, crushing some beans to make a gravy.',
          'Season with {salt+pepper} and serve over the {rice}. [Finish with the {lime+cilantro}.]',
        ],
      },
    ],
  },
  {
    name: 'spinach rice',
    family: 'rice',
    mealTypes: LUNCH_OR_DINNER,
    title: 'Greek-style {greens} rice with {lemon}',
    required: ['greens', 'whiteRice', 'onion', 'lemon'],
    slots: {
      lemon: { foods: ['lemon', 'lemon juice'] },
      greens: { foods: ['spinach', 'leek', 'cabbage', 'swiss chard'], portions: 1.6 },
      oil: { foods: ['olive oil'], portions: 2.5 },
      stockOrWater: ABSORBED_LIQUID,
    },
    methods: [
      {
        appliances: ['stovetop'],
        steps: [
          SOFTEN_ONION_IN_POT,
          `Stir in the {greens+garlic} until wilted, then add the {whiteRice+stockOrWater}. ${STEAM_RICE}`,
          'Stir in the {lemon+dill} and season with {salt+pepper}. [Top with the {feta}.]',
        ],
      },
    ],
  },

  {
    name: 'garlic rice',
    family: 'rice',
    mealTypes: ANY_MEAL,
    title: 'Garlic rice with fried eggs',
    required: ['rice', 'egg', 'garlic'],
    slots: { garlic: { portions: 3 }, oil: { portions: 2.5 }, tomato: { cut: 'slice' } },
    methods: [
      {
        appliances: ['stovetop'],
        steps: [
          '{rice:cook}',
          'Heat two-thirds of the {oil} in a wok or frying pan over medium-low heat and stir the {garlic} for 2 minutes, until golden. Add the {rice} and toss over high heat for 3 minutes. Season with {salt} and move to plates.',
          {
            text: 'Fry the {egg} in the remaining {oil} over medium heat for 3 minutes, until no runny white is left.',
            servingsPerBatch: 3,
          },
          'Serve the eggs on the rice[ with the {tomato+greenOnion}].',
        ],
      },
    ],
  },
  {
    name: 'fried rice',
    family: 'rice',
    mealTypes: LUNCH_OR_DINNER,
    title: 'Microwave egg rice with {vegetables:plural}',
    required: ['rice', 'egg', 'vegetables'],
    recommended: ['soySauce'],
    slots: { egg: { portions: 0.75 }, vegetables: { ...FRIED_RICE_SLOTS.vegetables, maxCount: 2 } },
    methods: [
      {
        appliances: ['microwave'],
        steps: [
          '{rice:cook}',
          'Put the {oil+garlic+ginger} in another microwave-safe bowl. {vegetables:microwave}.',
          'Beat in the {egg} and microwave for {1:scaled-time}, until set. Break up with a fork.',
          'Fold in the hot {rice+ham} and season with {salt+soySauce}.',
        ],
      },
    ],
  },
  {
    name: 'fried rice',
    family: 'rice',
    mealTypes: LUNCH_OR_DINNER,
    title: '{ham+egg} fried rice',
    required: ['rice', 'egg', 'onion', 'soySauce'],
    slots: {
      egg: { portions: 0.75 },
      oil: { portions: 2 },
      onion: { foods: ['green onion', 'onion', 'shallot'] },
    },
    methods: [
      {
        appliances: ['stovetop'],
        steps: [
          COOK_AND_DRY_RICE,
          'Heat the {oil} in a wok or frying pan over high heat. {onion+ham:stir-fry}. Push aside, crack in the {egg} and scramble for 1 minute, until set.',
          'Add the {garlic+ginger+rice+soySauce} and toss for 3 minutes, until steaming hot. [Finish with the {sesameOil}.]',
        ],
      },
    ],
  },
];
