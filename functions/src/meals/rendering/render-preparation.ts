import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import { formatList } from '@core/format-list';
import type { FoodCategory } from '@domain/food/food';
import { isMeatOrFish } from '../kitchen';
import { formatFullName, type MeasuredFood } from './measure-food';
import { appendOptionalNote, type RenderedStep } from './render-step';

const MINUTES_PER_FOOD = 0.3;
const DEFAULT_MINUTES_PER_PORTION = 0.4;

const THAW_PRODUCE = 'Thaw the {food} in a sieve under cold running water and drain well.';
const THAWING_SENTENCES: Partial<Record<FoodCategory, string>> = {
  meat: 'Thaw the {food} completely, sealed in a bag under cold water, for about 60 minutes.',
  seafood: 'Thaw the {food} completely, sealed in a bag under cold water, for about 20 minutes.',
  vegetable: THAW_PRODUCE,
  fruit: THAW_PRODUCE,
};

function findCuttingSentence({ food, slot }: MeasuredFood): string | undefined {
  const { preparation } = food.facts;
  // A procedure includes its own preparation.
  if (slot.usesProcedure) return undefined;
  return typeof preparation === 'object'
    ? (preparation[slot.cut ?? 'default'] ?? preparation.default)
    : preparation;
}

function listSentences(measured: MeasuredFood): string[] {
  const thawingSentence = measured.food.isFrozen ? THAWING_SENTENCES[measured.food.category] : undefined;
  // Frozen produce is sold already cut.
  const cuttingSentence = thawingSentence === THAW_PRODUCE ? undefined : findCuttingSentence(measured);
  return [thawingSentence, cuttingSentence].flatMap((sentence) => sentence || []);
}

/** Returns one step that prepares all `foods`. Meat and fish come last, so that they touch nothing else. */
export function renderPreparation(foods: readonly MeasuredFood[]): RenderedStep {
  const tasks = sortBy(foods, ({ food }) => isMeatOrFish(food)).flatMap((measured) =>
    listSentences(measured).map((sentence) => ({ measured, sentence })),
  );
  const sentences = Object.entries(groupBy(tasks, 'sentence')).map(([sentence, sameTasks]) => {
    const names = sameTasks.map(({ measured }) => appendOptionalNote(formatFullName(measured), measured));
    return sentence.replace('{food}', formatList(names));
  });
  const unstatedMinutes = sumBy(
    tasks,
    ({ measured: { food, portionCount } }) =>
      MINUTES_PER_FOOD + portionCount * (food.facts.preparationMinutes ?? DEFAULT_MINUTES_PER_PORTION),
  );
  return { text: sentences.join(' '), unstatedMinutes, slotNames: [] };
}
