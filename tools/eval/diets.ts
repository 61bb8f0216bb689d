import * as z from 'zod';
import { listCompatibleDiets } from '@domain/food/food-diets';

const casesSchema = z.array(z.object({ ingredient: z.string() }));

export async function answerCases(cases: unknown[]): Promise<unknown[]> {
  return casesSchema.parse(cases).map(({ ingredient }) => ({ fits: listCompatibleDiets(ingredient) }));
}
