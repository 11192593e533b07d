import js from '@eslint/js';
import { defineConfig } from 'eslint/config';
import typescript from 'typescript-eslint';

/** The directories of src/. Each imports only those before it, so the first two use no database or HTTP. */
const LAYERS = [
  'model',
  'analysis',
  'database',
  'http',
  'images',
  'accounts',
  'credits',
  'investigations',
  'geology',
  'challenges',
  'runs',
  'jobs',
  'evaluation',
  'commands',
];
const SUBJECT_FREE_LAYERS = ['database', 'http'];

const DEV_IMPORTS = { group: ['**/dev/**'], message: 'src/ must not import from dev/.' };

function restrictLayerImports(layer, index) {
  const subjectLayers = SUBJECT_FREE_LAYERS.includes(layer) ? ['model', 'analysis'] : [];
  const patterns = [...subjectLayers, ...LAYERS.slice(index + 1)].map((forbiddenLayer) => ({
    regex: `^(\\.\\./)+${forbiddenLayer}/`,
    message: `${layer}/ must not import from ${forbiddenLayer}/.`,
  }));
  return {
    files: [`src/${layer}/**/*.ts`],
    rules: { 'no-restricted-imports': ['error', { patterns: [DEV_IMPORTS, ...patterns] }] },
  };
}

export default defineConfig(
  { ignores: ['dist', '.data'] },
  js.configs.recommended,
  typescript.configs.recommended,
  {
    files: ['src/**/*.ts', 'dev/**/*.ts', 'bench/**/*.ts'],
    extends: [typescript.configs.recommendedTypeChecked],
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['src/*.ts'],
    rules: { 'no-restricted-imports': ['error', { patterns: [DEV_IMPORTS] }] },
  },
  LAYERS.map(restrictLayerImports),
);
