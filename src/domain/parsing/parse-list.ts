import { createFailure, createSuccess, type Result } from '@core/result';
import { findFood } from '@domain/food/find-food';
import { LIMITS } from '@domain/validation/limits';
import { cleanLine } from './clean-line';
import { flattenTables } from './flatten-tables';
import { getHeadingText, isListHeading, isMarkedHeading } from './headings';
import { findLocation } from './locations';
import { isTextTooLong, splitLines } from './normalize-text';
import { isNote } from './notes';
import { parseLine, type LineProblem, type ParsedLine } from './parse-line';
import { isMetadataLine } from './recipe-metadata';
import { splitItems } from './split-items';

export interface ParsedEntry {
  /** The item as it was typed, without its bullet or list number. */
  text: string;
  result: Result<ParsedLine, LineProblem>;
}

export type ListProblem = 'text-too-long' | 'too-many-lines';

// Words that can name a food, but that name a group of foods when they are formatted as a heading.
const GROUP_NAME =
  /^(?:base|batter|cake|crust|dough|dressing|drinks|filling|frosting|fruits?|garnish|glaze|herbs|icing|marinade|meats?|salad|sauce|snacks|spices|toppings?|veg|vegetables|veggies)$/i;
const LABELED_LINE = /^([^:]{1,50}):\s(.+)$/;
const OPTIONAL_WORD = /\boptional\b/i;

/** Whether `text` has an amount or names a known food. */
export function isItemText(text: string): boolean {
  const result = parseLine(text);
  return result.ok && (result.value.quantity !== null || Boolean(findFood(result.value.name)));
}

function isSectionHeading(line: string): boolean {
  if (isListHeading(line)) return true;
  const text = getHeadingText(line);
  return isMarkedHeading(line) && (GROUP_NAME.test(text) || !isItemText(text));
}

/** Splits "Dairy: milk, cheese" into its heading and its items. Either part can be absent. */
function splitHeading(line: string, isLastLine: boolean): { heading: string | null; itemsText: string } {
  // A heading needs a line below it, so a final line is always an item.
  if (!isLastLine && isSectionHeading(line)) return { heading: line, itemsText: '' };
  const itemsText = cleanLine(line);
  const [, label = '', labeledText = ''] = LABELED_LINE.exec(itemsText) ?? [];
  const hasHeading = (isListHeading(label) || GROUP_NAME.test(label)) && !isNote(labeledText);
  return hasHeading ? { heading: label, itemsText: labeledText } : { heading: null, itemsText };
}

/** A `heading` with the word "optional", or one that names a location, applies to the item. */
function parseEntry(text: string, heading: string): ParsedEntry {
  const result = parseLine(text);
  if (!result.ok) return { text, result };
  const optional = result.value.optional || OPTIONAL_WORD.test(heading);
  const location = result.value.location ?? findLocation(getHeadingText(heading));
  return { text, result: createSuccess({ ...result.value, optional, location }) };
}

/** Parses normalized lines. */
export function extractEntries(lines: string[]): Result<ParsedEntry[], 'too-many-lines'> {
  const nonBlankLines = lines.filter((line) => line !== '');
  if (nonBlankLines.length > LIMITS.pastedLineCount) return createFailure('too-many-lines');
  const listLines = nonBlankLines.filter((line) => !isMetadataLine(line));
  const entries: ParsedEntry[] = [];
  let sectionHeading = '';
  for (const [index, line] of listLines.entries()) {
    const { heading, itemsText } = splitHeading(line, index === listLines.length - 1);
    if (itemsText === '') {
      sectionHeading = heading ?? sectionHeading;
      continue;
    }
    const items = splitItems(itemsText);
    if (entries.length + items.length > LIMITS.pastedLineCount) return createFailure('too-many-lines');
    entries.push(...items.map((item) => parseEntry(item, heading ?? sectionHeading)));
  }
  return createSuccess(entries);
}

/** Parses a typed or pasted list into one entry for each item. Headings and blank lines give no entry. */
export function parseList(text: string): Result<ParsedEntry[], ListProblem> {
  if (isTextTooLong(text)) return createFailure('text-too-long');
  return extractEntries(splitLines(flattenTables(text)));
}
