import once from 'lodash/once';
import { DIETS, type Diet } from '@domain/profile/profile';
import { BAKING_GROUPS } from './data/baking';
import { BREAD_GROUPS } from './data/bread';
import { CONDIMENT_GROUPS } from './data/condiments';
import { DAIRY_AND_EGG_GROUPS } from './data/dairy-and-eggs';
import { DRINK_GROUPS } from './data/drinks';
import { FRUIT_GROUPS } from './data/fruits';
import { GRAIN_AND_PASTA_GROUPS } from './data/grains-and-pasta';
import { HERB_AND_SPICE_GROUPS } from './data/herbs-and-spices';
import { LEGUME_NUT_AND_SEED_GROUPS } from './data/legumes-nuts-and-seeds';
import { MEAT_GROUPS } from './data/meat';
import { PLANT_BASED_GROUPS } from './data/plant-based';
import { SEAFOOD_GROUPS } from './data/seafood';
import { SNACK_AND_PREPARED_GROUPS } from './data/snacks-and-prepared';
import { VEGETABLE_GROUPS } from './data/vegetables';
import type { Food } from './food';
import type { Component, FoodDefinitions, FoodFacts, FoodGroup } from './food-definition';
import { splitList } from './split-list';

const FOOD_GROUPS: readonly FoodGroup[] = [
  ...BAKING_GROUPS,
  ...BREAD_GROUPS,
  ...CONDIMENT_GROUPS,
  ...DAIRY_AND_EGG_GROUPS,
  ...DRINK_GROUPS,
  ...FRUIT_GROUPS,
  ...GRAIN_AND_PASTA_GROUPS,
  ...HERB_AND_SPICE_GROUPS,
  ...LEGUME_NUT_AND_SEED_GROUPS,
  ...MEAT_GROUPS,
  ...PLANT_BASED_GROUPS,
  ...SEAFOOD_GROUPS,
  ...SNACK_AND_PREPARED_GROUPS,
  ...VEGETABLE_GROUPS,
];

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

function buildGroup({ defaults, provides, foods }: FoodGroup): Food[] {
  const groupFoods = buildFoods(foods, defaults, null);
  if (provides === undefined) return groupFoods;
  return groupFoods.map((food) => ({ ...food, provides: [...food.provides, ...splitList(provides)] }));
}

export const listFoods = once((): readonly Food[] => FOOD_GROUPS.flatMap(buildGroup));
