import { z } from 'zod';

import { rateSchema } from '../../../models/money';
import { readCache, writeCache } from '../../../src/services/storage/cache';
import { readDeviceState } from '../../../src/services/storage/deviceState';
import { memoryStorage } from '../support/memoryStorage';
import { getV1Value, STORED_FORMAT_V1 } from '../support/storedFormatV1';
import { readStoredOutbox } from '../support/storedOutbox';

jest.mock(
  '@react-native-async-storage/async-storage',
  () => jest.requireActual('../support/memoryStorage').memoryStorage,
);
jest.mock('../../../src/services/firebase/writes', () => ({ commitWrites: jest.fn() }));

function corruptEntry(key, text) {
  memoryStorage.resetEntries({ ...STORED_FORMAT_V1, [`firstfoot/v1/${key}`]: text });
}

function readRates() {
  return readCache('rates', z.array(rateSchema));
}

describe.each([
  ['a truncated cache entry', 'cache/rates#0', '[{"base":"EU'],
  ['a cache entry of another shape', 'cache/rates#0', '{"rates":1}'],
  ['a truncated cache index', 'cacheIndex', '[{"key":'],
  ['a cache index of another shape', 'cacheIndex', '[null]'],
])('with %s', (_description, key, text) => {
  beforeEach(() => corruptEntry(key, text));

  it('a read is a cache miss', async () => {
    expect(await readRates()).toBeUndefined();
  });

  it('the next write repairs the cache', async () => {
    await writeCache('rates', [], 'content');
    expect(await readRates()).toEqual([]);
  });

  it('the outbox and the history survive the repair', async () => {
    await writeCache('rates', [], 'content');
    expect(await readStoredOutbox('ana')).toMatchObject([getV1Value('outbox/ana/7')]);
    expect((await readDeviceState()).translationHistory).toMatchObject(getV1Value('translationHistory'));
  });
});

it('frees the chunks that a corrupt index no longer names', async () => {
  corruptEntry('cacheIndex', '[');
  await readRates();
  expect(memoryStorage.listKeysContaining('cache/')).toEqual([]);
});

it('keeps the drafts and the history when the preferences are corrupt', async () => {
  corruptEntry('preferences', '{"countryCode":');
  expect(await readDeviceState()).toMatchObject({
    preferences: { countryCode: null },
    drafts: getV1Value('drafts'),
    translationHistory: getV1Value('translationHistory'),
  });
});

it('keeps the other outbox entries when one is corrupt', async () => {
  corruptEntry('outbox/ana/6', '{"sequence":');
  expect(await readStoredOutbox('ana')).toMatchObject([{ sequence: 7 }]);
});
