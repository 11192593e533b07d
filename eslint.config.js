const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

const SOURCE_FILES = ['index.tsx', '{app,src,dev,config}/**/*.{ts,tsx}'];
const SERVER_IMPORTS = { group: ['**/server/**'], message: 'The app must not import server/.' };
const DEV_IMPORTS = { group: ['**/dev/**'], message: 'Product code must not import dev/.' };

module.exports = defineConfig(
  { ignores: ['server', '**/dist', '**/.expo', 'src/lib/api/generated', 'test-results'] },
  expo,
  {
    files: SOURCE_FILES,
    languageOptions: { parserOptions: { project: './tsconfig.json' } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'no-empty': 'error',
      'no-restricted-imports': ['error', { patterns: [SERVER_IMPORTS] }],
    },
  },
  {
    files: SOURCE_FILES,
    ignores: ['dev/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: [SERVER_IMPORTS, DEV_IMPORTS] }] },
  },
);
