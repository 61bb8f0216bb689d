import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import pLimit from 'p-limit';
import { findChromium } from '../../test/support/chromium';
import { assertEmulatorsCanStart, runWithEmulators } from '../dev-server/emulators';
import { runCommand } from '../run-command';
import {
  countJestResults,
  countPlaywrightResults,
  formatCounts,
  sumCounts,
  type TestCounts,
} from './test-counts';

const REPORT_DIRECTORY = path.resolve('.cache/test-reports');
// Several steps are single-threaded, and would leave a core idle.
const CONCURRENT_STEP_COUNT = 2;

interface Step {
  scriptName: string;
  /** Makes a test runner write a JSON report. A step without one counts as a single test. */
  report?: { buildArgs(reportPath: string): string[]; countResults(report: unknown): TestCounts };
}

interface StepResult extends TestCounts {
  scriptName: string;
  seconds: number;
}

const JEST_REPORT = {
  buildArgs: (reportPath: string): string[] => ['--json', `--outputFile=${reportPath}`],
  countResults: countJestResults,
};
const PLAYWRIGHT_REPORT = {
  buildArgs: (): string[] => ['--reporter=list,json'],
  countResults: countPlaywrightResults,
};

const STANDALONE_STEPS: Step[] = [
  { scriptName: 'check:bundles' },
  { scriptName: 'lint' },
  { scriptName: 'check:format' },
  { scriptName: 'typecheck' },
  { scriptName: 'check:layers' },
  { scriptName: 'check:unused' },
  { scriptName: 'test:unit', report: JEST_REPORT },
  { scriptName: 'test:phone', report: JEST_REPORT },
];

const EMULATOR_STEPS: Step[] = [
  { scriptName: 'test:emulator', report: JEST_REPORT },
  { scriptName: 'test:browser', report: PLAYWRIGHT_REPORT },
];

function countStepResults({ report }: Step, exitCode: number | null, reportPath: string): TestCounts {
  const exitCounts = { passed: Number(exitCode === 0), failed: Number(exitCode !== 0), skipped: 0 };
  if (!report || !existsSync(reportPath)) return exitCounts;
  const counts = report.countResults(JSON.parse(readFileSync(reportPath, 'utf8')));
  // A runner can fail without a failed test, such as when its web server does not start.
  return { ...counts, failed: Math.max(counts.failed, exitCounts.failed) };
}

async function runStep(step: Step): Promise<StepResult> {
  const startTime = Date.now();
  const reportPath = path.join(REPORT_DIRECTORY, `${step.scriptName.replace(':', '-')}.json`);
  rmSync(reportPath, { force: true });
  const child = spawn('npm', ['run', step.scriptName, '--', ...(step.report?.buildArgs(reportPath) ?? [])], {
    env: { ...process.env, PLAYWRIGHT_JSON_OUTPUT_FILE: reportPath },
    stdio: 'inherit',
  });
  await once(child, 'exit');
  const seconds = Math.round((Date.now() - startTime) / 1000);
  return { scriptName: step.scriptName, seconds, ...countStepResults(step, child.exitCode, reportPath) };
}

function reportResults(results: StepResult[]): void {
  const totals = sumCounts(results);
  const hasForbiddenSkips = totals.skipped > 0 && process.env.RUMMAGE_REQUIRE_SHARED === '1';
  console.table(results);
  if (hasForbiddenSkips) console.log('RUMMAGE_REQUIRE_SHARED=1 allows no skipped test.');
  console.log(formatCounts(totals));
  if (totals.failed > 0 || hasForbiddenSkips) process.exitCode = 1;
}

runCommand(async () => {
  // Report a missing prerequisite now, rather than after minutes of other steps.
  findChromium();
  await assertEmulatorsCanStart();
  mkdirSync(REPORT_DIRECTORY, { recursive: true });

  const limitConcurrency = pLimit(CONCURRENT_STEP_COUNT);
  const results = await Promise.all(STANDALONE_STEPS.map((step) => limitConcurrency(() => runStep(step))));

  await runWithEmulators({ isQuiet: true }, async (shutdownRequest) => {
    for (const step of EMULATOR_STEPS) {
      const result = await Promise.race([runStep(step), shutdownRequest.then(() => null)]);
      if (result === null) throw new Error(`${step.scriptName} was interrupted.`);
      results.push(result);
    }
  });
  reportResults(results);
});
