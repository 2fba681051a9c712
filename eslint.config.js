const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');
const i18next = require('eslint-plugin-i18next');

// From highest to lowest. A layer imports values only from itself and the layers after it.
const layers = [
  ['navigation'],
  ['screens'],
  ['components', 'hooks'],
  ['store'],
  ['outbox'],
  ['services'],
  ['utils', 'theme', 'i18n'],
];

const sourceImportRestrictions = [
  { regex: '(^|/)(dev|tests|e2e)/', message: 'Release code imports no dev or test code.' },
  { regex: '^\\.\\./(?!.*assets/)', message: 'Use the ~/ alias outside the current directory.' },
];

function restrictImports(files, restrictions = []) {
  const patterns = [...sourceImportRestrictions, ...restrictions];
  return { files, rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] } };
}

const layerRules = layers.slice(1).map((directories, index) => {
  const higherDirectories = layers.slice(0, index + 1).flat();
  return restrictImports(
    directories.map((directory) => `src/${directory}/**/*.{ts,tsx}`),
    [
      {
        regex: `^~/(${higherDirectories.join('|')})(/|$)`,
        allowTypeImports: true,
        message: 'A layer imports only types from the layers above it.',
      },
    ],
  );
});

module.exports = defineConfig([
  globalIgnores(['server/', '**/dist/', '**/.expo/', 'android/', 'ios/', 'test-results/']),
  expoConfig,
  prettierConfig,
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      // The compiler performs these checks, and the plugin parses every dependency to repeat them.
      'import/default': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '~/**', group: 'internal' }],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
    },
  },
  {
    files: ['{src,dev}/**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  { files: ['src/**/*.tsx'], ...i18next.configs['flat/recommended'] },
  restrictImports(['index.ts', 'src/**/*.{ts,tsx}']),
  layerRules,
]);
