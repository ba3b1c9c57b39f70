const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const LAYERS = ['utils', 'api', 'store', 'hooks', 'screens'];

// Each layer may import only the layers before it in LAYERS.
const layerZones = LAYERS.slice(0, -1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: LAYERS.slice(index + 1).map((upperLayer) => `./src/${upperLayer}`),
}));

module.exports = defineConfig([
  {
    ignores: [
      'server',
      '**/.expo',
      '**/dist',
      'dev/.state',
      'ios',
      'android',
      'src/api/generated.ts',
    ],
  },
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: { 'import/no-cycle': ['error', { ignoreExternal: true }] },
  },
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    files: ['index.ts', 'src/**/*.{ts,tsx}'],
    ignores: ['**/*.test.{ts,tsx}'],
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: ['./src', './index.ts'], from: './dev' },
            { target: './src/components', from: ['./src/store', './src/hooks', './src/screens'] },
            { target: ['./src/!(services)/**', './src/*.tsx'], from: './src/services/native' },
            ...layerZones,
          ],
        },
      ],
    },
  },
]);
