// Without this, Expo replaces the global fetch with one that needs a native module.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

const untranspiledPackages = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@sentry/react-native',
  '@reduxjs/toolkit',
  'immer',
  'react-redux',
  'msw',
  'rettime',
  'until-async',
  '@open-draft',
];

function createProject(platform, testMatch) {
  return {
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/tests'],
    testMatch,
    moduleNameMapper: { '^~/(.*)$': '<rootDir>/src/$1' },
    transform: {
      '\\.[jt]sx?$': ['babel-jest', { caller: { name: 'metro', bundler: 'metro', platform } }],
      '\\.mjs$': 'babel-jest',
    },
    transformIgnorePatterns: [`/node_modules/(?!${untranspiledPackages.join('|')})`],
    setupFilesAfterEnv: ['<rootDir>/tests/support/setup.ts'],
  };
}

// `*.test.ts` runs as iOS, `*.android.test.ts` as Android, and `*.native.test.ts` as both.
module.exports = {
  testTimeout: 60_000,
  projects: [
    createProject('ios', ['**/*.test.ts?(x)', '!**/*.android.test.ts?(x)']),
    createProject('android', ['**/*.(android|native).test.ts?(x)']),
  ],
};
