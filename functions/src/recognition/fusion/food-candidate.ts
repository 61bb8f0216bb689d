import type { Food } from '@domain/food/food';
import type { Box } from '@domain/scan/detection';
import type { PackSize } from './read-pack-size';

/** One physical object, or one heap of them, with its most probable food. */
export interface FoodCandidate {
  food: Food;
  box: Box;
  /** How well `box` outlines one whole object, from 0 to 1. */
  objectness: number;
  confidence: number;
  /** Names of other foods that the object could be, most probable first. */
  alternatives: string[];
  isFromLabel: boolean;
  packSize: PackSize | null;
}
