import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

const testFiles = ['**/*.test.{ts,tsx}', 'app/test/**', 'server/test/**'];

const fakeImports = {
  regex: '^@pilas/dev|(^|/)(dev|test|bench)/',
  message: 'Production code must not import from dev/, test/ or bench/.',
};
const serverImports = {
  regex: '^@pilas/server|(^|/)server/',
  message: 'Only dev/, test/ and bench/ may import the server.',
};
const appImports = {
  regex: '^@pilas/app|(^|/)app/',
  message: 'Only dev/, test/ and bench/ may import the app.',
};
const nodeImports = { regex: '^node:', message: 'This code runs on Hermes, which has no Node.js modules.' };

function restrictImports(files, patterns) {
  return { files, ignores: testFiles, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

export default defineConfig(
  { ignores: ['**/dist/', '**/.expo/', 'screenshots/'] },
  { files: ['app/**', 'dev/**/*.tsx'], extends: [expoConfig], rules: { 'import/no-unresolved': 'off' } },
  { files: ['**/*.{ts,tsx}'], extends: [typescriptEslint.configs.strict] },
  {
    files: ['{app,core,server,dev,bench}/**/*.{ts,tsx}'],
    ignores: [...testFiles, '**/*.config.ts'],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }], eqeqeq: 'error' },
  },
  {
    files: ['app/**/*.test.{ts,tsx}', 'app/test/**'],
    languageOptions: { globals: { jest: 'readonly' } },
    // jest.mock factories are hoisted above the imports, so they load modules with require.
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  restrictImports(['app/**/*.{ts,tsx}'], [fakeImports, serverImports, nodeImports]),
  restrictImports(['server/**/*.ts'], [fakeImports, appImports]),
  restrictImports(['core/**/*.ts'], [fakeImports, serverImports, appImports, nodeImports]),
  {
    files: ['app/**/*.{ts,tsx}', 'core/**/*.ts'],
    ignores: testFiles,
    rules: {
      'no-restricted-globals': [
        'error',
        { name: 'crypto', message: 'Hermes has no global crypto; use services.createId.' },
        { name: '__DEV__', message: 'Pass development behavior in from dev/.' },
      ],
      'no-restricted-properties': [
        'error',
        ...[
          'toSorted',
          'toReversed',
          'toSpliced',
          'groupBy',
          'fromAsync',
          'RelativeTimeFormat',
          'ListFormat',
        ].map((property) => ({ property, message: 'Hermes does not implement it.' })),
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[regex.flags=/v/]',
          message: 'Hermes does not implement the regular expression flag v.',
        },
      ],
    },
  },
);
