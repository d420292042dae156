import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import tseslint from 'typescript-eslint';
import { hermes } from './eslint.hermes.mjs';

export default tseslint.config(
  {
    ignores: [
      '**/dist',
      '**/.expo',
      '.cache',
      'data',
      'frontend/android',
      'frontend/ios',
      'test-results',
    ],
  },
  js.configs.recommended,
  tseslint.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: ['error', 'smart'],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    // Tests have no annotations, and so no types to check.
    files: ['*/src/**/*.{ts,tsx}', 'frontend/index.ts'],
    ignores: ['**/*.spec.ts'],
    extends: [tseslint.configs.recommendedTypeCheckedOnly],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      // A twin for the browser keeps the phone's asynchronous interface.
      '@typescript-eslint/require-await': 'off',
      // React ignores what a handler returns, and the app reports a rejection.
      '@typescript-eslint/no-misused-promises': [
        'error',
        { checksVoidReturn: { attributes: false } },
      ],
    },
  },
  {
    files: ['frontend/src/**'],
    plugins: { 'react-hooks': reactHooks },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    files: ['frontend/index.ts', 'frontend/src/**', 'contract/src/**'],
    ignores: ['**/*.web.*', '**/*.spec.*'],
    ...hermes,
  },
  {
    // Metro's assets, Jest's mock factories and tool configs need require().
    files: ['frontend/**', '**/*.js'],
    languageOptions: { globals: globals.jest },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
);
