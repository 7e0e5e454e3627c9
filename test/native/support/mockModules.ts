import 'react-native-gesture-handler/jestSetup';

jest.mock('../../../src/services/firebase/auth', () => jest.requireActual('./firebase/auth'));
jest.mock('../../../src/services/firebase/callFunction', () => jest.requireActual('./firebase/functions'));
jest.mock('../../../src/services/firebase/listeners', () => jest.requireActual('./firebase/firestore'));
jest.mock('../../../src/services/firebase/reads', () => jest.requireActual('./firebase/firestore'));
jest.mock('../../../src/services/firebase/reconnect', () => jest.requireActual('./firebase/firestore'));
jest.mock('../../../src/services/firebase/writes', () => jest.requireActual('./firebase/firestore'));

// The mocks that the libraries ship.
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/lib/module/mock'));

// A native build embeds the app config, from which deep links take their scheme.
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { executionEnvironment: 'bare', expoConfig: jest.requireActual('../../../app.config').default },
}));

// Expo's native modules, which jest-expo leaves without behaviour.
jest.mock('expo', () => {
  const expo = jest.requireActual('expo');
  const { passkeys } = jest.requireActual('./device/passkeys');
  return {
    ...expo,
    requireOptionalNativeModule: (name) =>
      name === 'ReactNativePasskeys' ? passkeys.nativeModule : expo.requireOptionalNativeModule(name),
  };
});
jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock('expo-image-manipulator', () => jest.requireActual('./device/imageManipulator'));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-speech', () => jest.requireActual('./device/speech'));
jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn(async () => ({ type: 'opened' })) }));
