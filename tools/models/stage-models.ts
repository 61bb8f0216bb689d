import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { hasValidModel } from './download-model';
import type { ModelSource } from './model-sources';

/** Copies verified models to `outputDirectory`, and throws when one is missing or has another checksum. */
export async function stageModels(
  sources: ModelSource[],
  inputDirectory: string,
  outputDirectory: string,
): Promise<void> {
  await mkdir(outputDirectory, { recursive: true });
  for (const source of sources) {
    if (!(await hasValidModel(source, inputDirectory))) {
      throw new Error(`${source.fileName} is missing from ${inputDirectory} or fails its SHA-256 check.`);
    }
    // copyFile would preserve a read-only mode, which the next deploy could not overwrite.
    const content = await readFile(path.join(inputDirectory, source.fileName));
    await writeFile(path.join(outputDirectory, source.fileName), content);
  }
}
