import type { Box } from '@domain/scan/detection';
import type { ClassScores } from './produce/labeler-classes';

export interface ImageSize {
  width: number;
  height: number;
}

export interface RgbImage extends ImageSize {
  /** Row-major pixels, three bytes each. */
  data: Uint8Array;
}

export interface HsvColor {
  /** In degrees. Saturation and value are from 0 to 1. */
  hue: number;
  saturation: number;
  value: number;
}

/** The rotated rectangle of a line of text, in pixels of the photo. */
export interface LineGeometry {
  centerX: number;
  centerY: number;
  length: number;
  height: number;
  /** The reading direction in radians: 0 is left to right, and π/2 is top to bottom. */
  angle: number;
}

/** One reading of a line of text. A line can be read more than once, with different results. */
export interface TextFinding {
  kind: 'text';
  box: Box;
  text: string;
  /** The mean probability of the characters. */
  score: number;
  geometry: LineGeometry;
}

export interface ObjectFinding {
  kind: 'object';
  box: Box;
  /** The localizer's score that the box holds one whole object. */
  objectness: number;
  classScores: ClassScores;
  color: HsvColor;
}

export type Finding = TextFinding | ObjectFinding;

export interface FinderTask {
  image: RgbImage;
  /** Milliseconds since the Unix epoch. A finder starts no inference after it, and returns what it has. */
  deadline: number;
}

export interface Finder {
  name: string;
  find(task: FinderTask): Promise<Finding[]>;
}
