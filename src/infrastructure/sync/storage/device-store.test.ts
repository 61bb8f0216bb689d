import range from 'lodash/range';
import { deleteRow, putRow } from '@domain/household/row-change';
import {
  launchApp,
  relaunchApp,
  runPendingRequests,
  setAppOnline,
  waitForCursors,
} from '../__fixtures__/engine-harness';
import { FakeServer } from '../__fixtures__/fake-server';
import { buildItemWrite, putItem, SAMPLE_ROWS } from '../__fixtures__/sample-rows';
import { MAX_TOMBSTONES_PER_COLLECTION } from '../replica/server-copy';

jest.useFakeTimers();

const NAMES = ['egg', 'milk', 'rice'];

let server;
let app;

beforeEach(async () => {
  server = new FakeServer();
  app = await launchApp(server);
});

describe.each(range(7))('a kill after %d storage writes', (writeCount) => {
  beforeEach(() => {
    app.connection.remainingWriteCount = writeCount;
  });

  it('leaves a commit of several rows whole or absent', async () => {
    await app.commitChanges(NAMES.map((name) => putItem(name)));
    await runPendingRequests();
    app = await relaunchApp(server, app, { isOnline: false });
    expect(app.getSnapshot().inventory).toHaveLength(writeCount === 0 ? 0 : NAMES.length);
  });

  it('loses none of the rows that were being received', async () => {
    server.storeRows(...NAMES.map((name) => buildItemWrite(name)));
    await waitForCursors();
    app = await relaunchApp(server, app);
    expect(app.getSnapshot().inventory).toHaveLength(NAMES.length);
  });
});

describe('full storage', () => {
  beforeEach(async () => {
    await app.commitChanges([putItem('egg', 1)]);
    await runPendingRequests();
    app.storage.isFull = (key) => !key.endsWith('/state');
  });

  it('fails a commit and rolls it back', async () => {
    const result = await app.commitChanges([putItem('egg', 2), putItem('milk')]);
    expect(result).toEqual({ ok: false, failure: { type: 'storage-failed' } });
    expect(app.getSnapshot()).toMatchObject({ inventory: [{ quantity: 1 }], pendingWriteCount: 0 });
  });

  it('does not send a failed commit', async () => {
    await app.commitChanges([putItem('egg', 2)]);
    await runPendingRequests();
    expect(server.getLiveRows('inventory')).toMatchObject([{ quantity: 1 }]);
  });

  describe('while rows arrive', () => {
    beforeEach(async () => {
      for (const name of ['milk', 'rice']) {
        server.storeRows(buildItemWrite(name));
        await waitForCursors();
      }
    });

    it('is reported once', () => {
      expect(app.problems).toEqual([{ type: 'storage-failed' }]);
    });

    it('still shows the rows', () => {
      expect(app.getSnapshot().inventory).toHaveLength(3);
    });

    it('makes the next launch fetch the rows again', async () => {
      app = await relaunchApp(server, app);
      expect(app.getSnapshot().inventory).toHaveLength(3);
    });

    it('stores the rows with the next change once there is space', async () => {
      app.storage.isFull = () => false;
      server.storeRows(buildItemWrite('pea'));
      await runPendingRequests();
      app = await relaunchApp(server, app, { isOnline: false });
      expect(app.getSnapshot().inventory).toHaveLength(4);
    });
  });
});

describe('tombstones', () => {
  const buildTombstones = () =>
    range(MAX_TOMBSTONES_PER_COLLECTION + 100).map((index) =>
      buildItemWrite(`item ${index}`, 1, { deleted: true }),
    );

  it('are stored only up to the limit, without the oldest', async () => {
    server.storeRows(buildItemWrite('egg', 1, { deleted: true }));
    await runPendingRequests();
    server.storeRows(...buildTombstones());
    await runPendingRequests();
    expect(app.storage.findKeys('/row/')).toHaveLength(MAX_TOMBSTONES_PER_COLLECTION);
    expect(app.storage.findKeys('/egg')).toEqual([]);
  });

  it('supersede an older offline edit even when they are evicted', async () => {
    await setAppOnline(app, false);
    await app.commitChanges([putItem('item 0')]);
    await runPendingRequests();
    server.storeRows(...buildTombstones());
    await setAppOnline(app, true);
    expect(app.getSnapshot()).toMatchObject({ inventory: [], pendingWriteCount: 0 });
  });

  it('of recipes are stored without their content', async () => {
    await app.commitChanges([putRow('recipes', SAMPLE_ROWS.recipes)]);
    await app.commitChanges([deleteRow('recipes', SAMPLE_ROWS.recipes.id)]);
    await runPendingRequests();
    expect([...app.storage.entries.values()].join()).not.toContain(SAMPLE_ROWS.recipes.title);
  });
});

describe('drafts', () => {
  it('survive a restart', async () => {
    await app.drafts.setItem('recipe', 'text');
    app = await relaunchApp(server, app);
    expect(await app.drafts.getItem('recipe')).toBe('text');
  });

  it('can be removed', async () => {
    await app.drafts.setItem('recipe', 'text');
    await app.drafts.removeItem('recipe');
    expect(await app.drafts.getItem('recipe')).toBeNull();
  });
});

describe('eraseDeviceData', () => {
  it("removes the user's keys of every format version and no others", async () => {
    app.storage.entries.set('rummage/user-1/v2/state', '{}').set('rummage/user-10/v1/state', '{}');
    await app.drafts.setItem('recipe', 'text');
    void app.commitChanges([putItem('egg')]);
    await app.eraseDeviceData();
    await runPendingRequests();
    expect([...app.storage.entries.keys()]).toEqual(['rummage/user-10/v1/state']);
  });

  it('ignores a later write to drafts', async () => {
    await app.eraseDeviceData();
    await app.drafts.setItem('recipe', 'text');
    expect(app.storage.entries.size).toBe(0);
  });
});

it('shows a second account nothing of the first', async () => {
  await app.commitChanges([putItem('egg')]);
  await app.drafts.setItem('recipe', 'text');
  const secondApp = await relaunchApp(new FakeServer(), app, { userId: 'user-2' });
  expect(secondApp.getSnapshot()).toMatchObject({ inventory: [], pendingWriteCount: 0 });
  expect(await secondApp.drafts.getItem('recipe')).toBeNull();
});
