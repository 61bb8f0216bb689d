import { COMMIT_WINDOW_MS } from '../observe-collection-changes';
import { type AppInstance, type InstanceOptions, openAppInstance } from './app-instance';
import { FakeRemote, type FakeServer } from './fake-server';

/** Runs the requests in progress. It advances less time than the first retry delay. Needs fake timers. */
export function runPendingRequests(): Promise<void> {
  return jest.advanceTimersByTimeAsync(100);
}

/** Advances time until the cursors have passed the rows received so far. */
export function waitForCursors(): Promise<void> {
  return jest.advanceTimersByTimeAsync(2 * COMMIT_WINDOW_MS);
}

export async function launchApp(server: FakeServer, options: InstanceOptions = {}): Promise<AppInstance> {
  const app = await openAppInstance(new FakeRemote(server), options);
  await runPendingRequests();
  return app;
}

export async function relaunchApp(
  server: FakeServer,
  app: AppInstance,
  options: InstanceOptions = {},
): Promise<AppInstance> {
  await app.killProcess();
  return launchApp(server, { storage: app.storage, ...options });
}

export async function setAppOnline(app: AppInstance, isOnline: boolean): Promise<void> {
  app.setOnline(isOnline);
  await runPendingRequests();
}
