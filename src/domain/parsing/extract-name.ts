import trimEnd from 'lodash/trimEnd';
import { findFood } from '@domain/food/find-food';
import { singularizeName } from '@domain/food/inflect-name';
import { countLeadingDescriptors, hasOnlyDescriptors, isUnambiguousDescriptor } from './descriptors';
import { isNote, isQualifier, stripInlineNote } from './notes';
import type { Clause } from './split-clauses';

// Products that are sold prepared, so that the preparation is a part of the name.
const PREPARED_PRODUCT =
  /^(?:mashed potato|minced (?:beef|pork|lamb|chicken|turkey|veal|meat)|crushed (?:tomato|pineapple|red pepper|chil|ice)|shredded (?:wheat|coconut)|seeded (?:bread|loaf|roll|bun))/i;
// A product when it is measured ("400 g chopped tomatoes"), a preparation when counted ("2 chopped tomatoes").
const MEASURED_PRODUCT = /^(?:chopped|diced|peeled) (?:plum )?tomatoes/i;
const ACRONYM_IN_MIXED_CASE = /[A-Z]{2}.*[a-z]|[a-z].*[A-Z]{2}/;
const TRAILING_PUNCTUATION = ' .,;:*-–—';

function isProductName(text: string, isCounted: boolean): boolean {
  return PREPARED_PRODUCT.test(text) || (!isCounted && MEASURED_PRODUCT.test(text));
}

/** Removes the leading descriptors of `text`, except those that change the food. */
function stripDescriptors(text: string, isCounted: boolean): string {
  const words = text.split(' ');
  const descriptorCount = countLeadingDescriptors(words);
  const baseName = words.slice(descriptorCount).join(' ');
  if (descriptorCount === 0 || baseName === '') return text;
  const baseFood = findFood(baseName);
  const nameIndex = words.slice(0, descriptorCount).findIndex((word, index) => {
    const candidate = words.slice(index).join(' ');
    if (isProductName(candidate, isCounted)) return true;
    if (MEASURED_PRODUCT.test(candidate)) return false;
    const food = findFood(candidate);
    if (food) return food.name !== findFood(words.slice(index + 1).join(' '))?.name;
    return !baseFood && hasOnlyDescriptors(word) && !isUnambiguousDescriptor(word);
  });
  return nameIndex === -1 ? baseName : words.slice(nameIndex).join(' ');
}

/** Moves a qualifier before `name`, drops a note, and appends any other clause unchanged. */
function applyClause(name: string, { text, source, isBracketed }: Clause): string {
  const canQualify = isBracketed || !findFood(text);
  if (canQualify && isQualifier(text, name)) return `${text} ${name}`;
  if (isNote(text) || (isBracketed && findFood(name))) return name;
  return name + source.replace('\t', ' ');
}

/**
 * Builds the singular name from the clauses of a line whose amount has been removed.
 * `isCounted` is true when the line starts with a number that has no unit.
 */
export function extractName(clauses: Clause[], isCounted: boolean): string {
  const nameIndex = clauses.findIndex(({ text, isBracketed }) => !isBracketed && !hasOnlyDescriptors(text));
  const [nameClause, ...otherClauses] = clauses.slice(Math.max(nameIndex, 0));
  if (!nameClause) return '';
  const nameText = stripInlineNote(trimEnd(nameClause.text, TRAILING_PUNCTUATION));
  const leadingClauses = clauses.slice(0, Math.max(nameIndex, 0));
  const fullName = [...leadingClauses, ...otherClauses].reduce(
    applyClause,
    stripDescriptors(nameText, isCounted),
  );
  const name = singularizeName(fullName);
  return findFood(name) && !ACRONYM_IN_MIXED_CASE.test(name) ? name.toLowerCase() : name;
}
