import sortBy from 'lodash/sortBy';
import { type InferenceSession, Tensor } from 'onnxruntime-node';
import type { Box } from '@domain/scan/detection';
import { createBox, getIou, suppressDuplicates } from '../box-geometry';
import { CHANNEL_COUNT, cropImage } from '../crop-image';
import type { ImageSize, ObjectFinding, RgbImage } from '../finder';
import { convertToPhotoBox, isTruncatedByTile, listTiles } from '../tiles';

const LOCALIZER_INPUT_SIZE: ImageSize = { width: 192, height: 192 };
/** Fractions of the photo's long edge. The localizer misses objects that are small in its input. */
const TILE_SCALES = [1, 0.55, 0.3];
const TILE_OVERLAP = 0.3;
/** A box that a tile's edge truncates is usually part of a larger object, or background. */
const TRUNCATION_PENALTY = 0.35;
const MIN_OBJECTNESS = 0.1;
const MIN_TILE_PIXELS = 64;
const MIN_OBJECT_PIXELS = 12;
const DUPLICATE_IOU = 0.7;
const MAX_PROPOSAL_COUNT = 64;

export type Proposal = Pick<ObjectFinding, 'box' | 'objectness' | 'isTruncated'>;

function getShorterSide(box: Box, { width, height }: ImageSize): number {
  return Math.min(box.width * width, box.height * height);
}

async function localizeTile(
  localizer: InferenceSession,
  { data, width, height }: RgbImage,
  tile: Box,
): Promise<Proposal[]> {
  const outputs = await localizer.run({
    normalized_input_image_tensor: new Tensor('uint8', data, [1, height, width, CHANNEL_COUNT]),
  });
  const edges = outputs['TFLite_Detection_PostProcess']?.data as Float32Array;
  const scores = outputs['TFLite_Detection_PostProcess:2']?.data as Float32Array;

  return Array.from(scores, (score, index) => {
    const [top = 0, left = 0, bottom = 0, right = 0] = edges.subarray(index * 4, index * 4 + 4);
    const box = createBox(left, top, right, bottom);
    const isTruncated = isTruncatedByTile(box, tile);
    return {
      box: convertToPhotoBox(box, tile),
      objectness: isTruncated ? score * TRUNCATION_PENALTY : score,
      isTruncated,
    };
  });
}

/** Returns the boxes most likely to hold an object, best first. */
export async function proposeObjects(localizer: InferenceSession, image: RgbImage): Promise<Proposal[]> {
  const tiles = TILE_SCALES.flatMap((scale) => listTiles(image, scale, TILE_OVERLAP)).filter(
    (tile) => getShorterSide(tile, image) >= MIN_TILE_PIXELS,
  );
  // Cropping runs on the thread pool, so it overlaps with inference on this thread.
  const proposals = await Promise.all(
    tiles.map(async (tile) =>
      localizeTile(localizer, await cropImage(image, tile, LOCALIZER_INPUT_SIZE), tile),
    ),
  );
  const candidates = proposals
    .flat()
    .filter(
      ({ box, objectness }) =>
        objectness >= MIN_OBJECTNESS && getShorterSide(box, image) >= MIN_OBJECT_PIXELS,
    );
  const rankedCandidates = sortBy(candidates, (candidate) => -candidate.objectness);
  const distinctCandidates = suppressDuplicates(
    rankedCandidates,
    (first, second) => getIou(first, second) > DUPLICATE_IOU,
  );
  return distinctCandidates.slice(0, MAX_PROPOSAL_COUNT);
}
