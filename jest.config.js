const { availableParallelism } = require('node:os');

const nodeProject = {
  testEnvironment: 'node',
  transform: { '\\.ts$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
  setupFiles: ['<rootDir>/test/setupFastCheck.js'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/mobile/src/$1' },
};

// SWC compiles each export to a getter, which coverage would count as a statement of the source.
const coreTransform = {
  '\\.ts$': [
    'babel-jest',
    {
      presets: ['@babel/preset-typescript'],
      plugins: ['@babel/plugin-transform-modules-commonjs'],
    },
  ],
};

module.exports = {
  projects: [
    {
      ...nodeProject,
      displayName: 'core',
      transform: coreTransform,
      testMatch: ['<rootDir>/core/**/*.test.ts'],
    },
    {
      ...nodeProject,
      displayName: 'server',
      testMatch: ['<rootDir>/{server,dev,test}/**/*.test.ts'],
    },
    '<rootDir>/mobile',
    '<rootDir>/mobile/jest.android.config.js',
  ],
  // The default leaves one core idle. The limit keeps within PostgreSQL's default max_connections.
  maxWorkers: Math.min(availableParallelism(), 4),
  testTimeout: 180_000,
  // These apply only with --coverage, which `npm run test:core` passes.
  collectCoverageFrom: ['core/src/**/*.ts'],
  coverageReporters: [['text', { skipFull: true, skipEmpty: true }]],
  coverageThreshold: { global: { statements: 100, branches: 100, functions: 100, lines: 100 } },
};
