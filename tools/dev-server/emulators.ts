import { execFileSync, spawn } from 'node:child_process';
import { createWriteStream, mkdirSync, writeFileSync } from 'node:fs';
import { createInterface } from 'node:readline';
import merge from 'lodash/merge';
import mapValues from 'lodash/mapValues';
import { EMULATOR_PORTS, EMULATOR_PROJECT_ID, LOOPBACK_HOST } from '../../dev/emulator-settings';
import firebaseConfig from '../../firebase.json';
import { resolveModelsDirectory } from '../models/models-directory';
import { assertEmulatorToolsInstalled, assertPortsFree } from './prerequisites';
import { createServerProcess, waitForShutdownSignal } from './server-process';

const READY_MESSAGE = 'All emulators ready';
const LOG_PATH = 'emulators.log';
const LAN_CONFIG_PATH = 'firebase.lan.json';

interface EmulatorOptions {
  /** The address to listen on. Defaults to loopback. */
  host?: string;
  /** Data is imported from and exported to this directory. Without it, the emulators start empty. */
  dataDirectory?: string;
  /** Writes the emulators' output to LOG_PATH instead of the terminal. */
  isQuiet?: boolean;
}

/** The Firebase CLI reads the listening addresses only from a config file in the project root. */
function writeLanConfig(host: string): void {
  const emulators = mapValues(EMULATOR_PORTS, () => ({ host }));
  writeFileSync(LAN_CONFIG_PATH, JSON.stringify(merge({}, firebaseConfig, { emulators })));
}

function prepareArguments({ host = LOOPBACK_HOST, dataDirectory }: EmulatorOptions): string[] {
  const args = [
    'emulators:start',
    '--only',
    Object.keys(EMULATOR_PORTS).join(','),
    '--project',
    EMULATOR_PROJECT_ID,
  ];
  if (host !== LOOPBACK_HOST) {
    writeLanConfig(host);
    args.push('--config', LAN_CONFIG_PATH);
  }
  if (dataDirectory) {
    mkdirSync(dataDirectory, { recursive: true });
    args.push('--import', dataDirectory, '--export-on-exit');
  }
  return args;
}

export async function assertEmulatorsCanStart(host = LOOPBACK_HOST): Promise<void> {
  assertEmulatorToolsInstalled();
  await assertPortsFree(host, EMULATOR_PORTS);
}

/**
 * Builds the functions, starts the emulators, runs `task` and stops the emulators. `task` must return once
 * its `shutdownRequest` resolves, which happens on a shutdown signal or when the emulators exit.
 */
export async function runWithEmulators(
  options: EmulatorOptions,
  task: (shutdownRequest: Promise<unknown>) => Promise<unknown>,
): Promise<void> {
  execFileSync('npm', ['run', '--silent', 'build', '--workspace', 'functions'], { stdio: 'inherit' });

  // Detached, so that Ctrl-C reaches only this process and the CLI receives exactly one SIGINT.
  const child = spawn('firebase', prepareArguments(options), {
    detached: true,
    env: {
      ...process.env,
      // In seconds. On a busy computer the default of 10 leaves the emulator running without functions.
      FUNCTIONS_DISCOVERY_TIMEOUT: '60',
      RUMMAGE_MODELS_DIR: resolveModelsDirectory(),
    },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const emulators = createServerProcess(child);
  const shutdownRequest = Promise.race([waitForShutdownSignal(), emulators.exitCode]);
  const output = options.isQuiet ? createWriteStream(LOG_PATH) : process.stdout;
  const readiness = new Promise<'ready'>((resolve) => {
    createInterface(child.stdout).on('line', (line) => {
      output.write(`${line}\n`);
      if (line.includes(READY_MESSAGE)) resolve('ready');
    });
  });

  try {
    const startupResult = await Promise.race([readiness, shutdownRequest]);
    if (startupResult === 'ready') await task(shutdownRequest);
  } finally {
    await emulators.stopServer();
  }
  if (!child.killed) throw new Error('The emulators stopped unexpectedly. See firebase-debug.log.');
}
