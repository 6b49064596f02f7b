const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');

// A layer may import only from the layers after it.
const LAYERS = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'services',
  'theme',
  'i18n',
  'config',
  'domain',
  'types',
].map((name) => `./src/${name}`);

const zones = [
  ...LAYERS.slice(1).map((target, index) => ({ target, from: LAYERS.slice(0, index + 1) })),
  { target: './functions', from: LAYERS.slice(0, -2) },
  { target: ['./src', './App.tsx', './index.ts'], from: './functions' },
  {
    target: ['./src', './functions', './App.tsx', './index.ts'],
    from: ['./dev', './test', './bench', './scripts'],
  },
];

module.exports = defineConfig([
  { ignores: ['.local', '**/.expo', '**/dist', 'functions/lib'] },
  expo,
  { rules: { 'import/no-restricted-paths': ['error', { zones }] } },
  {
    files: ['test/**', 'bench/**', 'scripts/**', '**/*.js'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
]);
