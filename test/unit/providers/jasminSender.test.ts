import { createJasminSender } from '../../../functions/src/providers/jasminSender';

import { STALLED_RESPONSES, startHttpServer } from './support/httpServer';

const CREDENTIALS = { username: 'firstfoot', password: 'p&ss=1' };
const PHONE_NUMBER = '+493012345678';

let server;

function sendSms(text, timeoutMs = 30_000) {
  return createJasminSender({ url: server.url, timeoutMs, ...CREDENTIALS }).sendSms({
    to: PHONE_NUMBER,
    text,
  });
}

function getSentFields() {
  return Object.fromEntries(new URLSearchParams(server.requests[0].body));
}

beforeEach(async () => {
  server = await startHttpServer();
  server.respondWith(200, 'Success "07033084-5cfd-4812-90a4-e4d24ffb6e3d"');
});

afterEach(() => server.stop());

it('posts a form to /send, with nothing in the URL', async () => {
  await sendSms('Code: 123456');
  expect(server.requests).toMatchObject([
    {
      method: 'POST',
      url: '/send',
      contentType: expect.stringContaining('application/x-www-form-urlencoded'),
    },
  ]);
});

it('sends GSM text as content', async () => {
  await sendSms('Code: 123456');
  expect(getSentFields()).toEqual({ ...CREDENTIALS, to: PHONE_NUMBER, content: 'Code: 123456' });
});

// Jasmin refuses a request that has both content and hex-content.
it.each([
  ['код 1', '043a043e043400200031'],
  ['رمز', '063106450632'],
  ['có', '006300f3'],
])('sends "%s" as big-endian UCS-2 in hex-content alone', async (text, expected) => {
  await sendSms(text);
  expect(getSentFields()).toEqual({ ...CREDENTIALS, to: PHONE_NUMBER, coding: '8', 'hex-content': expected });
});

it.each([400, 403, 412, 500])('rejects on status %i', async (status) => {
  server.respondWith(status, 'Error "Refused"');
  await expect(sendSms('Code')).rejects.toThrow(`status ${status}`);
});

it('rejects when the connection is reset', async () => {
  server.handleRequest = (response) => response.destroy();
  await expect(sendSms('Code')).rejects.toMatchObject({ message: 'fetch failed' });
});

it.each(STALLED_RESPONSES)('times out when the gateway stalls %s', async (_name, stallResponse) => {
  server.handleRequest = stallResponse;
  await expect(sendSms('Code', 300)).rejects.toMatchObject({ code: 'timeout' });
});
