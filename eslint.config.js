const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

/** A layer imports only itself and the layers after it. */
const LAYERS = ['app', 'components', 'hooks', 'context', 'stores', 'lib', 'constants'];
const TEST_FILES = ['**/__tests__/**', 'tests/**'];

const DEV_IMPORTS = {
  regex: '^@/(dev|tests|bench)/',
  message: 'Only tests and benchmarks import dev/, tests/ and bench/.',
};
const PARENT_IMPORTS = { regex: '^\\.\\./', message: 'Import from another directory through the @/ alias.' };
const DEVICE_IMPORTS = {
  regex:
    '^(@/lib/device/|@/modules/|@react-native-async-storage/|react-native-view-shot$|expo-(audio|crypto|' +
    'document-picker|file-system|image-manipulator|image-picker|keep-awake|localization|network|print|' +
    'screen-orientation|sharing|speech-recognition|store-review)($|/))',
  message: 'Device APIs are reached through Services. Only an entry point imports lib/device/.',
};
const FRAMEWORK_IMPORTS = {
  regex: '^(react|expo|@expo|zustand)',
  message: 'Outside lib/device/, lib/ imports no React, React Native, Expo or zustand.',
};

function restrictImports(layer, patterns) {
  const higherLayerImports = LAYERS.slice(0, LAYERS.indexOf(layer)).map((higherLayer) => ({
    regex: `^@/${higherLayer}/`,
    message: `${layer}/ must not import ${higherLayer}/.`,
  }));
  const allPatterns = [DEV_IMPORTS, PARENT_IMPORTS, ...higherLayerImports, ...patterns];
  return { 'no-restricted-imports': ['error', { patterns: allPatterns }] };
}

module.exports = defineConfig([
  { ignores: ['**/dist/**', '**/.expo/**', 'android/**', 'ios/**', 'expo-env.d.ts'] },
  expoConfig,
  {
    // The type checker reports these, and the plugin's versions parse every dependency.
    rules: {
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, 'bench/peers/**'],
    languageOptions: { parser: typescriptEslint.parser, parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: LAYERS.map((layer) => `${layer}/**`),
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': ['error', '__DEV__', 'window', 'document', 'navigator', 'fetch', 'Buffer'],
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[value="web"]', message: 'Only dev/ knows about the browser preview.' },
      ],
    },
  },
  ...LAYERS.map((layer) => ({
    files: [`${layer}/**`],
    ignores: TEST_FILES,
    rules: restrictImports(layer, layer === 'lib' ? [DEVICE_IMPORTS, FRAMEWORK_IMPORTS] : [DEVICE_IMPORTS]),
  })),
  { files: ['lib/device/**'], ignores: TEST_FILES, rules: restrictImports('lib', []) },
  {
    // Bundles a benchmark peer that only bench/package.json installs.
    files: ['bench/peers/**'],
    rules: { 'import/no-unresolved': 'off' },
  },
]);
