/** @jest-environment ./test/support/time-zone-environment.js */
import { addWeeksToDate, listWeekDates } from './week';

describe('listWeekDates', () => {
  it.each([
    [0, '2027-01-03'],
    [1, '2027-01-04'],
    [6, '2027-01-02'],
  ])('with first weekday %d starts on %s', (firstWeekday, expected) => {
    expect(listWeekDates('2027-01-07', firstWeekday)[0]).toBe(expected);
  });

  it('returns seven different dates in the week in which daylight saving time ends', () => {
    setTimeZone('America/New_York');
    expect(listWeekDates('2026-11-03', 0)).toEqual([1, 2, 3, 4, 5, 6, 7].map((day) => `2026-11-0${day}`));
  });
});

describe('addWeeksToDate', () => {
  it('advances seven dates across the end of daylight saving time', () => {
    setTimeZone('America/New_York');
    expect(addWeeksToDate('2026-11-01', 1)).toBe('2026-11-08');
  });
});
