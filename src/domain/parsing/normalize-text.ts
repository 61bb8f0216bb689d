import { countCharacters } from '@domain/validation/field-schemas';
import { LIMITS } from '@domain/validation/limits';

export const LINE_BREAK = /\r\n|[\n\r\v\f\u0085\u2028\u2029]/;
// Control, zero-width and bidirectional formatting characters. The joiners U+200C and U+200D are
// excluded, because emoji sequences and Persian spelling depend on them.
const INVISIBLE_CHARACTER = /[^\P{Cc}\s]|[\u00ad\u061c\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff]/gu;
const CHECKBOX = /\[ ?[x✓]? ?\]|\([ x]\)|[▢☐☑☒□■◻◽⬜✓✔✅❏❑]\ufe0f?/;
// A hyphen directly before a digit is a bullet too: "-2 eggs" is a list item, not a negative quantity.
const BULLET = /[•◦‣⁃∙·●○▪▫◆◇►▶➤➢→★\uf0a7\uf0b7]\ufe0f?|[-–—]|\*(?!\*)|[+>](?=\s)|o(?=\t)/;
const LEADING_BULLETS = new RegExp(`^(?:(?:${CHECKBOX.source}|${BULLET.source})\\s*)+`, 'i');
const MARKDOWN_BOLD = /\*\*([^*]+)\*\*/g;
const FORMATTING_LINE = /^(?:[-–—_=*~|:.,;"\s]*|```\w*)$/;

export function isTextTooLong(text: string): boolean {
  return countCharacters(text) > LIMITS.pastedTextLength;
}

/** Collapses each whitespace run to one character. A tab is preserved, because it delimits table cells. */
export function normalizeLine(text: string): string {
  return text
    .replace(INVISIBLE_CHARACTER, '')
    .replace(/\s+/g, (whitespace) => (whitespace.includes('\t') ? '\t' : ' '))
    .trim();
}

/** Returns normalized lines. A horizontal rule, a code fence or an empty table row becomes blank. */
export function splitLines(text: string): string[] {
  return text
    .split(LINE_BREAK)
    .map(normalizeLine)
    .map((line) => (FORMATTING_LINE.test(line) ? '' : line));
}

export function stripBullets(line: string): string {
  return line.replace(LEADING_BULLETS, '');
}

export function stripMarkdownBold(line: string): string {
  return line.replace(MARKDOWN_BOLD, '$1');
}
