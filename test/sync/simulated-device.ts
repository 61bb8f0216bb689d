import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import type { RowTypes } from '@domain/household/collections';
import type { HouseholdSnapshot, SyncProblem } from '@domain/household/household-repository';
import { deleteRow, putRow, type RowChange } from '@domain/household/row-change';
import { type IncomingItem, mergeItems } from '@domain/inventory/merge-items';
import { MemoryStorage, StorageConnection } from '@infrastructure/sync/__fixtures__/memory-storage';
import { SAMPLE_ROWS } from '@infrastructure/sync/__fixtures__/sample-rows';
import type { RowWrite } from '@infrastructure/sync/row-version';
import { type EmulatorApp, launchEmulatorApp, waitUntilSynced } from './emulator-app';
import type { Action } from './schedule';

/** Returns each collection's sample row, with content that is unique to `stepNumber`. */
function buildEditedRows(stepNumber: number): RowTypes {
  return {
    profile: { ...SAMPLE_ROWS.profile, createdAt: stepNumber },
    inventory: { ...SAMPLE_ROWS.inventory, quantity: stepNumber },
    recipes: { ...SAMPLE_ROWS.recipes, minutes: stepNumber },
    favorites: { ...SAMPLE_ROWS.favorites, savedAt: stepNumber },
    plan: { ...SAMPLE_ROWS.plan, note: `Step ${stepNumber}` },
    shopping: { ...SAMPLE_ROWS.shopping, quantity: stepNumber },
  };
}

function buildIncomingItem(name: string): IncomingItem {
  return { name, quantity: 1, unit: 'pcs', location: 'pantry', bestBefore: null, source: 'photo' };
}

/** One device across its restarts, with a log of what it stored and showed. */
export class SimulatedDevice {
  /** Every write that appeared in the journal, in order. A rewritten record repeats its writes. */
  readonly journaledWrites: RowWrite[] = [];
  /** One list per launch. A kill can precede the storing of a received row, which is then fetched again. */
  readonly snapshotsByLaunch: HouseholdSnapshot[][] = [];
  mergeCount = 0;
  private readonly storage = new MemoryStorage();
  private readonly launchedApps: EmulatorApp[] = [];
  private isOnline = true;

  constructor(
    private readonly userId: string,
    /** A food that no other device merges, so its quantity must equal `mergeCount`. */
    readonly exclusiveFood: string,
    private skewMs: number,
  ) {
    new StorageConnection(this.storage).observeExternalWrites((key, value) => {
      if (key.includes('/journal/')) this.journaledWrites.push(...JSON.parse(value));
    });
  }

  get app(): EmulatorApp {
    const app = this.launchedApps.at(-1);
    assert(app, 'launchApp has not been called.');
    return app;
  }

  get problems(): SyncProblem[] {
    return this.launchedApps.flatMap((app) => app.problems);
  }

  async launchApp(): Promise<void> {
    const { userId, storage, isOnline } = this;
    const getDeviceTime = (): number => Date.now() + this.skewMs;
    this.launchedApps.push(await launchEmulatorApp({ userId, storage, isOnline, getDeviceTime }));
    const snapshots = [this.app.getSnapshot()];
    this.snapshotsByLaunch.push(snapshots);
    this.app.observeSnapshot((snapshot) => snapshots.push(snapshot));
  }

  setOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    this.app.setOnline(isOnline);
  }

  async performAction(action: Action, stepNumber: number): Promise<void> {
    switch (action.type) {
      case 'edit':
        return this.commitChanges([
          putRow(action.collection, buildEditedRows(stepNumber)[action.collection]),
        ]);
      case 'delete':
        return this.commitChanges([deleteRow(action.collection, SAMPLE_ROWS[action.collection].id)]);
      case 'merge':
        return this.mergeFoods();
      case 'disconnect':
        return this.setOnline(false);
      case 'reconnect':
        return this.setOnline(true);
      case 'restart':
        await this.app.killProcess();
        return this.launchApp();
      case 'flush':
        if (this.isOnline) await waitUntilSynced(this.app);
        return;
      case 'set-clock':
        this.skewMs = action.skewMs;
        return;
      case 'wait':
        return sleep(action.durationMs);
    }
  }

  private mergeFoods(): Promise<void> {
    this.mergeCount += 1;
    const incomingItems = [this.exclusiveFood, 'potato'].map(buildIncomingItem);
    const context = { today: '2026-01-01', createId: randomUUID };
    return this.commitChanges(mergeItems(this.app.getSnapshot().inventory, incomingItems, context).changes);
  }

  private async commitChanges(changes: RowChange[]): Promise<void> {
    const result = await this.app.commitChanges(changes);
    assert(result.ok, `commitChanges returned ${JSON.stringify(result)}.`);
  }
}
