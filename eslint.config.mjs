import { readdirSync } from 'node:fs';

import { defineConfig, globalIgnores } from 'eslint/config';
import expoConfig from 'eslint-config-expo/flat.js';
import { configs as typescriptConfigs } from 'typescript-eslint';

const TYPESCRIPT_FILES = ['**/*.{ts,tsx,mts}'];
const TEST_FILES = ['**/__tests__/**', '{contract,server,dev}/test/**', 'e2e/**'];

/** Layers of src/, highest first. A layer imports only the layers after it. */
const APP_LAYERS = ['navigation', 'screens', 'components', 'hooks', 'store', 'api'];
/** Directories of src/ that every layer may import, and that import no layer. */
const APP_BASE_DIRECTORIES = ['i18n', 'platform', 'theme', 'types', 'utils'];

/** Entries of server/src, highest first. */
const SERVER_LAYERS = [
  'main.ts',
  'admin',
  'start-server.ts',
  'app.ts',
  'create-services.ts',
  'features',
  'infrastructure',
];
/** Directories of server/src/features, highest first. */
const FEATURE_LAYERS = [
  'account',
  'pages',
  'sync',
  'sources',
  'notices',
  'moderation',
  'search',
  'authors',
  'bookmarks',
  'blocks',
  'likes',
  'feed',
  'publishing',
  'attendance',
  'events',
  'notifications',
  'push',
  'media',
  'posts',
  'auth',
  'users',
];
/** Entries of server/src/infrastructure, highest first. */
const INFRASTRUCTURE_LAYERS = [
  'operations',
  'services.ts',
  'jobs',
  'rate-limits',
  'http',
  'storage',
  'database',
  'mail',
  'push',
  'identity',
  'html.ts',
  'config.ts',
  'time-zone.ts',
  'batches.ts',
];

/** Lets each entry of `root` import only those after it. An entry missing from `layers` is first. */
function createLayerZones(root, layers) {
  const unlistedEntries = readdirSync(new URL(root, import.meta.url)).filter(
    (entry) => !layers.includes(entry),
  );
  return createOrderZones(root, [...unlistedEntries, ...layers]);
}

function createOrderZones(root, layers) {
  const paths = layers.map((layer) => `${root}/${layer}`);
  return paths.slice(1).map((target, index) => ({
    target,
    from: paths.slice(0, index + 1),
    message: `Imports run one way: ${layers.join(', ')}.`,
  }));
}

const toAppPaths = (directories) => directories.map((directory) => `./src/${directory}`);

const importZones = [
  {
    target: ['./index.ts', './App.tsx', './src', './server/src', './contract/src'],
    from: ['./dev', './e2e', './bench', './server/test'],
    message: 'Production code must not import development tooling.',
  },
  { target: ['./src', './contract'], from: './server', message: 'Share code through contract/.' },
  { target: ['./server', './contract'], from: './src', message: 'Share code through contract/.' },
  ...createOrderZones('./src', APP_LAYERS),
  ...createLayerZones('./server/src', SERVER_LAYERS),
  ...createLayerZones('./server/src/features', FEATURE_LAYERS),
  ...createLayerZones('./server/src/infrastructure', INFRASTRUCTURE_LAYERS),
  {
    target: toAppPaths(APP_BASE_DIRECTORIES),
    from: toAppPaths(APP_LAYERS),
    message: `${APP_BASE_DIRECTORIES.join(', ')} must not import a layer of the app.`,
  },
];

const COLOR_PATTERN = String.raw`/^(#([0-9a-f]{3,4}|[0-9a-f]{6}|[0-9a-f]{8})$|(rgb|hsl)a?\()/i`;

export default defineConfig([
  globalIgnores([
    '**/dist',
    '**/.expo',
    'android',
    'ios',
    'coverage',
    'playwright-report',
    'test-results',
  ]),
  expoConfig,
  {
    // Dependencies are not parsed: tsc already checks the names that are imported from them.
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', ['external', 'internal'], 'parent', ['sibling', 'index']],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'no-restricted-imports': [
        'error',
        {
          name: 'phosphor-react-native',
          allowTypeImports: true,
          message: 'The barrel bundles every icon. Import phosphor-react-native/src/icons/<Name>.',
        },
        {
          name: '@shopify/flash-list',
          importNames: ['FlashList'],
          message: 'FlashList can throw after its data shrinks. Use RecyclingList.',
        },
      ],
    },
  },
  {
    files: TYPESCRIPT_FILES,
    extends: [typescriptConfigs.recommended],
    rules: {
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: TYPESCRIPT_FILES,
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'import/no-restricted-paths': [
        'error',
        { basePath: import.meta.dirname, zones: importZones },
      ],
    },
  },
  {
    files: ['App.tsx', 'src/**'],
    ignores: ['src/theme/**', ...TEST_FILES],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: `Literal[value=${COLOR_PATTERN}], TemplateElement[value.raw=${COLOR_PATTERN}]`,
          message: 'Color literals belong in src/theme.',
        },
      ],
    },
  },
  {
    // Expo's rules about process.env concern variables that Metro inlines into the app.
    files: ['{bench,contract,dev,e2e,server}/**'],
    ignores: ['dev/app/**', 'dev/fakes/app/**'],
    rules: { 'expo/no-dynamic-env-var': 'off', 'expo/no-env-var-destructuring': 'off' },
  },
  {
    // jest.mock() factories are hoisted above imports, so they load modules with require().
    files: ['**/__tests__/**'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    // A Playwright fixture must destructure its first parameter, and calls a function named use().
    files: ['e2e/**'],
    rules: { 'no-empty-pattern': 'off', 'react-hooks/rules-of-hooks': 'off' },
  },
]);
