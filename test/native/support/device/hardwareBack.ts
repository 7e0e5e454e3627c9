import { act } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

/** Sends the native event, so that the real BackHandler decides which listener handles it. */
export async function pressHardwareBack() {
  await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
}
