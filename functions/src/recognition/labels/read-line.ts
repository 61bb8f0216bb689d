import type { Image, RecognitionService } from 'paddleocr';
import type { LineGeometry, TextFinding } from '../finder';
import type { TextLine } from './detect-lines';

/** A reading with a lower score may be of upside-down text. */
const MIN_UPRIGHT_SCORE = 0.8;
/** In pixels. Horizontal text below this height scores low because it is small, not because it is inverted. */
const MIN_INVERTED_LINE_HEIGHT = 14;

type Reading = Pick<TextFinding, 'text' | 'score'>;

async function recognizeCrop(recognizer: RecognitionService, crop: Image): Promise<Reading> {
  const [result] = await recognizer.run(crop, [{ x: 0, y: 0, width: crop.width, height: crop.height }]);
  // NFKC converts the model's full-width punctuation and digits to ASCII.
  return { text: result?.text.normalize('NFKC').trim() ?? '', score: result?.confidence ?? 0 };
}

function canBeInverted({ angle, height }: LineGeometry): boolean {
  const isSideways = Math.abs(Math.sin(angle)) > Math.SQRT1_2;
  return isSideways || height >= MIN_INVERTED_LINE_HEIGHT;
}

/** Favors long, confident readings: the wrong orientation often yields a few confident characters. */
function rateReading({ text, score }: Reading): number {
  return text.length * (score - 0.5);
}

/** Reads `line`, and again rotated by 180° when the first reading is poor. */
export async function readLine(
  recognizer: RecognitionService,
  { box, geometry, createCrop }: TextLine,
): Promise<TextFinding> {
  const crop = createCrop();
  const upright = await recognizeCrop(recognizer, crop);
  if (upright.score < MIN_UPRIGHT_SCORE && canBeInverted(geometry)) {
    const inverted = await recognizeCrop(recognizer, crop.rotate180());
    if (rateReading(inverted) > Math.max(0, rateReading(upright))) {
      return { kind: 'text', box, geometry: { ...geometry, angle: geometry.angle + Math.PI }, ...inverted };
    }
  }
  return { kind: 'text', box, geometry, ...upright };
}
