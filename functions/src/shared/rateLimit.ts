import { FieldValue } from 'firebase-admin/firestore';

import { AppError } from '../../../models/errors';

import { getRef, hashParts } from './database';

interface RateLimit {
  maxCount: number;
  windowMs: number;
}

/** Counts one call against `key` in a fixed window, and throws `rate-limited` past `maxCount`. */
export async function enforceRateLimit(key: string, { maxCount, windowMs }: RateLimit): Promise<void> {
  const windowEnd = (Math.floor(Date.now() / windowMs) + 1) * windowMs;
  const counter = getRef(`rateLimits/${hashParts(key, String(windowMs), String(windowEnd))}`);
  // Incrementing before reading needs no lock. Concurrent calls may be refused early, never late.
  await counter.set({ count: FieldValue.increment(1), expiresAt: new Date(windowEnd) }, { merge: true });
  if ((await counter.get()).get('count') > maxCount) throw new AppError('rate-limited');
}
