import {DeviceEventEmitter} from 'react-native';

import {interceptBackButton} from './interceptBackButton';

// Jest resolves the iOS module, which has no back button.
jest.mock('react-native/Libraries/Utilities/BackHandler', () =>
  jest.requireActual('react-native/Libraries/Utilities/BackHandler.android'),
);

it('keeps a press from an earlier handler', () => {
  const receivers = [];
  interceptBackButton(() => receivers.push('screen'));
  interceptBackButton(() => receivers.push('sheet'));

  DeviceEventEmitter.emit('hardwareBackPress');

  expect(receivers).toEqual(['sheet']);
});

it('leaves a press to the earlier handler after unsubscribing', () => {
  const receivers = [];
  interceptBackButton(() => receivers.push('screen'));
  const unsubscribe = interceptBackButton(() => receivers.push('sheet'));
  unsubscribe();

  DeviceEventEmitter.emit('hardwareBackPress');

  expect(receivers).toEqual(['screen']);
});
