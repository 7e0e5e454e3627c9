import { createFunctions } from '../../functions/src/createFunctions';

import { providers, resetBackend } from './support/backend';
import { readCollection } from './support/database';

const EUR_RATE = { base: 'USD', quote: 'EUR', rate: 0.91, asOf: '2027-01-07' };
const NGN_RATE = { base: 'USD', quote: 'NGN', rate: 1500, asOf: '2027-01-06' };

function runSchedule(rateFeed) {
  return createFunctions({ ...providers, rateFeed }).refreshRates.run();
}

beforeEach(async () => {
  await resetBackend();
  await runSchedule({ fetchUsdRates: async () => [EUR_RATE, NGN_RATE] });
});

it('stores each pair with its own date', async () => {
  expect(await readCollection('rates')).toEqual([
    { id: 'USD_EUR', ...EUR_RATE },
    { id: 'USD_NGN', ...NGN_RATE },
  ]);
});

it('replaces the pairs of a partial answer and keeps the others', async () => {
  const newRate = { ...EUR_RATE, rate: 0.92, asOf: '2027-01-08' };
  await runSchedule({ fetchUsdRates: async () => [newRate] });
  expect(await readCollection('rates')).toMatchObject([newRate, NGN_RATE]);
});

it.each([
  ['answers with no rates', { fetchUsdRates: async () => [] }],
  ['is not configured', null],
])('erases nothing when the feed %s', async (_name, rateFeed) => {
  await runSchedule(rateFeed);
  expect(await readCollection('rates')).toMatchObject([EUR_RATE, NGN_RATE]);
});

it('fails the run and erases nothing when the feed fails', async () => {
  await expect(runSchedule({ fetchUsdRates: () => Promise.reject(new Error('status 500')) })).rejects.toThrow(
    'status 500',
  );
  expect(await readCollection('rates')).toMatchObject([EUR_RATE, NGN_RATE]);
});
