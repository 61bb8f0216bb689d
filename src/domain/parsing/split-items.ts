import chunk from 'lodash/chunk';
import { findFood } from '@domain/food/find-food';
import { hasOnlyDescriptors } from './descriptors';
import { matchAmount, parseAmountText } from './match-amount';
import { isUnitText } from './match-unit';
import { isNote, isQualifier, stripInlineNote, stripOptionalMarker } from './notes';
import { MAX_ITEM_LENGTH, parseLine } from './parse-line';
import { joinClauses, splitClauses, type Clause } from './split-clauses';

const ITEM_DELIMITER = /^(?:[,;\t|，、،]| [•·] )/;
const LEADING_CONJUNCTION = /^(?:and|&) /i;
// Not the "and" of a mixed number: "1 and 1/2", "two and a half".
const CONJUNCTION = / (?:and|&|\+) (?!(?:a|one) half\b)(?!(?<=\d (?:and|&) )(?:\d\/\d|[¼-¾⅐-⅞]))/;
// Dictation puts nothing but a space between two items: "2 eggs 3 lemons".
const SPACE_BEFORE_NUMBER = /(?<=[a-z]{2})(?<!and) (?=\d)/;
const ITEM_BOUNDARY = new RegExp(`(${CONJUNCTION.source}|${SPACE_BEFORE_NUMBER.source})`, 'i');
/** Bounds the parsing time, because each boundary parses the text before it again. */
const MAX_BOUNDARY_COUNT = 12;
const DISH_NAME =
  /\b(?:mac(?:aroni)? (?:and|&) cheese|fish (?:and|&) chips|pork (?:and|&) beans|cookies? (?:and|&) cream|(?:salt (?:and|&) (?:vinegar|pepper)|cheese (?:and|&) onion|sour cream (?:and|&) (?:onion|chive)) (?:crisps|chips))/i;

/** Whether `text` has only an amount and descriptors so far, as in "2 large" or "1 lb boneless". */
function lacksName(text: string): boolean {
  const itemText = stripOptionalMarker(text);
  if (findFood(itemText)) return false;
  const rest = (matchAmount(itemText)?.rest ?? itemText).trim();
  return rest === '' || hasOnlyDescriptors(rest) || isUnitText(rest);
}

function startsNewItem(clause: Clause, nameText: string): boolean {
  if (!ITEM_DELIMITER.test(clause.source)) return false;
  const text = clause.text.replace(LEADING_CONJUNCTION, '');
  if (findFood(text)) return !isNote(text);
  if (isQualifier(text, nameText)) return false;
  const amount = matchAmount(text);
  return !isNote(amount ? stripInlineNote(amount.rest.trim()) : text);
}

function splitAtDelimiters(line: string): string[] {
  const clauses = splitClauses(line);
  if (clauses.some(({ text }) => text.length > MAX_ITEM_LENGTH)) return [line];
  const items: Clause[][] = [[]];
  let nameText: string | null = null;
  for (const clause of clauses) {
    if (nameText !== null && startsNewItem(clause, nameText)) {
      items.push([]);
      nameText = null;
    }
    items.at(-1)?.push(clause);
    if (nameText === null && !clause.isBracketed && !lacksName(clause.text)) nameText = clause.text;
  }
  if (items.length === 1) return [line];
  return items.map((item) => joinClauses(item).replace(LEADING_CONJUNCTION, ''));
}

function areSeparateItems(leftText: string, separator: string, rightText: string): boolean {
  const left = parseLine(leftText);
  const right = parseLine(rightText);
  const isInsideBrackets = leftText.lastIndexOf('(') > leftText.lastIndexOf(')');
  if (!left.ok || !right.ok || isInsideBrackets || parseAmountText(rightText)) return false;
  const hasTwoAmounts = left.value.quantity !== null && right.value.quantity !== null;
  const hasTwoFoods = Boolean(findFood(left.value.name) && findFood(right.value.name));
  if (separator === ' ') return hasTwoAmounts && hasTwoFoods;
  if (hasTwoAmounts || matchAmount(rightText)) return !isNote(right.value.name);
  // The conjunction of "2 lemons, zest and juice" is inside a note.
  if (leftText.includes(', ')) return false;
  const combinedName = left.value.name + separator + rightText;
  return hasTwoFoods && !DISH_NAME.test(combinedName) && !findFood(combinedName);
}

function splitAtConjunctions(text: string): string[] {
  if (text.length > MAX_ITEM_LENGTH) return [text];
  // The capture group makes split alternate between a separator and the text after it.
  const [firstPart = '', ...otherParts] = text.split(ITEM_BOUNDARY);
  const boundaries = chunk(otherParts, 2);
  if (boundaries.length > MAX_BOUNDARY_COUNT) return [text];
  const items: string[] = [];
  let currentItem = firstPart;
  for (const [separator = '', part = ''] of boundaries) {
    if (areSeparateItems(currentItem, separator, part)) {
      items.push(currentItem);
      currentItem = part;
    } else {
      currentItem += separator + part;
    }
  }
  return [...items, currentItem];
}

/** Splits "eggs, milk and 2 lemons" into its items. A note or an amount stays with its food. */
export function splitItems(line: string): string[] {
  return splitAtDelimiters(line).flatMap(splitAtConjunctions);
}
