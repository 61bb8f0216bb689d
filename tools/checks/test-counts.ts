import sumBy from 'lodash/sumBy';
import * as z from 'zod';

export interface TestCounts {
  passed: number;
  failed: number;
  skipped: number;
}

const jestReportSchema = z.object({
  numPassedTests: z.number(),
  numFailedTests: z.number(),
  numPendingTests: z.number(),
  numRuntimeErrorTestSuites: z.number(),
});

const playwrightReportSchema = z.object({
  stats: z.object({ expected: z.number(), unexpected: z.number(), skipped: z.number() }),
});

/** A test file that fails to load counts as one failure. */
export function countJestResults(report: unknown): TestCounts {
  const { numPassedTests, numFailedTests, numPendingTests, numRuntimeErrorTestSuites } =
    jestReportSchema.parse(report);
  return {
    passed: numPassedTests,
    failed: numFailedTests + numRuntimeErrorTestSuites,
    skipped: numPendingTests,
  };
}

export function countPlaywrightResults(report: unknown): TestCounts {
  const { expected, unexpected, skipped } = playwrightReportSchema.parse(report).stats;
  return { passed: expected, failed: unexpected, skipped };
}

export function sumCounts(counts: TestCounts[]): TestCounts {
  return {
    passed: sumBy(counts, 'passed'),
    failed: sumBy(counts, 'failed'),
    skipped: sumBy(counts, 'skipped'),
  };
}

export function formatCounts({ passed, failed, skipped }: TestCounts): string {
  const summary = `${passed} passed, ${failed} failed`;
  return skipped > 0 ? `${summary}, ${skipped} skipped` : summary;
}
