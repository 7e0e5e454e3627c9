const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier');

const SOURCE_FILES = ['App.tsx', 'index.ts', '{models,src,functions/src,scripts}/**/*.{ts,tsx}'];
const UI_LAYERS = ['./src/components', './src/hooks', './src/screens', './src/navigation'];

// Each zone forbids `target` to import `from`.
const IMPORT_ZONES = [
  {
    target: ['./App.tsx', './index.ts', './models', './src', './functions', './scripts'],
    from: ['./dev', './test'],
  },
  { target: './models', from: ['./src', './functions', './scripts'] },
  { target: ['./functions', './scripts'], from: './src' },
  { target: './src', from: ['./functions', './scripts'] },
  { target: './src/services', from: ['./src/store', ...UI_LAYERS] },
  { target: ['./src/store', './src/theme', './src/i18n'], from: UI_LAYERS },
  { target: './src/hooks', from: ['./src/components', './src/screens', './src/navigation'] },
  { target: './src/components', from: ['./src/screens', './src/navigation'] },
];

function forbidPackages(regex, message) {
  return { 'no-restricted-imports': ['error', { patterns: [{ regex, message }] }] };
}

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/lib/', '**/.expo/', 'test-results/'] },
  expoConfig,
  prettierConfig,
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    rules: {
      'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'parent', 'sibling'],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
          named: true,
        },
      ],
      // big.js and minisearch export their class both by name and as the default.
      'import/no-named-as-default': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: SOURCE_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['models/**'],
    rules: forbidPackages(
      '^(react|expo|firebase|@react-)',
      'models/ holds pure rules, shared with the server.',
    ),
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: ['src/services/**'],
    rules: forbidPackages(
      '^(firebase/|@react-native-async-storage/|@react-native-community/netinfo)',
      'Only src/services/ talks to Firebase, AsyncStorage and NetInfo.',
    ),
  },
  {
    files: ['{models,src}/**/*.{ts,tsx}'],
    ignores: ['**/*.web.{ts,tsx}'],
    rules: {
      'no-restricted-globals': ['error', 'window', 'document', 'navigator', 'localStorage', 'location'],
    },
  },
  {
    files: ['src/{components,screens,navigation}/**'],
    rules: {
      'react/jsx-no-literals': 'error',
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
          message: 'Take colours from the theme.',
        },
      ],
    },
  },
]);
