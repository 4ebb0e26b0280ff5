import NetInfo from '@react-native-community/netinfo';

import {createObservable} from '@/utils/observable';

import type {Platform} from '../Platform';

export function observeNetwork(): Pick<
  Platform,
  'isOnline' | 'isConnectionMetered'
> {
  // Until the system reports the connection, show no offline banner and start no large download.
  const isOnline = createObservable(true);
  const isConnectionMetered = createObservable(true);

  // By default NetInfo polls a Google host. Without that, only `isConnected` is meaningful on iOS.
  NetInfo.configure({reachabilityShouldRun: () => false});
  NetInfo.addEventListener(({isConnected, details}) => {
    // Set first, because listeners of `isOnline` read it.
    isConnectionMetered.set(details?.isConnectionExpensive ?? true);
    isOnline.set(isConnected ?? true);
  });

  return {isOnline, isConnectionMetered};
}
