import { existsSync } from 'node:fs';
import path from 'node:path';

const PROJECT_ROOT = path.resolve(__dirname, '../..');
const SHARED_MODELS_DIRECTORY = path.resolve(PROJECT_ROOT, '../shared/models');

/** The download target. Git ignores it, and a deploy uploads it with the functions. */
export const FUNCTIONS_MODELS_DIRECTORY = path.join(PROJECT_ROOT, 'functions/models');

/** Returns RUMMAGE_MODELS_DIR, else ../shared/models where it exists, else functions/models. */
export function resolveModelsDirectory(): string {
  if (process.env.RUMMAGE_MODELS_DIR) return path.resolve(process.env.RUMMAGE_MODELS_DIR);
  return existsSync(SHARED_MODELS_DIRECTORY) ? SHARED_MODELS_DIRECTORY : FUNCTIONS_MODELS_DIRECTORY;
}
