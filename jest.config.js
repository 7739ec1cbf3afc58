// Set before the workers start, so that formatted times are the same on every machine.
process.env.TZ = 'Europe/Helsinki';

const UNIT_TEST_DIRECTORIES = ['<rootDir>/test/lib/', '<rootDir>/test/stores/'];
const RELEASE_TEST_DIRECTORY = '<rootDir>/test/release/';

/** The other whole-app tests assert nothing platform-specific, so they run as iOS only. */
const ANDROID_TESTS = [
  '<rootDir>/test/{acceptance,hooks,services}/**/*.test.ts?(x)',
  '<rootDir>/test/app/{overlays,quickActions,screenReader,settings/preferences}.test.tsx',
];

/** Name prefixes of the packages that ship ES modules, JSX, Flow or TypeScript. */
const TRANSFORMED_PACKAGES = [
  '@expo',
  '@gorhom',
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  'cheap-ruler',
  'dom-serializer',
  'domelementtype',
  'domhandler',
  'domutils',
  'entities',
  'expo',
  'htmlparser2',
  'kdbush',
  'react-native',
  'standard-navigation',
  'supercluster',
];

const sharedConfig = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/server/', '<rootDir>/dist/'],
  setupFilesAfterEnv: ['<rootDir>/test/setup/failOnConsole.ts'],
  transformIgnorePatterns: [
    `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
    '/node_modules/@react-native/babel-preset/',
  ],
};

function createPlatformProject(platform, testMatch) {
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    testPathIgnorePatterns: [
      ...UNIT_TEST_DIRECTORIES,
      RELEASE_TEST_DIRECTORY,
      '<rootDir>/test/e2e/',
    ],
    resolver: 'react-native-worklets/jest/resolver.js',
    moduleNameMapper: {
      ...sharedConfig.moduleNameMapper,
      // Metro resolves this entry to its source; the compiled copy has no worklets.
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/setup/nativeMocks.ts'],
  };
}

/** @type {import('jest').Config} */
module.exports = {
  // The first whole-app render of a run includes the transformation of lazily required modules.
  testTimeout: 60_000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'unit',
      testMatch: UNIT_TEST_DIRECTORIES.map((directory) => `${directory}**/*.test.ts`),
    },
    createPlatformProject('ios', ['<rootDir>/test/**/*.test.ts?(x)']),
    createPlatformProject('android', ANDROID_TESTS),
    {
      ...sharedConfig,
      displayName: 'release',
      globalSetup: `${RELEASE_TEST_DIRECTORY}prebuild.ts`,
      testMatch: [`${RELEASE_TEST_DIRECTORY}**/*.test.ts`],
    },
  ],
};
