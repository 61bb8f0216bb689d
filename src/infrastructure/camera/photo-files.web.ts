import type { PhotoData, PhotoFiles } from '@domain/scan/photo-source';
import { downscalePhoto } from './downscale-photo';

async function loadPhoto(uri: string): Promise<PhotoData> {
  try {
    const { photo, outputUri } = await downscalePhoto(uri);
    URL.revokeObjectURL(outputUri);
    return photo;
  } finally {
    URL.revokeObjectURL(uri);
  }
}

// Object URLs end with the page, so a browser has no leftovers to delete.
export const photoFiles: PhotoFiles = { loadPhoto, deleteLeftovers: () => undefined };
