import type { Dish } from '../dish';
import { CHICKEN_CUTS, CHILI_BEANS, ROASTING_VEGETABLES, STEAMING_VEGETABLES } from '../foods/food-lists';
import { ANY_MEAL, BREAKFAST_OR_LUNCH, LUNCH, LUNCH_OR_DINNER } from './shared-steps';

const WHISK_PEANUT_SAUCE =
  'Whisk the {peanutButter+soySauce+garlic+ginger+riceAcid}, adding the {water} little by little to make a pourable sauce.';
const SERVE_PEANUT_BOWL =
  'Pile the {vegetables} onto the {rice} and spoon over the sauce. [Top with the {cilantro+chiliFlakes}.]';
const SEASON_ROASTING_VEGETABLES =
  'Toss the {vegetables+chickpeas} with the {oliveOil+warmSpice} and season with {salt+pepper}.';
const SERVE_ROASTED_BOWL = 'Pile onto the {grain}[ and finish with the {dressing+lemon+feta+parsley}].';
const COAT_TOFU =
  'Toss the {tofu} with half the {soySauce}, then with the {starch} and half the {oil}. Toss the {vegetable} with the remaining {oil}.';
const SERVE_TOFU =
  'Serve over the {rice} with the remaining {soySauce}[ and the {hotSauce+sesameSeeds+greenOnion}].';
const SERVE_WARM_BEANS =
  'Crush about half of the {beans}, season with {salt+pepper} and top with the {toppings+lemon+parsley}. [Serve with the {flatbread}.]';

export const BOWL_DISHES: readonly Dish[] = [
  {
    name: 'burrito bowl',
    family: 'bowl',
    mealTypes: LUNCH_OR_DINNER,
    title: '{beans} burrito bowl',
    required: ['beans', 'rice', 'toppings', 'warmSpice'],
    recommended: ['lime'],
    slots: {
      beans: { foods: CHILI_BEANS },
      toppings: {
        foods: ['avocado', 'tomato', 'canned corn', 'lettuce', 'bell pepper'],
        minCount: 2,
        maxCount: 3,
        portions: 1.4,
        cut: 'salad',
      },
    },
    methods: [
      {
        appliances: ['stovetop'],
        steps: [
          '{rice:cook}',
          'Simmer the {beans+oil+garlic+warmSpice} with a splash of water in a saucepan for 5 minutes, and season with {salt}.',
          'Spoon over the {rice} and top with the {toppings+cheese+salsa+cilantro+lime}.',
        ],
      },
      {
        appliances: ['microwave'],
        steps: [
          '{rice:cook}',
          'Mix the {beans+oil+garlic+warmSpice} with a splash of water in another bowl. Cover and microwave on high for {2:scaled-time}, until hot, and season with {salt}.',
          'Spoon over the {rice} and top with the {toppings+cheese+salsa+cilantro+lime}.',
        ],
      },
    ],
  },
  {
    name: 'bibimbap',
    family: 'bowl',
    mealTypes: LUNCH_OR_DINNER,
    title: 'Bibimbap-style bowl with {vegetables:plural}',
    required: ['vegetables', 'rice', 'egg', 'soySauce'],
    recommended: ['chiliSauce', 'sesameOil'],
    slots: {
      vegetables: {
        foods: ['spinach', 'carrot', 'mushroom', 'zucchini', 'bean sprout', 'cabbage', 'bell pepper'],
        minCount: 2,
        maxCount: 3,
        portions: 1.7,
        cut: 'slice',
      },
      egg: { portions: 0.5 },
      chiliSauce: { foods: ['gochujang', 'hot sauce'] },
      oil: { portions: 2 },
    },
    methods: [
      {
        appliances: ['stovetop'],
        steps: [
          '{rice:cook}',
          'Heat half the {oil} in a large frying pan over high heat. {vegetables:stir-fry}. Toss with the {garlic+soySauce} and lift out.',
          'Fry the {egg} in the remaining {oil} over medium heat for 3 minutes, until no runny white is left.',
          'Top the {rice} with the vegetables and {egg}. Add the {sesameOil+chiliSauce} and mix at the table.',
        ],
      },
    ],
  },
  {
    name: 'peanut bowl',
    family: 'bowl',
    mealTypes: LUNCH_OR_DINNER,
    title: '{vegetables} rice bowl with peanut sauce',
    required: ['vegetables', 'rice', 'peanutButter', 'soySauce'],
    slots: {
      vegetables: {
        foods: [...STEAMING_VEGETABLES, 'sweet potato', 'squash'],
        minCount: 2,
        maxCount: 3,
        portions: 2,
        cut: 'chunk',
      },
      peanutButter: { portions: 2 },
      water: { portions: 0.4 },
      garlic: { portions: 0.4 },
    },
    methods: [
      {
        appliances: ['stovetop'],
        steps: [
          '{rice:cook}',
          'Bring a saucepan of water to a boil. {vegetables:simmer}, until just tender, and drain.',
          WHISK_PEANUT_SAUCE,
          SERVE_PEANUT_BOWL,
        ],
      },
      {
        appliances: ['microwave'],
        steps: [
          '{rice:cook}',
          WHISK_PEANUT_SAUCE,
          'Put a splash of water in another microwave-safe bowl. {vegetables:microwave}, until just tender, and drain.',
          SERVE_PEANUT_BOWL,
        ],
      },
    ],
  },
  {
    name: 'sushi bowl',
    family: 'bowl',
    mealTypes: LUNCH_OR_DINNER,
    title: '{fish+toppings} rice bowl',
    required: ['fish', 'rice', 'toppings', 'soySauce'],
    slots: {
      fish: {
        foods: ['canned tuna', 'tuna', 'smoked salmon', 'canned salmon', 'cooked shrimp'],
        cut: 'slice',
      },
      toppings: {
        foods: ['avocado', 'cucumber', 'carrot', 'radish', 'canned corn'],
        maxCount: 3,
        portions: 1.3,
        cut: 'salad',
      },
    },
    methods: [
      {
        appliances: [],
        steps: [
          '{rice:cook}',
          'Arrange the {fish+toppings} over the {rice}.',
          'Drizzle with the {soySauce+riceAcid+mayonnaise+hotSauce}. [Scatter over the {sesameSeeds+greenOnion}.]',
        ],
      },
    ],
  },
  {
    name: 'egg rice bowl',
    family: 'bowl',
    mealTypes: LUNCH_OR_DINNER,
    title: '{main} and egg rice bowl',
    required: ['main', 'egg', 'rice', 'onion', 'soySauce'],
    recommended: ['sweetener'],
    slots: {
      main: { foods: [...CHICKEN_CUTS, 'mushroom', 'tofu'], portions: 0.75, cut: 'chunk' },
      onion: { portions: 1.5, cut: 'slice' },
      egg: { portions: 0.75 },
      stockOrWater: { portions: 0.7 },
      sweetener: { foods: ['sugar', 'honey'], portions: 0.6 },
    },
    methods: [
      {
        appliances: ['stovetop'],
        steps: [
          '{rice:cook}',
          'Simmer the {onion+stockOrWater+soySauce+sweetener} in a covered frying pan for 4 minutes. {main:simmer}, until {main:doneness}.',
          'Lightly beat the {egg} and pour over. Cover and cook for 2 minutes, until set.',
          'Slide onto the {rice}[ and top with the {greenOnion}].',
        ],
      },
      {
        appliances: ['microwave'],
        maxServings: 4,
        steps: [
          '{rice:cook}',
          'Mix the {main+onion+stockOrWater+soySauce+sweetener} in a shallow microwave-safe dish. Cover and microwave on high for {5:scaled-time}, stirring halfway, until {main:doneness}.',
          'Lightly beat the {egg} and pour over. Cover and microwave for {1.5:scaled-time}, until set.',
          'Slide onto the {rice}[ and top with the {greenOnion}].',
        ],
      },
    ],
  },
  {
    name: 'fried egg rice',
    family: 'bowl',
    mealTypes: BREAKFAST_OR_LUNCH,
    title: 'Soy-fried eggs over {rice}[ with {topping:plural}]',
    required: ['egg', 'rice', 'soySauce'],
    slots: {
      topping: { foods: ['kimchi', 'avocado', 'cucumber'], portions: 0.7, cut: 'slice' },
      soySauce: { portions: 0.7 },
    },
    methods: [
      {
        appliances: ['stovetop'],
        steps: [
          '{rice:cook}',
          {
            text: 'Heat the {fat} in a frying pan over medium-high heat and fry the {egg} for 3 minutes, until crisp at the edges with no runny white left.',
            servingsPerBatch: 3,
          },
          'Splash the {soySauce} into the pan, then slide everything onto the {rice}. [Top with the {topping+sesameOil+greenOnion}.]',
        ],
      },
    ],
  },
  {
    name: 'roasted vegetable bowl',
    family: 'bowl',
    mealTypes: LUNCH_OR_DINNER,
    title: '{grain} bowl with roasted {vegetables:plural}',
    required: ['vegetables', 'grain'],
    recommended: ['dressing'],
    slots: {
      vegetables: { foods: ROASTING_VEGETABLES, minCount: 2, maxCount: 2, portions: 2, cut: 'chunk' },
      chickpeas: { portions: 0.7 },
      dressing: { foods: ['tahini', 'hummus', 'pesto'] },
      oliveOil: { portions: 2 },
    },
    methods: [
      {
        appliances: ['air fryer'],
        celsius: 200,
        maxServings: 4,
        steps: [
          '{grain:cook}',
          SEASON_ROASTING_VEGETABLES,
          '{vegetables+chickpeas:air-fry}, shaking once, until browned and tender.',
          SERVE_ROASTED_BOWL,
        ],
      },
      {
        appliances: ['oven'],
        celsius: 220,
        steps: [
          SEASON_ROASTING_VEGETABLES,
          'On a sheet pan, {vegetables+chickpeas:roast}, until browned and tender.',
          'Meanwhile, {grain:cook}',
          SERVE_ROASTED_BOWL,
        ],
      },
    ],
  },
  {
    name: 'crispy tofu bowl',
    family: 'bowl',
    mealTypes: LUNCH_OR_DINNER,
    title: 'Crispy tofu and {vegetable} bowl',
    required: ['tofu', 'vegetable', 'rice', 'soySauce', 'starch'],
    slots: {
      tofu: { foods: ['tofu'], cut: 'chunk' },
      vegetable: {
        foods: ['broccoli', 'green bean', 'bell pepper', 'cauliflower', 'brussels sprout'],
        cut: 'chunk',
      },
      starch: { foods: ['cornstarch'] },
      oil: { portions: 2 },
      soySauce: { portions: 1.4 },
    },
    methods: [
      {
        appliances: ['air fryer'],
        celsius: 200,
        maxServings: 4,
        steps: ['{rice:cook}', COAT_TOFU, '{tofu+vegetable:air-fry}, shaking once, until crisp.', SERVE_TOFU],
      },
      {
        appliances: ['oven'],
        celsius: 220,
        steps: [
          COAT_TOFU,
          'On a lined sheet pan, {tofu+vegetable:roast}, turning once, until crisp.',
          'Meanwhile, {rice:cook}',
          SERVE_TOFU,
        ],
      },
    ],
  },
  {
    name: 'warm breakfast beans',
    family: 'bowl',
    mealTypes: BREAKFAST_OR_LUNCH,
    title: 'Cumin-spiced {beans:plural} with {toppings:plural}',
    required: ['beans', 'toppings', 'cumin', 'garlic'],
    slots: {
      beans: { foods: ['chickpea', 'white bean', 'black bean', 'pinto bean'], portions: 1.3 },
      toppings: {
        foods: ['tomato', 'cucumber', 'avocado', 'bell pepper', 'radish'],
        maxCount: 2,
        cut: 'salad',
      },
      oliveOil: { portions: 2 },
      water: { portions: 0.4 },
    },
    methods: [
      {
        appliances: ['stovetop'],
        steps: [
          'Warm the {oliveOil+garlic+cumin} in a saucepan over medium heat. Add the {beans+water} and simmer for 5 minutes.',
          SERVE_WARM_BEANS,
        ],
      },
      {
        appliances: ['microwave'],
        steps: [
          'Mix the {beans+oliveOil+garlic+cumin+water} in a microwave-safe bowl. Cover and microwave on high for {3:scaled-time}, until very hot.',
          SERVE_WARM_BEANS,
        ],
      },
    ],
  },
  {
    name: 'beans and greens',
    family: 'bowl',
    mealTypes: ANY_MEAL,
    title: 'Garlicky {beans:plural} with {greens:plural}',
    required: ['beans', 'greens', 'garlic'],
    slots: {
      beans: { foods: ['white bean', 'chickpea'], portions: 1.4 },
      greens: { portions: 1.2 },
      garlic: { portions: 1.5 },
      oliveOil: { portions: 2 },
    },
    methods: [
      {
        appliances: ['stovetop'],
        steps: [
          'Warm the {oliveOil+garlic+warmSpice} in a large frying pan over medium heat. Add the {beans} with a splash of water and cook for 4 minutes.',
          '{greens:fry}, until wilted. Season with {lemon+salt+pepper}. [Serve with the {bread}.]',
        ],
      },
      {
        appliances: ['microwave'],
        steps: [
          'Mix the {oliveOil+garlic+warmSpice} with a splash of water in a large microwave-safe bowl. {beans+greens:microwave}, until hot and wilted.',
          'Stir well and season with {lemon+salt+pepper}. [Serve with the {bread}.]',
        ],
      },
    ],
  },
  {
    name: 'hummus bowl',
    family: 'bowl',
    mealTypes: LUNCH,
    title: 'Hummus plate with {vegetables:plural}',
    required: ['hummus', 'vegetables', 'flatbread'],
    slots: {
      hummus: { portions: 2 },
      vegetables: {
        foods: ['cucumber', 'tomato', 'bell pepper', 'carrot', 'radish'],
        maxCount: 3,
        portions: 1.5,
        cut: 'salad',
      },
      chickpeas: { portions: 0.4 },
    },
    methods: [
      {
        appliances: [],
        steps: [
          'Toss the {vegetables+chickpeas+parsley} with the {oliveOil+lemon} and a pinch of {salt}.',
          'Spread the {hummus} on a plate and pile the salad on top[ with the {feta+olives}]. Scoop up with the {flatbread}.',
        ],
      },
    ],
  },

  {
    name: 'chickpea bowl',
    family: 'bowl',
    mealTypes: LUNCH_OR_DINNER,
    title: 'Spiced chickpea and {grain} bowl[ with {salad:plural}]',
    required: ['chickpeas', 'grain', 'warmSpice', 'onion'],
    recommended: ['lemon'],
    slots: {
      onion: { portions: 1.5, cut: 'slice' },
      salad: { foods: ['cucumber', 'tomato', 'avocado', 'carrot', 'bell pepper', 'spinach'], cut: 'salad' },
      oliveOil: { portions: 2 },
    },
    methods: [
      {
        appliances: ['stovetop'],
        steps: [
          '{grain:cook}',
          'Heat the {oliveOil} in a large frying pan over medium-high heat and fry the {onion} for 6 minutes, until golden. Add the {chickpeas+garlic+warmSpice} and fry for 4 minutes. Season with {salt+pepper}.',
          'Spoon over the {grain} and finish with the {salad+yogurtTopping+lemon}.',
        ],
      },
      {
        appliances: ['microwave'],
        steps: [
          '{grain:cook}',
          'Mix the {onion+garlic+warmSpice+oliveOil+chickpeas} in another microwave-safe bowl. Cover and microwave on high for {4:scaled-time}, until the onion is soft. Season with {salt+pepper}.',
          'Spoon over the {grain} and finish with the {salad+yogurtTopping+lemon}.',
        ],
      },
    ],
  },
  {
    name: 'cheesy rice',
    family: 'bowl',
    mealTypes: LUNCH_OR_DINNER,
    title: 'Cheesy {vegetables+ham} rice',
    required: ['rice', 'cheese', 'vegetables'],
    slots: {
      cheese: { portions: 1.6 },
      milk: { portions: 0.4 },
      vegetables: {
        foods: ['broccoli', 'pea', 'spinach', 'corn', 'cauliflower', 'zucchini', 'mushroom', 'bell pepper'],
        maxCount: 2,
        portions: 1.3,
        cut: 'dice',
      },
    },
    methods: [
      {
        appliances: ['microwave'],
        steps: [
          '{rice:cook}',
          'Put the {fat+garlic} in a large microwave-safe bowl. {vegetables:microwave}, until tender.',
          'Stir in the {rice+cheese+ham+milk} and microwave for {1:scaled-time}, until melted. Season with {salt+pepper}.',
        ],
      },
    ],
  },
];
