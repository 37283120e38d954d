const { availableParallelism } = require('node:os');

const RUNTIME_TESTS = ['**/test/runtime/**/*.test.ts', '**/src/{stores,sync,runtime}/**/*.test.ts'];
const ANDROID_TESTS = ['**/*.android.test.{ts,tsx}'];
const ACCEPTANCE_TESTS = ['**/test/acceptance/**/*.test.{ts,tsx}'];

/** Name prefixes of the packages that are published as ES modules, Flow or TypeScript. */
const UNCOMPILED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  '@sentry/react-native',
  'standard-navigation',
];

function createTransform(caller) {
  return {
    '\\.[jt]sx?$': ['babel-jest', { caller: { name: 'metro', bundler: 'jest', ...caller } }],
  };
}

function createPlatformProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    resolver: 'react-native-worklets/jest/resolver',
    transform: createTransform({ platform, engine: 'hermes', supportsReactCompiler: true }),
    transformIgnorePatterns: [
      `/node_modules/(?!${UNCOMPILED_PACKAGES.join('|')})`,
      '/node_modules/(react-native-(reanimated|worklets)/plugin|@react-native/babel-preset)/',
    ],
    setupFilesAfterEnv: [
      '<rootDir>/test/setup/libraryMocks.ts',
      '<rootDir>/test/setup/testingLibrary.ts',
      '<rootDir>/test/setup/cleanup.ts',
    ],
  };
}

/** @type {import('jest').Config} */
module.exports = {
  globalSetup: '<rootDir>/test/setup/startTestServer.mjs',
  globalTeardown: '<rootDir>/test/setup/stopTestServer.mjs',
  // With an empty cache, the first test of a file also compiles the modules that it loads.
  testTimeout: 180_000,
  // The default leaves one core idle. The upper bound limits memory and database connections.
  maxWorkers: Math.min(availableParallelism(), 4),
  projects: [
    createPlatformProject('ios', [
      '**/*.test.{ts,tsx}',
      ...[...RUNTIME_TESTS, ...ANDROID_TESTS].map((pattern) => `!${pattern}`),
    ]),
    createPlatformProject('android', [...ACCEPTANCE_TESTS, ...ANDROID_TESTS]),
    {
      displayName: 'runtime',
      testEnvironment: 'node',
      testMatch: RUNTIME_TESTS,
      transform: createTransform({ platform: 'web', isServer: true }),
      setupFilesAfterEnv: ['<rootDir>/test/setup/cleanup.ts'],
    },
  ],
};
