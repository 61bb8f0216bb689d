import type { HsvColor } from '../../finder';
import type { LabelerClass } from '../../produce/labeler-classes';

/** How a labeler class becomes evidence for a catalog food. */
export interface AppearanceRule {
  food: string;
  labelerClass: LabelerClass;
  /** Scales the class score. It is 1 unless the class also responds to foods that the labeler does not know. */
  reliability?: number;
  /** The rule applies only to an object of such a color. */
  hasColor?: (color: HsvColor) => boolean;
  /** Foods without a class of their own that the labeler assigns to this one. They are only alternatives. */
  lookalikes?: string;
}

/** Too low to list a detection. It yields only a guess for an unnamed object. */
const GUESS_RELIABILITY = 0.15;
const LOW_RELIABILITY = 0.35;
const MEDIUM_RELIABILITY = 0.6;
/** Enough for Likely and not for Sure: the class scores as high on a lookalike as on its own food. */
const HIGH_RELIABILITY = 0.8;

function isGreen({ hue, saturation }: HsvColor): boolean {
  return hue >= 68 && hue < 170 && saturation >= 0.3;
}

function isOrangeOrYellow({ hue, saturation }: HsvColor): boolean {
  return hue >= 25 && hue < 60 && saturation >= 0.5;
}

function isDarkBlue({ hue, value }: HsvColor): boolean {
  return hue >= 190 && hue < 260 && value < 0.5;
}

function isNearlyBlack(color: HsvColor): boolean {
  return color.value < 0.22 && (color.hue >= 240 || color.hue < 20);
}

function isRed({ hue, saturation }: HsvColor): boolean {
  return (hue >= 345 || hue < 15) && saturation >= 0.7;
}

function isWhite({ saturation, value }: HsvColor): boolean {
  return saturation < 0.3 && value >= 0.6;
}

function isTanOrPink({ hue, saturation }: HsvColor): boolean {
  return (hue >= 300 || hue < 40) && saturation >= 0.3 && saturation < 0.6;
}

export const APPEARANCE_RULES: readonly AppearanceRule[] = [
  { food: 'apple', labelerClass: 'apple', lookalikes: 'onion' },
  { food: 'artichoke', labelerClass: 'artichoke', reliability: LOW_RELIABILITY, lookalikes: 'cauliflower' },
  { food: 'asparagus', labelerClass: 'asparagus', lookalikes: 'green bean, green onion' },
  { food: 'bagel', labelerClass: 'bagel', reliability: MEDIUM_RELIABILITY },
  { food: 'banana', labelerClass: 'banana' },
  { food: 'beer', labelerClass: 'beer', reliability: MEDIUM_RELIABILITY, lookalikes: 'soda' },
  { food: 'bell pepper', labelerClass: 'bellPepper', lookalikes: 'chili pepper' },
  {
    food: 'blueberry',
    labelerClass: 'grape',
    hasColor: isDarkBlue,
    reliability: MEDIUM_RELIABILITY,
    lookalikes: 'grape, blackberry',
  },
  { food: 'bread', labelerClass: 'bread' },
  { food: 'broccoli', labelerClass: 'broccoli', lookalikes: 'cauliflower, kale' },
  { food: 'cabbage', labelerClass: 'cabbage', reliability: HIGH_RELIABILITY, lookalikes: 'lettuce, spinach' },
  { food: 'cake', labelerClass: 'cake' },
  { food: 'cantaloupe', labelerClass: 'cantaloupe', reliability: MEDIUM_RELIABILITY },
  { food: 'carrot', labelerClass: 'carrot', lookalikes: 'sweet potato' },
  { food: 'cheese', labelerClass: 'cheese', lookalikes: 'butter, tofu' },
  {
    food: 'coconut',
    labelerClass: 'coconut',
    reliability: LOW_RELIABILITY,
    lookalikes: 'onion, avocado, kiwi',
  },
  { food: 'cookie', labelerClass: 'cookie', reliability: LOW_RELIABILITY, lookalikes: 'ginger, cauliflower' },
  { food: 'croissant', labelerClass: 'croissant', reliability: MEDIUM_RELIABILITY },
  { food: 'cucumber', labelerClass: 'cucumber', lookalikes: 'zucchini' },
  { food: 'doughnut', labelerClass: 'doughnut', reliability: MEDIUM_RELIABILITY },
  { food: 'egg', labelerClass: 'egg', hasColor: ({ saturation }) => saturation < 0.75 },
  {
    food: 'fig',
    labelerClass: 'commonFig',
    reliability: LOW_RELIABILITY,
    lookalikes: 'onion, eggplant, garlic',
  },
  {
    food: 'grape',
    labelerClass: 'grape',
    hasColor: (color) => !isDarkBlue(color),
    lookalikes: 'olive, cherry',
  },
  { food: 'grapefruit', labelerClass: 'grapefruit', reliability: MEDIUM_RELIABILITY },
  { food: 'lemon', labelerClass: 'lemon', hasColor: (color) => !isGreen(color), lookalikes: 'lime' },
  {
    food: 'lettuce',
    labelerClass: 'salad',
    reliability: MEDIUM_RELIABILITY,
    lookalikes: 'spinach, cilantro, parsley',
  },
  { food: 'lime', labelerClass: 'lemon', hasColor: isGreen, lookalikes: 'lemon' },
  {
    food: 'mango',
    labelerClass: 'mango',
    reliability: MEDIUM_RELIABILITY,
    lookalikes: 'lemon, lime, avocado',
  },
  { food: 'milk', labelerClass: 'milk', lookalikes: 'yogurt, cream' },
  { food: 'muffin', labelerClass: 'muffin', reliability: MEDIUM_RELIABILITY },
  { food: 'mushroom', labelerClass: 'mushroom', lookalikes: 'garlic' },
  { food: 'orange', labelerClass: 'orange', reliability: HIGH_RELIABILITY, lookalikes: 'mandarin, lemon' },
  { food: 'orange juice', labelerClass: 'juice', hasColor: isOrangeOrYellow, lookalikes: 'apple juice' },
  { food: 'pasta', labelerClass: 'pasta' },
  {
    food: 'peach',
    labelerClass: 'peach',
    hasColor: (color) => !isRed(color),
    reliability: MEDIUM_RELIABILITY,
    lookalikes: 'nectarine, plum',
  },
  { food: 'pear', labelerClass: 'pear', reliability: MEDIUM_RELIABILITY, lookalikes: 'avocado' },
  { food: 'pineapple', labelerClass: 'pineapple' },
  { food: 'pizza', labelerClass: 'pizza' },
  {
    food: 'pomegranate',
    labelerClass: 'pomegranate',
    reliability: MEDIUM_RELIABILITY,
    lookalikes: 'red onion',
  },
  {
    food: 'potato',
    labelerClass: 'potato',
    reliability: HIGH_RELIABILITY,
    lookalikes: 'sweet potato, onion',
  },
  { food: 'pumpkin', labelerClass: 'pumpkin' },
  { food: 'radish', labelerClass: 'radish', lookalikes: 'beet, shallot' },
  { food: 'shrimp', labelerClass: 'shrimp', reliability: MEDIUM_RELIABILITY },
  { food: 'squash', labelerClass: 'squash', reliability: LOW_RELIABILITY, lookalikes: 'eggplant, onion' },
  { food: 'strawberry', labelerClass: 'strawberry', lookalikes: 'raspberry' },
  { food: 'tomato', labelerClass: 'tomato' },
  { food: 'watermelon', labelerClass: 'watermelon' },
  {
    food: 'wine',
    labelerClass: 'wineBottle',
    reliability: MEDIUM_RELIABILITY,
    lookalikes: 'olive oil, vinegar',
  },
  { food: 'zucchini', labelerClass: 'zucchini', lookalikes: 'cucumber' },
  // The labeler knows these only as a vegetable, and the color narrows that down.
  { food: 'eggplant', labelerClass: 'vegetable', hasColor: isNearlyBlack, lookalikes: 'avocado, beet' },
  {
    food: 'garlic',
    labelerClass: 'vegetable',
    hasColor: isWhite,
    reliability: GUESS_RELIABILITY,
    lookalikes: 'cauliflower, onion',
  },
  {
    food: 'onion',
    labelerClass: 'vegetable',
    hasColor: isTanOrPink,
    reliability: GUESS_RELIABILITY,
    lookalikes: 'shallot, ginger',
  },
];
