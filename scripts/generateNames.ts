import { writeFileSync } from 'node:fs';

import { countries as countryCodes } from 'country-flag-icons';
import { codes as listCurrencyCodes } from 'currency-codes';

import { INTERFACE_LANGUAGES } from '../models/languages';
import { countryCodeSchema } from '../models/primitives';

import { runCommand } from './runCommand';

/** The languages that a member can list on their profile. */
const LANGUAGE_CODES =
  `am ar az be bg bn bs ca ckb cs da de el en es et fa fi fil fr gu ha he hi hr ht hu hy id ig it
  ja ka kk km kn ko ku ln lt lv mk ml mn mr ms my nb ne nl om pa pl ps pt ro ru rw si sk sl so sq sr sv sw ta te th
  ti tr uk ur uz vi wo yo yue zh`.split(/\s+/);

function getNames(language: string, type: Intl.DisplayNamesType, codes: string[]): Record<string, string> {
  const displayNames = new Intl.DisplayNames(language, { type, fallback: 'none' });
  // CLDR has no translation for some rare currencies.
  const englishNames = new Intl.DisplayNames('en', { type, fallback: 'none' });
  const names = codes.map((code) => [
    code,
    (displayNames.of(code) ?? englishNames.of(code))?.replace(/^./, (letter) => letter.toUpperCase()),
  ]);
  return Object.fromEntries(names.filter(([, name]) => name));
}

// Hermes has no Intl.DisplayNames, so the app ships these names. They come from Unicode CLDR, through Node.
runCommand(() => {
  const regionCodes = countryCodes.filter(
    (code) => countryCodeSchema.safeParse(code).success && !/^(EU|X[^K])$/.test(code),
  );
  for (const language of INTERFACE_LANGUAGES) {
    const names = {
      countries: getNames(language, 'region', regionCodes),
      languages: getNames(language, 'language', LANGUAGE_CODES),
      currencies: getNames(language, 'currency', [...listCurrencyCodes(), 'XCG']),
    };
    writeFileSync(`src/i18n/names/${language}.json`, `${JSON.stringify(names)}\n`);
  }
});
