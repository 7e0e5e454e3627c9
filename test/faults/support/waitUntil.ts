import { setTimeout } from 'node:timers/promises';

const POLL_INTERVAL_MS = 20;

/** Polls `isMet`. It reads the monotonic clock, because a test may shift `Date.now`. */
export async function waitUntil(isMet, timeoutMs = 50_000) {
  const deadline = performance.now() + timeoutMs;
  while (!(await isMet())) {
    if (performance.now() > deadline) throw new Error(`Condition not met within ${timeoutMs} ms: ${isMet}`);
    await setTimeout(POLL_INTERVAL_MS);
  }
}
