import type { LineGeometry } from '../finder';

/** About 30°. Lines on a curved jar differ this much. */
const MIN_PARALLEL_COSINE = 0.85;
const MAX_PHRASE_HEIGHT_RATIO = 3;

interface LineOffset {
  /** Center to center, in the reading direction and toward the following line. */
  along: number;
  across: number;
  /** Edge to edge, negative where the lines overlap. */
  gapAlong: number;
  gapAcross: number;
}

function measureOffset(from: LineGeometry, to: LineGeometry): LineOffset {
  const deltaX = to.centerX - from.centerX;
  const deltaY = to.centerY - from.centerY;
  const along = deltaX * Math.cos(from.angle) + deltaY * Math.sin(from.angle);
  const across = deltaY * Math.cos(from.angle) - deltaX * Math.sin(from.angle);
  return {
    along,
    across,
    gapAlong: Math.abs(along) - (from.length + to.length) / 2,
    gapAcross: Math.abs(across) - (from.height + to.height) / 2,
  };
}

export function isParallel(first: LineGeometry, second: LineGeometry): boolean {
  return Math.cos(first.angle - second.angle) >= MIN_PARALLEL_COSINE;
}

/** True when `next` can continue a phrase from `line`: directly below it, or directly after it. */
export function isContinuation(line: LineGeometry, next: LineGeometry): boolean {
  const smallerHeight = Math.min(line.height, next.height);
  const heightRatio = Math.max(line.height, next.height) / smallerHeight;
  if (!isParallel(line, next) || heightRatio > MAX_PHRASE_HEIGHT_RATIO) return false;

  const { along, across, gapAlong, gapAcross } = measureOffset(line, next);
  const isBelow = across > smallerHeight / 2 && gapAcross < smallerHeight && gapAlong < 0;
  const isAfter =
    Math.abs(across) <= smallerHeight / 2 && along > line.length / 2 && gapAlong < smallerHeight / 2;
  return isBelow || isAfter;
}

/** True when one line is above the other, at most `maxGap` heights of the taller line away. */
export function isInSameColumn(first: LineGeometry, second: LineGeometry, maxGap: number): boolean {
  const { gapAlong, gapAcross } = measureOffset(first, second);
  const isAligned = gapAlong < -Math.min(first.length, second.length) / 3;
  return (
    isParallel(first, second) && isAligned && gapAcross <= maxGap * Math.max(first.height, second.height)
  );
}
