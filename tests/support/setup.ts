import 'react-native-gesture-handler/jestSetup';

import { format } from 'node:util';

import { configure } from '@testing-library/react-native';

import { resetClock } from './clock';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => jest.requireActual('./mockReanimated').mockReanimated);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native/Libraries/Modal/Modal', () => ({
  __esModule: true,
  default: jest.requireActual('./MockModal').MockModal,
}));
jest.mock('expo-font', () => ({
  ...jest.requireActual('expo-font'),
  isLoaded: () => true,
  useFonts: () => [true, null],
}));
// 250 files that msw and the QR code library import for features that the app does not use.
jest.mock('graphql', () => ({}));
jest.mock('react-native-svg/css', () => ({}));

// The first call applies to the fixtures that a test file builds on import.
resetClock();
beforeEach(resetClock);

configure({ asyncUtilTimeout: 10_000 });

// React's development build captures a stack for every element, and Jest asks for 100 frames.
Error.stackTraceLimit = 10;

// Any console warning or error fails its test. A test that expects one spies on the console.
const consoleMessages: string[] = [];
for (const level of ['warn', 'error'] as const) {
  console[level] = (...values) =>
    void consoleMessages.push(`console.${level}: ${format(...values)}`);
}

afterEach(() => {
  const messages = consoleMessages.splice(0);
  if (messages.length > 0) throw new Error(messages.join('\n\n'));
});
