import { type Box as OcrBox, type DetectionService, Image } from 'paddleocr';
import type { Box } from '@domain/scan/detection';
import { createBox } from '../box-geometry';
import { CHANNEL_COUNT, cropImage } from '../crop-image';
import type { LineGeometry, RgbImage } from '../finder';
import { convertToPhotoBox } from '../tiles';

/** Clockwise from the top-left corner. */
type Corners = NonNullable<OcrBox['points']>;

/** `Image.cropRotated` rotates a crop counterclockwise when it is this many times taller than wide. */
const VERTICAL_ASPECT_RATIO = 1.5;
/** The detector requires input dimensions that are multiples of this. */
const DETECTOR_STRIDE = 32;

export interface TextLine {
  box: Box;
  geometry: LineGeometry;
  /** Returns the line's pixels, rotated to horizontal. */
  createCrop(): Image;
}

function roundToStride(length: number): number {
  return Math.max(1, Math.round(length / DETECTOR_STRIDE)) * DETECTOR_STRIDE;
}

function computeGeometry([topLeft, topRight, bottomRight, bottomLeft]: Corners): LineGeometry {
  const width = Math.hypot(topRight.x - topLeft.x, topRight.y - topLeft.y);
  const height = Math.hypot(bottomLeft.x - topLeft.x, bottomLeft.y - topLeft.y);
  const isVertical = height / width >= VERTICAL_ASPECT_RATIO;
  const lineEnd = isVertical ? bottomLeft : topRight;
  return {
    centerX: (topLeft.x + bottomRight.x) / 2,
    centerY: (topLeft.y + bottomRight.y) / 2,
    length: isVertical ? height : width,
    height: isVertical ? width : height,
    angle: Math.atan2(lineEnd.y - topLeft.y, lineEnd.x - topLeft.x),
  };
}

/** Detects the lines of text inside `tile`, with the photo scaled to a long edge of `longEdge` pixels. */
export async function detectLines(
  detector: DetectionService,
  photo: RgbImage,
  tile: Box,
  longEdge: number,
): Promise<TextLine[]> {
  const scale = longEdge / Math.max(photo.width, photo.height);
  const { data, width, height } = await cropImage(photo, tile, {
    width: roundToStride(tile.width * photo.width * scale),
    height: roundToStride(tile.height * photo.height * scale),
  });
  const tileImage = new Image(width, height, CHANNEL_COUNT, data);

  return (await detector.run(tileImage)).flatMap(({ points, ...bounds }) => {
    if (points === undefined) return [];
    const photoCorners = points.map((point) => ({
      x: (tile.x + (point.x / width) * tile.width) * photo.width,
      y: (tile.y + (point.y / height) * tile.height) * photo.height,
    })) as Corners;
    const tileBox = createBox(
      bounds.x / width,
      bounds.y / height,
      (bounds.x + bounds.width) / width,
      (bounds.y + bounds.height) / height,
    );
    return {
      box: convertToPhotoBox(tileBox, tile),
      geometry: computeGeometry(photoCorners),
      createCrop: () => tileImage.cropRotated(points),
    };
  });
}
