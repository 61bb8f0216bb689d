import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import sumBy from 'lodash/sumBy';
import * as z from 'zod';
import { runCommand } from '../run-command';
import { type Bundle, findDevelopmentCode } from './find-development-code';

const OUTPUT_DIRECTORY = 'dist';
const PLATFORMS = ['ios', 'android', 'web'];
/** Gzipped sizes: of the scripts that the first screen needs, and of all scripts. */
const WEB_SIZE_LIMITS_KB = { initial: 900, total: 1_100 };

const sourceMapSchema = z.object({
  sources: z.array(z.string()),
  sourcesContent: z.array(z.string().nullable()),
});

function exportBundles(): void {
  const args = ['export', '--platform', 'all', '--source-maps', '--output-dir', OUTPUT_DIRECTORY];
  // Metro's default uses one worker on two cores.
  args.push('--max-workers', String(availableParallelism()));
  // The Hermes compiler is not published for Linux on Arm.
  if (process.platform === 'linux' && process.arch === 'arm64') args.push('--no-bytecode');
  execFileSync('expo', args, { stdio: 'inherit' });
}

function listChunkPaths(platform: string): string[] {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  return readdirSync(directory)
    .filter((fileName) => !fileName.endsWith('.map'))
    .map((fileName) => path.join(directory, fileName));
}

function readSources(chunkPath: string): Bundle['sources'] {
  const { sources, sourcesContent } = sourceMapSchema.parse(
    JSON.parse(readFileSync(`${chunkPath}.map`, 'utf8')),
  );
  return sources.map((sourcePath, index) => ({ path: sourcePath, content: sourcesContent[index] ?? '' }));
}

function readBundle(platform: string): Bundle {
  const chunkPaths = listChunkPaths(platform);
  return {
    // Hermes bytecode stores ASCII strings verbatim, so latin1 makes it searchable too.
    code: chunkPaths.map((chunkPath) => readFileSync(chunkPath, 'latin1')).join('\n'),
    sources: chunkPaths.flatMap(readSources),
  };
}

function measureGzippedKilobytes(chunkPaths: string[]): number {
  return Math.ceil(sumBy(chunkPaths, (chunkPath) => gzipSync(readFileSync(chunkPath)).length) / 1000);
}

function checkWebSize(): void {
  const html = readFileSync(path.join(OUTPUT_DIRECTORY, 'index.html'), 'utf8');
  const chunkPaths = listChunkPaths('web');
  const initialKb = measureGzippedKilobytes(
    chunkPaths.filter((chunkPath) => html.includes(path.basename(chunkPath))),
  );
  const totalKb = measureGzippedKilobytes(chunkPaths);
  console.log(`Web JavaScript, gzipped: ${initialKb} KB initial, ${totalKb} KB total.`);
  const { initial, total } = WEB_SIZE_LIMITS_KB;
  if (initialKb > initial || totalKb > total) {
    throw new Error(`The web JavaScript exceeds a limit: ${initial} KB initial, ${total} KB total.`);
  }
}

runCommand(async () => {
  exportBundles();
  checkWebSize();

  const violations = PLATFORMS.flatMap((platform) =>
    findDevelopmentCode(readBundle(platform)).map((message) => `The ${platform} bundle ${message}.`),
  );
  if (violations.length > 0) throw new Error(violations.join('\n'));
  console.log('No bundle holds development code, an emulator address or a test login.');
});
