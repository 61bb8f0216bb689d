import path from 'node:path';
import chunk from 'lodash/chunk';
import mapValues from 'lodash/mapValues';
import meanBy from 'lodash/meanBy';
import once from 'lodash/once';
import { Piscina } from 'piscina';
import type { Box } from '@domain/scan/detection';
import { expandBox } from '../box-geometry';
import { cropImage, transformImage } from '../crop-image';
import type { FinderTask, ObjectFinding, RgbImage } from '../finder';
import { LABELER_FILE_NAME, LOCALIZER_FILE_NAME } from '../model-files';
import { createOnnxSession } from '../onnx-session';
import { balanceColors, measureColor, stretchContrast } from './color';
import type { ClassScores } from './labeler-classes';
import { LABELER_INPUT_SIZE, loadLabeler } from './load-labeler';
import { needsSecondView } from './needs-second-view';
import { type Proposal, proposeObjects } from './propose-objects';

const SECOND_VIEW_MARGIN = 0.06;
/** The crops of a batch are prepared on the thread pool while this thread runs the labeler. */
const BATCH_SIZE = 8;

const getModels = once(async () => {
  const { modelsDirectory } = Piscina.workerData;
  return {
    localizer: await createOnnxSession(path.join(modelsDirectory, LOCALIZER_FILE_NAME)),
    labeler: await loadLabeler(path.join(modelsDirectory, LABELER_FILE_NAME)),
  };
});

/** The labeler's errors change with framing and lighting, so a different view gives a second opinion. */
async function createSecondView(image: RgbImage, box: Box): Promise<RgbImage> {
  const crop = await cropImage(image, expandBox(box, SECOND_VIEW_MARGIN), LABELER_INPUT_SIZE);
  return transformImage(await stretchContrast(crop), (pipeline) => pipeline.flop());
}

async function classifyBox(image: RgbImage, box: Box): Promise<ClassScores> {
  const { labeler } = await getModels();
  const firstScores = await labeler(await cropImage(image, box, LABELER_INPUT_SIZE));
  if (!needsSecondView(firstScores)) return firstScores;
  const secondScores = await labeler(await createSecondView(image, box));
  return mapValues(firstScores, (_, labelerClass) => meanBy([firstScores, secondScores], labelerClass));
}

async function createFinding(image: RgbImage, proposal: Proposal): Promise<ObjectFinding> {
  const classScores = await classifyBox(image, proposal.box);
  return { kind: 'object', ...proposal, classScores, color: measureColor(image, proposal.box) };
}

/** The Produce finder: locates objects and classifies each by its appearance. */
export async function runFinder({ image, deadline }: FinderTask): Promise<ObjectFinding[]> {
  const { localizer } = await getModels();
  if (Date.now() > deadline) return [];
  const [proposals, balancedImage] = await Promise.all([
    proposeObjects(localizer, image),
    balanceColors(image),
  ]);

  const findings: ObjectFinding[] = [];
  for (const batch of chunk(proposals, BATCH_SIZE)) {
    if (Date.now() > deadline) break;
    findings.push(...(await Promise.all(batch.map((proposal) => createFinding(balancedImage, proposal)))));
  }
  return findings;
}
