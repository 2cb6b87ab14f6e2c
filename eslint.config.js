const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

// A directory of src/ imports only from the directories before it.
const LAYERS = [
  'lib',
  'theme',
  'i18n',
  'domain',
  'components',
  'services',
  'store',
  'hooks',
  'features',
  'screens',
  'navigation',
];
const TEST_FILES = ['**/__tests__/**', '__integration__/**', 'e2e/**', 'jest.setup.js'];

const layerZones = LAYERS.map((layer, index) => ({
  target: `src/${layer}`,
  from: [...LAYERS.slice(index + 1), 'adapters'].map((directory) => `src/${directory}`),
}));

module.exports = defineConfig([
  { ignores: ['**/dist/', 'server/', 'playwright-report/', 'test-results/', '**/*.generated.ts'] },
  expoConfig,
  {
    rules: {
      // These rules parse every imported package, and TypeScript already checks the same.
      'import/default': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, { target: ['src', 'index.ts'], from: 'dev' }] },
      ],
      'no-restricted-imports': [
        'error',
        ...['date-fns', 'date-fns/locale', '@expo/vector-icons', '@expo-google-fonts/inter'].map(
          (name) => ({
            name,
            message: 'Import from a subpath: Metro bundles every module of a package index.',
          }),
        ),
      ],
    },
  },
  {
    files: ['*.config.js', 'dev/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['jest.setup.js'],
    languageOptions: { globals: { jest: 'readonly', beforeEach: 'readonly' } },
  },
]);
