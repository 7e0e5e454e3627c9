import { getToday } from '../../models/dates';
import { jobSchema } from '../../models/jobs';
import { queryOpenJobs, queryOpenStays, queryOwnJobs, queryOwnStays } from '../../models/queries';
import { staySchema } from '../../models/stays';
import { fetchEditableStay, saveJob, saveStay, setListingStatus } from '../services/listings';

import { api } from './api/api';
import { defineDocumentQuery } from './api/documentQuery';
import { definePagedQuery } from './api/pagedQuery';
import { defineMutation, toResult } from './api/requests';

/** The last inhabited zone to reach each date, so that no job is dropped while it is still open somewhere. */
const WESTERNMOST_TIME_ZONE = 'Pacific/Pago_Pago';

export const {
  useJobsInfiniteQuery,
  useOwnJobsInfiniteQuery,
  useJobQuery,
  useStaysInfiniteQuery,
  useOwnStaysInfiniteQuery,
  useStayQuery,
  useEditableStayQuery,
  useSaveJobMutation,
  useSaveStayMutation,
  useSetListingStatusMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    jobs: build.infiniteQuery(
      definePagedQuery({
        schema: jobSchema,
        tag: 'jobs',
        getKey: (countryCode: string) => `jobs/${countryCode}`,
        getQuery: (countryCode) => queryOpenJobs(countryCode, getToday(WESTERNMOST_TIME_ZONE)),
      }),
    ),
    ownJobs: build.infiniteQuery(
      definePagedQuery({
        schema: jobSchema,
        tag: 'jobs',
        getKey: (memberId: string) => `ownJobs/${memberId}`,
        getQuery: queryOwnJobs,
      }),
    ),
    job: build.query(defineDocumentQuery('jobs', jobSchema)),
    stays: build.infiniteQuery(
      definePagedQuery({
        schema: staySchema,
        tag: 'stays',
        getKey: (countryCode: string) => `stays/${countryCode}`,
        getQuery: queryOpenStays,
      }),
    ),
    ownStays: build.infiniteQuery(
      definePagedQuery({
        schema: staySchema,
        tag: 'stays',
        getKey: (memberId: string) => `ownStays/${memberId}`,
        getQuery: queryOwnStays,
      }),
    ),
    stay: build.query(defineDocumentQuery('stays', staySchema)),
    // Not cached, because a form that opened on an old copy would save it over the newer one.
    editableStay: build.query({
      queryFn: (stayId: string) => toResult(fetchEditableStay(stayId)),
      keepUnusedDataFor: 0,
    }),
    saveJob: build.mutation(defineMutation(saveJob, ['jobs'])),
    saveStay: build.mutation(defineMutation(saveStay, ['stays'])),
    setListingStatus: build.mutation(defineMutation(setListingStatus, ['jobs', 'stays'])),
  }),
});
