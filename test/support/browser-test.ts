import { test as base, expect } from '@playwright/test';
import { createLaunchOptions } from './chromium';
import { installNetworkControl, type NetworkControl } from './network-control';
import { openApp, type OpenAppOptions } from './open-app';
import { createTestUser, type TestUser } from './test-user';

interface Fixtures {
  /** An account that no other test uses. */
  user: TestUser;
  openApp(options?: OpenAppOptions): Promise<void>;
  network: NetworkControl;
  /** Uncaught errors of the context's pages. The test fails unless this is empty at its end. */
  pageErrors: Error[];
}

export const test = base.extend<Fixtures>({
  launchOptions: [
    ({ launchOptions }, provide, { project }) =>
      provide({ ...launchOptions, ...createLaunchOptions(project.outputDir) }),
    { scope: 'worker' },
  ],

  user: async ({}, provide) => provide(await createTestUser()),

  openApp: ({ page, user }, provide) => provide((options) => openApp(page, user, options)),

  network: [async ({ context }, provide) => provide(await installNetworkControl(context)), { auto: true }],

  pageErrors: [
    async ({ context }, provide) => {
      const errors: Error[] = [];
      context.on('weberror', (webError) => errors.push(webError.error()));
      await provide(errors);
      expect(errors, 'uncaught errors in the page').toEqual([]);
    },
    { auto: true },
  ],
});
