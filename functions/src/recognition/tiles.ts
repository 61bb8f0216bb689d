import range from 'lodash/range';
import type { Box } from '@domain/scan/detection';
import { createBox } from './box-geometry';
import type { ImageSize } from './finder';

const EDGE_TOLERANCE = 0.02;

export const WHOLE_PHOTO: Box = { x: 0, y: 0, width: 1, height: 1 };

function listOffsets(tileLength: number, minOverlap: number): number[] {
  const stepCount = Math.ceil((1 - tileLength) / (tileLength * (1 - minOverlap)));
  if (stepCount === 0) return [0];
  return range(stepCount + 1).map((index) => (index * (1 - tileLength)) / stepCount);
}

/** Covers the photo with squares of `scale` times its long edge that share at least `minOverlap` of a side. */
export function listTiles(size: ImageSize, scale: number, minOverlap: number): Box[] {
  const sideLength = Math.max(size.width, size.height) * scale;
  const width = Math.min(1, sideLength / size.width);
  const height = Math.min(1, sideLength / size.height);
  return listOffsets(height, minOverlap).flatMap((y) =>
    listOffsets(width, minOverlap).map((x) => ({ x, y, width, height })),
  );
}

/** Converts `box` from fractions of `tile` to fractions of the photo. */
export function convertToPhotoBox(box: Box, tile: Box): Box {
  const left = tile.x + box.x * tile.width;
  const top = tile.y + box.y * tile.height;
  return createBox(left, top, left + box.width * tile.width, top + box.height * tile.height);
}

function listEdgeContacts({ x, y, width, height }: Box): boolean[] {
  return [x, y, 1 - x - width, 1 - y - height].map((margin) => margin < EDGE_TOLERANCE);
}

/** True when `box`, in fractions of `tile`, touches an edge of the tile that is not an edge of the photo. */
export function isTruncatedByTile(box: Box, tile: Box): boolean {
  const tileContacts = listEdgeContacts(tile);
  return listEdgeContacts(box).some((hasContact, edgeIndex) => hasContact && !tileContacts[edgeIndex]);
}
