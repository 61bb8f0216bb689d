import path from 'node:path';
import mapValues from 'lodash/mapValues';
import meanBy from 'lodash/meanBy';
import once from 'lodash/once';
import { Piscina } from 'piscina';
import type { Box } from '@domain/scan/detection';
import { expandBox } from '../box-geometry';
import { cropImage } from '../crop-image';
import type { FinderTask, ObjectFinding, RgbImage } from '../finder';
import { LABELER_FILE_NAME, LOCALIZER_FILE_NAME } from '../model-files';
import { createOnnxSession } from '../onnx-session';
import { balanceColors, measureColor } from './color';
import { type ClassScores, LABELER_CLASS_INDEXES } from './labeler-classes';
import { LABELER_INPUT_SIZE, loadLabeler } from './load-labeler';
import { proposeObjects } from './propose-objects';

/** The labeler's errors change with the framing, so a likely food is also labeled zoomed out and in. */
const EXTRA_VIEW_MARGINS = [0.15, -0.12];
const MIN_EXTRA_VIEW_SCORE = 0.25;
const MAX_EXTRA_VIEW_OBJECT_COUNT = 28;

const getModels = once(async () => {
  const { modelsDirectory } = Piscina.workerData;
  return {
    localizer: await createOnnxSession(path.join(modelsDirectory, LOCALIZER_FILE_NAME)),
    labeler: await loadLabeler(path.join(modelsDirectory, LABELER_FILE_NAME)),
  };
});

async function labelBox(image: RgbImage, box: Box): Promise<ClassScores> {
  const { labeler } = await getModels();
  return labeler(await cropImage(image, box, LABELER_INPUT_SIZE));
}

function averageScores(views: ClassScores[]): ClassScores {
  return mapValues(LABELER_CLASS_INDEXES, (_, labelerClass) => meanBy(views, labelerClass));
}

/** The Produce finder: locates objects and classifies each by its appearance. */
export async function runFinder(task: FinderTask): Promise<ObjectFinding[]> {
  const { localizer } = await getModels();
  const [proposals, image] = await Promise.all([proposeObjects(localizer, task), balanceColors(task.image)]);

  const findings: ObjectFinding[] = [];
  let extraViewObjectCount = 0;
  for (const { box, objectness } of proposals) {
    if (Date.now() > task.deadline) break;
    const firstView = await labelBox(image, box);
    const views = [firstView];
    const isLikelyFood = firstView.food + firstView.drink >= MIN_EXTRA_VIEW_SCORE;
    if (isLikelyFood && extraViewObjectCount < MAX_EXTRA_VIEW_OBJECT_COUNT) {
      extraViewObjectCount += 1;
      views.push(
        ...(await Promise.all(EXTRA_VIEW_MARGINS.map((margin) => labelBox(image, expandBox(box, margin))))),
      );
    }
    findings.push({
      kind: 'object',
      box,
      objectness,
      classScores: averageScores(views),
      color: measureColor(image, box),
    });
  }
  return findings;
}
