const reactNativeConfig = require('@react-native/eslint-config/flat');
const importPlugin = require('eslint-plugin-import');
const { dependencyRules } = require('./scripts/lint/dependencyRules');

module.exports = [
  { ignores: ['android/', 'ios/', 'coverage/', 'vendor/'] },
  ...reactNativeConfig,
  {
    plugins: { import: importPlugin },
    languageOptions: { ecmaVersion: 'latest', sourceType: 'module' },
    settings: { 'import/ignore': ['node_modules', '\\.json$'] },
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-empty': 'error',
      'no-nested-ternary': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'import/named': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-duplicates': 'error',
      // The resolver cannot read package `exports`, so only relative paths are checked.
      'import/no-unresolved': ['error', { ignore: ['^[^.]'] }],
    },
  },
  {
    files: ['*.config.js', '{dev,scripts,test}/**', '**/*.test.js'],
    languageOptions: {
      globals: {
        Buffer: 'readonly',
        crypto: 'readonly',
        performance: 'readonly',
      },
    },
  },
  {
    files: ['test/**'],
    languageOptions: {
      globals: {
        afterEach: 'readonly',
        beforeEach: 'readonly',
        expect: 'readonly',
        jest: 'readonly',
      },
    },
  },
  ...dependencyRules,
];
