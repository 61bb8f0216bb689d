import sortBy from 'lodash/sortBy';
import { type InferenceSession, Tensor } from 'onnxruntime-node';
import type { Box } from '@domain/scan/detection';
import { createBox, getIou, suppressDuplicates } from '../box-geometry';
import { CHANNEL_COUNT, cropImage } from '../crop-image';
import type { FinderTask, ImageSize, ObjectFinding, RgbImage } from '../finder';
import { convertToPhotoBox, isTruncatedByTile, listTiles } from '../tiles';

const LOCALIZER_INPUT_SIZE: ImageSize = { width: 192, height: 192 };
/** Fractions of the photo's long edge. The localizer misses objects that are small in its input. */
const TILE_SCALES = [1, 0.55, 0.3];
const TILE_OVERLAP = 0.3;
/** A box that a tile's edge truncates is usually part of a larger object, or background. */
const TRUNCATION_PENALTY = 0.35;
const MIN_OBJECTNESS = 0.1;
const MIN_SIDE_PIXELS = 12;
const DUPLICATE_IOU = 0.7;
const MAX_PROPOSAL_COUNT = 64;

export type Proposal = Pick<ObjectFinding, 'box' | 'objectness'>;

async function localizeTile(localizer: InferenceSession, image: RgbImage, tile: Box): Promise<Proposal[]> {
  const { data, width, height } = await cropImage(image, tile, LOCALIZER_INPUT_SIZE);
  const outputs = await localizer.run({
    normalized_input_image_tensor: new Tensor('uint8', data, [1, height, width, CHANNEL_COUNT]),
  });
  const edges = outputs['TFLite_Detection_PostProcess']?.data as Float32Array;
  const scores = outputs['TFLite_Detection_PostProcess:2']?.data as Float32Array;

  return Array.from(scores, (score, index) => {
    const [top = 0, left = 0, bottom = 0, right = 0] = edges.subarray(index * 4, index * 4 + 4);
    const box = createBox(left, top, right, bottom);
    return {
      box: convertToPhotoBox(box, tile),
      objectness: isTruncatedByTile(box, tile) ? score * TRUNCATION_PENALTY : score,
    };
  });
}

/** Returns the boxes most likely to hold an object, best first. */
export async function proposeObjects(
  localizer: InferenceSession,
  { image, deadline }: FinderTask,
): Promise<Proposal[]> {
  const proposals: Proposal[] = [];
  for (const tile of TILE_SCALES.flatMap((scale) => listTiles(image, scale, TILE_OVERLAP))) {
    if (Date.now() > deadline) break;
    proposals.push(...(await localizeTile(localizer, image, tile)));
  }
  const candidates = proposals.filter(
    ({ box, objectness }) =>
      objectness >= MIN_OBJECTNESS &&
      Math.min(box.width * image.width, box.height * image.height) >= MIN_SIDE_PIXELS,
  );
  const rankedCandidates = sortBy(candidates, (candidate) => -candidate.objectness);
  const distinctCandidates = suppressDuplicates(
    rankedCandidates,
    (first, second) => getIou(first, second) > DUPLICATE_IOU,
  );
  return distinctCandidates.slice(0, MAX_PROPOSAL_COUNT);
}
