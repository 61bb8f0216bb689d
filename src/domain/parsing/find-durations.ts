import { applyHalfSuffix, matchNumber, matchRange, type PrefixMatch } from './match-number';
import { normalizeLine } from './normalize-text';

export interface Duration {
  /** The duration as the step spells it, such as "8 to 10 minutes". */
  label: string;
  seconds: number;
}

interface DurationTerm {
  seconds: number;
  unitSeconds: number;
}

const TIME_UNITS = [
  { pattern: /^(?:hours?|hrs?|h)(?![a-zà-ÿ])/i, seconds: 3600 },
  { pattern: /^(?:minutes?|mins?|m(?!&| long| wide))(?![a-zà-ÿ])/i, seconds: 60 },
  { pattern: /^(?:seconds?|secs?|s)(?![a-zà-ÿ'’])/i, seconds: 1 },
];
// The text between a number and its unit: "half of an hour", "5 more minutes", "a 10-minute rest".
const UNIT_PREFIX = /^(?: of)?(?: an?)?(?: (?:more|further|additional|extra|full))?[ -]?/i;
const TERM_SEPARATOR = /^(?: and | )?/i;
// Minutes without their unit: "1h30".
const IMPLICIT_MINUTES = /^[0-5]\d\b/;
const ORDINAL_SECOND = /^a second\b/i;
const BETWEEN_RANGE = /^between (\S+) and /i;
const WORD = /[^\s:([~≈*"“–—-]+/g;

function matchTerm(text: string): PrefixMatch<DurationTerm> | null {
  const count = matchRange(text, matchNumber);
  if (!count) return null;
  const unitText = count.rest.replace(UNIT_PREFIX, '');
  const unit = TIME_UNITS.find(({ pattern }) => pattern.test(unitText));
  if (!unit) return null;
  const { value, rest } = applyHalfSuffix({ value: count.value, rest: unitText.replace(unit.pattern, '') });
  return { value: { seconds: value * unit.seconds, unitSeconds: unit.seconds }, rest };
}

/** Sums consecutive terms of decreasing unit, such as "1 hour 15 min", in seconds. */
function matchTermSum(text: string, maxUnitSeconds = Infinity): PrefixMatch<number> | null {
  const term = matchTerm(text);
  if (!term || term.value.unitSeconds >= maxUnitSeconds) return null;
  const { seconds, unitSeconds } = term.value;
  const remainder = matchTermSum(term.rest.replace(TERM_SEPARATOR, ''), unitSeconds);
  if (remainder) return { value: seconds + remainder.value, rest: remainder.rest };
  const minutes = unitSeconds === 3600 ? IMPLICIT_MINUTES.exec(term.rest)?.[0] : undefined;
  if (minutes) return { value: seconds + Number(minutes) * 60, rest: term.rest.slice(minutes.length) };
  return { value: seconds, rest: term.rest };
}

function matchDuration(text: string): PrefixMatch<number> | null {
  if (ORDINAL_SECOND.test(text)) return null;
  return matchRange(text.replace(BETWEEN_RANGE, '$1 to '), matchTermSum);
}

/** Returns the durations that `step` names, in order. The value of a range is its lower bound. */
export function findDurations(step: string): Duration[] {
  const text = normalizeLine(step);
  const durations: Duration[] = [];
  let endIndex = 0;
  for (const { index } of text.matchAll(WORD)) {
    const match = index >= endIndex ? matchDuration(text.slice(index)) : null;
    if (!match) continue;
    endIndex = text.length - match.rest.length;
    durations.push({ label: text.slice(index, endIndex), seconds: Math.round(match.value) });
  }
  return durations.filter(({ seconds }) => seconds > 0);
}
