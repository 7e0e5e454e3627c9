import { inspect } from 'node:util';

import { createLibreTranslator } from '../../../functions/src/providers/libreTranslator';

import { STALLED_RESPONSES, startHttpServer } from './support/httpServer';

let server;

function createTranslator(settings = {}) {
  return createLibreTranslator({ url: server.url, timeoutMs: 30_000, ...settings });
}

function translateTexts(settings = {}) {
  return createTranslator(settings).translateTexts(['Hello', 'Thanks'], 'auto', 'es');
}

beforeEach(async () => {
  server = await startHttpServer();
  server.respondWith(200, { translatedText: ['Hola', 'Gracias'] });
});

afterEach(() => server.stop());

it('returns the translations in order', async () => {
  expect(await translateTexts()).toEqual(['Hola', 'Gracias']);
});

it('posts the texts to /translate as plain text, with the API key', async () => {
  await translateTexts({ apiKey: 'key' });
  const [{ body, ...request }] = server.requests;
  expect(request).toEqual({ method: 'POST', url: '/translate', contentType: 'application/json' });
  expect(JSON.parse(body)).toEqual({
    q: ['Hello', 'Thanks'],
    source: 'auto',
    target: 'es',
    format: 'text',
    api_key: 'key',
  });
});

it('omits an empty API key', async () => {
  await translateTexts({ apiKey: '' });
  expect(JSON.parse(server.requests[0].body)).not.toHaveProperty('api_key');
});

it('lists the languages from /languages', async () => {
  const languages = [{ code: 'en', name: 'English', targets: ['es', 'zh-Hans'] }];
  server.respondWith(200, languages);
  expect(await createTranslator().listLanguages()).toEqual(languages);
  expect(server.requests).toMatchObject([{ method: 'GET', url: '/languages' }]);
});

it.each([
  [400, { code: 'unsupported-language' }],
  [403, { code: 'not-available' }],
  [429, { code: 'busy' }],
  [500, { message: 'The translator answered /translate with status 500' }],
])('maps status %i to %j, whatever the error text', async (status, expected) => {
  server.respondWith(status, { error: 'Solicitud no válida' });
  await expect(translateTexts()).rejects.toMatchObject(expected);
});

it('rejects an answer with too few translations', async () => {
  server.respondWith(200, { translatedText: ['Hola'] });
  await expect(translateTexts()).rejects.toMatchObject({ issues: [{ path: ['translatedText'] }] });
});

// The callable wrapper logs unexpected errors, and a person's text must never be logged.
it.each(['Hola', '{"translatedText":"Hola"}'])(
  'keeps the malformed answer %s out of its error',
  async (body) => {
    server.respondWith(200, body);
    const [result] = await Promise.allSettled([translateTexts()]);
    expect(result.status).toBe('rejected');
    expect(inspect(result.reason)).not.toContain('Hola');
  },
);

it.each(STALLED_RESPONSES)('times out when the server stalls %s', async (_name, stallResponse) => {
  server.handleRequest = stallResponse;
  await expect(translateTexts({ timeoutMs: 300 })).rejects.toMatchObject({ code: 'timeout' });
});
