import { launchApp, relaunchApp, runPendingRequests, setAppOnline } from './__fixtures__/engine-harness';
import { FakeServer } from './__fixtures__/fake-server';
import { buildItemWrite, putItem } from './__fixtures__/sample-rows';

jest.useFakeTimers();

describe('two browser tabs on one storage', () => {
  let server;
  let firstTab;
  let secondTab;

  beforeEach(async () => {
    server = new FakeServer();
    firstTab = await launchApp(server, { isOnline: false });
    secondTab = await launchApp(server, { isOnline: false, storage: firstTab.storage });
  });

  async function reopenOffline() {
    await runPendingRequests();
    await secondTab.killProcess();
    return relaunchApp(server, firstTab, { isOnline: false });
  }

  it("show each other's offline edits", async () => {
    await firstTab.commitChanges([putItem('egg')]);
    expect(secondTab.getSnapshot().inventory).toMatchObject([{ name: 'egg' }]);
  });

  it('keep the offline edits of both, even without storage events', async () => {
    firstTab.storage.listeners.clear();
    await firstTab.commitChanges([putItem('egg')]);
    await secondTab.commitChanges([putItem('milk')]);
    expect((await reopenOffline()).getSnapshot().inventory).toHaveLength(2);
  });

  it('send the offline edit of a tab that has closed', async () => {
    await firstTab.commitChanges([putItem('egg')]);
    await firstTab.killProcess();
    await setAppOnline(secondTab, true);
    expect(server.getLiveRows('inventory')).toHaveLength(1);
  });

  it('keep the same one of two simultaneous edits of a row', async () => {
    await Promise.all([
      firstTab.commitChanges([putItem('egg', 1)]),
      secondTab.commitChanges([putItem('egg', 2)]),
    ]);
    const { inventory } = (await reopenOffline()).getSnapshot();
    expect(inventory).toHaveLength(1);
    expect([firstTab.getSnapshot().inventory, secondTab.getSnapshot().inventory]).toEqual([
      inventory,
      inventory,
    ]);
  });

  it('restore a row that a lagging tab has overwritten with an older version', async () => {
    await setAppOnline(firstTab, true);
    server.storeRows(buildItemWrite('egg', 1));
    await runPendingRequests();
    const [key] = firstTab.storage.findKeys('/row/inventory/egg');
    const olderValue = firstTab.storage.entries.get(key);
    server.storeRows(buildItemWrite('egg', 2));
    await runPendingRequests();
    await secondTab.connection.multiSet([[key, olderValue]]);
    expect((await reopenOffline()).getSnapshot().inventory).toMatchObject([{ quantity: 2 }]);
  });
});
