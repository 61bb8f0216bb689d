import { formatFoodName } from '@domain/food/inflect-name';

/** Like formatFoodName, but keeps the first letter's case, for use inside a sentence. */
export function formatInlineFoodName(name: string): string {
  return name.trim().charAt(0) + formatFoodName(name).slice(1);
}
