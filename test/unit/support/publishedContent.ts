import path from 'node:path';

import { loadContent } from '../../../scripts/content/loadContent';

export const COUNTRY_CODES = ['AU', 'CA', 'DE', 'FR', 'GB', 'US'];

export const content = loadContent(path.join(__dirname, '../../../content'));

export function getPack(countryCode) {
  return content.packs.find((pack) => pack.country.code === countryCode);
}
