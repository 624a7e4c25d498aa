const FEATURE_DIRECTORIES = [
  'account',
  'calendar',
  'cases',
  'catalogue',
  'chat',
  'employees',
  'home',
  'labs',
  'notifications',
  'patients',
  'photos',
  'prescription',
  'print',
  'profile',
  'reports',
  'restorations',
  'revenue',
  'subscription',
].map(name => `js/${name}`);

// A layer may import from itself and from the layers listed after it.
const LAYERS = [
  ['js/App.js'],
  ['js/navigation'],
  FEATURE_DIRECTORIES,
  ['js/teeth', 'js/outbox'],
  ['js/ui'],
  ['js/services', 'js/theme', 'js/strings', 'js/clinicalOptions', 'js/utilities', 'src'],
  ['functions'],
];

const layerZones = LAYERS.slice(1).map((target, index) => ({
  target,
  from: LAYERS.slice(0, index + 1).flat(),
  message: 'Imports point from entries to navigation, features, shared parts, services and the domain.',
}));

const developmentZone = {
  target: ['index.js', 'index.web.js', 'js', 'src', 'functions', 'web'],
  from: ['dev', 'test'],
  message: 'Release code must not import dev/ or test/.',
};

const HERMES_MESSAGE = 'Hermes does not implement this Intl API on both platforms.';
const DOM_GLOBALS = ['window', 'document', 'navigator', 'location', 'localStorage', 'indexedDB'];
const TEST_FILES = ['test/**', '**/__tests__/**', 'benchmark/phone/**'];

module.exports = {
  root: true,
  extends: ['eslint:recommended', '@react-native'],
  plugins: ['import'],
  env: {es2022: true},
  ignorePatterns: ['dist/', 'build/', 'dev/data/', '!.*.js'],
  settings: {
    'import/resolver': {node: {extensions: ['.js', '.mjs']}},
    'import/ignore': ['node_modules'],
  },
  rules: {
    curly: 'error',
    'import/named': 'error',
    'import/no-cycle': ['error', {ignoreExternal: true}],
    'import/no-duplicates': 'error',
    'import/order': ['error', {alphabetize: {order: 'asc', caseInsensitive: true}, 'newlines-between': 'never'}],
    'no-nested-ternary': 'error',
    'prefer-const': 'error',
  },
  overrides: [
    {
      files: ['*.js'],
      excludedFiles: TEST_FILES,
      rules: {'import/no-restricted-paths': ['error', {zones: [...layerZones, developmentZone]}]},
    },
    {
      files: ['js/**/[A-Z]*.js'],
      excludedFiles: TEST_FILES,
      rules: {
        'no-restricted-imports': [
          'error',
          {patterns: [{group: ['firebase/*'], message: 'Components reach Firebase through hooks and js/services.'}]},
        ],
      },
    },
    {
      files: ['js/**', 'src/**', 'functions/domain/**'],
      excludedFiles: ['*.web.js', ...TEST_FILES],
      rules: {
        'no-restricted-globals': ['error', ...DOM_GLOBALS],
        'no-restricted-properties': [
          'error',
          ...['RelativeTimeFormat', 'PluralRules', 'ListFormat', 'DisplayNames'].map(property => ({
            object: 'Intl',
            property,
            message: HERMES_MESSAGE,
          })),
          ...['formatRange', 'formatToParts'].map(property => ({property, message: HERMES_MESSAGE})),
          {property: 'toSorted', message: 'Hermes does not implement Array.prototype.toSorted.'},
        ],
        'no-restricted-syntax': [
          'error',
          {selector: 'Property[key.name="signDisplay"]', message: HERMES_MESSAGE},
          {selector: 'Property[key.name="notation"][value.value="compact"]', message: HERMES_MESSAGE},
        ],
      },
    },
    {files: ['*.web.js', 'test/web/**', 'benchmark/**/*.mjs', 'dev/screenshots/**'], env: {browser: true}},
    {
      files: ['*.mjs', '*.config.js', 'functions/**', 'dev/functions/**', 'web/**', ...TEST_FILES],
      env: {node: true},
      parserOptions: {ecmaVersion: 'latest', sourceType: 'module'},
    },
    {files: TEST_FILES, env: {jest: true}},
  ],
};
