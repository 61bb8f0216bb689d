import path from 'node:path';
import sharp from 'sharp';
import * as z from 'zod';
import { type Recognition, recognitionSchema } from '@domain/scan/photo-scanner';
import { PHOTO_JPEG_QUALITY, PHOTO_LONG_EDGE } from '@domain/scan/photo-source';
import { createRecognizer, type Recognizer } from '../../functions/src/recognition/create-recognizer';
import { decodePhoto } from '../../functions/src/scan/decode-photo';
import { describeFinders } from '../models/ensure-models';
import { resolveModelsDirectory } from '../models/models-directory';

const casesSchema = z.array(z.object({ file: z.string() }));

interface PhotoAnswer extends Recognition {
  /** Decoding and recognition. The first photo's time includes loading the models. */
  seconds: number;
}

/** Encodes a photo as the app does before an upload. */
function encodeUpload(photoPath: string): Promise<Buffer> {
  return sharp(photoPath)
    .autoOrient()
    .resize(PHOTO_LONG_EDGE, PHOTO_LONG_EDGE, { fit: 'inside', withoutEnlargement: true })
    .jpeg({ quality: PHOTO_JPEG_QUALITY * 100 })
    .toBuffer();
}

async function recognizeFile(recognize: Recognizer, photoPath: string): Promise<PhotoAnswer> {
  const jpeg = await encodeUpload(photoPath);
  const startTime = performance.now();
  const decoded = await decodePhoto(jpeg);
  if (!decoded.ok) throw new Error(`${photoPath}: ${decoded.failure}`);
  const recognition = recognitionSchema.parse(await recognize(decoded.value));
  return { ...recognition, seconds: Math.round(performance.now() - startTime) / 1000 };
}

/** Recognizes the photos one at a time, with the code that scanPhoto runs. */
export async function recognizeFiles(photoPaths: string[]): Promise<PhotoAnswer[]> {
  const modelsDirectory = resolveModelsDirectory();
  console.log(describeFinders(modelsDirectory));
  const recognize = createRecognizer(modelsDirectory);
  const answers: PhotoAnswer[] = [];
  for (const photoPath of photoPaths) answers.push(await recognizeFile(recognize, photoPath));
  return answers;
}

export function answerCases(cases: unknown[], casesPath: string): Promise<unknown[]> {
  const photosDirectory = path.dirname(casesPath);
  return recognizeFiles(casesSchema.parse(cases).map(({ file }) => path.resolve(photosDirectory, file)));
}
