import { createProviders } from '../../../functions/src/providers/createProviders';

import { startHttpServer } from './support/httpServer';
import { startSmtpServer } from './support/smtpServer';

it.each([
  ['unset', {}],
  ['empty', { SMTP_URL: '', SMS_URL: '', TRANSLATE_URL: '', RATES_URL: '', PASSKEY_DOMAIN: '' }],
])('has no service whose address is %s', (_name, settings) => {
  expect(createProviders(settings)).toEqual({
    mailer: null,
    sms: null,
    translator: null,
    rateFeed: null,
    relyingParty: null,
  });
});

it.each([
  ['MAIL_FROM', { SMTP_URL: 'smtp://mail.test' }],
  ['SMS_USERNAME', { SMS_URL: 'https://sms.test', SMS_PASSWORD: 'secret' }],
  ['SMS_PASSWORD', { SMS_URL: 'https://sms.test', SMS_USERNAME: 'firstfoot' }],
  ['PASSKEY_ORIGINS', { PASSKEY_DOMAIN: 'firstfoot.test' }],
])('names the missing setting %s', (name, settings) => {
  expect(() => createProviders(settings)).toThrow(`Setting ${name} is required`);
});

it.each([
  'https://firstfoot.test,android:apk-key-hash:abc',
  ' https://firstfoot.test, android:apk-key-hash:abc, ',
])('splits the passkey origins "%s"', (PASSKEY_ORIGINS) => {
  expect(createProviders({ PASSKEY_DOMAIN: 'firstfoot.test', PASSKEY_ORIGINS }).relyingParty).toEqual({
    id: 'firstfoot.test',
    origins: ['https://firstfoot.test', 'android:apk-key-hash:abc'],
  });
});

describe('a configured service', () => {
  let server;

  afterEach(() => server.stop());

  it('sends mail to SMTP_URL from MAIL_FROM', async () => {
    server = await startSmtpServer();
    const { mailer } = createProviders({ SMTP_URL: server.url, MAIL_FROM: 'codes@firstfoot.test' });
    await mailer.sendMail({ to: 'amara@example.org', subject: 'Code', text: '123456' });
    expect(server.messages).toMatchObject([{ sender: 'codes@firstfoot.test' }]);
  });

  it('sends texts to SMS_URL with SMS_USERNAME and SMS_PASSWORD', async () => {
    server = await startHttpServer();
    server.respondWith(200, 'Success "1"');
    const { sms } = createProviders({
      SMS_URL: server.url,
      SMS_USERNAME: 'firstfoot',
      SMS_PASSWORD: 'secret',
    });
    await sms.sendSms({ to: '+493012345678', text: '123456' });
    expect(server.requests[0].body).toContain('username=firstfoot&password=secret');
  });

  it('translates at TRANSLATE_URL with TRANSLATE_API_KEY', async () => {
    server = await startHttpServer();
    server.respondWith(200, { translatedText: ['Hola'] });
    const { translator } = createProviders({ TRANSLATE_URL: server.url, TRANSLATE_API_KEY: 'key' });
    await translator.translateTexts(['Hello'], 'en', 'es');
    expect(JSON.parse(server.requests[0].body)).toMatchObject({ api_key: 'key' });
  });

  it('fetches rates from RATES_URL', async () => {
    server = await startHttpServer();
    server.respondWith(200, []);
    await createProviders({ RATES_URL: server.url }).rateFeed.fetchUsdRates();
    expect(server.requests).toHaveLength(1);
  });
});
