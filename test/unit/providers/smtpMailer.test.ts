import { createSmtpMailer } from '../../../functions/src/providers/smtpMailer';

import { startSmtpServer } from './support/smtpServer';

let server;

function sendMail({ text = 'Your code: 123456', timeoutMs = 30_000 } = {}) {
  const mailer = createSmtpMailer({ url: server.url, from: 'Firstfoot <codes@firstfoot.test>', timeoutMs });
  return mailer.sendMail({ to: 'amara@example.org', subject: 'Your Firstfoot code', text });
}

afterEach(() => server.stop());

it("sends to the one recipient, with the URL's credentials", async () => {
  server = await startSmtpServer();
  await sendMail();
  expect(server.messages).toMatchObject([
    { credentials: 'mailer:p@ss', sender: 'codes@firstfoot.test', recipients: ['amara@example.org'] },
  ]);
});

it('sends the subject and the text', async () => {
  server = await startSmtpServer();
  await sendMail();
  expect(server.messages[0].source).toMatch(/Subject: Your Firstfoot code\r\n.*\r\n\r\nYour code: 123456/s);
});

it('sends non-Latin text as UTF-8', async () => {
  server = await startSmtpServer();
  await sendMail({ text: 'Ваш код' });
  const [headers, body] = server.messages[0].source.split('\r\n\r\n');
  expect(headers).toContain('charset=utf-8');
  expect(Buffer.from(body, 'base64').toString()).toBe('Ваш код');
});

it.each([
  ['the credentials', 'onAuth', 535],
  ['the recipient', 'onRcptTo', 550],
])('rejects when the server refuses %s', async (_name, handlerName, responseCode) => {
  const refusal = Object.assign(new Error('Refused'), { responseCode });
  server = await startSmtpServer({ [handlerName]: (_input, _session, done) => done(refusal) });
  await expect(sendMail()).rejects.toMatchObject({ responseCode });
});

it.each([
  ['before its greeting', 'onConnect'],
  ['after its greeting', 'onMailFrom'],
])('times out when the server stalls %s', async (_name, handlerName) => {
  server = await startSmtpServer({ [handlerName]: () => {} });
  await expect(sendMail({ timeoutMs: 400 })).rejects.toMatchObject({ code: 'ETIMEDOUT' });
});
