// Only NetInfo's native module is replaced. Its JavaScript, which does the reachability polling, is real.
import { act } from '@testing-library/react-native';
import { DeviceEventEmitter, NativeModules } from 'react-native';

/** Has no `isInternetReachable`, as on iOS. That is the case in which NetInfo polls by default. */
function buildNativeState(isConnected: boolean) {
  return { type: isConnected ? 'wifi' : 'none', isConnected, details: {} };
}

NativeModules.RNCNetInfo.configure = () => undefined;
NativeModules.RNCNetInfo.getCurrentState = async () => buildNativeState(true);

export async function reportConnection(isConnected: boolean) {
  await act(async () =>
    DeviceEventEmitter.emit('netInfo.networkStatusDidChange', buildNativeState(isConnected)),
  );
}

export async function resetNetwork() {
  globalThis.fetch = jest.fn().mockRejectedValue(new Error('Native tests have no network'));
  await reportConnection(true);
}
