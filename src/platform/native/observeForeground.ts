import {AppState} from 'react-native';

import {type Observable, createObservable} from '@/utils/observable';

/** iOS reports "inactive" under a permission prompt or Control Centre, where the app is still visible. */
export function observeForeground(): Observable<boolean> {
  const isForeground = createObservable(AppState.currentState !== 'background');
  AppState.addEventListener('change', state =>
    isForeground.set(state !== 'background'),
  );
  return isForeground;
}
