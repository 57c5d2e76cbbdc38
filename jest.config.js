const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const ESM_PACKAGES = ['supercluster', 'kdbush'];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/**/*.test.ts?(x)'],
    modulePathIgnorePatterns: ['<rootDir>/server/(node_modules|dist)/', '<rootDir>/scripts/'],
    testPathIgnorePatterns: ['/node_modules/', '<rootDir>/server/'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${ESM_PACKAGES.join('|')}|`),
    ),
    setupFilesAfterEnv: ['<rootDir>/tests/support/nativeModuleMocks.ts'],
  };
}

module.exports = { projects: ['ios', 'android'].map(createProject), testTimeout: 60_000 };
