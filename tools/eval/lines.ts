import * as z from 'zod';
import { parseLine } from '@domain/parsing/parse-line';

const caseSchema = z.object({ line: z.string() });

/** The answer for a line that the parser rejects is `{ problem }`. */
export async function answerCases(cases: unknown[], _casesPath: string): Promise<unknown[]> {
  return cases.map((testCase) => {
    const result = parseLine(caseSchema.parse(testCase).line);
    if (!result.ok) return { problem: result.failure };
    const { name, quantity, unit, optional } = result.value;
    return { name, quantity, unit, optional };
  });
}
