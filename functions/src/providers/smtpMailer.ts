import { createTransport } from 'nodemailer';

import type { ServiceAddress } from './fetchFromService';
import type { Mailer } from './types';

export function createSmtpMailer({ url, from, timeoutMs }: ServiceAddress & { from: string }): Mailer {
  const transport = createTransport({
    url,
    connectionTimeout: timeoutMs,
    greetingTimeout: timeoutMs,
    socketTimeout: timeoutMs,
  });
  return {
    async sendMail(message) {
      await transport.sendMail({ ...message, from });
    },
  };
}
