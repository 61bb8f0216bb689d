import clamp from 'lodash/clamp';
import type { Box } from '@domain/scan/detection';

export function getArea(box: Box): number {
  return box.width * box.height;
}

function getIntersectionArea(first: Box, second: Box): number {
  const width = Math.min(first.x + first.width, second.x + second.width) - Math.max(first.x, second.x);
  const height = Math.min(first.y + first.height, second.y + second.height) - Math.max(first.y, second.y);
  return Math.max(0, width) * Math.max(0, height);
}

/** Returns the intersection over union (IoU). */
export function getIou(first: Box, second: Box): number {
  const intersectionArea = getIntersectionArea(first, second);
  return intersectionArea / (getArea(first) + getArea(second) - intersectionArea);
}

/** Returns the fraction of `inner` that lies inside `outer`. */
export function getContainment(inner: Box, outer: Box): number {
  return getIntersectionArea(inner, outer) / getArea(inner);
}

/** Returns the fraction of the smaller box that lies inside the larger one. */
export function getOverlap(first: Box, second: Box): number {
  return Math.max(getContainment(first, second), getContainment(second, first));
}

/** Creates a box from its edges, clipped to the photo. */
export function createBox(left: number, top: number, right: number, bottom: number): Box {
  const x = clamp(left, 0, 1);
  const y = clamp(top, 0, 1);
  return { x, y, width: clamp(right, x, 1) - x, height: clamp(bottom, y, 1) - y };
}

export function getBoundingBox(boxes: readonly Box[]): Box {
  return createBox(
    Math.min(...boxes.map((box) => box.x)),
    Math.min(...boxes.map((box) => box.y)),
    Math.max(...boxes.map((box) => box.x + box.width)),
    Math.max(...boxes.map((box) => box.y + box.height)),
  );
}

/** Moves each edge outward by `marginRatio` of the box's size, or inward when it is negative. */
export function expandBox({ x, y, width, height }: Box, marginRatio: number): Box {
  const marginX = width * marginRatio;
  const marginY = height * marginRatio;
  return createBox(x - marginX, y - marginY, x + width + marginX, y + height + marginY);
}

/** Non-maximum suppression: keeps each item that duplicates no earlier kept item. */
export function suppressDuplicates<Item extends { box: Box }>(
  rankedItems: readonly Item[],
  isDuplicate: (first: Box, second: Box) => boolean,
): Item[] {
  const keptItems: Item[] = [];
  for (const item of rankedItems) {
    if (!keptItems.some((kept) => isDuplicate(kept.box, item.box))) keptItems.push(item);
  }
  return keptItems;
}
