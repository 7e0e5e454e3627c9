/** Returns the host that `url` really opens: `https://bank.example@evil.example` gives `evil.example`. */
export function getDomain(url: string): string {
  return new URL(url).hostname.replace(/^www\./, '');
}

export function toDialUrl(phoneNumber: string): string {
  return `tel:${phoneNumber.replace(/[^\d+]/g, '')}`;
}
