import type { ProfileSettings } from '@domain/profile/profile';
import type { ResolvedSlot } from './dish-slots';
import type { Procedure } from './foods/cooking-facts';
import { areGroupsInConflict } from './foods/pairings';
import type { CookingFood, Kitchen } from './kitchen';

export interface FilledSlot {
  slot: ResolvedSlot;
  foods: CookingFood[];
}

export interface FillOptions {
  /** Rotates the choice in the slots that the title names, so that each index features other foods. */
  variantIndex: number;
  /** Takes the fewest and fastest foods, and no optional food that needs cooking. */
  isQuick: boolean;
}

export function findProcedure(
  food: CookingFood,
  { appliances, householdSize }: ProfileSettings,
): Procedure | undefined {
  return food.facts.procedures?.find(
    ({ appliance, maxServings = Infinity }) => appliances.includes(appliance) && householdSize <= maxServings,
  );
}

function getCookingMinutes({ facts }: CookingFood): number {
  return facts.minutes?.fry ?? facts.minutes?.simmer ?? 0;
}

function suitsSlot(food: CookingFood, slot: ResolvedSlot, profile: ProfileSettings): boolean {
  if (food.isFrozen && slot.cut === 'salad') return false;
  return !slot.usesProcedure || findProcedure(food, profile) !== undefined;
}

function rankAvailableFoods(
  slot: ResolvedSlot,
  kitchen: Kitchen,
  { variantIndex, isQuick }: FillOptions,
): CookingFood[] {
  const skipsCookedFoods = isQuick && slot.presence !== 'required';
  const foods = kitchen
    .listAvailableFoods(slot.foods)
    .filter(
      (food) => suitsSlot(food, slot, kitchen.profile) && !(skipsCookedFoods && getCookingMinutes(food) > 0),
    );
  if (isQuick) foods.sort((a, b) => getCookingMinutes(a) - getCookingMinutes(b));
  const offset = slot.isInTitle && foods.length > 0 ? variantIndex % foods.length : 0;
  return [...foods.slice(offset), ...foods.slice(0, offset)];
}

/** Returns null when a required slot can be filled neither from the kitchen nor by a purchase. */
export function fillSlots(
  slots: readonly ResolvedSlot[],
  kitchen: Kitchen,
  options: FillOptions,
): FilledSlot[] | null {
  const usedGroups: string[] = [];

  function addFoods(
    { slot, foods }: FilledSlot,
    candidates: readonly CookingFood[],
    targetCount: number,
  ): void {
    for (const food of candidates) {
      if (foods.length >= targetCount) return;
      const isNeeded = slot.presence === 'required' && foods.length === 0;
      if (usedGroups.includes(food.group)) continue;
      if (!isNeeded && usedGroups.some((group) => areGroupsInConflict(group, food.group))) continue;
      foods.push(food);
      if (food.source !== 'staple') usedGroups.push(food.group);
    }
  }

  const filledSlots = slots.map((slot): FilledSlot => ({ slot, foods: [] }));
  for (const filledSlot of filledSlots) {
    const { slot, foods } = filledSlot;
    addFoods(
      filledSlot,
      rankAvailableFoods(slot, kitchen, options),
      options.isQuick ? slot.minCount : slot.maxCount,
    );
    if (slot.presence === 'if-available' || foods.length >= slot.minCount) continue;

    const purchasableFoods = kitchen
      .listPurchasableFoods(slot.foods)
      .filter((food) => suitsSlot(food, slot, kitchen.profile));
    addFoods(filledSlot, purchasableFoods, slot.minCount);
    if (slot.presence === 'required' && foods.length < slot.minCount) return null;
  }
  return filledSlots;
}
