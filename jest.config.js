// Expected dates and times are written in this zone.
process.env.TZ = 'UTC';

function createProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/app', '<rootDir>/src', '<rootDir>/tests'],
    testMatch,
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFilesAfterEnv: ['<rootDir>/tests/support/setup.ts'],
    clearMocks: true,
    // The preset's list, plus @gorhom, whose worklets need Babel, and the ESM-only packages.
    transformIgnorePatterns: [
      '/node_modules/(?!(@?react-native|@?expo|@gorhom|standard-navigation|geodesy))',
      '/node_modules/@react-native/babel-preset/',
    ],
    moduleNameMapper: {
      // expo-router's testing library installs this mock, which breaks the bottom sheet.
      '^react-native-reanimated/mock$': '<rootDir>/tests/support/realReanimated.ts',
    },
  };
}

module.exports = {
  testTimeout: 120_000,
  // Jest kills a worker that takes over 500 ms to exit, as one with a heap of 1 GB can.
  workerIdleMemoryLimit: '512MB',
  projects: [
    createProject('ios', ['<rootDir>/tests/**/*.test.{ts,tsx}']),
    createProject('android', ['<rootDir>/tests/{screens,services}/**/*.test.{ts,tsx}']),
  ],
};
