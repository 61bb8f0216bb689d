import { computeResetTime } from './reset-time';

function computeIsoResetTime(now, timeZone, previousResetTime) {
  const resetTime = computeResetTime(
    Date.parse(now),
    timeZone,
    previousResetTime ? Date.parse(previousResetTime) : null,
  );
  return new Date(resetTime).toISOString().replace(':00.000', '');
}

describe('computeResetTime', () => {
  it.each([
    ['no time zone', '2026-03-01T10:00Z', null, '2026-03-02T00:00Z'],
    ['an unknown time zone', '2026-03-01T10:00Z', 'Mars/Olympus', '2026-03-02T00:00Z'],
    ['a zone behind UTC', '2026-03-01T03:00Z', 'America/Los_Angeles', '2026-03-01T08:00Z'],
    ['a half-hour offset', '2026-03-01T10:00Z', 'Asia/Kolkata', '2026-03-01T18:30Z'],
    ['a 25-hour day', '2026-11-01T04:30Z', 'America/New_York', '2026-11-02T05:00Z'],
    ['a day that starts at 01:00', '2026-09-05T15:00Z', 'America/Santiago', '2026-09-06T04:00Z'],
    ['a scan exactly at midnight', '2026-03-01T00:00Z', 'UTC', '2026-03-02T00:00Z'],
  ])('returns the next midnight for %s', (_, now, timeZone, expected) => {
    expect(computeIsoResetTime(now, timeZone)).toBe(expected);
  });

  it('skips a midnight less than 20 hours after the previous reset', () => {
    expect(computeIsoResetTime('2026-03-01T00:05Z', 'America/New_York', '2026-03-01T00:00Z')).toBe(
      '2026-03-02T05:00Z',
    );
  });

  it('accepts a midnight exactly 20 hours after the previous reset', () => {
    expect(computeIsoResetTime('2026-03-01T00:05Z', 'Asia/Dubai', '2026-03-01T00:00Z')).toBe(
      '2026-03-01T20:00Z',
    );
  });
});
