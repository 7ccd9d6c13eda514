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

/** Subscribes, emits `states` as the library would, and returns what the subscriber received. */
function collectReports(states) {
  const reports = [];
  network.subscribe(isConnected => reports.push(isConnected));
  states.forEach(NetInfo.addEventListener.mock.lastCall[0]);
  return reports;
}

it('reports a lost and a restored connection to a subscriber', () => {
  const states = [{isConnected: true}, {isConnected: false}, {isConnected: true}];

  expect(collectReports(states)).toEqual([false, true]);
});

it('does not report the state at the time of subscription, or a repetition of it', () => {
  const states = [
    {type: 'wifi', isConnected: true},
    {type: 'cellular', isConnected: true},
  ];

  expect(collectReports(states)).toEqual([]);
});
