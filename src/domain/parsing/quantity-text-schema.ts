import * as z from 'zod';
import { parseQuantity } from './parse-quantity';

/** Converts the text of a quantity field to a number or null. The issue message is a QuantityProblem. */
export const quantityTextSchema = z.string().transform((text, context) => {
  const result = parseQuantity(text);
  if (result.ok) return result.value;
  context.issues.push({ code: 'custom', message: result.failure, input: text });
  return z.NEVER;
});
