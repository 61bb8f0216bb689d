import { recognizeWithValidation } from './validate-recognition';

jest.mock('firebase-functions/logger');

const VALID_OUTPUT = { detections: [], unnamedObjects: [] };
const MALFORMED_OUTPUT = { detections: [{ name: '' }] };

describe('recognizeWithValidation', () => {
  it('runs once when the output is valid', async () => {
    const recognize = jest.fn().mockResolvedValue(VALID_OUTPUT);
    await recognizeWithValidation(recognize);
    expect(recognize).toHaveBeenCalledTimes(1);
  });

  it('returns the second output when the first is malformed', async () => {
    const recognize = jest.fn().mockResolvedValueOnce(MALFORMED_OUTPUT).mockResolvedValue(VALID_OUTPUT);
    expect(await recognizeWithValidation(recognize)).toEqual(VALID_OUTPUT);
  });

  it('returns null after two malformed outputs', async () => {
    const recognize = jest
      .fn()
      .mockResolvedValueOnce(MALFORMED_OUTPUT)
      .mockResolvedValueOnce(MALFORMED_OUTPUT)
      .mockResolvedValue(VALID_OUTPUT);
    expect(await recognizeWithValidation(recognize)).toBeNull();
  });
});
