import type { ChildProcess } from 'node:child_process';
import { once } from 'node:events';

export interface ServerProcess {
  /** Resolves to the exit code, which is null when a signal ended the process. */
  exitCode: Promise<number | null>;
  /** Requests a clean shutdown and waits for it. */
  stopServer(): Promise<void>;
}

export function createServerProcess(child: ChildProcess): ServerProcess {
  const exitCode = once(child, 'exit').then(() => child.exitCode);
  return {
    exitCode,
    async stopServer() {
      // The Firebase CLI treats a second SIGINT as a request to skip the data export.
      if (!child.killed) child.kill('SIGINT');
      await exitCode;
    },
  };
}

/** Resolves on Ctrl-C, `kill` or a closed terminal. From this call on, those no longer end the process. */
export function waitForShutdownSignal(): Promise<void> {
  return new Promise((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => resolve());
    // Writing to a closed terminal or pipe fails, which must not interrupt the shutdown.
    process.stdout.on('error', () => resolve());
  });
}
