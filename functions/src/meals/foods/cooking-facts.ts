import type { Appliance } from '@domain/profile/profile';

/** `salad` is for food that is eaten raw, and `whole` for food that is cooked in serving-size pieces. */
export type Cut = 'slice' | 'dice' | 'chunk' | 'grate' | 'salad' | 'whole';

export type Technique = 'fry' | 'sear' | 'simmer' | 'roast' | 'microwave';

export interface Step {
  text: string;
  /** The number of servings that one pan or jug holds, when the step must be repeated for more. */
  servingsPerBatch?: number;
  /** Time that the step takes although its text does not name it. */
  unstatedMinutes?: number;
}

export type StepTemplate = string | Step;

/** How a side such as rice is cooked on its own. In `step`, `{food}` is the food. */
export interface Procedure {
  appliance: Appliance;
  maxServings?: number;
  step: StepTemplate;
}

export interface CookingFacts {
  /** The quantity and unit for one serving. Null for a seasoning that is added to taste. */
  portion: readonly [number, string] | null;
  /** The name in the ingredient list, such as "{food} slices". */
  listName?: string;
  /** The name in steps once the food is prepared, such as "lemon juice". */
  preparedName?: string;
  titleName?: string;
  /** Whether titles and steps name the kind ("penne") and not this food ("pasta"). */
  namesKind?: boolean;
  /** Whether the name is plural although the food is weighed, as with "mushrooms". */
  isPlural?: boolean;
  /** A dish takes at most one food of a group. Defaults to the food's name. */
  group?: string;
  /** A sentence about `{food}`, either for every cut or by cut. */
  preparation?: string | Partial<Record<Cut | 'default', string>>;
  /** Per portion. */
  preparationMinutes?: number;
  /** `fry` assumes slices or dice; `sear` is per side of a whole piece; `microwave` is for one serving. */
  minutes?: Partial<Record<Technique, number>>;
  /** Completes "until ...". Defaults to "tender". */
  doneness?: string;
  /** In order of preference. */
  procedures?: readonly Procedure[];
  /** The food's kinds cook too differently to inherit these facts, as with "cheese" or "beef". */
  isGeneric?: boolean;
  /** Steps assume that the food is safe to eat without further cooking. */
  isPrecooked?: boolean;
  /** A leftover or specialty that is used only when it is in the kitchen. */
  isNeverPurchased?: boolean;
  /** Counted in whole pieces, in addition to the foods of `isIndivisibleFood`. */
  isIndivisible?: boolean;
  /** A firm vegetable that would scorch in an open pan before it is tender. */
  needsLid?: boolean;
}

export type FactsTable = Record<string, CookingFacts>;
