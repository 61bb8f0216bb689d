import * as logger from 'firebase-functions/logger';
import { createLine } from './fusion/__fixtures__/finding-builders';
import { FINDER_TIMEOUT_MS, runFinders } from './run-finders';

jest.mock('firebase-functions/logger');

const IMAGE = { data: new Uint8Array(3), width: 1, height: 1 };
const FINDINGS = [createLine('MILK')];
const workingFinder = { name: 'working', find: async () => FINDINGS };
const failingFinder = { name: 'failing', find: () => Promise.reject(new Error('Invalid model')) };
const hangingFinder = { name: 'hanging', find: () => new Promise(() => {}) };

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers();
});

afterEach(() => jest.useRealTimers());

describe('runFinders', () => {
  it('returns the other findings when a finder fails', async () => {
    expect(await runFinders([failingFinder, workingFinder], IMAGE)).toEqual(FINDINGS);
  });

  it('returns the other findings when a finder times out', async () => {
    const result = runFinders([hangingFinder, workingFinder], IMAGE);
    await jest.advanceTimersByTimeAsync(FINDER_TIMEOUT_MS);
    expect(await result).toEqual(FINDINGS);
  });

  it('logs the name and the cause of a failure', async () => {
    await runFinders([failingFinder, workingFinder], IMAGE);
    expect(logger.error).toHaveBeenCalledWith('Finder failed.', {
      finder: 'failing',
      cause: 'Error: Invalid model',
    });
  });

  it('throws when every finder fails', async () => {
    await expect(runFinders([failingFinder], IMAGE)).rejects.toThrow('Every finder failed.');
  });

  it('throws when the deadline passes without any finding', async () => {
    const find = async ({ deadline }) => {
      jest.setSystemTime(deadline + 1);
      return [];
    };
    await expect(runFinders([{ name: 'late', find }], IMAGE)).rejects.toThrow('deadline');
  });
});
