const [, ...presetIgnorePatterns] = require('jest-expo/jest-preset').transformIgnorePatterns;

/** Name prefixes of the packages that ship ES modules, JSX or worklets. */
const UNTRANSPILED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@gorhom',
  '@shopify/flash-list',
  'standard-navigation',
  'uuid',
];

/** Returns a Jest project that runs `testMatch` under the jest-expo preset of `platform`. */
function createProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    // Selects the JavaScript implementation of react-native-worklets; it affects no other package.
    resolver: 'react-native-worklets/jest/resolver',
    roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/modules'],
    setupFilesAfterEnv: ['<rootDir>/jest.setup.ts'],
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`, ...presetIgnorePatterns],
    testEnvironment: '<rootDir>/dev/testing/timeZoneEnvironment.js',
    testMatch,
  };
}

module.exports = {
  // Screen tests (.tsx) run on both platforms. Rules and use cases (.ts) have no platform code and run once.
  projects: [createProject('ios', ['**/*.test.{ts,tsx}']), createProject('android', ['**/*.test.tsx'])],
  // The first render of the route tree transforms about 2,000 modules when the cache is cold.
  testTimeout: 240_000,
  // A worker that has grown to 1 GB takes longer to exit than the 500 ms after which Jest reports a leak.
  workerIdleMemoryLimit: '300MB',
};
