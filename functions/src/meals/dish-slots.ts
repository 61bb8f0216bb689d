import memoize from 'lodash/memoize';
import type { Dish, Method, Slot } from './dish';
import { SHARED_SLOTS } from './dishes/shared-slots';
import { listSlotNames, toStep } from './rendering/template';

/** A slot with the shared definition, the dish's overrides and the defaults merged. */
export interface ResolvedSlot extends Slot {
  name: string;
  minCount: number;
  maxCount: number;
  portions: number;
  presence: 'required' | 'recommended' | 'if-available';
  isInTitle: boolean;
}

export interface ResolvedMethod extends Method {
  title: string;
  /** Required slots first, in the order in which they are filled. */
  slots: ResolvedSlot[];
}

function getPresence(dish: Dish, name: string): ResolvedSlot['presence'] {
  if (dish.required.includes(name)) return 'required';
  return dish.recommended?.includes(name) ? 'recommended' : 'if-available';
}

/** Memoized by `method`, so dishes must not share a method object. */
export const resolveMethod = memoize((method: Method, dish: Dish): ResolvedMethod => {
  const title = method.title ?? dish.title;
  const stepSlotNames = method.steps.flatMap((step) => listSlotNames(toStep(step).text));
  const titleSlotNames = listSlotNames(title).filter((name) => stepSlotNames.includes(name));
  const slotNames = new Set([...dish.required, ...titleSlotNames, ...stepSlotNames]);
  const slots = [...slotNames].map((name): ResolvedSlot => {
    const {
      foods,
      minCount = 1,
      maxCount = 1,
      portions = 1,
      cut,
      usesProcedure,
    } = { ...SHARED_SLOTS[name], ...dish.slots?.[name] };
    if (!foods) throw new Error(`Dish "${dish.name}" uses the undefined slot "${name}".`);
    const presence = getPresence(dish, name);
    return {
      name,
      foods,
      minCount,
      maxCount,
      portions,
      cut,
      usesProcedure,
      presence,
      isInTitle: titleSlotNames.includes(name),
    };
  });
  return { ...method, title, slots };
});
