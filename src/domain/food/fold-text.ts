import deburr from 'lodash/deburr';

const NON_ASCII = /[^ -~]/;
const ACCENTED_LATIN_LETTER = /([a-z])[\u0300-\u036f]+/g;
const SPECIAL_LATIN_LETTERS = /[\u00df-\u017f]/g;
const APOSTROPHES_AND_INVISIBLES = /['`´‘’ʼ\u00ad\u200b\ufeff]/g;

/** Marks on other scripts are kept, because they distinguish letters there. */
function removeLatinAccents(text: string): string {
  return text
    .normalize('NFD')
    .replace(ACCENTED_LATIN_LETTER, '$1')
    .normalize('NFC')
    .replace(SPECIAL_LATIN_LETTERS, deburr);
}

/** Returns the form in which text is compared: lower case, single-spaced, without accents or apostrophes. */
export function foldText(text: string): string {
  const lowerCaseText = text.toLowerCase();
  const unaccentedText = NON_ASCII.test(lowerCaseText) ? removeLatinAccents(lowerCaseText) : lowerCaseText;
  return unaccentedText.replace(APOSTROPHES_AND_INVISIBLES, '').replace(/\s+/g, ' ').trim();
}
