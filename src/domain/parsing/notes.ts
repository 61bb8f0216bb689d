import trim from 'lodash/trim';
import { findFood } from '@domain/food/find-food';
import { countLeadingDescriptors, hasOnlyDescriptors, isUnambiguousDescriptor } from './descriptors';
import { matchAmount } from './match-amount';
import { isUnitText } from './match-unit';
import { normalizeLine } from './normalize-text';

const OPTIONAL_MARKER =
  /(?<!not )\b(?:optional(?:ly)?\b(?:,? but \w+(?: \w+)?)?|opt\b\.?|if (?:desired|using|liked|available|you (?:like|want|wish|have(?: it| any| some| them)?))\b)/gi;
const LEADING_PUNCTUATION = /^(?:\(\)|\[\]|[\s:,–—-])+/;
const NOTE_START =
  /^(?:any|as|at|but|cut|depending|e\.?g|for|from|ideally|if|in|into|just|left|like|(?:more|extra) (?:for|to|as|if)|not|note|on|or|plus|preferably|room|see|such|to|with|without)\b(?!-)/i;
const NOTE_END =
  /\b(?:(?!\w*eed$)[a-z]{3,}ed|only|off|on|in|out|aside|dry|fine|thin|thick|lengthwise|lengthways|crosswise|each|total|temp|temperature|best|works|too|(?:coarse|diagonal|fine|light|rough|slight|thick|thin|thorough)ly)$/i;
// A past participle that no noun follows: "soaked overnight", "pressed for 20 minutes".
const PARTICIPLE_PHRASE =
  /^(?:(?:\w+ly|\w+ed and|ends|fronds|half|leaves|liquid|seeds|skins?|stalks|stems|tops) )?(?:[a-z]{3,}ed|broken|brought|kept|made|split) (?:according|apart|as|at|briefly|for|from|in|like|on|over|overnight|per|through|to|under|until|up|with)\b/i;
const NOTE_WORD =
  /^(?:zest and juice|juice and zest|zest|(?:a )?few|a little|some|hot|soft|organic|raw|yes|no|true|false|fridge|freezer|pantry|counter)$/i;
const PRICE_OR_DATE = /^(?:[$£€₹] ?[\d.,]+|[\d.,]+ ?[$£€₹]|\d{1,4}[-/.]\d\d?[-/.]\d{1,4})$/;
const STOCK_NOTE =
  /[\s,(–—-]{1,3}(?:(?:exp(?:ires?|iry)?|(?:use|sell|best)[ -]by|best[ -]before)\b[^,;]*|(?:half|almost|nearly) (?:full|empty|gone)\)?)$/i;
const INLINE_NOTE_START =
  /^(?:(?:or )?(?:more |less )?to (?:taste|serve|garnish|finish|decorate|season|drizzle|dust|cover|coat|fry)|for (?:the |\w+ing\b|garnish|decoration)|as (?:needed|required|desired|per taste)|if (?:needed|necessary|required)|plus (?:more|extra|a little)|(?:at )?room temp|such as |cut (?:in|into|up)\b|broken into |of (?:your )?choice)/i;
// Words that select another product, although the catalog may not list the combination.
const QUALIFIER =
  /^(?:fresh|canned|tinned|cooked|dried|frozen|ground|pickled|roasted|smoked|salted|unsalted|sweetened|unsweetened|vegan|vegetarian|plant-based|decaf|(?:semi-)?skimmed|(?:low|full|reduced|half)[ -](?:fat|sodium)|\w+[ -]free|[\d.,]+ ?%(?: lean| fat| cocoa)?)$/i;

/** Returns `text` unchanged when it has no marker such as "optional" or "if you like". */
export function stripOptionalMarker(text: string): string {
  const strippedText = text.replace(OPTIONAL_MARKER, '');
  return strippedText === text ? text : normalizeLine(strippedText.replace(LEADING_PUNCTUATION, ''));
}

/** Removes a final expiry date or fill level, which would be read as an amount: "exp 1/12", "half full". */
export function stripStockNote(text: string): string {
  return text.replace(STOCK_NOTE, '');
}

/** Whether `clause`, written after `name`, selects a kind of it: "beef, ground" or "milk (oat)". */
export function isQualifier(clause: string, name: string): boolean {
  if (QUALIFIER.test(clause)) return true;
  const qualifiedFood = findFood(`${clause} ${name}`);
  if (!qualifiedFood || clause.includes(' and ')) return false;
  return qualifiedFood.name !== findFood(name)?.name || (!findFood(clause) && !isNote(clause));
}

/** Whether `text` is a remark on the food before it, and not another food. */
export function isNote(text: string): boolean {
  const clause = trim(stripStockNote(` ${stripOptionalMarker(text)}`), ' .,!?*()-–—').replace(/^and /i, '');
  if (clause === '' || NOTE_START.test(clause)) return true;
  if (NOTE_WORD.test(clause) || PRICE_OR_DATE.test(clause) || hasOnlyDescriptors(clause)) return true;
  if (findFood(clause)) return false;
  if (isUnitText(clause) || PARTICIPLE_PHRASE.test(clause)) return true;
  const amount = matchAmount(clause);
  if (amount) return isNote(amount.rest);
  const words = clause.split(' ');
  const remainder = words.slice(countLeadingDescriptors(words)).join(' ');
  return NOTE_START.test(remainder) || NOTE_END.test(remainder) || / (?:cut|into) /i.test(clause);
}

/** Removes a note that follows the name without a delimiter: "salt to taste", "onion finely chopped". */
export function stripInlineNote(text: string): string {
  const words = text.split(' ');
  const firstCandidateIndex = countLeadingDescriptors(words) + 1;
  const noteIndex = words.findIndex((word, index) => {
    if (index < firstCandidateIndex) return false;
    const suffix = words.slice(index).join(' ');
    return (
      INLINE_NOTE_START.test(suffix) ||
      PRICE_OR_DATE.test(suffix) ||
      (isUnambiguousDescriptor(word) && isNote(suffix))
    );
  });
  return noteIndex === -1 ? text : words.slice(0, noteIndex).join(' ');
}
