const INITIAL_DELAY_MS = 1_000;
const MAX_DELAY_MS = 60_000;

/** Runs `task` again after a failure, with exponential backoff. */
export class RetryTimer {
  private delayMs = INITIAL_DELAY_MS;
  private timeout: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly task: () => void) {}

  scheduleRetry(): void {
    this.cancelRetry();
    this.timeout = setTimeout(() => this.runScheduledRetry(), this.delayMs);
    this.delayMs = Math.min(this.delayMs * 2, MAX_DELAY_MS);
  }

  /** Runs the task now if a retry is scheduled. */
  runScheduledRetry(): void {
    if (this.timeout === undefined) return;
    this.cancelRetry();
    this.task();
  }

  cancelRetry(): void {
    clearTimeout(this.timeout);
    this.timeout = undefined;
  }

  resetDelay(): void {
    this.delayMs = INITIAL_DELAY_MS;
  }
}
