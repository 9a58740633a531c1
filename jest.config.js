const untranspiled = [
  'react-native',
  '@react-native',
  '@react-navigation',
  '@gorhom',
  '@shopify/flash-list',
  '@notifee',
  '@dr.pogodin',
  'react-redux',
  'react-error-boundary',
  '@reduxjs',
  'immer',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['<rootDir>/src', '<rootDir>/tests'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/tests/support/setup.ts'],
  transformIgnorePatterns: [`node_modules/(?!${untranspiled.join('|')})`],
  moduleNameMapper: {
    // As Metro does: the prebuilt copy's gestures cannot be made into worklets.
    '^(react-native-gesture-handler)/(ReanimatedSwipeable)$':
      '$1/src/components/$2',
  },
  testTimeout: 60000,
};
