import { getFirestore } from 'firebase-admin/firestore';
import { onSchedule, type ScheduleFunction } from 'firebase-functions/scheduler';

import type { Providers, RateFeed } from '../providers/types';

/** Only adds and overwrites, so an empty or partial answer erases no stored rate. */
export async function storeRates(rateFeed: RateFeed): Promise<void> {
  const batch = getFirestore().batch();
  for (const rate of await rateFeed.fetchUsdRates()) {
    batch.set(getFirestore().doc(`rates/${rate.base}_${rate.quote}`), rate);
  }
  await batch.commit();
}

export function createRateRefresh({ rateFeed }: Providers): ScheduleFunction {
  return onSchedule('every 6 hours', async () => {
    if (rateFeed) await storeRates(rateFeed);
  });
}
