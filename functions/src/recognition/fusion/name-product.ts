import maxBy from 'lodash/maxBy';
import sortBy from 'lodash/sortBy';
import type { Food, FoodCategory } from '@domain/food/food';
import { lookUpTerm } from '@domain/food/food-index';
import { singularizeWord } from '@domain/food/inflect-word';
import { isKindOf } from '@domain/food/match-food';
import { tokenizeName } from '@domain/food/tokenize-name';
import { LIKELY_CONFIDENCE } from '@domain/scan/detection';
import { FLAVOR_TERMS } from './data/label-words';
import type { Mention } from './find-mentions';

/** Of two foods on one label, the less processed is the flavor or an ingredient of the other. */
const PROCESSING_LEVELS: readonly (readonly FoodCategory[])[] = [
  ['herb', 'spice', 'sweetener'],
  ['fruit', 'vegetable', 'nut', 'seed', 'oil', 'baking'],
  ['meat', 'seafood', 'egg', 'legume', 'plant-protein', 'dairy'],
  ['grain', 'pasta', 'bread', 'dairy-alternative'],
  ['condiment', 'drink', 'alcohol'],
  ['stock', 'snack', 'dessert', 'prepared'],
];

/** The probability that a correctly read term is the product, by the role of the term. */
const ROLE_CONFIDENCES = { name: 0.93, brand: 0.8, flavor: 0.4, ingredient: 0.2 };
/** A name printed this much smaller than another is a detail, such as a serving suggestion. */
const MIN_RELATIVE_HEIGHT = 0.35;
const SAME_TITLE_HEIGHT_RATIO = 0.8;

export interface ProductName {
  food: Food;
  confidence: number;
  /** The mention that determined the name. */
  head: Mention;
}

function getRole({ term, isIngredient }: Mention): keyof typeof ROLE_CONFIDENCES {
  if (isIngredient) return 'ingredient';
  if (term.source === 'brand') return 'brand';
  const isSingularFruitOrNut =
    ['fruit', 'nut'].includes(term.food.category) &&
    term.words.length === 1 &&
    singularizeWord(term.key) === term.key;
  return isSingularFruitOrNut || FLAVOR_TERMS.has(term.key) ? 'flavor' : 'name';
}

function getConfidence(mention: Mention): number {
  return mention.readConfidence * ROLE_CONFIDENCES[getRole(mention)];
}

function getProcessingRank({ term }: Mention): number {
  const level = PROCESSING_LEVELS.findIndex((categories) => categories.includes(term.food.category));
  // A brand yields to a name of its own level: Tropicana apple juice is not orange juice.
  const brandPenalty = term.source === 'brand' ? 0.5 : 0;
  // Milk and cream yield to the dairy foods that are made from them.
  const baseDairyPenalty = isKindOf(term.food.name, 'milk') || term.food.name === 'cream' ? 0.25 : 0;
  return level - brandPenalty - baseDairyPenalty;
}

function getHeight({ line }: Mention): number {
  return line.geometry.height;
}

function selectHead(mentions: readonly Mention[]): Mention | undefined {
  const credible = mentions.filter((mention) => getConfidence(mention) >= LIKELY_CONFIDENCE);
  if (credible.length === 0) return maxBy(mentions, getConfidence);

  const nameHeight = Math.max(0, ...credible.filter(({ term }) => term.source !== 'brand').map(getHeight));
  const prominent = credible.filter((mention) => getHeight(mention) >= nameHeight * MIN_RELATIVE_HEIGHT);
  const topRank = Math.max(...prominent.map(getProcessingRank));
  const mostProcessed = prominent.filter((mention) => getProcessingRank(mention) === topRank);
  const titleHeight = Math.max(...mostProcessed.map(getHeight));
  const title = mostProcessed.filter(
    (mention) => getHeight(mention) >= titleHeight * SAME_TITLE_HEIGHT_RATIO,
  );
  // The last noun is the head of an English phrase: chicken sausage is sausage.
  return sortBy(title, ({ line }) => line.geometry.centerY, 'wordIndex').at(-1);
}

/** True for the two foods in "Rice & Pasta", which do not form one name. */
function areJoinedByConjunction(first: Mention, second: Mention): boolean {
  const [startIndex, endIndex] = sortBy([first.wordIndex, second.wordIndex]);
  return first.line === second.line && first.line.words.slice(startIndex, endIndex).includes('and');
}

/** Joins words printed apart, such as "Almond" and "Milk", or prefers a kind, such as cheddar to cheese. */
function refineFood(head: Mention, modifier: Mention): Food | null {
  const { food } = head.term;
  if (modifier.term.food === food || modifier.isIngredient || modifier.readConfidence < LIKELY_CONFIDENCE)
    return null;
  if (isKindOf(modifier.term.food.name, food.name)) return modifier.term.food;
  if (getProcessingRank(modifier) > getProcessingRank(head)) return null;
  if (areJoinedByConjunction(head, modifier)) return null;
  // A drink brand implies only the last word of its food: Tropicana with "Grapefruit" is grapefruit juice.
  const isDrinkBrand = head.term.source === 'brand' && / (juice|milk)$/.test(food.name);
  const headWords = tokenizeName(food.name).slice(isDrinkBrand ? -1 : 0);
  return lookUpTerm([...modifier.term.words, ...headWords]);
}

/** Names the one product that all of `mentions` are printed on. */
export function nameProduct(mentions: readonly Mention[]): ProductName | null {
  const head = selectHead(mentions);
  if (head === undefined) return null;
  const [food = head.term.food] = mentions.flatMap((mention) => refineFood(head, mention) ?? []);
  const supporting = mentions.filter(
    (mention) => mention === head || isKindOf(food.name, mention.term.food.name),
  );
  return { food, confidence: Math.max(...supporting.map(getConfidence)), head };
}
