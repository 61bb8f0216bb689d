/** @jest-environment ./test/support/time-zone-environment.js */
import { formatDate } from './format-date';

it('formats the same date after the time zone changes', () => {
  setTimeZone('America/Los_Angeles');
  const expectedText = formatDate('2026-07-19', 'full');
  setTimeZone('Pacific/Auckland');
  expect(formatDate('2026-07-19', 'full')).toBe(expectedText);
});

it('keeps the day of the month west of UTC', () => {
  setTimeZone('America/Los_Angeles');
  expect(formatDate('2026-07-19', 'short')).toContain('19');
});
