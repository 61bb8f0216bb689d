import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { LOOPBACK_HOST } from './dev/emulator-settings';
import { LOCAL_ENVIRONMENT } from './tools/local-environment';

const EXPORT_PORT = process.env.RUMMAGE_EXPORT_PORT ?? '8090';
const EXPORT_DIRECTORY = `dist/${EXPORT_PORT}`;
const EXPORT_URL = `http://${LOOPBACK_HOST}:${EXPORT_PORT}`;

const exportServer = {
  cwd: 'dev',
  command: [
    `npx expo export --platform web --output-dir ${EXPORT_DIRECTORY} --max-workers ${availableParallelism()}`,
    `npx sirv ${EXPORT_DIRECTORY} --single --quiet --host ${LOOPBACK_HOST} --port ${EXPORT_PORT}`,
  ].join(' && '),
  env: LOCAL_ENVIRONMENT,
  url: EXPORT_URL,
  timeout: 600_000,
};

/** The URL of a running dev entry, which is then tested instead of a production-mode export. */
const runningServerUrl = process.env.RUMMAGE_WEB_URL;

// Each run empties its output directory, so concurrent runs need different ones. Workers inherit the id.
process.env.RUMMAGE_RUN_ID ??= runningServerUrl ? `browser-${process.pid}` : `export-${EXPORT_PORT}`;

export default defineConfig({
  testDir: 'test/browser',
  outputDir: `test-results/${process.env.RUMMAGE_RUN_ID}`,
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: runningServerUrl ?? EXPORT_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    permissions: ['camera'],
    screenshot: 'only-on-failure',
  },
  webServer: runningServerUrl ? undefined : exportServer,
});
