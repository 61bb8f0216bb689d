import { launchApp, relaunchApp, runPendingRequests, setAppOnline } from './__fixtures__/engine-harness';
import { FakeServer } from './__fixtures__/fake-server';
import { buildItemWrite, putItem } from './__fixtures__/sample-rows';

jest.useFakeTimers();

const HOUR_MS = 60 * 60 * 1000;
const YEAR_MS = 365 * 24 * HOUR_MS;

let server;
let skewMs;
const getDeviceTime = () => Date.now() + skewMs;
const getEditAgeMs = () => Date.now() - server.rows.get('inventory/egg').updatedAt;

beforeEach(() => {
  server = new FakeServer();
  skewMs = 0;
});

it.each([YEAR_MS, -YEAR_MS])('corrects a device clock that is off by %d ms', async (deviceSkewMs) => {
  skewMs = deviceSkewMs;
  const app = await launchApp(server, { getDeviceTime });
  expect(app.getCurrentTime()).toBe(Date.now());
});

it('uses the last known offset after an offline restart', async () => {
  skewMs = HOUR_MS;
  const app = await launchApp(server, { getDeviceTime });
  const relaunched = await relaunchApp(server, app, { getDeviceTime, isOnline: false });
  expect(relaunched.getCurrentTime()).toBe(Date.now());
});

it('drops the offset at launch once the device clock has been corrected', async () => {
  skewMs = YEAR_MS;
  const app = await relaunchApp(server, await launchApp(server, { getDeviceTime }));
  expect(app.getCurrentTime()).toBe(Date.now());
});

it('timestamps an edit later than its row after the clock jumps back', async () => {
  const app = await launchApp(server, { getDeviceTime });
  await app.commitChanges([putItem('egg', 1)]);
  await runPendingRequests();
  skewMs = -YEAR_MS;
  await app.commitChanges([putItem('egg', 2)]);
  await runPendingRequests();
  expect(server.getLiveRows('inventory')).toMatchObject([{ quantity: 2 }]);
});

it('corrects the timestamp of an offline edit made after the clock jumped ahead', async () => {
  const app = await launchApp(server, { getDeviceTime });
  await setAppOnline(app, false);
  skewMs = HOUR_MS;
  await app.commitChanges([putItem('egg')]);
  await setAppOnline(app, true);
  expect(Math.abs(getEditAgeMs())).toBeLessThan(1_000);
});

it('corrects the timestamp of an edit that the server rejects as too far ahead', async () => {
  const app = await launchApp(server, { getDeviceTime });
  await app.commitChanges([putItem('milk')]);
  await runPendingRequests();
  skewMs = 50 * YEAR_MS;
  await app.commitChanges([putItem('egg')]);
  await runPendingRequests();
  expect(Math.abs(getEditAgeMs())).toBeLessThan(1_000);
});

it('edits a row whose stored timestamp is years ahead', async () => {
  server.storeRows(buildItemWrite('egg', 1, { updatedAt: Date.now() + 50 * YEAR_MS }));
  const app = await launchApp(server);
  await app.commitChanges([putItem('egg', 2)]);
  await runPendingRequests();
  expect(server.getLiveRows('inventory')).toMatchObject([{ quantity: 2 }]);
});
