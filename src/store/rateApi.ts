import { z } from 'zod';

import { rateSchema } from '../../models/money';
import { queryByFields } from '../../models/querySpec';
import { fetchDocuments } from '../services/firebase/reads';

import { api } from './api/api';
import { defineCachedQuery } from './api/cachedQuery';

export const { useRatesQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    rates: build.query(
      defineCachedQuery({
        schema: z.array(rateSchema),
        retention: 'content',
        getKey: () => 'rates',
        fetch: () => fetchDocuments(queryByFields('rates'), rateSchema),
      }),
    ),
  }),
});
