import path from 'node:path';
import { Piscina } from 'piscina';
import type { Finder, FinderTask, Finding } from './finder';

/** The build emits each worker beside the bundle. The evaluation tools run the TypeScript source. */
function getWorkerPath(finderName: string): string {
  return path.extname(__filename) === '.ts'
    ? path.join(__dirname, finderName, `${finderName}-finder.worker.ts`)
    : path.join(__dirname, `${finderName}-finder.worker.js`);
}

/**
 * Runs a finder in one long-lived worker thread, which holds its models and takes tasks in order.
 * Tasks are never aborted: terminating a thread during an onnxruntime call aborts the whole process.
 */
export function createWorkerFinder(name: 'labels' | 'produce', workerData?: unknown): Finder {
  const pool = new Piscina<FinderTask, Finding[]>({
    filename: getWorkerPath(name),
    name: 'runFinder',
    minThreads: 1,
    maxThreads: 1,
    workerData,
  });
  return { name, find: (task) => pool.run(task) };
}
