import clamp from 'lodash/clamp';
import minBy from 'lodash/minBy';
import sumBy from 'lodash/sumBy';
import type { Rect, Size } from './photo-geometry';

const LABEL_HEIGHT = 18;
const LABEL_PADDING = 14;
const CHARACTER_WIDTH = 7;
export const MAX_LABEL_WIDTH = 132;

interface LabelTarget {
  text: string;
  boxRect: Rect;
}

function measureOverlap(a: Rect, b: Rect): number {
  const width = Math.min(a.left + a.width, b.left + b.width) - Math.max(a.left, b.left);
  const height = Math.min(a.top + a.height, b.top + b.height) - Math.max(a.top, b.top);
  return Math.max(0, width) * Math.max(0, height);
}

/** Lists positions along the box's edges, the preferred one first. */
function listCandidates({ text, boxRect }: LabelTarget, bounds: Size): Rect[] {
  const width = Math.min(text.length * CHARACTER_WIDTH + LABEL_PADDING, MAX_LABEL_WIDTH);
  const bottom = boxRect.top + boxRect.height;
  const tops = [boxRect.top - LABEL_HEIGHT + 4, bottom - 4, boxRect.top + 4, bottom + LABEL_HEIGHT - 4];
  const lefts = [boxRect.left, boxRect.left + boxRect.width - width];

  return tops.flatMap((top) =>
    lefts.map((left) => ({
      left: clamp(left, 0, bounds.width - width),
      top: clamp(top, 0, bounds.height - LABEL_HEIGHT),
      width,
      height: LABEL_HEIGHT,
    })),
  );
}

/** Puts each label beside its box and inside `bounds`, where it covers the least of the earlier labels. */
export function positionLabels<Target extends LabelTarget>(
  targets: readonly Target[],
  bounds: Size,
): (Target & { labelRect: Rect })[] {
  const usedRects: Rect[] = [];
  return targets.map((target) => {
    const labelRect =
      minBy(listCandidates(target, bounds), (candidate) =>
        sumBy(usedRects, (used) => measureOverlap(candidate, used)),
      ) ?? target.boxRect;
    usedRects.push(labelRect);
    return { ...target, labelRect };
  });
}
