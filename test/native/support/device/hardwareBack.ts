import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Modal } from 'react-native';

/** Android gives the key to an open modal. Otherwise the real BackHandler decides which listener handles it. */
export async function pressHardwareBack() {
  const modal = screen.UNSAFE_queryByType(Modal);
  await act(async () =>
    modal ? modal.props.onRequestClose() : DeviceEventEmitter.emit('hardwareBackPress'),
  );
}
