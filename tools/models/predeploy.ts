import { ensureModels } from './ensure-models';
import { MODEL_SOURCES } from './model-sources';
import { FUNCTIONS_MODELS_DIRECTORY } from './models-directory';
import { stageModels } from './stage-models';

ensureModels()
  .then((modelsDirectory) => stageModels(MODEL_SOURCES, modelsDirectory, FUNCTIONS_MODELS_DIRECTORY))
  .catch((error: Error) => {
    console.error(`Cannot deploy without the recognition models: ${error.message}`);
    process.exitCode = 1;
  });
