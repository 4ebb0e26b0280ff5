/* global jest, beforeEach */
require('@shopify/flash-list/jestSetup');
require('react-native-gesture-handler/jestSetup');

// Gesture Handler calls getUIRuntimeHolder at import, and Jest has no UI runtime.
jest.mock('react-native-worklets', () => ({
  ...jest.requireActual('react-native-worklets'),
  getUIRuntimeHolder: () => ({}),
}));

require('react-native-reanimated').setUpTests();

beforeEach(() => {
  jest.useFakeTimers();
});
