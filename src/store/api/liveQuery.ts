import type { Dispatch } from '@reduxjs/toolkit';
import { type BaseQueryApi, copyWithStructuralSharing } from '@reduxjs/toolkit/query';
import { z } from 'zod';

import type { LiveList, Observer, Unsubscribe } from '../../services/firebase/listeners';
import { withTimeout } from '../../services/firebase/withTimeout';
import { readCache } from '../../services/storage/cache';

import { api } from './api';
import type { CacheOptions } from './cachedQuery';
import { createCacheWriter, getShownData, type RequestResult, toResult } from './requests';

interface LiveQueryOptions<T, Arg> extends CacheOptions<T, Arg> {
  watch(arg: Arg, observer: Observer<T>): Unsubscribe;
  /** Combines a new value with what is shown. Only the new value is stored. */
  merge?(shownData: T, value: T): T;
}

interface CacheEntryContext<T> {
  dispatch: Dispatch;
  getState(): unknown;
  getCacheEntry(): { endpointName?: string; data?: T };
  cacheEntryRemoved: Promise<void>;
}

interface LiveQueryDefinition<T, Arg> {
  queryFn(arg: Arg, context: BaseQueryApi): Promise<RequestResult<T>>;
  onCacheEntryAdded(arg: Arg, context: CacheEntryContext<T>): Promise<void>;
}

export function createLiveListSchema<T>(itemSchema: z.ZodType<T>): z.ZodType<LiveList<T>> {
  return z.object({ items: z.array(itemSchema), isFull: z.boolean() });
}

/** Resolves with the first value that `isExpected` accepts. */
export function waitForValue<T>(
  watch: (observer: Observer<T>) => Unsubscribe,
  isExpected: (value: T) => boolean = () => true,
): Promise<T> {
  let unsubscribe: Unsubscribe;
  const firstValue = new Promise<T>((resolve, reject) => {
    unsubscribe = watch({ onValue: (value) => isExpected(value) && resolve(value), onError: reject });
  });
  return withTimeout(firstValue).finally(() => unsubscribe());
}

/** Shows the stored copy at once, then follows a Firestore listener for as long as a component reads it. */
export function defineLiveQuery<T, Arg>(
  options: LiveQueryOptions<T, Arg>,
): LiveQueryDefinition<NoInfer<T>, NoInfer<Arg>> {
  return {
    // Firestore shares one server target between this listener and the lasting one, so it costs no reads.
    async queryFn(arg, context) {
      const data = getShownData<T>(context) ?? (await readCache(options.getKey(arg), options.schema));
      return data === undefined
        ? toResult(waitForValue<T>((observer) => options.watch(arg, observer)))
        : { data };
    },

    async onCacheEntryAdded(arg, { dispatch, getState, getCacheEntry, cacheEntryRemoved }) {
      const storeValue = createCacheWriter(getState, options.getKey(arg), options.retention);
      const unsubscribe = options.watch(arg, {
        onValue(newValue) {
          const { endpointName, data } = getCacheEntry();
          const merged = data && options.merge ? options.merge(data, newValue) : newValue;
          const value = copyWithStructuralSharing(data, merged);
          if (!endpointName || value === data) return;
          // Unlike updateCachedData, an upsert also fills an entry whose first load failed.
          dispatch(api.util.upsertQueryEntries([{ endpointName, arg, value } as never]));
          storeValue(newValue);
        },
        // queryFn reports a refused first load, and the session watcher handles an ended session.
        onError: () => undefined,
      });
      await cacheEntryRemoved;
      unsubscribe();
    },
  };
}
