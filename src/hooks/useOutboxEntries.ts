import { shallowEqual } from 'react-redux';

import type { OutboxEntry } from '../../models/writes';
import { useAppSelector } from '../store/hooks';

/** Selects only the entries that write to `collectionPath`, so that other writes cause no render. */
export function useOutboxEntries(collectionPath: string): OutboxEntry[] {
  return useAppSelector(
    (state) =>
      state.outbox.filter(({ writes }) => writes.some(({ path }) => path.startsWith(collectionPath))),
    shallowEqual,
  );
}
