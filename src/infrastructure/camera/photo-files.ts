import { Directory, Paths } from 'expo-file-system';
import type { PhotoData, PhotoFiles } from '@domain/scan/photo-source';
import { downscalePhoto } from './downscale-photo';

// The cache directories that expo-camera, expo-image-picker and expo-image-manipulator write to.
const PHOTO_DIRECTORY_NAMES = ['Camera', 'ImagePicker', 'ImageManipulator'];

function deleteTemporaryPhotos(): void {
  for (const name of PHOTO_DIRECTORY_NAMES) {
    try {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) directory.list().forEach((entry) => entry.delete());
    } catch (error) {
      // The next launch tries again; a locked file must not fail a scan or the start.
      console.warn(`Cannot empty the cache directory "${name}"`, error);
    }
  }
}

async function loadPhoto(uri: string): Promise<PhotoData> {
  try {
    return (await downscalePhoto(uri)).photo;
  } finally {
    deleteTemporaryPhotos();
  }
}

export const photoFiles: PhotoFiles = { loadPhoto, deleteLeftovers: deleteTemporaryPhotos };
