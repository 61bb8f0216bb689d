import type { Coverage } from './coverage';

type CoverageCounts = Pick<Coverage, 'haveCount' | 'requiredCount'>;

interface RecipeSortKeys {
  coverage: CoverageCounts;
  /** Null is unknown, and sorts last. */
  minutes: number | null;
}

const LOW_COVERAGE_RATIO = 0.5;

function getCoverageRatio({ haveCount, requiredCount }: CoverageCounts): number {
  return requiredCount === 0 ? 1 : haveCount / requiredCount;
}

function hasLowCoverage({ coverage }: RecipeSortKeys): boolean {
  return getCoverageRatio(coverage) < LOW_COVERAGE_RATIO;
}

function compareRatios(a: RecipeSortKeys, b: RecipeSortKeys): number {
  return getCoverageRatio(b.coverage) - getCoverageRatio(a.coverage);
}

function compareMinutes(a: RecipeSortKeys, b: RecipeSortKeys): number {
  return (a.minutes ?? Number.MAX_SAFE_INTEGER) - (b.minutes ?? Number.MAX_SAFE_INTEGER);
}

/** Highest coverage first, then fewest minutes. */
export function compareByCoverage(a: RecipeSortKeys, b: RecipeSortKeys): number {
  return compareRatios(a, b) || compareMinutes(a, b);
}

/** Fewest minutes first, with recipes below LOW_COVERAGE_RATIO after all others. */
export function compareByTime(a: RecipeSortKeys, b: RecipeSortKeys): number {
  return Number(hasLowCoverage(a)) - Number(hasLowCoverage(b)) || compareMinutes(a, b) || compareRatios(a, b);
}
