import { readFileSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { scanResponseSchema } from '@domain/scan/photo-scanner';
import { PHOTOS_DIRECTORY, shouldSkipRealPhotos, SKIP_REASON } from '../support/shared-photos';
import { createTestUser } from '../support/test-user';
import { createBlankJpeg, listKeptNames, SAMPLE_FOODS, SAMPLE_PHOTO, scanJpeg } from './scan-support';

const describeWithSharedFiles = shouldSkipRealPhotos() ? describe.skip : describe;
if (shouldSkipRealPhotos()) console.warn(SKIP_REASON);

describe('scanPhoto on the sample photo', () => {
  let response;

  beforeAll(async () => {
    response = await scanJpeg(await createTestUser(), SAMPLE_PHOTO);
  });

  it('matches the response schema', () => {
    expect(scanResponseSchema.parse(response)).toEqual(response);
  });

  it('keeps the three labeled foods', () => {
    expect(listKeptNames(response)).toEqual(SAMPLE_FOODS);
  });

  it('lists nothing else', () => {
    expect(response.detections).toHaveLength(3);
  });

  it('reads the pack sizes', () => {
    const amounts = response.detections.map(({ name, quantity, unit }) => `${name} ${quantity} ${unit}`);
    expect(amounts.sort()).toEqual(['butter 250 g', 'milk 1 l', 'yogurt 500 g']);
  });
});

describe('scanPhoto on rotated packages', () => {
  it.each([90, 180, 270])('reads labels that are rotated by %d degrees', async (angle) => {
    const jpeg = await sharp(SAMPLE_PHOTO).rotate(angle).jpeg().toBuffer();
    expect(listKeptNames(await scanJpeg(await createTestUser(), jpeg))).toEqual(SAMPLE_FOODS);
  });
});

describe('scanPhoto on a blank photo', () => {
  it('returns an empty result', async () => {
    const response = await scanJpeg(await createTestUser(), await createBlankJpeg(320, 240));
    expect(response).toEqual({ status: 'ok', detections: [], unnamedObjects: [] });
  });
});

describeWithSharedFiles('scanPhoto on real photos (needs ../shared/photos and the model files)', () => {
  async function scanSharedPhoto(fileName) {
    return scanJpeg(await createTestUser(), readFileSync(path.join(PHOTOS_DIRECTORY, fileName)));
  }

  it('keeps at least three of the four loose foods on a counter', async () => {
    const keptNames = listKeptNames(await scanSharedPhoto('counter-01.jpg'));
    const foundNames = ['egg', 'tomato', 'potato', 'banana'].filter((name) => keptNames.includes(name));
    expect(foundNames.length).toBeGreaterThanOrEqual(3);
  });

  it('treats the words and pictures on one jar as one product', async () => {
    expect(listKeptNames(await scanSharedPhoto('closeup-05.jpg'))).toEqual(['pasta sauce']);
  });

  it('keeps nothing in a kitchen without food', async () => {
    expect(listKeptNames(await scanSharedPhoto('none-03.jpg'))).toEqual([]);
  });
});
