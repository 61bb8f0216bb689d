import uniqueId from 'lodash/uniqueId';
import { createFailure, createSuccess } from '@core/result';
import { createScanStore } from './scan-store';

const RECOGNITION = { detections: [], unnamedObjects: [] };

function createHarness(scanUsage = null) {
  const adapters = {
    camera: { capturePhoto: jest.fn(async () => 'file:///photo.jpg'), pickPhoto: async () => null },
    photoFiles: { loadPhoto: jest.fn(async () => ({ base64: 'AAAA', width: 4, height: 3 })) },
    photoScanner: { scanPhoto: jest.fn(async () => createSuccess(RECOGNITION)) },
    createId: uniqueId,
    getTimeZone: () => 'Europe/Paris',
  };
  const repository = { getSnapshot: () => ({ scanUsage }), getCurrentTime: () => 1_000 };
  const review = { addScan: jest.fn() };
  return {
    store: createScanStore({ adapters, repository, review }),
    adapters,
    review,
    scanPhoto: adapters.photoScanner.scanPhoto,
  };
}

it('sends no request once the daily limit is reached', async () => {
  const { store, scanPhoto } = createHarness({ count: 10, resetsAt: 2_000 });
  await store.startScan('capturePhoto', 'fridge');
  expect(store.getState().failure).toBe('limit');
  expect(scanPhoto).not.toHaveBeenCalled();
});

it('scans again after the counter has reset', async () => {
  const { store } = createHarness({ count: 10, resetsAt: 1_000 });
  await store.startScan('capturePhoto', 'fridge');
  expect(store.getState().status).toBe('done');
});

it('retries with the same photo and scanId', async () => {
  const { store, scanPhoto } = createHarness();
  scanPhoto.mockResolvedValueOnce(createFailure('timeout'));
  await store.startScan('capturePhoto', 'fridge');
  await store.retryScan('fridge');
  expect(scanPhoto.mock.calls[1]).toEqual(scanPhoto.mock.calls[0]);
});

it('ignores a response that arrives after Cancel', async () => {
  const { store, scanPhoto, review } = createHarness();
  scanPhoto.mockImplementationOnce(async () => {
    store.cancelScan();
    return createSuccess(RECOGNITION);
  });
  await store.startScan('capturePhoto', 'fridge');
  expect(review.addScan).not.toHaveBeenCalled();
});

it('captures once for a double tap', async () => {
  const { store, adapters } = createHarness();
  await Promise.all([store.startScan('capturePhoto', 'fridge'), store.startScan('capturePhoto', 'fridge')]);
  expect(adapters.camera.capturePhoto).toHaveBeenCalledTimes(1);
});

it('returns to idle when the library is dismissed', async () => {
  const { store } = createHarness();
  await store.startScan('pickPhoto', 'fridge');
  expect(store.getState().status).toBe('idle');
});

it('reports a file that cannot be decoded', async () => {
  const { store, adapters } = createHarness();
  adapters.photoFiles.loadPhoto.mockRejectedValueOnce(new Error('not an image'));
  await store.startScan('capturePhoto', 'fridge');
  expect(store.getState().failure).toBe('photo-unusable');
});
