import { useSyncExternalStore } from 'react';

import { isDeviceOnline, watchConnection } from '../services/device/connection';

export function useIsOnline(): boolean {
  return useSyncExternalStore(watchConnection, isDeviceOnline);
}
