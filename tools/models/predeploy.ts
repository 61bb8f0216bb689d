import { runCommand } from '../run-command';
import { ensureModels } from './ensure-models';
import { MODEL_SOURCES } from './model-sources';
import { FUNCTIONS_MODELS_DIRECTORY } from './models-directory';
import { stageModels } from './stage-models';

runCommand(async () => stageModels(MODEL_SOURCES, await ensureModels(), FUNCTIONS_MODELS_DIRECTORY));
