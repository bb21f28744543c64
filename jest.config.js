const { availableParallelism } = require('node:os');

const expoPreset = require('jest-expo/jest-preset');

function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/tests', '<rootDir>/src', '<rootDir>/dev'],
    testMatch: ['<rootDir>/tests/**/*.test.js'],
    testPathIgnorePatterns: ['<rootDir>/tests/browser/'],
    setupFilesAfterEnv: ['<rootDir>/tests/support/setup.js'],
    moduleNameMapper: {
      // The build that axios offers to React Native needs XMLHttpRequest, which Node lacks.
      '^axios$': require.resolve('axios'),
      // Metro adds the scale suffix itself.
      '/assets/markers/(.+)\\.png$': '<rootDir>/assets/markers/$1@3x.png',
    },
    transformIgnorePatterns: expoPreset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('.pnpm|', '.pnpm|@shopify/flash-list|fast-check|pure-rand|'),
    ),
  };
}

// Test workers inherit it: literal times in tests are Italian times.
process.env.TZ = 'Europe/Rome';

module.exports = {
  projects: [createPlatformProject('ios'), createPlatformProject('android')],
  testTimeout: 120_000,
  // A worker that runs an acceptance test also runs a server.
  maxWorkers: Math.min(availableParallelism(), 4),
};
