import { existsSync } from 'node:fs';
import path from 'node:path';
import { hasProduceModels } from '../../functions/src/recognition/model-files';
import { resolveModelsDirectory } from '../../tools/models/models-directory';

export const PHOTOS_DIRECTORY = path.resolve(__dirname, '../../../shared/photos');
export const SKIP_REASON = 'Skipping the real-photo tests: they need ../shared/photos and the model files.';

export function shouldSkipRealPhotos(): boolean {
  const hasSharedFiles = existsSync(PHOTOS_DIRECTORY) && hasProduceModels(resolveModelsDirectory());
  return !hasSharedFiles && process.env.RUMMAGE_REQUIRE_SHARED !== '1';
}
