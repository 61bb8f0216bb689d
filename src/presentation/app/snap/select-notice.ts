import type { CameraStatus } from '@application/scan/camera';
import type { ScanState } from '@application/scan/scan-store';
import type { ScanFailure } from '@domain/scan/photo-scanner';

export type NoticeType = ScanFailure | 'photo-unusable' | 'offline' | 'denied' | 'no-camera';

interface SnapConditions {
  scan: ScanState;
  cameraStatus: CameraStatus;
  isOnline: boolean;
  remainingScanCount: number;
}

/** Returns the most pressing reason why no photo can be taken, or null. */
export function selectNotice({
  scan,
  cameraStatus,
  isOnline,
  remainingScanCount,
}: SnapConditions): NoticeType | null {
  if (scan.status === 'failed') return scan.failure;
  // The day's last scan uses up the limit while it is still running.
  if (scan.status === 'analyzing' || scan.status === 'done') return null;
  if (!isOnline) return 'offline';
  if (remainingScanCount === 0) return 'limit';
  if (cameraStatus === 'denied') return 'denied';
  return cameraStatus === 'unavailable' ? 'no-camera' : null;
}
