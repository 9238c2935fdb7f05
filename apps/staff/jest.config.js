const ES_MODULES =
  '(jest-)?react-native|@react-native|expo|@expo|@react-navigation|@sentry|@iconify-icons|uuid|p-limit|yocto-queue|gifted-charts-core';

module.exports = {
  testTimeout: 60_000,
  projects: ['ios', 'android'].map((platform) => ({
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch: ['<rootDir>/**/*.test.tsx'],
    setupFilesAfterEnv: ['<rootDir>/testing/setup.ts'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
    transformIgnorePatterns: [`node_modules/(?!${ES_MODULES})`],
  })),
};
