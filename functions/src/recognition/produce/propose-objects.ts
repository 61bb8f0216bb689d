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
const MIN_OBJECTNESS = 0.15;
const MIN_TILE_PIXELS = 64;
const MIN_OBJECT_PIXELS = 12;
const DUPLICATE_IOU = 0.5;
const MAX_PROPOSAL_COUNT = 64;

export type Proposal = Pick<ObjectFinding, 'box' | 'objectness'>;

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

  const tileProposals = Array.from(scores, (objectness, index) => {
    const [top = 0, left = 0, bottom = 0, right = 0] = edges.subarray(index * 4, index * 4 + 4);
    return { box: createBox(left, top, right, bottom), objectness };
  });
  // A truncated box is background, or part of an object that a larger tile shows whole.
  return tileProposals
    .filter(({ box }) => !isTruncatedByTile(box, tile))
    .map(({ box, objectness }) => ({ box: convertToPhotoBox(box, tile), objectness }));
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
