/** A part of a line between two delimiters, or inside brackets. */
export interface Clause {
  text: string;
  /** The clause with its leading delimiter or its brackets. Concatenated, these give the line again. */
  source: string;
  isBracketed: boolean;
}

// Brackets count only after whitespace, so that "alert(1)" remains one word.
const BRACKETED = / \((?:[^()]|\([^()]*\))*\)| \[[^[\]]*\]/;
// Not a decimal comma, and not the semicolon of an HTML entity.
const DELIMITER = /(?<!\d),|,(?!\d)|(?<!&#?\w{2,8});|[\t|，、،]| [-–—=•·] |:(?=\s|\d|$)/;
const BOUNDARY = new RegExp(`(${BRACKETED.source})|${DELIMITER.source}`, 'g');

export function splitClauses(line: string): Clause[] {
  const clauses: Clause[] = [];
  let delimiter = '';
  let startIndex = 0;

  function pushPlainClause(endIndex: number): void {
    const text = line.slice(startIndex, endIndex);
    clauses.push({ text: text.trim(), source: delimiter + text, isBracketed: false });
  }

  for (const match of line.matchAll(BOUNDARY)) {
    const [boundary, bracketed] = match;
    pushPlainClause(match.index);
    if (bracketed)
      clauses.push({ text: bracketed.slice(2, -1).trim(), source: bracketed, isBracketed: true });
    delimiter = bracketed ? '' : boundary;
    startIndex = match.index + boundary.length;
  }
  pushPlainClause(line.length);
  return clauses.filter(({ text }) => text !== '');
}

/** The inverse of splitClauses, without the delimiter before the first clause. */
export function joinClauses(clauses: Clause[]): string {
  return clauses
    .map(({ text, source, isBracketed }, index) => (index === 0 && !isBracketed ? text : source))
    .join('')
    .trim();
}
