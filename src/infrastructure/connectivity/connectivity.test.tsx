import NetInfo from '@react-native-community/netinfo';
import { createConnectivity } from './connectivity';

describe('createConnectivity', () => {
  it.each([
    [true, true],
    [false, false],
    [null, true],
  ])('reports isConnected %s as online %s', (isConnected, expected) => {
    NetInfo.addEventListener.mockImplementationOnce((handleState) => handleState({ isConnected }));
    const listener = jest.fn();
    createConnectivity().observeOnline(listener);
    expect(listener.mock.calls).toEqual([[expected]]);
  });

  it('disables the reachability polling', () => {
    createConnectivity();
    const [configuration] = NetInfo.configure.mock.lastCall;
    expect(configuration.reachabilityShouldRun()).toBe(false);
  });
});
