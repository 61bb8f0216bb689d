import './disable-onnx-telemetry';
// sharp's documentation requires the main thread to load it before any worker thread does.
import 'sharp';
import * as logger from 'firebase-functions/logger';
import type { Recognition } from '@domain/scan/photo-scanner';
import type { Finder, RgbImage } from './finder';
import { fuseFindings } from './fusion/fuse-findings';
import { hasProduceModels } from './model-files';
import { runFinders } from './run-finders';
import { createWorkerFinder } from './worker-finder';

export type Recognizer = (image: RgbImage) => Promise<Recognition>;

function createFinders(modelsDirectory: string): Finder[] {
  const labelsFinder = createWorkerFinder('labels');
  if (hasProduceModels(modelsDirectory))
    return [labelsFinder, createWorkerFinder('produce', { modelsDirectory })];
  logger.warn('The Produce finder is disabled because its model files are missing.', { modelsDirectory });
  return [labelsFinder];
}

/** Starts the finders' threads. Each loads its models with its first task and keeps them. */
export function createRecognizer(modelsDirectory: string): Recognizer {
  const finders = createFinders(modelsDirectory);
  return async (image) => fuseFindings(await runFinders(finders, image));
}
