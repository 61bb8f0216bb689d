const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const TEST_FILES = ['**/*.test.ts', '**/*.test.tsx', '**/__fixtures__/**', 'test/**'];

const NON_PHONE_GLOBALS = [
  'alert',
  'Buffer',
  'confirm',
  'crypto',
  'document',
  'DOMParser',
  'history',
  'indexedDB',
  'localStorage',
  'location',
  'matchMedia',
  'navigator',
  'prompt',
  'ResizeObserver',
  'sessionStorage',
  'window',
];

const HERMES_MISSING_STATICS = {
  Array: ['fromAsync'],
  Intl: [
    'DisplayNames',
    'DurationFormat',
    'ListFormat',
    'Locale',
    'PluralRules',
    'RelativeTimeFormat',
    'Segmenter',
    'supportedValuesOf',
  ],
  Map: ['groupBy'],
  Object: ['groupBy'],
  RegExp: ['escape'],
};

const HERMES_MISSING_METHODS = [
  'difference',
  'formatRange',
  'intersection',
  'isDisjointFrom',
  'isSubsetOf',
  'isSupersetOf',
  'isWellFormed',
  'symmetricDifference',
  'toReversed',
  'toSorted',
  'toSpliced',
  'toWellFormed',
];

const message = 'Not available on Hermes. Only a *.web.ts file may use it.';

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', '.cache', 'functions/lib', 'test-results']),
  expoConfig,
  {
    rules: {
      // TypeScript checks these, and the import plugin would parse every dependency again to do so.
      'import/default': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'no-nested-ternary': 'error',
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      // React Navigation's RootParamList is declared by extending an interface.
      '@typescript-eslint/no-empty-object-type': ['error', { allowInterfaces: 'with-single-extends' }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    // Playwright requires a destructuring pattern as a fixture's first parameter, even an empty one.
    files: ['test/**'],
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
  {
    // Code that runs on a phone. The browser tests cannot show that it lacks these features there.
    files: ['index.ts', 'src/**/*.{ts,tsx}', 'dev/*.{ts,tsx}'],
    ignores: [...TEST_FILES, '**/*.web.{ts,tsx}'],
    rules: {
      'no-restricted-globals': ['error', ...NON_PHONE_GLOBALS.map((name) => ({ name, message }))],
      'no-restricted-properties': [
        'error',
        ...HERMES_MISSING_METHODS.map((property) => ({ property, message })),
        ...Object.entries(HERMES_MISSING_STATICS).flatMap(([object, properties]) =>
          properties.map((property) => ({ object, property, message })),
        ),
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[regex.flags=/v/]', message: 'Hermes lacks the regular expression flag "v".' },
        {
          selector:
            'MemberExpression[property.name=/^(every|filter|find|flatMap|forEach|map|reduce|some|take|toArray)$/] > CallExpression[arguments.length=0][callee.property.name=/^(entries|keys|values)$/]',
          message: 'Hermes lacks iterator helpers. Spread the iterator into an array first.',
        },
      ],
    },
  },
]);
