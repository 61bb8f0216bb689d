import type { Dish } from '../dish';
import { BONE_IN_CHICKEN, CHICKEN_CUTS, CHILI_BEANS, GROUND_MEATS, WHITE_FISH } from '../foods/food-lists';
import { DINNER, LUNCH_OR_DINNER, SOFTEN_ONION_IN_MICROWAVE, SOFTEN_ONION_IN_POT } from './shared-steps';

const SERVE_CHILI = 'Season with {salt} and serve[ topped with the {cheese+sourCream+cilantro}].';
const SERVE_STEW = 'Season with {salt+pepper}[, scatter over the {parsley}] and serve[ with the {bread}].';
const THICKEN_STEW =
  'Crush a few of the vegetables into the gravy to thicken it, and season with {salt+pepper}.';
const SHRED_MEAT =
  'Shred the meat with two forks, discarding any bone and fat. Mix with the {sauce} and a little of the cooking liquid, and serve in the {bun}.';

export const STEW_DISHES: readonly Dish[] = [
  {
    name: 'chili',
    family: 'stew',
    mealTypes: DINNER,
    title: '{meat} and {beans} chili',
    required: ['meat', 'beans', 'sauceTomato', 'onion', 'chiliSpice'],
    slots: {
      meat: { foods: GROUND_MEATS },
      beans: { foods: CHILI_BEANS, portions: 0.7 },
      sauceTomato: { portions: 1.5 },
      bellPepper: { portions: 0.5 },
      water: { portions: 0.5 },
    },
    methods: [
      {
        appliances: ['stovetop'],
        steps: [
          SOFTEN_ONION_IN_POT,
          '{meat:fry}, breaking it up, until {meat:doneness}.',
          'Stir in the {garlic+bellPepper+chiliSpice+cumin}, then the {sauceTomato+beans+water}. Simmer half covered for 25 minutes, until thick.',
          SERVE_CHILI,
        ],
      },
      {
        appliances: ['pressure cooker'],
        maxServings: 8,
        steps: [
          'Heat the {oil} in the open pressure cooker and cook the {onion+meat} for 8 minutes, until {meat:doneness}.',
          'Add the {water} and scrape the base clean, then add the {garlic+bellPepper+chiliSpice+cumin+beans+sauceTomato}. Cook at high pressure for 10 minutes. Wait 10 minutes, then release the pressure.',
          SERVE_CHILI,
        ],
      },
    ],
  },
  {
    name: 'bean chili',
    family: 'stew',
    mealTypes: LUNCH_OR_DINNER,
    title: '{vegetables} chili with {beans:plural}',
    required: ['beans', 'vegetables', 'sauceTomato', 'onion', 'chiliSpice'],
    slots: {
      beans: { foods: CHILI_BEANS },
      vegetables: {
        foods: [
          'sweet potato',
          'squash',
          'bell pepper',
          'corn',
          'canned corn',
          'zucchini',
          'mushroom',
          'carrot',
        ],
        maxCount: 2,
        portions: 1.2,
        cut: 'chunk',
      },
      sauceTomato: { portions: 1.5 },
      water: { portions: 0.6 },
    },
    methods: [
      {
        appliances: ['stovetop'],
        steps: [
          SOFTEN_ONION_IN_POT,
          'Stir in the {garlic+chiliSpice+cumin}, then the {vegetables+sauceTomato+beans+water}. Cover and simmer for 20 minutes, until thick and tender.',
          SERVE_CHILI,
        ],
      },
      {
        appliances: ['microwave'],
        steps: [
          SOFTEN_ONION_IN_MICROWAVE,
          'Stir in the {garlic+chiliSpice+cumin}. {vegetables:microwave}.',
          'Add the {sauceTomato+beans} and microwave for {5:scaled-time}, until thick and bubbling.',
          SERVE_CHILI,
        ],
      },
      {
        appliances: ['slow cooker'],
        steps: [
          'Stir the {oil+onion+garlic+chiliSpice+cumin} together in the slow cooker, then add the {vegetables+sauceTomato+beans}.',
          'Cover and cook on low for 6 hours, until tender.',
          SERVE_CHILI,
        ],
      },
    ],
  },
  {
    name: 'meat stew',
    family: 'stew',
    mealTypes: DINNER,
    title: '{meat} stew with {vegetables:plural}',
    required: ['meat', 'vegetables', 'onion'],
    recommended: ['tomatoPaste'],
    slots: {
      meat: {
        foods: ['stewing beef', 'beef', 'lamb shoulder', 'lamb', 'pork shoulder', 'pork'],
        cut: 'chunk',
      },
      vegetables: {
        foods: ['carrot', 'potato', 'parsnip', 'mushroom', 'turnip', 'rutabaga', 'celery', 'sweet potato'],
        maxCount: 3,
        portions: 2,
        cut: 'chunk',
      },
      stockOrWater: {
        foods: ['beef stock', 'chicken stock', 'vegetable stock', 'stock', 'bouillon cube', 'water'],
        portions: 1.4,
      },
    },
    methods: [
      {
        appliances: ['slow cooker'],
        title: 'Slow-cooked {meat} stew with {vegetables:plural}',
        maxServings: 8,
        steps: [
          'Put the {vegetables+onion} in the slow cooker and lay the {meat} on top. Add the {stockOrWater+garlic+thyme+tomatoPaste}.',
          'Cover and cook on low for 8 hours, until the meat falls apart under a fork.',
          THICKEN_STEW,
        ],
      },
      {
        appliances: ['pressure cooker'],
        maxServings: 8,
        steps: [
          'Heat the {oil} in the open pressure cooker and brown the {meat} for 6 minutes. Add the {stockOrWater} and scrape the base clean.',
          'Add the {onion+vegetables+garlic+thyme+tomatoPaste}. Cook at high pressure for 30 minutes, then let the pressure drop for 10 minutes. The meat should fall apart under a fork.',
          THICKEN_STEW,
        ],
      },
      {
        appliances: ['stovetop'],
        steps: [
          'Heat the {oil} in a large pot over high heat and brown the {meat} for 8 minutes. Add the {onion} and cook for 4 minutes.',
          'Add the {stockOrWater+garlic+thyme+tomatoPaste}. Bring to a simmer, cover and cook over low heat for 75 minutes, topping up with water if it gets dry.',
          'Add the {vegetables} and cook for 35 minutes more, until the meat falls apart under a fork.',
          THICKEN_STEW,
        ],
      },
    ],
  },
  {
    name: 'cacciatore',
    family: 'stew',
    mealTypes: DINNER,
    title: 'Tomato-braised {chicken}[ with {vegetables:plural}]',
    required: ['chicken', 'sauceTomato', 'onion', 'garlic'],
    slots: {
      chicken: { foods: ['chicken thigh', ...BONE_IN_CHICKEN, 'chicken'], cut: 'whole' },
      vegetables: {
        foods: ['bell pepper', 'mushroom', 'carrot', 'fennel', 'potato'],
        maxCount: 2,
        cut: 'chunk',
      },
      sauceTomato: { portions: 1.5 },
    },
    methods: [
      {
        appliances: ['stovetop'],
        steps: [
          'Heat the {oil} in a wide pot over medium-high heat and brown the {chicken} for 3 minutes on each side. Add the {onion+garlic} and cook for 3 minutes.',
          'Add the {sauceTomato+vegetables+oregano+olives} with a splash of water. Cover and simmer for 30 minutes, until the meat is {chicken:doneness}.',
          SERVE_STEW,
        ],
      },
      {
        appliances: ['slow cooker'],
        maxServings: 8,
        steps: [
          'Mix the {onion+garlic+sauceTomato+vegetables+oregano+olives} in the slow cooker and push the {chicken} into the sauce.',
          'Cover and cook on low for 6 hours, until the meat is {chicken:doneness}.',
          SERVE_STEW,
        ],
      },
    ],
  },
  {
    name: 'ratatouille',
    family: 'stew',
    mealTypes: LUNCH_OR_DINNER,
    title: 'Ratatouille[ with {grain}]',
    required: ['eggplant', 'vegetables', 'sauceTomato', 'onion', 'garlic'],
    slots: {
      eggplant: { cut: 'dice' },
      vegetables: { foods: ['zucchini', 'bell pepper'], maxCount: 2, portions: 1.3, cut: 'dice' },
      sauceTomato: { portions: 1.2 },
      oliveOil: { portions: 2.5 },
    },
    methods: [
      {
        appliances: ['stovetop'],
        steps: [
          '[{grain:cook}]',
          'Heat the {oliveOil} in a wide pot over medium-high heat. {eggplant+onion+vegetables:fry}, until golden.',
          'Add the {garlic+thyme+sauceTomato}. Simmer half covered for 15 minutes, until soft and thick.',
          'Season with {salt+pepper}[, stir in the {basil}] and serve[ with the {grain}].',
        ],
      },
    ],
  },
  {
    name: 'tagine',
    family: 'stew',
    mealTypes: DINNER,
    title: 'Moroccan-style chickpea and {vegetable} stew',
    required: ['vegetable', 'chickpeas', 'onion', 'spice'],
    recommended: ['cinnamon'],
    slots: {
      vegetable: {
        foods: ['squash', 'sweet potato', 'carrot', 'eggplant', 'cauliflower', 'zucchini'],
        portions: 1.5,
        cut: 'chunk',
      },
      spice: { foods: ['ras el hanout', 'cumin'] },
      driedFruit: { foods: ['dried apricot', 'raisin', 'date'], cut: 'dice' },
      stockOrWater: { portions: 1.2 },
      cinnamon: { portions: 0.5 },
    },
    methods: [
      {
        appliances: ['stovetop'],
        steps: [
          '[{grain:cook}]',
          SOFTEN_ONION_IN_POT,
          'Stir in the {garlic+ginger+spice+cinnamon}, then the {vegetable+chickpeas+sauceTomato+driedFruit+stockOrWater}. Cover and simmer for 18 minutes, until tender.',
          'Season with {salt}[, add the {lemon+cilantro}] and serve[ over the {grain}].',
        ],
      },
      {
        appliances: ['microwave'],
        steps: [
          SOFTEN_ONION_IN_MICROWAVE,
          'Stir in the {garlic+ginger+spice+cinnamon}. {vegetable:microwave}.',
          'Add the {chickpeas+sauceTomato+driedFruit+stockOrWater} and microwave for {5:scaled-time}, until tender. Crush a few chickpeas to thicken the sauce.',
          'Season with {salt}[, add the {lemon+cilantro}] and serve.',
        ],
      },
      {
        appliances: ['slow cooker'],
        steps: [
          'Stir the {oil+onion+garlic+ginger+spice+cinnamon} together in the slow cooker, then add the {vegetable+chickpeas+sauceTomato+driedFruit+stockOrWater}.',
          'Cover and cook on high for 4 hours, until tender.',
          'Season with {salt}[, add the {lemon+cilantro}] and serve.',
        ],
      },
    ],
  },
  {
    name: 'peanut stew',
    family: 'stew',
    mealTypes: DINNER,
    title: 'West African-style peanut stew with {main:plural}',
    required: ['main', 'peanutButter', 'sauceTomato', 'onion'],
    slots: {
      main: {
        foods: [...CHICKEN_CUTS, 'sweet potato', 'squash', 'eggplant', 'chickpea'],
        maxCount: 2,
        portions: 1.7,
        cut: 'chunk',
      },
      peanutButter: { portions: 2 },
      stockOrWater: { portions: 1.6 },
    },
    methods: [
      {
        appliances: ['stovetop'],
        steps: [
          '[{rice:cook}]',
          SOFTEN_ONION_IN_POT,
          'Stir in the {garlic+ginger+chili+sauceTomato+peanutButter}, then the {stockOrWater}, and bring to a simmer.',
          '{main+greens:simmer}, stirring often, until {main:doneness}.',
          'Season with {salt} and serve[ with the {rice}].',
        ],
      },
    ],
  },
  {
    name: 'fish stew',
    family: 'seafood',
    mealTypes: DINNER,
    title: '{fish:plural} in garlicky tomato sauce',
    required: ['fish', 'sauceTomato', 'onion', 'garlic'],
    slots: {
      fish: { foods: [...WHITE_FISH, 'shrimp'], cut: 'chunk' },
      sauceTomato: { portions: 1.7 },
      water: { portions: 0.5 },
    },
    methods: [
      {
        appliances: ['stovetop'],
        steps: [
          SOFTEN_ONION_IN_POT,
          'Add the {garlic+paprika+sauceTomato+water+olives+capers} and simmer for 10 minutes.',
          '{fish:simmer}, covered, until {fish:doneness}.',
          SERVE_STEW,
        ],
      },
    ],
  },
  {
    name: 'sausage stew',
    family: 'stew',
    mealTypes: DINNER,
    title: '{sausage} and {beans} stew',
    required: ['sausage', 'beans', 'sauceTomato', 'onion'],
    slots: {
      sausage: { foods: ['sausage', 'chorizo', 'smoked sausage'], cut: 'chunk' },
      beans: { foods: ['white bean', 'chickpea', 'canned lentil', 'bean', 'kidney bean'] },
      water: { portions: 0.5 },
    },
    methods: [
      {
        appliances: ['stovetop'],
        steps: [
          'Heat the {oil} in a large pot over medium heat and cook the {sausage+onion} for 7 minutes, until browned.',
          'Add the {garlic+thyme+sauceTomato+beans+water} and simmer for 15 minutes, until the sauce is thick and the meat is {sausage:doneness}. [{greens:simmer}.]',
          SERVE_STEW,
        ],
      },
    ],
  },
  {
    name: 'pulled meat',
    family: 'sandwich',
    mealTypes: DINNER,
    title: 'Barbecue pulled {meat} buns',
    required: ['meat', 'sauce', 'bun', 'onion'],
    slots: {
      meat: { foods: ['pork shoulder', 'stewing beef'], portions: 1.2, cut: 'chunk' },
      sauce: { foods: ['barbecue sauce'], portions: 1.5 },
      bun: { foods: ['burger bun', 'bread roll'] },
      onion: { cut: 'slice' },
      water: { portions: 0.6 },
    },
    methods: [
      {
        appliances: ['slow cooker'],
        steps: [
          'Rub the {meat} with {paprika+salt+pepper}. Put in the slow cooker with the {onion+garlic+water}.',
          'Cover and cook on low for 8 hours, until the meat falls apart.',
          SHRED_MEAT,
        ],
      },
      {
        appliances: ['pressure cooker'],
        steps: [
          'Rub the {meat} with {paprika+salt+pepper}. Put in the pressure cooker with the {onion+garlic+water}, topping up to its minimum liquid level.',
          'Cook at high pressure for 45 minutes, then let the pressure drop by itself for 15 minutes. The meat should fall apart.',
          SHRED_MEAT,
        ],
      },
    ],
  },
  {
    name: 'pot beans',
    family: 'stew',
    mealTypes: LUNCH_OR_DINNER,
    title: 'Brothy {beans:plural} with garlic',
    required: ['beans', 'onion', 'garlic'],
    slots: {
      beans: { foods: ['dried bean', 'dried chickpea'] },
      water: { portions: 3.5 },
      oliveOil: { portions: 2 },
      carrot: { portions: 0.5, cut: 'chunk' },
    },
    methods: [
      {
        appliances: ['pressure cooker'],
        maxServings: 6,
        steps: [
          'Put the {beans+water+onion+garlic+carrot+thyme+oliveOil} in the pressure cooker, filling it no more than halfway.',
          'Cook at high pressure for 45 minutes, then let the pressure drop by itself for 20 minutes. The {beans} must be soft right through; if not, cook them longer.',
          SERVE_STEW,
        ],
      },
      {
        appliances: ['stovetop'],
        steps: [
          'Cover the {beans} with plenty of water in a large pot, bring to a boil and let soak off the heat for 1 hour. Drain.',
          'Add the measured {water}, bring to a boil and boil hard for 10 minutes, which makes dried beans safe to eat.',
          'Add the {onion+garlic+carrot+thyme+oliveOil} and simmer half covered for 60 to 90 minutes, until soft right through, topping up with water to keep them covered.',
          SERVE_STEW,
        ],
      },
    ],
  },
  {
    name: 'braised vegetables',
    family: 'stew',
    mealTypes: LUNCH_OR_DINNER,
    title: 'Tomato-braised {vegetable:plural} with {grain}',
    required: ['vegetable', 'sauceTomato', 'grain', 'onion', 'garlic'],
    slots: {
      vegetable: {
        foods: ['green bean', 'okra', 'cauliflower', 'cabbage', 'zucchini', 'pea', 'eggplant', 'fennel'],
        portions: 1.8,
        cut: 'chunk',
      },
      oil: { foods: ['olive oil'], portions: 2.5 },
      water: { portions: 0.5 },
    },
    methods: [
      {
        appliances: ['stovetop'],
        steps: [
          '{grain:cook}',
          SOFTEN_ONION_IN_POT,
          'Add the {garlic+oregano+vegetable+sauceTomato+water}. Cover and simmer for 15 minutes, until very tender.',
          'Season with {salt+pepper} and serve over the {grain}. [Finish with the {feta+lemon+parsley}.]',
        ],
      },
    ],
  },
  {
    name: 'adobo',
    family: 'stew',
    mealTypes: DINNER,
    title: '{chicken} adobo with {rice}',
    required: ['chicken', 'soySauce', 'vinegar', 'garlic', 'rice'],
    slots: {
      chicken: { foods: ['chicken thigh', ...BONE_IN_CHICKEN, 'chicken'], cut: 'whole' },
      vinegar: { foods: ['rice vinegar', 'vinegar'], portions: 3 },
      garlic: { portions: 2 },
      water: { portions: 0.7 },
      soySauce: { portions: 1.3 },
    },
    methods: [
      {
        appliances: ['stovetop'],
        steps: [
          'Heat the {oil} in a wide pot over medium-high heat and brown the {chicken} for 3 minutes on each side.',
          'Add the {garlic+soySauce+vinegar+water} and plenty of {pepper}. Cover and simmer for 25 minutes, until the meat is {chicken:doneness}.',
          'Meanwhile, {rice:cook}',
          'Uncover the pot and boil for 5 minutes, until the sauce is glossy. Serve over the {rice}.',
        ],
      },
    ],
  },
  {
    name: 'stroganoff',
    family: 'stew',
    mealTypes: DINNER,
    title: '{meat+mushrooms} stroganoff with {side:plural}',
    required: ['mushrooms', 'sourCream', 'onion', 'side'],
    slots: {
      meat: { foods: ['steak', 'beef', 'pork tenderloin', ...CHICKEN_CUTS], portions: 0.8, cut: 'slice' },
      mushrooms: { portions: 1.5 },
      sourCream: { foods: ['sour cream', 'crème fraîche', 'cream', 'soy cream'], portions: 2 },
      side: { foods: ['pasta', 'rice', 'brown rice'], usesProcedure: true },
      stockOrWater: { portions: 0.6 },
    },
    methods: [
      {
        appliances: ['stovetop'],
        steps: [
          '{side:cook}',
          'Heat the {oil} in a large frying pan over medium-high heat. [{meat:fry}, until {meat:doneness}, and lift out.] {mushrooms+onion:fry}, until browned.',
          'Stir in the {garlic+paprika+mustard+stockOrWater} and simmer for 3 minutes. Over low heat, stir in the {sourCream+meat} and warm through without boiling.',
          'Season with {salt+pepper} and serve over the {side}[ with the {parsley}].',
        ],
      },
    ],
  },
  {
    name: 'cabbage roll skillet',
    family: 'stew',
    mealTypes: DINNER,
    title: '{meat} and cabbage skillet[ with {rice}]',
    required: ['meat', 'cabbage', 'sauceTomato', 'onion'],
    slots: { meat: { foods: GROUND_MEATS }, cabbage: { portions: 1.5 } },
    methods: [
      {
        appliances: ['stovetop'],
        steps: [
          '[{rice:cook}]',
          'Heat the {oil} in a deep frying pan over medium-high heat. {meat+onion:fry}, until the meat is {meat:doneness}.',
          'Stir in the {garlic+paprika+cabbage+sauceTomato}. Cover and simmer for 15 minutes, until soft.',
          'Season with {salt+pepper} and serve[ over the {rice}].',
        ],
      },
    ],
  },

  {
    name: 'chicken stew',
    family: 'stew',
    mealTypes: LUNCH_OR_DINNER,
    title: '{chicken} stew with {vegetables:plural}',
    required: ['chicken', 'vegetables', 'onion'],
    slots: {
      chicken: { foods: CHICKEN_CUTS, cut: 'chunk' },
      vegetables: {
        foods: [
          'potato',
          'carrot',
          'sweet potato',
          'leek',
          'mushroom',
          'parsnip',
          'celery',
          'green bean',
          'pea',
        ],
        minCount: 2,
        maxCount: 3,
        portions: 2,
        cut: 'chunk',
      },
      stockOrWater: { portions: 1.6 },
    },
    methods: [
      {
        appliances: ['stovetop'],
        steps: [
          'Heat the {oil} in a large pot over medium-high heat and brown the {chicken+onion} for 5 minutes.',
          'Add the {vegetables+garlic+thyme+stockOrWater}. Bring to a simmer, cover and cook for 16 minutes, until the vegetables are soft and the meat is {chicken:doneness}.',
          THICKEN_STEW,
        ],
      },
      {
        appliances: ['slow cooker'],
        steps: [
          'Put the {vegetables+onion+garlic+thyme+stockOrWater} in the slow cooker and lay the {chicken} on top.',
          'Cover and cook on high for 4 hours, until the vegetables are soft and the meat is {chicken:doneness}.',
          THICKEN_STEW,
        ],
      },
      {
        appliances: ['microwave'],
        steps: [
          SOFTEN_ONION_IN_MICROWAVE,
          '{vegetables:microwave}.',
          'Stir in the {chicken+garlic+thyme+stockOrWater}. Cover and microwave for {8:scaled-time}, stirring twice. Let stand for 3 minutes, and check that the meat is {chicken:doneness}.',
          THICKEN_STEW,
        ],
      },
    ],
  },
];
