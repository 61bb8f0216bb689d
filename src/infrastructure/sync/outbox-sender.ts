import { RetryTimer } from './retry-timer';
import { getEditTimestamp, type Row, type RowWrite } from './row-version';
import { CLOCK_TOLERANCE_MS } from './server-clock';
import type { SyncContext } from './sync-context';

const MAX_CONCURRENT_WRITES = 20;

function getRowLabel(row: Row): string | null {
  if ('name' in row) return row.name;
  if ('note' in row) return row.note ?? row.title;
  return 'title' in row ? row.title : null;
}

/**
 * Sends the outbox, one request per row, once the replica has caught up with the server.
 *
 * The server gives a stale write, an invalid write and an expired token the same error. A write is stale if
 * the server has a later row. Otherwise it is sent once more after a clock measurement, which succeeds only
 * with a valid token, and a second rejection means that the write itself is refused.
 */
export class OutboxSender {
  /** An accepted write stays queued until the listener delivers its row. */
  private readonly acceptedWrites = new WeakSet<RowWrite>();
  private readonly rejectedWrites = new WeakSet<RowWrite>();
  private readonly retryTimer = new RetryTimer(() => void this.sendQueuedWrites());
  private isEnabled = false;
  private isSending = false;
  private isClockVerified = false;

  constructor(private readonly context: SyncContext) {}

  setEnabled(isEnabled: boolean): void {
    this.isEnabled = isEnabled;
    if (!isEnabled) this.isClockVerified = false;
    this.retryTimer.cancelRetry();
    void this.sendQueuedWrites();
  }

  async sendQueuedWrites(): Promise<void> {
    if (this.isSending) return;
    this.isSending = true;
    try {
      while (this.isEnabled && this.getUnsentWrites().length > 0) {
        if (this.isClockVerified) await this.sendBatch();
        else await this.verifyClock();
      }
      this.retryTimer.resetDelay();
    } catch {
      // The server is unreachable or the token is invalid. Every write stays queued.
      if (this.isEnabled) this.retryTimer.scheduleRetry();
    } finally {
      this.isSending = false;
    }
  }

  private getUnsentWrites(): RowWrite[] {
    return this.context.replica.getQueuedWrites().filter((write) => !this.acceptedWrites.has(write));
  }

  /** Measures the clock, and moves any timestamp that a wrong clock put in the future back to now. */
  private async verifyClock(): Promise<void> {
    const { replica, clock } = this.context;
    await clock.measureOffset();
    if (!this.isEnabled) return;
    this.isClockVerified = true;
    const now = clock.getCurrentTime();
    const correctedWrites = this.getUnsentWrites().flatMap((write) => {
      const updatedAt = getEditTimestamp(now, replica.getServerRow(write));
      return write.updatedAt > updatedAt + CLOCK_TOLERANCE_MS ? [{ ...write, updatedAt }] : [];
    });
    await replica.replaceWrites(correctedWrites);
  }

  private async sendBatch(): Promise<void> {
    const writes = this.getUnsentWrites().slice(0, MAX_CONCURRENT_WRITES);
    await Promise.all(writes.map((write) => this.sendWrite(write)));
  }

  private async sendWrite(write: RowWrite): Promise<void> {
    const outcome = await this.context.remote.writeRow(write);
    if (outcome === 'accepted') this.acceptedWrites.add(write);
    else await this.handleRejection(write);
  }

  private async handleRejection(write: RowWrite): Promise<void> {
    const { replica, remote, reportProblem } = this.context;
    const serverRow = await remote.fetchRow(write);
    if (serverRow) replica.mergeServerRows([serverRow]);
    const isSuperseded = !replica.isQueued(write);
    if (isSuperseded) return;
    if (this.rejectedWrites.has(write)) {
      reportProblem({
        type: 'write-refused',
        collection: write.collection,
        rowLabel: getRowLabel(write.row),
      });
      replica.discardWrite(write);
    } else {
      this.rejectedWrites.add(write);
      this.isClockVerified = false;
    }
  }
}
