import { z } from 'zod';

import { countBytes, listKeys, parseStoredJson, readTexts, removeKeys, writeTexts } from './keyValue';

// Android's AsyncStorage holds 6 MB, and about 2 MB in one entry. The rest is for the outbox and the history.
const MAX_CACHE_BYTES = 3_800_000;
const MAX_CHUNK_LENGTH = 500_000;
const INDEX_KEY = 'cacheIndex';
const CHUNK_KEY_PREFIX = 'cache/';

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
    if (!index) await removeKeys(await listKeys(CHUNK_KEY_PREFIX));
    return operation(index ?? []);
  });
  lastOperation = result.catch(() => undefined);
  return result;
}

function getChunkKey(key: string, chunkIndex: number): string {
  return `${CHUNK_KEY_PREFIX}${key}#${chunkIndex}`;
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

/** `multiSet` is not atomic on every platform, so the index names an entry only once its chunks are stored. */
async function writeEntry(entry: IndexEntry, chunks: string[], otherEntries: IndexEntry[]): Promise<void> {
  try {
    await writeTexts(chunks.map((chunk, chunkIndex) => [getChunkKey(entry.key, chunkIndex), chunk]));
  } catch (error) {
    // A new first chunk followed by an old second one could still parse.
    if (chunks.length > 1) await removeKeys(listChunkKeys(entry));
    throw error;
  }
  await writeTexts([[INDEX_KEY, JSON.stringify([...otherEntries, entry])]]);
}

/** Also removes the chunks that an interrupted write left out of the index. Returns the remaining entries. */
async function removeEntries(index: IndexEntry[], retentions: readonly Retention[]): Promise<IndexEntry[]> {
  const remainingEntries = index.filter(({ retention }) => !retentions.includes(retention));
  const remainingKeys = new Set(remainingEntries.flatMap(listChunkKeys));
  await removeKeys((await listKeys(CHUNK_KEY_PREFIX)).filter((key) => !remainingKeys.has(key)));
  if (remainingEntries.length < index.length)
    await writeTexts([[INDEX_KEY, JSON.stringify(remainingEntries)]]);
  return remainingEntries;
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
    const otherEntries = candidates.filter((other) => other !== entry && !evictions.includes(other));
    await writeEntry(entry, chunks, otherEntries).catch(async (error: unknown) => {
      // The device can fill up before the cache does. Browsed lists then give way to more valuable data.
      if (retention === 'browsed') throw error;
      const remainingEntries = await removeEntries(index, ['browsed']);
      await writeEntry(
        entry,
        chunks,
        otherEntries.filter((other) => remainingEntries.includes(other)),
      );
    });
    const previous = index.find((other) => other.key === key);
    if (previous) await removeKeys(listChunkKeys(previous).slice(chunks.length));
  }).catch(warnOfCacheFailure);
}

export function clearCache(retentions: readonly Retention[] = RETENTIONS): Promise<void> {
  return runWithIndex(async (index) => {
    await removeEntries(index, retentions);
  });
}
