import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import intersectionBy from 'lodash/intersectionBy';
import isEqual from 'lodash/isEqual';
import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import type { HouseholdSnapshot } from '@domain/household/household-repository';
import { parseRow } from '@domain/household/parse-row';
import { SAMPLE_ROWS } from '@infrastructure/sync/__fixtures__/sample-rows';
import { COLLECTION_NAMES, getRowKey, type Row, type RowVersion } from '@infrastructure/sync/row-version';
import { adminFirestore } from '../support/admin';
import { readRows } from '../support/household-rows';
import { SYNC_TIMEOUT_MS, waitUntilSynced } from './emulator-app';
import { generateSchedule } from './schedule';
import { SimulatedDevice } from './simulated-device';

const POLL_INTERVAL_MS = 200;

type Devices = readonly SimulatedDevice[];

async function readServerVersions(userId: string): Promise<RowVersion[]> {
  const versions: RowVersion[] = [];
  for (const collection of COLLECTION_NAMES) {
    for (const data of await readRows(userId, collection)) {
      const { id, deleted, updatedAt } = data;
      versions.push({
        collection,
        id,
        deleted,
        updatedAt: updatedAt.toMillis(),
        row: parseRow(collection, data),
      });
    }
  }
  return versions;
}

function matchesServer(snapshot: HouseholdSnapshot, serverVersions: RowVersion[]): boolean {
  return COLLECTION_NAMES.every((collection) => {
    const expectedRows = serverVersions
      .filter((version) => version.collection === collection && !version.deleted)
      .map((version) => version.row);
    return isEqual(sortBy<Row>(snapshot[collection], 'id'), sortBy(expectedRows, 'id'));
  });
}

/** Reads the server on each attempt, because a request that a device has abandoned can still commit. */
async function waitUntilConverged(devices: Devices, userId: string): Promise<RowVersion[]> {
  const deadline = Date.now() + SYNC_TIMEOUT_MS;
  for (;;) {
    const serverVersions = await readServerVersions(userId);
    const staleSnapshot = devices
      .map(({ app }) => app.getSnapshot())
      .find((snapshot) => !matchesServer(snapshot, serverVersions));
    if (!staleSnapshot) return serverVersions;
    assert(
      Date.now() < deadline,
      `A device shows ${JSON.stringify(staleSnapshot)}, but the server holds ${JSON.stringify(serverVersions)}.`,
    );
    await sleep(POLL_INTERVAL_MS);
  }
}

/** Deletes are writes too, so this also shows that no older edit has restored a deleted row. */
function assertLastWriteWon(devices: Devices, serverVersions: RowVersion[]): void {
  const finalWrites = devices.flatMap((device) => [
    ...new Map(device.journaledWrites.map((write) => [getRowKey(write), write])).values(),
  ]);
  for (const rowKey of new Set([...finalWrites, ...serverVersions].map(getRowKey))) {
    const candidates = finalWrites.filter((write) => getRowKey(write) === rowKey);
    const latestUpdatedAt = Math.max(...candidates.map((write) => write.updatedAt));
    const stored = serverVersions.find((version) => getRowKey(version) === rowKey);
    assert(
      candidates.some((write) => write.updatedAt === latestUpdatedAt && isEqual(write, stored)),
      `The server holds ${JSON.stringify(stored)}, which is not the latest of ${JSON.stringify(candidates)}.`,
    );
  }
}

/** Only a write that ties with another on `updatedAt` may be shown again after it was replaced. */
function assertNoEditReappeared(snapshots: HouseholdSnapshot[], devices: Devices): void {
  for (const collection of COLLECTION_NAMES) {
    const { id } = SAMPLE_ROWS[collection];
    const writes = devices
      .flatMap(({ journaledWrites }) => journaledWrites)
      .filter((write) => write.id === id);
    const shownRows = snapshots.map((snapshot) => snapshot[collection].find((row) => row.id === id));
    for (const edit of writes.filter((write) => !write.deleted)) {
      const isShown = shownRows.map((row) => isEqual(row, edit.row));
      const appearanceCount = isShown.filter((value, index) => value && !isShown[index - 1]).length;
      // Correcting a skewed clock journals the same edit again, with another updatedAt.
      const [ownWrites, otherWrites] = partition(
        writes,
        (write) => !write.deleted && isEqual(write.row, edit.row),
      );
      const isTied = intersectionBy(ownWrites, otherWrites, 'updatedAt').length > 0;
      assert(appearanceCount <= 1 || isTied, `${JSON.stringify(edit)} appeared ${appearanceCount} times.`);
    }
  }
}

function assertMergesAppliedOnce({ app, exclusiveFood, mergeCount }: SimulatedDevice): void {
  const items = app.getSnapshot().inventory.filter((item) => item.name === exclusiveFood);
  const quantity = sumBy(items, (item) => item.quantity ?? 0);
  assert.equal(
    quantity,
    mergeCount,
    `${mergeCount} merges of 1 ${exclusiveFood} gave a quantity of ${quantity}.`,
  );
}

/** Runs the schedule of `seed` on two devices of a new account, and rejects if an invariant is broken. */
export async function runSchedule(seed: number): Promise<void> {
  const { initialSkewsMs, steps } = generateSchedule(seed);
  const userId = randomUUID();
  const devices = [
    new SimulatedDevice(userId, 'apple', initialSkewsMs[0]),
    new SimulatedDevice(userId, 'onion', initialSkewsMs[1]),
  ] as const;
  await Promise.all(devices.map((device) => device.launchApp()));
  try {
    for (const [index, { deviceIndex, action }] of steps.entries()) {
      await devices[deviceIndex].performAction(action, index + 1);
    }
    for (const device of devices) device.setOnline(true);
    await Promise.all(devices.map((device) => waitUntilSynced(device.app)));

    const serverVersions = await waitUntilConverged(devices, userId);
    assertLastWriteWon(devices, serverVersions);
    for (const device of devices) {
      for (const snapshots of device.snapshotsByLaunch) assertNoEditReappeared(snapshots, devices);
      assertMergesAppliedOnce(device);
      assert.equal(device.problems.length, 0, `The device reported ${JSON.stringify(device.problems)}.`);
    }
  } finally {
    await Promise.all(devices.map((device) => device.app.killProcess()));
    await adminFirestore.recursiveDelete(adminFirestore.doc(`users/${userId}`));
  }
}
