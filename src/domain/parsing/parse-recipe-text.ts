import dropWhile from 'lodash/dropWhile';
import findLast from 'lodash/findLast';
import { createFailure, createSuccess, type Result } from '@core/result';
import { findFood } from '@domain/food/find-food';
import { titleSchema } from '@domain/validation/field-schemas';
import { cleanLine } from './clean-line';
import { flattenTables } from './flatten-tables';
import { getHeadingText, isIngredientsHeading, isListHeading, isMethodHeading } from './headings';
import { isTextTooLong, splitLines, stripBullets } from './normalize-text';
import { parseLine } from './parse-line';
import { extractEntries, isItemText, type ListProblem, type ParsedEntry } from './parse-list';
import { extractSteps } from './parse-steps';
import { findMinutes, findServings, isMetadataLine } from './recipe-metadata';

/** A part that the text lacks is null or empty. */
export interface ParsedRecipeText {
  title: string | null;
  servings: number | null;
  minutes: number | null;
  ingredients: ParsedEntry[];
  steps: string[];
}

type SectionName = 'introduction' | 'ingredients' | 'method' | 'nutrition';
type Sections = Record<SectionName, string[]>;

const INSTRUCTION_START =
  /^(?:step ?\d|(?!for )[a-z]+ the |(?:add|arrange|bake|beat|blend|boil|bring|chop|combine|cook|cut|dice|drain|first|fry|grease|heat|in a|let|meanwhile|melt|mash|mix|peel|place|pour|preheat|put|rinse|saut[eé]|season|serve|sift|simmer|soak|start|stir|toss|wash|whisk),? (?!fry\b))/i;
const SENTENCE = /^\S+(?: \S+){3,}[.!]$/;
const FIRST_LIST_NUMBER = /^1[.)]\s/;
const NUTRITION_HEADING = /^nutrition(?:al)?(?: facts| info(?:rmation)?| per serving)?$/i;
const TITLE_LABEL = /^(?:title|recipe): /i;
const SERVINGS_SUFFIX = /(?: \(|, | [-–—] )(?:serves|makes|feeds|for) \d.*$/i;

function isInstructionLine(line: string): boolean {
  const text = cleanLine(line);
  return INSTRUCTION_START.test(text) || (SENTENCE.test(text) && !isItemText(line));
}

/** A numbered list that begins below `ingredientLines` is the method, whatever its wording. */
function isFirstStep(line: string, ingredientLines: string[]): boolean {
  if (line === '' || isMetadataLine(line)) return false;
  const precedingLine = findLast(ingredientLines, (ingredientLine) => ingredientLine !== '') ?? '';
  return isInstructionLine(line) || (FIRST_LIST_NUMBER.test(line) && isItemText(precedingLine));
}

/** A dessert or a sauce can be an ingredient, so it counts only above a measured item and a method. */
function isDishName(name: string, bodyLines: string[]): boolean {
  const category = findFood(name)?.category;
  if (category === 'prepared') return true;
  if (category !== 'dessert' && category !== 'condiment') return false;
  const nextItem = parseLine(bodyLines[0] ?? '');
  return nextItem.ok && nextItem.value.quantity !== null && bodyLines.some(isInstructionLine);
}

/** A food name in the first line is the title only when it is a dish, or is set apart from the list. */
function findTitle(firstLine: string, bodyLines: string[]): string | null {
  const [secondLine = ''] = bodyLines;
  const isStructural = isListHeading(firstLine) || isMethodHeading(firstLine) || isMetadataLine(firstLine);
  if (isStructural || stripBullets(firstLine) !== firstLine) return null;
  const title = getHeadingText(firstLine).replace(TITLE_LABEL, '').replace(SERVINGS_SUFFIX, '');
  if (!titleSchema.safeParse(title).success) return null;
  if (bodyLines.some(isIngredientsHeading)) return title;
  if (isInstructionLine(firstLine)) return null;
  const isSetApart = secondLine === '' || isMetadataLine(secondLine) || firstLine.startsWith('#');
  if (!isItemText(title)) return title;
  return (isSetApart || isDishName(title, bodyLines)) && !/\d/.test(title) ? title : null;
}

/** Assigns each line to a section by the headings. Where a heading is absent, the wording decides. */
function splitSections(lines: string[]): Sections {
  const hasIngredientsHeading = lines.some(isIngredientsHeading);
  const hasMethodHeading = lines.some(isMethodHeading);
  const sections: Sections = { introduction: [], ingredients: [], method: [], nutrition: [] };
  let sectionName: SectionName = hasIngredientsHeading ? 'introduction' : 'ingredients';
  for (const line of lines) {
    if (isIngredientsHeading(line)) {
      sectionName = 'ingredients';
      continue;
    }
    const startsMethod: boolean = hasMethodHeading
      ? isMethodHeading(line)
      : sectionName === 'ingredients' && isFirstStep(line, sections.ingredients);
    if (startsMethod) sectionName = 'method';
    if (NUTRITION_HEADING.test(getHeadingText(line))) sectionName = 'nutrition';
    sections[sectionName].push(line);
  }
  return sections;
}

/** Splits "Ingredients: eggs, milk" into the heading and a line of its own. */
function splitInlineHeading(line: string): string[] {
  const [, label = '', content = ''] = /^([^:]+): (.+)$/.exec(line) ?? [];
  const hasHeading = isIngredientsHeading(label) || isMethodHeading(label);
  return hasHeading && !isMetadataLine(line) ? [label, content] : [line];
}

/** Splits a whole pasted recipe into the fields of the recipe form. */
export function parseRecipeText(text: string): Result<ParsedRecipeText, ListProblem> {
  if (isTextTooLong(text)) return createFailure('text-too-long');
  const allLines = splitLines(flattenTables(text));
  const lines = dropWhile(allLines, (line) => line === '').flatMap(splitInlineHeading);
  const [firstLine = '', ...bodyLines] = lines;
  const title = findTitle(firstLine, bodyLines);
  const sections = splitSections(title === null ? lines : bodyLines);
  const ingredients = extractEntries(sections.ingredients);
  if (!ingredients.ok) return ingredients;
  const titleLine = title === null ? '' : firstLine;
  // The introduction is searched whole, because web pages put a label and its value on separate lines.
  const metadataLines = [...sections.ingredients, ...sections.method].filter(isMetadataLine);
  const metadata = [titleLine, ...sections.introduction, ...metadataLines].join('\n');
  return createSuccess({
    title,
    servings: findServings(metadata),
    minutes: findMinutes(metadata),
    ingredients: ingredients.value,
    steps: extractSteps(sections.method),
  });
}
