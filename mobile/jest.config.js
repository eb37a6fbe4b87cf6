module.exports = {
  displayName: 'mobile',
  preset: 'jest-expo',
  testMatch: ['<rootDir>/{src,scripts}/**/*.test.{ts,tsx}'],
  // SWC compiles our source and Reanimated, which are the slowest part for the preset's Babel.
  transform: {
    '(^(?!.*/node_modules/)|/react-native-reanimated/).*\\.[jt]sx?$': [
      '@swc/jest',
      { jsc: { target: 'es2022', transform: { react: { runtime: 'automatic' } } } },
    ],
  },
  // uuid's default export condition is an ES module, which Jest does not transform.
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1', '^uuid$': require.resolve('uuid') },
  resolver: 'react-native-worklets/jest/resolver',
  setupFilesAfterEnv: ['<rootDir>/../test/setupMobile.js'],
};
