import * as z from 'zod';
import { createFoodMatcher, isStaple } from '@domain/food/match-food';
import { DIETS } from '@domain/profile/profile';

const casesSchema = z.array(
  z.object({ have: z.string().nullable(), need: z.string(), diets: z.array(z.enum(DIETS)).default([]) }),
);

export async function answerCases(cases: unknown[]): Promise<unknown[]> {
  return casesSchema.parse(cases).map(({ have, need, diets }) => {
    const matcher = createFoodMatcher(have === null ? [] : [{ name: have }], diets);
    return isStaple(need) || matcher.findMatches(need).length > 0 ? 'have' : 'missing';
  });
}
