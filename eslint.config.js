const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier');

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/*.spec.ts', 'test/**'];

const TOOLING = {
  regex: '^(@loafbook/|(\\.\\./)+)(dev|test|bench)(/|$)',
  message: 'Shipped source must not import from dev/, test/ or bench/.',
};

/** Restricts the imports of non-test `files`, so that dependencies between layers run one way. */
function restrictImports(files, forbiddenModules) {
  const layerPattern = {
    regex: `^(${forbiddenModules.join('|')})(/|$)`,
    message: 'This import reverses the layer order in docs/architecture.md.',
  };
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [TOOLING, layerPattern] }] },
  };
}

const matchAppLayers = (...layers) => `(@/|(\\.\\./)+)(${layers.join('|')})`;

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', '**/coverage/', '**/test-results/', '**/expo-env.d.ts']),
  expoConfig,
  prettierConfig,
  {
    rules: {
      // The type checker covers module resolution and exports.
      'import/no-unresolved': 'off',
      'import/namespace': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  restrictImports(['core/**'], ['node:.*', 'react.*', '@loafbook/(mobile|server)']),
  restrictImports(['server/**'], ['@loafbook/mobile']),
  restrictImports(['mobile/**'], ['@loafbook/server']),
  restrictImports(['mobile/src/state/**'], [matchAppLayers('features', 'ui')]),
  restrictImports(['mobile/src/sync/**'], [matchAppLayers('features', 'ui', 'state')]),
  restrictImports(['mobile/src/ui/**'], [matchAppLayers('features', 'sync', 'state')]),
  restrictImports(['mobile/src/device/**'], [matchAppLayers('features', 'ui', 'state', 'sync')]),
  {
    files: ['core/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'Pass the time in as a parameter.' },
        { object: 'Math', property: 'random', message: 'core must be deterministic.' },
      ],
    },
  },
]);
