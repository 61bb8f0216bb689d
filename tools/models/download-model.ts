import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { clearTimeout, setTimeout } from 'node:timers';
import type { ModelSource } from './model-sources';

const PROGRESS_INTERVAL_BYTES = 1_000_000;

export interface DownloadOptions {
  /** The download fails after this long without data, so a missing network costs little time. */
  idleTimeoutMs: number;
  log(message: string): void;
}

function computeSha256(content: Buffer): string {
  return createHash('sha256').update(content).digest('hex');
}

export async function hasValidModel(source: ModelSource, directory: string): Promise<boolean> {
  const filePath = path.join(directory, source.fileName);
  return existsSync(filePath) && computeSha256(await readFile(filePath)) === source.sha256;
}

async function fetchContent(source: ModelSource, { idleTimeoutMs, log }: DownloadOptions): Promise<Buffer> {
  const controller = new AbortController();
  const idleTimer = setTimeout(
    () => controller.abort(new Error(`no data for ${idleTimeoutMs} ms`)),
    idleTimeoutMs,
  );
  try {
    const response = await fetch(source.url, { signal: controller.signal });
    if (!response.ok || response.body === null) throw new Error(`HTTP status ${response.status}`);
    const chunks: Uint8Array[] = [];
    let receivedBytes = 0;
    let reportedBytes = 0;
    for await (const chunk of response.body) {
      idleTimer.refresh();
      chunks.push(chunk);
      receivedBytes += chunk.length;
      if (receivedBytes - reportedBytes >= PROGRESS_INTERVAL_BYTES) {
        reportedBytes = receivedBytes;
        log(`  ${source.fileName}: ${(receivedBytes / 1_000_000).toFixed(1)} MB`);
      }
    }
    return Buffer.concat(chunks);
  } finally {
    clearTimeout(idleTimer);
  }
}

/** Downloads `source` into `directory` unless it is there already. Only verified content is written. */
export async function downloadModel(
  source: ModelSource,
  directory: string,
  options: DownloadOptions,
): Promise<void> {
  if (await hasValidModel(source, directory)) return;
  options.log(`Downloading ${source.fileName}`);
  const content = await fetchContent(source, options);
  const sha256 = computeSha256(content);
  if (sha256 !== source.sha256) throw new Error(`SHA-256 is ${sha256}, expected ${source.sha256}`);

  const filePath = path.join(directory, source.fileName);
  await mkdir(directory, { recursive: true });
  await writeFile(`${filePath}.partial`, content);
  await rename(`${filePath}.partial`, filePath);
}
