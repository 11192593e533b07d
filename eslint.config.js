const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

const SOURCE_FILES = ['index.tsx', '{app,src,dev,config}/**/*.{ts,tsx}'];
const SERVER_IMPORTS = { group: ['**/server/**'], message: 'The app must not import server/.' };
const DEV_IMPORTS = { group: ['**/dev/**'], message: 'Product code must not import dev/.' };

/** A directory imports only those listed before it. "*" is a directory without its subdirectories. */
const IMPORT_ORDER = [
  'src/theme/*',
  'src/lib/api/generated/*',
  'src/lib/*',
  'src/lib/api/*',
  'src/lib/investigations/**',
  'src/lib/challenges/**',
  'src/lib/geology/**',
  'src/services/*',
  'src/services/mapbox/**',
  'src/lib/location/**',
  'src/lib/photos/**',
  'src/lib/drafts/**',
  'src/lib/fieldbook/*',
  'src/lib/fieldbook/export/**',
  'src/lib/purchases/**',
  'src/context/**',
  'src/lib/queries/**',
  'src/lib/session/**',
  'src/hooks/**',
  'src/components/ui/**',
  'src/components/profile/**',
  'src/components/store/**',
  'src/components/learn/**',
  'src/components/export/**',
  'src/components/fieldbook/**',
  'src/components/explore/**',
  'src/components/capture/**',
  'src/components/result/**',
  'src/components/home/**',
  'src/*',
  'app/**',
];
const IMPORT_ZONES = IMPORT_ORDER.slice(0, -1).map((target, index) => ({
  target,
  from: IMPORT_ORDER.slice(index + 1),
  message: 'Directories import one way: see IMPORT_ORDER in eslint.config.js.',
}));

module.exports = defineConfig(
  { ignores: ['server', '**/dist', '**/.expo', 'src/lib/api/generated', 'test-results'] },
  expo,
  {
    files: SOURCE_FILES,
    settings: { 'import/resolver': { typescript: true } },
    languageOptions: { parserOptions: { project: './tsconfig.json' } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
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
