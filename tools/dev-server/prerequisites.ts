import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import which from 'which';

export function assertEmulatorToolsInstalled(): void {
  if (which.sync('firebase', { nothrow: true }) === null) {
    throw new Error('The Firebase CLI is not on PATH. Install it with: npm install --global firebase-tools');
  }
  // macOS has a `java` stub on PATH even when no JDK is installed, so run it.
  if (spawnSync('java', ['-version']).status !== 0) {
    throw new Error(
      'Java is not on PATH. The Firestore emulator needs a JDK: 17 for Firebase CLI 14, 21 for 15.',
    );
  }
}

/** Throws an error naming the first port in `portsByService` that cannot be bound on `host`. */
export async function assertPortsFree(host: string, portsByService: Record<string, number>): Promise<void> {
  for (const [serviceName, port] of Object.entries(portsByService)) {
    const server = createServer().listen(port, host);
    try {
      await once(server, 'listening');
    } catch (cause) {
      throw new Error(`Port ${port} (${serviceName}) is in use. Stop the program that holds it.`, { cause });
    }
    await once(server.close(), 'close');
  }
}
