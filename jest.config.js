const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const createProject = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  testMatch: ['<rootDir>/test/integration/**/*.test.{ts,tsx}'],
  // Metro bundles the bottom sheet from source, which Babel needs in order to find its worklets.
  moduleNameMapper: { '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src' },
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', '(?!(@gorhom|'),
  ),
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/support/jestSetup.ts'],
});

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  maxWorkers: '100%',
  testTimeout: 120_000,
};
