import { httpsCallable } from 'firebase/functions';
import { createPhotoScanner } from './photo-scanner';

jest.mock('firebase/functions', () => ({ httpsCallable: jest.fn() }));

function scanWithResponse(data) {
  httpsCallable.mockReturnValue(async () => ({ data }));
  return createPhotoScanner({}).scanPhoto({ image: 'base64', location: 'fridge' });
}

describe('createPhotoScanner', () => {
  it('returns the recognition of an "ok" response', async () => {
    expect(await scanWithResponse({ status: 'ok', detections: [] })).toEqual({
      ok: true,
      value: { detections: [], unnamedObjects: [] },
    });
  });

  it.each(['limit', 'unreadable'])('returns the status "%s" as a failure', async (status) => {
    expect(await scanWithResponse({ status })).toEqual({ ok: false, failure: status });
  });

  it('reports an invalid detection as unreadable', async () => {
    expect(await scanWithResponse({ status: 'ok', detections: [{ name: '' }] })).toEqual({
      ok: false,
      failure: 'unreadable',
    });
  });
});
