const createProject = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  testMatch: ['<rootDir>/test/integration/**/*.test.{ts,tsx}'],
  modulePathIgnorePatterns: ['<rootDir>/dev/package.json'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/support/jestSetup.ts'],
});

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  testTimeout: 60_000,
};
