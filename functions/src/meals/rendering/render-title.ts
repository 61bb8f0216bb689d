import upperFirst from 'lodash/upperFirst';
import { formatList } from '@core/format-list';
import { formatFullName, formatTitleModifier, formatTitleNoun, type MeasuredFood } from './measure-food';
import { listFoods, type RenderContext } from './render-step';
import { selectParts } from './template';

const MAX_NAMES_PER_PLACEHOLDER = 2;
const NAME_FORMATTERS = new Map([
  ['plural', formatTitleNoun],
  ['full-name', formatFullName],
]);

interface RenderedTitle {
  text: string;
  namedFoods: MeasuredFood[];
}

/** Returns null when the title needs a slot that is empty. */
export function renderTitle(template: string, context: RenderContext): RenderedTitle | null {
  const parts = selectParts(template, (name) => context.foodsBySlot.has(name));
  if (!parts) return null;

  const namedFoods: MeasuredFood[] = [];
  const texts = parts.map((part) => {
    if (typeof part === 'string') return part;
    const foods = listFoods(part, context).slice(0, MAX_NAMES_PER_PLACEHOLDER);
    namedFoods.push(...foods);
    return formatList(foods.map(NAME_FORMATTERS.get(part.modifier ?? '') ?? formatTitleModifier));
  });
  return { text: upperFirst(texts.join('')), namedFoods };
}
