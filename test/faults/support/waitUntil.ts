import { setTimeout } from 'node:timers/promises';

const POLL_INTERVAL_MS = 20;
/**
 * The emulator sometimes sends a malformed gRPC frame when a listen target is added while it answers another.
 * The SDK reports `resource-exhausted` and backs off for up to 90 s, so every wait has to outlast that.
 */
const DEFAULT_TIMEOUT_MS = 150_000;
export const TEST_TIMEOUT_MS = 4 * DEFAULT_TIMEOUT_MS;

/** Polls `isMet`. It reads the monotonic clock, because a test may shift `Date.now`. */
export async function waitUntil(isMet, timeoutMs = DEFAULT_TIMEOUT_MS) {
  const deadline = performance.now() + timeoutMs;
  while (!(await isMet())) {
    if (performance.now() > deadline) throw new Error(`Condition not met within ${timeoutMs} ms: ${isMet}`);
    await setTimeout(POLL_INTERVAL_MS);
  }
}
