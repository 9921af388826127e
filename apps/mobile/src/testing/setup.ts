import 'react-native-gesture-handler/jestSetup';

import { configure } from '@testing-library/react-native';

import { fakeCamera } from './fakeCamera';

// The first render of a test file also loads the screens' modules.
configure({ asyncUtilTimeout: 10_000 });

beforeEach(() => fakeCamera.reset());

jest.mock('expo-camera', () => jest.requireActual('./fakeCamera'));
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-font', () => ({
  ...jest.requireActual('expo-font'),
  useFonts: () => [true, null],
  isLoaded: () => true,
}));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-speech', () => ({
  getAvailableVoicesAsync: jest.fn(async () => []),
  speak: jest.fn(),
  stop: jest.fn(async () => {}),
}));

// These components update on their own real timers, which no test can wrap in `act`.
const TIMER_COMPONENTS: unknown[] = ['BottomTabView', 'VirtualizedList'];
const logError = console.error;
console.error = (...args: unknown[]) => {
  const isTimerWarning = TIMER_COMPONENTS.includes(args[1]) && String(args[0]).includes('act(...)');
  if (!isTimerWarning) logError(...args);
};
