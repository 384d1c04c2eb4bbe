const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

/** A layer imports only the layers after it. */
const LAYERS = ['app', 'features', 'session', 'protocol', 'storage', 'formats', 'chart', 'ui', 'domain'];

const toPath = (layer) => `./src/${layer}`;

const importZones = [
  ...LAYERS.map((layer, index) => ({
    target: toPath(layer),
    from: [...LAYERS.slice(0, index), 'platform'].map(toPath),
  })),
  { target: './src/services', from: './src', except: ['./services', './domain'] },
  {
    target: './src/platform',
    from: './src',
    except: ['./platform', './services', './domain', './protocol/frameDecoder.ts', './storage/migrations'],
  },
  { target: ['./src', './index.ts'], from: ['./dev', './test', './bench', './scripts'] },
];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'android', 'ios', '**/*.generated.ts', 'src/storage/migrations']),
  expoConfig,
  {
    rules: {
      'no-empty': 'error',
      // tsc makes these checks, and faster.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parser: typescriptEslint.parser, parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': ['error', { considerDefaultExhaustiveForUnions: true }],
    },
  },
  {
    files: ['src/**', 'index.ts'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { zones: importZones }],
      // A frame can carry the password, so the app logs nothing.
      'no-console': 'error',
      'no-restricted-globals': ['error', '__DEV__', 'process', 'fetch', 'XMLHttpRequest', 'WebSocket'],
    },
  },
  {
    files: ['src/domain/**'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: ['react', 'react-native*', 'expo*'] }] },
  },
  {
    files: ['src/services/**'],
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { patterns: [{ group: ['@/*', '../*', 'drizzle-orm', 'react-native'], allowTypeImports: true }] },
      ],
    },
  },
  {
    files: ['*.js', 'dev/*.js', 'plugins/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
]);
