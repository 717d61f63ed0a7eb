const { availableParallelism } = require('node:os');

const androidPreset = require('jest-expo/android/jest-preset');
const iosPreset = require('jest-expo/ios/jest-preset');

const SCRIPT_PATTERN = '\\.[jt]sx?$';

/** Prefixes of the packages that ship ES modules, JSX or Flow, which Node cannot load. */
const UNTRANSPILED_PACKAGES = [
  '@expo',
  '@firebase/firestore',
  '@formatjs',
  '@gorhom',
  '@react-native',
  '@shopify/flash-list',
  'country-to-currency',
  'expo',
  'kdbush',
  'lucide-react-native',
  'nativewind',
  'react-native',
  'standard-navigation',
  'stemmer',
  'supercluster',
];

const sharedOptions = {
  cacheDirectory: '<rootDir>/.cache/jest',
  modulePathIgnorePatterns: ['<rootDir>/(\\.cache|dist|functions/lib|functions/node_modules)/'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  transformIgnorePatterns: [
    `/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
    '/node_modules/(react-native-reanimated/plugin|@react-native/babel-preset)/',
  ],
};

function createBabelTransform(preset) {
  const [transformer, options] = preset.transform[SCRIPT_PATTERN];
  // Jest cannot run a native import() without Node's experimental VM modules.
  const babelTransform = [transformer, { ...options, plugins: ['dynamic-import-node'] }];
  return { [SCRIPT_PATTERN]: babelTransform, '\\.mjs$': babelTransform };
}

function createNodeProject(displayName, testPattern) {
  return {
    ...sharedOptions,
    displayName,
    testMatch: [`<rootDir>/${testPattern}`],
    transform: createBabelTransform(iosPreset),
    setupFilesAfterEnv: ['<rootDir>/tests/support/jest/setUpTests.ts'],
  };
}

function createNativeProject(displayName, testPattern, { watchPlugins, ...preset }) {
  return {
    ...preset,
    ...sharedOptions,
    displayName,
    testMatch: [`<rootDir>/${testPattern}`],
    testEnvironment: '<rootDir>/tests/support/jest/nativeEnvironment.js',
    resolver: '<rootDir>/tests/support/jest/nativeResolver.js',
    transform: { ...preset.transform, ...createBabelTransform(preset) },
    moduleNameMapper: {
      '\\.css$': '<rootDir>/tests/support/mocks/stylesheet.js',
      '\\.tsv$': '<rootDir>/tests/support/mocks/textAsset.js',
      ...preset.moduleNameMapper,
    },
    setupFiles: [...preset.setupFiles, 'react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: [
      '<rootDir>/tests/support/jest/setUpTests.ts',
      '<rootDir>/tests/support/jest/setUpNativeTests.ts',
    ],
  };
}

const ACCEPTANCE_PATTERN = 'tests/acceptance/**/*.test.{ts,tsx}';

module.exports = {
  // The emulators need a core of their own, but workers also spend time waiting for them.
  maxWorkers: availableParallelism() >= 4 ? 3 : 2,
  testTimeout: 120_000,
  projects: [
    createNodeProject('unit', '!(tests)/**/*.test.ts'),
    createNativeProject('component', '!(tests)/**/*.test.tsx', iosPreset),
    createNodeProject('rules', 'tests/rules/**/*.test.ts'),
    createNodeProject('functions', 'tests/functions/**/*.test.ts'),
    createNativeProject('ios', ACCEPTANCE_PATTERN, iosPreset),
    createNativeProject('android', ACCEPTANCE_PATTERN, androidPreset),
  ],
};
