import type { Page } from '@playwright/test';
import type { Detection } from '@domain/scan/detection';
import type { ScanResponse } from '@domain/scan/photo-scanner';
import { SAMPLE_PHOTO_PATH } from './chromium';

export const SCAN_URL_PATTERN = '**/scanPhoto';

function buildDetection(name: string, confidence: number, overrides: Partial<Detection>): Detection {
  return {
    name,
    confidence,
    quantity: 1,
    unit: 'pcs',
    kept: true,
    boxes: [],
    alternatives: [],
    isFromLabel: false,
    ...overrides,
  };
}

/** A response with one row of each confidence level and one unnamed object, boxed on the sample photo. */
const MIXED_RESPONSE: ScanResponse = {
  status: 'ok',
  detections: [
    buildDetection('milk', 0.9, {
      unit: 'l',
      isFromLabel: true,
      boxes: [{ x: 0.05, y: 0.17, width: 0.27, height: 0.65 }],
    }),
    buildDetection('butter', 0.7, { boxes: [{ x: 0.37, y: 0.58, width: 0.27, height: 0.25 }] }),
    buildDetection('sour cream', 0.3, {
      kept: false,
      alternatives: ['yogurt'],
      boxes: [{ x: 0.66, y: 0.46, width: 0.29, height: 0.37 }],
    }),
  ],
  unnamedObjects: [{ box: { x: 0.1, y: 0.17, width: 0.2, height: 0.3 }, guesses: ['cream'] }],
};

export async function stubScanResponse(page: Page, result: unknown): Promise<void> {
  await page.route(SCAN_URL_PATTERN, (route) => route.fulfill({ json: { result } }));
}

/** Chooses a photo from the library on the open Snap screen. */
export async function pickPhoto(page: Page, photoPath = SAMPLE_PHOTO_PATH): Promise<void> {
  const pendingChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose from library' }).click();
  await (await pendingChooser).setFiles(photoPath);
}

/** Goes from Kitchen to Review with a fixed response, for tests of the screen and not of recognition. */
export async function openStubbedReview(page: Page, response = MIXED_RESPONSE): Promise<void> {
  await stubScanResponse(page, response);
  await page.getByRole('button', { name: 'Snap' }).click();
  await pickPhoto(page);
  await page.getByRole('heading', { name: 'Review' }).waitFor();
}
