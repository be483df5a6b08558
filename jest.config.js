// These packages publish ES modules, JSX or Flow. Each entry is a package name prefix.
const UNCOMPILED_PACKAGE_PREFIXES = [
  '@gorhom',
  '@noble',
  '@notifee',
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  'echarts',
  'iconsax-react-nativejs',
  'nativewind',
  'react-native',
  'uuid',
  'zrender',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['<rootDir>/src', '<rootDir>/dev'],
  testMatch: ['**/*.test.{js,ts,tsx}'],
  setupFilesAfterEnv: ['<rootDir>/jest.setup.js'],
  transformIgnorePatterns: [`node_modules/(?!${UNCOMPILED_PACKAGE_PREFIXES.join('|')})`],
  // React Native loads its modules lazily, so the first test of a file also pays for Babel.
  testTimeout: 60_000,
};
