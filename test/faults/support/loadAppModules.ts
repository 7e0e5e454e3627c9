/** Loads a new instance of the app's services and the Firebase SDK, as a new process would. */
export function loadAppModules(storage) {
  let modules;
  jest.isolateModules(() => {
    jest.doMock('@react-native-async-storage/async-storage', () => storage);
    jest.doMock('@react-native-community/netinfo', () =>
      jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
    );
    // The Node build of firebase/auth has no React Native persistence, so a device signs in at each start.
    jest.doMock('../../../src/services/firebase/authPersistence', () => ({
      authPersistence: jest.requireActual('firebase/auth').inMemoryPersistence,
    }));
    modules = {
      deleteApp: jest.requireActual('firebase/app').deleteApp,
      ...jest.requireActual('../../../dev/app/createEmulatorBackend'),
      ...jest.requireActual('../../../src/services/firebase/auth'),
      ...jest.requireActual('../../../src/services/firebase/backend'),
      ...jest.requireActual('../../../src/services/firebase/reconnect'),
      ...jest.requireActual('../../../src/services/messages'),
      ...jest.requireActual('../../../src/services/Outbox'),
    };
  });
  return modules;
}
