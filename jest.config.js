const nodeProject = {
  testEnvironment: 'node',
  transform: { '\\.ts$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/mobile/src/$1' },
};

module.exports = {
  projects: [
    { ...nodeProject, displayName: 'core', testMatch: ['<rootDir>/core/**/*.test.ts'] },
    {
      ...nodeProject,
      displayName: 'server',
      testMatch: ['<rootDir>/{server,dev,test}/**/*.test.ts'],
    },
    '<rootDir>/mobile',
  ],
  testTimeout: 60_000,
  collectCoverageFrom: ['core/src/**/*.ts'],
};
