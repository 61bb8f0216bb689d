import {
  launchApp,
  relaunchApp,
  runPendingRequests,
  setAppOnline,
  waitForCursors,
} from '../__fixtures__/engine-harness';
import { FakeServer } from '../__fixtures__/fake-server';
import { buildItemWrite, putItem } from '../__fixtures__/sample-rows';

jest.useFakeTimers();

let server;
let app;

const getNames = () =>
  app
    .getSnapshot()
    .inventory.map((item) => item.name)
    .sort();

function overwriteEntry(keyFragment, value) {
  const [key] = app.storage.findKeys(keyFragment);
  app.storage.entries.set(key, value);
}

// The store holds the confirmed rows egg and milk, and an unsent write of rice.
beforeEach(async () => {
  server = new FakeServer();
  server.storeRows(buildItemWrite('egg'), buildItemWrite('milk'));
  app = await launchApp(server);
  await waitForCursors();
  await setAppOnline(app, false);
  await app.commitChanges([putItem('rice')]);
});

describe.each([
  ['truncated JSON', '{"updatedAt":1'],
  ['an empty value', ''],
  ['a value of another type', 'null'],
  ['invalid content', '{"updatedAt":1,"syncedAt":1,"deleted":false,"row":{"name":5}}'],
])('a stored row with %s', (_description, value) => {
  beforeEach(async () => {
    overwriteEntry('/row/inventory/egg', value);
    app = await relaunchApp(server, app, { isOnline: false });
  });

  it('is reported', () => {
    expect(app.problems).toEqual([{ type: 'corrupt-row', collection: 'inventory' }]);
  });

  it('loses no other row', () => {
    expect(getNames()).toEqual(['milk', 'rice']);
  });

  it('is fetched again by a later launch', async () => {
    app = await relaunchApp(server, app);
    expect(getNames()).toEqual(['egg', 'milk', 'rice']);
  });
});

it('reports a corrupt journal record and keeps the confirmed rows', async () => {
  overwriteEntry('/journal/', '[{');
  app = await relaunchApp(server, app);
  expect(app.problems).toEqual([{ type: 'corrupt-row', collection: null }]);
  expect(getNames()).toEqual(['egg', 'milk']);
});

it('loses no row to a corrupt sync state', async () => {
  overwriteEntry('/state', '{');
  app = await relaunchApp(server, app, { isOnline: false });
  expect(getNames()).toEqual(['egg', 'milk', 'rice']);
});

it('fetches the rows again when the storage was cleared while the app was running', async () => {
  await setAppOnline(app, true);
  app.storage.entries.clear();
  await waitForCursors();
  app = await relaunchApp(server, app);
  expect(getNames()).toEqual(['egg', 'milk', 'rice']);
});

describe('unreadable storage', () => {
  beforeEach(async () => {
    app.storage.isReadable = false;
    app = await relaunchApp(server, app);
  });

  it("is reported, and the server's rows are shown", () => {
    expect(app.problems).toEqual([{ type: 'storage-failed' }]);
    expect(getNames()).toEqual(['egg', 'milk']);
  });

  it('keeps the unsent writes for the next launch', async () => {
    app.storage.isReadable = true;
    app = await relaunchApp(server, app);
    expect(server.getLiveRows('inventory')).toHaveLength(3);
  });
});

it.each([
  ['a newer format', 'rummage/user-1/v2/row/inventory/egg'],
  ['an unknown collection', 'rummage/user-1/v1/row/freezers/main'],
  ['an unknown entry type', 'rummage/user-1/v1/index'],
])('leaves a key of %s untouched', async (_description, key) => {
  app.storage.entries.set(key, 'opaque');
  app = await relaunchApp(server, app);
  await app.commitChanges([putItem('egg', 2)]);
  await runPendingRequests();
  expect(app.storage.entries.get(key)).toBe('opaque');
  expect(app.problems).toEqual([]);
});
