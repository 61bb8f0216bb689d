import { normalizeLine, stripBullets, stripMarkdownBold } from './normalize-text';

// "1." is a list number unless a digit follows it, as in "1.5 kg".
const LIST_NUMBER = /^(?:\d{1,3}(?:\.?\)|\.(?=\D))|\(\d{1,3}\)(?= \d)|[a-z]\)(?= ))\s*/;
// Before a word, an emoji is a part of the name.
const EMOJI_BEFORE_NUMBER = /^\p{Extended_Pictographic}\ufe0f? ?(?=[\d¼-¾⅐-⅞]\S* \S)/u;
const QUOTED_CELL = /(^|[,;\t] ?)"((?:[^"]|"")*)"(?=$|[,;\t])/g;

function unquoteCells(line: string): string {
  return line.replace(QUOTED_CELL, (_match, delimiter: string, cell: string) => {
    // The tab keeps adjacent numeric cells from being read as one number with a decimal comma.
    return `${delimiter === '' ? '' : '\t'}${cell.replaceAll('""', '"')}`;
  });
}

/** Removes the list formatting of `text`: bullets, check boxes, numbering, bold and CSV quotes. */
export function cleanLine(text: string): string {
  const line = normalizeLine(unquoteCells(stripMarkdownBold(normalizeLine(text))));
  return stripBullets(stripBullets(line).replace(LIST_NUMBER, '')).replace(EMOJI_BEFORE_NUMBER, '');
}
