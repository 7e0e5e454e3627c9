import NetInfo from '@react-native-community/netinfo';

// By default NetInfo polls a Google address to test reachability. The app contacts only its own backend.
NetInfo.configure({ reachabilityShouldRun: () => false });

let isOnline = true;
NetInfo.addEventListener((state) => {
  isOnline = state.isConnected !== false;
});

/** A hint only: the flag can be stale in either direction. */
export function isDeviceOnline(): boolean {
  return isOnline;
}

export function watchConnection(onChange: () => void): () => void {
  return NetInfo.addEventListener(() => onChange());
}
