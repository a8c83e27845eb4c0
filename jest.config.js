const { availableParallelism } = require('node:os');

const moduleNameMapper = { '^@/(.*)$': '<rootDir>/$1' };
const modulePathIgnorePatterns = ['<rootDir>/build/', '<rootDir>/dev/functions/lib/'];

const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@sentry/react-native',
  '@gorhom',
  '@noble',
  'gifted-charts-core',
];

function createPhoneProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    moduleNameMapper,
    modulePathIgnorePatterns,
    resolver: '<rootDir>/test/jest/resolver.js',
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
    setupFilesAfterEnv: ['<rootDir>/test/jest/setupPhone.js'],
  };
}

module.exports = {
  // Contending transactions take several seconds in the emulator.
  testTimeout: 120_000,
  maxWorkers: Math.min(3, availableParallelism()),
  workerIdleMemoryLimit: '2GB',
  projects: [
    {
      displayName: 'node',
      testMatch: ['<rootDir>/**/*.test.ts'],
      moduleNameMapper,
      modulePathIgnorePatterns,
      transform: { '\\.(tsx?|js)$': '<rootDir>/test/jest/esbuildTransformer.js' },
      transformIgnorePatterns: ['/node_modules/(?!@noble|iconv-lite)'],
    },
    createPhoneProject('ios', ['<rootDir>/**/*.test.tsx']),
    createPhoneProject('android', ['<rootDir>/test/acceptance/*.test.tsx']),
  ],
};
