import dropWhile from 'lodash/dropWhile';
import trimEnd from 'lodash/trimEnd';
import { findFood } from '@domain/food/find-food';
import { hasOnlyDescriptors } from './descriptors';
import { matchAmount, parseAmountText, type TypedAmount } from './match-amount';
import { matchNumeral } from './match-number';
import { isUnitText, matchUnit } from './match-unit';
import { isNote, isQualifier, stripInlineNote } from './notes';
import { splitClauses, type Clause } from './split-clauses';

/** The amount of a line, and the clauses that remain without it. */
export interface ExtractedAmount {
  amount: TypedAmount | null;
  clauses: Clause[];
}

const NAME_WITH_LEADING_NUMBER =
  /^(?:00+ |\d\d\/\d\d |[\d.,]+ ?(?:%|percent\b)|(?:5|five|7|seven)[ -]spice\b|(?:7|seven)[ -]?up\b|(?:1000|one thousand) island|half[ -]?(?:and|&|'?n'?)[ -]?half|half[ -]fat|quarter[ -]pounder|\w+[ -](?:minute(?! steak)|grain|year)[ -]\w|(?:[3-5]|three|four|five) (?:cheese (?:pizza|blend|sauce|ravioli|tortellini)|bean (?:salad|chill?i|soup|mix))\b|(?:3|three) musketeers)/i;
const NAME_WITH_TRAILING_NUMBER =
  /(?:\b(?:type|tipo|no\.?|nr\.?|number|size|grade|stage|vitamin|omega|heinz)[ -]\d+| 00+| \d\d\/\d\d| half| quarters?)$/i;
const VAGUE_AMOUNT =
  /^(?:a few|few|some|several|a little(?! gem)(?: bit)?|a bit|a touch|(?:a )?sprinkle(?= of)|a lot|lots|plenty)(?: of)? /i;
const CITRUS_PART =
  /^(?:the )?(?:(?:finely |freshly )?(?:grated|squeezed) )?(?:juice|zest|rind)(?: (?:and|&) (?:juice|zest))? (?:of|from) /i;
// Excludes abbreviations of one or two letters, and "gram flour".
const IMPLICIT_UNIT_START = /^(?!gram )[a-z]{3}/i;
const NAME_PREFIX = /^\s*(?:of )?(?:an? |the )?/i;
const WORD_BOUNDARY = /^(?:$|[\s,;:|(])/;
const TRAILING_AMOUNT_START = /(?<=[ (=])|(?<=[a-z]-?)(?=[\d×])/gi;
const MULTIPLIER = /^[x×]/i;
/** After an unknown name, a number from this value up is a part of the name: "Kronenbourg 1664". */
const MIN_PRODUCT_NUMBER = 100;

function splitNameClauses(text: string): Clause[] {
  return splitClauses(` ${text.replace(NAME_PREFIX, '')}`).map((clause) => ({
    ...clause,
    text: clause.text.replace(/^of /i, ''),
  }));
}

function startsWithKnownFood(text: string): boolean {
  return Boolean(findFood(stripInlineNote(splitClauses(text)[0]?.text ?? '')));
}

/** Reads a spreadsheet row, in which the number and the unit are separate cells in any order. */
function extractCellAmount(line: string): ExtractedAmount | null {
  const cells = splitClauses(line);
  const unitCell = cells.find(({ text }) => isUnitText(text) && !findFood(text));
  if (!unitCell) return null;
  const numberCells = cells.filter(({ text }) => parseAmountText(text)?.conversion === null);
  const precedingCell = cells[cells.indexOf(unitCell) - 1];
  const numberCell = numberCells.find((cell) => cell === precedingCell) ?? numberCells[0];
  if (!numberCell) return null;
  return {
    amount: parseAmountText(`${numberCell.text} ${unitCell.text}`),
    clauses: cells.filter((cell) => cell !== unitCell && !numberCells.includes(cell)),
  };
}

function extractVagueAmount(line: string): ExtractedAmount | null {
  if (!VAGUE_AMOUNT.test(line)) return null;
  const rest = line.replace(VAGUE_AMOUNT, '');
  return { amount: null, clauses: splitNameClauses(matchUnit(rest)?.rest || rest) };
}

function extractLeadingAmount(line: string): ExtractedAmount | null {
  const match = NAME_WITH_LEADING_NUMBER.test(line) ? null : matchAmount(line.replace(CITRUS_PART, ''));
  if (!match) return null;
  const { value: amount, rest } = match;
  // A number joined to a word is a count only before a known food: "2eggs", but not "7up".
  if (!amount.conversion && !WORD_BOUNDARY.test(rest) && !startsWithKnownFood(rest)) return null;
  const clauses = splitNameClauses(rest);
  // In "4 cloves", the unit word is the food.
  const unitWord = line.slice(0, line.length - rest.length).replace(/^.*[\s\d]/, '');
  if (findFood(unitWord) && clauses.every(({ text }) => isNote(text))) {
    return { amount, clauses: splitClauses(unitWord + rest) };
  }
  return { amount, clauses };
}

/** Reads a unit without a number as one of that unit: "bunch of mint", "dozen eggs". */
function extractImplicitAmount(line: string): ExtractedAmount | null {
  const match = IMPLICIT_UNIT_START.test(line) ? matchAmount(`1 ${line}`) : null;
  if (!match?.value.conversion || !match.rest.startsWith(' ')) return null;
  if (!/^ of /i.test(match.rest) && !startsWithKnownFood(match.rest)) return null;
  return { amount: match.value, clauses: splitNameClauses(match.rest) };
}

/** Whether the number at `index` of `text` belongs to the name: "V8", "milk 2%", "half and half". */
function isNumberInName(text: string, index: number, { quantity, conversion }: TypedAmount): boolean {
  const name = text.slice(0, index);
  const amountText = text.slice(index);
  if (NAME_WITH_LEADING_NUMBER.test(amountText)) return true;
  if (conversion || MULTIPLIER.test(amountText)) return false;
  if (NAME_WITH_TRAILING_NUMBER.test(name + amountText.split(' ')[0])) return true;
  const isSeparateNumeral = name.endsWith(' ') && matchNumeral(amountText) !== null;
  return !findFood(name) && (!isSeparateNumeral || quantity >= MIN_PRODUCT_NUMBER);
}

/** Reads an amount that follows the name in the same clause: "milk 1,5 l", "eggs x6". */
function extractTrailingAmount(line: string): ExtractedAmount | null {
  const [nameClause, ...otherClauses] = dropWhile(splitClauses(line), (clause) =>
    hasOnlyDescriptors(clause.text),
  );
  const text = nameClause?.text ?? '';
  for (const { index } of text.matchAll(TRAILING_AMOUNT_START)) {
    const match = matchAmount(text.slice(index));
    if (!match || isNumberInName(text, index, match.value)) continue;
    const name = trimEnd(text.slice(0, index), ' (=');
    const rest = match.rest.replace(/^[).]/, '');
    if (WORD_BOUNDARY.test(rest) && (isNote(rest) || isQualifier(rest.trim(), name))) {
      return {
        amount: match.value,
        clauses: [...splitClauses(name), ...splitClauses(rest), ...otherClauses],
      };
    }
  }
  return null;
}

/** Reads an amount that is a clause of its own: "sugar: 2 tbsp", "onions (3)". */
function extractClauseAmount(line: string): ExtractedAmount | null {
  const clauses = splitClauses(line);
  for (const clause of clauses.slice(1)) {
    const match = NAME_WITH_LEADING_NUMBER.test(`${clause.text} `) ? null : matchAmount(clause.text);
    if (match && isNote(match.rest)) {
      return { amount: match.value, clauses: clauses.filter((other) => other !== clause) };
    }
  }
  return null;
}

export function extractAmount(line: string): ExtractedAmount {
  return (
    extractCellAmount(line) ??
    extractVagueAmount(line) ??
    extractLeadingAmount(line) ??
    extractTrailingAmount(line) ??
    extractImplicitAmount(line) ??
    extractClauseAmount(line) ?? { amount: null, clauses: splitClauses(line) }
  );
}
