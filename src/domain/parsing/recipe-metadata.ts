import sumBy from 'lodash/sumBy';
import { LIMITS } from '@domain/validation/limits';
import { findDurations } from './find-durations';
import { getHeadingText } from './headings';
import { matchNumber } from './match-number';

const SERVINGS_LABEL = /\b(?:serves|servings?|portions|feeds|yields?|makes)\b[\s:*]*(?:about )?(?=\w)/gi;
const COUNT_BEFORE_LABEL =
  /\b(\d{1,3})(?: ?(?:-|–|to) ?\d+)? (?:servings?|portions?|people|persons?)\b(?!:| \d)/i;
const TIME_LABEL =
  /\b(total|ready in|takes|prep(?:aration)?|cook(?:ing)?|bak(?:e|ing)|time)(?: time)?[\s:*]*(?=\d|about \d)/gi;
const TOTAL_TIME_LABEL = /^(?:total|ready in|takes|time)$/i;
const METADATA_LINE =
  /^\(?(?:(?:serves|servings?|portions|feeds|yields?|makes)\b[\s:*]+(?:about )?(?:\d|(?:one|two|three|four|five|six|eight|ten|twelve)\b)|(?:for )?\d+(?: ?(?:-|–|to) ?\d+)? (?:servings?|portions?|people|persons?)\)?$|(?:(?:total|prep(?:aration)?|cook(?:ing)?|bak(?:e|ing)|active|rest(?:ing)?)(?: time|:)|time:|prep|total|ready in|takes)[\s:*]+(?:about )?\d)/i;
const MAX_METADATA_LENGTH = 120;

/** Whether `line` states servings or a time, such as "Serves 4" or "Prep time: 10 min". */
export function isMetadataLine(line: string): boolean {
  return line.length <= MAX_METADATA_LENGTH && METADATA_LINE.test(getHeadingText(line));
}

function validateCount(value: number, maxValue: number): number | null {
  const count = Math.round(value);
  return count >= 1 && count <= maxValue ? count : null;
}

export function findServings(text: string): number | null {
  for (const { 0: label, index } of text.matchAll(SERVINGS_LABEL)) {
    const count = matchNumber(text.slice(index + label.length));
    if (count) return validateCount(count.value, LIMITS.servings);
  }
  return validateCount(Number(COUNT_BEFORE_LABEL.exec(text)?.[1]), LIMITS.servings);
}

/** Returns the total time in `text`, else the sum of its labeled times, else its first unlabeled time. */
export function findMinutes(text: string): number | null {
  const times = Array.from(text.matchAll(TIME_LABEL), ({ 1: label = '', index }) => ({
    isTotal: TOTAL_TIME_LABEL.test(label),
    seconds: findDurations(text.slice(index, index + MAX_METADATA_LENGTH))[0]?.seconds ?? 0,
  }));
  const total = times.length > 0 ? times.find(({ isTotal }) => isTotal) : findDurations(text)[0];
  const seconds = total?.seconds ?? sumBy(times, 'seconds');
  return validateCount(seconds / 60, LIMITS.minutes);
}
