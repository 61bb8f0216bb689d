import { countRemainingScans, type ScanUsage } from '@domain/scan/scan-usage';
import { computeResetTime } from './reset-time';

const FREE_RETRY_COUNT = 2;

export interface ScanCounter extends ScanUsage {
  /** One entry for each accepted request that had a fingerprint, retries included. */
  fingerprints: string[];
}

export interface ScanAttempt {
  now: number;
  timeZone: string | null;
  /** A digest of the scan ID and the photo, or null when the request has no scan ID. */
  fingerprint: string | null;
}

export interface ScanReservation {
  /** The counter with the attempt recorded. */
  counter: ScanCounter;
  fingerprint: string | null;
  isCharged: boolean;
}

function isFreeRetry(counter: ScanCounter, fingerprint: string | null): boolean {
  const previousAttemptCount = counter.fingerprints.filter((entry) => entry === fingerprint).length;
  return previousAttemptCount >= 1 && previousAttemptCount <= FREE_RETRY_COUNT;
}

function resetIfExpired(counter: ScanCounter | null, { now, timeZone }: ScanAttempt): ScanCounter {
  if (counter !== null && now < counter.resetsAt) return counter;
  return { count: 0, resetsAt: computeResetTime(now, timeZone, counter?.resetsAt ?? null), fingerprints: [] };
}

function recordAttempt(
  counter: ScanCounter,
  fingerprint: string | null,
  isCharged: boolean,
): ScanReservation {
  return {
    counter: {
      count: isCharged ? counter.count + 1 : counter.count,
      resetsAt: counter.resetsAt,
      fingerprints: fingerprint === null ? counter.fingerprints : [...counter.fingerprints, fingerprint],
    },
    fingerprint,
    isCharged,
  };
}

/** Returns null when the daily limit refuses `attempt`. */
export function createReservation(stored: ScanCounter | null, attempt: ScanAttempt): ScanReservation | null {
  if (stored !== null && isFreeRetry(stored, attempt.fingerprint)) {
    return recordAttempt(stored, attempt.fingerprint, false);
  }
  if (countRemainingScans(stored, attempt.now) === 0) return null;
  return recordAttempt(resetIfExpired(stored, attempt), attempt.fingerprint, true);
}

/** Returns `stored` without the reserved attempt. A counter that has been reset since is unchanged. */
export function cancelReservation(stored: ScanCounter, reservation: ScanReservation): ScanCounter {
  if (stored.resetsAt !== reservation.counter.resetsAt) return stored;
  const entryIndex = stored.fingerprints.findIndex((entry) => entry === reservation.fingerprint);
  return {
    count: reservation.isCharged ? stored.count - 1 : stored.count,
    resetsAt: stored.resetsAt,
    fingerprints: stored.fingerprints.filter((_, index) => index !== entryIndex),
  };
}
