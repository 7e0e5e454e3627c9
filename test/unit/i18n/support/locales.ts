import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { INTERFACE_LANGUAGES, type InterfaceLanguage } from '../../../../models/languages';

const I18N_DIRECTORY = join(__dirname, '../../../../src/i18n');
const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

export const TRANSLATED_LANGUAGES = INTERFACE_LANGUAGES.filter((language) => language !== 'en');

function flattenEntries(tree: object, prefix = ''): [string, string][] {
  return Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'object' ? flattenEntries(value, `${prefix}${key}.`) : [[prefix + key, value]],
  );
}

function readFlattenedJson(path: string): Record<string, string> {
  return Object.fromEntries(flattenEntries(JSON.parse(readFileSync(join(I18N_DIRECTORY, path), 'utf8'))));
}

/** Returns the interface texts by dotted key, such as `journey.daysLeft_one`. */
export function readTexts(language: InterfaceLanguage) {
  return readFlattenedJson(`locales/${language}.json`);
}

/** Returns the country, language and currency names by dotted key, such as `countries.CA`. */
export function readNames(language: InterfaceLanguage) {
  return readFlattenedJson(`names/${language}.json`);
}

export function listEmptyKeys(texts: Record<string, string>) {
  return Object.keys(texts).filter((key) => !texts[key]?.trim());
}

export function stripPluralSuffix(key: string) {
  return key.replace(PLURAL_SUFFIX, '');
}

export function getPluralCategory(key: string) {
  return PLURAL_SUFFIX.exec(key)?.[1];
}
