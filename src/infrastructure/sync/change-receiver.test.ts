import { putRow } from '@domain/household/row-change';
import {
  launchApp,
  relaunchApp,
  runPendingRequests,
  setAppOnline,
  waitForCursors,
} from './__fixtures__/engine-harness';
import { FakeServer } from './__fixtures__/fake-server';
import { buildItemWrite, SAMPLE_ROWS } from './__fixtures__/sample-rows';
import { COMMIT_WINDOW_MS } from './observe-collection-changes';

jest.useFakeTimers();

let server;

beforeEach(() => {
  server = new FakeServer();
});

describe('a relaunch', () => {
  it('reads only the rows that have changed', async () => {
    const app = await launchApp(server);
    server.storeRows(buildItemWrite('egg'), buildItemWrite('milk'));
    await waitForCursors();
    await app.killProcess();
    server.storeRows(buildItemWrite('rice'));
    server.rowReadCount = 0;
    const relaunched = await relaunchApp(server, app);
    expect(relaunched.getSnapshot().inventory).toHaveLength(3);
    expect(server.rowReadCount).toBe(1);
  });

  it('directly after the initial sync reads no row again', async () => {
    server.storeRows(buildItemWrite('egg'));
    await jest.advanceTimersByTimeAsync(COMMIT_WINDOW_MS);
    await relaunchApp(server, await launchApp(server));
    await waitForCursors();
    expect(server.rowReadCount).toBe(1);
  });

  it('receives a write that committed after one with a later syncedAt', async () => {
    const app = await launchApp(server);
    const slowWrite = { ...buildItemWrite('egg'), syncedAt: (Date.now() - 50) * 1000 };
    server.storeRows(buildItemWrite('milk'));
    await runPendingRequests();
    await app.killProcess();
    server.rows.set('inventory/egg', slowWrite);
    const relaunched = await relaunchApp(server, app);
    expect(relaunched.getSnapshot().inventory).toHaveLength(2);
  });

  it('keeps the scan usage while offline', async () => {
    server.scanUsage = { count: 10, resetsAt: 5_000 };
    const app = await relaunchApp(server, await launchApp(server), { isOnline: false });
    expect(app.getSnapshot().scanUsage).toEqual({ count: 10, resetsAt: 5_000 });
  });
});

describe('hasCompletedInitialSync', () => {
  it('is false until the server has responded', async () => {
    const app = await launchApp(server, { isOnline: false });
    expect(app.getSnapshot().hasCompletedInitialSync).toBe(false);
  });

  it('stays true after an offline restart', async () => {
    const app = await relaunchApp(server, await launchApp(server), { isOnline: false });
    expect(app.getSnapshot().hasCompletedInitialSync).toBe(true);
  });
});

describe('isProfileResolved', () => {
  it('is false on an empty device until the server has responded', async () => {
    const app = await launchApp(server, { isOnline: false });
    expect(app.getSnapshot().isProfileResolved).toBe(false);
  });

  it('is true once the server confirms that there is no profile', async () => {
    const app = await launchApp(server);
    expect(app.getSnapshot()).toMatchObject({ isProfileResolved: true, profile: [] });
  });

  it('is true offline when the device has a profile', async () => {
    const app = await launchApp(server);
    await app.commitChanges([putRow('profile', SAMPLE_ROWS.profile)]);
    const relaunched = await relaunchApp(server, app, { isOnline: false });
    expect(relaunched.getSnapshot().isProfileResolved).toBe(true);
  });

  it("does not rely on an earlier launch's confirmation that there is no profile", async () => {
    const app = await relaunchApp(server, await launchApp(server), { isOnline: false });
    expect(app.getSnapshot().isProfileResolved).toBe(false);
  });

  it("is false when the server's profile is unreadable", async () => {
    server.storeRows({ collection: 'profile', id: 'main', updatedAt: 1, deleted: false, row: null });
    const app = await launchApp(server);
    expect(app.getSnapshot().isProfileResolved).toBe(false);
  });
});

describe('an unreadable server row', () => {
  const unreadableRow = { ...buildItemWrite('pea'), row: null, unreadableData: { location: 'freezer' } };

  it('is reported and hidden', async () => {
    server.storeRows(unreadableRow, buildItemWrite('egg'));
    const app = await launchApp(server);
    expect(app.problems).toEqual([{ type: 'corrupt-row', collection: 'inventory' }]);
    expect(app.getSnapshot().inventory).toMatchObject([{ name: 'egg' }]);
  });

  it('is not reported again on the next launch', async () => {
    server.storeRows(unreadableRow);
    await jest.advanceTimersByTimeAsync(COMMIT_WINDOW_MS);
    const app = await relaunchApp(server, await launchApp(server));
    expect(app.problems).toEqual([]);
  });

  it('appears once a release can parse its stored content', async () => {
    server.storeRows({ ...unreadableRow, unreadableData: buildItemWrite('pea').row });
    const app = await relaunchApp(server, await launchApp(server), { isOnline: false });
    expect(app.getSnapshot().inventory).toMatchObject([{ name: 'pea' }]);
  });
});

describe('failed listeners', () => {
  let app;

  beforeEach(async () => {
    server.isTokenValid = false;
    app = await launchApp(server);
    server.isTokenValid = true;
    server.storeRows(buildItemWrite('egg'));
    await runPendingRequests();
  });

  it('restart after a delay', async () => {
    await jest.advanceTimersByTimeAsync(1_000);
    expect(app.getSnapshot().inventory).toHaveLength(1);
  });

  it('restart at once on reconnection', async () => {
    await setAppOnline(app, false);
    await setAppOnline(app, true);
    expect(app.getSnapshot().inventory).toHaveLength(1);
  });

  it('do not restart after the repository has closed', async () => {
    await app.close();
    await jest.advanceTimersByTimeAsync(60_000);
    expect(server.listeners.size).toBe(0);
  });
});
