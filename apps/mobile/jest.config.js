const fs = require('node:fs');
const path = require('node:path');

// testing/fakes/NAME.js stands in for the package NAME in every test.
const fakesFolder = path.join(__dirname, 'testing/fakes');
const fakes = Object.fromEntries(
  fs
    .readdirSync(fakesFolder, {recursive: true})
    .filter((file) => file.endsWith('.js'))
    .map((file) => [`^${file.slice(0, -3)}$`, path.join(fakesFolder, file)]),
);

const ES_MODULES = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  'standard-navigation',
  'expo[^/]*',
  '@expo[^/]*',
  '@rneui',
  '@reduxjs',
  'react-redux',
  'immer',
  '@noble',
  '@sentry',
  '@notifee',
];

const platform = process.env.PLATFORM ?? 'android';

module.exports = {
  displayName: platform,
  preset: '@react-native/jest-preset',
  haste: {defaultPlatform: platform, platforms: ['android', 'ios', 'native']},
  resolver: 'react-native-reanimated/jest/resolver',
  moduleNameMapper: fakes,
  transform: {
    '\\.(m?js|tsx?)$': '<rootDir>/testing/transformer.js',
  },
  transformIgnorePatterns: [`node_modules/(?!(${ES_MODULES.join('|')})/)`],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/testing/setup.js'],
  testMatch: ['<rootDir>/**/*.test.js'],
  // With a cold cache, the first test to open a screen also compiles it.
  testTimeout: 180_000,
};
