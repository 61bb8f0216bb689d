import type { Dish } from '../dish';
import { FISH_FILLETS, SIDE_VEGETABLES, STEAMING_VEGETABLES } from '../foods/food-lists';
import { BOIL_POTATOES, DINNER, LUNCH_OR_DINNER } from './shared-steps';

const SEASON_FISH_TRAY =
  'Coat the {vegetables}, and then the {fish}, with the {oliveOil+paprika}. Season with {salt+pepper}.';
const SERVE_FISH_TRAY = 'The fish is ready when it is {fish:doneness}. [Finish with the {softHerb+lemon}.]';

export const SEAFOOD_DISHES: readonly Dish[] = [
  {
    name: 'baked fish',
    family: 'seafood',
    mealTypes: DINNER,
    title: 'Roasted {fish} with {vegetables:plural}',
    required: ['fish', 'vegetables'],
    recommended: ['lemon'],
    slots: {
      fish: { foods: FISH_FILLETS, cut: 'whole' },
      vegetables: {
        foods: [
          'asparagus',
          'broccoli',
          'potato',
          'cherry tomato',
          'green bean',
          'zucchini',
          'bell pepper',
          'fennel',
          'sweet potato',
          'cauliflower',
          'carrot',
        ],
        maxCount: 2,
        portions: 2,
        cut: 'chunk',
      },
      oliveOil: { portions: 2 },
    },
    methods: [
      {
        appliances: ['oven'],
        celsius: 220,
        steps: [SEASON_FISH_TRAY, 'On a lined sheet pan, {vegetables+fish:roast}.', SERVE_FISH_TRAY],
      },
      {
        appliances: ['air fryer'],
        title: 'Air-fryer {fish} with {vegetables:plural}',
        celsius: 200,
        maxServings: 3,
        steps: [SEASON_FISH_TRAY, '{vegetables+fish:air-fry}.', SERVE_FISH_TRAY],
      },
    ],
  },
  {
    name: 'pan-fried fish',
    family: 'seafood',
    mealTypes: LUNCH_OR_DINNER,
    title: 'Pan-fried {fish} with {vegetables+grain:plural}',
    required: ['fish', 'vegetables'],
    recommended: ['lemon'],
    slots: {
      fish: { foods: FISH_FILLETS, cut: 'whole' },
      vegetables: { foods: SIDE_VEGETABLES, portions: 1.4, cut: 'slice' },
      oil: { portions: 2 },
    },
    methods: [
      {
        appliances: ['stovetop'],
        steps: [
          '[{grain:cook}]',
          'Heat half the {oil} in a nonstick frying pan over medium-high heat. {vegetables:fry}, until tender. Move to warm plates.',
          {
            text: 'Season the {fish} with {salt+pepper} and fry in the remaining {oil} for {fish:sear-time} on each side, until {fish:doneness}.',
            servingsPerBatch: 4,
          },
          'Swirl the {butter+capers+lemon} into the pan and spoon over the fish. Serve with the {vegetables+grain}.',
        ],
      },
    ],
  },
  {
    name: 'steamed fish',
    family: 'seafood',
    mealTypes: LUNCH_OR_DINNER,
    title: 'Steamed {fish} with {vegetables+rice:plural}',
    required: ['fish', 'vegetables'],
    recommended: ['seasoning'],
    slots: {
      fish: { foods: FISH_FILLETS, cut: 'whole' },
      vegetables: {
        foods: [
          ...STEAMING_VEGETABLES,
          'asparagus',
          'bok choy',
          'zucchini',
          'mushroom',
          'leek',
          'bell pepper',
          'potato',
        ],
        portions: 1.3,
        cut: 'chunk',
      },
      seasoning: { foods: ['lemon', 'soy sauce', 'tamari', 'lime'] },
    },
    methods: [
      {
        appliances: ['microwave'],
        maxServings: 4,
        steps: [
          '[{rice:cook}]',
          'Put a splash of water in a shallow microwave-safe dish. {vegetables:microwave}, then move to a warm plate.',
          'Lay the {fish} in the dish with the {oil+ginger+seasoning} and a little {salt+pepper}. Cover and microwave for {fish:microwave-time}, then let stand for 2 minutes, until {fish:doneness}.',
          'Spoon the juices over the fish and serve with the {vegetables+rice}.',
        ],
      },
    ],
  },
  {
    name: 'garlic shrimp',
    family: 'seafood',
    mealTypes: LUNCH_OR_DINNER,
    title: 'Garlic {seafood:plural} with {vegetable+side:plural}',
    required: ['seafood', 'garlic', 'side'],
    recommended: ['lemon'],
    slots: {
      seafood: { foods: ['shrimp', 'scallop'], portions: 1.1, cut: 'whole' },
      side: { foods: ['couscous', 'rice', 'quinoa', 'cooked rice', 'brown rice'], usesProcedure: true },
      vegetable: {
        foods: ['zucchini', 'asparagus', 'cherry tomato', 'spinach', 'broccoli', 'bell pepper'],
        cut: 'slice',
      },
      garlic: { portions: 2 },
      oliveOil: { portions: 2 },
    },
    methods: [
      {
        appliances: ['stovetop'],
        steps: [
          '{side:cook}',
          'Heat the {oliveOil} in a large frying pan over medium-high heat. {vegetable+seafood:fry}. The {seafood} should be {seafood:doneness}.',
          'Add the {garlic+chiliFlakes+butter} and toss for 1 minute. Season with {salt}, add the {parsley+lemon} and serve over the {side}.',
        ],
      },
    ],
  },
  {
    name: 'fish cakes',
    family: 'seafood',
    mealTypes: LUNCH_OR_DINNER,
    title: '{fish} and potato cakes',
    required: ['fish', 'potato', 'coating'],
    slots: {
      fish: { foods: ['canned salmon', 'canned tuna', 'tuna', 'smoked mackerel'] },
      potato: { portions: 1.2 },
      coating: { foods: ['breadcrumb', 'flour', 'cornmeal'], portions: 0.35 },
      oil: { portions: 2 },
    },
    methods: [
      {
        appliances: ['stovetop'],
        steps: [
          'Cover the {potato} with salted water in a pot, bring to a boil and cook for 15 minutes. Drain well and mash.',
          {
            text: 'Mix in the {fish+greenOnion+softHerb+mustard} and season with {salt+pepper}. Shape into two cakes per person and press into the {coating}.',
            unstatedMinutes: 4,
          },
          {
            text: 'Heat the {oil} in a frying pan over medium heat and fry for 4 minutes on each side, until crisp.',
            servingsPerBatch: 3,
          },
          '[Serve with the {leaves+mayonnaise}.]',
        ],
      },
    ],
  },
  {
    name: 'mussels',
    family: 'seafood',
    mealTypes: DINNER,
    title: 'Steamed {shellfish:plural} with tomato and garlic',
    required: ['shellfish', 'sauceTomato', 'garlic', 'bread'],
    methods: [
      {
        appliances: ['stovetop'],
        maxServings: 6,
        steps: [
          'Heat the {oliveOil} in a large pot over medium heat. Add the {garlic+chiliFlakes+sauceTomato} and simmer for 6 minutes.',
          'Add the {shellfish}, cover and cook over high heat for {shellfish:simmer-time}, until the shells open. Discard any that stay shut.',
          '[Scatter over the {parsley}.] Serve with the {bread} for the juices.',
        ],
      },
    ],
    slots: { shellfish: { foods: ['mussel', 'clam'] } },
  },
  {
    name: 'pan-fried fish',
    family: 'seafood',
    mealTypes: LUNCH_OR_DINNER,
    title: 'Pan-fried {fish} with crushed potatoes',
    required: ['fish', 'potato'],
    recommended: ['lemon'],
    slots: { fish: { foods: FISH_FILLETS, cut: 'whole' }, fat: { portions: 2.5 } },
    methods: [
      {
        appliances: ['stovetop'],
        steps: [
          BOIL_POTATOES,
          {
            text: 'Meanwhile, heat half the {fat} in a nonstick frying pan over medium heat. Fry the {fish} for {fish:sear-time} on each side, until {fish:doneness}.',
            servingsPerBatch: 4,
          },
          'Drain the {potato} and crush with the remaining {fat}[ and the {softHerb+greenOnion}].',
          'Season both with {salt+pepper}, sprinkle the fish with the {lemon} and serve[ with the {leaves}].',
        ],
      },
    ],
  },
  {
    name: 'pan-fried fish',
    family: 'seafood',
    mealTypes: LUNCH_OR_DINNER,
    title: 'Garlic {fish} with {grain}',
    required: ['fish', 'grain', 'garlic'],
    recommended: ['lemon'],
    slots: {
      fish: { foods: FISH_FILLETS, cut: 'whole' },
      fat: { portions: 2 },
      garlic: { portions: 1.5 },
      salad: { foods: ['cucumber', 'tomato', 'avocado', 'salad green'], maxCount: 2, cut: 'salad' },
    },
    methods: [
      {
        appliances: ['stovetop'],
        steps: [
          '{grain:cook}',
          {
            text: 'Season the {fish} with {salt+pepper}. Heat half the {fat} in a nonstick frying pan over medium heat and fry for {fish:sear-time} on each side, until {fish:doneness}. Lift out.',
            servingsPerBatch: 4,
          },
          'Stir the {garlic} in the remaining {fat} over low heat for 1 minute, then add the {parsley+lemon} and a splash of water.',
          'Spoon over the fish and serve with the {grain+salad}.',
        ],
      },
    ],
  },
];
