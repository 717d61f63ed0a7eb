const { availableParallelism } = require('node:os');

const androidPreset = require('jest-expo/android/jest-preset');
const iosPreset = require('jest-expo/ios/jest-preset');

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

/** Every package but React Native's own, whose Flow syntax only Babel reads. */
const NON_FLOW_PACKAGE_PATTERN = '/node_modules/(?!@?react-native/).+\\.m?[jt]sx?$';

const sharedOptions = {
  cacheDirectory: '<rootDir>/.cache/jest',
  modulePathIgnorePatterns: ['<rootDir>/(\\.cache|dist|functions/lib|functions/node_modules)/'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  transformIgnorePatterns: [
    `/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
    '/node_modules/(react-native-reanimated/plugin|@react-native/babel-preset)/',
  ],
};

/** For every project whose tests use the Firebase client SDK; see nativeResolver.js. */
const nativeFirebaseOptions = {
  testEnvironment: '<rootDir>/tests/support/jest/nativeEnvironment.js',
  resolver: '<rootDir>/tests/support/jest/nativeResolver.js',
};

/** Jest applies the first pattern that matches. */
function createTransform(preset, platform) {
  return {
    [NON_FLOW_PACKAGE_PATTERN]: [
      '<rootDir>/tests/support/jest/packageTransformer.js',
      { platform },
    ],
    ...preset.transform,
  };
}

function createNodeProject(displayName, testPattern) {
  return {
    ...sharedOptions,
    displayName,
    testMatch: [`<rootDir>/${testPattern}`],
    transform: createTransform(iosPreset, 'ios'),
    setupFilesAfterEnv: ['<rootDir>/tests/support/jest/setUpTests.ts'],
  };
}

function createNativeProject(platform, testPatterns, { watchPlugins, ...preset }) {
  return {
    ...preset,
    ...sharedOptions,
    displayName: platform,
    testMatch: testPatterns.map((pattern) => `<rootDir>/${pattern}`),
    ...nativeFirebaseOptions,
    transform: createTransform(preset, platform),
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

const COMPONENT_PATTERN = '!(tests)/**/*.test.tsx';
const ACCEPTANCE_PATTERN = 'tests/acceptance/**/*.test.{ts,tsx}';
const SPECIFICATION_PATTERN = 'tests/acceptance/specification/*.test.ts';

module.exports = {
  // The emulators need a core of their own, but workers also spend time waiting for them.
  maxWorkers: availableParallelism() >= 4 ? 3 : 2,
  testTimeout: 120_000,
  projects: [
    createNodeProject('unit', '!(tests)/**/*.test.ts'),
    { ...createNodeProject('rules', 'tests/rules/**/*.test.ts'), ...nativeFirebaseOptions },
    { ...createNodeProject('functions', 'tests/functions/**/*.test.ts'), ...nativeFirebaseOptions },
    createNativeProject('ios', [ACCEPTANCE_PATTERN, COMPONENT_PATTERN], iosPreset),
    createNativeProject('android', [SPECIFICATION_PATTERN], androidPreset),
  ],
};
