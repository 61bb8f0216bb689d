import { createHash } from 'node:crypto';
import { HttpsError } from 'firebase-functions/v2/https';
import type { ScanRequest, ScanResponse } from '@domain/scan/photo-scanner';
import type { RgbImage } from '../recognition/finder';
import { decodePhoto } from './decode-photo';
import { refundScan, reserveScan } from './scan-counter-store';
import { recognizeWithValidation } from './validate-recognition';

function computeFingerprint(scanId: string, jpeg: Buffer): string {
  return createHash('sha256').update(scanId).update(jpeg).digest('hex');
}

/** Validates the photo, charges one scan and recognizes it. Only an `ok` response keeps the charge. */
export async function handleScan(
  uid: string,
  { image, timeZone, scanId }: ScanRequest,
  recognize: (image: RgbImage) => Promise<unknown>,
): Promise<ScanResponse> {
  const jpeg = Buffer.from(image, 'base64');
  const decoded = await decodePhoto(jpeg);
  if (!decoded.ok) throw new HttpsError('invalid-argument', `image: ${decoded.failure}`);

  const reservation = await reserveScan(uid, {
    now: Date.now(),
    timeZone: timeZone ?? null,
    fingerprint: scanId ? computeFingerprint(scanId, jpeg) : null,
  });
  if (reservation === null) return { status: 'limit' };

  let response: ScanResponse = { status: 'unreadable' };
  try {
    const recognition = await recognizeWithValidation(() => recognize(decoded.value));
    if (recognition !== null) response = { status: 'ok', ...recognition };
    return response;
  } finally {
    if (response.status !== 'ok') await refundScan(uid, reservation);
  }
}
