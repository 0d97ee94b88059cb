const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const reactNative = require('eslint-plugin-react-native');
const globals = require('globals');

const forbid = (group, message) => ({ 'no-restricted-imports': ['error', { patterns: [{ group, message }] }] });
const TESTS = ['**/tests/**', '**/__tests__/**', 'e2e/**'];

module.exports = defineConfig([
  { ignores: ['dist', '**/.expo', '**/test-results'] },
  expo,
  // The compiler checks these, and knows each workspace's own alias.
  {
    rules: {
      'import/no-unresolved': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: [...TESTS, 'scripts/**', '**/*.config.*'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['plan/src/**'],
    rules: forbid(
      ['react*', 'expo', 'expo-*', '@expo*', 'three*', 'node:*', '@planner/*', '**/frontend/**', '**/backend/**'],
      'plan/ is pure TypeScript, shared by the app and the server.',
    ),
  },
  { files: ['frontend/**'], rules: forbid(['@planner/backend*', '**/backend/**'], 'Share code through plan/.') },
  {
    files: ['frontend/**/*.tsx'],
    ignores: TESTS,
    plugins: { 'react-native': reactNative },
    rules: {
      // Text outside a Text is an error on a phone, and passes unseen in a browser.
      'react-native/no-raw-text': ['error', { skip: ['Txt', 'Pill', 'Invitation'] }],
    },
  },
  { files: ['backend/**'], rules: forbid(['@planner/frontend*', '**/frontend/**'], 'Share code through plan/.') },
]);
