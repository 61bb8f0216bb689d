import once from 'lodash/once';
import { DIETS, type Diet } from '@domain/profile/profile';
import { VEGETABLE_GROUPS } from './data/vegetables';
import type { Food } from './food';
import type { Component, FoodDefinitions, FoodFacts, FoodGroup } from './food-definition';
import { splitList } from './split-list';

const FOOD_GROUPS: readonly FoodGroup[] = [...VEGETABLE_GROUPS];

const EXCLUDED_COMPONENTS: Record<Diet, readonly Component[]> = {
  vegetarian: ['meat', 'fish'],
  vegan: ['meat', 'fish', 'dairy', 'egg', 'honey', 'animal-additive'],
  'gluten-free': ['gluten'],
  'dairy-free': ['dairy'],
  'nut-free': ['nuts'],
};

function deriveDiets(components: readonly Component[]): Diet[] {
  return DIETS.filter(
    (diet) => !components.some((component) => EXCLUDED_COMPONENTS[diet].includes(component)),
  );
}

function buildFoods(definitions: FoodDefinitions, inheritedFacts: FoodFacts, parent: string | null): Food[] {
  return Object.entries(definitions).flatMap(([name, { aliases, brands, provides, kinds, ...ownFacts }]) => {
    const facts = { ...inheritedFacts, ...ownFacts };
    const food: Food = {
      name,
      aliases: splitList(aliases),
      brands: splitList(brands),
      parent,
      provides: splitList(provides),
      category: facts.category,
      aisle: facts.aisle,
      unit: facts.unit,
      location: facts.location,
      shelfLifeDays: facts.shelfLifeDays,
      diets: deriveDiets(facts.contains),
      picture: facts.picture,
      gramsPerPiece: facts.gramsPerPiece ?? null,
      gramsPerMl: facts.gramsPerMl ?? null,
    };
    return kinds ? [food, ...buildFoods(kinds, facts, name)] : [food];
  });
}

export const listFoods = once((): readonly Food[] =>
  FOOD_GROUPS.flatMap(({ defaults, foods }) => buildFoods(foods, defaults, null)),
);
