const { transformIgnorePatterns } = require('jest-expo/jest-preset');
const { dirname, join } = require('node:path');

// Jest loads CommonJS only, so packages that are ES modules are compiled too.
const COMPILED = [
  '@gorhom',
  '@shopify',
  'd3-',
  'i18n-js',
  'make-plural',
  'suncalc',
  'standard-navigation',
];

module.exports = {
  displayName: 'frontend',
  preset: 'jest-expo',
  // Fakes of native packages are in tests/__mocks__.
  roots: ['<rootDir>/src', '<rootDir>/tests'],
  resolver: 'react-native-worklets/jest/resolver.js',
  transform: {
    '\\.[cm]?[jt]sx?$': [
      'babel-jest',
      {
        presets: ['babel-preset-expo'],
        plugins: ['@babel/plugin-transform-dynamic-import'],
        caller: { name: 'metro', bundler: 'metro', platform: 'ios' },
      },
    ],
  },
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', `(?!(${COMPILED.join('|')}|`),
  ),
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@assets/(.*)$': '<rootDir>/assets/$1',
    // Tests call the real API, which only the Node build of axios can do here.
    '^axios$': join(
      dirname(require.resolve('axios/package.json')),
      'dist/node/axios.cjs',
    ),
  },
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '<rootDir>/../scripts/seed-properties.js',
  ],
  setupFilesAfterEnv: ['<rootDir>/tests/support/phone.ts'],
};
