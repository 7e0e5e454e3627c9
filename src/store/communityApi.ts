import { z } from 'zod';

import { replySchema, threadSchema, tipSchema } from '../../models/community';
import type { Topic } from '../../models/content';
import { queryNewTips, queryReplies, queryThreads, queryTopTips } from '../../models/queries';
import { fetchPage } from '../services/firebase/reads';
import { deletePost, savePost } from '../services/posts';

import { api } from './api/api';
import { defineCachedQuery } from './api/cachedQuery';
import { defineDocumentQuery } from './api/documentQuery';
import { definePagedQuery } from './api/pagedQuery';
import { defineMutation } from './api/requests';

const BEST_TIP_COUNT = 2;

interface TipFilter {
  countryCode: string;
  topic?: Topic;
  order: 'top' | 'new';
}

export const {
  useTipsInfiniteQuery,
  useBestTipsQuery,
  useTipQuery,
  useThreadsInfiniteQuery,
  useThreadQuery,
  useRepliesInfiniteQuery,
  useSavePostMutation,
  useDeletePostMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    tips: build.infiniteQuery(
      definePagedQuery({
        schema: tipSchema,
        tag: 'tips',
        getKey: ({ countryCode, topic, order }: TipFilter) =>
          `tips/${countryCode}/${topic ?? 'all'}/${order}`,
        getQuery: ({ countryCode, topic, order }) =>
          order === 'top' ? queryTopTips(countryCode, topic) : queryNewTips(countryCode, topic),
      }),
    ),
    bestTips: build.query(
      defineCachedQuery({
        schema: z.array(tipSchema),
        tag: 'tips',
        getKey: ({ countryCode, topic }: Omit<TipFilter, 'order'>) => `bestTips/${countryCode}/${topic}`,
        fetch: async ({ countryCode, topic }) =>
          (await fetchPage(queryTopTips(countryCode, topic), tipSchema, null, BEST_TIP_COUNT)).items,
      }),
    ),
    tip: build.query(defineDocumentQuery('tips', tipSchema)),
    threads: build.infiniteQuery(
      definePagedQuery({
        schema: threadSchema,
        tag: 'threads',
        getKey: (countryCode: string) => `threads/${countryCode}`,
        getQuery: queryThreads,
      }),
    ),
    thread: build.query(defineDocumentQuery('threads', threadSchema)),
    replies: build.infiniteQuery(
      definePagedQuery({
        schema: replySchema,
        tag: 'replies',
        getKey: (threadId: string) => `replies/${threadId}`,
        getQuery: queryReplies,
      }),
    ),
    savePost: build.mutation({
      ...defineMutation(savePost),
      invalidatesTags: (_data, _error, post) => [post.collection],
    }),
    deletePost: build.mutation({
      ...defineMutation(deletePost),
      invalidatesTags: (_data, _error, post) => [post.collection],
    }),
  }),
});
