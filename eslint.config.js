const expoConfig = require('eslint-config-expo/flat');
const i18next = require('eslint-plugin-i18next');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/testing/**', 'tests/**'];

/** A directory of src/ may import only from its own layer and the later ones. */
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['hooks', 'components'],
  ['state'],
  ['database'],
  ['services'],
  ['domain'],
];

const IMPORT_ZONES = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: layer.map((directory) => `./src/${directory}`),
    from: LAYERS.slice(0, index + 1)
      .flat()
      .map((directory) => `./src/${directory}`),
    message: `Imports go down only: ${LAYERS.map((names) => names.join(' and ')).join(' > ')}.`,
  })),
  { target: './src/domain', from: './src', except: ['./domain'] },
  { target: './functions/src', from: './src', except: ['./domain'] },
  { target: ['./src', './index.ts'], from: './functions' },
  {
    target: ['./src', './functions/src', './index.ts'],
    from: ['./dev', './tests', './benchmarks'],
    message: 'Production code receives stand-ins from the dev entry point; it never imports them.',
  },
];

const MISSING_IN_HERMES = 'Hermes does not implement this on both iOS and Android.';
const MISSING_INTL_MEMBERS = [
  'DisplayNames',
  'DurationFormat',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
  'supportedValuesOf',
];
const HERMES_PROPERTY_RESTRICTIONS = [
  ...MISSING_INTL_MEMBERS.map((property) => ({ object: 'Intl', property })),
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  { property: 'toSorted' },
  { property: 'formatRange' },
].map((restriction) => ({ ...restriction, message: MISSING_IN_HERMES }));

const HERMES_SYNTAX_RESTRICTIONS = [
  'Property[key.name="notation"][value.value="compact"]',
  'NewExpression[callee.property.name="NumberFormat"] Property[key.name="signDisplay"]',
  'MemberExpression[object.callee.property.name="NumberFormat"][property.name="formatToParts"]',
  // Iterator helpers, such as `map.values().filter(...)`.
  'MemberExpression[object.arguments.length=0][object.callee.property.name=/^(keys|values|entries)$/][property.name=/^(map|filter|reduce|find|some|every|flatMap|forEach|take|drop|toArray)$/]',
].map((selector) => ({ selector, message: MISSING_IN_HERMES }));

const COLOR_RESTRICTION = {
  selector: 'Literal[value=/^(#([0-9a-f]{3,4}|[0-9a-f]{6}|[0-9a-f]{8})$|(rgb|hsl)a?\\()/i]',
  message: 'Use a color token from src/theme.',
};

module.exports = defineConfig([
  { ignores: ['**/lib/', '**/dist/', '**/.expo/', 'ios/', 'android/', 'test-results/'] },
  expoConfig,
  {
    rules: {
      // These parse every imported package, and tsc already checks the same.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-unresolved': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  { files: TEST_FILES, languageOptions: { globals: globals.jest } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/array-type': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: IMPORT_ZONES }],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}', 'index.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': ['error', '__DEV__', 'window', 'document', 'Buffer', 'Iterator'],
      'no-restricted-properties': ['error', ...HERMES_PROPERTY_RESTRICTIONS],
      'no-restricted-syntax': ['error', ...HERMES_SYNTAX_RESTRICTIONS],
    },
  },
  {
    files: ['src/{navigation,screens,components,hooks}/**/*.{ts,tsx}', 'src/App.tsx'],
    ignores: TEST_FILES,
    plugins: { i18next },
    rules: {
      'no-restricted-syntax': ['error', ...HERMES_SYNTAX_RESTRICTIONS, COLOR_RESTRICTION],
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: 'domain/money/formatMoney$',
              importNames: ['formatMoney', 'formatMoneySegments'],
              message: 'Use useFormat(), which applies the hide-amounts setting.',
            },
          ],
        },
      ],
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'jsx-attributes': {
            include: ['accessibility(Label|Hint)', 'label', 'title', 'subtitle', 'placeholder'],
          },
          words: { exclude: [/^\P{L}*$/u, /^[A-Z_-]+$/, 'Kalends'] },
          callees: { exclude: ['.*'] },
          'object-properties': { include: ['label', 'title', 'subtitle'] },
        },
      ],
    },
  },
  {
    files: ['src/domain/**/*.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^@?(react|expo|firebase|zustand|node:)',
              message: 'src/domain is pure logic that the app and the functions share.',
            },
          ],
        },
      ],
    },
  },
  // Playwright names the callback of a fixture `use`, which is not React's hook.
  { files: ['tests/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
]);
