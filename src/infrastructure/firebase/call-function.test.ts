import { FirebaseError } from 'firebase/app';
import { httpsCallable } from 'firebase/functions';
import * as z from 'zod';
import { callFunction } from './call-function';

jest.mock('firebase/functions', () => ({ httpsCallable: jest.fn() }));
jest.useFakeTimers();

const VALID_RESPONSE = { data: { count: 1 } };
const MALFORMED_RESPONSE = { data: { count: 'one' } };
const callable = jest.fn();

function callCounter() {
  return callFunction({}, { name: 'count', request: {}, responseSchema: z.object({ count: z.number() }) });
}

function mockDelayedResponse(response, delayMs) {
  callable.mockImplementationOnce(() => new Promise((resolve) => setTimeout(resolve, delayMs, response)));
}

beforeEach(() => {
  jest.clearAllTimers();
  callable.mockReset();
  httpsCallable.mockReturnValue(callable);
});

describe('callFunction', () => {
  it('returns a valid response', async () => {
    callable.mockResolvedValueOnce(VALID_RESPONSE);
    expect(await callCounter()).toEqual({ ok: true, value: { count: 1 } });
  });

  it('retries after a malformed response', async () => {
    callable.mockResolvedValueOnce(MALFORMED_RESPONSE).mockResolvedValueOnce(VALID_RESPONSE);
    expect(await callCounter()).toEqual({ ok: true, value: { count: 1 } });
  });

  it('reports two malformed responses as unreadable', async () => {
    callable.mockResolvedValue(MALFORMED_RESPONSE);
    expect(await callCounter()).toEqual({ ok: false, failure: 'unreadable' });
    expect(callable).toHaveBeenCalledTimes(2);
  });

  it.each([
    ['functions/deadline-exceeded', 'timeout'],
    ['functions/invalid-argument', 'invalid-request'],
    ['functions/unauthenticated', 'unauthenticated'],
    ['functions/internal', 'unavailable'],
  ])('reports %s as %s without a retry', async (code, failure) => {
    callable.mockRejectedValue(new FirebaseError(code, code));
    expect(await callCounter()).toEqual({ ok: false, failure });
    expect(callable).toHaveBeenCalledTimes(1);
  });

  it('accepts a response just before the timeout', async () => {
    mockDelayedResponse(VALID_RESPONSE, 29_999);
    const pendingResult = callCounter();
    await jest.runAllTimersAsync();
    expect(await pendingResult).toMatchObject({ ok: true });
  });

  it('applies one 30 s timeout to both attempts', async () => {
    mockDelayedResponse(MALFORMED_RESPONSE, 20_000);
    mockDelayedResponse(VALID_RESPONSE, 20_000);
    const pendingResult = callCounter();
    await jest.advanceTimersByTimeAsync(30_000);
    expect(await pendingResult).toEqual({ ok: false, failure: 'timeout' });
  });

  it('does not retry after the timeout', async () => {
    mockDelayedResponse(MALFORMED_RESPONSE, 35_000);
    void callCounter();
    await jest.runAllTimersAsync();
    expect(callable).toHaveBeenCalledTimes(1);
  });

  it('clears its timer after a response', async () => {
    callable.mockResolvedValueOnce(VALID_RESPONSE);
    await callCounter();
    expect(jest.getTimerCount()).toBe(0);
  });
});
