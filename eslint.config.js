const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const { configs: typescriptConfigs } = require('typescript-eslint');

/** A layer may import its own directories and those of later layers. */
const LAYERS = [['app'], ['components', 'hooks'], ['store'], ['apis', 'services'], ['lib', 'constants', 'assets']];
const ENTRY_FILES = ['index.ts', 'AppRoot.tsx'];
const PRODUCTION_PATHS = [...LAYERS.flat(), ...ENTRY_FILES];
const PRODUCTION_FILES = [...LAYERS.flat().map((directory) => `${directory}/**/*.{ts,tsx}`), ...ENTRY_FILES];
const TEST_FILES = ['**/*.test.{ts,tsx}', 'tests/**', 'e2e/**'];

const layerZones = LAYERS.flatMap((target, layerIndex) =>
  LAYERS.slice(0, layerIndex)
    .flat()
    .map((from) => ({ target, from, except: from === 'apis' ? ['./generated'] : [] })),
);

const HERMES_MESSAGE = 'Hermes does not implement this API.';
const APIS_MISSING_FROM_HERMES = [
  { property: 'toSorted' },
  { property: 'formatToParts' },
  { property: 'isWellFormed' },
  { property: 'toWellFormed' },
  { property: 'symmetricDifference' },
  { property: 'isSubsetOf' },
  { property: 'isSupersetOf' },
  { property: 'isDisjointFrom' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'RegExp', property: 'escape' },
  { object: 'Intl', allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'] },
];

module.exports = defineConfig([
  globalIgnores(['server/', 'apis/generated/', '**/dist/', '**/.expo/', '**/expo-env.d.ts', 'ios/', 'android/']),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    languageOptions: { parserOptions: { projectService: true } },
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      ...typescriptConfigs.strict.at(-1).rules,
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/switch-exhaustiveness-check': ['error', { considerDefaultExhaustiveForUnions: true }],
      // tsc checks imports; these rules would parse every dependency again.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: PRODUCTION_FILES,
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            { target: PRODUCTION_PATHS, from: ['dev', 'tests', 'e2e', 'bench', 'scripts'] },
            { target: PRODUCTION_PATHS, from: 'server', except: ['./src/tracking'] },
          ],
        },
      ],
      'no-restricted-properties': [
        'error',
        ...APIS_MISSING_FROM_HERMES.map((api) => ({ ...api, message: HERMES_MESSAGE })),
      ],
      'no-restricted-globals': [
        'error',
        ...['crypto', 'Buffer', 'Iterator', 'Temporal', 'document', 'localStorage'].map((name) => ({
          name,
          message: HERMES_MESSAGE,
        })),
      ],
    },
  },
  // The generators' packages are not part of `npm ci`, so their types may be absent.
  { files: ['scripts/**'], extends: [typescriptConfigs.disableTypeChecked] },
  {
    files: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': 'off',
      '@typescript-eslint/no-non-null-assertion': 'off',
    },
  },
]);
