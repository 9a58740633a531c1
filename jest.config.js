const untranspiled = [
  'react-native',
  '@react-native',
  '@react-navigation',
  '@gorhom',
  '@shopify/flash-list',
  '@notifee',
  '@dr.pogodin',
  '@sayem314',
  'react-redux',
  'react-error-boundary',
  '@reduxjs',
  'immer',
  'uuid',
];

const on = platform => ({
  displayName: platform,
  preset: '@react-native/jest-preset',
  haste: {defaultPlatform: platform, platforms: ['android', 'ios', 'native']},
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['<rootDir>/src', '<rootDir>/tests'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/tests/support/setup.ts'],
  transformIgnorePatterns: [`node_modules/(?!${untranspiled.join('|')})`],
});

module.exports = {
  // Every test that draws a screen runs as both phones.
  projects: [on('ios'), {...on('android'), testMatch: ['**/*.test.tsx']}],
  testTimeout: 60000,
  // A worker keeps every suite's modules. At 2 GB it cannot exit in the half second that Jest allows.
  workerIdleMemoryLimit: '600MB',
};
