import sharp from 'sharp';
import { callFunction } from '../support/call-function';
import { createTestUser } from '../support/test-user';
import {
  createBlankJpeg,
  listKeptNames,
  readCounter,
  SAMPLE_FOODS,
  SAMPLE_PHOTO,
  scanJpeg,
} from './scan-support';

const START_OF_FRAME_MARKER = Buffer.from([0xff, 0xc0]);

/** Returns a 16 x 16 JPEG whose header declares other dimensions. */
async function createFalselySizedJpeg(sideLength) {
  const jpeg = await createBlankJpeg();
  const frameOffset = jpeg.indexOf(START_OF_FRAME_MARKER);
  jpeg.writeUInt16BE(sideLength, frameOffset + 5);
  jpeg.writeUInt16BE(sideLength, frameOffset + 7);
  return jpeg;
}

let user;

beforeEach(async () => {
  user = await createTestUser();
});

describe('scanPhoto refuses', () => {
  it('a request without a token', async () => {
    await expect(scanJpeg(null, SAMPLE_PHOTO)).rejects.toMatchObject({ code: 'unauthenticated' });
  });

  it.each([
    ['image', { location: 'fridge' }],
    ['location', { image: '', location: 'garage' }],
  ])('a request with an invalid %s field', async (fieldName, request) => {
    await expect(callFunction('scanPhoto', request, user)).rejects.toMatchObject({
      code: 'invalid-argument',
      message: expect.stringContaining(fieldName),
    });
  });

  it.each([
    ['an empty image', () => Buffer.alloc(0), 'expected a base64-encoded JPEG'],
    ['a PNG', () => sharp(SAMPLE_PHOTO).resize(64).png().toBuffer(), 'expected a base64-encoded JPEG'],
    ['a JPEG over 2 MB', () => Buffer.concat([SAMPLE_PHOTO], 2 * 1024 * 1024 + 1), '2 MB'],
    ['a JPEG over 4096 px', () => createBlankJpeg(4097, 8), '4096 px'],
    ['a JPEG truncated in its header', () => SAMPLE_PHOTO.subarray(0, 20), 'truncated'],
    ['a JPEG truncated in its data', () => SAMPLE_PHOTO.subarray(0, SAMPLE_PHOTO.length / 2), 'truncated'],
    ['a header that declares 60000 px', () => createFalselySizedJpeg(60_000), '4096 px'],
    ['a header that declares more pixels than the data has', () => createFalselySizedJpeg(4000), 'corrupt'],
  ])('%s without counting it', async (_, createImage, expectedCause) => {
    await expect(scanJpeg(user, await createImage())).rejects.toMatchObject({
      code: 'invalid-argument',
      message: expect.stringContaining(expectedCause),
    });
    expect(await readCounter(user)).toBeUndefined();
  });
});

describe('scanPhoto accepts', () => {
  it.each([
    ['a grayscale JPEG', () => sharp(SAMPLE_PHOTO).toColorspace('b-w')],
    ['a CMYK JPEG', () => sharp(SAMPLE_PHOTO).toColorspace('cmyk')],
    ['a JPEG of exactly 4096 px', () => sharp(SAMPLE_PHOTO).resize(4096)],
  ])('%s', async (_, createPipeline) => {
    const response = await scanJpeg(user, await createPipeline().jpeg().toBuffer());
    expect(listKeptNames(response)).toEqual(SAMPLE_FOODS);
  });

  it('an EXIF-rotated JPEG, and returns boxes on the upright photo', async () => {
    const jpeg = await sharp(SAMPLE_PHOTO).rotate(270).withMetadata({ orientation: 6 }).jpeg().toBuffer();
    const { detections } = await scanJpeg(user, jpeg);
    const leftToRight = detections.sort((first, second) => first.boxes[0].x - second.boxes[0].x);
    expect(leftToRight.map(({ name }) => name)).toEqual(['milk', 'butter', 'yogurt']);
  });

  it.each([
    [1, 1],
    [4096, 1],
  ])('a JPEG of %d x %d px', async (width, height) => {
    expect(await scanJpeg(user, await createBlankJpeg(width, height))).toMatchObject({
      status: 'ok',
      detections: [],
    });
  });
});
