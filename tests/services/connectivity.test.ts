import { addEventListener, configure } from '@react-native-community/netinfo';
import { createPhoneConnectivity } from '@/src/services/connectivity';

jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
}));

test.each([
  [true, true],
  [false, false],
  [null, true],
])('isConnected %s is reported as isOnline %s', (isConnected, expectedIsOnline) => {
  const listener = jest.fn();
  createPhoneConnectivity().watchConnection(listener);
  const [[reportState]] = jest.mocked(addEventListener).mock.calls;

  reportState({ isConnected, isInternetReachable: false });

  expect(listener.mock.calls).toEqual([[expectedIsOnline]]);
});

test('the returned function unsubscribes', () => {
  const unsubscribe = jest.fn();
  jest.mocked(addEventListener).mockReturnValueOnce(unsubscribe);
  const stopWatching = createPhoneConnectivity().watchConnection(jest.fn());

  stopWatching();

  expect(unsubscribe).toHaveBeenCalledTimes(1);
});

test('no third-party server is polled', () => {
  createPhoneConnectivity();

  const [[{ reachabilityShouldRun }]] = jest.mocked(configure).mock.calls;
  expect(reachabilityShouldRun?.()).toBe(false);
});
