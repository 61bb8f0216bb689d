import type { SyncProblem } from '@domain/household/household-repository';
import type { Replica } from './replica/replica';
import { RetryTimer } from './retry-timer';
import { getEditTimestamp, type Row, type RowWrite } from './row-version';
import { CLOCK_TOLERANCE_MS, type ServerClock } from './server-clock';
import type { RemoteStore } from './sync-ports';

const MAX_CONCURRENT_WRITES = 20;

function getRowLabel(row: Row): string | null {
  if ('name' in row) return row.name;
  if ('note' in row) return row.note ?? row.title;
  return 'title' in row ? row.title : null;
}

/**
 * Sends the outbox, one request per row, while the replica has caught up with the server.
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

  constructor(
    private readonly replica: Replica,
    private readonly remote: RemoteStore,
    private readonly clock: ServerClock,
    private readonly reportProblem: (problem: SyncProblem) => void,
  ) {}

  setEnabled(isEnabled: boolean): void {
    if (isEnabled === this.isEnabled) return;
    this.isEnabled = isEnabled;
    this.isClockVerified = false;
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
    return this.replica.getQueuedWrites().filter((write) => !this.acceptedWrites.has(write));
  }

  /** Measures the clock, and moves any timestamp that a wrong clock put in the future back to now. */
  private async verifyClock(): Promise<void> {
    await this.clock.measureOffset();
    if (!this.isEnabled) return;
    this.isClockVerified = true;
    const now = this.clock.getCurrentTime();
    const correctedWrites = this.getUnsentWrites().flatMap((write) => {
      const updatedAt = getEditTimestamp(now, this.replica.getServerRow(write));
      return write.updatedAt > updatedAt + CLOCK_TOLERANCE_MS ? [{ ...write, updatedAt }] : [];
    });
    await this.replica.replaceWrites(correctedWrites);
  }

  private async sendBatch(): Promise<void> {
    const writes = this.getUnsentWrites().slice(0, MAX_CONCURRENT_WRITES);
    await Promise.all(writes.map((write) => this.sendWrite(write)));
  }

  private async sendWrite(write: RowWrite): Promise<void> {
    const outcome = await this.remote.writeRow(write);
    if (outcome === 'accepted') this.acceptedWrites.add(write);
    else await this.handleRejection(write);
  }

  private async handleRejection(write: RowWrite): Promise<void> {
    const serverRow = await this.remote.fetchRow(write);
    if (serverRow) this.replica.mergeServerRows([serverRow]);
    const isSuperseded = !this.replica.isQueued(write);
    if (isSuperseded) return;
    if (this.rejectedWrites.has(write)) {
      this.reportProblem({
        type: 'write-refused',
        collection: write.collection,
        rowLabel: getRowLabel(write.row),
      });
      this.replica.discardWrite(write);
    } else {
      this.rejectedWrites.add(write);
      this.isClockVerified = false;
    }
  }
}
