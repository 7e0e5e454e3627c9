import { z } from 'zod';

import { clearCache, readCache, writeCache } from '../../../src/services/storage/cache';
import { readDeviceState } from '../../../src/services/storage/deviceState';
import { writeDurably } from '../../../src/services/storage/writeDurably';
import { memoryStorage } from '../support/memoryStorage';
import { getV1Value, STORED_FORMAT_V1 } from '../support/storedFormatV1';
import { readStoredOutbox } from '../support/storedOutbox';

jest.mock(
  '@react-native-async-storage/async-storage',
  () => jest.requireActual('../support/memoryStorage').memoryStorage,
);
jest.mock('../../../src/services/firebase/writes', () => ({ commitWrites: jest.fn() }));

const KILOBYTE_TEXT = 'a'.repeat(1000);
const OVERSIZED_TEXT = KILOBYTE_TEXT.repeat(10);

beforeEach(async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  memoryStorage.resetEntries(STORED_FORMAT_V1);
  await writeCache('pack/DE', KILOBYTE_TEXT, 'content');
  await writeCache('jobs/DE', KILOBYTE_TEXT, 'browsed');
  memoryStorage.limitFreeBytes(0);
});

afterEach(() => {
  jest.restoreAllMocks();
});

describe('a cache write to full storage', () => {
  it('evicts browsed lists to store a country pack', async () => {
    await writeCache('pack/CA', KILOBYTE_TEXT, 'content');
    expect(await readCache('pack/CA', z.string())).toBe(KILOBYTE_TEXT);
    expect(await readCache('pack/DE', z.string())).toBe(KILOBYTE_TEXT);
  });

  it('keeps the previous value when the new one cannot fit', async () => {
    await writeCache('pack/DE', OVERSIZED_TEXT, 'content');
    expect(await readCache('pack/DE', z.string())).toBe(KILOBYTE_TEXT);
  });

  it('never serves a mix of old and new chunks', async () => {
    memoryStorage.limitFreeBytes(700_000);
    await writeCache('stays/DE', 'a'.repeat(600_000), 'browsed');
    await writeCache('stays/DE', 'b'.repeat(900_000), 'browsed');
    expect((await readCache('stays/DE', z.string()))?.length).toBeUndefined();
  });

  it('leaves the outbox and the history whole', async () => {
    await writeCache('pack/CA', OVERSIZED_TEXT, 'content');
    expect(await readStoredOutbox('ana')).toMatchObject([getV1Value('outbox/ana/7')]);
    expect((await readDeviceState()).translationHistory).toMatchObject(getV1Value('translationHistory'));
  });
});

describe('a durable write to full storage', () => {
  it.each([
    ['browsed lists first', 500, KILOBYTE_TEXT],
    ['country packs when that is not enough', 1800, undefined],
  ])('takes the space of %s', async (_description, draftLength, expectedPack) => {
    const drafts = { chat1: 'a'.repeat(draftLength) };
    await writeDurably('drafts', drafts);
    expect((await readDeviceState()).drafts).toEqual(drafts);
    expect(await readCache('pack/DE', z.string())).toBe(expectedPack);
  });

  it('stores a new outbox entry beside the earlier one', async () => {
    await writeDurably('outbox/ana/8', { ...getV1Value('outbox/ana/7'), sequence: 8 });
    expect(await readStoredOutbox('ana')).toMatchObject([{ sequence: 7 }, { sequence: 8 }]);
  });

  it('reports storage-full and keeps the previous value when an empty cache is not enough', async () => {
    await expect(writeDurably('drafts', { chat1: OVERSIZED_TEXT })).rejects.toMatchObject({
      code: 'storage-full',
    });
    expect((await readDeviceState()).drafts).toEqual(getV1Value('drafts'));
  });
});

it('clears an empty cache without needing free space, so that sign-out completes', async () => {
  memoryStorage.resetEntries();
  memoryStorage.limitFreeBytes(0);
  await expect(clearCache()).resolves.toBeUndefined();
});
