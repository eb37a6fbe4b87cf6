/* global jest */
// Jest setup for component tests: the mocks that the native libraries publish, and the catalogue.
require('react-native-gesture-handler/jestSetup');
require('../mobile/src/i18n');

jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));
jest.mock('react-native-reanimated', () => require('react-native-reanimated/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default
);
// The root layout loads the icon font before anything renders.
jest.mock('expo-font', () => ({ ...jest.requireActual('expo-font'), isLoaded: () => true }));
// React Native's mock of View lacks the DOM methods that real host components have.
require('react-native').View.prototype.getBoundingClientRect = () => ({
  x: 0,
  y: 0,
  width: 0,
  height: 0,
});
