import { LINE_BREAK } from './normalize-text';

/** The column indexes of a table. An absent column has the index -1. */
interface TableLayout {
  delimiter: string;
  columnCount: number;
  nameIndex: number;
  quantityIndex: number;
  unitIndex: number;
}

const DELIMITERS = ['\t', ';', '|', ','];
const NAME_COLUMN = /^(?:(?:items?|foods?|products?|ingredients?)(?:[ _]name)?|name|description)$/i;
const QUANTITY_COLUMN = /^(?:qty\.?|quantity|amount|count|how many)$/i;
const UNIT_COLUMN = /^(?:units?|measure|uom)$/i;
const OTHER_COLUMN = /^(?:notes?|location|category|aisle|price|store)$/i;
const OPTIONAL_CELL = /\boptional\b/i;
// Excel reads and writes this line to declare the delimiter.
const DELIMITER_DECLARATION = /^\s*sep=.$/i;

function splitCells(row: string, delimiter: string): string[] {
  const cellPattern = new RegExp(
    `[${delimiter}](?: *"((?:[^"]|"")*)" *(?=[${delimiter}]|$)|([^${delimiter}]*))`,
    'g',
  );
  return Array.from(`${delimiter}${row}`.matchAll(cellPattern), ([, quotedCell, plainCell = '']) =>
    (quotedCell?.replaceAll('""', '"') ?? plainCell).trim(),
  );
}

function parseHeaderRow(row: string): TableLayout | null {
  for (const delimiter of DELIMITERS) {
    const cells = splitCells(row.replace('\ufeff', ''), delimiter);
    const nameIndex = cells.findIndex((cell) => NAME_COLUMN.test(cell));
    const quantityIndex = cells.findIndex((cell) => QUANTITY_COLUMN.test(cell));
    const unitIndex = cells.findIndex((cell) => UNIT_COLUMN.test(cell));
    if (nameIndex !== -1 && (quantityIndex !== -1 || cells.some((cell) => OTHER_COLUMN.test(cell)))) {
      return { delimiter, columnCount: cells.length, nameIndex, quantityIndex, unitIndex };
    }
  }
  return null;
}

/** Returns `row` unchanged when it does not fit `layout`. */
function flattenRow(row: string, layout: TableLayout): string {
  const cells = splitCells(row, layout.delimiter);
  const name = cells[layout.nameIndex];
  const hasExtraCells = cells.slice(layout.columnCount).some((cell) => cell !== '');
  if (!name || hasExtraCells) return row;
  const quantity = cells[layout.quantityIndex];
  const amount = quantity ? `\t${quantity} ${cells[layout.unitIndex] ?? ''}` : '';
  const optionalMarker = cells.some((cell) => OPTIONAL_CELL.test(cell)) ? '\toptional' : '';
  return `${name}${amount}${optionalMarker}`;
}

/** Removes each header row from `text`, and reduces the rows below it to their name and amount. */
export function flattenTables(text: string): string {
  const lines: string[] = [];
  let layout: TableLayout | null = null;
  for (const line of text.split(LINE_BREAK)) {
    const headerLayout = parseHeaderRow(line);
    if (headerLayout) {
      layout = headerLayout;
    } else if (!DELIMITER_DECLARATION.test(line)) {
      lines.push(layout ? flattenRow(line, layout) : line);
    }
  }
  return lines.join('\n');
}
