/** Packages that Jest resolves to ES modules, Flow or TypeScript. */
const transformedPackages = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@litertjs',
  '@react-navigation',
  '@shopify/flash-list',
  'immer',
  'p-queue',
  'p-timeout',
  'react-redux',
  'three',
];

/** @type {import('jest').Config} */
module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-worklets/jest/resolver.js',
  testMatch: ['**/*.test.ts?(x)'],
  modulePathIgnorePatterns: ['<rootDir>/(server|ios|android)/'],
  transformIgnorePatterns: [`node_modules/(?!(${transformedPackages.join('|')})/)`],
  setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/dev/testing/setUpJest.ts'],
  // The default leaves one core idle, which halves the speed on two.
  maxWorkers: '100%',
  testTimeout: 30_000,
};
