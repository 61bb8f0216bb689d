import sortBy from 'lodash/sortBy';
import takeWhile from 'lodash/takeWhile';
import { isStaple } from '@domain/food/match-food';
import { normalizeName } from '@domain/food/normalize-name';
import { APPLIANCES, type Appliance, type ProfileSettings } from '@domain/profile/profile';
import type { Recipe, RecipeIngredient } from '@domain/recipe/recipe';
import type { ResolvedMethod } from '../dish-slots';
import type { FilledSlot } from '../fill-slots';
import { appendBatchNote, listCapacityNotes } from './batching';
import { estimateMinutes, sumStatedMinutes } from './estimate-minutes';
import { formatSentences, formatTemperature } from './format-text';
import { formatListName, measureFood, type MeasuredFood } from './measure-food';
import { renderPreparation } from './render-preparation';
import { renderStep, type RenderContext, type RenderedStep } from './render-step';
import { renderTitle } from './render-title';

export interface RecipeContent extends Pick<
  Recipe,
  'title' | 'servings' | 'appliances' | 'ingredients' | 'steps'
> {
  minutes: number;
}

const PREHEAT_MINUTES: Partial<Record<Appliance, number>> = { oven: 10, grill: 10, 'air fryer': 3 };
/** A side that takes at least this long is started before the other ingredients are prepared. */
const SLOW_SIDE_MINUTES = 8;

function createContext(filledSlots: readonly FilledSlot[], profile: ProfileSettings): RenderContext {
  const foodsBySlot = new Map<string, MeasuredFood[]>();
  for (const { slot, foods } of filledSlots) {
    if (foods.length === 0) continue;
    const portionCount = (slot.portions * profile.householdSize) / foods.length;
    foodsBySlot.set(
      slot.name,
      foods.map((food) => measureFood(food, slot, portionCount)),
    );
  }
  return { profile, foodsBySlot };
}

function renderCookingSteps(method: ResolvedMethod, context: RenderContext): RenderedStep[] | null {
  const steps: RenderedStep[] = [];
  for (const template of method.steps) {
    const step = renderStep(template, context);
    if (!step) return null;
    const text = formatSentences(step.text);
    if (text !== '') steps.push({ ...step, text });
  }
  return steps;
}

function insertPreparation(steps: readonly RenderedStep[], foods: readonly MeasuredFood[]): RenderedStep[] {
  const preparation = renderPreparation(foods);
  if (preparation.text === '') return [...steps];
  const slowSides = takeWhile(
    steps,
    ({ side, text }) => side !== undefined && sumStatedMinutes(text) >= SLOW_SIDE_MINUTES,
  );
  return [...slowSides, preparation, ...steps.slice(slowSides.length)];
}

function renderPreheating({ appliances, celsius }: ResolvedMethod): { sentences: string[]; minutes: number } {
  const appliance = appliances.find((candidate) => candidate in PREHEAT_MINUTES);
  if (celsius === undefined || !appliance) return { sentences: [], minutes: 0 };
  return {
    sentences: [`Heat the ${appliance} to ${formatTemperature(celsius)}.`],
    minutes: PREHEAT_MINUTES[appliance] ?? 0,
  };
}

function toIngredient(measured: MeasuredFood, optional: boolean): RecipeIngredient {
  const name = formatListName(measured);
  return { name, normalizedName: normalizeName(name), ...measured.amount, optional };
}

/** Lists exactly the foods that the steps name. Returns null when the method needs a slot that is empty. */
export function renderRecipe(
  method: ResolvedMethod,
  filledSlots: readonly FilledSlot[],
  profile: ProfileSettings,
): RecipeContent | null {
  const context = createContext(filledSlots, profile);
  const title = renderTitle(method.title, context);
  const cookingSteps = renderCookingSteps(method, context);
  if (!title || !cookingSteps) return null;

  const usedSlotNames = new Set(cookingSteps.flatMap(({ slotNames }) => slotNames));
  const foods = [...context.foodsBySlot.values()].flat().filter(({ slot }) => usedSlotNames.has(slot.name));
  // A slot that falls back to a staple, such as stock or water, cannot be left out.
  const requiredFoods = foods.filter(
    (measured) =>
      measured.slot.presence === 'required' ||
      measured.slot.foods.some(isStaple) ||
      title.namedFoods.includes(measured),
  );

  const servings = profile.householdSize;
  const steps = insertPreparation(cookingSteps, foods);
  const preheating = renderPreheating(method);
  const setupText = [...preheating.sentences, ...listCapacityNotes(steps, servings)].join(' ');
  const usedAppliances = [...method.appliances, ...steps.flatMap(({ side }) => side?.appliance ?? [])];

  return {
    title: title.text,
    minutes: estimateMinutes(steps, servings, preheating.minutes),
    servings,
    appliances: APPLIANCES.filter((appliance) => usedAppliances.includes(appliance)),
    ingredients: sortBy(foods, ({ food }) => food.source === 'staple').map((measured) =>
      toIngredient(measured, !requiredFoods.includes(measured)),
    ),
    steps: [setupText, ...steps.map((step) => appendBatchNote(step, servings))].filter((text) => text !== ''),
  };
}
