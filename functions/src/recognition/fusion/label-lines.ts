import maxBy from 'lodash/maxBy';
import type { TextFinding } from '../finder';
import { isContinuation } from './line-layout';
import { tokenizeLabel } from './tokenize-label';

const PANEL_HEADING =
  /^\W*(ingredients?|contains|may ?contain|allerg|directions|nutrition(al)? ?(facts|information|$))|ingredients? ?:/i;
const COMMA_SEPARATED_LIST = /[a-z], ?[a-z][^,]*,/i;
/** At most two digits, so that a pack size such as "SUGAR 500 g" does not match. */
const NUTRIENT_ROW = /\b\d\d? ?g ?(of )?(sugar|salt)|(sugars?|salt)\W*\d\d?([.,]\d+)? ?[g%]/i;
/** A taller line below small print starts a new section of the label. */
const MAX_PANEL_HEIGHT_RATIO = 1.4;

export interface LabelLine extends TextFinding {
  words: string[];
}

export function createLabelLine(finding: TextFinding): LabelLine {
  return { ...finding, words: tokenizeLabel(finding.text) };
}

/** Returns the best reading of the nearest line that continues `line`. */
export function findNextLine(line: LabelLine, lines: readonly LabelLine[]): LabelLine | undefined {
  const continuations = lines.filter((other) => isContinuation(line.geometry, other.geometry));
  const nearest = continuations.filter(
    (candidate) => !continuations.some((other) => isContinuation(other.geometry, candidate.geometry)),
  );
  return maxBy(nearest, (candidate) => candidate.score);
}

/** Removes ingredient lists and nutrition panels, which name foods that are not the product. */
export function removeSmallPrint(lines: readonly LabelLine[]): LabelLine[] {
  const panelLines = new Set(
    lines.filter(({ text }) => PANEL_HEADING.test(text) || COMMA_SEPARATED_LIST.test(text)),
  );
  // Iteration also visits the lines added on the way, and so follows a panel to its end.
  for (const { geometry } of panelLines) {
    for (const other of lines) {
      const isSmall = other.geometry.height <= geometry.height * MAX_PANEL_HEIGHT_RATIO;
      if (isSmall && isContinuation(geometry, other.geometry)) panelLines.add(other);
    }
  }
  return lines.filter((line) => !panelLines.has(line) && !NUTRIENT_ROW.test(line.text));
}
