import { fetchFromService, type ServiceAddress } from './fetchFromService';
import type { SmsSender } from './types';

interface JasminSettings extends ServiceAddress {
  username: string;
  password: string;
}

const UCS2_CODING = '8';

/** The gateway's default coding is GSM 7-bit, which has no Cyrillic or Arabic letters. */
function encodeContent(text: string): Record<string, string> {
  if (/^[\x20-\x7E]*$/.test(text)) return { content: text };
  return { coding: UCS2_CODING, 'hex-content': Buffer.from(text, 'utf16le').swap16().toString('hex') };
}

export function createJasminSender({ username, password, ...service }: JasminSettings): SmsSender {
  return {
    async sendSms({ to, text }) {
      const body = new URLSearchParams({ username, password, to, ...encodeContent(text) });
      const response = await fetchFromService(service, '/send', { method: 'POST', body });
      if (!response.ok) throw new Error(`The SMS gateway answered with status ${response.status}`);
    },
  };
}
