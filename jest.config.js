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

// Transpiling is most of a first run, and these files of the packages above are CommonJS already.
const precompiledFiles = [
  '/lib/commonjs/.+\\.js$',
  '/msw/lib/.+\\.js$',
  '/react-native/Libraries/Renderer/implementations/',
];

function createBabelOptions(platform) {
  return {
    // Reanimated is mocked, so no worklet runs.
    presets: [['babel-preset-expo', { reanimated: false, worklets: false }]],
    caller: { name: 'metro', bundler: 'metro', engine: 'hermes', platform },
    babelrc: false,
    browserslistConfigFile: false,
    configFile: false,
  };
}

function createProject(platform, testMatch) {
  const transformer = ['babel-jest', createBabelOptions(platform)];
  return {
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/tests'],
    testMatch,
    moduleNameMapper: { '^~/(.*)$': '<rootDir>/src/$1' },
    transform: { '\\.[jt]sx?$': transformer, '\\.mjs$': transformer },
    transformIgnorePatterns: [
      `/node_modules/(?!${untranspiledPackages.join('|')})`,
      ...precompiledFiles,
    ],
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
