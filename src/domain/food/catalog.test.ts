import * as z from 'zod';
import { UNITS } from '@domain/amount/unit';
import { LOCATIONS } from '@domain/inventory/location';
import { listFoods } from './catalog';
import { EVERYDAY_FOODS } from './data/everyday-foods';
import { INTERCHANGEABLE_FAMILIES, ONE_WAY_SUBSTITUTES, SUBSTITUTE_GROUPS } from './data/substitutes';
import { findFood } from './find-food';
import { AISLES } from './food';
import { splitList } from './split-list';

const foods = listFoods();
const names = new Set(foods.map(({ name }) => name));

const termSchema = z
  .string()
  .max(60)
  .regex(/^[a-zà-ÿ0-9'&%]+([ -][a-zà-ÿ0-9'&%]+)*$/);
const foodSchema = z.object({
  name: termSchema,
  aliases: z.array(termSchema),
  brands: z.array(termSchema),
  aisle: z.enum(AISLES),
  unit: z.enum(UNITS),
  location: z.enum(LOCATIONS),
  shelfLifeDays: z.number().int().min(1).max(1500).nullable(),
  gramsPerPiece: z.number().min(1).max(5000).nullable(),
  gramsPerMl: z.number().min(0.05).max(1.5).nullable(),
});

const listTerms = (food) => [food.name, ...food.aliases, ...food.brands];
const listNamesWhere = (predicate) => foods.filter(predicate).map(({ name }) => name);

describe('the food catalog', () => {
  it('holds at least 1,300 foods', () => {
    expect(foods.length).toBeGreaterThanOrEqual(1300);
  });

  it('has valid fields on every food', () => {
    expect(listNamesWhere((food) => !foodSchema.safeParse(food).success)).toEqual([]);
  });

  it('lists each name, alias and brand once', () => {
    const terms = foods.flatMap(listTerms);
    expect(terms.filter((term, index) => terms.indexOf(term) !== index)).toEqual([]);
  });

  it('resolves each name, alias and brand to its own food', () => {
    const misresolvedTerms = foods.flatMap((food) =>
      listTerms(food).filter((term) => findFood(term) !== food),
    );
    expect(misresolvedTerms).toEqual([]);
  });

  it('lists each parent before its kinds, which rules out cycles', () => {
    const indexes = new Map(foods.map(({ name }, index) => [name, index]));
    expect(listNamesWhere(({ parent }, index) => parent !== null && !(indexes.get(parent) < index))).toEqual(
      [],
    );
  });

  it.each(['vegetarian', 'dairy-free'])('marks every vegan food as %s', (diet) => {
    expect(listNamesWhere(({ diets }) => diets.includes('vegan') && !diets.includes(diet))).toEqual([]);
  });

  it.each([
    ['meat', 'vegetarian'],
    ['seafood', 'vegetarian'],
    ['dairy', 'dairy-free'],
    ['egg', 'vegan'],
    ['nut', 'nut-free'],
  ])('marks no food of category %s as %s', (category, diet) => {
    expect(listNamesWhere((food) => food.category === category && food.diets.includes(diet))).toEqual([]);
  });

  it.each([
    ['provides', foods.flatMap(({ provides }) => provides)],
    ['EVERYDAY_FOODS', splitList(EVERYDAY_FOODS)],
    ['SUBSTITUTE_GROUPS', SUBSTITUTE_GROUPS.flatMap(splitList)],
    ['ONE_WAY_SUBSTITUTES', Object.entries(ONE_WAY_SUBSTITUTES).flat().flatMap(splitList)],
    ['INTERCHANGEABLE_FAMILIES', splitList(INTERCHANGEABLE_FAMILIES)],
  ])('uses only canonical names in %s', (_table, references) => {
    expect(references.filter((name) => !names.has(name))).toEqual([]);
  });
});
