import { foldText } from '@domain/food/fold-text';
import { APPLIANCES, type Appliance } from '@domain/profile/profile';

const APPLIANCE_PATTERNS: Record<Appliance, RegExp> = {
  stovetop: /\b(stove(top)?|hob|skillet|saucepan|frying pan|wok|(?<!air[ -])fry|simmer|boil|saute)\b/,
  oven: /\b((?<!dutch |microwave )oven|bake|broil|roast (for|until|at))\b/,
  microwave: /\bmicrowave\b/,
  'air fryer': /\bair[ -]?fry(er)?\b/,
  'slow cooker': /\b(slow cooker|crock[ -]?pot)\b/,
  'pressure cooker': /\b(pressure[ -]cook(er)?|instant pot)\b/,
  blender: /\bblender\b/,
  grill: /\bgrill\b(?! pan)/,
  toaster: /\btoaster\b/,
};

/** Returns the appliances that the wording of `steps` names or implies. */
export function findAppliances(steps: readonly string[]): Appliance[] {
  const text = foldText(steps.join(' '));
  return APPLIANCES.filter((appliance) => APPLIANCE_PATTERNS[appliance].test(text));
}
