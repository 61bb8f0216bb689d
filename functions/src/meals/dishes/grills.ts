import type { Dish } from '../dish';
import { CHICKEN_CUTS, GROUND_MEATS } from '../foods/food-lists';
import { DINNER, LUNCH_OR_DINNER } from './shared-steps';

const GRILL_VEGETABLES = {
  foods: ['zucchini', 'bell pepper', 'eggplant', 'asparagus', 'mushroom', 'tomato'],
  maxCount: 2,
  portions: 1.8,
  cut: 'whole',
} as const;
const SHAPE_KOFTA = {
  text: 'Knead the {meat} with the {onion+garlic+warmSpice+parsley} and a good pinch of {salt}. Shape into short sausages about 3 cm thick and brush with the {oil}.',
  unstatedMinutes: 3,
};
const SERVE_KOFTA = 'Serve with the {side+salad+yogurtTopping}.';

export const GRILL_DISHES: readonly Dish[] = [
  {
    name: 'mixed grill',
    family: 'grill',
    mealTypes: DINNER,
    title: 'Grilled {protein:full-name} with {vegetables:plural}',
    required: ['protein', 'vegetables'],
    slots: {
      protein: {
        foods: ['steak', ...CHICKEN_CUTS, 'pork chop', 'lamb chop', 'salmon', 'sausage', 'halloumi'],
        portions: 1.15,
        cut: 'whole',
      },
      vegetables: GRILL_VEGETABLES,
      oil: { portions: 2 },
    },
    methods: [
      {
        appliances: ['grill'],
        celsius: 220,
        steps: [
          'Coat the {vegetables}, and then the {protein}, with the {oil+garlic+oregano}. Season with {salt+pepper}.',
          {
            text: 'Grill the {protein} for {protein:sear-time} on each side, until {protein:doneness}.',
            servingsPerBatch: 8,
          },
          'Meanwhile, grill the {vegetables} for {vegetables:sear-time} on each side, until charred and tender.',
          'Rest on a clean platter for 3 minutes[, sprinkle with the {lemon}] and serve[ with the {bread}].',
        ],
      },
    ],
  },
  {
    name: 'skewers',
    family: 'grill',
    mealTypes: LUNCH_OR_DINNER,
    title: '{protein+vegetables} skewers[ with {grain}]',
    required: ['protein', 'vegetables'],
    slots: {
      protein: {
        foods: [...CHICKEN_CUTS, 'shrimp', 'steak', 'pork tenderloin', 'halloumi', 'paneer', 'tofu'],
        cut: 'chunk',
      },
      vegetables: {
        foods: ['bell pepper', 'zucchini', 'mushroom', 'cherry tomato', 'onion'],
        maxCount: 3,
        portions: 1.4,
        cut: 'chunk',
      },
      oil: { portions: 2 },
    },
    methods: [
      {
        appliances: ['grill'],
        celsius: 220,
        steps: [
          '[{grain:cook}]',
          {
            text: 'Toss the {protein+vegetables} with the {oil+garlic+warmSpice+lemon}, season with {salt+pepper} and thread onto metal skewers.',
            unstatedMinutes: 3,
          },
          'Grill for {protein:sear-time} on each side, until {protein:doneness}.',
          'Serve hot[ with the {grain+yogurtTopping}].',
        ],
      },
    ],
  },
  {
    name: 'grilled vegetables',
    family: 'grill',
    mealTypes: LUNCH_OR_DINNER,
    title: 'Grilled {vegetables:plural} with garlic toast',
    required: ['vegetables', 'bread', 'garlic'],
    slots: {
      vegetables: { ...GRILL_VEGETABLES, minCount: 2, maxCount: 3, portions: 2.3 },
      oliveOil: { portions: 3 },
    },
    methods: [
      {
        appliances: ['grill'],
        celsius: 220,
        steps: [
          'Mix the {oliveOil+garlic+oregano} with some {salt+pepper}, and brush over the {vegetables+bread}.',
          'Grill the {vegetables} for {vegetables:sear-time} on each side, until charred and tender, then the {bread} for 1 minute on each side.',
          'Pile the vegetables onto the toast[ and finish with the {feta+acid+basil}].',
        ],
      },
    ],
  },
  {
    name: 'kofta',
    family: 'grill',
    mealTypes: DINNER,
    title: '{meat} kofta with {side:plural}',
    required: ['meat', 'side', 'onion', 'warmSpice'],
    slots: {
      warmSpice: { foods: ['cumin', 'paprika', 'ras el hanout', 'garam masala'] },
      meat: { foods: ['ground lamb', ...GROUND_MEATS] },
      onion: { portions: 0.6 },
      side: { foods: ['pita', 'couscous', 'rice', 'flatbread'], usesProcedure: true },
      salad: { foods: ['tomato', 'cucumber', 'lettuce'], maxCount: 2, cut: 'salad' },
    },
    methods: [
      {
        appliances: ['grill'],
        celsius: 220,
        steps: [
          '{side:cook}',
          SHAPE_KOFTA,
          'Grill for 10 to 12 minutes, turning often, until {meat:doneness}.',
          SERVE_KOFTA,
        ],
      },
      {
        appliances: ['stovetop'],
        steps: [
          '{side:cook}',
          SHAPE_KOFTA,
          'Cook in a large frying pan over medium-high heat for 10 to 12 minutes, turning often, until {meat:doneness}.',
          SERVE_KOFTA,
        ],
      },
      {
        appliances: ['air fryer'],
        celsius: 190,
        maxServings: 4,
        steps: [
          '{side:cook}',
          SHAPE_KOFTA,
          'Air-fry for 12 minutes, turning once, until {meat:doneness}.',
          SERVE_KOFTA,
        ],
      },
    ],
  },
];
