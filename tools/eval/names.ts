import * as z from 'zod';
import { resolveIngredient } from '@domain/food/resolve-ingredient';

const casesSchema = z.array(z.tuple([z.string(), z.number()]));

/** A name that mentions several foods is known only if all of them are, and is answered with the first. */
export async function answerCases(cases: unknown[]): Promise<unknown[]> {
  return casesSchema.parse(cases).map(([name]) => {
    const foods = resolveIngredient(name);
    return foods.includes(null) ? null : foods[0]?.name;
  });
}
