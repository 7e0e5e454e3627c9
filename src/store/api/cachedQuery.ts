import { type BaseQueryApi, copyWithStructuralSharing } from '@reduxjs/toolkit/query';
import type { z } from 'zod';

import { readCache, type Retention } from '../../services/storage/cache';

import { api, type TagType } from './api';
import { createCacheWriter, getShownData, type RequestResult, toResult } from './requests';

export interface CacheOptions<T, Arg> {
  schema: z.ZodType<T>;
  /** The storage key. It must name the member when the data is theirs. */
  getKey(arg: Arg): string;
  retention?: Retention;
}

interface CachedQueryOptions<T, Arg> extends CacheOptions<T, Arg> {
  fetch(arg: Arg, shownData: T | undefined): Promise<T>;
  /** Set when a key's value never changes, so that a stored copy needs no refresh. */
  isImmutable?: boolean;
  tag?: TagType;
}

interface CachedQueryDefinition<T, Arg> {
  queryFn(arg: Arg, context: BaseQueryApi): Promise<RequestResult<T>>;
  providesTags: TagType[];
}

/** Runs the query again once its current run has delivered the stored copy. */
export function scheduleRefresh({ dispatch, endpoint }: BaseQueryApi, arg: unknown): void {
  // The root api's type does not list injected endpoints.
  setTimeout(() => dispatch(api.util.prefetch(endpoint as never, arg as never, { force: true })));
}

/** Shows the stored copy at once, then replaces it with the server's answer. A failed refresh keeps the copy. */
export function defineCachedQuery<T, Arg = void>(
  options: CachedQueryOptions<T, Arg>,
): CachedQueryDefinition<NoInfer<T>, NoInfer<Arg>> {
  return {
    providesTags: options.tag ? [options.tag] : [],
    async queryFn(arg, context) {
      const key = options.getKey(arg);
      const storeValue = createCacheWriter(context.getState, key, options.retention);
      const shownData = getShownData<T>(context);
      const storedData = shownData === undefined ? await readCache(key, options.schema) : undefined;
      if (storedData !== undefined) {
        if (!options.isImmutable) scheduleRefresh(context, arg);
        return { data: storedData };
      }
      if (options.isImmutable && shownData) return { data: shownData };

      const result = await toResult(options.fetch(arg, shownData));
      if ('error' in result) return result;
      const data = copyWithStructuralSharing(shownData, result.data);
      // A missing immutable document, such as a photo that is still uploading, may appear later.
      if (data !== shownData && (data !== null || !options.isImmutable)) storeValue(data);
      return { data };
    },
  };
}
