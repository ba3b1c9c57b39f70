import 'react-native-gesture-handler/jestSetup';

import { format } from 'node:util';

import { Dimensions } from 'react-native';

import { TEST_NOW } from '../standInApi/factories';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: jest.fn(() => false),
}));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => undefined),
}));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ regionCode: 'DE' }],
  getCalendars: () => [{ timeZone: 'Europe/Berlin' }],
}));

// The preset's window has 200% text, which selects the compact layouts.
Dimensions.set({ window: { width: 390, height: 844, scale: 2, fontScale: 1 } });

let consoleMessages: string[] = [];

beforeEach(() => {
  jest.useFakeTimers({ now: Date.parse(TEST_NOW) });
  jest.clearAllMocks();
  consoleMessages = [];
  for (const level of ['warn', 'error'] as const) {
    jest
      .spyOn(console, level)
      .mockImplementation((...args) => consoleMessages.push(format(...args)));
  }
});

// A console warning or error fails the test that logged it.
afterEach(() => {
  expect(consoleMessages).toEqual([]);
});
