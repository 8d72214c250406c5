const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');

/** Each folder of `src/` may import only those after it. */
const LAYERS = ['app', 'screens', 'pieces', 'ui', 'state', 'services', 'progress', 'catalogue', 'jigsaw'];
const SCREENS = ['today', 'board', 'reader', 'archive', 'story', 'store', 'settings', 'crash'];
const TESTS = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];

const zones = [
  ...LAYERS.map((layer, depth) => ({
    target: `src/${layer}`,
    from: ['src/root.tsx', ...LAYERS.slice(0, depth).map((above) => `src/${above}`)],
    message: `Imports run down: ${LAYERS.join(' > ')}.`,
  })),
  ...SCREENS.map((screen) => ({
    target: `src/screens/${screen}`,
    from: 'src/screens',
    except: [screen],
    message: 'No screen imports another.',
  })),
  { target: 'src', from: ['phone', 'dev', 'art', 'content', 'test'], message: 'An entry hands these in.' },
  { target: 'phone', from: ['dev', 'art', 'test'], message: 'The shipped app holds no dev tooling.' },
];

const NOT_IN_HERMES = 'Hermes lacks this, and tests in Node would not notice.';
const STALE_ZONE = 'Hermes keeps the old time zone after a change. Ask the Clock service.';
const hermesProperties = [
  { property: 'toSorted', message: NOT_IN_HERMES },
  { property: 'getRandomValues', message: NOT_IN_HERMES },
  { object: 'Array', property: 'fromAsync', message: NOT_IN_HERMES },
  ...['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Segmenter', 'DisplayNames'].map((property) => ({
    object: 'Intl',
    property,
    message: NOT_IN_HERMES,
  })),
  ...['getFullYear', 'getMonth', 'getDate', 'getDay', 'getHours', 'getTimezoneOffset'].map((property) => ({
    property,
    message: STALE_ZONE,
  })),
];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'ios', 'android', 'art/out', 'content/compiled', 'test-results']),
  expo,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      // The type checker does the work of these, in a fraction of the time.
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  { files: TESTS, languageOptions: { globals: globals.jest } },
  {
    files: ['src/**', 'phone/**'],
    ignores: TESTS,
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'no-restricted-properties': ['error', ...hermesProperties],
      'no-restricted-globals': [
        'error',
        { name: 'Temporal', message: NOT_IN_HERMES },
        { name: '__DEV__', message: 'The dev entry hands stand-ins in.' },
      ],
    },
  },
  {
    files: ['src/{progress,catalogue,jigsaw}/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react', 'react-*', 'expo', 'expo-*', '@shopify/*'] }],
      'no-restricted-properties': [
        'error',
        ...hermesProperties,
        { object: 'Date', property: 'now', message: 'Take the time as an argument.' },
        { object: 'Math', property: 'random', message: 'Take a seed as an argument.' },
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'NewExpression[callee.name="Date"][arguments.length=0]', message: 'Take the time as an argument.' },
      ],
    },
  },
]);
