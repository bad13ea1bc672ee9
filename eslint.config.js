const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'e2e/**'];
const DEV_IMPORTS = { group: ['@dev/*', '**/dev/*'], message: 'Product code imports nothing from dev/.' };

/** The layers whose values each layer must not import. Types may cross any boundary. */
const FORBIDDEN_LAYERS = {
  app: ['services', 'db', 'adapters', 'api'],
  components: ['app', 'services', 'db', 'adapters', 'api'],
  hooks: ['app', 'components', 'db', 'adapters', 'api'],
  navigation: ['app', 'components', 'hooks', 'services', 'db', 'adapters', 'api'],
  store: ['app', 'components', 'hooks', 'services', 'db', 'adapters', 'api'],
  services: ['app', 'components', 'hooks', 'navigation', 'store', 'adapters/device'],
  db: ['app', 'components', 'hooks', 'navigation', 'store', 'services', 'adapters', 'api'],
  adapters: ['app', 'components', 'hooks', 'navigation', 'store', 'services', 'db', 'api'],
  api: ['app', 'components', 'hooks', 'navigation', 'store', 'services', 'db', 'adapters/device'],
  domain: ['app', 'components', 'hooks', 'navigation', 'store', 'services', 'db', 'adapters'],
};

const PLATFORM_IMPORTS = {
  group: ['react', 'react-native', 'expo', 'expo-*', '@/api/*', '!@/api/generated'],
  message: 'src/domain is pure: no React, Expo or I/O.',
};

const layerRules = Object.entries(FORBIDDEN_LAYERS).map(([layer, forbiddenLayers]) => {
  const layerImports = {
    group: forbiddenLayers.map((name) => `@/${name}`),
    allowTypeImports: true,
    message: 'Imports point one way: app, components, hooks, services, then db, adapters and api.',
  };
  const patterns = [DEV_IMPORTS, layerImports, ...(layer === 'domain' ? [PLATFORM_IMPORTS] : [])];
  return {
    files: [`src/${layer}/**/*.{ts,tsx}`],
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] },
  };
});

module.exports = defineConfig([
  globalIgnores(['server', 'android', 'ios', 'dist', 'dev/dist*', '**/.expo', '.cache', 'src/api/generated']),
  expoConfig,
  {
    settings: { 'import/internal-regex': '^@(dev)?/' },
    rules: {
      'import/order': [
        'error',
        {
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
        },
      ],
      // tsc checks these, and they parse every imported package.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    languageOptions: { parserOptions: { project: './tsconfig.json', tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': [
        'error',
        {
          allowForKnownSafeCalls: [
            { from: 'package', package: 'node:test', name: ['describe', 'it', 'suite', 'test'] },
          ],
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['index.tsx', 'src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns: [DEV_IMPORTS] }] },
  },
  ...layerRules,
]);
