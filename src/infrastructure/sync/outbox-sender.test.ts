import { deleteRow, putRow } from '@domain/household/row-change';
import { launchApp, relaunchApp, runPendingRequests, setAppOnline } from './__fixtures__/engine-harness';
import { FakeServer } from './__fixtures__/fake-server';
import { buildItemWrite, putItem, SAMPLE_ROWS } from './__fixtures__/sample-rows';

jest.useFakeTimers();

let server;
let app;

beforeEach(async () => {
  server = new FakeServer();
  app = await launchApp(server);
});

describe('offline edits', () => {
  beforeEach(() => setAppOnline(app, false));

  it('survive a restart', async () => {
    await app.commitChanges([putItem('egg')]);
    app = await relaunchApp(server, app, { isOnline: false });
    expect(app.getSnapshot()).toMatchObject({ inventory: [{ name: 'egg' }], pendingWriteCount: 1 });
  });

  it('are sent on reconnection without a delay', async () => {
    await app.commitChanges([putItem('egg')]);
    await setAppOnline(app, true);
    expect(server.getLiveRows('inventory')).toHaveLength(1);
  });

  it('of one row are sent as one write', async () => {
    for (const quantity of [1, 2, 3]) await app.commitChanges([putItem('egg', quantity)]);
    await setAppOnline(app, true);
    expect(server.receivedWrites).toMatchObject([{ row: { quantity: 3 } }]);
  });

  it('of one row occupy one journal record', async () => {
    for (const quantity of [1, 2, 3]) await app.commitChanges([putItem('egg', quantity)]);
    await runPendingRequests();
    expect(app.storage.findKeys('/journal/')).toHaveLength(1);
  });

  it('leave no journal record once confirmed', async () => {
    await app.commitChanges([putItem('egg'), putItem('milk')]);
    await setAppOnline(app, true);
    expect(app.storage.findKeys('/journal/')).toEqual([]);
  });

  it('do not restore a row that another device deleted later', async () => {
    await app.commitChanges([putItem('egg')]);
    server.storeRows(buildItemWrite('egg', 1, { updatedAt: Date.now() + 1, deleted: true }));
    await setAppOnline(app, true);
    expect(app.getSnapshot().inventory).toEqual([]);
  });

  it("lose a tie to the server's row", async () => {
    await app.commitChanges([putItem('egg', 1)]);
    server.storeRows(buildItemWrite('egg', 2));
    await setAppOnline(app, true);
    expect(server.getLiveRows('inventory')).toMatchObject([{ quantity: 2 }]);
    expect(app.getSnapshot().inventory).toMatchObject([{ quantity: 2 }]);
  });
});

describe('a write in flight', () => {
  beforeEach(() => {
    server.getWriteLatencyMs = (write) => (write.id === 'apple' ? 0 : 500);
  });

  it('stays visible when a snapshot arrives that knows only an earlier write', async () => {
    for (const name of ['apple', 'banana', 'carrot']) await app.commitChanges([putItem(name)]);
    await runPendingRequests();
    expect(app.getSnapshot()).toMatchObject({ inventory: { length: 3 }, pendingWriteCount: 2 });
  });

  it('does not overwrite a later edit of its row when it is confirmed', async () => {
    await app.commitChanges([putItem('egg')]);
    await runPendingRequests();
    await app.commitChanges([deleteRow('inventory', 'egg')]);
    await jest.advanceTimersByTimeAsync(500);
    expect(app.getSnapshot()).toMatchObject({ inventory: [], pendingWriteCount: 1 });
  });

  it('yields without a problem report when the server rejects it as stale', async () => {
    await app.commitChanges([putItem('egg', 1)]);
    await runPendingRequests();
    server.listeners.clear();
    server.storeRows(buildItemWrite('egg', 2));
    await jest.advanceTimersByTimeAsync(500);
    expect(app.getSnapshot()).toMatchObject({ inventory: [{ quantity: 2 }], pendingWriteCount: 0 });
    expect(app.problems).toEqual([]);
  });
});

describe('a refused write', () => {
  it.each([
    ['inventory', 'egg'],
    ['recipes', 'Omelet'],
    ['plan', 'Omelet'],
    ['shopping', 'milk'],
    ['favorites', null],
    ['profile', null],
  ])('to %s is reported with the label %s', async (collection, rowLabel) => {
    server.isRefused = () => true;
    await app.commitChanges([putRow(collection, SAMPLE_ROWS[collection])]);
    await runPendingRequests();
    expect(app.problems).toEqual([{ type: 'write-refused', collection, rowLabel }]);
  });

  it('does not block the writes after it', async () => {
    server.isRefused = (write) => write.id !== 'milk';
    await app.commitChanges(Array.from({ length: 30 }, (_, index) => putItem(`item ${index}`)));
    await app.commitChanges([putItem('milk')]);
    await runPendingRequests();
    expect(server.getLiveRows('inventory')).toMatchObject([{ name: 'milk' }]);
  });

  it("is replaced by the server's row, also after a restart", async () => {
    server.storeRows(buildItemWrite('egg', 1));
    await runPendingRequests();
    server.isRefused = () => true;
    await app.commitChanges([putItem('egg', 2)]);
    await runPendingRequests();
    app = await relaunchApp(server, app, { isOnline: false });
    expect(app.getSnapshot()).toMatchObject({ inventory: [{ quantity: 1 }], pendingWriteCount: 0 });
  });
});

describe('a write with an expired token', () => {
  beforeEach(async () => {
    server.isTokenValid = false;
    await app.commitChanges([putItem('egg')]);
    await jest.advanceTimersByTimeAsync(600_000);
  });

  it('stays queued without a problem report', () => {
    expect(app.getSnapshot().pendingWriteCount).toBe(1);
    expect(app.problems).toEqual([]);
  });

  it('is sent within a minute of the token being renewed', async () => {
    server.isTokenValid = true;
    await jest.advanceTimersByTimeAsync(60_000);
    expect(server.getLiveRows('inventory')).toHaveLength(1);
  });

  it('is sent at once by flushOutbox after the token is renewed', async () => {
    server.isTokenValid = true;
    const isFlushed = app.flushOutbox(50);
    await runPendingRequests();
    expect(await isFlushed).toBe(true);
  });

  it('makes flushOutbox resolve to false after its timeout', async () => {
    const isFlushed = app.flushOutbox(50);
    await runPendingRequests();
    expect(await isFlushed).toBe(false);
  });
});

it('retries a write that was rejected just before the token was renewed', async () => {
  server.isRefused = jest.fn().mockReturnValueOnce(true);
  await app.commitChanges([putItem('egg')]);
  await runPendingRequests();
  expect(server.getLiveRows('inventory')).toHaveLength(1);
});
