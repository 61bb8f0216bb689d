import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { PHOTO_JPEG_QUALITY, PHOTO_LONG_EDGE, type PhotoData } from '@domain/scan/photo-source';

/** The caller must delete `outputUri`, the temporary copy that the manipulator writes. */
export async function downscalePhoto(uri: string): Promise<{ photo: PhotoData; outputUri: string }> {
  const context = ImageManipulator.manipulate(uri);
  const original = await context.renderAsync();
  // resize() also enlarges, so it is applied only to photos above the limit.
  if (Math.max(original.width, original.height) > PHOTO_LONG_EDGE) {
    context.resize(
      original.width > original.height ? { width: PHOTO_LONG_EDGE } : { height: PHOTO_LONG_EDGE },
    );
  }
  const resized = await context.renderAsync();
  const output = await resized.saveAsync({
    format: SaveFormat.JPEG,
    compress: PHOTO_JPEG_QUALITY,
    base64: true,
  });
  // A full-size bitmap is tens of megabytes of native memory, which garbage collection frees late.
  for (const nativeObject of [context, original, resized]) nativeObject.release();

  const { base64, width, height } = output;
  if (!base64) throw new Error('saveAsync({ base64: true }) returned no base64 data');
  return { photo: { base64, width, height }, outputUri: output.uri };
}
