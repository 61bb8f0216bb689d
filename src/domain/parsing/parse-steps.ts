import { createFailure, createSuccess, type Result } from '@core/result';
import { countCharacters } from '@domain/validation/field-schemas';
import { LIMITS } from '@domain/validation/limits';
import { getHeadingText, isMarkedHeading, isMethodHeading } from './headings';
import { isTextTooLong, splitLines, stripBullets, stripMarkdownBold } from './normalize-text';

// A digit after the period or hyphen makes it a quantity: "1.5 l of stock", "2 - 3 minutes".
const STEP_NUMBER =
  /^(?:#+ )?(?:step ?(?:\d+|one|two|three|four|five|six|seven|eight|nine|ten)\b(?: of \d+)? ?[.:)–—-]?|\(?\d{1,2}(?:\.?\)|[.:](?!\d)| [-–—] (?!\d)|\t|$)|[①-⑳]|\d\ufe0f?\u20e3)\s*/i;
const BARE_STEP_NUMBER = /^\d{1,2} (?=[A-Z][a-z])/;
const INLINE_STEP_BOUNDARY = /(?<=[.!]) (?=(?:Step \d{1,2}[.:]?|\d{1,2}[.)]) [A-Z])/;
const NOTES_HEADING = /^(?:recipe )?(?:notes?|tips?)$/i;
const SENTENCE_END = /[.!?…。]["'’”)]?$/;
const SENTENCE_BOUNDARY = /(?<=[.!?]) (?=[A-Z])/;
const LOWERCASE_START = /^\p{Ll}/u;
const UPPERCASE_START = /^\p{Lu}/u;
const INCOMPLETE_END = /(?:[,;]|\b(?:a|an|the|and|or|of|to|with|for|at|into|until|then))$/i;
/** Text that is hard-wrapped breaks at no fewer columns than this. */
const MIN_WRAP_WIDTH = 30;

function hasStepNumber(line: string): boolean {
  return STEP_NUMBER.test(line);
}

function stripStepMarker(line: string): string {
  return stripBullets(line).replace(STEP_NUMBER, '').replace(BARE_STEP_NUMBER, '');
}

/** Whether `line` is the continuation of the hard-wrapped `step`. */
function isWrappedLine(line: string, step: string): boolean {
  if (INCOMPLETE_END.test(step)) return true;
  // A method typed in lower case throughout has one step a line.
  if (LOWERCASE_START.test(step) || step.length < MIN_WRAP_WIDTH) return false;
  return SENTENCE_END.test(step) ? LOWERCASE_START.test(line) : !UPPERCASE_START.test(line);
}

function groupLines(lines: string[]): string[] {
  const steps: string[] = [];
  let subheading = '';
  let isParagraphOpen = false;
  let isInsideMarkedStep = false;
  for (const line of lines) {
    const text = stripStepMarker(line);
    const hasMarker = text !== line;
    const currentStep = steps.at(-1) ?? '';
    if (line === '') {
      isParagraphOpen = false;
    } else if (!hasMarker && (isMarkedHeading(line) || NOTES_HEADING.test(line))) {
      subheading += `${getHeadingText(line)}: `;
      isParagraphOpen = false;
    } else if (!hasMarker && isParagraphOpen && (isInsideMarkedStep || isWrappedLine(text, currentStep))) {
      steps[steps.length - 1] = `${currentStep} ${text}`.trim();
    } else {
      steps.push(`${subheading}${text}`.trim());
      subheading = '';
      isParagraphOpen = true;
      isInsideMarkedStep = hasMarker;
    }
  }
  return [...steps, subheading.trim()].filter((step) => step !== '');
}

/** Splits a step that exceeds LIMITS.stepLength at its sentence boundaries. */
function splitLongStep(step: string): string[] {
  return countCharacters(step) > LIMITS.stepLength ? step.split(SENTENCE_BOUNDARY) : [step];
}

/** Groups normalized lines into steps. A subheading becomes a prefix of the step after it. */
export function extractSteps(lines: string[]): string[] {
  const methodLines = lines
    .filter((line) => !isMethodHeading(line))
    .map((line) => (isMarkedHeading(line) && !/\d/.test(line) ? line : stripMarkdownBold(line)))
    .flatMap((line) => (hasStepNumber(line) ? line.split(INLINE_STEP_BOUNDARY) : [line]));
  return groupLines(methodLines).flatMap(splitLongStep);
}

/** Splits a pasted method into steps, without their numbers and bullets. */
export function parseSteps(text: string): Result<string[], 'text-too-long'> {
  return isTextTooLong(text) ? createFailure('text-too-long') : createSuccess(extractSteps(splitLines(text)));
}
