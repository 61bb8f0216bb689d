import mapValues from 'lodash/mapValues';
import type { Box } from '@domain/scan/detection';
import type { ObjectFinding, TextFinding } from '../../finder';
import { type ClassScores, LABELER_CLASS_INDEXES } from '../../produce/labeler-classes';

/** The builders describe a square photo of this many pixels. */
const PHOTO_SIZE = 1000;

interface LineOptions {
  centerX?: number;
  centerY?: number;
  height?: number;
  score?: number;
}

export function createPixelBox(left: number, top: number, width: number, height: number): Box {
  return mapValues({ x: left, y: top, width, height }, (pixels) => pixels / PHOTO_SIZE);
}

export function createLine(
  text: string,
  { centerX = 200, centerY = 200, height = 30, score = 0.95 }: LineOptions = {},
): TextFinding {
  const length = 160;
  const box = createPixelBox(centerX - length / 2, centerY - height / 2, length, height);
  return { kind: 'text', text, score, box, geometry: { centerX, centerY, length, height, angle: 0 } };
}

/** Stacks the "/"-separated lines of `text` from top to bottom. */
export function createLabel(text: string, options: LineOptions = {}): TextFinding[] {
  const { centerY = 200, height = 30 } = options;
  return text
    .split(' / ')
    .map((line, index) => createLine(line, { ...options, centerY: centerY + index * height * 1.2 }));
}

export function createObject(
  box: Box,
  scores: Partial<ClassScores>,
  overrides: Partial<ObjectFinding> = {},
): ObjectFinding {
  return {
    kind: 'object',
    box,
    objectness: 0.8,
    classScores: { ...mapValues(LABELER_CLASS_INDEXES, () => 0), ...scores },
    color: { hue: 45, saturation: 0.6, value: 0.8 },
    ...overrides,
  };
}
