import {
  type MentorFilter,
  mentorRequestSchema,
  mentorSchema,
  toMentorFilterKey,
} from '../../models/mentors';
import { queryMentors, queryReceivedMentorRequests, querySentMentorRequests } from '../../models/queries';

import { api } from './api/api';
import { definePagedQuery } from './api/pagedQuery';
import { defineCall } from './api/requests';

interface MentorRequestFilter {
  memberId: string;
  side: 'sent' | 'received';
}

export const {
  useMentorsInfiniteQuery,
  useMentorRequestsInfiniteQuery,
  useSetMentorOfferMutation,
  useRequestMentorMutation,
  useChangeMentorRequestMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    mentors: build.infiniteQuery(
      definePagedQuery({
        schema: mentorSchema,
        tag: 'mentors',
        getKey: (filter: MentorFilter) => `mentors/${toMentorFilterKey(filter)}`,
        getQuery: (filter) => queryMentors(toMentorFilterKey(filter)),
      }),
    ),
    mentorRequests: build.infiniteQuery(
      definePagedQuery({
        schema: mentorRequestSchema,
        tag: 'mentorRequests',
        getKey: ({ memberId, side }: MentorRequestFilter) => `mentorRequests/${memberId}/${side}`,
        getQuery: ({ memberId, side }) =>
          side === 'sent' ? querySentMentorRequests(memberId) : queryReceivedMentorRequests(memberId),
      }),
    ),
    setMentorOffer: build.mutation(defineCall('setMentorOffer', ['mentors'])),
    requestMentor: build.mutation(defineCall('requestMentor', ['mentorRequests'])),
    changeMentorRequest: build.mutation(defineCall('changeMentorRequest', ['mentorRequests'])),
  }),
});
