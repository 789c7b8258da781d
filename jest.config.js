// These packages ship ES modules or untranspiled source.
const transformedPackages = [
  '.*react-native.*',
  'expo.*',
  '@expo.*',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  '@exodus/bytes',
  'echarts',
  'zrender',
  'immer',
  '@reduxjs/toolkit',
  'react-redux',
];

// These tests run under both native presets; the others under one.
const crossPlatformTests = [
  '<rootDir>/test/acceptance/*.test.tsx',
  '<rootDir>/**/native/*.test.ts?(x)',
];

function createProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/test'],
    testMatch,
    transform: {
      '\\.mjs$': ['babel-jest', { caller: { name: 'metro', bundler: 'metro', platform } }],
    },
    transformIgnorePatterns: [`/node_modules/(?!(${transformedPackages.join('|')})/)`],
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/setupGlobals.ts'],
  };
}

module.exports = {
  projects: [
    createProject('android', ['<rootDir>/**/*.test.ts?(x)']),
    createProject('ios', crossPlatformTests),
  ],
  // The first render of a file transpiles React Native's lazily loaded modules.
  testTimeout: 120_000,
  // The default leaves one core idle, which on a two-core machine is half of it.
  maxWorkers: '100%',
};
