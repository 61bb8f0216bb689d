import { defineConfig } from '@playwright/test';
import testConfig from './playwright.config';

const VIEWPORTS = [
  // A 390 x 844 phone at 200% zoom.
  { width: 195, height: 422 },
  { width: 320, height: 640 },
  { width: 390, height: 844 },
  { width: 1280, height: 800 },
];

export default defineConfig<{ screenshotDirectory: string }>({
  ...testConfig,
  testDir: 'test/browser/screens',
  projects: VIEWPORTS.map((viewport) => ({
    name: String(viewport.width),
    use: { viewport, screenshotDirectory: `.cache/screenshots/${viewport.width}` },
  })),
});
