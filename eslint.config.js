import js from '@eslint/js';
import reactNative from '@react-native/eslint-config/flat';
import globals from 'globals';

// Plain JavaScript: the default parser refuses Flow and TypeScript syntax.
const plainReactNative = reactNative.filter(
  (part) => !part.languageOptions?.parser,
);

const MOBILE = 'apps/mobile';
const OTHER_APPS = {
  regex:
    '^@telehealth/(mobile|console|server)|\\.\\./(apps/)?(mobile|console|server)/',
  message: 'Apps import packages, and never each other.',
};
const DEVICE_LIBRARIES = {
  regex:
    '^(@notifee/|@sentry/|@dr.pogodin/|@react-native-(community|documents|async-storage)/|expo-|react-native-(keychain|permissions|image-picker|pdf|blob-util|share|maps|video|webrtc|incall-manager|localize)$)',
  message: 'Device libraries are imported only in services/device.',
};
const above = (...layers) => ({
  regex: `\\.\\./(${layers.join('|')})(/|$)`,
  message: 'Imports run one way: screens, components, hooks, store, services.',
});
const forbid = (files, ...patterns) => ({
  files,
  ignores: ['**/*.test.js'],
  rules: {
    'no-restricted-imports': ['error', {patterns: [OTHER_APPS, ...patterns]}],
  },
});

export default [
  {
    ignores: [
      '**/dist/',
      '.cache/',
      '**/.expo/',
      'data/',
      'test-results/',
      `${MOBILE}/{android,ios}/`,
    ],
  },
  js.configs.recommended,
  ...plainReactNative,
  {
    files: ['**/*.{js,jsx}'],
    languageOptions: {parserOptions: {ecmaFeatures: {jsx: true}}},
    rules: {
      'no-unused-vars': [
        'error',
        {argsIgnorePattern: '^_', ignoreRestSiblings: true},
      ],
      'react/jsx-uses-vars': 'error',
      'react/react-in-jsx-scope': 'off',
    },
  },
  {
    files: [
      '*.js',
      '{bin,scripts,bench,e2e}/**',
      'apps/server/**',
      'apps/*/*.config.js',
      '**/testing/**',
      '**/*.test.js',
    ],
    languageOptions: {globals: globals.node},
  },
  {files: [`${MOBILE}/testing/**`], languageOptions: {globals: globals.jest}},
  {
    files: ['apps/console/**', 'e2e/**', 'packages/client/**', '**/*.web.js'],
    languageOptions: {globals: globals.browser},
  },
  // Playwright's fixtures are not React hooks, and the console is not native.
  {
    files: ['e2e/**'],
    rules: {'react-hooks/rules-of-hooks': 'off', 'no-empty-pattern': 'off'},
  },
  {
    files: ['apps/console/**'],
    rules: {
      'react-native/no-inline-styles': 'off',
      'react/no-unstable-nested-components': ['warn', {allowAsProps: true}],
    },
  },

  forbid(['apps/*/src/**', 'packages/client/src/**']),
  forbid(['packages/rules/src/**'], {
    regex: '^(node:|axios|react|@telehealth/client)',
    message: 'Rules are pure: no I/O.',
  }),
  forbid([`${MOBILE}/src/**`], DEVICE_LIBRARIES),
  forbid([`${MOBILE}/src/components/**`], DEVICE_LIBRARIES, above('screen')),
  forbid(
    [`${MOBILE}/src/hook/**`],
    DEVICE_LIBRARIES,
    above('screen', 'components'),
  ),
  forbid(
    [`${MOBILE}/src/store/**`],
    DEVICE_LIBRARIES,
    above('screen', 'components', 'hook'),
  ),
  forbid(
    [`${MOBILE}/src/services/**`],
    DEVICE_LIBRARIES,
    above('screen', 'components', 'hook', 'store'),
  ),
  forbid(
    [`${MOBILE}/src/services/device/**`],
    above('screen', 'components', 'hook', 'store'),
  ),
];
