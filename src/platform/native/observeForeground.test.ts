import {AppState} from 'react-native';

import {observeForeground} from './observeForeground';

it.each([
  ['active', true],
  ['inactive', true],
  ['background', false],
])('maps the app state "%s" to isForeground %s', (state, expected) => {
  const isForeground = observeForeground();
  const [, emitChange] = AppState.addEventListener.mock.lastCall;

  emitChange(state);

  expect(isForeground.get()).toBe(expected);
});
