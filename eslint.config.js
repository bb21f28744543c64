const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

// A layer imports only from those after it.
const LAYERS = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'context',
  'offline',
  'api',
  'utils',
];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: LAYERS.slice(0, index + 1).map((higherLayer) => `./src/${higherLayer}`),
  message: `Imports run one way: ${LAYERS.join(' → ')}.`,
}));

module.exports = defineConfig([
  globalIgnores(['**/.expo/', '**/.venv/', '**/dist/', 'android/', 'ios/', 'src/api/schema.d.ts']),
  expoConfig,
  {
    rules: {
      'no-unused-vars': ['error', { args: 'after-used', ignoreRestSiblings: true }],
      'prefer-const': 'error',
      // These parse every imported package, which takes minutes. A wrong name fails the tests.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['index.js', 'src/**'],
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          basePath: __dirname,
          zones: [
            ...layerZones,
            {
              target: ['./src/App.js', ...LAYERS.map((layer) => `./src/${layer}`)],
              from: './src/device',
              message: 'Get the adapter from useDevice().',
            },
            {
              target: ['./index.js', './src'],
              from: ['./dev', './tests', './scripts'],
              message: 'Development code must not reach the release bundle.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['*.config.js', 'dev/*.config.js', 'scripts/**', 'tests/**'],
    languageOptions: { ecmaVersion: 'latest', globals: globals.node },
    rules: { 'expo/no-env-var-destructuring': 'off' },
  },
  { files: ['tests/**'], languageOptions: { globals: globals.jest } },
]);
