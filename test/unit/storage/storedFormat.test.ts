import { z } from 'zod';

import { rateSchema } from '../../../models/money';
import { readCache } from '../../../src/services/storage/cache';
import { readDeviceState } from '../../../src/services/storage/deviceState';
import { memoryStorage } from '../support/memoryStorage';
import { getV1Value, STORED_FORMAT_V1 } from '../support/storedFormatV1';
import { readStoredOutbox } from '../support/storedOutbox';

jest.mock(
  '@react-native-async-storage/async-storage',
  () => jest.requireActual('../support/memoryStorage').memoryStorage,
);
jest.mock('../../../src/services/firebase/writes', () => ({ commitWrites: jest.fn() }));

// toMatchObject lets a later release add fields, but not lose or change one.
describe('a device that release 1.0 wrote', () => {
  beforeEach(() => memoryStorage.resetEntries(STORED_FORMAT_V1));

  it.each(['preferences', 'drafts', 'translationHistory'])('opens with its %s whole', async (key) => {
    expect((await readDeviceState())[key]).toMatchObject(getV1Value(key));
  });

  it('opens with its unsent message', async () => {
    expect(await readStoredOutbox('ana')).toMatchObject([getV1Value('outbox/ana/7')]);
  });

  it('shows another member nothing of that outbox, even with an id that is a prefix', async () => {
    expect(await readStoredOutbox('an')).toEqual([]);
  });

  it('opens with its cached rates', async () => {
    expect(await readCache('rates', z.array(rateSchema))).toMatchObject(getV1Value('cache/rates#0'));
  });
});
