import type { z } from 'zod';

import { fetchVisibleDocument } from '../../services/firebase/reads';

import type { TagType } from './api';
import { defineCachedQuery } from './cachedQuery';

/** Reads one document of `collection` by id. The result is `null` when it is gone or hidden. */
export function defineDocumentQuery<T>(
  collection: TagType,
  schema: z.ZodType<T>,
): ReturnType<typeof defineCachedQuery<T | null, string>> {
  return defineCachedQuery<T | null, string>({
    schema: schema.nullable(),
    tag: collection,
    getKey: (id) => `document/${collection}/${id}`,
    fetch: (id) => fetchVisibleDocument(`${collection}/${id}`, schema),
  });
}
