import { existsSync } from 'node:fs';
import path from 'node:path';

export const LABELER_FILE_NAME = 'object-labeler.tflite';
export const LOCALIZER_FILE_NAME = 'object-localizer.onnx';

export function hasProduceModels(modelsDirectory: string): boolean {
  return [LABELER_FILE_NAME, LOCALIZER_FILE_NAME].every((fileName) =>
    existsSync(path.join(modelsDirectory, fileName)),
  );
}
