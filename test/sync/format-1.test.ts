import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { Timestamp } from 'firebase-admin/firestore';
import mapValues from 'lodash/mapValues';
import sortBy from 'lodash/sortBy';
import { MemoryStorage } from '@infrastructure/sync/__fixtures__/memory-storage';
import expectedRows from '../fixtures/format-1/expected-rows.json';
import { adminFirestore } from '../support/admin';
import { launchEmulatorApp, waitUntilSynced } from './emulator-app';

// Release 1.0 wrote these fixtures, and every later release must open them. Never regenerate them.
// expected-rows.json omits normalizedName, which depends on the catalog.
const FIXTURE_DIRECTORY = path.join(__dirname, '../fixtures/format-1');

function readFixture(fileName, userId) {
  const json = readFileSync(path.join(FIXTURE_DIRECTORY, fileName), 'utf8').replaceAll('USER_ID', userId);
  return JSON.parse(json, (_key, value) =>
    value?.timestamp ? Timestamp.fromDate(new Date(value.timestamp)) : value,
  );
}

function getSortedRows(snapshot) {
  return mapValues(expectedRows, (_rows, listName) => sortBy(snapshot[listName], 'id'));
}

describe('data in format 1', () => {
  let userId;
  let app;

  beforeEach(async () => {
    userId = randomUUID();
    const storage = new MemoryStorage(new Map(Object.entries(readFixture('device-storage.json', userId))));
    app = await launchEmulatorApp({ userId, storage, isOnline: false });
  });

  afterEach(() => app.killProcess());

  it('opens offline with every row and unsent edit', () => {
    expect(getSortedRows(app.getSnapshot())).toMatchObject(expectedRows);
    expect(app.problems).toEqual([]);
  });

  it('keeps its sync state', () => {
    expect(app.getSnapshot()).toMatchObject({
      hasCompletedInitialSync: true,
      pendingWriteCount: 3,
      scanUsage: { count: 3 },
    });
  });

  it('keeps its drafts', async () => {
    expect(await app.drafts.getItem('example')).toBe('Unsaved text');
  });

  it("reaches an empty device whole, from the server's documents and the unsent edits", async () => {
    const documents = Object.entries(readFixture('firestore-documents.json', userId));
    await Promise.all(documents.map(([documentPath, data]) => adminFirestore.doc(documentPath).set(data)));
    app.setOnline(true);
    await waitUntilSynced(app);
    await app.killProcess();

    app = await launchEmulatorApp({ userId });
    expect(getSortedRows(await waitUntilSynced(app))).toMatchObject(expectedRows);
  });
});
