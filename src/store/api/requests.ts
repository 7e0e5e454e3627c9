import type { BaseQueryApi } from '@reduxjs/toolkit/query';

import type { CallInput, CallName, CallOutput } from '../../../models/calls';
import type { ErrorInfo } from '../../../models/errors';
import { callFunction } from '../../services/firebase/callFunction';
import { toErrorInfo } from '../../services/firebase/toErrorInfo';
import { type Retention, writeCache } from '../../services/storage/cache';
import type { RootState } from '../createStore';

import type { TagType } from './api';

export type RequestResult<T> = { data: T } | { error: ErrorInfo };

interface MutationDefinition<T, Arg> {
  queryFn(arg: Arg): Promise<RequestResult<T>>;
  invalidatesTags: TagType[];
}

export async function toResult<T>(request: Promise<T>): Promise<RequestResult<T>> {
  try {
    // RTK Query rejects `undefined` as data, so a request with no result gives `null`.
    return { data: ((await request) ?? null) as T };
  } catch (error) {
    return { error: toErrorInfo(error) };
  }
}

export function defineMutation<T, Arg = void>(
  run: (arg: Arg) => Promise<T>,
  invalidatesTags: TagType[] = [],
): MutationDefinition<NoInfer<T>, NoInfer<Arg>> {
  return { queryFn: (arg) => toResult(run(arg)), invalidatesTags };
}

export function defineCall<Name extends CallName>(
  name: Name,
  invalidatesTags: TagType[] = [],
): MutationDefinition<CallOutput<Name>, CallInput<Name>> {
  return defineMutation((input: CallInput<Name>) => callFunction(name, input), invalidatesTags);
}

/** Returns what the running query already shows, or `undefined` on its first run. */
export function getShownData<T>({ getState, queryCacheKey = '' }: BaseQueryApi): T | undefined {
  return (getState() as RootState).api.queries[queryCacheKey]?.data as T | undefined;
}

/** Returns a cache writer that stops at sign-out, so that a late answer cannot undo the wipe. */
export function createCacheWriter(
  getState: () => unknown,
  key: string,
  retention: Retention = 'browsed',
): (value: unknown) => void {
  const getMemberId = (): string | null => (getState() as RootState).preferences.memberId;
  const memberId = getMemberId();
  return (value) => {
    if (memberId === null || getMemberId() === memberId) void writeCache(key, value, retention);
  };
}
