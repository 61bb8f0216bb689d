import { findFood } from './find-food';
import type { PictureId } from './picture-id';
import { splitAlternatives } from './split-alternatives';

export type { PictureId };

const UNKNOWN_FOOD_PICTURE: PictureId = 'basket';

/** A food without a picture of its own has inherited that of its parent or its group. */
export function getFoodPicture(name: string): PictureId {
  const [firstAlternative = name] = splitAlternatives(name);
  return findFood(firstAlternative)?.picture ?? UNKNOWN_FOOD_PICTURE;
}
