import { z } from 'zod';

import { countBytes, listKeys, parseStoredJson, readTexts, removeKeys, writeTexts } from './keyValue';

// Android's AsyncStorage holds 6 MB, and about 2 MB in one entry. The rest is for the outbox and the history.
const MAX_CACHE_BYTES = 3_800_000;
const MAX_CHUNK_LENGTH = 500_000;
const INDEX_KEY = 'cacheIndex';

/** In eviction order: lists that were browsed, then the member's own data, then country packs. */
const RETENTIONS = ['browsed', 'personal', 'content'] as const;
export type Retention = (typeof RETENTIONS)[number];

const indexEntrySchema = z.object({
  key: z.string(),
  retention: z.enum(RETENTIONS),
  byteCount: z.int(),
  chunkCount: z.int(),
});
type IndexEntry = z.infer<typeof indexEntrySchema>;

let lastOperation: Promise<unknown> = Promise.resolve();

/** Every change rewrites the index, so operations run one at a time. The index lists the oldest write first. */
function runWithIndex<T>(operation: (index: IndexEntry[]) => Promise<T>): Promise<T> {
  const result = lastOperation.then(async () => {
    const [text] = await readTexts([INDEX_KEY]);
    const index = z.array(indexEntrySchema).safeParse(parseStoredJson(text)).data;
    // Without an index the chunks could never be evicted.
    if (!index) await removeKeys(await listKeys('cache/'));
    return operation(index ?? []);
  });
  lastOperation = result.catch(() => undefined);
  return result;
}

function getChunkKey(key: string, chunkIndex: number): string {
  return `cache/${key}#${chunkIndex}`;
}

function listChunkKeys({ key, chunkCount }: IndexEntry): string[] {
  return Array.from({ length: chunkCount }, (_, chunkIndex) => getChunkKey(key, chunkIndex));
}

function splitIntoChunks(text: string): string[] {
  if (text.length <= MAX_CHUNK_LENGTH) return [text];
  const splitsSurrogatePair = /[\uD800-\uDBFF]/.test(text.charAt(MAX_CHUNK_LENGTH - 1));
  const end = splitsSurrogatePair ? MAX_CHUNK_LENGTH - 1 : MAX_CHUNK_LENGTH;
  return [text.slice(0, end), ...splitIntoChunks(text.slice(end))];
}

function selectEvictions(index: IndexEntry[]): IndexEntry[] {
  const evictions: IndexEntry[] = [];
  let byteCount = index.reduce((sum, entry) => sum + entry.byteCount, 0);
  for (const entry of RETENTIONS.flatMap((retention) =>
    index.filter((item) => item.retention === retention),
  )) {
    if (byteCount <= MAX_CACHE_BYTES) break;
    evictions.push(entry);
    byteCount -= entry.byteCount;
  }
  return evictions;
}

function warnOfCacheFailure(error: unknown): undefined {
  console.warn('The offline cache could not be used', error);
  return undefined;
}

/** Returns `undefined` for a missing or corrupt entry. */
export function readCache<T>(key: string, schema: z.ZodType<T>): Promise<T | undefined> {
  return runWithIndex(async (index) => {
    const entry = index.find((candidate) => candidate.key === key);
    if (!entry) return undefined;
    const chunks = await readTexts(listChunkKeys(entry));
    return schema.safeParse(parseStoredJson(chunks.join(''))).data;
  }).catch(warnOfCacheFailure);
}

/** Never rejects: a value that cannot be stored is still shown, and is fetched again next time. */
export function writeCache(key: string, value: unknown, retention: Retention): Promise<void> {
  return runWithIndex(async (index) => {
    const text = JSON.stringify(value);
    const chunks = splitIntoChunks(text);
    const entry: IndexEntry = { key, retention, byteCount: countBytes(text), chunkCount: chunks.length };
    const candidates = [...index.filter((other) => other.key !== key), entry];
    const evictions = selectEvictions(candidates);
    if (evictions.includes(entry)) return;

    await removeKeys(evictions.flatMap(listChunkKeys));
    await writeTexts([
      ...chunks.map((chunk, chunkIndex): [string, string] => [getChunkKey(key, chunkIndex), chunk]),
      [INDEX_KEY, JSON.stringify(candidates.filter((candidate) => !evictions.includes(candidate)))],
    ]);
    const previous = index.find((other) => other.key === key);
    if (previous) await removeKeys(listChunkKeys(previous).slice(chunks.length));
  }).catch(warnOfCacheFailure);
}

export function clearCache(retentions: readonly Retention[] = RETENTIONS): Promise<void> {
  return runWithIndex(async (index) => {
    await removeKeys(index.filter(({ retention }) => retentions.includes(retention)).flatMap(listChunkKeys));
    await writeTexts([
      [INDEX_KEY, JSON.stringify(index.filter(({ retention }) => !retentions.includes(retention)))],
    ]);
  });
}
