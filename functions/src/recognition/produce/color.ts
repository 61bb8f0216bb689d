import meanBy from 'lodash/meanBy';
import range from 'lodash/range';
import type { Box } from '@domain/scan/detection';
import { expandBox } from '../box-geometry';
import { CHANNEL_COUNT, transformImage } from '../crop-image';
import type { HsvColor, RgbImage } from '../finder';
import { WHOLE_PHOTO } from '../tiles';

const SAMPLE_GRID_SIZE = 32;
/** The norm of the "shades of gray" illuminant estimate, which weights bright pixels most. */
const MINKOWSKI_NORM = 6;
/** A dimmer illuminant is brightened to this level, out of 255. */
const MIN_ILLUMINANT_LEVEL = 190;
/** Limits the correction, so that a close-up of one colorful food is not turned gray. */
const MAX_GAIN_RATIO = 1.6;

/** Subtracting all of the darkest level would oversaturate a crop that has no shadows. */
const BLACK_LEVEL_RATIO = 0.7;
const WHITE_LEVEL = 250;
const MIN_LEVEL_RANGE = 60;

/** Returns the red, green and blue values on a regular grid inside `box`. */
function sampleChannels({ data, width, height }: RgbImage, box: Box): number[][] {
  const steps = range(SAMPLE_GRID_SIZE).map((index) => (index + 0.5) / SAMPLE_GRID_SIZE);
  const rows = steps.map((step) => Math.floor((box.y + step * box.height) * height));
  const columns = steps.map((step) => Math.floor((box.x + step * box.width) * width));
  const offsets = rows.flatMap((row) => columns.map((column) => (row * width + column) * CHANNEL_COUNT));
  return range(CHANNEL_COUNT).map((channel) => offsets.map((offset) => data[offset + channel] ?? 0));
}

function getQuantile(sortedLevels: Uint8Array, fraction: number): number {
  return sortedLevels[Math.floor(sortedLevels.length * fraction)] ?? 0;
}

/** Removes the color cast and the dimness of a fridge lamp. */
export function balanceColors(image: RgbImage): Promise<RgbImage> {
  const illuminant = sampleChannels(image, WHOLE_PHOTO).map((values) =>
    Math.max(1, meanBy(values, (value) => value ** MINKOWSKI_NORM) ** (1 / MINKOWSKI_NORM)),
  );
  const brightestLevel = Math.max(...illuminant);
  const exposureGain = Math.max(1, MIN_ILLUMINANT_LEVEL / brightestLevel);
  const gains = illuminant.map((level) => exposureGain * Math.min(MAX_GAIN_RATIO, brightestLevel / level));
  return transformImage(image, (pipeline) => pipeline.linear(gains, [0, 0, 0]));
}

/** Stretches the levels of `crop` to nearly the full range, which reveals an object in shadow. */
export function stretchContrast(crop: RgbImage): Promise<RgbImage> {
  const levels = Uint8Array.from(sampleChannels(crop, WHOLE_PHOTO).flat()).sort();
  const blackLevel = getQuantile(levels, 0.01) * BLACK_LEVEL_RATIO;
  const gain = WHITE_LEVEL / Math.max(MIN_LEVEL_RANGE, getQuantile(levels, 0.97) - blackLevel);
  return transformImage(crop, (pipeline) => pipeline.linear(gain, -blackLevel * gain));
}

/** Returns the median color of the middle of `box`. */
export function measureColor(image: RgbImage, box: Box): HsvColor {
  const [red = 0, green = 0, blue = 0] = sampleChannels(image, expandBox(box, -0.25)).map((values) =>
    getQuantile(Uint8Array.from(values).sort(), 0.5),
  );
  const maximum = Math.max(red, green, blue);
  const hueRadians = Math.atan2(Math.sqrt(3) * (green - blue), 2 * red - green - blue);
  return {
    hue: ((hueRadians * 180) / Math.PI + 360) % 360,
    saturation: maximum === 0 ? 0 : 1 - Math.min(red, green, blue) / maximum,
    value: maximum / 255,
  };
}
