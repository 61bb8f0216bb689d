import memoize from 'lodash/memoize';
import type { Amount } from '@domain/amount/amount';
import { formatInlineFoodName, pluralizeName, singularizeName } from '@domain/food/inflect-name';
import { isIndivisibleFood } from '@domain/recipe/scale-recipe';
import type { ResolvedSlot } from '../dish-slots';
import type { CookingFood } from '../kitchen';
import { roundAmount } from './round-amount';

/** A food in a slot, with its amount for the household. */
export interface MeasuredFood {
  food: CookingFood;
  slot: ResolvedSlot;
  portionCount: number;
  amount: Amount;
}

const formatInlineName = memoize(formatInlineFoodName);
const formatPluralName = memoize((name: string): string => formatInlineName(pluralizeName(name)));
const formatModifierName = memoize((name: string): string => singularizeName(formatInlineName(name)));

function computeAmount({ baseName, facts }: CookingFood, portionCount: number): Amount {
  if (!facts.portion) return { quantity: null, unit: null };
  const [portionQuantity, unit] = facts.portion;
  const quantity = portionQuantity * portionCount;
  const isWholeCount = unit === 'pcs' && (facts.isIndivisible || isIndivisibleFood(baseName));
  return isWholeCount ? { quantity: Math.max(1, Math.round(quantity)), unit } : roundAmount(quantity, unit);
}

export function measureFood(food: CookingFood, slot: ResolvedSlot, portionCount: number): MeasuredFood {
  return { food, slot, portionCount, amount: computeAmount(food, portionCount) };
}

function inflectName(name: string, { food, amount }: MeasuredFood): string {
  const isPlural = amount.unit === 'pcs' ? (amount.quantity ?? 0) > 1 : food.facts.isPlural;
  return isPlural ? formatPluralName(name) : formatInlineName(name);
}

function getShortName({ name, baseName, facts }: CookingFood): string {
  return facts.namesKind ? name : baseName;
}

export function formatListName(measured: MeasuredFood): string {
  const { name, facts } = measured.food;
  return inflectName(facts.listName?.replace('{food}', name) ?? name, measured);
}

/** The name before preparation, such as "lemons" or "chicken thighs". */
export function formatFullName(measured: MeasuredFood): string {
  return inflectName(getShortName(measured.food), measured);
}

export function formatSingularName({ food }: MeasuredFood): string {
  return food.facts.preparedName ?? getShortName(food);
}

/** The name after preparation, such as "lemon juice" or "chicken". */
export function formatStepName(measured: MeasuredFood): string {
  return inflectName(formatSingularName(measured), measured);
}

/** The name before a noun, as in "black bean tacos". */
export function formatTitleModifier({ food }: MeasuredFood): string {
  return formatModifierName(food.facts.titleName ?? getShortName(food));
}

/** The name on its own, as in "rice with black beans". Its number is that of one portion. */
export function formatTitleNoun({ food, slot }: MeasuredFood): string {
  const name = food.facts.titleName ?? getShortName(food);
  const [quantity = 0, unit] = food.facts.portion ?? [];
  return unit === 'pcs' && quantity >= 1
    ? formatPluralName(name)
    : inflectName(name, measureFood(food, slot, 1));
}
