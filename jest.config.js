// These packages need Babel for JSX, Flow or TypeScript.
const babelPackages = [
  '.*react-native.*',
  'expo.*',
  '@expo.*',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
];

// These packages are plain JavaScript in ES modules.
const esModulePackages = [
  '@exodus/bytes',
  '@reduxjs/toolkit',
  'echarts',
  'immer',
  'lucide-react-native',
  'react-redux',
  'zrender',
];

// These tests run under both native presets; the others under one.
const crossPlatformTests = [
  '<rootDir>/test/acceptance/*.test.tsx',
  '<rootDir>/**/native/*.test.ts?(x)',
];

function createProject(platform, testMatch) {
  const transformedPackages = [...babelPackages, ...esModulePackages];
  // With `engine`, Babel keeps the syntax that Hermes supports, as it does for a phone.
  const caller = { name: 'metro', bundler: 'jest', platform, engine: 'hermes' };
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/test'],
    testMatch,
    transform: {
      [`/node_modules/(${esModulePackages.join('|')})/.+\\.m?js$`]:
        '<rootDir>/test/transformEsModule.js',
      '\\.[jt]sx?$': ['babel-jest', { caller }],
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
