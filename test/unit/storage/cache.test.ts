import { z } from 'zod';

import { clearCache, readCache, writeCache } from '../../../src/services/storage/cache';
import { memoryStorage } from '../support/memoryStorage';

jest.mock(
  '@react-native-async-storage/async-storage',
  () => jest.requireActual('../support/memoryStorage').memoryStorage,
);

/** Three of these fit in the cache, and a fourth does not. */
const MEGABYTE_TEXT = 'a'.repeat(1_000_000);

function readText(key) {
  return readCache(key, z.string());
}

async function listReadableKeys(keys) {
  const values = await Promise.all(keys.map(readText));
  return keys.filter((_key, index) => values[index] !== undefined);
}

beforeEach(() => memoryStorage.resetEntries());

describe('reading and writing', () => {
  it('returns undefined for a key that was never written', async () => {
    expect(await readText('missing')).toBeUndefined();
  });

  it("keeps one country's pack when another is written at the same time", async () => {
    await Promise.all([
      writeCache('pack/CA', 'Canada', 'content'),
      writeCache('pack/DE', 'Germany', 'content'),
    ]);
    expect([await readText('pack/CA'), await readText('pack/DE')]).toEqual(['Canada', 'Germany']);
  });

  it('reads the last value written, without waiting for the write', async () => {
    void writeCache('key', 'old', 'browsed');
    void writeCache('key', 'new', 'browsed');
    expect(await readText('key')).toBe('new');
  });
});

describe('chunking', () => {
  it("keeps each storage entry under Android's 2 MB", async () => {
    await writeCache('key', '李'.repeat(1_000_000), 'content');
    expect(await readText('key')).toHaveLength(1_000_000);
    for (const text of memoryStorage.entries.values())
      expect(Buffer.byteLength(text)).toBeLessThan(2_000_000);
  });

  // One of the two offsets puts a chunk boundary inside a pair, whatever the chunk length.
  it.each([0, 1])('keeps surrogate pairs whole at offset %i', async (offset) => {
    const text = 'a'.repeat(offset) + '😀'.repeat(600_000);
    await writeCache('key', text, 'content');
    expect((await readText('key')) === text).toBe(true);
  });

  it('removes the surplus chunks when a value shrinks', async () => {
    await writeCache('key', MEGABYTE_TEXT, 'content');
    await writeCache('key', 'short', 'content');
    expect(memoryStorage.listKeysContaining('cache/')).toHaveLength(1);
  });
});

describe('eviction', () => {
  it('stays under 4 MB, counting bytes and not characters', async () => {
    for (let index = 0; index < 10; index += 1)
      await writeCache(`list${index}`, '李'.repeat(200_000), 'browsed');
    expect(memoryStorage.countUsedBytes()).toBeLessThan(4_000_000);
  });

  it.each([
    ['the oldest write among equals', ['browsed', 'browsed', 'browsed', 'browsed'], ['1', '2', '3']],
    ['a browsed list before older data', ['content', 'personal', 'browsed', 'content'], ['0', '1', '3']],
    ['personal data before a country pack', ['content', 'personal', 'content', 'content'], ['0', '2', '3']],
    ['no country pack for a browsed list', ['content', 'content', 'content', 'browsed'], ['0', '1', '2']],
  ])('evicts %s', async (_description, retentions, expectedKeys) => {
    for (const [index, retention] of retentions.entries())
      await writeCache(String(index), MEGABYTE_TEXT, retention);
    expect(await listReadableKeys(['0', '1', '2', '3'])).toEqual(expectedKeys);
  });

  it('treats a rewritten entry as the newest', async () => {
    for (const key of ['a', 'b', 'c', 'a', 'd']) await writeCache(key, MEGABYTE_TEXT, 'browsed');
    expect(await listReadableKeys(['a', 'b', 'c', 'd'])).toEqual(['a', 'c', 'd']);
  });

  it('evicts nothing for a value that could never fit', async () => {
    await writeCache('small', 'text', 'browsed');
    await writeCache('oversized', MEGABYTE_TEXT.repeat(4), 'content');
    expect(await listReadableKeys(['small', 'oversized'])).toEqual(['small']);
  });
});

describe('clearCache', () => {
  it('removes only the given retentions', async () => {
    const retentions = ['browsed', 'personal', 'content'];
    for (const retention of retentions) await writeCache(retention, 'text', retention);
    await clearCache(['browsed', 'personal']);
    expect(await listReadableKeys(retentions)).toEqual(['content']);
  });

  it('removes a chunk that an interrupted write left out of the index', async () => {
    await writeCache('pack/CA', 'Canada', 'content');
    memoryStorage.entries.set('firstfoot/v1/cache/messages/ana#0', '"private"');
    await clearCache(['browsed', 'personal']);
    expect(memoryStorage.listKeysContaining('cache/')).toEqual(['firstfoot/v1/cache/pack/CA#0']);
  });
});
