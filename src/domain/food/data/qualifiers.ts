import type { Diet } from '@domain/profile/profile';
import type { Food, FoodCategory } from '../food';

/** How "QUALIFIER X" relates to X: it is the same food, a kind of it, or a separate food. */
type Relation = 'same' | 'kind' | 'separate';

/** A word that turns a food into a variant which the catalog need not list, such as "dried mango". */
export interface Qualifier {
  /** The prefix of the variant's canonical name. */
  name: string;
  /** Comma-separated spellings, as `tokenizeName` returns them. */
  spellings: string;
  /** The relation by category. Without one, the qualified name is unknown. */
  relations: Partial<Record<FoodCategory | 'default', Relation>>;
  /** Whether the unqualified food serves a recipe that asks for the variant. */
  acceptsBaseFood?: boolean;
  /** Whether the kinds of a food share the variant that the catalog lists for that food. */
  isSharedByKinds?: boolean;
  guaranteedDiets?: readonly Diet[];
  /** Diets that the processing, or the ingredients that stand in for the removed ones, may break. */
  uncertainDiets?: readonly Diet[];
  overrides?: Partial<
    Pick<Food, 'aisle' | 'unit' | 'location' | 'shelfLifeDays' | 'gramsPerPiece' | 'gramsPerMl'>
  >;
}

export const QUALIFIERS: readonly Qualifier[] = [
  {
    name: 'frozen',
    spellings: 'frozen',
    relations: {
      vegetable: 'kind',
      fruit: 'kind',
      herb: 'kind',
      meat: 'kind',
      seafood: 'kind',
      'plant-protein': 'kind',
      legume: 'kind',
      bread: 'kind',
      dessert: 'kind',
      prepared: 'kind',
      dairy: 'kind',
      stock: 'kind',
      pasta: 'kind',
    },
    acceptsBaseFood: true,
    overrides: { aisle: 'frozen', location: 'fridge', shelfLifeDays: 120 },
  },
  {
    name: 'canned',
    spellings: 'canned, can, cans, tin, tins',
    isSharedByKinds: true,
    relations: { vegetable: 'kind', fruit: 'kind', seafood: 'separate', meat: 'separate', default: 'same' },
    overrides: { aisle: 'canned', unit: 'pack', location: 'pantry', shelfLifeDays: 730, gramsPerPiece: null },
  },
  {
    name: 'dried',
    spellings: 'freeze dried, dried, dehydrated, dry',
    isSharedByKinds: true,
    relations: {
      vegetable: 'separate',
      fruit: 'separate',
      herb: 'separate',
      legume: 'separate',
      meat: 'separate',
      seafood: 'separate',
      dairy: 'separate',
      egg: 'separate',
      default: 'same',
    },
    overrides: {
      aisle: 'grains',
      unit: 'g',
      location: 'pantry',
      shelfLifeDays: 365,
      gramsPerPiece: null,
      gramsPerMl: null,
    },
  },
  {
    name: 'ground',
    spellings: 'ground, mince',
    isSharedByKinds: true,
    relations: {
      meat: 'separate',
      nut: 'separate',
      seed: 'kind',
      herb: 'separate',
      vegetable: 'separate',
      spice: 'same',
      drink: 'same',
      'plant-protein': 'same',
    },
    overrides: { unit: 'g', gramsPerPiece: null },
  },
  {
    name: 'cooked',
    spellings: 'pre cooked, precooked, cooked, leftover, boiled, steamed, poached, grilled, roasted',
    isSharedByKinds: true,
    relations: {
      vegetable: 'separate',
      meat: 'separate',
      seafood: 'kind',
      egg: 'separate',
      grain: 'separate',
      pasta: 'separate',
      legume: 'same',
      nut: 'same',
      seed: 'same',
      spice: 'same',
      bread: 'same',
      prepared: 'same',
    },
    acceptsBaseFood: true,
    overrides: { location: 'fridge', shelfLifeDays: 3 },
  },
  {
    name: 'smoked',
    spellings: 'hot smoked, smoked',
    isSharedByKinds: true,
    relations: {
      meat: 'separate',
      seafood: 'separate',
      spice: 'separate',
      dairy: 'kind',
      nut: 'kind',
      vegetable: 'kind',
      'plant-protein': 'kind',
    },
  },
  {
    name: 'pickled',
    spellings: 'pickled',
    relations: { vegetable: 'separate', fruit: 'separate', seafood: 'separate', egg: 'separate' },
    uncertainDiets: ['gluten-free'],
    overrides: { aisle: 'condiments', unit: 'pack', location: 'fridge', shelfLifeDays: 180 },
  },
  {
    name: 'gluten-free',
    spellings: 'gluten free, glutenfree, gf',

    relations: { default: 'kind' },
    guaranteedDiets: ['gluten-free'],
    uncertainDiets: ['vegan', 'dairy-free', 'nut-free'],
  },
  {
    name: 'dairy-free',
    spellings: 'dairy free, non dairy, nondairy',
    relations: { dairy: 'separate', default: 'kind' },
    guaranteedDiets: ['dairy-free'],
    uncertainDiets: ['gluten-free', 'nut-free'],
  },
  { name: 'nut-free', spellings: 'nut free', relations: { default: 'kind' }, guaranteedDiets: ['nut-free'] },
  { name: 'lactose-free', spellings: 'lactose free', relations: { default: 'kind' } },
  { name: 'sugar-free', spellings: 'sugar free', relations: { default: 'kind' } },
  {
    name: 'vegan',
    spellings: 'vegan, plant based',
    relations: { meat: 'separate', seafood: 'separate', dairy: 'separate', egg: 'separate', default: 'kind' },
    guaranteedDiets: ['vegetarian', 'vegan', 'dairy-free'],
    uncertainDiets: ['gluten-free', 'nut-free'],
  },
  {
    name: 'vegetarian',
    spellings: 'vegetarian, veggie, meatless, meat free',
    relations: { meat: 'separate', seafood: 'separate', default: 'kind' },
    guaranteedDiets: ['vegetarian'],
    uncertainDiets: ['gluten-free', 'dairy-free', 'nut-free'],
  },
  {
    name: 'breaded',
    spellings: 'breaded, battered, crumbed',
    relations: { meat: 'separate', seafood: 'separate', vegetable: 'separate' },
    uncertainDiets: ['vegan', 'gluten-free', 'dairy-free', 'nut-free'],
  },
  {
    name: 'whole wheat',
    spellings: 'whole wheat, wholewheat, wholemeal, whole grain, wholegrain',
    relations: { bread: 'kind', pasta: 'kind', snack: 'kind', baking: 'kind' },
    uncertainDiets: ['gluten-free'],
  },
];
