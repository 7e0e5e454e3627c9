import { z } from 'zod';

import { PIVOT_CURRENCY, rateSchema } from '../../../models/money';

import { fetchFromService, type ServiceAddress } from './fetchFromService';
import type { RateFeed } from './types';

export function createFrankfurterFeed(service: ServiceAddress): RateFeed {
  return {
    async fetchUsdRates() {
      const response = await fetchFromService(service, `/v2/rates?base=${PIVOT_CURRENCY}`);
      if (!response.ok) throw new Error(`The rate feed answered with status ${response.status}`);
      const rows = z.array(z.looseObject({})).parse(response.json);
      return rows
        .flatMap((row) => rateSchema.safeParse({ ...row, asOf: row.date }).data ?? [])
        .filter(({ base, quote }) => base !== quote);
    },
  };
}
