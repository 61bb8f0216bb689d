import clamp from 'lodash/clamp';
import type { Replica } from './replica/replica';
import type { RemoteStore } from './sync-ports';

/** A difference above this is a wrong clock rather than drift or network latency. */
export const CLOCK_TOLERANCE_MS = 60_000;

/** The device's clock, corrected by its last known offset from the server's. */
export class ServerClock {
  constructor(
    private readonly replica: Replica,
    private readonly remote: RemoteStore,
    private readonly getDeviceTime: () => number,
  ) {}

  getCurrentTime(): number {
    return this.getDeviceTime() + this.getOffsetMs();
  }

  /** False when the offset is unknown, or so large that the user may have corrected the clock since. */
  isOffsetReliable(): boolean {
    const { clockOffsetMs } = this.replica.getState();
    return clockOffsetMs !== null && Math.abs(clockOffsetMs) <= CLOCK_TOLERANCE_MS;
  }

  /** The request's duration bounds the true offset. An offset within those bounds is left unchanged. */
  async measureOffset(): Promise<void> {
    const startTime = this.getDeviceTime();
    const serverTime = await this.remote.fetchServerTime();
    const endTime = this.getDeviceTime();
    const clockOffsetMs = clamp(this.getOffsetMs(), serverTime - endTime, serverTime - startTime);
    this.replica.updateState({ clockOffsetMs });
  }

  private getOffsetMs(): number {
    return this.replica.getState().clockOffsetMs ?? 0;
  }
}
