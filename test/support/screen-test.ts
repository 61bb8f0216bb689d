import path from 'node:path';
import { expect, type Page } from '@playwright/test';
import axe from 'axe-core';
import { test as base } from './browser-test';

const BLOCKING_IMPACTS = ['serious', 'critical'];
// Long enough for a sheet to slide in. Only screenshots wait for it.
const ANIMATION_DELAY_MS = 400;

interface ScreenFixtures {
  /** When set, each state is saved here in both color schemes instead of being audited. */
  screenshotDirectory: string | null;
  inspectScreen(stateName: string): Promise<void>;
}

async function findBlockingViolations(page: Page): Promise<string[]> {
  if (!(await page.evaluate('Boolean(window.axe)'))) await page.evaluate(axe.source);
  const { violations } = await page.evaluate<axe.AxeResults>('axe.run({ resultTypes: ["violations"] })');
  return violations
    .filter(({ impact }) => BLOCKING_IMPACTS.includes(String(impact)))
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html }) => `${id}: ${html.replace(/ (class|style)="[^"]*"/g, '')}`),
    );
}

async function saveScreenshots(page: Page, directory: string, stateName: string): Promise<void> {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(ANIMATION_DELAY_MS);
    await page.screenshot({ path: path.join(directory, colorScheme, `${stateName}.png`) });
  }
}

/** A test that walks through screens and calls `inspectScreen` in each state. */
export const test = base.extend<ScreenFixtures>({
  screenshotDirectory: [null, { option: true }],

  inspectScreen: ({ page, screenshotDirectory }, provide) =>
    provide(async (stateName) => {
      if (screenshotDirectory) await saveScreenshots(page, screenshotDirectory, stateName);
      else expect.soft(await findBlockingViolations(page), `axe violations in "${stateName}"`).toEqual([]);
    }),
});
