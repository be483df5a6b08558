const reactNativeConfig = require('@react-native/eslint-config/flat');
const {defineConfig, globalIgnores} = require('eslint/config');
const {createNodeResolver, importX} = require('eslint-plugin-import-x');
const simpleImportSort = require('eslint-plugin-simple-import-sort');
const globals = require('globals');
const typescriptEslint = require('typescript-eslint');

const SOURCE_EXTENSIONS = ['.ts', '.tsx', '.js'];
const TEST_FILES = ['**/*.test.{js,ts,tsx}', 'src/testing/**', 'jest.setup.js'];

// The directories of src/ that each one must not import.
const FORBIDDEN_IMPORTS_BY_LAYER = {
  screens: ['device/native'],
  components: ['device/native', 'screens'],
  hooks: ['device/native', 'screens'],
  device: ['components', 'hooks', 'navigation', 'screens', 'store'],
  i18n: ['components', 'device/native', 'hooks', 'navigation', 'screens'],
  store: ['components', 'device', 'hooks', 'navigation', 'screens'],
  theme: ['components', 'device', 'hooks', 'navigation', 'screens', 'store'],
  utils: ['device', 'hooks', 'navigation', 'screens'],
  services: ['components', 'device', 'hooks', 'navigation', 'screens', 'store'],
};

// Browser globals that React Native implements too. Every other one is banned in src/.
const PORTABLE_GLOBALS = [
  'AbortController',
  'AbortSignal',
  'atob',
  'Blob',
  'btoa',
  'cancelAnimationFrame',
  'cancelIdleCallback',
  'clearInterval',
  'clearTimeout',
  'console',
  'crypto',
  'fetch',
  'FormData',
  'Headers',
  'performance',
  'queueMicrotask',
  'requestAnimationFrame',
  'requestIdleCallback',
  'setInterval',
  'setTimeout',
  'TextEncoder',
  'URL',
  'URLSearchParams',
  'WebSocket',
];

const HERMES_MISSING_PROPERTIES = [
  {object: 'crypto', property: 'randomUUID'},
  {object: 'crypto', property: 'subtle'},
  {object: 'Intl', property: 'DisplayNames'},
  {object: 'Intl', property: 'DurationFormat'},
  {object: 'Intl', property: 'ListFormat'},
  {object: 'Intl', property: 'Locale'},
  {object: 'Intl', property: 'RelativeTimeFormat'},
  {object: 'Intl', property: 'Segmenter'},
  {object: 'Intl', property: 'supportedValuesOf'},
  {property: 'toSorted'},
];

module.exports = defineConfig(
  globalIgnores([
    'android/',
    'build/',
    'coverage/',
    'ios/',
    'playwright-report/',
    'server/',
    'src/services/generated/',
    'test-results/',
    'vendor/',
  ]),
  reactNativeConfig,
  {
    plugins: {'import-x': importX, 'simple-import-sort': simpleImportSort},
    settings: {
      'import-x/extensions': SOURCE_EXTENSIONS,
      'import-x/ignore': ['node_modules'],
      'import-x/resolver-next': [createNodeResolver({extensions: SOURCE_EXTENSIONS})],
    },
    rules: {
      curly: 'error',
      'import-x/no-cycle': ['error', {ignoreExternal: true}],
      'import-x/no-duplicates': ['error', {'prefer-inline': true}],
      'no-nested-ternary': 'error',
      'no-restricted-imports': [
        'error',
        {
          name: 'iconsax-react-nativejs',
          allowTypeImports: true,
          message: 'It bundles every icon. Import iconsax-react-nativejs/dist/esm/<Icon>.',
        },
      ],
      'no-void': ['error', {allowAsStatement: true}],
      'simple-import-sort/exports': 'error',
      'simple-import-sort/imports': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.recommended],
    rules: {
      '@typescript-eslint/consistent-type-imports': [
        'error',
        {disallowTypeAnnotations: false, fixStyle: 'inline-type-imports'},
      ],
      '@typescript-eslint/no-empty-object-type': [
        'error',
        {allowInterfaces: 'with-single-extends'},
      ],
      '@typescript-eslint/no-namespace': ['error', {allowDeclarations: true}],
      '@typescript-eslint/no-unused-vars': [
        'error',
        {argsIgnorePattern: '^_', ignoreRestSiblings: true, varsIgnorePattern: '^_'},
      ],
    },
  },
  {
    files: ['{src,dev}/**/*.ts'],
    ignores: TEST_FILES,
    rules: {'@typescript-eslint/explicit-module-boundary-types': 'error'},
  },
  {
    files: ['index.js', 'src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'import-x/no-restricted-paths': [
        'error',
        {
          basePath: __dirname,
          zones: [
            {
              target: ['index.js', 'src'],
              from: ['dev', 'e2e', 'src/testing'],
              message: 'The release must build without development and test code.',
            },
            ...Object.entries(FORBIDDEN_IMPORTS_BY_LAYER).map(([layer, directories]) => ({
              target: `src/${layer}`,
              from: directories.map(directory => `src/${directory}`),
            })),
          ],
        },
      ],
      'no-restricted-globals': [
        'error',
        ...Object.keys(globals.browser)
          .filter(name => !PORTABLE_GLOBALS.includes(name))
          .map(name => ({name, message: 'Only a browser has this global.'})),
      ],
      'no-restricted-properties': [
        'error',
        ...HERMES_MISSING_PROPERTIES.map(entry => ({
          ...entry,
          message: 'Hermes does not implement it.',
        })),
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: "Property[key.name='numberingSystem']",
          message: 'Hermes on iOS ignores the numberingSystem option.',
        },
      ],
    },
  },
  {files: ['*.config.js', 'dev/**/*.js'], languageOptions: {globals: globals.node}},
  {files: TEST_FILES, languageOptions: {globals: globals.jest}},
  {
    files: ['e2e/**/*.ts'],
    // The rule mistakes the `use` callback of a Playwright fixture for a React hook.
    rules: {'react-hooks/rules-of-hooks': 'off'},
  },
);
