import { deleteRow, putRow } from '@domain/household/row-change';
import { LIMITS } from '@domain/validation/limits';
import { launchApp, relaunchApp, runPendingRequests } from './__fixtures__/engine-harness';
import { FakeServer } from './__fixtures__/fake-server';
import { buildItemWrite, putItem, SAMPLE_ROWS } from './__fixtures__/sample-rows';

jest.useFakeTimers();

let server;
let app;

beforeEach(async () => {
  server = new FakeServer();
  app = await launchApp(server);
});

describe('commitChanges', () => {
  it('changes the snapshot synchronously', () => {
    void app.commitChanges([putItem('egg')]);
    expect(app.getSnapshot()).toMatchObject({ inventory: [{ name: 'egg' }], pendingWriteCount: 1 });
  });

  it('notifies a snapshot listener once for all the changes', async () => {
    const listener = jest.fn();
    app.observeSnapshot(listener);
    await app.commitChanges([putItem('egg'), putItem('milk')]);
    expect(listener.mock.calls).toEqual([[app.getSnapshot()]]);
  });

  it('writes one storage key for all the changes', async () => {
    const previousCount = app.connection.writtenKeys.length;
    await app.commitChanges([putItem('egg'), putItem('milk'), putRow('plan', SAMPLE_ROWS.plan)]);
    expect(app.connection.writtenKeys).toHaveLength(previousCount + 1);
  });

  it('applies nothing when one row is invalid', async () => {
    const result = await app.commitChanges([putItem('egg'), putItem('milk', 10_001)]);
    expect(result).toEqual({ ok: false, failure: { type: 'invalid-row', collection: 'inventory' } });
    expect(app.getSnapshot().inventory).toEqual([]);
  });

  it.each(['a/b', '..', '__proto__'])('refuses the id %s, which Firestore cannot store', async (id) => {
    const result = await app.commitChanges([putRow('inventory', { ...SAMPLE_ROWS.inventory, id })]);
    expect(result.failure.type).toBe('invalid-row');
  });

  it('applies the last of several changes to one row', async () => {
    await app.commitChanges([putItem('egg', 1), deleteRow('inventory', 'egg'), putItem('egg', 3)]);
    await runPendingRequests();
    expect(server.getLiveRows('inventory')).toMatchObject([{ quantity: 3 }]);
  });

  it('keeps the order of two commits within one millisecond', async () => {
    await Promise.all([app.commitChanges([putItem('egg', 1)]), app.commitChanges([putItem('egg', 2)])]);
    await runPendingRequests();
    expect(server.getLiveRows('inventory')).toMatchObject([{ quantity: 2 }]);
  });

  it('stores the profile as the document "main" whatever its id field is', async () => {
    await app.commitChanges([putRow('profile', { ...SAMPLE_ROWS.profile, id: 'a-uuid' })]);
    await runPendingRequests();
    expect([...server.rows.keys()]).toEqual(['profile/main']);
  });

  it('fails after the repository has closed', async () => {
    await app.close();
    expect(await app.commitChanges([putItem('egg')])).toEqual({
      ok: false,
      failure: { type: 'storage-failed' },
    });
  });
});

describe('a deleted row', () => {
  beforeEach(async () => {
    await app.commitChanges([putItem('egg')]);
    await app.commitChanges([deleteRow('inventory', 'egg')]);
    await runPendingRequests();
  });

  it('becomes a tombstone on the server', () => {
    expect(server.rows.get('inventory/egg').deleted).toBe(true);
  });

  it('stays in pastInventory after a restart', async () => {
    app = await relaunchApp(server, app, { isOnline: false });
    expect(app.getSnapshot()).toMatchObject({ inventory: [], pastInventory: [{ name: 'egg' }] });
  });

  it('is restored by putting it again', async () => {
    await app.commitChanges([putItem('egg')]);
    await runPendingRequests();
    expect(server.getLiveRows('inventory')).toHaveLength(1);
    expect(app.getSnapshot()).toMatchObject({ inventory: [{ name: 'egg' }], pastInventory: [] });
  });

  it('queues no write when it is deleted again', async () => {
    await app.commitChanges([deleteRow('inventory', 'egg')]);
    expect(app.getSnapshot().pendingWriteCount).toBe(0);
  });
});

describe('snapshot identity', () => {
  it('is kept by the rows and collections that a commit does not change', async () => {
    await app.commitChanges([putItem('egg'), putItem('milk')]);
    const before = app.getSnapshot();
    await app.commitChanges([putItem('milk', 2)]);
    expect(app.getSnapshot().inventory[0]).toBe(before.inventory[0]);
    expect(app.getSnapshot().recipes).toBe(before.recipes);
  });

  it('is kept by a collection when the server confirms its write', async () => {
    await app.commitChanges([putItem('egg')]);
    const { inventory } = app.getSnapshot();
    await runPendingRequests();
    expect(app.getSnapshot().pendingWriteCount).toBe(0);
    expect(app.getSnapshot().inventory).toBe(inventory);
  });
});

describe('a collection at its row limit', () => {
  const limit = LIMITS.inventoryRowCount;

  beforeEach(async () => {
    server.storeRows(...Array.from({ length: limit }, (_, index) => buildItemWrite(`item ${index}`)));
    await runPendingRequests();
  });

  it('refuses another row', async () => {
    const result = await app.commitChanges([putItem('egg')]);
    expect(result).toEqual({ ok: false, failure: { type: 'row-limit', collection: 'inventory', limit } });
  });

  it('accepts a row that replaces a deleted one', async () => {
    const result = await app.commitChanges([putItem('egg'), deleteRow('inventory', 'item 0')]);
    expect(result.ok).toBe(true);
  });

  it('accepts an edit after another device has exceeded the limit', async () => {
    server.storeRows(buildItemWrite('egg'));
    await runPendingRequests();
    expect((await app.commitChanges([putItem('egg', 2)])).ok).toBe(true);
  });
});
