import type { ComponentType } from 'react';
import type { PhotoSource } from '@domain/scan/photo-source';

export type CameraStatus = 'starting' | 'ready' | 'denied' | 'unavailable';

export interface CameraPreviewProps {
  isTorchOn: boolean;
  onStatusChange: (status: CameraStatus) => void;
}

/** A PhotoSource together with the preview that `capturePhoto` takes its photo from. */
export interface Camera extends PhotoSource {
  /** Asks for the camera permission when it is mounted. */
  Preview: ComponentType<CameraPreviewProps>;
}
