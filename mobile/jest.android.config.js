// The default preset is iOS. Only the test of the whole app also runs with Android's modules.
module.exports = {
  ...require('./jest.config'),
  displayName: 'android',
  preset: 'jest-expo/android',
  testMatch: ['<rootDir>/src/app.test.tsx'],
};
