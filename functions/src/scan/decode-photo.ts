import sharp from 'sharp';
import { createFailure, createSuccess, type Result } from '@core/result';
import { PHOTO_LONG_EDGE } from '@domain/scan/photo-source';
import type { RgbImage } from '../recognition/finder';

const MAX_BYTE_LENGTH = 2 * 1024 * 1024;
const MAX_EDGE_LENGTH = 4096;
const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);

// The operation cache would keep decoded photos in memory after their requests end.
sharp.cache(false);

async function decodePixels(jpeg: Buffer): Promise<RgbImage> {
  const { data, info } = await sharp(jpeg)
    .autoOrient()
    // The finders' tile sizes and time budgets assume the size that the app sends.
    .resize(PHOTO_LONG_EDGE, PHOTO_LONG_EDGE, { fit: 'inside', withoutEnlargement: true })
    .toColorspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { data, width: info.width, height: info.height };
}

/**
 * Decodes `jpeg` to upright RGB pixels, or fails with a description of the cause. The byte length, the
 * signature and the dimensions in the header are checked before any pixel is decoded.
 */
export async function decodePhoto(jpeg: Buffer): Promise<Result<RgbImage, string>> {
  if (jpeg.length > MAX_BYTE_LENGTH) {
    return createFailure(`size of ${jpeg.length} bytes exceeds the limit of 2 MB`);
  }
  if (!jpeg.subarray(0, JPEG_SIGNATURE.length).equals(JPEG_SIGNATURE)) {
    return createFailure('expected a base64-encoded JPEG');
  }
  try {
    const { width, height } = await sharp(jpeg, { limitInputPixels: false }).metadata();
    if (Math.max(width, height) > MAX_EDGE_LENGTH) {
      return createFailure(`dimensions of ${width}x${height} px exceed the limit of ${MAX_EDGE_LENGTH} px`);
    }
    return createSuccess(await decodePixels(jpeg));
  } catch {
    return createFailure('JPEG data is truncated or corrupt');
  }
}
