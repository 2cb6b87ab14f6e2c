import NetInfo from '@react-native-community/netinfo';

import { createNetInfoMonitor } from '../netInfoMonitor';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

function getReportedValues(isInternetReachable) {
  const values = [];
  createNetInfoMonitor('https://api.test').subscribe((isOnline) => values.push(isOnline));
  NetInfo.addEventListener.mock.lastCall[0]({ isConnected: true, isInternetReachable });
  return values;
}

it("probes the API's health route", () => {
  createNetInfoMonitor('https://api.test');

  expect(NetInfo.configure).toHaveBeenCalledWith(
    expect.objectContaining({
      reachabilityUrl: 'https://api.test/health',
      useNativeReachability: false,
    }),
  );
});

it.each([true, false])('reports isInternetReachable=%s', (isInternetReachable) => {
  expect(getReportedValues(isInternetReachable)).toEqual([isInternetReachable]);
});

it('reports nothing while a probe is running', () => {
  expect(getReportedValues(null)).toEqual([]);
});
