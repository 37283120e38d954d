import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import expoConfig from 'eslint-config-expo/flat.js';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/test/**'];

const developmentCode = {
  regex: '^\\..*/(dev|test)(/|$)',
  message: 'src/ must not import dev/ or test/.',
};
const serverCode = {
  regex: '(^@platesift|\\.\\.|apps)/server(/|$)',
  message: 'The phone app reaches the server only through HTTP.',
};
const mobileCode = {
  regex: '(^@platesift|\\.\\.|apps)/mobile(/|$)',
  message: 'The server must not import the phone app.',
};
const platformModules = {
  regex: '^(node:|react|expo|@expo/|@react-|axios$|fs$|path$|crypto$)',
  message: 'The domain package performs no I/O and imports no React, Node or Expo module.',
};
const screenModules = {
  regex: '(^@|\\.\\.)/screens/|^(\\.\\./)+[A-Z]\\w*/',
  caseSensitive: true,
  message: 'Only src/navigation imports a screen directory. Move shared code to src/features.',
};
const statefulModules = {
  regex: '(^@|\\.\\.)/(api|stores|sync|runtime|features)/',
  message: 'src/components must not use stores, the API or features.',
};
const nativeAdapters = {
  regex: '/services/native(/|$)',
  message: 'Only entry points import native adapters.',
};
const userInterfaceModules = {
  regex: '^(@/|react$|react-native|expo|@expo/|@react-)',
  message: 'The runtime also runs under Node: use relative imports and no React Native module.',
};
const dateFnsIndex = {
  regex: '^date-fns$',
  message: 'Import date-fns/<function>: Metro bundles every module that the index exports.',
};

function restrictImports(files, patterns, ignores = []) {
  return {
    files,
    ignores: [...TEST_FILES, ...ignores],
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

const mobilePatterns = [developmentCode, serverCode, nativeAdapters, dateFnsIndex];

const missingHermesBuiltIns = [
  { property: 'toSorted' },
  { property: 'throwIfAborted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  ...[
    'PluralRules',
    'RelativeTimeFormat',
    'ListFormat',
    'Segmenter',
    'DisplayNames',
    'DurationFormat',
    'Locale',
  ].map((property) => ({ object: 'Intl', property })),
].map((builtIn) => ({ ...builtIn, message: 'Hermes does not implement this built-in.' }));

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/']),
  {
    files: ['apps/mobile/**'],
    extends: [expoConfig],
    settings: { 'import/resolver': { typescript: { project: 'apps/mobile' } } },
    // tsc checks exports; these rules would parse every imported package again.
    rules: {
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  js.configs.recommended,
  { files: ['**/*.{js,mjs,cjs}'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [tseslint.configs.strict],
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['{apps,packages,tools}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: {
      parserOptions: {
        project: ['./apps/*/tsconfig.json', './packages/*/tsconfig.json', './tools/tsconfig.json'],
        tsconfigRootDir: import.meta.dirname,
      },
    },
    rules: {
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      // Event handlers such as those of `useAsyncAction` return a promise that never rejects.
      '@typescript-eslint/no-misused-promises': ['error', { checksVoidReturn: false }],
    },
  },
  {
    files: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': 'off',
      '@typescript-eslint/no-non-null-assertion': 'off',
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
  {
    files: ['apps/mobile/**/*.{ts,tsx}', 'packages/domain/**/*.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-properties': ['error', ...missingHermesBuiltIns],
      'no-restricted-globals': [
        'error',
        { name: 'crypto', message: 'Hermes has no crypto global.' },
      ],
    },
  },
  restrictImports(
    ['packages/domain/src/**'],
    [developmentCode, platformModules, serverCode, mobileCode, dateFnsIndex],
  ),
  restrictImports(['apps/server/dev/**'], [mobileCode]),
  restrictImports(['apps/server/src/**'], [developmentCode, mobileCode]),
  restrictImports(['apps/mobile/dev/**'], [serverCode]),
  restrictImports(['apps/mobile/index.ts'], [developmentCode, serverCode]),
  restrictImports(['apps/mobile/src/**'], [...mobilePatterns, screenModules]),
  restrictImports(['apps/mobile/src/navigation/**'], mobilePatterns),
  restrictImports(
    ['apps/mobile/src/components/**'],
    [...mobilePatterns, screenModules, statefulModules],
  ),
  restrictImports(
    ['apps/mobile/src/{runtime,stores,sync}/**'],
    [...mobilePatterns, userInterfaceModules],
  ),
);
