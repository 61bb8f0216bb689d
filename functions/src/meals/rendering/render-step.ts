import { formatList } from '@core/format-list';
import type { Appliance, ProfileSettings } from '@domain/profile/profile';
import { findProcedure } from '../fill-slots';
import type { Step, StepTemplate, Technique } from '../foods/cooking-facts';
import { getTechniqueMinutes, scaleMicrowaveMinutes } from './cooking-time';
import { formatMinutes } from './format-text';
import { formatSingularName, formatStepName, type MeasuredFood } from './measure-food';
import { renderStages, STAGING_STYLES } from './render-stages';
import { SCALED_TIME_MODIFIER, selectParts, toStep, type Placeholder } from './template';

export interface RenderContext {
  profile: ProfileSettings;
  /** Holds only the slots that have a food. */
  foodsBySlot: ReadonlyMap<string, readonly MeasuredFood[]>;
}

export interface RenderedStep extends Step {
  slotNames: string[];
  /** The side that this step starts, and that then cooks while later steps are done. */
  side?: { slotName: string; appliance: Appliance };
}

const TIME_MODIFIERS: ReadonlyMap<string, Technique> = new Map([
  ['fry-time', 'fry'],
  ['sear-time', 'sear'],
  ['simmer-time', 'simmer'],
  ['microwave-time', 'microwave'],
]);

export function listFoods({ slotNames }: Placeholder, { foodsBySlot }: RenderContext): MeasuredFood[] {
  return slotNames.flatMap((name) => foodsBySlot.get(name) ?? []);
}

/** Marks an optional food that is not in the kitchen. */
export function appendOptionalNote(name: string, { food, slot }: MeasuredFood): string {
  return slot.presence === 'recommended' && food.source === 'purchase' ? `${name} (if using)` : name;
}

function renderPlaceholder(placeholder: Placeholder, context: RenderContext): string {
  const { slotNames, modifier } = placeholder;
  const servings = context.profile.householdSize;
  const foods = listFoods(placeholder, context);

  if (modifier === undefined)
    return formatList(foods.map((food) => appendOptionalNote(formatStepName(food), food)));
  if (modifier === 'singular') return formatList(foods.map(formatSingularName));
  if (modifier === 'doneness') return foods.map(({ food }) => food.facts.doneness).find(Boolean) ?? 'tender';
  if (modifier === SCALED_TIME_MODIFIER)
    return formatMinutes(scaleMicrowaveMinutes(Number(slotNames[0]), servings));

  const stagingStyle = STAGING_STYLES.get(modifier);
  if (stagingStyle) return renderStages(foods, stagingStyle, servings);

  const technique = TIME_MODIFIERS.get(modifier);
  if (!technique) throw new Error(`Unknown placeholder modifier "${modifier}".`);
  return formatMinutes(Math.max(...foods.map(({ food }) => getTechniqueMinutes(food, technique, servings))));
}

/** Renders `{slot:cook}` as the food's procedure for the household's appliances. */
function renderSide(placeholder: Placeholder, context: RenderContext): RenderedStep {
  const [measured] = listFoods(placeholder, context);
  const procedure = measured && findProcedure(measured.food, context.profile);
  const step =
    procedure && renderStep(procedure.step, { ...context, foodsBySlot: new Map([['food', [measured]]]) });
  if (!step) throw new Error(`Slot "${placeholder.slotNames.join('+')}" needs usesProcedure: true.`);
  return { ...step, side: { slotName: measured.slot.name, appliance: procedure.appliance } };
}

/** Returns null when the step needs a slot that is empty. */
export function renderStep(template: StepTemplate, context: RenderContext): RenderedStep | null {
  const source = toStep(template);
  const parts = selectParts(source.text, (name) => context.foodsBySlot.has(name));
  if (!parts) return null;

  let sideStep: RenderedStep | undefined;
  const texts = parts.map((part) => {
    if (typeof part === 'string') return part;
    if (part.modifier !== 'cook') return renderPlaceholder(part, context);
    sideStep = renderSide(part, context);
    return sideStep.text;
  });
  const slotNames = parts.flatMap((part) => (typeof part === 'string' ? [] : part.slotNames));
  return { ...(sideStep ?? source), text: texts.join(''), slotNames };
}
