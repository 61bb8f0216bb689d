import type { Dish } from '../dish';
import { MILKS, SMOOTHIE_FRUITS } from '../foods/food-lists';
import { BREAKFAST } from './shared-steps';

const BLEND = {
  text: 'Blend on high for 1 minute, until smooth.',
  servingsPerBatch: 3,
  unstatedMinutes: 0.5,
};

export const SMOOTHIE_DISHES: readonly Dish[] = [
  {
    name: 'fruit smoothie',
    family: 'smoothie',
    mealTypes: BREAKFAST,
    title: '{fruit} smoothie',
    required: ['fruit', 'milk'],
    slots: {
      fruit: { foods: SMOOTHIE_FRUITS, maxCount: 2, portions: 2, cut: 'chunk' },
      milk: { portions: 1.8 },
      yogurt: { portions: 0.4 },
    },
    methods: [
      {
        appliances: ['blender'],
        steps: [
          'Pour the {milk} into the blender and add the {fruit+yogurt+syrup}.',
          BLEND,
          'Serve at once.',
        ],
      },
    ],
  },
  {
    name: 'green smoothie',
    family: 'smoothie',
    mealTypes: BREAKFAST,
    title: 'Green smoothie with {greens+fruit+banana}',
    required: ['greens', 'banana'],
    slots: {
      greens: { foods: ['spinach', 'kale'], portions: 0.5 },
      fruit: { foods: ['mango', 'pineapple', 'apple', 'pear', 'kiwi'], cut: 'chunk' },
      liquid: { foods: ['orange juice', 'apple juice', 'coconut water', 'water'], portions: 1.8 },
    },
    methods: [
      {
        appliances: ['blender'],
        steps: [
          'Put the {liquid+greens} in the blender, then add the {banana+fruit+seeds}.',
          BLEND,
          'Serve at once.',
        ],
      },
    ],
  },
  {
    name: 'nut butter smoothie',
    family: 'smoothie',
    mealTypes: BREAKFAST,
    title: '{nutButter} and banana smoothie',
    required: ['banana', 'nutButter', 'milk'],
    slots: { milk: { portions: 2.5 }, oats: { portions: 0.4 } },
    methods: [
      {
        appliances: ['blender'],
        steps: [
          'Pour the {milk} into the blender and add the {banana+nutButter+oats+cinnamon}.',
          BLEND,
          'Serve at once.',
        ],
      },
    ],
  },
  {
    name: 'oat smoothie',
    family: 'smoothie',
    mealTypes: BREAKFAST,
    title: '{berries}, banana and oat smoothie',
    required: ['berries', 'banana', 'oats'],
    slots: { liquid: { foods: [...MILKS, 'orange juice', 'water'], portions: 1.8 }, oats: { portions: 0.5 } },
    methods: [
      {
        appliances: ['blender'],
        steps: [
          'Grind the {oats+seeds} in the blender for 20 seconds, then add the {liquid+banana+berries}.',
          BLEND,
          'Serve at once, before it thickens.',
        ],
      },
    ],
  },
  {
    name: 'lassi',
    family: 'smoothie',
    mealTypes: BREAKFAST,
    title: '{fruit} lassi',
    required: ['fruit', 'yogurt'],
    recommended: ['sweetener'],
    slots: {
      fruit: { foods: ['mango', 'strawberry', 'peach', 'banana', 'papaya'], portions: 1.3, cut: 'chunk' },
      water: { portions: 0.6 },
      spice: { foods: ['cardamom'] },
    },
    methods: [
      {
        appliances: ['blender'],
        steps: ['Put the {fruit+yogurt+water+spice+sweetener} in the blender.', BLEND, 'Serve cold.'],
      },
    ],
  },
];
