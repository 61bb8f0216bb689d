import clamp from 'lodash/clamp';
import sharp, { type Region, type Sharp } from 'sharp';
import type { Box } from '@domain/scan/detection';
import type { ImageSize, RgbImage } from './finder';

export const CHANNEL_COUNT = 3;

function convertToRegion(box: Box, { width, height }: ImageSize): Region {
  const left = clamp(Math.round(box.x * width), 0, width - 1);
  const top = clamp(Math.round(box.y * height), 0, height - 1);
  return {
    left,
    top,
    width: clamp(Math.round(box.width * width), 1, width - left),
    height: clamp(Math.round(box.height * height), 1, height - top),
  };
}

export async function transformImage(
  { data, width, height }: RgbImage,
  transform: (pipeline: Sharp) => Sharp,
): Promise<RgbImage> {
  const pipeline = sharp(data, { raw: { width, height, channels: CHANNEL_COUNT } });
  const output = await transform(pipeline).raw().toBuffer({ resolveWithObject: true });
  return { data: output.data, width: output.info.width, height: output.info.height };
}

/** Returns the pixels inside `box`, stretched to `outputSize`. */
export function cropImage(image: RgbImage, box: Box, outputSize: ImageSize): Promise<RgbImage> {
  return transformImage(image, (pipeline) =>
    pipeline.extract(convertToRegion(box, image)).resize({ ...outputSize, fit: 'fill' }),
  );
}
