import { hasProduceModels } from '../../functions/src/recognition/model-files';
import { downloadModel } from './download-model';
import { MODEL_SOURCES } from './model-sources';
import { FUNCTIONS_MODELS_DIRECTORY, resolveModelsDirectory } from './models-directory';

const IDLE_TIMEOUT_MS = 4_000;

async function downloadMissingModels(directory: string): Promise<void> {
  const options = { idleTimeoutMs: IDLE_TIMEOUT_MS, log: console.log };
  await Promise.all(
    MODEL_SOURCES.map((source) =>
      downloadModel(source, directory, options).catch((error: Error) => {
        console.warn(`Download of ${source.fileName} failed: ${error.message}`);
      }),
    ),
  );
}

export function describeFinders(modelsDirectory: string): string {
  return hasProduceModels(modelsDirectory)
    ? `Recognition runs the Labels and Produce finders (models in ${modelsDirectory}).`
    : `Recognition runs the Labels finder only: the Produce finder's models are not in ${modelsDirectory}.`;
}

/**
 * Returns the value for RUMMAGE_MODELS_DIR and prints which finders run. Models are downloaded only when no
 * other directory is configured, and a failed download is a warning.
 */
export async function ensureModels(): Promise<string> {
  const directory = resolveModelsDirectory();
  if (directory === FUNCTIONS_MODELS_DIRECTORY) await downloadMissingModels(directory);
  console.log(describeFinders(directory));
  return directory;
}
