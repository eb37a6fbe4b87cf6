const { availableParallelism } = require('node:os');

const nodeProject = {
  testEnvironment: 'node',
  transform: { '\\.ts$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
  setupFiles: ['<rootDir>/test/setupFastCheck.js'],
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
  // The default leaves one core idle. The limit keeps within PostgreSQL's default max_connections.
  maxWorkers: Math.min(availableParallelism(), 4),
  testTimeout: 180_000,
  collectCoverageFrom: ['core/src/**/*.ts'],
};
