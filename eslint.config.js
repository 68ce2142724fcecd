const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

const DEVELOPMENT_DIRECTORIES = ['dev', '__tests__', 'benchmarks'];

// Each layer may import only from itself, from the layers after it, and from functions/shared.
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components', 'hooks', 'contexts'],
  ['stores', 'services'],
  ['api'],
  ['utils', 'constants'],
];
const APP_DIRECTORIES = LAYERS.flat();

const IMPORT_ZONES = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: layer,
    from: LAYERS.slice(0, index + 1).flat(),
    message: 'Imports run one way: see docs/architecture.md.',
  })),
  {
    target: ['navigation', 'screens', 'components'],
    from: ['services', 'api'],
    message: 'Reach services through a hook.',
  },
  {
    target: [...APP_DIRECTORIES, 'App.js', 'index.js'],
    from: 'functions/src',
    message: 'The app shares only functions/shared.',
  },
  { target: 'functions', from: APP_DIRECTORIES, message: 'The functions are uploaded without the app.' },
  { target: 'functions/shared', from: 'functions/src', message: 'Shared logic must not depend on the server.' },
  {
    target: [...APP_DIRECTORIES, 'functions', 'scripts', 'App.js', 'index.js'],
    from: DEVELOPMENT_DIRECTORIES,
    message: 'Production code imports no development code.',
  },
];

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'dev/.cache/', 'screenshots/'] },
  expoConfig,
  {
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: IMPORT_ZONES }],
      // These packages publish their entry points only through `exports`, which the resolver does not read.
      'import/no-unresolved': [
        'error',
        { ignore: ['^firebase-(admin|functions)/', '^p-(timeout|map)$', '^supercluster$'] },
      ],
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: [...APP_DIRECTORIES.filter((name) => !['services', 'api'].includes(name)), 'functions/shared']
      .map((name) => `${name}/**`)
      .concat('App.js'),
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ group: ['firebase', 'firebase/*'], message: 'Only services/ and api/ import firebase.' }] },
      ],
    },
  },
  {
    files: ['functions/**', 'scripts/**', 'dev/**', 'benchmarks/**', '__tests__/**', '*.config.js'],
    languageOptions: { globals: globals.node },
    rules: { 'expo/no-dynamic-env-var': 'off' },
  },
  { files: ['__tests__/**'], languageOptions: { globals: globals.jest } },
]);
