import { readCollection, writeData } from './database';

/** Raises every counter that a call has started above any limit, in place of thousands of calls. */
export async function exhaustRateLimits() {
  const counters = await readCollection('rateLimits');
  await Promise.all(counters.map(({ id }) => writeData(`rateLimits/${id}`, { count: 1_000_000 })));
}
