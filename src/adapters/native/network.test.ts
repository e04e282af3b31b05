import NetInfo from '@react-native-community/netinfo';
import { createNetwork } from './network';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

function emitState(isConnected: boolean | null) {
  const [listener] = jest.mocked(NetInfo.addEventListener).mock.lastCall;
  listener({ isConnected, isInternetReachable: false });
}

it('turns off the reachability request', () => {
  createNetwork();

  const [configuration] = jest.mocked(NetInfo.configure).mock.lastCall;
  expect(configuration.reachabilityShouldRun()).toBe(false);
});

it.each([
  [true, true],
  [false, false],
  [null, true],
])('maps isConnected=%s to %s', (isConnected, expected) => {
  const network = createNetwork();

  emitState(isConnected);

  expect(network.isConnected()).toBe(expected);
});

it('notifies a listener only of changes', () => {
  const listener = jest.fn();
  createNetwork().subscribe(listener);

  [true, false, false, true].forEach(emitState);

  expect(listener.mock.calls).toEqual([[false], [true]]);
});
