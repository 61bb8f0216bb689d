import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { build } from 'esbuild';

const { dependencies } = JSON.parse(readFileSync('package.json', 'utf8'));

// A worker thread is loaded by path at run time, so each one is a separate entry point.
const workerPaths = readdirSync('src', { recursive: true })
  .filter((relativePath) => relativePath.endsWith('.worker.ts'))
  .map((relativePath) => path.join('src', relativePath));

await build({
  entryPoints: ['src/index.ts', ...workerPaths],
  entryNames: '[name]',
  outdir: 'lib',
  bundle: true,
  external: Object.keys(dependencies),
  platform: 'node',
  target: 'node20',
  format: 'cjs',
  sourcemap: true,
  logLevel: 'warning',
});
