import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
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

const REPORT_PATH = path.resolve('.cache/test-report.json');

interface Step {
  scriptName: string;
  /** Makes a test runner write a JSON report to REPORT_PATH. A step without one counts as a single test. */
  report?: { args: string[]; countResults(report: unknown): TestCounts };
}

interface StepResult extends TestCounts {
  scriptName: string;
  seconds: number;
}

const JEST_REPORT = { args: ['--json', `--outputFile=${REPORT_PATH}`], countResults: countJestResults };
const PLAYWRIGHT_REPORT = { args: ['--reporter=list,json'], countResults: countPlaywrightResults };

const STANDALONE_STEPS: Step[] = [
  { scriptName: 'lint' },
  { scriptName: 'check:format' },
  { scriptName: 'typecheck' },
  { scriptName: 'check:layers' },
  { scriptName: 'check:unused' },
  { scriptName: 'test:unit', report: JEST_REPORT },
  { scriptName: 'test:phone', report: JEST_REPORT },
  { scriptName: 'check:bundles' },
];

const EMULATOR_STEPS: Step[] = [
  { scriptName: 'test:emulator', report: JEST_REPORT },
  { scriptName: 'test:browser', report: PLAYWRIGHT_REPORT },
];

function countStepResults({ report }: Step, exitCode: number | null): TestCounts {
  const exitCounts = { passed: Number(exitCode === 0), failed: Number(exitCode !== 0), skipped: 0 };
  if (!report || !existsSync(REPORT_PATH)) return exitCounts;
  const counts = report.countResults(JSON.parse(readFileSync(REPORT_PATH, 'utf8')));
  // A runner can fail without a failed test, such as when its web server does not start.
  return { ...counts, failed: Math.max(counts.failed, exitCounts.failed) };
}

async function runStep(step: Step): Promise<StepResult> {
  const startTime = Date.now();
  rmSync(REPORT_PATH, { force: true });
  const child = spawn('npm', ['run', step.scriptName, '--', ...(step.report?.args ?? [])], {
    env: { ...process.env, PLAYWRIGHT_JSON_OUTPUT_FILE: REPORT_PATH },
    stdio: 'inherit',
  });
  await once(child, 'exit');
  const seconds = Math.round((Date.now() - startTime) / 1000);
  return { scriptName: step.scriptName, seconds, ...countStepResults(step, child.exitCode) };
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
  mkdirSync(path.dirname(REPORT_PATH), { recursive: true });

  const results: StepResult[] = [];
  for (const step of STANDALONE_STEPS) results.push(await runStep(step));

  await runWithEmulators({ isQuiet: true }, async (shutdownRequest) => {
    for (const step of EMULATOR_STEPS) {
      const result = await Promise.race([runStep(step), shutdownRequest.then(() => null)]);
      if (result === null) throw new Error(`${step.scriptName} was interrupted.`);
      results.push(result);
    }
  });
  reportResults(results);
});
