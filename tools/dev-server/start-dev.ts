import { spawn } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';
import { createDemoKitchen } from '../../dev/demo-kitchen/demo-kitchen';
import { LOOPBACK_HOST } from '../../dev/emulator-settings';
import { seedRows } from '../../test/support/household-rows';
import { createTestUser } from '../../test/support/test-user';
import { ensureModels } from '../models/ensure-models';
import { runCommand } from '../run-command';
import { assertEmulatorsCanStart, runWithEmulators } from './emulators';
import { assertPortsFree } from './prerequisites';
import { createServerProcess, type ServerProcess } from './server-process';

const METRO_PORT = 8081;
const ALL_INTERFACES_HOST = '0.0.0.0';
const DATA_DIRECTORY = '.cache/emulator-data';
const DEMO_USER_NAME = 'demo';

const FLAG_DEFINITIONS = {
  lan: { type: 'boolean' },
  demo: { type: 'boolean' },
  'sample-camera': { type: 'boolean' },
} as const;

type Flags = Partial<Record<keyof typeof FLAG_DEFINITIONS, boolean>>;

async function seedDemoAccount(): Promise<void> {
  const { uid } = await createTestUser(DEMO_USER_NAME);
  await seedRows(uid, createDemoKitchen());
  console.log('The sign-in button opens the demo kitchen. If you are already signed in, sign out first.');
}

function printLanUrls(): void {
  for (const networkInterface of Object.values(networkInterfaces()).flat()) {
    if (networkInterface?.family === 'IPv4' && !networkInterface.internal) {
      console.log(`On a phone with Expo Go, open exp://${networkInterface.address}:${METRO_PORT}`);
    }
  }
  console.warn('Anyone on this network can now read and change the data in the emulators.');
}

function startMetro(flags: Flags): ServerProcess {
  const args = ['start', 'dev', flags.lan ? '--lan' : '--localhost', '--port', String(METRO_PORT)];
  const env = {
    ...process.env,
    // Metro cannot serve a lazy chunk from outside its project root, which is dev/.
    EXPO_NO_METRO_LAZY: '1',
    ...(flags.demo && { EXPO_PUBLIC_DEV_USER: DEMO_USER_NAME }),
    ...(flags['sample-camera'] && { EXPO_PUBLIC_DEV_CAMERA: 'sample' }),
  };
  return createServerProcess(spawn('expo', args, { env, stdio: 'inherit' }));
}

runCommand(async () => {
  const { values: flags } = parseArgs({ options: FLAG_DEFINITIONS });
  const host = flags.lan ? ALL_INTERFACES_HOST : LOOPBACK_HOST;
  await assertEmulatorsCanStart(host);
  await assertPortsFree(host, { metro: METRO_PORT });
  await ensureModels();

  await runWithEmulators({ host, dataDirectory: DATA_DIRECTORY }, async (shutdownRequest) => {
    if (flags.demo) await seedDemoAccount();
    if (flags.lan) printLanUrls();

    const metro = startMetro(flags);
    await Promise.race([shutdownRequest, metro.exitCode]);
    await metro.stopServer();
    process.exitCode = (await metro.exitCode) ?? 0;
  });
});
