import type { SyncProblem } from '@domain/household/household-repository';
import type { Replica } from './replica/replica';
import type { ServerClock } from './server-clock';
import type { RemoteStore } from './sync-ports';

/** The dependencies that sending and receiving share. */
export interface SyncContext {
  replica: Replica;
  remote: RemoteStore;
  clock: ServerClock;
  reportProblem: (problem: SyncProblem) => void;
}
