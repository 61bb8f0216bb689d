import { expect, type Page, type Request } from '@playwright/test';
import { test } from '../support/browser-test';
import { readRows } from '../support/household-rows';
import { COLLECTION_EDITS, HOUSEHOLD_ROWS, THURSDAY } from './sync-edits';
import { readStoredEntries, waitUntilSynced } from './sync-steps';

const WRITE_CHANNEL_URL = /Firestore\/Write\/channel/;

/** Returns the `updatedAt` of the row that `request` writes. It identifies an edit across the SDK's retries. */
function getEditTimestamp(request: Request): string | undefined {
  return decodeURIComponent(request.postData() ?? '').match(/"updatedAt":\{(.*?)\}/)?.[1];
}

/** Suspends every row write. The returned function lets the first edit, and no other, reach the server. */
async function suspendWrites(page: Page): Promise<() => void> {
  let firstTimestamp: string | undefined;
  let resumeFirstWrite: () => void;
  const resumption = new Promise<void>((resolve) => (resumeFirstWrite = resolve));
  await page.route(WRITE_CHANNEL_URL, (route) => {
    const timestamp = getEditTimestamp(route.request());
    if (timestamp === undefined) return route.continue();
    firstTimestamp ??= timestamp;
    if (timestamp === firstTimestamp) return resumption.then(() => route.continue());
  });
  return resumeFirstWrite;
}

test.use({ timezoneId: 'UTC' });

for (const { collection, path, applyEdit, expectShownEdits, countStoredEdits } of COLLECTION_EDITS) {
  test.describe(collection, () => {
    test.beforeEach(async ({ page, openApp }) => {
      await page.clock.setSystemTime(`${THURSDAY}T12:00:00Z`);
      await openApp({ rows: HOUSEHOLD_ROWS, path });
      await waitUntilSynced(page);
    });

    test('can be edited after a cold start with a server that never responds', async ({ page, network }) => {
      await network.setEmulatorState('unresponsive');
      await page.reload();
      await applyEdit(page, 0);

      await expectShownEdits(page, 1);
    });

    test('keeps three edits when a snapshot arrives with only the first', async ({ page, user }) => {
      const readConfirmedRows = () => readStoredEntries(page, `/row/${collection}/`);
      const initialRows = await readConfirmedRows();
      const resumeFirstWrite = await suspendWrites(page);
      const firstWrite = page.waitForRequest((request) => getEditTimestamp(request) !== undefined);
      await applyEdit(page, 0);
      await firstWrite;
      await applyEdit(page, 1);
      await applyEdit(page, 2);

      resumeFirstWrite();
      await expect.poll(async () => countStoredEdits(await readRows(user.uid, collection))).toBe(1);
      // The profile's edits share one row, and a snapshot omits a row once its next write is in flight.
      if (collection !== 'profile') await expect.poll(readConfirmedRows).not.toEqual(initialRows);

      await expectShownEdits(page, 3);
    });

    test('keeps an unsent edit through a restart and sends it on reconnection', async ({
      page,
      network,
      user,
    }) => {
      await network.setEmulatorState('refusing');
      await applyEdit(page, 0);
      await expectShownEdits(page, 1);

      await page.goto(path);
      await expectShownEdits(page, 1);

      await network.setEmulatorState('reachable');
      await waitUntilSynced(page);
      expect(countStoredEdits(await readRows(user.uid, collection))).toBe(1);
    });
  });
}
