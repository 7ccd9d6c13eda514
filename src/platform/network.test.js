import NetInfo from '@react-native-community/netinfo';

import {createNetwork} from './network';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

const network = createNetwork();

it('turns off the reachability requests to a third party', () => {
  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

it.each([
  [true, true],
  [false, false],
  [null, true],
])('reports isConnected %s as %s', async (isConnected, expectedIsConnected) => {
  NetInfo.fetch.mockResolvedValueOnce({isConnected, isInternetReachable: false});

  expect(await network.checkIsConnected()).toBe(expectedIsConnected);
});

it('reports a lost connection to a subscriber', () => {
  const listener = jest.fn();
  network.subscribe(listener);
  NetInfo.addEventListener.mock.lastCall[0]({type: 'none', isConnected: false});

  expect(listener).toHaveBeenCalledWith(false);
});
