import {DeviceEventEmitter, NativeModules} from 'react-native';

const WIFI = {
  type: 'wifi',
  isConnected: true,
  details: {isConnectionExpensive: false},
};
const CELLULAR = {
  type: 'cellular',
  isConnected: true,
  details: {isConnectionExpensive: true},
};
const DISCONNECTED = {type: 'none', isConnected: false, details: null};

// Only the native module is a stub. NetInfo reads it at import.
NativeModules.RNCNetInfo = {
  configure: () => {},
  getCurrentState: () => new Promise(() => {}),
  addListener: () => {},
  removeListeners: () => {},
};
const {observeNetwork} = require('./observeNetwork');

function emitConnection(state) {
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state);
}

it('assumes a metered connection until the system reports one', () => {
  const {isOnline, isConnectionMetered} = observeNetwork();

  expect([isOnline.get(), isConnectionMetered.get()]).toEqual([true, true]);
});

it.each([
  ['online and unmetered on Wi-Fi', WIFI, [true, false]],
  ['online and metered on a mobile network', CELLULAR, [true, true]],
  ['offline without a connection', DISCONNECTED, [false, true]],
])('is %s', (_title, state, expected) => {
  const {isOnline, isConnectionMetered} = observeNetwork();

  emitConnection(state);

  expect([isOnline.get(), isConnectionMetered.get()]).toEqual(expected);
});

it('sends no request to test the connection', async () => {
  const fetch = jest
    .spyOn(globalThis, 'fetch')
    .mockResolvedValue({status: 204});
  observeNetwork();

  emitConnection(WIFI);
  await jest.advanceTimersByTimeAsync(120_000);

  expect(fetch).not.toHaveBeenCalled();
});
