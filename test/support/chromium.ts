import { copyFileSync, mkdirSync } from 'node:fs';
import path from 'node:path';
import type { LaunchOptions } from '@playwright/test';
import which from 'which';

const PROJECT_ROOT = path.resolve(__dirname, '../..');
const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const DISABLED_FEATURES = [
  // Each new window otherwise loads the address bar's pages, which costs over a second of CPU time.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  // Playwright relies on these being disabled, and a second --disable-features replaces its list.
  'AvoidCorsURLLoaderRestartOnRedirect',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'PaintHolding',
];

export const SAMPLE_PHOTO_PATH = path.join(PROJECT_ROOT, 'dev/assets/sample-photo.jpg');

export function findChromium(): string {
  const candidates = process.env.RUMMAGE_CHROMIUM ? [process.env.RUMMAGE_CHROMIUM] : EXECUTABLE_NAMES;
  const executablePath = candidates.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath)
    throw new Error('Chromium was not found. Put it on PATH, or set RUMMAGE_CHROMIUM to its executable.');
  return executablePath;
}

/** Chromium's fake camera selects its decoder by file extension, and a JPEG is a one-frame MJPEG stream. */
function createCameraStreamFile(outputDirectory: string): string {
  const streamPath = path.resolve(outputDirectory, `camera-${process.pid}.mjpeg`);
  mkdirSync(outputDirectory, { recursive: true });
  copyFileSync(SAMPLE_PHOTO_PATH, streamPath);
  return streamPath;
}

/** The camera shows the sample photo, from a file that is written to `outputDirectory`. */
export function createLaunchOptions(outputDirectory: string): LaunchOptions {
  return {
    executablePath: findChromium(),
    args: [
      `--disable-features=${DISABLED_FEATURES.join(',')}`,
      '--use-fake-device-for-media-stream',
      `--use-file-for-fake-video-capture=${createCameraStreamFile(outputDirectory)}`,
      // Covers the browser's own background requests, which request interception does not see.
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
    ],
  };
}
