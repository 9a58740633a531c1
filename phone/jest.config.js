const platforms = require('./setup/platforms');

module.exports = {
  globalSetup: './setup/buildBundles.mjs',
  projects: platforms.map(platform => ({
    displayName: platform.name,
    rootDir: `${__dirname}/..`,
    roots: ['<rootDir>/phone'],
    testEnvironment: '<rootDir>/phone/setup/environment.mjs',
    testPathIgnorePatterns: platform.name === 'ios' ? ['\\.android\\.'] : [],
    globals: {platform},
  })),
  testTimeout: 180000,
  // Each launch is a whole engine, which Node is slow to free.
  workerIdleMemoryLimit: '400MB',
};
