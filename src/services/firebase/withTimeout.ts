import { AppError } from '../../../models/errors';
import { isDeviceOnline } from '../device/connection';

const ONLINE_TIMEOUT_MS = 12_000;
// The offline flag can be stale, so a request is still tried, but briefly.
const OFFLINE_TIMEOUT_MS = 2500;

/** Firestore waits without limit on a stalled connection. A write that timed out may still land later. */
export function withTimeout<T>(request: Promise<T>, timeoutMs: number = ONLINE_TIMEOUT_MS): Promise<T> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new AppError(isDeviceOnline() ? 'timeout' : 'offline')),
      isDeviceOnline() ? timeoutMs : OFFLINE_TIMEOUT_MS,
    );
    request.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
