import * as logger from 'firebase-functions/logger';
import type { Finder, FinderTask, Finding, RgbImage } from './finder';

/** Finders return partial results after this long. */
const DEADLINE_MS = 15_000;
/** A finder that has not returned after this long is skipped. The app's request timeout is 30 s. */
export const FINDER_TIMEOUT_MS = 20_000;

/** Returns null, after logging the cause, when `finder` fails or times out. */
async function runFinder(finder: Finder, task: FinderTask): Promise<Finding[] | null> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<never>((_, reject) => {
    timer = setTimeout(() => reject(new Error(`Timed out after ${FINDER_TIMEOUT_MS} ms`)), FINDER_TIMEOUT_MS);
  });
  try {
    const findings = await Promise.race([finder.find(task), timeout]);
    if (Date.now() > task.deadline) logger.warn('Finder exceeded its deadline.', { finder: finder.name });
    return findings;
  } catch (error) {
    logger.error('Finder failed.', { finder: finder.name, cause: String(error) });
    return null;
  } finally {
    clearTimeout(timer);
  }
}

/** Runs `finders` concurrently and returns the findings of those that succeed. Throws when none does. */
export async function runFinders(finders: readonly Finder[], image: RgbImage): Promise<Finding[]> {
  const task = { image, deadline: Date.now() + DEADLINE_MS };
  const results = await Promise.all(finders.map((finder) => runFinder(finder, task)));
  if (results.every((result) => result === null)) throw new Error('Every finder failed.');

  const findings = results.flatMap((result) => result ?? []);
  // An empty result after the deadline means an overloaded instance, not a photo without food.
  if (findings.length === 0 && Date.now() > task.deadline)
    throw new Error('No finder produced a result before the deadline.');
  return findings;
}
