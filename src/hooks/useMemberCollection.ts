import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';
import type { z } from 'zod';

import { applyQueuedWrites } from '../../models/writes';
import {
  MEMBER_COLLECTION_SCHEMAS,
  type MemberCollectionName,
  useMemberCollectionQuery,
} from '../store/memberApi';

import type { QueryState } from './queryState';
import { useOutboxEntries } from './useOutboxEntries';
import { useOptionalMemberId } from './useSession';

type MemberDocument<Name extends MemberCollectionName> = z.infer<(typeof MEMBER_COLLECTION_SCHEMAS)[Name]>;

interface MemberCollection<T> extends QueryState<T[]> {
  /** Usable while the query loads: it then holds only the queued writes. */
  items: T[];
  isLoading: boolean;
}

const NO_DOCUMENTS: never[] = [];

/** Returns the member's documents with their queued writes applied. A guest has none. */
export function useMemberCollection<Name extends MemberCollectionName>(
  name: Name,
): MemberCollection<MemberDocument<Name>> {
  const memberId = useOptionalMemberId();
  const { currentData, error, isFetching, isLoading } = useMemberCollectionQuery(
    memberId ? { memberId, name } : skipToken,
    {
      refetchOnMountOrArgChange: false,
    },
  );
  const collectionPath = `users/${memberId}/${name}`;
  const outboxEntries = useOutboxEntries(collectionPath);
  const items = useMemo(
    () =>
      applyQueuedWrites<{ id: string }>(
        currentData?.items ?? NO_DOCUMENTS,
        outboxEntries,
        collectionPath,
        MEMBER_COLLECTION_SCHEMAS[name],
      ) as MemberDocument<Name>[],
    [currentData, outboxEntries, collectionPath, name],
  );
  return { items, error, isFetching, isLoading, currentData: currentData || !memberId ? items : undefined };
}
