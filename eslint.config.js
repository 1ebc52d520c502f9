const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const { readdirSync } = require('node:fs');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/__tests__/**', 'test/**', 'e2e/**'];

/** For each directory of src/, the other directories that it may import. */
const ALLOWED_IMPORTS = {
  domain: [],
  db: ['domain'],
  i18n: ['domain', 'theme', 'shared'],
  theme: ['domain', 'i18n', 'shared'],
  shared: ['domain', 'i18n', 'theme'],
  services: ['db', 'domain', 'i18n', 'theme'],
  store: ['services', 'domain', 'i18n'],
  features: ['store', 'services', 'domain', 'shared', 'theme', 'i18n'],
  widgets: ['store', 'services', 'domain', 'shared', 'theme', 'i18n'],
};

const layerZones = Object.entries(ALLOWED_IMPORTS).map(([layer, allowedLayers]) => ({
  target: `./src/${layer}`,
  from: './src',
  except: [layer, ...allowedLayers].map((directory) => `./${directory}`),
}));

const featureZones = readdirSync(`${__dirname}/src/features`).map((feature) => ({
  target: `./src/features/${feature}`,
  from: './src/features',
  except: [`./${feature}`],
  message: 'A feature never imports another. Use a route, the store or src/shared.',
}));

const productionZone = {
  target: ['./index.ts', './src', './modules', './functions/src'],
  from: ['./dev', './test', './e2e', './benchmarks'],
  message: 'Production code never imports development or test code.',
};

const BARREL_IMPORTS = [
  { name: 'date-fns', message: "Import 'date-fns/<function>'; Metro bundles a barrel whole." },
  { name: 'date-fns/locale', message: "Import 'date-fns/locale/<code>'." },
  { name: '@expo/vector-icons', message: 'Use src/shared/components/Icon.' },
];

/** TypeScript, Jest and Chromium accept these, and Hermes lacks them. */
const MISSING_ON_HERMES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'Locale' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'Segmenter' },
].map((restriction) => ({ ...restriction, message: 'Hermes does not implement it.' }));

function restrictImports(files, packagePatterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { paths: BARREL_IMPORTS, patterns: packagePatterns }],
    },
  };
}

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/lib', '**/.expo', 'ios', 'android', 'test-results']),
  expoConfig,
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      ...Object.assign({}, ...typescriptEslint.configs.strict.map((config) => config.rules)),
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      // TypeScript performs these checks, much faster.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      'import/no-restricted-paths': [
        'error',
        { basePath: __dirname, zones: [...layerZones, ...featureZones, productionZone] },
      ],
    },
  },
  {
    files: ['src/**'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-properties': ['error', ...MISSING_ON_HERMES] },
  },
  restrictImports(['src/**'], []),
  restrictImports(['src/services/**', 'src/db/**'], [{ regex: '^react$' }]),
  restrictImports(['src/domain/**'], [{ regex: '^(react|@?expo|@?firebase)' }]),
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
]);
