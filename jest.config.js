const TRANSFORMED_PACKAGES = [
  '@react-native',
  '@react-navigation',
  'react-native',
  'standard-navigation',
];

module.exports = {
  preset: '@react-native/jest-preset',
  testMatch: ['<rootDir>/__tests__/**/*.test.{ts,tsx}'],
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup', './jest.setup.js'],
  // Each entry is a name prefix of packages that ship untranspiled source.
  transformIgnorePatterns: [
    `node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
  ],
  // With a cold cache, the first render in a file also transforms React Native.
  testTimeout: 120000,
};
