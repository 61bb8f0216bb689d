import {
  type DocumentReference,
  type FirestoreDataConverter,
  getFirestore,
  Timestamp,
} from 'firebase-admin/firestore';
import {
  cancelReservation,
  createReservation,
  type ScanAttempt,
  type ScanCounter,
  type ScanReservation,
} from './scan-counter';

/** Concurrent scans of one user contend for one document, and can exhaust the default of 5 attempts. */
const TRANSACTION_OPTIONS = { maxAttempts: 10 };

const counterConverter: FirestoreDataConverter<ScanCounter> = {
  toFirestore: (counter: ScanCounter) => ({ ...counter, resetsAt: Timestamp.fromMillis(counter.resetsAt) }),
  fromFirestore: (snapshot) => {
    const { count, resetsAt, fingerprints = [] } = snapshot.data();
    return { count, resetsAt: resetsAt.toMillis(), fingerprints };
  },
};

function getCounterReference(uid: string): DocumentReference<ScanCounter> {
  return getFirestore().doc(`users/${uid}/usage/scans`).withConverter(counterConverter);
}

/** Records `attempt` in the user's counter, or returns null when the daily limit refuses it. */
export function reserveScan(uid: string, attempt: ScanAttempt): Promise<ScanReservation | null> {
  const reference = getCounterReference(uid);
  return getFirestore().runTransaction(async (transaction) => {
    const stored = (await transaction.get(reference)).data();
    const reservation = createReservation(stored ?? null, attempt);
    if (reservation !== null) transaction.set(reference, reservation.counter);
    return reservation;
  }, TRANSACTION_OPTIONS);
}

export function refundScan(uid: string, reservation: ScanReservation): Promise<void> {
  const reference = getCounterReference(uid);
  return getFirestore().runTransaction(async (transaction) => {
    const stored = (await transaction.get(reference)).data();
    // The counter is absent when the account was deleted during the scan.
    if (stored !== undefined) transaction.set(reference, cancelReservation(stored, reservation));
  }, TRANSACTION_OPTIONS);
}
