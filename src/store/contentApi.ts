import { z } from 'zod';

import { countryPackSchema, countrySchema, guideSchema } from '../../models/content';
import { queryByFields } from '../../models/querySpec';
import { fetchCountryPack } from '../services/countryPack';
import { fetchDocuments, fetchVisibleDocument } from '../services/firebase/reads';

import { api } from './api/api';
import { defineCachedQuery } from './api/cachedQuery';

const guideSummarySchema = guideSchema.pick({
  id: true,
  countryCode: true,
  topic: true,
  title: true,
  summary: true,
});

export const { useCountriesQuery, useCountryPackQuery, useGuideSummaryQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    countries: build.query(
      defineCachedQuery({
        schema: z.array(countrySchema),
        retention: 'content',
        getKey: () => 'countries',
        fetch: () => fetchDocuments(queryByFields('countries'), countrySchema),
      }),
    ),
    countryPack: build.query(
      defineCachedQuery({
        schema: countryPackSchema,
        retention: 'content',
        getKey: (countryCode: string) => `pack/${countryCode}`,
        fetch: fetchCountryPack,
      }),
    ),
    guideSummary: build.query(
      defineCachedQuery({
        schema: guideSummarySchema.nullable(),
        getKey: (guideId: string) => `guideSummary/${guideId}`,
        fetch: (guideId) => fetchVisibleDocument(`guides/${guideId}`, guideSummarySchema),
      }),
    ),
  }),
});
