module.exports = {
  displayName: 'mobile',
  preset: 'jest-expo',
  testMatch: ['<rootDir>/{src,scripts}/**/*.test.{ts,tsx}'],
  // uuid's default export condition is an ES module, which Jest does not transform.
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1', '^uuid$': require.resolve('uuid') },
  resolver: 'react-native-worklets/jest/resolver',
  setupFilesAfterEnv: ['<rootDir>/../test/setupMobile.js'],
};
