import { createFrankfurterFeed } from './frankfurterFeed';
import { createJasminSender } from './jasminSender';
import { createLibreTranslator } from './libreTranslator';
import { createSmtpMailer } from './smtpMailer';
import type { Providers } from './types';

const TIMEOUT_MS = 10_000;
const TRANSLATION_TIMEOUT_MS = 45_000;

/** Binds each outside service to the address in its setting. No service has a default host. */
export function createProviders(settings: Record<string, string | undefined>): Providers {
  function requireSetting(name: string): string {
    const value = settings[name];
    if (!value) throw new Error(`Setting ${name} is required when its service is configured`);
    return value;
  }

  const { SMTP_URL, SMS_URL, TRANSLATE_URL, RATES_URL, PASSKEY_DOMAIN } = settings;
  return {
    mailer: SMTP_URL
      ? createSmtpMailer({ url: SMTP_URL, from: requireSetting('MAIL_FROM'), timeoutMs: TIMEOUT_MS })
      : null,
    sms: SMS_URL
      ? createJasminSender({
          url: SMS_URL,
          username: requireSetting('SMS_USERNAME'),
          password: requireSetting('SMS_PASSWORD'),
          timeoutMs: TIMEOUT_MS,
        })
      : null,
    translator: TRANSLATE_URL
      ? createLibreTranslator({
          url: TRANSLATE_URL,
          apiKey: settings.TRANSLATE_API_KEY,
          timeoutMs: TRANSLATION_TIMEOUT_MS,
        })
      : null,
    rateFeed: RATES_URL ? createFrankfurterFeed({ url: RATES_URL, timeoutMs: TIMEOUT_MS }) : null,
    relyingParty: PASSKEY_DOMAIN
      ? {
          id: PASSKEY_DOMAIN,
          origins: requireSetting('PASSKEY_ORIGINS')
            .split(/[\s,]+/)
            .filter(Boolean),
        }
      : null,
  };
}
