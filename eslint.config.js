const { readdirSync } = require('node:fs');

const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');
const i18next = require('eslint-plugin-i18next');
const { defineConfig, globalIgnores } = require('eslint/config');

const SOURCE = './apps/mobile/src';
const TEST_FILES = ['**/*.test.{ts,tsx}', 'apps/mobile/src/testing/**'];

const listDirectories = (path) =>
  readdirSync(path, { withFileTypes: true })
    .filter((entry) => entry.isDirectory())
    .map((entry) => entry.name);

const sharedModules = listDirectories(SOURCE).filter(
  (name) => !['features', 'navigation'].includes(name),
);

const importZones = [
  { target: [SOURCE, './apps/mobile/index.tsx'], from: './apps/mobile/dev' },
  { target: SOURCE, from: `${SOURCE}/testing` },
  {
    target: sharedModules.map((name) => `${SOURCE}/${name}`),
    from: [`${SOURCE}/features`, `${SOURCE}/navigation`],
    message: 'Only navigation imports features.',
  },
  {
    target: `${SOURCE}/features`,
    from: `${SOURCE}/navigation`,
    except: ['./types.ts'],
    message: 'Features import only the route types from navigation.',
  },
  ...listDirectories(`${SOURCE}/features`).map((name) => ({
    target: `${SOURCE}/features/${name}`,
    from: `${SOURCE}/features`,
    except: [`./${name}`],
    message: 'Move shared code to a shared module, or compose the features in navigation.',
  })),
];

// Expo's TypeScript rules name no `.mts` files, which Node runs directly.
const includeModuleScripts = (config) =>
  config.files?.includes('**/*.ts') ? { ...config, files: [...config.files, '**/*.mts'] } : config;

module.exports = defineConfig([
  globalIgnores([
    'apps/api/',
    'apps/mobile/{android,ios}/',
    'apps/mobile/src/api/schema.d.ts',
    '**/{dist,.expo}/',
  ]),
  expoConfig.map(includeModuleScripts),
  prettierConfig,
  {
    settings: { 'import/resolver': { typescript: { project: 'apps/mobile/tsconfig.json' } } },
    rules: {
      // TypeScript checks these, and the plugin would parse every dependency to do so.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['apps/mobile/index.tsx', 'apps/mobile/src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'jsx-attributes': {
            include: ['accessibility(Label|Hint)', 'label', 'message', 'placeholder', 'title'],
          },
        },
      ],
      'import/no-restricted-paths': ['error', { zones: importZones }],
      'no-restricted-imports': [
        'error',
        ...['zod', '@hookform/resolvers/zod'].map((name) => ({
          name,
          message: "It adds 0.5 MB to the bundle. Use 'zod/v3' and standardSchemaResolver.",
        })),
      ],
      'no-restricted-globals': ['error', { name: '__DEV__', message: 'Use the dev entry.' }],
      'no-restricted-syntax': [
        'error',
        {
          selector: "BinaryExpression[left.object.name='Platform'][right.value='web']",
          message: 'Pass a browser adapter from the dev entry.',
        },
      ],
    },
  },
]);
