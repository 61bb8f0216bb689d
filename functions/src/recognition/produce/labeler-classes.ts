const CATEGORY_CLASS_INDEXES = {
  bottle: 321,
  box: 157,
  container: 12,
  drink: 167,
  food: 221,
  fruit: 231,
  furniture: 492,
  homeAppliance: 54,
  packagedGoods: 5,
  tinCan: 199,
  vegetable: 536,
} as const;

const FOOD_CLASS_INDEXES = {
  apple: 26,
  artichoke: 312,
  asparagus: 501,
  bagel: 82,
  banana: 469,
  beer: 29,
  bellPepper: 596,
  bread: 448,
  broccoli: 590,
  cabbage: 543,
  cake: 552,
  cantaloupe: 606,
  carrot: 544,
  cheese: 113,
  coconut: 527,
  commonFig: 305,
  cookie: 149,
  croissant: 34,
  cucumber: 35,
  doughnut: 599,
  egg: 246,
  grape: 252,
  grapefruit: 593,
  juice: 139,
  lemon: 463,
  mango: 545,
  milk: 341,
  muffin: 124,
  mushroom: 346,
  orange: 515,
  pasta: 372,
  peach: 526,
  pear: 375,
  pineapple: 548,
  pizza: 381,
  pomegranate: 598,
  potato: 371,
  pumpkin: 374,
  radish: 36,
  salad: 563,
  shrimp: 611,
  squash: 534,
  strawberry: 422,
  tomato: 424,
  watermelon: 605,
  wineBottle: 145,
  zucchini: 168,
} as const;

/** Indexes into the labeler's 631 outputs, for the classes that fusion reads. The checksum pins the order. */
export const LABELER_CLASS_INDEXES = { ...CATEGORY_CLASS_INDEXES, ...FOOD_CLASS_INDEXES };

export type LabelerClass = keyof typeof LABELER_CLASS_INDEXES;

export const FOOD_CLASSES = Object.keys(FOOD_CLASS_INDEXES) as LabelerClass[];

/** Independent sigmoid scores from 0 to 1. */
export type ClassScores = Record<LabelerClass, number>;
