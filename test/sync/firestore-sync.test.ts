import { randomUUID } from 'node:crypto';
import { FieldValue, Timestamp } from 'firebase-admin/firestore';
import mapValues from 'lodash/mapValues';
import { deleteRow, putRow } from '@domain/household/row-change';
import { putItem, SAMPLE_ROWS } from '@infrastructure/sync/__fixtures__/sample-rows';
import { COLLECTION_NAMES } from '@infrastructure/sync/row-version';
import { adminFirestore } from '../support/admin';
import { readRows, seedRows } from '../support/household-rows';
import { launchEmulatorApp, waitForSnapshot, waitUntilSynced } from './emulator-app';

const YEAR_MS = 365 * 24 * 60 * 60 * 1000;

let userId;
let apps;

async function launchApp(options = {}) {
  const app = await launchEmulatorApp({ userId, ...options });
  apps.push(app);
  await waitUntilSynced(app);
  return app;
}

async function commitAndSync(app, ...changes) {
  await app.commitChanges(changes);
  await waitUntilSynced(app);
}

async function seedEgg(overrides) {
  await seedRows(userId, { inventory: [SAMPLE_ROWS.inventory] });
  await adminFirestore.doc(`users/${userId}/inventory/egg`).update(overrides);
}

beforeEach(() => {
  userId = randomUUID();
  apps = [];
});

afterEach(() => Promise.all(apps.map((app) => app.killProcess())));

it('delivers a row of every collection to a second device unchanged', async () => {
  await commitAndSync(await launchApp(), ...COLLECTION_NAMES.map((name) => putRow(name, SAMPLE_ROWS[name])));
  const secondApp = await launchApp();
  expect(secondApp.getSnapshot()).toMatchObject(mapValues(SAMPLE_ROWS, (row) => [row]));
});

it('stores the sync fields, and every instant as a Timestamp', async () => {
  await commitAndSync(await launchApp(), putRow('favorites', SAMPLE_ROWS.favorites));
  expect(await readRows(userId, 'favorites')).toEqual([
    {
      ...SAMPLE_ROWS.favorites,
      savedAt: Timestamp.fromMillis(SAMPLE_ROWS.favorites.savedAt),
      userId,
      updatedAt: expect.any(Timestamp),
      deleted: false,
      syncedAt: expect.any(Timestamp),
    },
  ]);
});

it('restores a deleted row that is put again', async () => {
  const app = await launchApp();
  for (const change of [putItem('egg'), deleteRow('inventory', 'egg'), putItem('egg')]) {
    await commitAndSync(app, change);
  }
  expect(await readRows(userId, 'inventory')).toMatchObject([{ deleted: false }]);
});

it('sends an offline edit after a restart', async () => {
  const app = await launchApp();
  app.setOnline(false);
  await app.commitChanges([putItem('egg')]);
  await app.killProcess();
  await launchApp({ storage: app.storage });
  expect(await readRows(userId, 'inventory')).toMatchObject([{ name: 'egg' }]);
});

it('reads no unchanged row after a relaunch, even one whose syncedAt has microseconds', async () => {
  await seedEgg({ syncedAt: new Timestamp(1_700_000_000, 123_456_000) });
  const app = await launchApp();
  await app.close();
  const relaunched = await launchApp({ storage: app.storage });
  await commitAndSync(relaunched, putItem('milk'));
  expect(app.receivedRowIds).toContain('egg');
  expect(relaunched.receivedRowIds).not.toContain('egg');
});

it('keeps a field of a later release when it edits the row', async () => {
  await seedEgg({ barcode: '123' });
  await commitAndSync(await launchApp(), putItem('egg', 2));
  expect(await readRows(userId, 'inventory')).toMatchObject([{ quantity: 2, barcode: '123' }]);
});

it('reports a write that the rules refuse and sends the next one', async () => {
  // The rules cannot order an edit against a stored row that lacks updatedAt.
  await seedEgg({ updatedAt: FieldValue.delete() });
  const app = await launchApp();
  await commitAndSync(app, putItem('egg', 2), putItem('milk'));
  expect(app.problems).toEqual([{ type: 'write-refused', collection: 'inventory', rowLabel: 'egg' }]);
  expect(await readRows(userId, 'inventory')).toMatchObject([{ quantity: 6 }, { name: 'milk' }]);
});

it('stores no future timestamp after the device clock jumps ahead', async () => {
  let skewMs = 0;
  const app = await launchApp({ getDeviceTime: () => Date.now() + skewMs });
  await commitAndSync(app, putItem('egg', 1));
  skewMs = 50 * YEAR_MS;
  await commitAndSync(app, putItem('egg', 2));
  const [stored] = await readRows(userId, 'inventory');
  expect(stored.quantity).toBe(2);
  expect(stored.updatedAt.toMillis()).toBeLessThan(Date.now() + 60_000);
});

it('edits a row whose stored timestamp is years ahead', async () => {
  await seedEgg({ updatedAt: Timestamp.fromMillis(Date.now() + 50 * YEAR_MS) });
  await commitAndSync(await launchApp(), putItem('egg', 2));
  expect(await readRows(userId, 'inventory')).toMatchObject([{ quantity: 2 }]);
});

it('reads the scan counter', async () => {
  await adminFirestore
    .doc(`users/${userId}/usage/scans`)
    .set({ count: 3, resetsAt: Timestamp.fromMillis(5_000) });
  const { scanUsage } = await waitForSnapshot(await launchApp(), (snapshot) => snapshot.scanUsage !== null);
  expect(scanUsage).toEqual({ count: 3, resetsAt: 5_000 });
});
