import * as z from 'zod';
import { parseRequest } from './parse-request';

const schema = z.object({ mealType: z.enum(['lunch', 'dinner']), ids: z.array(z.string()).default([]) });

function getError(data) {
  try {
    return parseRequest(schema, data);
  } catch (error) {
    return error;
  }
}

describe('parseRequest', () => {
  it('returns the parsed request', () => {
    expect(parseRequest(schema, { mealType: 'lunch' })).toEqual({ mealType: 'lunch', ids: [] });
  });

  it('throws invalid-argument naming the invalid field', () => {
    expect(getError({ mealType: 'brunch' })).toMatchObject({
      code: 'invalid-argument',
      message: expect.stringMatching(/^mealType: /),
    });
  });

  it('names the request when it is not an object', () => {
    expect(getError(null).message).toMatch(/^request: /);
  });

  it('reports at most five issues', () => {
    const { message } = getError({ mealType: 'lunch', ids: Array(1000).fill(0) });
    expect(message.split('; ')).toHaveLength(5);
  });
});
