import { builtinModules } from 'node:module';
import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const TESTS = ['**/*.test.*', '**/*.spec.*', '**/test/**'];

const NODE_ONLY = {
  regex: `^(node:|(${builtinModules.join('|')})$)`,
  message: 'This code also runs on phones, so it may not import a Node-only module.',
};
const INTERFACE = {
  regex: '^(react|expo|@expo|@react-)',
  message: 'Packages import no React or Expo.',
};
const workspaceExcept = (...allowed) => ({
  regex: `^@companion/(?!(${allowed.join('|')})/)`,
  message: 'Imports run one way: apps to packages, packages to shared.',
});
const forbidImports = (...patterns) => ({ 'no-restricted-imports': ['error', { patterns }] });

export default tseslint.config(
  {
    ignores: [
      '**/{dist,generated,release,test-results,.expo,.cache}/',
      'apps/mobile/{android,ios}/',
    ],
  },
  js.configs.recommended,
  tseslint.configs.strict,
  {
    languageOptions: { globals: { ...globals.node, ...globals.browser } },
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      // Hot loops index typed arrays within known bounds, where a check would only cost time.
      '@typescript-eslint/no-non-null-assertion': 'off',
    },
  },
  {
    files: ['packages/{shared,rules,market,link,ocr}/src/**'],
    ignores: TESTS,
    rules: {
      ...forbidImports(NODE_ONLY, INTERFACE, workspaceExcept('shared')),
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'Take the clock as an argument.' },
        { object: 'Math', property: 'random', message: 'Take randomness as an argument.' },
      ],
    },
  },
  {
    files: ['apps/mobile/{app,components,lib}/**'],
    ignores: TESTS,
    plugins: { 'react-hooks': reactHooks },
    rules: {
      ...forbidImports(NODE_ONLY, workspaceExcept('shared', 'rules', 'market', 'link', 'ocr')),
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    files: ['apps/mobile/{app,components}/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]',
          message: 'Colours come from the theme.',
        },
      ],
    },
  },
  {
    files: ['apps/mobile/*.js', 'apps/mobile/plugins/**', ...TESTS],
    languageOptions: { globals: globals.jest },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
);
