import { cancelReservation, createReservation } from './scan-counter';

const NOW = Date.parse('2026-03-01T10:00Z');
const MIDNIGHT = Date.parse('2026-03-02T00:00Z');

function createCounter(count, fingerprints = []) {
  return { count, resetsAt: MIDNIGHT, fingerprints };
}

function reserveAttempt(counter, overrides = {}) {
  return createReservation(counter, { now: NOW, timeZone: null, fingerprint: null, ...overrides });
}

describe('createReservation', () => {
  it('starts a counter with the first scan', () => {
    expect(reserveAttempt(null).counter).toEqual(createCounter(1));
  });

  it('accepts the tenth scan', () => {
    expect(reserveAttempt(createCounter(9)).counter.count).toBe(10);
  });

  it('refuses the eleventh scan', () => {
    expect(reserveAttempt(createCounter(10))).toBeNull();
  });

  it('resets the counter at resetsAt', () => {
    expect(reserveAttempt(createCounter(10, ['a']), { now: MIDNIGHT }).counter).toMatchObject({
      count: 1,
      fingerprints: [],
    });
  });

  it('keeps resetsAt when the time zone changes during the day', () => {
    expect(reserveAttempt(createCounter(1), { timeZone: 'Pacific/Auckland' }).counter.resetsAt).toBe(
      MIDNIGHT,
    );
  });

  it.each([
    ['first', ['a']],
    ['second', ['a', 'a']],
  ])('does not charge the %s retry', (_, fingerprints) => {
    expect(reserveAttempt(createCounter(1, fingerprints), { fingerprint: 'a' }).counter.count).toBe(1);
  });

  it('charges the third retry', () => {
    expect(reserveAttempt(createCounter(1, ['a', 'a', 'a']), { fingerprint: 'a' }).counter.count).toBe(2);
  });

  it('accepts a retry of the tenth scan', () => {
    expect(reserveAttempt(createCounter(10, ['a']), { fingerprint: 'a' })).not.toBeNull();
  });
});

describe('cancelReservation', () => {
  it.each([
    ['a charged scan', 'b'],
    ['a free retry', 'a'],
    ['a scan without a fingerprint', null],
  ])('undoes %s', (_, fingerprint) => {
    const original = createCounter(3, ['a']);
    const reservation = reserveAttempt(original, { fingerprint });
    expect(cancelReservation(reservation.counter, reservation)).toEqual(original);
  });

  it('does not change the counter of a later day', () => {
    const reservation = reserveAttempt(createCounter(3));
    const nextDayCounter = reserveAttempt(reservation.counter, { now: MIDNIGHT }).counter;
    expect(cancelReservation(nextDayCounter, reservation)).toEqual(nextDayCounter);
  });
});
