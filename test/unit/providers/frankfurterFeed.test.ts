import { createFrankfurterFeed } from '../../../functions/src/providers/frankfurterFeed';

import { STALLED_RESPONSES, startHttpServer } from './support/httpServer';

const EUR_ROW = { date: '2027-01-08', base: 'USD', quote: 'EUR', rate: 0.91 };

let server;

function fetchRates(settings = {}) {
  return createFrankfurterFeed({ url: server.url, timeoutMs: 30_000, ...settings }).fetchUsdRates();
}

beforeEach(async () => {
  server = await startHttpServer();
  server.respondWith(200, []);
});

afterEach(() => server.stop());

it.each([
  ['', '/v2/rates?base=USD'],
  ['/', '/v2/rates?base=USD'],
  ['/feed/', '/feed/v2/rates?base=USD'],
])('requests the USD rates under the base path "%s"', async (basePath, expected) => {
  await fetchRates({ url: server.url + basePath });
  expect(server.requests).toMatchObject([{ method: 'GET', url: expected }]);
});

it('keeps the date of each row', async () => {
  server.respondWith(200, [EUR_ROW, { date: '2027-01-09', base: 'USD', quote: 'VND', rate: 26300 }]);
  expect(await fetchRates()).toEqual([
    { base: 'USD', quote: 'EUR', rate: 0.91, asOf: '2027-01-08' },
    { base: 'USD', quote: 'VND', rate: 26300, asOf: '2027-01-09' },
  ]);
});

it('returns no rates for an empty answer', async () => {
  expect(await fetchRates()).toEqual([]);
});

it.each([{ quote: 'USD' }, { quote: 'gold' }, { rate: 0 }, { rate: null }, { date: 'today' }])(
  'skips a row with %j and keeps the others',
  async (fields) => {
    server.respondWith(200, [{ ...EUR_ROW, quote: 'NGN', ...fields }, EUR_ROW]);
    expect(await fetchRates()).toMatchObject([{ quote: 'EUR' }]);
  },
);

it.each([404, 422, 503])('rejects on status %i', async (status) => {
  server.respondWith(status, { message: 'refused' });
  await expect(fetchRates()).rejects.toThrow(`status ${status}`);
});

it('rejects an answer in the v1 format', async () => {
  server.respondWith(200, { base: 'USD', date: '2027-01-08', rates: { EUR: 0.91 } });
  await expect(fetchRates()).rejects.toMatchObject({ issues: [{ expected: 'array' }] });
});

it.each(STALLED_RESPONSES)('times out when the server stalls %s', async (_name, stallResponse) => {
  server.handleRequest = stallResponse;
  await expect(fetchRates({ timeoutMs: 300 })).rejects.toMatchObject({ code: 'timeout' });
});
