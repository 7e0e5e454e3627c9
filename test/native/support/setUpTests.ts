import { format } from 'node:util';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { cleanupAsync } from '@testing-library/react-native';

import { resetAppState } from './device/appState';
import { resetNetwork } from './device/network';
import { passkeys } from './device/passkeys';
import { database } from './firebase/database';
import { CONTENT_DOCUMENTS } from './fixtures/content';
import { MEMBER_DOCUMENTS, NOW } from './fixtures/members';

let consoleError;

beforeEach(async () => {
  // With fake timers, nothing that one test's app scheduled can run during the next test.
  jest.useFakeTimers({ now: NOW, doNotFake: ['nextTick', 'queueMicrotask'] });
  jest.clearAllMocks();
  consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  database.reset({ ...CONTENT_DOCUMENTS, ...MEMBER_DOCUMENTS });
  passkeys.nativeModule = null;
  resetAppState();
  await resetNetwork();
  await AsyncStorage.clear();
});

afterEach(async () => {
  await cleanupAsync();
  jest.clearAllTimers();
  // Checked here, because an error boundary or a catch block could swallow a throw from console.error.
  expect(consoleError.mock.calls.map((values) => format(...values))).toEqual([]);
});
