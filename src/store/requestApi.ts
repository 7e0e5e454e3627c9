import { applicationSchema } from '../../models/applications';
import { bookingSchema } from '../../models/bookings';
import {
  queryReceivedApplications,
  queryReceivedBookings,
  querySentApplications,
  querySentBookings,
} from '../../models/queries';

import { api } from './api/api';
import { definePagedQuery } from './api/pagedQuery';
import { defineCall } from './api/requests';

export interface RequestFilter {
  memberId: string;
  side: 'sent' | 'received';
  status?: string;
}

function getFilterKey({ memberId, side, status = 'all' }: RequestFilter): string {
  return `${memberId}/${side}/${status}`;
}

export const {
  useApplicationsInfiniteQuery,
  useBookingsInfiniteQuery,
  useApplyToJobMutation,
  useChangeApplicationMutation,
  useRequestBookingMutation,
  useChangeBookingMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    applications: build.infiniteQuery(
      definePagedQuery({
        schema: applicationSchema,
        tag: 'applications',
        retention: 'personal',
        getKey: (filter: RequestFilter) => `applications/${getFilterKey(filter)}`,
        getQuery: ({ memberId, side, status }) =>
          side === 'sent'
            ? querySentApplications(memberId, status)
            : queryReceivedApplications(memberId, status),
      }),
    ),
    bookings: build.infiniteQuery(
      definePagedQuery({
        schema: bookingSchema,
        tag: 'bookings',
        retention: 'personal',
        getKey: (filter: RequestFilter) => `bookings/${getFilterKey(filter)}`,
        getQuery: ({ memberId, side, status }) =>
          side === 'sent' ? querySentBookings(memberId, status) : queryReceivedBookings(memberId, status),
      }),
    ),
    applyToJob: build.mutation(defineCall('applyToJob', ['applications'])),
    changeApplication: build.mutation(defineCall('changeApplication', ['applications'])),
    requestBooking: build.mutation(defineCall('requestBooking', ['bookings'])),
    changeBooking: build.mutation(defineCall('changeBooking', ['bookings'])),
  }),
});
