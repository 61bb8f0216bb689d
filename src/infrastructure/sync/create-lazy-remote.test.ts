import { setImmediate as flushPromises } from 'node:timers/promises';
import { createLazyRemote } from './create-lazy-remote';

function createHarness() {
  const unsubscribe = jest.fn();
  const remote = {
    observeCollection: jest.fn(() => unsubscribe),
    fetchServerTime: jest.fn(async () => 1234),
    setNetworkEnabled: jest.fn(),
  };
  const loadRemote = jest.fn().mockResolvedValue(remote);
  const observer = { onNext: jest.fn(), onError: jest.fn() };
  return { lazyRemote: createLazyRemote(loadRemote), loadRemote, remote, observer, unsubscribe };
}

describe('createLazyRemote', () => {
  it('does not load without a request', () => {
    const { lazyRemote, loadRemote } = createHarness();
    lazyRemote.setNetworkEnabled(false);
    expect(loadRemote).not.toHaveBeenCalled();
  });

  it('loads once for concurrent requests', async () => {
    const { lazyRemote, loadRemote } = createHarness();
    await Promise.all([lazyRemote.fetchServerTime(), lazyRemote.fetchServerTime()]);
    expect(loadRemote).toHaveBeenCalledTimes(1);
  });

  it('loads again after a failed load', async () => {
    const { lazyRemote, loadRemote } = createHarness();
    loadRemote.mockRejectedValueOnce(new Error('load failed'));
    await expect(lazyRemote.fetchServerTime()).rejects.toThrow('load failed');
    await expect(lazyRemote.fetchServerTime()).resolves.toBe(1234);
  });

  it('reports a failed load to a listener', async () => {
    const { lazyRemote, loadRemote, observer } = createHarness();
    loadRemote.mockRejectedValueOnce(new Error('load failed'));
    lazyRemote.observeCollection('inventory', 0, observer);
    await flushPromises();
    expect(observer.onError).toHaveBeenCalledTimes(1);
  });

  it('does not start a listener that was removed during the load', async () => {
    const { lazyRemote, remote, observer } = createHarness();
    const removeListener = lazyRemote.observeCollection('inventory', 0, observer);
    removeListener();
    await flushPromises();
    expect(remote.observeCollection).not.toHaveBeenCalled();
  });

  it('stops a listener that is removed after the load', async () => {
    const { lazyRemote, observer, unsubscribe } = createHarness();
    const removeListener = lazyRemote.observeCollection('inventory', 0, observer);
    await flushPromises();
    removeListener();
    expect(unsubscribe).toHaveBeenCalledTimes(1);
  });

  it('applies a network state that was set during the load', async () => {
    const { lazyRemote, remote } = createHarness();
    const request = lazyRemote.fetchServerTime();
    lazyRemote.setNetworkEnabled(false);
    await request;
    expect(remote.setNetworkEnabled).toHaveBeenLastCalledWith(false);
  });
});
