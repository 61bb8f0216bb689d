import once from 'lodash/once';
import sortBy from 'lodash/sortBy';
import { getContainment, getIou, suppressDuplicates } from '../box-geometry';
import type { FinderTask, TextFinding } from '../finder';
import { WHOLE_PHOTO } from '../tiles';
import { detectLines, type TextLine } from './detect-lines';
import { loadOcr } from './load-ocr';
import { readLine } from './read-line';
import { selectZoomTiles } from './zoom-tiles';

/** The photo's long edge in pixels, in the first pass over all of it and in the second over its text. */
const OVERVIEW_LONG_EDGE = 1152;
const ZOOM_LONG_EDGE = 1920;
const MAX_UPSCALE_FACTOR = 3;

const MAX_LINES_PER_PASS = 80;
const MIN_LINE_HEIGHT = 7;
const MIN_LINE_ASPECT_RATIO = 1.2;
/** A longer line is a sentence of small print, which is slow to read and never a product name. */
const MAX_LINE_ASPECT_RATIO = 16;

const MIN_LEGIBLE_SCORE = 0.55;
/** A line that the first pass read with this score is not read again. */
const CONCLUSIVE_SCORE = 0.95;

const getOcr = once(loadOcr);

function hasReadableShape({ geometry: { length, height } }: TextLine): boolean {
  const aspectRatio = length / height;
  return (
    height >= MIN_LINE_HEIGHT && aspectRatio >= MIN_LINE_ASPECT_RATIO && aspectRatio <= MAX_LINE_ASPECT_RATIO
  );
}

/** Reads the tallest lines first, since product names are printed large. */
async function readLines(lines: TextLine[], deadline: number): Promise<TextFinding[]> {
  const { recognizer } = await getOcr();
  const rankedLines = sortBy(lines.filter(hasReadableShape), (line) => -line.geometry.height);
  const distinctLines = suppressDuplicates(rankedLines, (first, second) => getIou(first, second) > 0.8);
  const findings: TextFinding[] = [];
  for (const line of distinctLines.slice(0, MAX_LINES_PER_PASS)) {
    if (Date.now() > deadline) break;
    findings.push(await readLine(recognizer, line));
  }
  return findings.filter((finding) => finding.score >= MIN_LEGIBLE_SCORE);
}

function hasConclusiveReading(line: TextLine, findings: TextFinding[]): boolean {
  return findings.some(
    (finding) => finding.score >= CONCLUSIVE_SCORE && getContainment(line.box, finding.box) > 0.75,
  );
}

/** The Labels finder: reads the text on packaging with PP-OCRv4. */
export async function runFinder({ image, deadline }: FinderTask): Promise<TextFinding[]> {
  const { detector } = await getOcr();
  if (Date.now() > deadline) return [];
  const maxLongEdge = Math.max(image.width, image.height) * MAX_UPSCALE_FACTOR;
  const overviewLines = await detectLines(
    detector,
    image,
    WHOLE_PHOTO,
    Math.min(OVERVIEW_LONG_EDGE, maxLongEdge),
  );
  const overviewFindings = await readLines(overviewLines, deadline);

  const zoomedLines: TextLine[] = [];
  const textBoxes = overviewLines.filter(hasReadableShape).map((line) => line.box);
  for (const tile of selectZoomTiles(image, textBoxes)) {
    if (Date.now() > deadline) break;
    zoomedLines.push(...(await detectLines(detector, image, tile, Math.min(ZOOM_LONG_EDGE, maxLongEdge))));
  }
  const unreadLines = zoomedLines.filter((line) => !hasConclusiveReading(line, overviewFindings));
  return [...overviewFindings, ...(await readLines(unreadLines, deadline))];
}
