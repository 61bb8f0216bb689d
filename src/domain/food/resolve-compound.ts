import intersection from 'lodash/intersection';
import { COMPOUND_RULES } from './data/compounds';
import type { Food } from './food';
import { getCatalogFood, lookUpTerm } from './food-index';
import { singularizeWord } from './inflect-word';
import { tokenizeName } from './tokenize-name';

const HEAD_WORDS = new Set(COMPOUND_RULES.flatMap(({ head }) => head.split(' ')));

/** Derives a food such as "pear juice". It suits only the diets that both its source and its template suit. */
export function resolveCompound(words: readonly string[]): Food | null {
  if (!HEAD_WORDS.has(singularizeWord(words.at(-1) ?? ''))) return null;

  const singularText = words.map(singularizeWord).join(' ');
  for (const { head, sourceCategories, template, parent } of COMPOUND_RULES) {
    if (!singularText.endsWith(` ${head}`)) continue;
    const sourceFood = lookUpTerm(words.slice(0, -head.split(' ').length));
    const templateFood = getCatalogFood(template);
    if (!sourceFood || !templateFood || !sourceCategories.includes(sourceFood.category)) continue;

    const name = `${sourceFood.name} ${head}`;
    const diets = intersection(templateFood.diets, sourceFood.diets);
    return (
      lookUpTerm(tokenizeName(name)) ?? {
        ...templateFood,
        name,
        aliases: [],
        brands: [],
        provides: [],
        parent,
        diets,
      }
    );
  }
  return null;
}
