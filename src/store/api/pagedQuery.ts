import type { BaseQueryApi } from '@reduxjs/toolkit/query';
import { z } from 'zod';

import type { QuerySpec } from '../../../models/querySpec';
import { type Cursor, cursorSchema, fetchPage, type Page } from '../../services/firebase/reads';
import { readCache } from '../../services/storage/cache';

import type { TagType } from './api';
import { type CacheOptions, scheduleRefresh } from './cachedQuery';
import { createCacheWriter, getShownData, type RequestResult, toResult } from './requests';

interface PagedQueryOptions<T, Arg> extends CacheOptions<T, Arg> {
  getQuery(arg: Arg): QuerySpec;
  tag: TagType;
}

interface PagedQueryDefinition<T, Arg> {
  infiniteQueryOptions: { initialPageParam: Cursor | null; getNextPageParam(page: Page<T>): Cursor | null };
  queryFn(
    arg: { queryArg: Arg; pageParam: Cursor | null },
    context: BaseQueryApi,
  ): Promise<RequestResult<Page<T>>>;
  providesTags: TagType[];
}

/** The first page behaves like a cached query. Later pages come from the server or, failing that, from storage. */
export function definePagedQuery<T, Arg>(options: PagedQueryOptions<T, Arg>): PagedQueryDefinition<T, Arg> {
  const pageSchema = z.object({ items: z.array(options.schema), nextCursor: cursorSchema.nullable() });
  return {
    providesTags: [options.tag],
    infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (page) => page.nextCursor },
    async queryFn({ queryArg, pageParam: cursor }, context) {
      const key = `${options.getKey(queryArg)}/${cursor?.id ?? 'first'}`;
      const storePage = createCacheWriter(context.getState, key, options.retention);
      const storedFirstPage =
        getShownData(context) === undefined ? await readCache(key, pageSchema) : undefined;
      if (storedFirstPage) {
        scheduleRefresh(context, queryArg);
        return { data: storedFirstPage };
      }

      const result = await toResult(fetchPage(options.getQuery(queryArg), options.schema, cursor));
      if ('data' in result) storePage(result.data);
      const storedPage = 'error' in result && cursor ? await readCache(key, pageSchema) : undefined;
      return storedPage ? { data: storedPage } : result;
    },
  };
}
