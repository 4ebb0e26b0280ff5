import {type WritableObservable, createObservable} from '@/utils/observable';

/**
 * One property of the simulated phone, kept in localStorage under `device/<name>`. It outlives a restart of
 * the app, and `storage` events carry its changes between the panel, browser tests and the app's frame.
 */
export function createDeviceState<Value>(
  name: string,
  defaultValue: Value,
): WritableObservable<Value> {
  const key = `device/${name}`;

  function readValue(): Value {
    const text = localStorage.getItem(key);
    return text === null ? defaultValue : (JSON.parse(text) as Value);
  }

  const observable = createObservable(readValue());
  window.addEventListener('storage', event => {
    if (event.key === key) {
      observable.set(readValue());
    }
  });

  return {
    ...observable,
    set(value) {
      localStorage.setItem(key, JSON.stringify(value));
      observable.set(value);
    },
  };
}

export const deviceState = {
  isOnline: createDeviceState('isOnline', true),
  isConnectionMetered: createDeviceState('isConnectionMetered', false),
  isForeground: createDeviceState('isForeground', true),
  isStorageFull: createDeviceState('isStorageFull', false),
  clipboardText: createDeviceState('clipboardText', ''),
  sharedText: createDeviceState('sharedText', ''),
  openedUrl: createDeviceState('openedUrl', ''),
};

window.addEventListener('online', () => deviceState.isOnline.set(true));
window.addEventListener('offline', () => deviceState.isOnline.set(false));
