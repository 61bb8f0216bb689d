/** @jest-environment ./test/support/time-zone-environment.js */
import { addDaysToDate, countDaysBetween, parseLocalDate, toLocalDate } from './local-date';

describe('toLocalDate', () => {
  it.each([
    ['America/Los_Angeles', '2026-07-19T20:00:00-07:00'],
    ['Pacific/Auckland', '2026-07-19T00:30:00+12:00'],
  ])('returns the date in %s, not the UTC date', (timeZone, instant) => {
    setTimeZone(timeZone);
    expect(toLocalDate(new Date(instant))).toBe('2026-07-19');
  });
});

describe('parseLocalDate', () => {
  it.each([
    ['America/Los_Angeles', '2026-07-19T07:00:00.000Z'],
    ['Pacific/Auckland', '2026-07-18T12:00:00.000Z'],
  ])('returns midnight in %s', (timeZone, expected) => {
    setTimeZone(timeZone);
    expect(parseLocalDate('2026-07-19').toISOString()).toBe(expected);
  });
});

describe('addDaysToDate', () => {
  it('advances across a 25-hour day', () => {
    setTimeZone('America/New_York');
    expect(addDaysToDate('2026-11-01', 1)).toBe('2026-11-02');
  });

  it('advances to a day that has no midnight', () => {
    setTimeZone('America/Santiago');
    expect(addDaysToDate('2026-09-05', 1)).toBe('2026-09-06');
  });
});

describe('countDaysBetween', () => {
  it('counts a 23-hour day as one day', () => {
    setTimeZone('America/New_York');
    expect(countDaysBetween('2026-03-08', '2026-03-09')).toBe(1);
  });

  it('is negative when the second date is earlier', () => {
    expect(countDaysBetween('2027-01-02', '2026-12-31')).toBe(-2);
  });
});
