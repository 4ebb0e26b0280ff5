import js from '@eslint/js';
import {defineConfig, globalIgnores} from 'eslint/config';
import {createTypeScriptImportResolver} from 'eslint-import-resolver-typescript';
import {importX} from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}'];

/** A directory of src/ may import from its own tier and from the tiers after it. */
const APP_TIERS = [
  ['navigation'],
  ['screens'],
  ['modals'],
  ['components', 'hooks'],
  ['atoms', 'services', 'map'],
  ['api', 'storage'],
  ['platform'],
  ['constants', 'i18n', 'utils'],
];

const DEVICE_LIBRARIES = [
  '@bam.tech/react-native-image-resizer',
  '@maplibre/maplibre-react-native',
  '@react-native-clipboard/clipboard',
  '@react-native-community/netinfo',
  'react-native-background-actions',
  'react-native-config',
  'react-native-fs',
  'react-native-geolocation-service',
  'react-native-image-picker',
  'react-native-mmkv',
  'react-native-permissions',
  'react-native-share',
];

const tierZones = APP_TIERS.flatMap((tier, tierIndex) =>
  APP_TIERS.slice(0, tierIndex)
    .flat()
    .map(higherDirectory => ({
      target: tier.map(directory => `src/${directory}`),
      from: `src/${higherDirectory}`,
      except: ['./routeParams.ts'],
    })),
);

export default defineConfig(
  globalIgnores(['build', 'android', 'ios', 'vendor']),
  js.configs.recommended,
  tseslint.configs.recommendedTypeChecked,
  {
    languageOptions: {
      parserOptions: {
        project: [
          'tsconfig.json',
          'server/tsconfig.json',
          'tsconfig.tooling.json',
        ],
      },
    },
    plugins: {'import-x': importX, 'react-hooks': reactHooks},
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/internal-regex': '^@(test)?/',
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      '@typescript-eslint/consistent-type-definitions': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      // Fakes and Fastify plugins implement asynchronous interfaces without awaiting.
      '@typescript-eslint/require-await': 'off',
      '@typescript-eslint/no-unused-vars': [
        'error',
        {ignoreRestSiblings: true, argsIgnorePattern: '^_'},
      ],
      'import-x/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'internal', ['parent', 'sibling']],
          pathGroups: [{pattern: '@okolica/**', group: 'external'}],
          alphabetize: {order: 'asc'},
          'newlines-between': 'always',
        },
      ],
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/rules-of-hooks': 'error',
    },
  },
  {
    files: ['{src,core,server}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'import-x/no-cycle': ['error', {ignoreExternal: true}],
      'import-x/no-restricted-paths': [
        'error',
        {
          zones: [
            {
              target: ['src', 'core', 'server'],
              from: ['bench', 'dev', 'e2e', 'interop', 'scripts', 'test'],
            },
            {target: ['core', 'server'], from: 'src'},
            {target: ['core', 'src'], from: 'server'},
            ...tierZones,
          ],
        },
      ],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, 'src/platform/native/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: [
            {
              name: 'lucide-react-native',
              allowTypeImports: true,
              message:
                'The root export bundles every icon. Import lucide-react-native/icons/<name>.',
            },
            {
              name: 'react-native',
              importNames: ['Alert'],
              message: 'Use ConfirmSheet or a toast.',
            },
          ],
          patterns: [
            {
              group: [...DEVICE_LIBRARIES, '**/platform/native/**'],
              message: 'Use an interface of src/platform.',
            },
            {
              regex: '^(\\.\\./)+\\w+Screen/',
              message: 'A screen must not import another screen.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['src/screens/**/*.{ts,tsx}'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'ImportDeclaration[source.value=/^@.screens/]',
          message: 'A screen must not import another screen.',
        },
      ],
    },
  },
  {
    files: ['core/**/*.ts'],
    ignores: TEST_FILES,
    rules: {
      'import-x/no-nodejs-modules': 'error',
      'no-restricted-imports': [
        'error',
        {patterns: ['react', 'react-*', '@react-*']},
      ],
    },
  },
  {
    files: [...TEST_FILES, '**/*.{js,cjs}'],
    extends: [tseslint.configs.disableTypeChecked],
    languageOptions: {globals: globals.node},
    rules: {'@typescript-eslint/no-require-imports': 'off'},
  },
);
