import clamp from 'lodash/clamp';
import type { Box } from '@domain/scan/detection';

export interface Size {
  width: number;
  height: number;
}

/** A rectangle in layout points, usable as an absolute position. */
export interface Rect extends Size {
  left: number;
  top: number;
}

// The side of the box around a tapped point, as a fraction of the photo's long edge.
const POINT_BOX_FRACTION = 0.16;
const CROP_MARGIN_FACTOR = 1.1;

/** Returns the largest size with the aspect ratio of `content` that fits in `bounds`. */
export function fitSize(content: Size, bounds: Size): Size {
  const scale = Math.min(bounds.width / content.width, bounds.height / content.height);
  return { width: content.width * scale, height: content.height * scale };
}

export function toRect(box: Box, { width, height }: Size): Rect {
  return { left: box.x * width, top: box.y * height, width: box.width * width, height: box.height * height };
}

/** Returns a square box around the point (`left`, `top`) of a photo displayed at `size`. */
export function createPointBox(left: number, top: number, size: Size): Box {
  const side = POINT_BOX_FRACTION * Math.max(size.width, size.height);
  const width = Math.min(1, side / size.width);
  const height = Math.min(1, side / size.height);
  return {
    x: clamp(left / size.width - width / 2, 0, 1 - width),
    y: clamp(top / size.height - height / 2, 0, 1 - height),
    width,
    height,
  };
}

/** Positions the whole photo so that `box` fills a square window of `side` points. */
export function positionCrop(photo: Size, box: Box, side: number): Rect {
  const boxSide = Math.max(box.width * photo.width, box.height * photo.height, 1) * CROP_MARGIN_FACTOR;
  const scale = side / Math.min(boxSide, photo.width, photo.height);
  const width = photo.width * scale;
  const height = photo.height * scale;
  return {
    width,
    height,
    left: clamp(side / 2 - (box.x + box.width / 2) * width, side - width, 0),
    top: clamp(side / 2 - (box.y + box.height / 2) * height, side - height, 0),
  };
}
