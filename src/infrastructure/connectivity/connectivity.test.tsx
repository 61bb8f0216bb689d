import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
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

  it('refreshes the state when the app returns to the foreground', () => {
    createConnectivity();
    const [, handleAppState] = AppState.addEventListener.mock.lastCall;
    handleAppState('active');
    expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
  });

  it('disables the reachability polling', () => {
    createConnectivity();
    const [configuration] = NetInfo.configure.mock.lastCall;
    expect(configuration.reachabilityShouldRun()).toBe(false);
  });
});
