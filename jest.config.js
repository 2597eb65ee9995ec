const { availableParallelism } = require('node:os');

/** Name prefixes of the packages that ship untranspiled code or only ES modules. */
const TRANSFORMED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@sentry/react-native',
  'standard-navigation',
  'supercluster',
  'kdbush',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/dev/fakes', '<rootDir>/tests'],
    testMatch: ['<rootDir>/tests/**/*.test.ts?(x)'],
    setupFiles: ['<rootDir>/tests/support/mockNativeModules.ts'],
    setupFilesAfterEnv: ['<rootDir>/tests/support/setUpTests.ts'],
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
    moduleNameMapper: {
      '^@/assets/(.*)$': '<rootDir>/assets/$1',
      '^@/(.*)$': '<rootDir>/src/$1',
      // The React Native build of axios needs XMLHttpRequest, which Node lacks.
      '^axios$': require.resolve('axios'),
    },
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  // The first test of a file also transforms the whole app.
  testTimeout: 240_000,
  // Each worker runs its own server with its own database connections.
  maxWorkers: Math.min(availableParallelism(), 4),
  workerIdleMemoryLimit: '1GB',
};
