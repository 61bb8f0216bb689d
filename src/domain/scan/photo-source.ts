export const PHOTO_LONG_EDGE = 1280;
export const PHOTO_JPEG_QUALITY = 0.7;

export interface PhotoSource {
  /** Returns the URI of a new photo. */
  capturePhoto(): Promise<string>;
  /** Returns the URI of a photo from the library, or null when the user cancels. */
  pickPhoto(): Promise<string | null>;
}

/** A downscaled JPEG, held in memory only. */
export interface PhotoData {
  base64: string;
  width: number;
  height: number;
}

export interface Photo extends PhotoData {
  /** Also the scanId, so that a retry with the same photo is not counted again. */
  id: string;
}

export interface PhotoFiles {
  /** Downscales the photo at `uri` into memory, and deletes every temporary file involved. */
  loadPhoto(uri: string): Promise<PhotoData>;
  /** Deletes temporary files that a killed process left behind. */
  deleteLeftovers(): void;
}
