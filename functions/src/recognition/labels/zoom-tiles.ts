import maxBy from 'lodash/maxBy';
import type { Box } from '@domain/scan/detection';
import { expandBox, getContainment } from '../box-geometry';
import type { ImageSize } from '../finder';
import { listTiles } from '../tiles';

const TILE_SCALE = 0.35;
const CANDIDATE_OVERLAP = 0.75;
const MAX_TILE_COUNT = 5;

/** The margin keeps the rest of a partly detected word, and the neighboring lines, inside the tile. */
function isCovered(lineBox: Box, tile: Box): boolean {
  return getContainment(expandBox(lineBox, 0.3), tile) > 0.99;
}

/** Greedily selects the few tiles that cover the most of `lineBoxes`: small text is found near other text. */
export function selectZoomTiles(size: ImageSize, lineBoxes: readonly Box[]): Box[] {
  const candidates = listTiles(size, TILE_SCALE, CANDIDATE_OVERLAP);
  const selectedTiles: Box[] = [];
  while (selectedTiles.length < MAX_TILE_COUNT) {
    const uncoveredBoxes = lineBoxes.filter((box) => !selectedTiles.some((tile) => isCovered(box, tile)));
    const countCoveredLines = (tile: Box): number =>
      uncoveredBoxes.filter((box) => isCovered(box, tile)).length;
    const bestTile = maxBy(candidates, countCoveredLines);
    if (bestTile === undefined || countCoveredLines(bestTile) === 0) break;
    selectedTiles.push(bestTile);
  }
  return selectedTiles;
}
