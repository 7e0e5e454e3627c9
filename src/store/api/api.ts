import { createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';

import type { ErrorInfo } from '../../../models/errors';

const TAG_TYPES = [
  'tips',
  'threads',
  'replies',
  'mentors',
  'mentorRequests',
  'jobs',
  'stays',
  'applications',
  'bookings',
  'signInMethods',
] as const;
export type TagType = (typeof TAG_TYPES)[number];

/** The root of all server data. Each feature injects its endpoints, built with the helpers in this directory. */
export const api = createApi({
  baseQuery: fakeBaseQuery<ErrorInfo>(),
  tagTypes: TAG_TYPES,
  refetchOnMountOrArgChange: true,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});

/** Hook options for data that many components read and that rarely changes. The value is in seconds. */
export const SHARED_DATA_OPTIONS = { refetchOnMountOrArgChange: 300 };
